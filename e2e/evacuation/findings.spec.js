const {
  button,
  expect,
  fixturePlan,
  goBack,
  openPlan,
  test,
  text,
} = require('../support');

const verdict = page => page.getByTestId('plan-verdict');

test('either fix for a shared exit makes the plan pass, and can be undone', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/shared-exit');
  await page.getByTestId('editor.status').tap();
  await expect(page.getByTestId('finding')).toContainText(
    'West and East need 15.2 min through Exit 1 (2.0 m).',
  );

  for (const fix of [
    /^Widen Exit 1 to 3\.1 m$/,
    /^Admit 8\d\d fewer people$/,
  ]) {
    await expect(verdict(page)).toContainText('Fail');
    await button(page, fix).tap();
    await expect(verdict(page)).toContainText('Pass');
    await expect(page.getByTestId('finding')).toHaveCount(0);
    await site.press('Undo');
  }
});

test('tapping a finding shows its place on the map', async ({page, site}) => {
  const plan = await openPlan(page, 'evacuation/shared-exit');
  await site.goTo('Findings');
  await page.getByTestId('finding').tap();

  await expect(page.getByTestId('screen.Editor')).toBeVisible();
  await expect(async () => {
    const {focus, toScreen} = await site.view();
    const exit = toScreen(plan.exits[0].point.coordinates);
    expect(Math.hypot(exit.x - focus.x, exit.y - focus.y)).toBeLessThan(5);
  }).toPass();
  await expect(text(page, 'Too slow to clear')).toBeVisible();
  await expect(page.getByTestId('editor.finding')).toContainText(
    'West and East need 15.2 min',
  );
});

test('a gap that is too narrow is widened from its finding', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/narrow-gap');
  await site.goTo('Findings');
  await site.press('Widen the gap…');
  await expect(site.field('Gap width')).toHaveValue('2.7');
  await site.press('Set the width');
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
  await expect(page.getByTestId('editor.finding')).toBeHidden();
});

test('admitting fewer says which typed populations change, and where', async ({
  page,
  site,
}) => {
  const plan = fixturePlan('evacuation/shared-exit');
  plan.scenarios.push({
    ...plan.scenarios[0],
    id: 'other',
    name: 'Other',
    isBaseline: false,
  });
  await openPlan(page, plan);
  await site.goTo('Findings');
  await expect(
    text(
      page,
      /population of West to 77\d and East to 77\d, in every scenario/,
    ),
  ).toBeVisible();
});

test('a name with markup in it is the same text on every screen', async ({
  page,
  site,
}) => {
  const name = '<b>&"Ü"</b> ]]> 🎪';
  const plan = fixturePlan('capacity/rectangle');
  plan.scenarios.push({
    ...plan.scenarios[0],
    id: 'other',
    name: 'Other',
    isBaseline: false,
  });
  await openPlan(page, plan);
  await site.tap([10, 25]);
  await site.type('Name', name);
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();

  await site.goTo('Evacuation');
  await expect(page.getByTestId('evacuation-zone')).toContainText(name);
  await site.press('The plan fails: see 1 finding');
  await expect(
    text(page, `${name} has no open exit that leads out.`),
  ).toBeVisible();
  await goBack(page);
  await goBack(page);

  await site.goTo('Scenarios');
  await site.press('Compare');
  await expect(page.getByTestId('compare-zone')).toContainText(name);
});
