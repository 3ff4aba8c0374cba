const {frameAt} = require('../../src/core/geometry/frame');
const {
  button,
  chooseFile,
  editorIsOpen,
  expect,
  fixturePlan,
  goBack,
  importPlan,
  saved,
  storedPlans,
  test,
  text,
} = require('../support');

const feature = (name, type, coordinates) => ({
  type: 'Feature',
  properties: {name},
  geometry: {type, coordinates},
});
const [a, b, c, d] = [
  [-0.165, 51.507],
  [-0.164, 51.507],
  [-0.164, 51.508],
  [-0.165, 51.508],
];
const SHAPES = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    feature('Lawn', 'Polygon', [[a, b, c, d, a]]),
    feature('Bow tie', 'Polygon', [[a, c, b, d, a]]),
    feature('Fence', 'LineString', [a, b]),
    feature('Gate', 'Point', c),
  ],
});

const start = (page, name, content) =>
  chooseFile(page, button(page, 'Import a file'), name, content);

const group = (page, title) =>
  page.getByTestId('import.group').filter({hasText: title});

test('the summary says what comes in and what does not, and saves nothing', async ({
  page,
}) => {
  await start(page, 'Park.geojson', SHAPES);
  await expect(page.getByTestId('import.zones')).toHaveText('Zones1');
  await expect(page.getByTestId('import.barriers')).toHaveText('Barriers1');
  await expect(page.getByTestId('import.skipped')).toContainText(
    'Shape crosses itselfBow tie',
  );
  await expect(text(page, '1 shape is skipped')).toBeVisible();
  await goBack(page);
  expect(await storedPlans(page)).toEqual([]);
});

test('points become exits when the user says so', async ({page, site}) => {
  await start(page, 'Park.geojson', SHAPES);
  await group(page, 'Points').tap();
  await site.choose('Exit');
  await expect(text(page, 'Gate has no width in the file')).toBeVisible();
  await expect(page.getByTestId('import.exits')).toHaveText('Exits1');
  await site.press('Import');
  await editorIsOpen(page);
  await saved(page);

  const [{project, zones, exits}] = await storedPlans(page);
  expect(project.name).toBe('Park');
  expect(exits).toMatchObject([{name: 'Gate', zoneIds: [zones[0].id]}]);
});

test('shapes join the open project', async ({page}) => {
  await importPlan(page, 'capacity/rectangle');
  await button(page, 'Menu').tap();
  await chooseFile(page, button(page, 'Import'), 'Park.geojson', SHAPES);
  await page.getByTestId('import.confirm').tap();
  await editorIsOpen(page);
  await saved(page);

  const plans = await storedPlans(page);
  expect(plans).toMatchObject([
    {zones: [{name: 'Field'}, {name: 'Lawn'}], exits: []},
  ]);
});

test('a refused file gives its reason, and another can be chosen', async ({
  page,
}) => {
  await start(page, 'bad.json', JSON.stringify(fixturePlan('refused/bow-tie')));
  await expect(
    text(page, 'Zone “Bad”: Shape crosses itself. Nothing was imported.'),
  ).toBeVisible();
  await chooseFile(page, button(page, 'Choose a file'), 'Park.txt', SHAPES);
  await expect(page.getByTestId('import.zones')).toBeVisible();
});

test('a project that is already here comes in as a copy', async ({page}) => {
  const plan = fixturePlan('capacity/rectangle');
  await importPlan(page, plan);
  await button(page, 'Projects').tap();
  plan.zones[0].population = 7;
  await start(page, 'again.json', JSON.stringify(plan));
  await expect(text(page, 'comes in as a copy')).toBeVisible();
  await button(page, 'Import').tap();
  await editorIsOpen(page);
  await saved(page);

  const populations = (await storedPlans(page)).map(
    ({zones}) => zones[0].population,
  );
  expect(populations.sort()).toEqual([1500, 7]);
});

