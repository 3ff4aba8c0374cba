const {
  button,
  createProject,
  expect,
  openProject,
  test,
  text,
} = require('../support');
const {doubleTap} = require('../support/doubleTap');
const {lineOf, near, storedPlan} = require('./plans');

const structuresOf = async page => (await storedPlan(page)).structures;
const heading = (page, name) => page.getByRole('heading', {name});

/** The middle of each structure, as a place. */
async function middles(page, site) {
  return (await structuresOf(page)).map(structure => {
    const [a, , c] = lineOf(structure).map(site.placeOf);
    return [(a[0] + c[0]) / 2, (a[1] + c[1]) / 2];
  });
}

test.beforeEach(async ({page, site}) => {
  await createProject(page);
  await site.tool('Structure');
  await site.choose('Bar');
  await site.tap([-30, 50]);
});

test('a row along a drawn line is previewed, and added as one step', async ({
  page,
  site,
}) => {
  await site.press('Repeat');
  await expect(button(page, 'Add copies')).toBeDisabled();
  await site.drag([-30, 30], [16, 30]);
  await expect(button(page, 'Add 4 copies')).toBeEnabled();
  await expect(page.getByTestId('map.moving')).toBeVisible();
  expect(await structuresOf(page)).toHaveLength(1);

  await site.type('Space between', 3);
  await site.type('Copies', 0);
  await expect(text(page, 'from 1 to 500')).toBeVisible();
  await expect(button(page, /^Add \d/)).toBeDisabled();
  await site.type('Copies', 2);
  await site.press('Side');
  await site.press('Add 2 copies');
  expect(await middles(page, site)).toEqual(
    near(
      [
        [-30, 50],
        [-25.5, 31.5],
        [-13.5, 31.5],
      ],
      1,
    ),
  );
  expect((await structuresOf(page)).map(({name}) => name)).toEqual([
    'Bar 1',
    'Bar 2',
    'Bar 3',
  ]);
  await site.press('Undo');
  expect(await structuresOf(page)).toHaveLength(1);
});

test('a row that is closed, or whose original is undone, adds nothing', async ({
  page,
  site,
}) => {
  await site.press('Repeat');
  await site.tap([-30, 30]);
  await site.tap([16, 30]);
  await expect(button(page, 'Add 4 copies')).toBeEnabled();
  await site.press('Close');
  await expect(site.sheet).toHaveAccessibleName('Bar 1');
  expect(await structuresOf(page)).toHaveLength(1);

  await site.press('Repeat');
  await site.press('Undo');
  await expect(page.getByTestId('editor.row')).toBeHidden();
  expect(await structuresOf(page)).toEqual([]);
});

test('a double tap adds one row, one set of copies, and changes a type once', async ({
  page,
  site,
  touch,
}) => {
  await storedPlan(page);
  await page.clock.install();
  await page.reload();
  await openProject(page, 'Summer fair');
  const twice = control => doubleTap(page, touch, control, 250);

  await site.tap([-30, 50]);
  await twice(button(page, 'Repeat'));
  await site.drag([-30, 30], [-9, 30]);
  await twice(button(page, 'Add 2 copies'));
  expect(await structuresOf(page)).toHaveLength(3);
  await twice(page.getByRole('radio', {name: 'Zone'}));
  expect((await storedPlan(page)).zones).toMatchObject([
    {name: 'Bar 1', type: 'ga'},
  ]);

  await twice(button(page, 'Select several'));
  await twice(button(page, 'Duplicate'));
  expect((await storedPlan(page)).zones).toHaveLength(2);
  await twice(button(page, 'Delete'));
  expect((await storedPlan(page)).zones).toHaveLength(1);
  await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
});

test.describe('with three bars', () => {
  test.beforeEach(async ({site}) => {
    await site.press('Repeat');
    await site.drag([-30, 50], [20, 50]);
    await site.type('Space between', 11);
    await site.press('Add 2 copies');
  });

  test('those picked by taps move as one step', async ({page, site}) => {
    await site.press('Select several');
    await expect(heading(page, '1 selected')).toBeVisible();
    await site.tap([-10, 50]);
    await site.tap([10, 50]);
    await site.tap([-30, 50]);
    await expect(heading(page, '2 selected')).toBeVisible();
    await site.drag([10, 50], [15, 30]);
    expect(await middles(page, site)).toEqual(
      near(
        [
          [-30, 50],
          [-5, 30],
          [15, 30],
        ],
        1,
      ),
    );
    await site.press('Undo');
    expect(await middles(page, site)).toEqual(
      near(
        [
          [-30, 50],
          [-10, 50],
          [10, 50],
        ],
        1,
      ),
    );
    await expect(heading(page, '2 selected')).toBeVisible();
  });

  test('those in a lasso are duplicated, retyped and deleted, a step each', async ({
    page,
    site,
  }) => {
    const kinds = async () =>
      (await structuresOf(page)).map(({kind}) => kind).join(' ');
    await site.closeSheet();
    await site.press('Select several');
    await expect(button(page, 'Delete')).toBeDisabled();
    await site.drag([-19, 40], [22, 40], [22, 60], [-19, 60]);
    await expect(heading(page, '2 selected')).toBeVisible();

    await site.press('Duplicate');
    await site.press('Set type');
    await site.choose('Building');
    expect(await kinds()).toBe('stall stall stall building building');
    await site.press('Delete');
    await expect(text(page, 'Deleted Bar 4 and Bar 5.')).toBeVisible();
    expect(await kinds()).toBe('stall stall stall');

    await site.press('Undo');
    expect(await kinds()).toBe('stall stall stall building building');
    await site.press('Undo');
    expect(await kinds()).toBe('stall stall stall stall stall');
    await site.press('Undo');
    expect(await kinds()).toBe('stall stall stall');
  });
});

test('a fenced zone in a group takes its fence and its gate along', async ({
  page,
  site,
}) => {
  await site.rectangle([-10, 20], 30, 30);
  await site.press('Fence this zone');
  await site.draw('Exit', [5, 19]);
  await site.closeSheet();
  await site.press('Select several');
  await site.tap([-30, 50]);
  await site.tap([5, 35]);
  await site.drag([5, 35], [15, 25]);

  const {barriers, exits} = await storedPlan(page);
  expect(await middles(page, site)).toEqual(near([[-20, 40]], 1));
  expect(site.placeOf(lineOf(barriers[0])[0])).toEqual(near([0, 10], 1));
  expect(site.placeOf(exits[0].point.coordinates)).toEqual(near([15, 10], 1));
});
