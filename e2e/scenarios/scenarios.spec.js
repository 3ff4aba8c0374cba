const {button, expect, goBack, openPlan, test} = require('../support');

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
  await openPlan(page, 'capacity/clearance');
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
    '5.8 min',
    /^10\.8 min/,
    /^—.*Fail/,
  ]);
  await expect(cells('zone').last()).toContainText('No exit');
});

test('the chip switches the scenario, and deleting it goes back to the baseline', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/clearance');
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
