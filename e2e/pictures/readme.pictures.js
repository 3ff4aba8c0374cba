const path = require('node:path');

const {expect, openPlan, test} = require('../support');
const {riverside} = require('./riverside');

test.beforeEach(({network}) => {
  network.tiles = 'failing';
});

const take = (page, name) =>
  page.screenshot({
    path: path.join(__dirname, `../../docs/images/${name}.png`),
    animations: 'disabled',
  });

test('a plan that passes', async ({page, site}) => {
  await openPlan(page, riverside());
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
  await site.view();
  await take(page, 'editor');

  await site.tap([-20, 0]);
  await expect(page.getByTestId('zone-way-out')).toContainText('Pass');
  await site.view();
  await take(page, 'zone');

  await site.goTo('Evacuation');
  await expect(page.getByTestId('evacuation-site')).toContainText('Pass');
  await take(page, 'evacuation');
});

test('a scenario that fails', async ({page, site}) => {
  const plan = riverside();
  plan.project.activeScenarioId = 'sold-out';
  await openPlan(page, plan);
  await site.goTo('Findings');
  await expect(page.getByTestId('plan-verdict')).toContainText('Fail');
  await take(page, 'findings');
});
