const {button, createProject, expect, test} = require('../support');
const {gapIn, near, sidesOf, storedPlan} = require('./plans');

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
    await site.press('Link all zones');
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
  expect(barriers.map(gapIn)).toEqual(near([0, 2]));
  const [south, alsoSouth, west] = exits.map(exit =>
    site.placeOf(exit.point.coordinates),
  );
  expect([south[1], alsoSouth[1], west[0]]).toEqual(near([-30, -30, -40]));
  for (const exit of exits) expect(exit.zoneIds).toContain(zones[2].id);
  expect(corridors).toMatchObject([{kind: 'ems', widthM: 4}]);
  expect(corridors.map(sidesOf)).toEqual(near([[60]]));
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
