const {button, createProject, expect, test, text} = require('../support');
const {lineOf, near, sidesOf, storedPlan} = require('./plans');

const SQUARE = [
  [-20, 20],
  [20, 20],
  [20, 60],
  [-20, 60],
];

const area = page => page.getByTestId('zone-usable-area');

async function middleOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Where a handle is, and the screen distance of a metre. */
async function handle(page, site, kind) {
  const {metresPerPixel} = await site.view();
  const at = await middleOf(page.getByTestId(`editor.handle.${kind}`).first());
  return {...at, metre: 1 / metresPerPixel};
}

test.beforeEach(({page}) => createProject(page));

test('figures follow a dragged corner, and the drag is one undo step', async ({
  page,
  site,
  touch,
}) => {
  await site.draw('Polygon', ...SQUARE);
  const [corner, half, far] = await site.pointsOf([
    [20, 60],
    [30, 60],
    [40, 60],
  ]);
  await touch.down(corner);
  await touch.move(half);
  await expect(area(page)).toContainText('1,800');
  await touch.move(far);
  await touch.up();
  await expect(area(page)).toContainText('2,000');

  await site.press('Undo');
  await expect(area(page)).toContainText('1,600');
  await site.press('Redo');
  const [zone] = (await storedPlan(page)).zones;
  expect(site.placeOf(lineOf(zone)[2])).toEqual(near([40, 60]));
});

test('a drag that crosses the shape springs back, with the reason', async ({
  page,
  site,
}) => {
  await site.draw('Polygon', ...SQUARE);
  await site.drag([20, 60], [-35, 40]);
  await expect(page.getByTestId('editor.toast')).toContainText(
    'Shape crosses itself',
  );
  await expect(area(page)).toContainText('1,600');
  expect(sidesOf((await storedPlan(page)).zones[0])).toEqual(
    near([40, 40, 40, 40]),
  );
});

test('a corner is added at a midpoint, and another removed', async ({
  page,
  site,
}) => {
  await site.draw('Polygon', ...SQUARE);
  await site.drag([20, 40], [32, 40]);
  await site.tap([-20, 60]);
  await site.press('Remove corner');
  const [zone] = (await storedPlan(page)).zones;
  expect(lineOf(zone).map(site.placeOf)).toEqual(
    near([
      [-20, 20],
      [20, 20],
      [32, 40],
      [20, 60],
      [-20, 20],
    ]),
  );
});

test('a tap on an edge length lets it be typed', async ({
  page,
  site,
  touch,
}) => {
  await site.draw('Polygon', ...SQUARE);
  await site.view();
  await touch.tap(await middleOf(page.getByTestId('editor.length').first()));
  await site.type('Edge length', '52.5');
  await site.press('Save');
  expect(sidesOf((await storedPlan(page)).zones[0])[0]).toEqual(near(52.5));
});

test('a rectangle stays one when it is dragged, moved and turned', async ({
  page,
  site,
  touch,
}) => {
  await site.rectangle([-20, 20], 40, 30);
  await site.drag([20, 50], [30, 40]);
  await expect(site.field('Width')).toHaveValue('50');

  const move = await handle(page, site, 'move');
  await touch.drag(move, {x: move.x - 10 * move.metre, y: move.y});
  const turn = await handle(page, site, 'turn');
  const centre = await site.pointOf([-5, 30]);
  await touch.drag(turn, {x: centre.x + 100, y: centre.y - 2});
  await expect(site.field('Angle')).toHaveValue('90');

  const [zone] = (await storedPlan(page)).zones;
  expect(zone.shape).toBe('rectangle');
  expect(sidesOf(zone)).toEqual(near([50, 20, 50, 20]));
  expect(site.placeOf(lineOf(zone)[0])).toEqual(near([-15, 55], 0));
});

test('a circle stays one when its edge is dragged', async ({page, site}) => {
  await site.draw('Circle', [0, 40], [15, 40]);
  await site.drag([15, 40], [25, 40]);
  expect((await storedPlan(page)).zones).toMatchObject([
    {shape: 'circle', radiusM: near(25)},
  ]);
});

test('an exit slides along its fence', async ({page, site}) => {
  await site.draw('Barrier', [-30, 30], [30, 30]);
  await site.draw('Exit', [-10, 31]);
  await site.drag([-10, 30], [15, 32]);
  const [exit] = (await storedPlan(page)).exits;
  expect(site.placeOf(exit.point.coordinates)).toEqual(near([15, 30]));
});

test('an object is duplicated, and the first one deleted', async ({
  page,
  site,
}) => {
  await site.rectangle([-40, 20], 30, 20);
  await site.press('Duplicate');
  await site.closeSheet();
  await site.tap([-25, 30]);
  await site.press('Delete');
  await expect(text(page, 'Deleted Zone 1.')).toBeVisible();
  const {zones} = await storedPlan(page);
  expect(zones).toMatchObject([{name: 'Zone 2'}]);
  expect(sidesOf(zones[0])).toEqual(near([30, 20, 30, 20]));
});

test('a tap on several things lists them', async ({page, site}) => {
  await site.rectangle([-20, 20], 40, 30);
  await site.press('Fence this zone');
  await site.closeSheet();
  await site.tap([0, 20]);
  await expect(page.getByTestId('objects.row')).toHaveText([
    /Barrier 1/,
    /Zone 1/,
  ]);
  await site.answer('Barrier 1');
  await expect(button(page, 'Cut a gap')).toBeVisible();
});

test('a gap that does not fit says so, and cuts nothing', async ({
  page,
  site,
}) => {
  await site.draw('Barrier', [-10, 30], [10, 30]);
  await site.press('Cut a gap');
  await site.tap([0, 30]);
  await site.type('Gap width', 25);
  await site.press('Cut');
  await expect(text(page, 'too short')).toBeVisible();
  expect((await storedPlan(page)).barriers.map(sidesOf)).toEqual(near([[20]]));
});
