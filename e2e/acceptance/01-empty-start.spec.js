const {button, expect, test, text} = require('../support');

test('1. a fresh install shows "No projects yet" and "New project"', async ({
  page,
}) => {
  await expect(text(page, 'No projects yet')).toBeVisible();
  await expect(button(page, 'New project')).toBeVisible();
});
