const {
  button,
  createProject,
  editorIsOpen,
  expect,
  test,
} = require('../support');

const browserBack = page => page.evaluate(() => history.back());
const listIsOpen = page =>
  expect(page.getByTestId('screen.ProjectList')).toBeVisible();

test("the browser's back button closes one screen at a time", async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.goTo('Settings');
  await button(page, 'Edit Planning default').tap();
  await page.getByLabel(/back$/i).filter({visible: true}).tap();
  await expect(page.getByTestId('screen.Settings')).toBeVisible();

  await browserBack(page);
  await editorIsOpen(page);
  await browserBack(page);
  await listIsOpen(page);
});

test('it asks before dropping a half-drawn shape', async ({page, site}) => {
  await createProject(page);
  await site.taps('Polygon', [-20, -20], [20, -20]);
  await browserBack(page);
  await expect(page.getByRole('dialog')).toContainText('Discard');
  await editorIsOpen(page);
});
