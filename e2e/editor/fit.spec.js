const {button, createProject, expect, openPlan, test} = require('../support');
const {riverside} = require('../pictures/riverside');

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;
const boxesOf = async things =>
  Promise.all((await things.all()).map(thing => thing.boundingBox()));

test("a large site's figures fit the status pill on a small phone", async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openPlan(page, 'evacuation/festival-site');
  const pill = page.getByTestId('editor.status');
  const isCutOff = element =>
    [...element.querySelectorAll('[dir]')].some(
      words => words.scrollWidth > words.clientWidth + 1,
    );
  await expect(pill).toContainText('36,003');
  expect(await pill.evaluate(isCutOff)).toBe(false);
  await expect(pill).toContainText(/36,003 of [\d,]+ permitted/);
  expect(await pill.evaluate(isCutOff)).toBe(false);
  expect((await pill.boundingBox()).height).toBeLessThan(52);
});

test('no label or button lies on a handle', async ({page, site}) => {
  await createProject(page);
  for (const [tool, ...places] of [
    ['Rectangle', [-30, -20], [30, 20]],
    ['Circle', [0, -40], [10, -40]],
  ]) {
    await site.draw(tool, ...places);
    await site.view();
    await expect(async () => {
      const knobs = await boxesOf(page.getByTestId(/^editor\.handle/));
      const others = await boxesOf(
        page.getByTestId(/^map\.label/).or(button(page, 'Undo')),
      );
      expect(knobs.length).toBeGreaterThan(1);
      expect(others.length).toBeGreaterThan(1);
      expect(
        knobs.filter(knob => others.some(box => overlap(knob, box))),
      ).toEqual([]);
    }).toPass();
  }
});

test('a tap straight after flicking a sheet away counts', async ({
  page,
  site,
  touch,
}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.tap([10, 25]);
  await button(page, 'Close').tap({trial: true});
  await site.view();
  const {x, y} = await page.getByRole('heading', {name: 'Field'}).boundingBox();
  const menu = await button(page, 'Menu').boundingBox();
  await touch.down({x, y});
  await touch.move({x, y: y + 300}, 4);
  await touch.up();
  await touch.tap({x: menu.x + 24, y: menu.y + 24});
  await expect(page.getByTestId('editor.menu')).toBeVisible();
});

test("a browser's doubled text breaks no figure's name in mid-word", async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.tap([10, 25]);
  await page.addStyleTag({
    content: '[data-testid^="zone-"] > [dir] {font-size: 28px !important}',
  });
  const name = page
    .getByTestId('zone-area-per-person')
    .getByText('Area per person');
  const linesOfLastWord = await name.evaluate(({firstChild: words}) => {
    const range = document.createRange();
    range.setStart(words, 'Area per '.length);
    range.setEnd(words, words.length);
    return range.getClientRects().length;
  });
  expect(linesOfLastWord).toBe(1);
});

test('no words on the map lie under a button, wherever it is moved', async ({
  page,
  site,
}) => {
  await openPlan(page, riverside());
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
  for (const place of [
    [-45, -20],
    [-30, 45],
    [-10, -70],
  ]) {
    await site.centreOn(place);
    const buttons = await boxesOf(
      page.getByRole('button').filter({visible: true}),
    );
    const labels = await boxesOf(
      page.getByTestId(/^map\.label/).filter({hasText: /\w/}),
    );
    expect(labels.length).toBeGreaterThan(1);
    const dockTop = (await button(page, 'Polygon').boundingBox()).y;
    expect(
      labels.filter(
        label =>
          label.y < dockTop - 20 && buttons.some(box => overlap(label, box)),
      ),
    ).toEqual([]);
  }
});
