const {barrierRuns} = require('../../src/core/objects/barrierRuns');
const {pairs, planOf, rectangle} = require('../../src/core/testing/sites');
const {lineOf, near, storedPlan} = require('../editor/plans');
const {createProject, expect, importPlan, test} = require('../support');

const exitsOf = (site, {exits}) =>
  exits.map(({point}) => site.placeOf(point.coordinates));
const gapsOf = (site, {barriers}) =>
  barriers
    .flatMap(({gaps = []}) => gaps)
    .map(({at, widthM}) => [...site.placeOf(at), widthM]);

/** 40 m by 30 m, with a 3 m gap in its south side. */
async function fencedField(page, site) {
  await createProject(page);
  await site.rectangle([-20, 20], 40, 30);
  await site.press('Fence this zone');
  await site.cutGap([-8, 20], 3);
}

test('a fence follows its zone, live, with its gate and gap, until it is detached', async ({
  page,
  site,
  touch,
}) => {
  await fencedField(page, site);
  await site.draw('Exit', [8, 50]);
  await site.closeSheet();
  await site.tap([0, 35]);

  const [corner, far] = await site.pointsOf(pairs('20,50 30,56'));
  await touch.down(corner);
  await touch.move(far);
  // The fence is the only dark shape, and it has reached the finger.
  const moving = page.getByTestId('map.moving').locator('path[fill="#1F1F1F"]');
  await expect
    .poll(async () => {
      const {x, width} = await moving.boundingBox();
      return Math.abs(x + width - far.x);
    })
    .toBeLessThan(5);
  await touch.up();

  await site.type('Length', 45);
  const plan = await storedPlan(page);
  expect(lineOf(plan.barriers[0])).toEqual(lineOf(plan.zones[0]));
  expect(exitsOf(site, plan)).toEqual(near([[8, 65]], 0));
  expect(gapsOf(site, plan)).toEqual(near([[-8, 20, 3]], 0));

  await site.closeSheet();
  await site.tap([-20, 40]);
  await site.answer('Barrier 1');
  await page.getByRole('switch', {name: 'Follows Zone 1'}).tap();
  await site.closeSheet();
  await site.tap([0, 35]);
  await site.type('Length', 20);
  const after = await storedPlan(page);
  expect(after.barriers).toEqual([{...plan.barriers[0], followsZoneId: null}]);
  expect(after.exits).toEqual(plan.exits);
});

test('a gap is tapped, moved, resized and closed, and the fence stays one object', async ({
  page,
  site,
  touch,
}) => {
  await fencedField(page, site);
  await site.tap([-8, 20]);
  await expect(site.sheet).toHaveAccessibleName('Gap in Barrier 1');
  await expect(site.field('Gap width')).toHaveValue('3');

  await site.drag([-8, 20], [22, 35]);
  expect(gapsOf(site, await storedPlan(page))).toEqual(near([[20, 35, 3]], 0));

  const {metresPerPixel} = await site.view();
  const side = page.getByTestId('editor.handle.corner').last();
  const {x, y, width, height} = await side.boundingBox();
  const from = {x: x + width / 2, y: y + height / 2};
  await touch.drag(from, {...from, y: from.y - 6 / metresPerPixel});
  await expect(site.field('Gap width')).toHaveValue('9');
  expect(gapsOf(site, await storedPlan(page))).toEqual(near([[20, 38, 9]], 0));

  await site.type('Gap width', 90);
  await expect(site.sheet).toContainText('too short');
  await site.type('Gap width', 4.5);
  await expect(page.getByTestId('editor.gapWidth')).toHaveText('4.5 m');

  await site.press('Close the gap');
  await expect(site.sheet).toBeHidden();
  const {barriers} = await storedPlan(page);
  expect(barriers.flatMap(barrierRuns)).toEqual([lineOf(barriers[0])]);
  await site.press('Undo');
  expect(gapsOf(site, await storedPlan(page))[0][2]).toEqual(near(4.5));
});

