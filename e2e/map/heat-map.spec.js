const {
  createProject,
  expect,
  fixturePlan,
  goBack,
  importPlan,
  test,
} = require('../support');

const RED = 'rgb(188, 39, 26)';

async function openHeatMap(page, site, name) {
  await importPlan(page, name);
  await site.goTo('Heat map');
  const screen = page.getByTestId('screen.HeatMap');
  await expect(screen.getByTestId('map.shapes')).toBeVisible();
  await expect(screen.getByTestId('heatMap.status')).toBeHidden();
  // The legend grows when the analysis arrives, and the site is fitted again.
  await site.view();
  return screen;
}

const plateOf = label => label.locator('> div');

test('a queue that is too slow is marked in red, with its people and minutes', async ({
  page,
  site,
}) => {
  const screen = await openHeatMap(page, site, 'evacuation/narrow-gap');
  const mark = screen.getByTestId(/^map\.label\.bottleneck/);
  // 2,000 people through 1.5 m at 82 a metre, and their walk.
  await expect(mark).toContainText(/2,000 people1[67]\.\d minToo slow/);
  await expect(plateOf(mark)).toHaveCSS('background-color', RED);
});

test('a fenced site drawn by touch gets its time, routes and verdict', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-20, -25], 40, 50);
  await site.type('Population', 500);
  await site.press('Fence this zone');
  await site.draw('Exit', [0, 25]);
  await site.draw('Exit', [0, -25]);
  await site.closeSheet();

  await site.goTo('Evacuation');
  // 500 ÷ (4 m × 82), and a walk of some 20 m.
  await expect(page.getByTestId('evacuation-site')).toContainText(
    /Pass1\.[789] min/,
  );
  await expect(page.getByTestId('worst-exit-lost')).toContainText(
    /3\.\d min.*within the target/,
  );
  await expect(page.getByTestId('evacuation-exit')).toHaveText(
    [1, 2].map(n => new RegExp(`Exit ${n}2[45]\\d people need 0\\.3\\d?\\sm`)),
  );

  await site.press('See the routes');
  const screen = page.getByTestId('screen.HeatMap');
  await expect(screen.getByTestId(/^map\.label\.bottleneck/)).toHaveText([
    /2[45]\d people1\.\d min/,
    /2[45]\d people1\.\d min/,
  ]);
  // The ribbons run from one gate to the other, inside the fence.
  await site.view();
  const ribbons = await screen
    .getByTestId('heatMap.ribbons')
    .locator('path')
    .last()
    .boundingBox();
  const field = await screen
    .getByTestId('map.shapes')
    .locator('path')
    .first()
    .boundingBox();
  expect(ribbons.height).toBeGreaterThan(0.95 * field.height);
  expect(ribbons.x).toBeGreaterThan(field.x);
  expect(ribbons.x + ribbons.width).toBeLessThan(field.x + field.width);

  await goBack(page);
  await goBack(page);
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
});

test('the switch shows where people queue if nobody directs them', async ({
  page,
  site,
}) => {
  const screen = await openHeatMap(page, site, 'exit-rules/needs-stewards');
  const queues = screen.getByTestId(/^map\.label\.bottleneck/);
  const ribbons = screen.getByTestId('heatMap.ribbons').locator('path').last();
  await expect(queues.first()).toContainText(/3\.\d min/);
  const directed = await ribbons.boundingBox();

  await screen.getByRole('radio', {name: /^Nearest exit/}).tap();
  await expect(queues).toHaveText([/2,400 people(19|20)\.\d minToo slow/]);
  // Nobody walks to the far gates any more.
  await expect
    .poll(async () => (await ribbons.boundingBox())?.height ?? Infinity)
    .toBeLessThan(directed.height / 2);
});

for (const [reason, name, change] of [
  ['No exit', 'capacity/no-exit', () => {}],
  [
    'Too many people',
    'exit-rules/sound-plan',
    plan => (plan.zones[0].seats = 10),
  ],
  ['Past the travel limit', 'evacuation/travel-limit', () => {}],
  ['One way out', 'exit-rules/pen-with-one-way-out', () => {}],
]) {
  test(`a zone at low risk is marked, and does not pass: ${name}`, async ({
    page,
    site,
    touch,
  }) => {
    const plan = {...fixturePlan(name), version: 2};
    change(plan);
    const screen = await openHeatMap(page, site, plan);
    const label = screen
      .getByTestId(/^map\.label\.zone/)
      .filter({hasText: reason})
      .first();
    await expect(plateOf(label)).toHaveCSS('background-color', RED);
    await expect(screen.getByTestId('heatMap.legend')).toContainText(
      'Failing zone',
    );
    await touch.tap(await label.boundingBox());
    await expect(screen.getByTestId('heatMap.risk')).toHaveText('Low');
    await expect(screen.getByTestId('zone-way-out')).toContainText(
      /Fail|No exit/,
    );
    await expect(screen.getByTestId('heatMap.zone')).not.toContainText('Pass');
  });
}

test('the ground is shaded by its walk to an EMS corridor', async ({
  page,
  site,
}) => {
  const screen = await openHeatMap(page, site, 'access/stage-out-of-reach');
  const beyond = screen.locator(
    '[data-testid="map.shapes"] path[fill^="rgba(204,130,211"]',
  );
  await screen.getByRole('switch', {name: 'Walk to an EMS corridor'}).tap();
  await expect(screen.getByTestId('heatMap.legend')).toContainText(
    /Reach 50 m.*Beyond/,
  );
  await expect(beyond).toBeVisible();
  await expect(screen.getByTestId('heatMap.ribbons')).toBeHidden();
});

test('tapping a zone draws its route and its farthest point', async ({
  page,
  site,
  touch,
}) => {
  const screen = await openHeatMap(page, site, 'evacuation/detour');
  await expect(screen.getByTestId('heatMap.route')).toBeHidden();
  await touch.tap(
    await screen.getByTestId('map.label.zone.field').boundingBox(),
  );
  // Round the end of the barrier, so more than one leg.
  await expect(
    screen.getByTestId('heatMap.route').locator('path').last(),
  ).toHaveAttribute('d', /l.*l/);
  await expect(screen.getByTestId('map.label.route')).toContainText(
    /12[789](\.\d)? m/,
  );
  await expect(screen.getByTestId('map.label.farthest')).toContainText(
    /15\d(\.\d)? m/,
  );
  await expect(screen.getByTestId('heatMap.zoneRibbons')).toBeVisible();
  await expect(screen.getByTestId('heatMap.zone')).toContainText('T_clear');
});

test('ground that reaches no exit is hatched', async ({page, site}) => {
  const screen = await openHeatMap(page, site, 'evacuation/corner-cut-off');
  await expect(
    screen.locator('path[fill="url(#heatMap-cut-off)"]'),
  ).toBeVisible();
  await expect(screen.getByTestId('heatMap.legend')).toContainText(
    'Cut off from exits',
  );
});

for (const [name, words] of [
  ['corridors/ems-crossed', 'Crossed'],
  ['corridors/ems-intruded', '2.8 m clear'],
  ['access/hairpin', 'Bend too tight'],
  ['access/lane-sealed-in', 'No way in'],
]) {
  test(`the spot where a corridor fails is marked: ${words}`, async ({
    page,
    site,
  }) => {
    const screen = await openHeatMap(page, site, name);
    await expect(
      screen.getByTestId(
        /^map\.label\.(crossing|narrowest|tightBend|brokenWay)/,
      ),
    ).toContainText([words]);
    await expect(
      screen.getByTestId(/^map\.label\.corridor/).first(),
    ).toContainText('Fail');
  });
}
