const {
  expect,
  fixturePlan,
  openPlan,
  printExport,
  storedPlans,
  saved,
  test,
} = require('../support');

test('a plan is edited and reported in Spanish', async ({page, site}) => {
  const plan = fixturePlan('capacity/rectangle');
  plan.standard.name = 'Planning default';
  await openPlan(page, plan);
  await site.goTo('Settings');
  await site.choose('Español');
  await expect(page.getByText('traducción automática')).toBeVisible();
  await page.goBack();

  await site.tap([10, 25]);
  await site.type('Ocupación', '7');
  await expect(site.sheet).toContainText('0 % del aforo seguro');
  await site.type('Ocupación', '1.500');
  await expect(site.sheet).toContainText('75 % del aforo seguro');
  await site.type('Exclusión', '2,5');
  await site.press('Cerrar');
  await expect(site.sheet).toBeHidden();
  await site.tap([10, 25]);
  await expect(site.field('Ocupación')).toHaveValue('1500');
  await expect(site.field('Exclusión')).toHaveValue('2,5');

  await site.press('Menú');
  await site.answer('Exportar');
  const {name, pages} = await printExport(page, 'pdf');
  expect(name).toMatch(/-informe$/);
  for (const words of [
    'Informe de aforo y evacuación',
    'Norma Planificación general',
    'Velocidad de marcha 1,2 m/s',
    '997,5',
    'Estas cifras solo sirven para planificar.',
  ]) {
    expect(pages.join(' ')).toContain(words);
  }

  await saved(page);
  const [{zones, standard}] = await storedPlans(page);
  expect(zones[0]).toMatchObject({population: 1500, exclusionM2: 2.5});
  expect(standard.name).toBe('Planning default');
});
