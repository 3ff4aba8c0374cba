const {
  button,
  expect,
  goBack,
  openPlan,
  peekAtPlans,
  saved,
  test,
} = require('../support');

test('zones that pass alone fail together, until the target is longer', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/shared-exit');
  await site.goTo('Evacuation');
  const verdict = page.getByTestId('evacuation-site');
  await expect(verdict).toContainText(/Fail15\.2 min/);
  await expect(page.getByTestId('evacuation-zone').first()).toContainText(
    /15\.2 min.*Fail.*T_clear 7\.9 min/,
  );
  await expect(page.getByTestId('bottleneck')).toContainText(
    '2,400 people through 2.0 m in 15.2 min',
  );

  await site.type('Target time', 16);
  await expect(verdict).toContainText(/Pass15\.2 min/);
  await site.type('Maximum travel distance', 50);
  await expect(verdict).toContainText(/Fail.*past the maximum travel distance/);
});

test('changing a value gives the project its own copy of the standard', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/clearance');
  await site.goTo('Evacuation');
  await site.press('Change standard');
  await site.answer('UK sports ground');
  // The plan came with a whole standard of its own.
  await expect(button(page, 'Keep them')).toBeHidden();
  await site.press('Use the standard’s values');
  await expect(site.field('Target time')).toHaveValue('8');

  const standard = page.getByTestId('standard');
  const isOwn = 'This project’s own copy.';
  await site.type('Flow rate', 66);
  await expect(standard).toContainText(isOwn);
  // Text that ends up refused leaves the project on the shared standard.
  await site.type('Flow rate', '66x');
  await expect(standard).not.toContainText(isOwn);
  await site.type('Flow rate', 41);
  await expect(page.getByTestId('evacuation-site')).toContainText(
    /10\.[89] min/,
  );

  await site.press('Change standard');
  await site.answer('UK marquee');
  await expect(page.getByRole('dialog')).toContainText(/Flow rate41/);
  await site.press('Keep them');
  await expect(site.field('Target time')).toHaveValue('2');
  await expect(site.field('Flow rate')).toHaveValue('41');

  await site.press('Change standard');
  await site.answer('UK sports ground');
  await site.press('Use the standard’s values');
  await expect(site.field('Flow rate')).toHaveValue('82');
  await expect(standard).not.toContainText(isOwn);
});

test('a start delay is one tap, and is added to the time', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/shared-exit');
  await site.goTo('Evacuation');
  await site.choose('2.5 min');
  await expect(site.field('Start delay')).toHaveValue('2.5');
  await expect(page.getByTestId('evacuation-site')).toContainText('17.7 min');
});

test('Evacuation leads to the exit rules, and a change there is the project’s alone', async ({
  page,
  site,
}) => {
  await site.press('New project');
  await page.getByRole('textbox').fill('Wedding');
  await expect(page.getByRole('radio', {name: 'General'})).toBeChecked();
  await site.choose('Marquee (UK)');
  await site.press('Create');
  await site.goTo('Evacuation');
  await expect(site.field('Maximum travel distance')).toHaveValue('18');

  await site.press('Exit rules and all other values');
  await site.type('Least exit width', 1.5);
  await site.press('Remove the row for over 600 people');
  await site.press('Add a row');
  await site.field('People, over').last().fill('50');
  await expect(page.getByRole('alert')).toContainText('more people');
  await site.field('People, over').last().fill('500');
  await saved(page);
  const [{standard, project}] = await peekAtPlans(page);
  expect(standard).toMatchObject({
    projectId: project.id,
    name: 'UK marquee',
    minExitWidthM: 1.5,
    exitsNeeded: [
      [60, 2],
      [500, 3],
    ],
  });

  await goBack(page);
  await goBack(page);
  await site.goTo('Settings');
  await button(page, 'Edit UK marquee').tap();
  await expect(site.field('Least exit width')).toHaveValue('1.05');
});
