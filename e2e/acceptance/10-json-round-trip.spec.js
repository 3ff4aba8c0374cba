const {
  button,
  chooseFile,
  downloadExport,
  editorIsOpen,
  expect,
  fullPlan,
  goBack,
  openPlan,
  saved,
  storedPlans,
  test,
  text,
} = require('../support');

test('10. a project that is exported, deleted and imported is restored', async ({
  page,
  site,
}) => {
  const {format: _format, version: _version, ...plan} = fullPlan();
  await openPlan(page, plan);
  await site.goTo('Export');
  const {name, bytes} = await downloadExport(page, 'project');
  expect(name).toBe('Summer-fair.json');

  await goBack(page);
  await button(page, 'Projects').tap();
  await button(page, 'Options for Summer fair').tap();
  await button(page, 'Delete').tap();
  await expect(text(page, 'This cannot be undone')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(text(page, 'No projects yet')).toBeVisible();

  await chooseFile(page, button(page, 'Import a file'), name, bytes);
  await button(page, 'Import').tap();
  await editorIsOpen(page);
  await saved(page);

  const project = expect.objectContaining({id: 'fair', name: 'Summer fair'});
  // The plan is a version 1 file, whose standard gains the later values.
  const standard = expect.objectContaining(plan.standard);
  expect(await storedPlans(page)).toEqual([
    {...plan, structures: [], standard, project},
  ]);
});
