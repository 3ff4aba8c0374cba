const {latitudeAt} = require('../../src/ui/map/viewport');
const {
  createProject,
  expect,
  fixturePlan,
  importPlan,
  test,
} = require('../support');

/** How far each tile's corner is from where the app's own projection puts it. */
async function tileDrift(page, site) {
  const {toScreen, corner} = await site.view();
  const tiles = await page
    .locator('.leaflet-tile-loaded')
    .evaluateAll(images =>
      images.map(image => [image.src, image.getBoundingClientRect().toJSON()]),
    );
  const drifts = tiles.map(([address, box]) => {
    const [z, x, y] = address.match(/\d+/g).map(Number);
    const wanted = toScreen([
      (x / 2 ** z) * 360 - 180,
      latitudeAt(0.5 - y / 2 ** z),
    ]);
    return Math.hypot(box.x - corner.x - wanted.x, box.y - corner.y - wanted.y);
  });
  return drifts.length > 0 ? Math.max(...drifts) : Infinity;
}

for (const name of ['rectangle', 'on-the-180th-meridian']) {
  test(`tiles and shapes stay on their ground through pans and pinches: ${name}`, async ({
    network,
    page,
    site,
    touch,
  }) => {
    const plan = fixturePlan(`capacity/${name}`);
    await importPlan(page, plan);
    await site.press('Show the whole site');
    await site.view();
    await touch.drag({x: 100, y: 500}, {x: 140, y: 470});
    await touch.pinch({x: 195, y: 450}, 120, 70);
    await expect.poll(() => tileDrift(page, site)).toBeLessThan(2.5);

    const {toScreen, corner} = await site.view();
    const corners = plan.zones[0].geometry.coordinates[0].map(toScreen);
    await expect(async () => {
      const box = await page
        .getByTestId('map.shapes')
        .locator('path')
        .first()
        .evaluate(path => path.getBoundingClientRect().toJSON());
      expect(
        Math.abs(box.left - corner.x - Math.min(...corners.map(({x}) => x))),
      ).toBeLessThan(2);
      expect(
        Math.abs(box.bottom - corner.y - Math.max(...corners.map(({y}) => y))),
      ).toBeLessThan(2);
    }).toPass();

    for (let i = 0; i < 3; i++) await touch.pinch({x: 160, y: 450}, 40, 240);
    expect((await site.view()).zoom).toBe(23);
    await expect(page.getByTestId('map.scale')).toHaveText(/^(0\.5|1|2) m$/);
    await expect.poll(() => tileDrift(page, site)).toBeLessThan(2.5);
    const zooms = network.tileRequests.map(url =>
      Number(url.pathname.split('/')[1]),
    );
    expect(Math.max(...zooms)).toBe(19);
  });
}

test('tiles are in place after a jump across the world', async ({
  context,
  page,
  site,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: -33.8731, longitude: 151.2113});
  await createProject(page);
  await site.press('My location');
  await expect.poll(async () => (await site.view()).centre[1]).toBeLessThan(0);
  await expect.poll(() => tileDrift(page, site)).toBeLessThan(2.5);
});

test('the credit stays in view above a tool and above a sheet', async ({
  page,
  site,
}) => {
  const isUncovered = () =>
    page.getByTestId('map.attribution').evaluate(credit => {
      const {left, right, top, bottom} = credit.getBoundingClientRect();
      return [left + 3, right - 3].every(x =>
        [top + 3, bottom - 3].every(
          y => document.elementFromPoint(x, y) === credit,
        ),
      );
    });
  await createProject(page);
  await expect.poll(isUncovered).toBe(true);
  await site.tool('Polygon');
  await expect.poll(isUncovered).toBe(true);
  await page.keyboard.press('Escape');
  await site.rectangle([-10, 0], 20, 20);
  await expect.poll(isUncovered).toBe(true);
});

test.describe('with a mouse', () => {
  test.use({viewport: {width: 1280, height: 800}, isMobile: false});

  test('the wheel zooms about the pointer, and the right button pans', async ({
    page,
    site,
  }) => {
    await createProject(page);
    const ground = (await site.view()).toPosition({x: 500, y: 400});
    const near = (x, y) => ({x: expect.closeTo(x, 1), y: expect.closeTo(y, 1)});
    await page.mouse.move(500, 400);
    await page.mouse.wheel(0, -240);
    await expect.poll(async () => (await site.view()).zoom).toBe(19);
    expect((await site.view()).toScreen(ground)).toEqual(near(500, 400));

    await page.mouse.down({button: 'right'});
    await page.mouse.move(620, 350, {steps: 4});
    await page.mouse.up({button: 'right'});
    expect((await site.view()).toScreen(ground)).toEqual(near(620, 350));
  });
});
