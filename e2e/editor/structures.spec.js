const {expect, importPlan, openProject, test, text} = require('../support');
const {near, sidesOf, storedPlan} = require('./plans');

const {market} = require('../../src/core/objects/testing/market');

test.beforeEach(async ({page}) => {
  const plan = market();
  const {centre} = plan.structures[4];
  await importPlan(page, {
    ...plan,
    version: 2,
    project: {...plan.project, centre, zoom: 19},
  });
});

test('a structure is tapped, resized, retyped and copied', async ({
  page,
  site,
}) => {
  await site.tap([15, 57]);
  await expect(site.sheet).toHaveAccessibleName('Town hall');
  await expect(page.getByTestId('structure-area')).toContainText('280 m²');

  await site.type('Width', 10);
  await expect(page.getByTestId('structure-area')).toContainText('140 m²');
  await site.choose('Stall');
  await site.press('Duplicate');

  const [hall, copy] = (await storedPlan(page)).structures.filter(
    ({name}) => name,
  );
  expect([hall.kind, copy.kind]).toEqual(['stall', 'stall']);
  expect(sidesOf(copy)).toEqual(near([10, 14, 10, 14]));
});

test('a corner of a structure is dragged', async ({page, site}) => {
  await site.tap([15, 57]);
  await expect(site.sheet).toBeVisible();
  await site.drag([25, 64], [29, 67]);
  const {structures} = await storedPlan(page);
  expect(sidesOf(structures[3])).toEqual(near([24, 17, 24, 17], 0));
});

test('deleting a stall leaves the others their names, after a restart too', async ({
  page,
  site,
}) => {
  await site.goTo('Objects');
  await text(page, 'Stall 1').tap();
  await site.press('Delete');
  await storedPlan(page);
  await page.reload();
  await openProject(page, 'Test site');
  await site.goTo('Objects');
  await expect(
    page.getByTestId('objects.row').filter({hasText: 'Stall'}),
  ).toContainText(['Stall 2', 'Stall 3']);
  await expect(text(page, 'Stall 1')).toHaveCount(0);
});

test('an exit becomes a vehicle gate', async ({page, site}) => {
  await site.goTo('Objects');
  await text(page, 'Exit 2').last().tap();
  await page.getByRole('switch', {name: 'Vehicles only'}).tap();
  await expect(site.sheet).toHaveAccessibleName('Vehicle gate 2');
  expect((await storedPlan(page)).exits[1].use).toBe('vehicles');
});
