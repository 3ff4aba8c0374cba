const {button, createProject, expect, test, text} = require('../support');
const {lineOf, near, sidesOf, storedPlan} = require('./plans');

test.beforeEach(({page}) => createProject(page));

test('polygon: shows its lengths and area, and closes on its first point', async ({
  page,
  site,
}) => {
  await site.taps('Polygon', [-20, -20], [20, -20], [20, 10], [-30, 40]);
  await site.press('Take back the last point');
  await expect(page.getByTestId('editor.leg')).toHaveText(['40 m', '30 m']);
  await expect(page.getByTestId('editor.running')).toHaveText('Area 600 m²');
  await site.tap([-19, -19]);
  await expect(site.sheet).toBeVisible();

  const {zones} = await storedPlan(page);
  expect(zones).toMatchObject([{shape: 'polygon', name: 'Zone 1'}]);
  expect(sidesOf(zones[0])).toEqual(near([40, 30, 50]));
});

test('rectangle: is dragged out, then takes a typed size and angle', async ({
  page,
  site,
}) => {
  await site.tool('Rectangle');
  await site.drag([-10, 10], [15, 40]);
  await expect(site.field('Width')).toHaveValue('25');
  await site.type('Width', '12.35');
  await site.type('Angle', 90);

  const [zone] = (await storedPlan(page)).zones;
  expect(sidesOf(zone)).toEqual(near([12.35, 30, 12.35, 30]));
  const [, b, c] = lineOf(zone).map(site.placeOf);
  expect([c[0] - b[0], c[1] - b[1]]).toEqual(near([30, 0]));
});

test('circle: a centre, an edge and a typed radius', async ({page, site}) => {
  await site.draw('Circle', [0, 20], [15, 40]);
  await expect(site.field('Radius')).toHaveValue('25');
  await site.type('Radius', 12.5);
  expect((await storedPlan(page)).zones).toMatchObject([
    {shape: 'circle', radiusM: 12.5},
  ]);
});

test('freehand: an overshoot closes cleanly, with few corners', async ({
  page,
  site,
  touch,
}) => {
  await site.tool('Freehand');
  const [first, ...rest] = await site.pointsOf(
    Array.from({length: 70}, (_, i) => [
      (31 - i / 30) * Math.cos(i / 10),
      30 * Math.sin(i / 10),
    ]),
  );
  await touch.down(first);
  for (const point of rest) await touch.move(point, 1);
  await touch.up();
  await expect(page.getByTestId('zone-usable-area')).toContainText(
    /2,[78]\d\d/,
  );

  const [zone] = (await storedPlan(page)).zones;
  expect(zone.shape).toBe('freehand');
  expect(lineOf(zone).length).toBeLessThan(25);
});

