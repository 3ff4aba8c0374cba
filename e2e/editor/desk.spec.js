const {button, expect, test, text} = require('../support');
const {lineOf, near, storedPlan} = require('./plans');

test.use({
  viewport: {width: 1280, height: 800},
  hasTouch: false,
  isMobile: false,
});

test.beforeEach(async ({page}) => {
  await button(page, 'New project').click();
  await page.getByRole('textbox').fill('Desk');
  await page.keyboard.press('Enter');
  await button(page, 'Polygon').click();
});

async function click(page, site, ...places) {
  for (const {x, y} of await site.pointsOf(places))
    await page.mouse.click(x, y);
}

test('the mouse draws and drags; Enter, Delete, undo and redo work', async ({
  page,
  site,
}) => {
  await click(page, site, [-20, 0], [20, 0], [20, 30], [50, 50]);
  await page.keyboard.press('Backspace');
  const last = await site.pointOf([-19, 31]);
  await page.mouse.move(last.x, last.y);
  await expect(page.getByTestId('editor.snap')).toHaveText('Right angle');
  await click(page, site, [-19, 31]);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('zone-usable-area')).toContainText('1,200');

  const [from, to] = await site.pointsOf([
    [20, 30],
    [45, 45],
  ]);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 4});
  await page.mouse.up();

  await page.keyboard.press('Delete');
  await expect(site.sheet).toBeHidden();
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+Shift+z');
  const [zone] = (await storedPlan(page)).zones;
  expect(site.placeOf(lineOf(zone)[2])).toEqual(near([45, 45], 0));
});

test('keys typed in a field stay there', async ({page, site}) => {
  await click(page, site, [-20, 0], [20, 0], [20, 30], [-20, 0]);
  await site.field('Population').click();
  await page.keyboard.type('1500');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Delete');
  await expect(site.field('Population')).toHaveValue('150');
  await page.keyboard.press('Escape');
  await expect(site.field('Population')).not.toBeFocused();
  await page.keyboard.press('Escape');
  await expect(site.sheet).toBeHidden();
  expect((await storedPlan(page)).zones).toMatchObject([{population: 150}]);
});

test('Escape asks before dropping a shape, and then closes the tool', async ({
  page,
  site,
}) => {
  await click(page, site, [-20, 0], [20, 0]);
  await page.keyboard.press('Escape');
  await expect(text(page, 'Discard this shape?')).toBeVisible();
  await button(page, 'Keep drawing').click();
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
});

test('a double click finishes a shape, and adds one point', async ({
  page,
  site,
}) => {
  await click(page, site, [-20, 0], [20, 0], [21, 30], [21, 30]);
  await expect(site.sheet).toBeVisible();
  expect(lineOf((await storedPlan(page)).zones[0])).toHaveLength(4);
});
