const {button, createProject, expect, test, text} = require('../support');
const {near, sidesOf, storedPlan} = require('./plans');

const safeCapacity = page => page.getByTestId('zone-safe-capacity');
const radio = (page, name) => page.getByRole('radio', {name, exact: true});

test.beforeEach(async ({page, site}) => {
  await createProject(page);
  await site.rectangle([-10, 0], 20, 50);
});

test("a new zone's sheet starts with its type, and no field moves as it is filled", async ({
  page,
  site,
}) => {
  await expect(radio(page, 'General admission')).toBeChecked();
  for (const control of [
    radio(page, 'Structure'),
    site.field('Population'),
    site.field('Width'),
  ]) {
    await expect(control).toBeInViewport({ratio: 0.99});
  }
  const before = await site.field('Population').boundingBox();
  expect((await radio(page, 'VIP').boundingBox()).y).toBeLessThan(before.y);
  await site.type('Population', 900);
  await site.choose('VIP');
  await expect(safeCapacity(page)).toContainText('1,500');
  expect(await site.field('Population').boundingBox()).toEqual(before);
});

test('seats and a density of its own set what a zone holds', async ({
  page,
  site,
}) => {
  await expect(site.field('Seats')).toHaveCount(0);
  await site.press('Seats or its own density');
  await site.choose('Stage front · 3.5');
  await expect(safeCapacity(page)).toContainText('3,500');
  await site.choose('Tables, US · 0.72');
  await expect(safeCapacity(page)).toContainText('717');
  await site.type('Seats', 600);
  await expect(safeCapacity(page)).toContainText('600');
  await site.type('Seats', '');

  await site.type('Safe density', 5.5);
  await expect(
    text(page, 'over the maximum for this type of zone, 5 people/m²'),
  ).toBeVisible();
  await expect(safeCapacity(page)).toContainText('717');
  await site.choose('Standard · 2');
  await expect(safeCapacity(page)).toContainText('2,000');
  const [zone] = (await storedPlan(page)).zones;
  expect([zone.seats, zone.safeDensity]).toEqual([undefined, undefined]);
});

test('a zone becomes a structure, but its people are not dropped unasked', async ({
  page,
  site,
}) => {
  await site.type('Population', 1200);
  await site.choose('Structure');
  await expect(
    text(page, 'A population of 1,200 will no longer'),
  ).toBeVisible();
  await site.answer('Remove the people');
  await site.choose('Building');
  const {zones, structures} = await storedPlan(page);
  expect(zones).toEqual([]);
  expect(structures).toMatchObject([{kind: 'building'}]);
  expect(sidesOf(structures[0])).toEqual(near([20, 50, 20, 50]));

  await site.press('Undo');
  await site.press('Undo');
  expect(await storedPlan(page)).toMatchObject({
    zones: [{population: 1200}],
    structures: [],
  });
});

test('a closed barrier is filled as ground closed to the public', async ({
  page,
  site,
}) => {
  await site.taps('Barrier', [20, 0], [40, 0], [40, 20], [20, 20], [20, 0]);
  await site.press('Fill as a structure');
  await expect(radio(page, 'Closed to the public')).toBeChecked();
  await expect(page.getByTestId('structure-area')).toContainText('400');
  await expect(button(page, 'Fill as a structure')).toHaveCount(0);
});
