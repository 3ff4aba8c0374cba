const {button, createProject, expect, test} = require('../support');

test('offline, search is disabled and drawing still works', async ({
  context,
  network,
  page,
  site,
}) => {
  network.tiles = 'failing';
  await context.setOffline(true);
  await createProject(page);

  await expect(button(page, 'Search needs internet')).toBeDisabled();
  await expect(page.getByTestId('map.grid')).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded')).toHaveCount(0);
  await site.rectangle([-10, 0], 20, 50);
  await expect(page.getByTestId('zone-usable-area')).toContainText('1,000');
  await site.closeSheet();

  network.tiles = 'grey';
  await context.setOffline(false);
  await expect(button(page, 'Search for a place')).toBeEnabled();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
});
