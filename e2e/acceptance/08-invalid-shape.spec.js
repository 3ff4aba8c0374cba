const {
  createProject,
  expect,
  saved,
  storedPlans,
  test,
  text,
} = require('../support');

test('8. a polygon that crosses itself is refused, and no zone is saved', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.taps('Polygon', [-20, -20], [20, 30], [20, -20], [-20, 30]);
  await site.press('Finish');

  await expect(text(page, 'Shape crosses itself')).toBeVisible();
  await expect(site.sheet).toBeHidden();
  await saved(page);
  expect((await storedPlans(page))[0].zones).toEqual([]);
});
