const {expect, fixturePlan, goBack, openPlan, test} = require('../support');

/** Under a standard that asks for no second exit, so that each test has one cause. */
function withOneExitEnough(name = 'evacuation/shared-exit') {
  const plan = fixturePlan(name);
  Object.assign(plan.standard, {exitsNeeded: [], loseWorstExit: false});
  return plan;
}

test('where exits are the limit, the crowd is set against what they allow', async ({
  page,
  site,
}) => {
  await openPlan(page, withOneExitEnough());
  await expect(page.getByTestId('editor.status')).toContainText(
    /2,400 of 1,5[345]\d permitted/,
  );
  await site.goTo('Evacuation');
  await expect(page.getByTestId('site-permitted')).toContainText(
    'The ground alone holds 6,400',
  );
});

test('a zone at low risk that cannot clear in time fails wherever it is shown', async ({
  page,
  site,
}) => {
  await openPlan(page, withOneExitEnough());
  await site.tap([-25, 20]);
  await expect(page.getByTestId('zone-risk')).toContainText('Low');
  await expect(page.getByTestId('zone-way-out')).toContainText(
    /15\.2 min.*Fail/,
  );
  await expect(page.getByTestId('zone-way-out')).toBeInViewport({ratio: 1});

  // Both zones, and the exit that they queue at.
  await site.goTo('Objects');
  await expect(
    page.getByTestId('screen.Objects').getByText('Fail'),
  ).toHaveCount(3);
  await goBack(page);
  await site.goTo('Heat map');
  await site.press('The plan fails: see 1 finding');
  await expect(page.getByTestId('plan-verdict')).toBeVisible();
});

test('an empty zone and a congestion point with no flow pass nothing', async ({
  page,
  site,
}) => {
  const plan = fixturePlan('evacuation/shared-exit');
  plan.zones[0].population = 0;
  await openPlan(page, plan);
  await site.draw('Congestion point', [0, 20]);
  await expect(page.getByText('No flow', {exact: true})).toBeVisible();
  await site.goTo('Evacuation');
  const west = page.getByTestId('evacuation-zone').filter({hasText: 'West'});
  await expect(west).toContainText('Empty');
});

test('a zone that clears in time still fails when it is too full', async ({
  page,
  site,
}) => {
  await openPlan(page, withOneExitEnough('capacity/rectangle'));
  await site.draw('Exit', [10, 0]);
  await site.type('Width', 8);
  await site.closeSheet();
  await site.tap([10, 25]);
  await expect(page.getByTestId('zone-way-out')).toContainText('Pass');
  await site.type('Population', 2100);
  await expect(page.getByTestId('zone-way-out')).toContainText(
    /Too many people.*Fail/,
  );
});

test("a scenario's sheet shows what closing an exit leaves permitted", async ({
  page,
  site,
}) => {
  await openPlan(page, withOneExitEnough());
  await site.goTo('Scenarios');
  await site.press('Clone baseline');
  await expect(page.getByTestId('scenario-permitted')).toContainText(
    /1,5[345]\d/,
  );
  await page.getByRole('checkbox', {name: 'Exit 1'}).tap();
  await expect(page.getByTestId('scenario-permitted')).toHaveText(
    /occupancy0\D/,
  );
});
