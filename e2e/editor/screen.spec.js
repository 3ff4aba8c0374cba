const {
  button,
  createProject,
  expect,
  openPlan,
  openProject,
  saved,
  test,
  text,
} = require('../support');
const {lineOf, near} = require('./plans');

const {boxOf} = require('../../src/core/geometry/planar');

test('leaving a tool or the screen asks before dropping a shape', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.taps('Polygon', [-20, 0], [20, 0]);
  await site.press('Close tool');
  await site.press('Keep drawing');
  await expect(page.getByTestId('editor.leg')).toHaveText('40 m');

  await site.press('Projects');
  await expect(text(page, 'Discard this shape?')).toBeVisible();
  await site.press('Discard');
  await expect(button(page, 'New project')).toBeVisible();
});

test('a project opens where it was left', async ({page, site, touch}) => {
  await createProject(page, 'Fair');
  await site.centreOn([40, -25]);
  await touch.pinch((await site.view()).focus, 60, 180);
  const left = await site.view();
  await saved(page);
  await page.reload();
  await openProject(page, 'Fair');
  const {centre, zoom} = await site.view();
  expect([...centre, zoom]).toEqual(near([...left.centre, left.zoom], 7));
});

function expectInView({toScreen, insets, width, height}, positions) {
  for (const {x, y} of positions.map(toScreen)) {
    expect(
      Math.min(x, width - x, y - insets.top, height - insets.bottom - y),
    ).toBeGreaterThan(0);
  }
}

for (const [name, screen] of [
  ['evacuation/festival-site', {width: 390, height: 844}],
  ['capacity/rectangle', {width: 360, height: 640}],
  ['evacuation/festival-site', {width: 844, height: 390}],
]) {
  test(`one button shows all of ${name} at ${screen.width} px, clear of the buttons`, async ({
    page,
    site,
  }) => {
    await page.setViewportSize(screen);
    const plan = await openPlan(page, name);
    await site.press('Show the whole site');
    const view = await site.view();
    const corners = plan.zones.flatMap(lineOf);
    expectInView(view, corners);

    const {minX, minY, maxX, maxY} = boxOf(corners.map(view.toScreen));
    const buttons = await page
      .getByRole('button')
      .filter({visible: true})
      .all();
    const boxes = await Promise.all(buttons.map(one => one.boundingBox()));
    expect(boxes.length).toBeGreaterThan(15);
    expect(
      boxes.filter(
        ({x, y, width, height}) =>
          x < maxX && minX < x + width && y < maxY && minY < y + height,
      ),
    ).toEqual([]);
  });
}

test("the list of objects opens an object's sheet, with it in view", async ({
  page,
  site,
}) => {
  const plan = await openPlan(page, 'evacuation/festival-site');
  const zone = plan.zones[17];
  await site.goTo('Objects');
  await page.getByTestId('objects.row').getByText(zone.name).tap();
  await expect(page.getByRole('region', {name: zone.name})).toBeVisible();
  const view = await site.view();
  expect(view.insets.bottom).toBeGreaterThan(300);
  expectInView(view, lineOf(zone));
});

test('zoom that a sheet takes is given back when it closes', async ({
  page,
  site,
}) => {
  await createProject(page);
  const {zoom} = await site.view();
  await site.draw('Rectangle', [-20, -70], [20, 70]);
  expect((await site.view()).zoom).toBeLessThan(zoom - 0.3);
  await site.closeSheet();
  expect((await site.view()).zoom).toBeCloseTo(zoom, 1);
});
