const {
  button,
  expect,
  fixturePlan,
  saved,
  storedPlans,
  storePlans,
  test,
  text,
} = require('../support');

const rows = page => page.getByTestId('projects.row');

function named(name) {
  const plan = fixturePlan('capacity/rectangle');
  return {...plan, project: {...plan.project, name}};
}

test('a project needs a name', async ({page}) => {
  await button(page, 'New project').tap();
  await page.getByRole('textbox').fill('   ');
  await button(page, 'Create').tap();
  await expect(text(page, 'must have 1 to 80 characters')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('a project is renamed, duplicated and deleted', async ({page}) => {
  await storePlans(page, [named('Fair')]);
  await expect(rows(page)).toContainText('Safe capacity 2,000 people');

  await button(page, 'Options for Fair').tap();
  await button(page, 'Rename').tap();
  await page.getByRole('textbox').fill('<b>Fête</b> 🎪');
  await button(page, 'Save').tap();

  await button(page, 'Options for <b>Fête</b> 🎪').tap();
  await button(page, 'Duplicate').tap();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'Options for <b>Fête</b> 🎪').tap();
  await button(page, 'Delete').tap();
  await button(page, 'Cancel').tap();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'Options for <b>Fête</b> 🎪').tap();
  await button(page, 'Delete').tap();
  await expect(text(page, 'This cannot be undone')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(rows(page)).toHaveCount(1);

  await saved(page);
  const plans = await storedPlans(page);
  expect(plans.map(plan => plan.project.name)).toEqual([
    '<b>Fête</b> 🎪 (copy)',
  ]);
  expect(plans[0].zones[0].geometry).toEqual(named('Fair').zones[0].geometry);
  await expect(rows(page)).toContainText('Safe capacity 2,000 people');
});

test('a list of 200 projects scrolls to its end', async ({page}) => {
  const plans = Array.from({length: 200}, (_, i) => {
    const plan = named(`Site ${i}`);
    plan.project.updatedAt = new Date(Date.UTC(2026, 0, 200 - i)).toISOString();
    return plan;
  });
  await storePlans(page, plans);
  await expect(rows(page).first()).toContainText('Site 0');
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    expect(await rows(page).last().textContent()).toContain('Site 199');
  }).toPass({intervals: [50]});
});
