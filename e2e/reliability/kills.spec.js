// KILLS=100 npm run test:e2e -- kills
const fc = require('fast-check');

const {
  button,
  expect,
  fixturePlan,
  openProject,
  saved,
  storedPlans,
  storePlans,
  test,
  withDatabase,
} = require('../support');
const {siteOn} = require('../support/drawing');
const {launchApp} = require('../support/killable');

const KILLS = Number(process.env.KILLS ?? 6);

const festival = fixturePlan('evacuation/festival-site');
const named = name => ({...festival, project: {...festival.project, name}});

/** Each gets ready, and returns its last touch and the state that this leads to. */
const ACTIONS = {
  async edit({page, touch}, state) {
    const site = siteOn(page, touch);
    const type = population => site.field('Population').fill(`${population}`);
    await openProject(page, 'Edited');
    await site.goTo('Objects');
    await page
      .getByTestId('screen.Objects')
      .getByText(festival.zones[0].name, {exact: true})
      .tap();
    // The map saves its place as it comes to rest, and that is not the write to kill.
    await site.view();
    await type(++state.population);
    await saved(page);
    const population = state.population + 1;
    return [() => type(population), {...state, population}];
  },

  async import({page}, state) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import a file').tap();
    const buffer = Buffer.from(JSON.stringify(named('Imported')));
    await (
      await chooser
    ).setFiles({name: 'plan.json', mimeType: 'application/json', buffer});
    await expect(button(page, 'Import')).toBeVisible();
    return [
      () => button(page, 'Import').tap(),
      {...state, imported: state.imported + 1},
    ];
  },

  async delete({page}, state) {
    await button(page, /^Options for Imported/)
      .first()
      .tap();
    await button(page, 'Delete').tap();
    await expect(button(page, 'Cancel')).toBeVisible();
    return [
      () => button(page, 'Delete').tap(),
      {...state, imported: state.imported - 1},
    ];
  },
};

/** Runs in the page. Logs each save state as it is shown. */
function reportSaves() {
  const marker = document.querySelector('[data-testid^="save."]');
  new MutationObserver(() => console.log(marker.dataset.testid)).observe(
    marker,
    {attributes: true},
  );
}

const content = ({
  zones,
  barriers,
  exits,
  congestionPoints,
  corridors,
  scenarios,
}) =>
  JSON.stringify(
    [zones.slice(1), barriers, exits, congestionPoints, corridors, scenarios],
    (key, value) => (key === 'projectId' ? undefined : value),
  );

/** What storage holds, having checked that every project in it is whole. */
async function storedState(page, whole) {
  const faults = await withDatabase(page, ({sqlite}) => [
    ...sqlite.pragma('integrity_check'),
    ...sqlite.pragma('foreign_key_check'),
  ]);
  expect(faults).toEqual([{integrity_check: 'ok'}]);
  const plans = await storedPlans(page);
  for (const plan of plans) expect(content(plan)).toBe(whole);
  const edited = plans.find(plan => plan.project.name === 'Edited');
  return {population: edited.zones[0].population, imported: plans.length - 1};
}

test(`${KILLS} kills while editing, importing and deleting lose nothing that was saved`, async ({
  appUrl,
}, testInfo) => {
  test.setTimeout(KILLS * 90_000);
  const profile = testInfo.outputPath('profile');
  let app = await launchApp(profile, appUrl);
  await storePlans(app.page, [named('Edited'), named('Imported')]);
  const whole = content((await storedPlans(app.page))[0]);
  let state = await storedState(app.page, whole);
  let cutShort = 0;

  // Tuned as it goes, so that on any machine the kills fall round the commit.
  let windowMs = 300;
  const percents = fc.sample(fc.noBias(fc.nat(100)), {
    seed: 12,
    numRuns: KILLS,
  });
  for (const [round, percent] of percents.entries()) {
    const delayMs = (windowMs * percent) / 100;
    const kind = Object.keys(ACTIONS)[round % 3];
    const action =
      ACTIONS[kind === 'delete' && !state.imported ? 'import' : kind];
    const [lastTouch, next] = await action(app, state);

    const shown = [];
    app.page.on('console', message => shown.push(message.text()));
    await app.page.evaluate(reportSaves);
    const writing = app.page.waitForEvent(
      'console',
      message => message.text() === 'save.saving',
    );
    // The kill may come before the touch has been reported back.
    lastTouch().catch(() => {});
    await writing;
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await app.kill();

    app = await launchApp(profile, appUrl);
    const found = await storedState(app.page, whole);
    expect(
      shown.includes('save.saved') ? [next] : [state, next],
    ).toContainEqual(found);
    const wasEarly = JSON.stringify(found) === JSON.stringify(state);
    if (wasEarly) cutShort++;
    windowMs *= wasEarly ? 1.3 : 1 / 1.3;
    state = found;
  }
  await app.close();
  console.log(`${cutShort} of ${KILLS} kills came before the write had ended.`);
});
