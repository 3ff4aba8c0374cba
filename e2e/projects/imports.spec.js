const {DEFAULT_STANDARD} = require('../../src/core/plan/standards');
const {
  button,
  chooseFile,
  createProject,
  editorIsOpen,
  expect,
  fixturePlan,
  goBack,
  importPlan,
  peekAtPlans,
  saved,
  storedPlans,
  test,
  text,
} = require('../support');

const named = (name, plan = fixturePlan('capacity/rectangle')) => ({
  ...plan,
  project: {...plan.project, name},
});

async function importWhileDrawing(page, site) {
  await createProject(page, 'Mine');
  await site.taps('Polygon', [-20, -20], [20, -20], [20, 20]);
  await site.press('Menu');
  const file = {format: 'crowd-capacity-plan', version: 1, ...named('Theirs')};
  const opener = page.getByRole('dialog').getByText('Import', {exact: true});
  await chooseFile(page, opener, 'plan.json', JSON.stringify(file));
  await page.getByTestId('import.confirm').tap();
}

const zonesOf = async page =>
  Object.fromEntries(
    (await storedPlans(page)).map(plan => [
      plan.project.name,
      plan.zones.length,
    ]),
  );

test('a shape that is kept through an import stays in its own project', async ({
  page,
  site,
}) => {
  await importWhileDrawing(page, site);
  await site.press('Keep drawing');
  await editorIsOpen(page);
  await expect(
    text(page, '“Theirs” is in your list of projects'),
  ).toBeVisible();
  await site.press('Finish');
  await expect(site.sheet).toBeVisible();
  await saved(page);
  expect(await zonesOf(page)).toEqual({Mine: 1, Theirs: 1});
});

test('discarding the shape opens the imported project', async ({
  page,
  site,
}) => {
  await importWhileDrawing(page, site);
  await site.press('Discard');
  await expect(page.getByTestId('editor.verdict')).toContainText('No exit yet');
  await site.press('Menu');
  await expect(page.getByRole('dialog')).toContainText('Theirs');
  expect(await zonesOf(page)).toEqual({Mine: 0, Theirs: 1});
});

test('an import is stored before the editor shows it', async ({page}) => {
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (!document.querySelector('[data-testid="screen.Editor"]')) return;
      window.savingOnArrival ??= !document.querySelector(
        '[data-testid="save.saved"]',
      );
    }).observe(document.body, {subtree: true, childList: true}),
  );
  const festival = fixturePlan('evacuation/festival-site');
  await importPlan(page, festival);
  expect(await page.evaluate(() => window.savingOnArrival)).toBe(false);
  expect((await peekAtPlans(page))[0].zones).toHaveLength(
    festival.zones.length,
  );
});

test('a project and a standard that are imported can be told from their originals', async ({
  page,
  site,
}) => {
  const plan = named('Fair');
  plan.standard = {...DEFAULT_STANDARD, safeDensity: 4};
  plan.project.standardId = DEFAULT_STANDARD.id;
  await importPlan(page, plan);
  await site.press('Projects');
  await importPlan(page, plan);

  await site.goTo('Settings');
  await site.press('Edit Planning default (modified)');
  await site.field('Safe density').first().fill('3');
  await goBack(page);
  await goBack(page);
  await site.press('Projects');
  await expect(page.getByTestId('projects.row')).toHaveText([
    /^Fair \(copy\)Safe capacity 3,000/,
    /^FairSafe capacity 4,000/,
  ]);

  await button(page, 'Options for Fair (copy)').tap();
  await site.press('Rename');
  await site.type('Name', 'fair');
  await site.press('Save');
  await expect(text(page, 'That name is in use')).toBeVisible();
});
