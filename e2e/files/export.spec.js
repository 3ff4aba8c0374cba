const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const {
  button,
  downloadExport,
  expect,
  fullPlan,
  importPlan,
  openProject,
  printExport,
  saved,
  test,
  text,
} = require('../support');

const AWKWARD_NAME = '<b>&"Ü"</b> ]]> 🎪';

test('GDAL reads the GeoJSON, KML and KMZ, saved under safe names', async ({
  page,
  site,
}, testInfo) => {
  const plan = fullPlan();
  plan.project.name = '../a/b';
  await importPlan(page, plan);
  await site.goTo('Export');

  for (const id of ['geojson', 'kml', 'kmz']) {
    const {name, bytes} = await downloadExport(page, id);
    expect(name).toBe(`a-b-Sold-out.${id}`);
    const file = testInfo.outputPath(name);
    fs.writeFileSync(file, bytes);
    const listing = execFileSync('ogrinfo', ['-al', '-q', file], {
      encoding: 'utf8',
    });
    expect(listing.match(/^OGRFeature/gm)).toHaveLength(13);
    expect(listing).toContain(`(String) = ${AWKWARD_NAME}\n`);
    expect(listing).toMatch(/safeCapacity \(\w+\) = 282\n/);
  }
});

test('each export leaves a record that outlasts a restart', async ({
  page,
  site,
}) => {
  await importPlan(page, fullPlan());
  await site.goTo('Export');
  const {bytes} = await downloadExport(page, 'text');
  expect(bytes.toString()).toContain(AWKWARD_NAME);
  await printExport(page, 'accessibility');
  const recent = page.getByTestId('export.recent');
  await expect(recent).toContainText('Accessibility statement');
  await saved(page);

  await page.reload();
  await openProject(page, 'Summer fair');
  await site.goTo('Export');
  await expect(recent).toContainText(
    /Accessibility statement.*Sold out.*Text report.*Sold out/,
  );
});

test('the certificate of a failing plan says so on every page', async ({
  page,
  site,
}) => {
  await importPlan(page, 'evacuation/shared-exit');
  await site.goTo('Export');
  const {pages} = await printExport(page, 'certificate');
  expect(pages[0]).toMatch(
    /The plan fails.*need 15\.\d min.*Permitted occupancy/,
  );
  for (const one of pages) {
    expect(one).toContain('not fit for approval');
    expect(one).not.toMatch(/\bpass/i);
  }
});

test('event details typed on Results and on Export head the documents', async ({
  page,
  site,
}) => {
  await importPlan(page, 'exit-rules/needs-stewards');
  await site.goTo('Results');
  await button(page, 'Edit event details').tap();
  await page.getByLabel('Venue').fill(AWKWARD_NAME);
  await page.getByLabel('Notes').fill('A long note. '.repeat(380));
  await button(page, 'Done').tap();
  await expect(text(page, `Venue: ${AWKWARD_NAME}`)).toBeVisible();

  await button(page, 'Export').tap();
  await page.getByTestId('export.details').getByRole('button').tap();
  await page.getByLabel('Event dates').fill('12 to 14 June');
  await button(page, 'Done').tap();
  await saved(page);
  const {pages} = await printExport(page, 'certificate');
  expect(pages[0]).toMatch(/<b>&"Ü"<\/b> \]\]>.*12 to 14 June/);
  // However long the notes, they leave the conditions on the first page.
  expect(pages[0]).toMatch(
    /The plan passes, with 2 conditions.*Conditions 1\..*Send [\d,]+ people.* 2\. .*ambulance/,
  );
  expect(pages.join(' ')).toMatch(/A long note.*Site plan.*Directed routes/);
});

test('every page of every document has the disclaimer once', async ({
  page,
  site,
}) => {
  await importPlan(page, 'evacuation/shared-exit');
  await site.goTo('Export');
  for (const id of ['certificate', 'pdf', 'accessibility']) {
    const {pages} = await printExport(page, id);
    expect(
      pages.map(one => one.split('are for planning only').length - 1),
    ).toEqual(pages.map(() => 1));
  }
});

test('Results shows the figures and assumptions, over the disclaimer', async ({
  page,
  site,
}) => {
  await importPlan(page, fullPlan());
  await site.goTo('Results');
  await expect(page.getByTestId('results.verdict')).toContainText(
    'The plan fails',
  );
  const zone = page.getByTestId('results.row').filter({hasText: AWKWARD_NAME});
  await expect(zone.first()).toContainText('Safe capacity282');

  // The list draws its later lines only as they come near.
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await text(page, 'People who need help to leave').count()).toBe(1);
  }).toPass({intervals: [100]});
  await expect(page.getByTestId('results.disclaimer')).toBeInViewport();
  await button(page, 'Export').tap();
  await expect(text(page, 'Occupancy certificate')).toBeVisible();
});
