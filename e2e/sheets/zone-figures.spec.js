const {
  createProject,
  expect,
  fixturePlan,
  openPlan,
  test,
} = require('../support');

test('an empty zone with no exit shows no failure', async ({page, site}) => {
  await createProject(page);
  await site.rectangle([-10, -25], 20, 50);
  await expect(site.sheet).toContainText('Nobody is in this zone');
  await expect(site.sheet).not.toContainText(/Fail|No exit/);
  await site.goTo('Evacuation');
  await expect(page.getByTestId('evacuation-zone')).toContainText('Empty');
  await expect(page.getByTestId('screen.Evacuation')).not.toContainText(
    /Fail|No exit|Permitted/,
  );
});

test('with a multiplier, the sheet says what to type, and that passes', async ({
  page,
  site,
}) => {
  const plan = fixturePlan('exit-rules/sound-plan');
  plan.scenarios[0].popMultiplier = 1.5;
  plan.zones[0].population = 20000;
  await openPlan(page, plan);
  await site.goTo('Objects');
  await page.getByTestId('screen.Objects').getByText(plan.zones[0].name).tap();

  const permitted = page.getByTestId('zone-permitted');
  await expect(permitted).toContainText(/Limited by .*type [\d,]+ at most/s);
  const wayOut = page.getByTestId('zone-way-out');
  await expect(wayOut).toContainText('Fail');
  const [, typed] = /type ([\d,]+)/.exec(await permitted.textContent());
  await site.type('Population', typed);
  await expect(wayOut).toContainText('Pass');
});

test('a time just over its target is never rounded onto it', async ({
  page,
  site,
}) => {
  // Its formula gives 5.83 min, and everyone leaving a little more.
  const plan = fixturePlan('capacity/clearance');
  plan.standard.targetClearMin = 5.82;
  await openPlan(page, plan);
  await site.goTo('Evacuation');
  await expect(page.getByTestId('evacuation-site')).toContainText(
    /Fail5\.(9|8[3-9])\sminOver the target of 5\.82\smin/,
  );
  await expect(page.getByTestId('evacuation-zone')).toContainText(
    /T_clear 5\.8[34]\smin/,
  );
});
