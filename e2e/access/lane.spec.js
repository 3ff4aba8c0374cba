const {expect, fixturePlan, importPlan, test} = require('../support');

const verdict = page => page.getByTestId('editor.status');

/** A fenced arena with a stage, and no way in for vehicles. */
function arena() {
  const plan = fixturePlan('access/stage-out-of-reach');
  const exits = plan.exits.filter(({use}) => use !== 'vehicles');
  const centre = {lat: 51.50757, lng: -0.1652};
  const project = {...plan.project, centre, zoom: 18.6};
  return {...plan, project, exits, corridors: []};
}

test('a lane from the road to the stage passes, until a stall stands on its bend', async ({
  page,
  site,
}) => {
  await importPlan(page, arena());
  await site.taps('Corridor', [-15, 15], [60, 15], [60, 45]);
  await site.press('Finish');
  await site.answer('Add a vehicle gate');
  await expect(verdict(page)).toContainText('Pass');
  await expect(site.sheet).toContainText('would have to reverse');
  await expect(page.getByTestId('corridor-clear-width')).toContainText('4.0 m');

  // Clear of both straights as drawn, but where a vehicle cuts the corner.
  await site.tool('Structure');
  await page.getByRole('switch', {name: 'Snap'}).tap();
  await site.tap([50, 25]);
  await site.tap([57.8, 17.2]);
  await expect(site.sheet).toBeVisible();
  await site.closeSheet();
  await expect(verdict(page)).toContainText('Fail');
  await site.goTo('Heat map');
  const mark = page
    .getByTestId('screen.HeatMap')
    .getByTestId(/^map\.label\.narrowest/);
  await expect(mark).toContainText(/2\.\d+ m clear/);
});

test('a congestion point becomes a checkpoint, and gives its queue', async ({
  page,
  site,
}) => {
  await importPlan(page, arena());
  await site.draw('Congestion point', [30, 30]);
  await site.type('Width', 6);
  await site.type('Expected flow', 200);
  await expect(verdict(page)).toContainText('Pass');
  await expect(page.getByTestId('congestion-level')).toContainText(
    'Fruin levelC',
  );

  await site.choose('Search with bags');
  await site.type('Lanes', 6);
  await site.type('Peak lasts', 30);
  await expect(verdict(page)).toContainText('Fail');
  await expect(page.getByTestId('checkpoint-lanes')).toContainText('50');
  await expect(page.getByTestId('checkpoint-queue')).toContainText('5,280');
  await expect(page.getByTestId('checkpoint-wait')).toContainText('220.0 min');
  await expect(page.getByTestId('checkpoint-ground')).toContainText('2,640');

  await site.choose('None');
  await expect(verdict(page)).toContainText('Pass');
  await expect(page.getByTestId('checkpoint-queue')).toBeHidden();
});