test('a fence that version 1 split opens as it was, follows its zone, and has gaps to tap', async ({
  page,
  site,
}) => {
  const old = planOf({
    zones: [{rings: [rectangle(-20, 20, 40, 30)], shape: 'rectangle'}],
    barriers: [
      {line: pairs('2,20 20,20 20,50 2,50')},
      {line: pairs('-2,50 -20,50 -20,20 -1,20')},
    ],
  });
  await importPlan(page, old);
  expect((await storedPlan(page)).barriers).toEqual(old.barriers);
  await site.tap([0, 35]);
  await site.type('Length', 40);
  await site.closeSheet();
  // From this far out a finger covers the gap and both ends of the fence.
  await site.tap([0, 60]);
  await page.getByRole('dialog').getByText('Gap in Barrier 1').tap();
  await expect(site.field('Gap width')).toHaveValue('4');
  await site.press('Close the gap');
  const {barriers} = await storedPlan(page);
  expect(barriers).toHaveLength(1);
  const line = lineOf(barriers[0]).map(site.placeOf);
  expect(line[0][0] > 0 ? line : line.reverse()).toEqual(
    near(pairs('2,20 20,20 20,60 -20,60 -20,20 -1,20')),
  );
});

test('an exit’s copy is a gate in the same fence, and a new exit is as wide as the last', async ({
  page,
  site,
}) => {
  await fencedField(page, site);
  await site.draw('Exit', [20, 30]);
  await site.type('Width', 3.5);
  await site.press('Duplicate');
  await expect(site.sheet).toHaveAccessibleName('Exit 2');
  await site.draw('Exit', [0, 50]);
  await expect(site.field('Width')).toHaveValue('3.5');
  expect(exitsOf(site, await storedPlan(page))).toEqual(
    near(pairs('20,30 20,39 0,50'), 0),
  );
});

test('an exit dragged to another zone serves that zone', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-30, 20], 20, 20);
  await site.rectangle([10, 20], 20, 20);
  await site.draw('Exit', [-10, 30]);
  await site.drag([-10, 30], [10, 30]);
  const {zones, exits} = await storedPlan(page);
  expect(exits[0].zoneIds).toEqual([zones[1].id]);
});

test('a tap on a gate in a selected fence means the gate', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.draw('Barrier', [-30, 30], [30, 30]);
  await site.draw('Exit', [0, 30]);
  await site.closeSheet();
  await site.tap([-20, 30]);
  await expect(page.getByTestId('editor.handle.midpoint')).toBeVisible();
  await site.tap([0, 30]);
  await site.answer('Exit 1');
  await expect(site.field('Width')).toHaveValue('2');
  expect(lineOf((await storedPlan(page)).barriers[0])).toHaveLength(2);
});

test('an exit’s sheet gives its people and their width, on steps too, and says why less of it counts', async ({
  page,
  site,
}) => {
  await importPlan(
    page,
    planOf({
      zones: [{rings: [rectangle(-20, 20, 40, 30)], population: 1500}],
      barriers: [{line: pairs('-20,50 10,50')}],
      exits: [{at: [9, 50], zoneIds: ['zones0']}],
    }),
  );
  await site.tap([9, 50]);
  await site.answer('Exit 1');
  await expect(page.getByTestId('exit-people')).toContainText('1,500');
  // 1,500 people, in the 9.7 min that their walk leaves, at 82 and at 66 to a metre.
  const needed = page.getByTestId('exit-needed-width');
  await expect(needed).toContainText(/1\.(89|9) m/);
  await site.type('Width', 6);
  await expect(page.getByTestId('exit-narrowed')).toContainText(
    /Only 4(\.0)? m of 6(\.0)? m counts: the rest lies past the end/,
  );
  await site.choose('Steps');
  await expect(site.field('Flow rate')).toHaveValue('66');
  await expect(needed).toContainText(/2\.3[45] m/);
  await site.choose('Level');
  expect((await storedPlan(page)).exits[0].flowRatePpmPerM).toBeUndefined();
});

test('a corridor across a fence takes a vehicle gate', async ({page, site}) => {
  await fencedField(page, site);
  await site.taps('Corridor', [-5, 62], [12, 36]);
  await site.press('Finish');
  await site.answer('Add a vehicle gate');
  await expect(page.getByText('Pass', {exact: true})).toBeVisible();
  expect((await storedPlan(page)).exits).toMatchObject([{use: 'vehicles'}]);
});
