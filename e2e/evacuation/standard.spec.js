const {expect, openPlan, test} = require('../support');

test('zones that pass alone fail together, until the target is longer', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/shared-exit');
  await site.goTo('Evacuation');
  const verdict = page.getByTestId('evacuation-site');
  await expect(verdict).toContainText(/Fail15\.2 min/);
  await expect(page.getByTestId('evacuation-zone').first()).toContainText(
    /15\.2 min.*Fail.*T_clear 7\.9 min/,
  );
  await expect(page.getByTestId('bottleneck')).toContainText(
    '2,400 people through 2.0 m in 15.2 min',
  );

  await site.type('Target time', 16);
  await expect(verdict).toContainText(/Pass15\.2 min/);
  await site.type('Maximum travel distance', 50);
  await expect(verdict).toContainText(/Fail.*past the maximum travel distance/);
});

test('changing a value gives the project its own copy of the standard', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/clearance');
  await site.goTo('Evacuation');
  await site.press('Change standard');
  await site.answer('UK sports ground');
  await expect(site.field('Target time')).toHaveValue('8');

  const standard = page.getByTestId('standard');
  const isOwn = 'This project’s own copy.';
  await site.type('Flow rate', 66);
  await expect(standard).toContainText(isOwn);
  // Text that ends up refused leaves the project on the shared standard.
  await site.type('Flow rate', '66x');
  await expect(standard).not.toContainText(isOwn);
  await site.type('Flow rate', 41);
  await expect(page.getByTestId('evacuation-site')).toContainText('10.8 min');

  await site.press('Change standard');
  await site.answer('UK sports ground');
  await expect(site.field('Flow rate')).toHaveValue('82');
});
