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

test('the summary says what comes in and what does not, and saves nothing', async ({
  page,
}) => {
  await start(page, 'Park.geojson', SHAPES);
  await expect(page.getByTestId('import.zones')).toHaveText('Zones1');
  await expect(page.getByTestId('import.barriers')).toHaveText('Barriers1');
  await expect(page.getByTestId('import.skipped')).toContainText(
    /1 point.*Shape crosses itselfBow tie/,
  );
  await goBack(page);
  expect(await storedPlans(page)).toEqual([]);
});

test('points become exits when the user says so', async ({page}) => {
  await start(page, 'Park.geojson', SHAPES);
  await page.getByRole('switch', {name: 'Import points as exits'}).tap();
  await expect(page.getByTestId('import.exits')).toHaveText('Exits1');
  await button(page, 'Import').tap();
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
