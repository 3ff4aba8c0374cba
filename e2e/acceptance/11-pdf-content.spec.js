const {expect, fullPlan, importPlan, printExport, test} = require('../support');

test('11. the PDF holds the assumptions and the disclaimer', async ({
  page,
  site,
}) => {
  await importPlan(page, fullPlan());
  await site.goTo('Export');
  const {name, pages} = await printExport(page, 'pdf');

  expect(name).toBe('Summer-fair-Sold-out-report');
  for (const words of [
    'Assumptions',
    'Standard Borough rules',
    'Safe density 1.8 people/m²',
    'Flow rate 66 people/m/min',
    'Walking speed 1.1 m/s',
    'Air derate 10 %',
    'What the model leaves out',
    'Site plan',
    '<b>&"Ü"</b> ]]>',
  ]) {
    expect(pages.join(' ')).toContain(words);
  }
  for (const one of pages) {
    expect(one).toContain(
      'These figures are for planning only. They are no substitute for permits',
    );
  }
});
