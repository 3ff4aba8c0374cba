const {button, createProject, expect, test} = require('../support');
const {lineOf, near, sidesOf, storedPlan} = require('./plans');

/** Every touch lands a metre or so off, as a thumb's does. */
async function layOutSite(site) {
  await site.tool('Rectangle');
  await site.drag([-40, -30], [38.5, 31]);
  await site.type('Width', 80);
  await site.type('Length', 60);
  await site.press('Fence this zone');

  await site.tool('Rectangle');
  await site.drag([-10, 16], [11, 23]);
  await site.type('Width', 20);
  await site.type('Length', 8);
  await site.choose('Stage');

  await site.tool('Rectangle');
  await site.drag([-32, -12], [-15, 3]);
  await site.type('Width', 18);
  await site.type('Length', 14);
  await site.choose('VIP');
  await site.press('Fence this zone');
  await site.cutGap([-23, -12.8], 2);

  for (const place of [
    [-20, -31],
    [10, -29],
    [-41, 15],
  ]) {
    await site.draw('Exit', place);
  }

  await site.draw('Corridor', [26, -29], [26, 29]);
  await site.type('Width', 4);
}

test('a fenced site is laid out to the centimetre in 60 gestures', async ({
  page,
  site,
}) => {
  await createProject(page);
  await layOutSite(site);
  console.log(`Laid out in ${site.gestures} gestures`);
  expect(site.gestures).toBeLessThanOrEqual(60);

  const {zones, barriers, exits, corridors} = await storedPlan(page);
  expect(zones.map(zone => zone.type)).toEqual(['ga', 'stage', 'vip']);
  expect(zones.map(sidesOf)).toEqual(
    near([
      [80, 60, 80, 60],
      [20, 8, 20, 8],
      [18, 14, 18, 14],
    ]),
  );
  expect(sidesOf(barriers[0])).toEqual(near([80, 60, 80, 60]));
  expect(barriers.map(({gaps}) => gaps)).toMatchObject([
    undefined,
    [{widthM: 2}],
  ]);
  const [south, alsoSouth, west] = exits.map(exit =>
    site.placeOf(exit.point.coordinates),
  );
  expect([south[1], alsoSouth[1], west[0]]).toEqual(near([-30, -30, -40]));
  for (const exit of exits) expect(exit.zoneIds).toContain(zones[2].id);
  expect(corridors).toMatchObject([{kind: 'ems', widthM: 4}]);
  expect(corridors.map(sidesOf)).toEqual(near([[60]]));
});

test('a fenced arena is laid out in 80 gestures', async ({page, site}) => {
  await createProject(page);
  await site.tool('Rectangle');
  await site.drag([-45, -30], [43.5, 41]);
  await site.type('Width', 90);
  await site.type('Length', 70);
  await site.type('Population', 5000);
  await site.press('Fence this zone');

  await site.draw('Exit', [-25, -31]);
  await site.type('Width', 4);
  for (const place of [
    [20, -29],
    [-46, -15],
    [44, -15],
    [46, 25],
  ]) {
    await site.draw('Exit', place);
  }

  await site.tool('Rectangle');
  await site.drag([-10, 39], [11, 29]);
  await site.choose('Stage');
  await site.type('Width', 20);
  await site.type('Length', 10);

  await site.tool('Structure');
  await site.drag([-10.5, 29], [10.5, 23]);
  await site.choose('Closed to the public');
  await site.type('Width', 20);
  await site.type('Length', 3);

  await site.tool('Structure');
  await site.drag([-4, -3], [3, 4]);
  await site.choose('Building');
  await site.type('Width', 6);
  await site.type('Length', 6);

  for (const place of [
    [-43, 5],
    [43, 5],
  ]) {
    await site.tool('Structure');
    await site.choose('Bar');
    await site.tap(place);
  }

  await site.tool('Rectangle');
  await site.drag([-36, 16], [-19, 29]);
  await site.choose('VIP');
  await site.type('Width', 16);
  await site.type('Length', 12);
  await site.type('Population', 50);
  await site.press('Fence this zone');
  await site.cutGap([-28, 15.5], 2);
  await site.closeSheet();
  console.log(`The arena took ${site.gestures} gestures`);
  expect(site.gestures).toBeLessThanOrEqual(80);

  const {zones, structures, barriers, exits} = await storedPlan(page);
  expect(zones.map(zone => zone.type)).toEqual(['ga', 'stage', 'vip']);
  expect(structures.map(({kind, name}) => name ?? kind)).toEqual([
    'no-public',
    'building',
    'Bar 1',
    'Bar 2',
  ]);
  expect(
    [...zones, ...structures].map(area => sidesOf(area).slice(0, 2)),
  ).toEqual(
    near([
      [90, 70],
      [20, 10],
      [16, 12],
      [20, 3],
      [6, 6],
      [9, 3],
      [9, 3],
    ]),
  );
  expect(barriers).toHaveLength(2);
  expect(exits).toMatchObject(
    Array(5).fill({widthM: 4, zoneIds: zones.map(zone => zone.id)}),
  );
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
});

test('40 stalls line an angled street in 25 gestures', async ({page, site}) => {
  await createProject(page);
  await site.tool('Rectangle');
  await site.drag([-7, -40], [8, 41]);
  await site.type('Width', 14);
  await site.type('Length', 84);
  await site.type('Angle', 35);
  const [street] = (await storedPlan(page)).zones;
  const [a, b, , d] = lineOf(street).map(site.placeOf);
  /** Metres across the street, and along it. */
  const inStreet = (across, along) =>
    [0, 1].map(
      i => a[i] + ((b[i] - a[i]) * across) / 14 + ((d[i] - a[i]) * along) / 84,
    );

  await site.tool('Structure');
  await site.choose('Stall');
  await site.tap(inStreet(1, 2));
  await site.press('Repeat');
  await site.tap(inStreet(-0.8, 30));
  await site.type('Copies', 19);
  await site.press('Add 19 copies');
  await site.press('Repeat');
  await site.tap(inStreet(14.6, 30));
  await site.type('Copies', 20);
  await site.press('Add 20 copies');
  await site.closeSheet();
  console.log(`The stalls took ${site.gestures} gestures`);
  expect(site.gestures).toBeLessThanOrEqual(25);

  const {structures} = await storedPlan(page);
  const middles = structures.map(stall => {
    const [p, , q] = lineOf(stall).map(site.placeOf);
    return [(p[0] + q[0]) / 2, (p[1] + q[1]) / 2];
  });
  const row = (across, first) =>
    Array.from({length: 20}, (_, i) => inStreet(across, first + 4 * i));
  expect(middles).toEqual(near([...row(1.5, 2), ...row(12.5, 1.5)], 1));
  expect(structures.map(sidesOf)).toEqual(near(Array(40).fill([3, 3, 3, 3])));
  await site.tap(inStreet(12.5, 77.5));
  await expect(site.sheet).toHaveAccessibleName('Stall 40');
});

test('undoing the whole layout gives the empty plan', async ({page, site}) => {
  await createProject(page);
  const empty = await storedPlan(page);
  await layOutSite(site);
  while (await button(page, 'Undo').isEnabled()) await site.press('Undo');

  await expect(site.sheet).toBeHidden();
  expect(await storedPlan(page)).toEqual({
    ...empty,
    project: expect.anything(),
  });
});
