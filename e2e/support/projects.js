const fs = require('node:fs');
const path = require('node:path');

const {expect} = require('@playwright/test');

/** A visible button, by its whole accessible name. */
const button = (page, name) =>
  page.getByRole('button', {name, exact: true}).filter({visible: true});

/** Visible text: screens lower in the stack stay in the page. */
const text = (page, words) => page.getByText(words).filter({visible: true});

/** A plan from fixtures/cases, such as 'capacity/rectangle'. */
function fixturePlan(name) {
  const file = path.join(__dirname, '../../fixtures/cases', `${name}.json`);
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

const editorIsOpen = page =>
  expect(page.getByTestId('screen.Editor')).toBeVisible();

/** From the project list, into the editor of a new project. */
async function createProject(page, name = 'Summer fair') {
  await button(page, 'New project').tap();
  await page.getByRole('textbox').fill(name);
  await button(page, 'Create').tap();
  await editorIsOpen(page);
}

/** From the project list, into the editor of a saved project. */
async function openProject(page, name) {
  await page.getByTestId('projects.row').getByText(name, {exact: true}).tap();
  await editorIsOpen(page);
}

/** Answers the file picker that a tap on the opener brings up. */
async function chooseFile(page, opener, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await opener.tap();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({name, mimeType: 'text/plain', buffer});
}

/** From the project list, into the editor of a plan or of a fixture's name. */
async function importPlan(page, plan) {
  const data = typeof plan === 'string' ? fixturePlan(plan) : plan;
  const file = JSON.stringify({
    format: 'crowd-capacity-plan',
    version: 1,
    ...data,
  });
  await chooseFile(page, button(page, 'Import a file'), 'plan.json', file);
  await button(page, 'Import').tap();
  await editorIsOpen(page);
}

/** The header's back arrow. */
const goBack = page => page.getByLabel(/back$/i).filter({visible: true}).tap();

/** Waits until every edit so far is on disk. */
const saved = page => expect(page.getByTestId('save.saved')).toBeAttached();

module.exports = {
  button,
  chooseFile,
  createProject,
  editorIsOpen,
  fixturePlan,
  goBack,
  importPlan,
  openProject,
  saved,
  text,
};