test('measure: shows each leg and the total, and clears on closing', async ({
  page,
  site,
}) => {
  await site.taps('Measure', [-30, 0], [0, 0], [30, 40]);
  await expect(page.getByTestId('editor.leg')).toHaveText(['30 m', '50 m']);
  await expect(page.getByTestId('editor.running')).toHaveText('Total 80 m');
  await site.press('Close tool');
  await expect(page.getByTestId('editor.leg')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('measure: a pan or a pinch adds no leg, and the crosshair still can', async ({
  page,
  site,
  touch,
}) => {
  const total = page.getByTestId('editor.running');
  await site.taps('Measure', [-30, 0], [0, 0], [30, 40]);
  await site.centreOn([30, 15]);
  await touch.pinch((await site.view()).focus, 100, 130);
  await site.view();
  await expect(total).toHaveText('Total 80 m');
  await expect(page.getByTestId(/^editor\.(leg|nextLeg)/)).toHaveCount(2);

  await site.centreOn([30, 10]);
  await site.press('Add point');
  await site.centreOn([10, 10]);
  await expect(page.getByTestId('editor.nextLeg')).toHaveText(/^(20|19\.9)/);
  await expect(total).toHaveText(/^Total (110|109\.9)/);
});

test('polygon: the area shown after a pan is the one that Finish keeps', async ({
  page,
  site,
}) => {
  await site.taps('Polygon', [-20, -20], [20, -20], [20, 10]);
  await site.centreOn([-25, 30]);
  await expect(page.getByTestId('editor.nextLeg')).toBeVisible();
  await expect(page.getByTestId('editor.running')).toHaveText('Area 600 m²');
  await site.press('Finish');
  await expect(page.getByTestId('zone-usable-area')).toContainText('600');
});

test('corridor: a bend that is too tight is marked until it is mended', async ({
  page,
  site,
}) => {
  const marks = page.getByTestId('editor.tightBend');
  await site.taps('Corridor', [-30, 0], [10, 0]);
  await site.centreOn([10, 5]);
  await expect(marks).toHaveText('Too tight for EMS');
  await site.centreOn([10, 25]);
  await expect(marks).toHaveCount(0);
  await expect(page.getByTestId('editor.lane')).toBeVisible();
});

test('barrier: by the crosshair, with a typed edge', async ({page, site}) => {
  await site.tool('Barrier');
  for (const place of [
    [-10, 0],
    [10, 0],
  ]) {
    await site.centreOn(place);
    await site.press('Add point');
  }
  await site.press('Type a length');
  await site.type('Length', 33.3);
  await site.press('Save');
  await site.press('Finish');

  const {barriers} = await storedPlan(page);
  expect(barriers).toMatchObject([
    {heightM: 2, thicknessM: 0.5, blocksFlow: true},
  ]);
  expect(sidesOf(barriers[0])).toEqual(near([33.3]));
  expect(site.placeOf(lineOf(barriers[0])[0])).toEqual(near([-10, 0], 0));
});

test("exit: snaps to the nearest zone's edge, and is linked to it", async ({
  page,
  site,
}) => {
  await site.rectangle([-40, 20], 25, 25);
  await site.rectangle([0, 20], 25, 25);
  await site.draw('Exit', [10, 18]);

  const {zones, exits} = await storedPlan(page);
  expect(exits).toMatchObject([{widthM: 2, zoneIds: [zones[1].id]}]);
  expect(site.placeOf(exits[0].point.coordinates)).toEqual(near([10, 20]));
});

test('exit: between two zones it may be an opening, or a way out', async ({
  page,
  site,
}) => {
  await site.rectangle([-40, 0], 70, 50);
  await site.rectangle([-20, 10], 30, 30);
  await site.press('Fence this zone');
  await site.taps('Exit', [-5, 9]);
  await expect(text(page, 'Way out or opening?')).toBeVisible();
  await site.answer('Opening');
  await site.type('Gap width', 3);
  await site.press('Cut');
  await site.taps('Exit', [11, 25]);
  await site.answer('Way out');

  const {barriers, exits} = await storedPlan(page);
  const [{at, widthM}] = barriers[0].gaps;
  expect([site.placeOf(at), widthM]).toEqual(near([[-5, 10], 3]));
  expect(exits.map(exit => site.placeOf(exit.point.coordinates))).toEqual(
    near([[10, 25]]),
  );
});

test('congestion point: stands in a gap, and is as wide as it', async ({
  page,
  site,
}) => {
  await site.draw('Barrier', [-30, 30], [30, 30]);
  await site.cutGap([0, 31], 3.5);
  await site.draw('Congestion point', [1, 32]);

  const [point] = (await storedPlan(page)).congestionPoints;
  expect(point.widthM).toEqual(near(3.5));
  expect(site.placeOf(point.point.coordinates)).toEqual(near([0, 30]));
});

test('corridor: starts as a 4 m EMS lane, and takes a typed length', async ({
  page,
  site,
}) => {
  await site.draw('Corridor', [-30, 30], [30, 30]);
  await site.type('Length', 45);

  const {corridors} = await storedPlan(page);
  expect(corridors).toMatchObject([{kind: 'ems', widthM: 4, minWidthM: 3.5}]);
  expect(sidesOf(corridors[0])).toEqual(near([45]));
});

test('two fingers zoom the map under a tool, and draw nothing', async ({
  page,
  site,
  touch,
}) => {
  await site.tool('Freehand');
  const before = await site.view();
  await touch.pinch(before.focus, 60, 240);
  expect((await site.view()).zoom).toBeCloseTo(before.zoom + 2, 1);
  await expect(page.getByTestId('editor.toast')).toBeHidden();
  await expect(button(page, 'Undo')).toBeDisabled();
});
