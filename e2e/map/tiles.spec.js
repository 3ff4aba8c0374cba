const {once} = require('node:events');
const fs = require('node:fs');
const http = require('node:http');

const {createProject, expect, goBack, test: base} = require('../support');

const TILE = fs.readFileSync(require.resolve('../support/grey-tile.png'));

/** The editor, on a real tile server whose address was given in Settings. */
const test = base.extend({
  tileServer: async ({page, site}, provide) => {
    const tiles = {requests: []};
    const server = http.createServer((request, response) => {
      tiles.requests.push(request);
      if (!/^(\/\d+){3}\.png$/.test(request.url)) response.statusCode = 404;
      response.end(response.statusCode === 200 ? TILE : 'No such tile');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    await createProject(page);
    await site.goTo('Settings');
    await page.getByRole('button', {name: /^Street tiles/}).tap();
    const {port} = server.address();
    await site.type('Address', `http://127.0.0.1:${port}/{z}/{x}/{y}.png`);
    await site.press('Save');
    await goBack(page);
    await expect(loadedTiles(page).first()).toBeVisible();

    await provide(tiles);
    server.close();
    server.closeAllConnections();
  },
});

const loadedTiles = page =>
  page.locator('.leaflet-tile-loaded[src^="http://127.0.0.1"]');

test('a tile request names the page', async ({appUrl, tileServer}) => {
  const [{url, headers}] = tileServer.requests;
  expect(url).toMatch(/^\/18\/\d+\/\d+\.png$/);
  expect(headers.referer).toBe(`${appUrl}/`);
});

test('tiles come back with the network, between two whole zooms', async ({
  context,
  page,
  site,
  tileServer,
  touch,
}) => {
  await context.setOffline(true);
  await touch.pinch({x: 195, y: 450}, 200, 60);
  const {zoom} = await site.view();
  expect(Number.isInteger(zoom)).toBe(false);
  const level = `/${Math.round(zoom)}/`;
  const atLevel = loadedTiles(page).and(page.locator(`[src*="${level}"]`));
  await expect(atLevel).toHaveCount(0);

  tileServer.requests.length = 0;
  await context.setOffline(false);
  await expect(atLevel.first()).toBeVisible();
  expect(tileServer.requests.filter(({url}) => !url.startsWith(level))).toEqual(
    [],
  );
});
