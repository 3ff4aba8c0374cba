const {createProject, expect, openProject, saved, test} = require('../support');
const {siteOn} = require('../support/drawing');
const {launchApp} = require('../support/killable');

test('12. the last edit is there after the app is killed while editing', async ({
  appUrl,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  const first = await launchApp(profile, appUrl);
  const before = siteOn(first.page, first.touch);
  await createProject(first.page, 'Summer fair');
  await before.rectangle([-10, -25], 20, 50);
  await before.type('Population', 1500);
  await saved(first.page);
  await first.kill();

  const second = await launchApp(profile, appUrl);
  const after = siteOn(second.page, second.touch);
  await openProject(second.page, 'Summer fair');
  await after.tap([0, 0]);
  await expect(after.field('Population')).toHaveValue('1500');
  await expect(after.sheet).toContainText('1,000 m²');
  await second.close();
});
