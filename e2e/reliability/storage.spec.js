const fs = require('node:fs');

const {
  button,
  editorIsOpen,
  expect,
  fixturePlan,
  openPlan,
  openProject,
  saved,
  storedPlans,
  storePlans,
  test,
  text,
  withDatabase,
} = require('../support');

const rectangle = fixturePlan('capacity/rectangle');
const festival = fixturePlan('evacuation/festival-site');

async function downloaded(page, control) {
  const download = page.waitForEvent('download');
  await control.tap();
  return JSON.parse(fs.readFileSync(await (await download).path(), 'utf8'));
}

test('with storage full, work goes on and can be exported, and is saved once there is room', async ({
  page,
  site,
  appUrl,
}) => {
  const session = await page.context().newCDPSession(page);
  const setQuota = quotaSize =>
    session.send('Storage.overrideQuotaForOrigin', {origin: appUrl, quotaSize});
  await storePlans(page, [rectangle]);
  await expect(page.getByTestId('projects.row')).toBeVisible();
  await setQuota(1);
  // The browser hands out room ahead of need, until the files are opened again.
  await page.reload();

  await openProject(page, rectangle.project.name);
  await site.tap([10, 25]);
  await site.type('Population', 900);
  await expect(text(page, 'Could not save')).toBeVisible();
  await site.type('Population', 1200);
  await site.closeSheet();

  await site.goTo('Export');
  await expect(text(page, 'Could not save')).toBeInViewport();
  const file = await downloaded(page, text(page, /^Project JSON$/).first());
  expect(file.zones[0].population).toBe(1200);

  await setQuota(undefined);
  await saved(page);
  await expect(text(page, 'Could not save')).toBeHidden();
  expect((await storedPlans(page))[0].zones[0].population).toBe(1200);
});

test('a damaged project says so, hides no other, and can be deleted', async ({
  page,
}) => {
  await storePlans(page, [rectangle, festival]);
  await withDatabase(page, ({sqlite}) =>
    sqlite.exec(`
      UPDATE projects SET standard = '{' WHERE name = 'Rectangle';
      UPDATE records SET record = '{' WHERE project_id = '${rectangle.project.id}'`),
  );
  await expect(text(page, 'Capacity not known')).toBeVisible();
  await text(page, 'Rectangle').tap();
  await expect(text(page, 'Could not open this project')).toBeVisible();
  await button(page, 'Close').tap();

  await button(page, 'Options for Rectangle').tap();
  await button(page, 'Delete').tap();
  await expect(button(page, 'Cancel')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(page.getByTestId('projects.row')).toHaveCount(1);
  await openProject(page, festival.project.name);
});

test('a database from a newer version is left untouched, with a message', async ({
  page,
}) => {
  await storePlans(page, [rectangle]);
  const before = await withDatabase(page, ({sqlite}) => {
    sqlite.pragma('user_version = 99');
    return sqlite.serialize();
  });
  await expect(text(page, 'saved by a newer version')).toBeVisible();
  const after = await withDatabase(page, ({sqlite}) => sqlite.serialize());
  expect(after.equals(before)).toBe(true);
});

test('a second tab is told about the first, and takes over once that closes', async ({
  page,
  context,
}) => {
  await storePlans(page, [rectangle]);
  await expect(page.getByTestId('projects.row')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').tap();
  await expect(second.getByTestId('projects.row')).toBeVisible();
});

test('over plain HTTP, where a browser gives no storage, the app says why', async ({
  page,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(globalThis, 'isSecureContext', {value: false});
    delete Navigator.prototype.locks;
  });
  await page.reload();
  await expect(text(page, 'Use a secure address')).toBeVisible();
});

test('a screen that throws offers an export and a way back', async ({
  page,
  site,
}) => {
  await openPlan(page, rectangle);
  await page.evaluate(() => {
    // The editor draws no text field until something is selected; Settings does.
    const create = document.createElement.bind(document);
    document.createElement = (tag, options) => {
      if (tag === 'input') throw new Error('A fault for this test');
      return create(tag, options);
    };
  });
  await site.goTo('Settings');
  await expect(text(page, 'This screen has stopped')).toBeVisible();
  const file = await downloaded(page, button(page, 'Export the project'));
  expect(file.zones).toEqual(rectangle.zones);
  await button(page, 'Go back').tap();
  await editorIsOpen(page);
});
