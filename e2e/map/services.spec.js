const {
  button,
  createProject,
  expect,
  importPlan,
  test,
  text,
} = require('../support');

const SYDNEY = {
  display_name: '<b>Hyde</b> Park, Sydney, Australia',
  lat: '-33.8731',
  lon: '151.2113',
  boundingbox: ['-33.8770', '-33.8692', '151.2098', '151.2128'],
};

async function search(site, words) {
  await site.type('Place or address', words);
  await site.field('Place or address').press('Enter');
}

/** The position in the middle of what the bars leave of the map. */
async function inFocus(site) {
  const {toPosition, focus} = await site.view();
  return toPosition(focus);
}
const near = position => position.map(degrees => expect.closeTo(degrees, 4));

test('a search is sent on submit only, and its result moves the map', async ({
  network,
  page,
  site,
}) => {
  network.search = [SYDNEY];
  await createProject(page);
  await site.press('Search for a place');
  await site.field('Place or address').pressSequentially('Hyde Park');
  await site.press('Search');
  await text(page, '<b>Hyde</b> Park').tap();

  expect(network.searchRequests.map(url => url.search)).toEqual([
    '?q=Hyde+Park&format=jsonv2&limit=8&accept-language=en',
  ]);
  // Its bounds are fitted above the scale bar, so a few pixels off the middle.
  const {toScreen, focus} = await site.view();
  const {x, y} = toScreen([151.2113, -33.8731]);
  expect(x).toBeCloseTo(focus.x, 0);
  expect(Math.abs(y - focus.y)).toBeLessThan(24);
});

test('a refused or empty search says so, and leaves the map where it is', async ({
  network,
  page,
  site,
}) => {
  await createProject(page);
  const {centre} = await site.view();
  await site.press('Search for a place');
  network.search = 429;
  await search(site, 'Hyde Park');
  await expect(text(page, 'Search unavailable, try again')).toBeVisible();
  network.search = [];
  await site.press('Search');
  await expect(text(page, 'No places found')).toBeVisible();
  expect(network.searchRequests).toHaveLength(2);
  expect((await site.view()).centre).toEqual(centre);
});

test('"My location" moves the map to the device', async ({
  context,
  page,
  site,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 40.4153, longitude: -3.6845});
  await createProject(page);
  await site.press('My location');
  await expect.poll(() => inFocus(site)).toEqual(near([-3.6845, 40.4153]));
});

test('with permission refused, "My location" is hidden and a notice appears', async ({
  context,
  page,
  site,
}) => {
  // Whatever is not granted is denied.
  await context.grantPermissions([]);
  await createProject(page);
  await site.press('My location');
  await expect(text(page, 'Location permission was refused')).toBeVisible();
  await site.press('Close');
  await expect(button(page, 'Map layer')).toBeVisible();
  await expect(button(page, 'My location')).toBeHidden();
});

test('a browser offers imagery once it has a tile address', async ({
  network,
  page,
  site,
}) => {
  await createProject(page);
  await site.press('Map layer');
  await expect(
    page.getByRole('radio', {name: 'Satellite'}).first(),
  ).toBeDisabled();
  await site.press('Close');

  await site.goTo('Settings');
  // The stand-in answers for any path on the street host.
  await page.getByRole('button', {name: /^Satellite tile/}).tap();
  await site.type(
    'Address',
    'https://tile.openstreetmap.org/imagery/{z}/{x}/{y}',
  );
  await site.press('Save');
  await page.getByRole('link', {name: /back/i}).filter({visible: true}).tap();
  await site.press('Map layer');
  await site.answer('Satellite');
  await expect(text(page, 'Imagery: tile.openstreetmap.org')).toBeVisible();
  await expect
    .poll(() => network.tileRequests.at(-1).pathname)
    .toMatch(/^\/imagery\/18\//);
});

test('the app asks for no host but its own, the tiles’ and the search’s', async ({
  context,
  page,
  site,
}) => {
  const hosts = new Set();
  context.on('request', request => hosts.add(new URL(request.url()).hostname));
  await page.reload();
  await importPlan(page, 'capacity/clearance');
  await site.press('Search for a place');
  await search(site, 'Hyde Park');
  await page.getByTestId('search.result').getByRole('button').tap();
  for (const screen of [
    'Heat map',
    'Evacuation',
    'Results',
    'Export',
    'Settings',
  ]) {
    await site.goTo(screen);
    await page.getByRole('link', {name: /back/i}).filter({visible: true}).tap();
  }
  hosts.delete('');
  expect([...hosts].sort()).toEqual([
    '127.0.0.1',
    'nominatim.openstreetmap.org',
    'tile.openstreetmap.org',
  ]);
});
