const {
  button,
  expect,
  fixturePlan,
  goBack,
  openPlan,
  test,
} = require('../support');

/** 820 people and one exit, under a standard that asks for no more. */
function oneExit() {
  const plan = fixturePlan('capacity/clearance');
  plan.standard = {...plan.standard, exitsNeeded: [], loseWorstExit: false};
  return {...plan, version: 2};
}

async function addScenario(site, name, change) {
  await site.press('Clone baseline');
  await site.type('Name', name);
  await change();
  await site.press('Done');
}

test('three of four scenarios are compared side by side', async ({
  page,
  site,
}) => {
  await openPlan(page, oneExit());
  await site.goTo('Scenarios');
  const box = name => page.getByRole('checkbox', {name});
  await addScenario(site, 'Rain', () => site.type('Air derate', '20%'));
  await addScenario(site, 'Sold out', () =>
    site.type('Population multiplier', 2),
  );
  await addScenario(site, 'Gate shut', () => box('Exit 1').tap());

  await site.press('Compare');
  await box('Sold out').tap();
  await expect(box('Rain')).toBeDisabled();
  await site.press('Compare these');

  const cells = figure =>
    page.getByTestId(`compare-${figure}`).getByRole('group');
  await expect(cells('population')).toHaveText(['820', '1,640', '820']);
  await expect(cells('verdict')).toHaveText([/Pass/, /Fail/, /Fail/]);
  await expect(cells('together')).toHaveText([
    /^5\.[89] min$/,
    /^10\.[89] minOver the target$/,
    '—No way out for some',
  ]);
  await expect(cells('zone').last()).toContainText('No exit');
});

test('the chip switches the scenario, and deleting it goes back to the baseline', async ({
  page,
  site,
}) => {
  await openPlan(page, oneExit());
  await site.goTo('Scenarios');
  await addScenario(site, 'Sold out', () =>
    site.type('Population multiplier', 2),
  );
  await goBack(page);
  const verdict = page.getByTestId('editor.verdict');
  await expect(verdict).toContainText('Fail');

  await site.press('Scenario: Sold out');
  await site.answer('Baseline');
  await expect(verdict).toContainText('Pass');
  await site.press('Scenario: Baseline');
  await site.answer('Sold out');

  await site.press('Scenario: Sold out');
  await site.press('Edit scenarios');
  await site.press('Edit Sold out');
  await site.press('Delete');
  await expect(page.getByText('Delete “Sold out”?')).toBeVisible();
  await site.press('Delete');
  await expect(page.getByTestId('scenario')).toHaveCount(1);
  await goBack(page);
  await expect(button(page, 'Scenario: Baseline')).toBeVisible();
});

test('long names stay distinct, with their closed exits, the target and their conditions', async ({
  page,
  site,
}) => {
  const plan = fixturePlan('exit-rules/needs-stewards');
  const name = ending => `Saturday evening, sold out, heavy rain, ${ending}`;
  plan.scenarios.push(
    ...['all open', 'west shut'].map((ending, i) => ({
      ...plan.scenarios[0],
      id: ending,
      name: name(ending),
      isBaseline: false,
      disabledExitIds: i ? [plan.exits[0].id] : [],
    })),
  );
  await openPlan(page, plan);
  await site.goTo('Scenarios');
  await site.press('Compare');

  const cells = figure =>
    page.getByTestId(`compare-${figure}`).getByRole('group');
  await expect(cells('headings')).toHaveText([
    /^A/,
    /^BSaturday/,
    /^CSaturday/,
  ]);
  await expect(page.getByTestId('compare-scenario')).toHaveText([
    'ABaselineThe plan as drawn',
    `B${name('all open')}The plan as drawn`,
    `C${name('west shut')}Closed: Exit 1`,
  ]);
  await expect(page.getByTestId('compare-together')).toContainText(
    'Target 10 min',
  );
  await expect(cells('verdict').first()).toContainText(/Pass, \d conditions?/);
  await expect(page.getByTestId('compare-maxCapacity')).toContainText(
    'Not a figure to plan for',
  );
});
