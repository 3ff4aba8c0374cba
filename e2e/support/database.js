const {expect} = require('@playwright/test');

const {copyOfPlan, settleStandard} = require('../../src/core/plan/copies');
const {SHIPPED_STANDARDS} = require('../../src/core/plan/standards');
const {parsePlan} = require('../../src/core/plan/validate');
const {createCapacityAnalyser} = require('../../src/core/analysis/capacity');
const {zoneGrounds} = require('../../src/core/plan/summary');
const {
  createSqliteRepository,
} = require('../../src/device/storage/sqliteRepository');
const {openSqlite} = require('../../src/device/storage/testing/sqliteAdapter');
const {fixturePlan, openProject} = require('./projects');

/** Runs in the page. Reads the database file as base64, after writing it if given. */
async function accessFile(replacement) {
  // expo-sqlite's files have random names, and start with a page that holds their path.
  const HEADER = 4096;
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const header = (await handle.getFile()).slice(0, HEADER);
    if (!(await header.text()).includes('projects.db\0')) continue;
    if (replacement) {
      const bytes = await (await fetch(`data:;base64,${replacement}`)).blob();
      const content = new Blob([await header.arrayBuffer(), bytes]);
      await content.stream().pipeTo(await handle.createWritable());
    }
    const reader = new FileReader();
    reader.readAsDataURL((await handle.getFile()).slice(HEADER));
    // It fails if the app writes meanwhile, as it does whenever the map comes to rest.
    await new Promise(resolve => (reader.onloadend = resolve));
    if (reader.error) throw reader.error;
    return reader.result.split(',')[1];
  }
  throw new Error('The app has made no database yet');
}

/** The app's worker lets go of the file a moment after its page has gone. */
async function whenFree(page, replacement) {
  let content;
  await expect(async () => {
    content = await page.evaluate(accessFile, replacement);
  }).toPass({intervals: [50]});
  return Buffer.from(content, 'base64');
}

/**
 * Closes the app, gives `work` its database, and starts the app again on what
 * is left. Edits that are not yet saved are lost: wait for `saved` first.
 */
async function withDatabase(page, work) {
  await page.goto('/metadata.json');
  const db = openSqlite(await whenFree(page));
  const result = await work(db);
  await whenFree(page, db.sqlite.serialize().toString('base64'));
  await page.goto('/');
  return result;
}

/** Puts plans straight into storage, and ends on the project list. */
const storePlans = (page, plans) =>
  withDatabase(page, async db => {
    const repository = await createSqliteRepository(db);
    const ids = (await repository.listProjects()).map(({id}) => id);
    for (let plan of plans.map(parsePlan)) {
      const {id, name} = plan.project;
      if (ids.includes(id)) plan = copyOfPlan(plan, name);
      ids.push(id);
      plan = settleStandard(plan, SHIPPED_STANDARDS);
      const capacity = createCapacityAnalyser().site(plan);
      await repository.savePlan(plan, zoneGrounds(plan, capacity));
    }
  });

async function plansIn(db) {
  const repository = await createSqliteRepository(db);
  const projects = await repository.listProjects();
  return Promise.all(projects.map(({id}) => repository.loadPlan(id)));
}

/** Every plan that storage holds. Ends on the project list. */
async function storedPlans(page) {
  const plans = await withDatabase(page, plansIn);
  // A page that is closed while the app is starting takes five seconds to go.
  await expect(page.getByTestId('screen.ProjectList')).toBeVisible();
  return plans;
}

/** The same, from a copy of the file, with the app left running. */
const peekAtPlans = async page => plansIn(openSqlite(await whenFree(page)));

/** Opens a plan in the editor: an object, or a name such as 'capacity/rectangle'. */
async function openPlan(page, planOrName) {
  const plan =
    typeof planOrName === 'string' ? fixturePlan(planOrName) : planOrName;
  await storePlans(page, [plan]);
  await openProject(page, plan.project.name);
  return plan;
}

module.exports = {openPlan, peekAtPlans, storePlans, storedPlans, withDatabase};