const at = (x, y) => frameAt([-0.1657, 51.5073]).toPosition({x, y});
const box = (x, y, side) => [
  [
    at(x, y),
    at(x + side, y),
    at(x + side, y + side),
    at(x, y + side),
    at(x, y),
  ],
];
const tagged = (properties, type, coordinates) => ({
  ...feature('', type, coordinates),
  properties,
});
const MARKET = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    tagged({place: 'square', barrier: 'wall'}, 'Polygon', box(0, 0, 40)),
    ...[5, 10, 15].map(x =>
      tagged({layer: 'Traders'}, 'Polygon', box(x, 5, 3)),
    ),
    tagged({building: 'church'}, 'Polygon', box(25, 25, 10)),
    tagged({layer: 'Grid'}, 'Polygon', box(-30, -30, 100)),
    tagged({highway: 'footway'}, 'LineString', [at(20, 0), at(20, 40)]),
    tagged({barrier: 'gate', width: '3 m'}, 'Point', at(0, 20)),
    tagged({amenity: 'toilets'}, 'Point', at(38, 2)),
  ],
});

test('each group says what it becomes, and can be changed or left out', async ({
  page,
  site,
  touch,
}) => {
  await start(page, 'Market.geojson', MARKET);
  await expect(page.getByTestId('import.group')).toContainText([
    'Traders3 areasZone',
    'place=square, barrier=wall1 areaFenced zone',
    'building1 areaBuilding',
    'Grid1 areaZone',
    'barrier=gate1 pointExit',
    'highway1 line · A path, a track or a kerb stops nobodyLeft out',
    'amenity=toilets1 pointLeft out',
  ]);
  for (const [title, use] of [
    ['Traders', 'Stall'],
    ['Grid', 'Leave out'],
  ]) {
    await touch.unshielded(group(page, title));
    await group(page, title).tap();
    await site.choose(use);
  }
  await expect(group(page, 'Grid')).toContainText('Left out');
  await expect(page.getByTestId('import.zones')).toHaveText('Zones1');
  await expect(page.getByTestId('import.structures')).toHaveText('Structures4');
  await site.press('Import');
  await editorIsOpen(page);

  const [{zones, structures, barriers, exits}] = await storedPlans(page);
  expect(structures.map(({kind}) => kind)).toEqual([
    'stall',
    'stall',
    'stall',
    'building',
  ]);
  expect(barriers).toHaveLength(1);
  expect(exits).toMatchObject([{widthM: 3, zoneIds: [zones[0].id]}]);
});

test('of many groups, all can be left out and one picked', async ({
  page,
  site,
  touch,
}) => {
  const features = Array.from({length: 9}, (_, i) =>
    tagged(
      {layer: `Row ${i}`, name: `Pitch ${i}`},
      'Polygon',
      box(5 * i, 0, 3),
    ),
  );
  await start(page, 'Rows.geojson', JSON.stringify(features));
  await site.press('Leave all out');
  await expect(page.getByTestId('import.confirm')).toBeDisabled();
  await touch.unshielded(group(page, 'Row 2'));
  await group(page, 'Row 2').tap();
  await expect(page.getByRole('dialog')).toContainText('Pitch 2');
  await site.choose('Stall');
  await expect(page.getByTestId('import.structures')).toHaveText('Structures1');
  await expect(page.getByTestId('import.zones')).toBeHidden();
});

test('a file that is imported twice adds nothing the second time', async ({
  page,
  site,
}) => {
  await start(page, 'Market.geojson', MARKET);
  await site.press('Import');
  await editorIsOpen(page);
  await site.press('Menu');
  await chooseFile(page, button(page, 'Import'), 'Market.geojson', MARKET);
  await expect(page.getByTestId('import.skipped')).toContainText(
    'Already in the plan',
  );
  await expect(page.getByTestId('import.confirm')).toBeDisabled();
});

test('a refusal is in the units in use', async ({page, site}) => {
  await site.press('Settings');
  await site.choose('Imperial');
  await goBack(page);
  const plan = fixturePlan('refused/under-one-square-metre');
  await start(page, 'small.json', JSON.stringify(plan));
  await expect(text(page, /must cover at least 10\.\d+\sft²/)).toBeVisible();
});
