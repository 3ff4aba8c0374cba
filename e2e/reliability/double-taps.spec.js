const {
  button,
  chooseFile,
  createProject,
  expect,
  fixturePlan,
  goBack,
  openPlan,
  peekAtPlans,
  saved,
  test,
  text,
} = require('../support');
const {doubleTap} = require('../support/doubleTap');

const stored = async page => saved(page).then(() => peekAtPlans(page));
const dialog = page => page.getByRole('dialog');
const row = (page, name) => dialog(page).getByText(name, {exact: true});
const option = (page, name) =>
  page.getByRole('radio', {name}).filter({visible: true});

for (const gapMs of [150, 400]) {
  test.describe(`a double tap, ${gapMs} ms apart, is one action`, () => {
    let twice, isOn;
    test.beforeEach(async ({page, touch}) => {
      await page.clock.install();
      await page.reload();
      twice = target =>
        doubleTap(
          page,
          touch,
          typeof target === 'string' ? button(page, target) : target,
          gapMs,
        );
      isOn = async screen => {
        await expect(page.getByTestId(`screen.${screen}`)).toBeVisible();
        await expect(dialog(page)).toBeHidden();
      };
    });

    test('in Projects, Import, Settings and Standard', async ({page, site}) => {
      const rows = page.getByTestId('projects.row');
      await twice('New project');
      await site.type('Name', 'Fair');
      await twice('Create');
      await isOn('Editor');
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
      await twice('Projects');
      await isOn('ProjectList');

      await twice('Options for Fair');
      await twice(row(page, 'Duplicate'));
      await isOn('ProjectList');
      await expect(rows).toHaveCount(2);
      await twice('Options for Fair (copy)');
      await twice(row(page, 'Delete'));
      await expect(dialog(page)).toContainText('This cannot be undone');
      await twice('Delete');
      await isOn('ProjectList');
      await expect(rows).toHaveCount(1);
      await twice(rows.getByText('Fair', {exact: true}));
      await isOn('Editor');
      await site.press('Projects');

      await twice('Settings');
      await twice('Add a standard');
      await site.type('Name', 'Town');
      await twice('Save');
      await isOn('Standard');
      const policy = page.getByRole('switch', {name: 'General admission'});
      await twice(policy);
      await expect(policy).toBeChecked();
      await twice('Duplicate');
      await expect(site.field('Name')).toHaveValue('Town (copy)');
      await twice(page.getByLabel(/back$/i).filter({visible: true}));
      await isOn('Settings');
      await expect(option(page, /^Town/)).toHaveCount(2);
      await goBack(page);

      const choosers = [];
      page.on('filechooser', chooser => choosers.push(chooser));
      await twice('Import a file');
      await expect.poll(() => choosers.length).toBe(1);
      await choosers[0].setFiles(
        require.resolve('../../fixtures/project-v1.json'),
      );
      await twice('Import');
      await isOn('Editor');
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
      expect(await stored(page)).toHaveLength(2);
    });

    test('in the editor', async ({page, site}) => {
      await openPlan(page, 'capacity/rectangle');
      const plan = async () => (await stored(page))[0];

      await twice('Barrier');
      await site.tap([-5, 10]);
      await site.tap([-5, 40]);
      await twice('Finish');
      await expect(site.sheet).toBeVisible();
      expect((await plan()).barriers).toMatchObject([{blocksFlow: true}]);
      await twice('Duplicate');
      expect((await plan()).barriers).toHaveLength(2);
      await twice('Delete');
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
      expect((await plan()).barriers).toHaveLength(1);

      await twice('Exit');
      await twice('Add point');
      await expect(site.sheet).toBeVisible();
      expect((await plan()).exits).toMatchObject([{enabled: true}]);
      await twice('Close');
      await expect(site.sheet).toBeHidden();

      await twice(await site.pointOf([14, 4]));
      await expect(site.field('Population')).toHaveValue('1500');
      await twice('Fence this zone');
      expect((await plan()).barriers).toHaveLength(2);
      await site.closeSheet();

      // Meant twice, and so done twice.
      await twice('Undo');
      expect(await plan()).toMatchObject({barriers: [{}], exits: []});
      await twice('Redo');
      expect(await plan()).toMatchObject({barriers: [{}, {}], exits: [{}]});
    });

    test('on a fence', async ({page, site}) => {
      await createProject(page);
      const plan = async () => (await stored(page))[0];
      await site.rectangle([-20, 20], 40, 30);
      await site.press('Fence this zone');
      await site.cutGap([-8, 20], 3);

      await site.tap([-8, 20]);
      await twice('Close the gap');
      await expect(site.sheet).toBeHidden();
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
      const {barriers} = await plan();
      expect(barriers.map(({gaps = []}) => gaps)).toEqual([[]]);

      await site.taps('Corridor', [8, 5], [8, 40]);
      await site.press('Finish');
      await twice(row(page, 'Add a vehicle gate'));
      await isOn('Editor');
      await expect(site.sheet).toHaveAccessibleName('Corridor 1');
      expect(await plan()).toMatchObject({
        exits: [{use: 'vehicles', enabled: true}],
        corridors: [{kind: 'ems', widthM: 4}],
      });
    });

    test('in Repeat and Select several', async ({page, site}) => {
      await createProject(page);
      const kinds = async () =>
        (await stored(page))[0].structures.map(({kind}) => kind);
      await site.tool('Structure');
      await site.choose('Bar');
      await site.tap([-30, 50]);

      await twice('Repeat');
      await site.drag([-30, 30], [-9, 30]);
      await twice('Add 2 copies');
      await expect(site.sheet).toHaveAccessibleName('Bar 1');
      expect(await kinds()).toEqual(['stall', 'stall', 'stall']);

      await twice('Select several');
      await twice('Duplicate');
      await twice('Set type');
      await twice(option(page, 'Building'));
      expect(await kinds()).toEqual(['stall', 'stall', 'stall', 'building']);
      await twice('Delete');
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
      expect(await kinds()).toEqual(['stall', 'stall', 'stall']);
    });

    test('in an import into the open project', async ({page, site}) => {
      await openPlan(page, 'capacity/rectangle');
      await site.goTo('Import');
      const fence = {
        type: 'LineString',
        coordinates: [
          [-0.166, 51.5073],
          [-0.166, 51.5076],
        ],
      };
      const opener = button(page, 'Choose a file');
      await chooseFile(page, opener, 'fence.geojson', JSON.stringify(fence));
      await twice('Import');
      await isOn('Editor');
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
      expect(await stored(page)).toMatchObject([{barriers: [{}]}]);
    });

    test('in Scenarios and Compare', async ({page, site}) => {
      const plan = fixturePlan('capacity/clearance');
      Object.assign(plan.standard, {exitsNeeded: [], loseWorstExit: false});
      await openPlan(page, plan);
      await twice('Menu');
      await twice(row(page, 'Scenarios'));
      await isOn('Scenarios');
      await twice('Clone baseline');
      await site.type('Population multiplier', 2);
      await twice('Done');
      await isOn('Scenarios');
      await expect(page.getByTestId('scenario')).toHaveCount(2);
      await expect(option(page, 'Scenario 2')).toBeChecked();
      await twice('Compare');
      await isOn('Compare');
      await goBack(page);
      await goBack(page);
      await expect(page.getByTestId('editor.verdict')).toContainText('Fail');

      await twice('Scenario: Scenario 2');
      await twice(row(page, 'Baseline'));
      await isOn('Editor');
      await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
      await expect(page.getByTestId('editor.toolPanel')).toBeHidden();
    });

    test('in Findings, Evacuation, Heat map, Objects, Results and Export', async ({
      page,
      site,
    }) => {
      const plan = fixturePlan('capacity/clearance');
      plan.congestionPoints = [0, 1].map(n => ({
        id: `point-${n}`,
        projectId: plan.project.id,
        point: {type: 'Point', coordinates: [-0.1656, 51.5074 + n / 1e4]},
        widthM: 1,
        expectedFlowPpm: 200,
      }));
      await openPlan(page, plan);
      const visit = async (name, screen = name) => {
        await site.press('Menu');
        await twice(row(page, name));
        await isOn(screen);
      };

      await twice(page.getByTestId('editor.status'));
      await isOn('Findings');
      await twice(button(page, /^Widen Congestion point/).first());
      const [{congestionPoints}] = await stored(page);
      expect(congestionPoints.filter(({widthM}) => widthM > 1)).toHaveLength(1);
      await goBack(page);

      await visit('Evacuation');
      await twice('Change standard');
      await twice(row(page, 'UK sports ground'));
      await twice('Use the standard’s values');
      await isOn('Evacuation');
      await expect(site.field('Target time')).toHaveValue('8');
      await twice('Exit rules and all other values');
      await isOn('Standard');
      await twice('Add a row');
      await expect(site.field('Separate exits')).toHaveCount(3);
      await goBack(page);
      await twice('See the routes');
      await isOn('HeatMap');
      await goBack(page);
      await goBack(page);

      await visit('Heat map', 'HeatMap');
      await twice(button(page, /^The plan fails/));
      await isOn('Findings');
      await twice(page.getByTestId('finding').first());
      await isOn('Editor');
      await expect(site.sheet).toBeHidden();

      await visit('Objects');
      await twice(text(page, 'Exit 1').first());
      await isOn('Editor');
      await expect(site.field('Width')).toHaveValue('2');

      await visit('Results');
      await twice('Edit event details');
      await site.type('Venue', 'Mill field');
      await twice('Done');
      await isOn('Results');
      expect((await stored(page))[0].project.venue).toBe('Mill field');
      await twice(
        page.getByTestId('screen.Results').getByRole('button').last(),
      );
      await isOn('Export');
      const downloads = [];
      page.on('download', download => downloads.push(download));
      for (const id of ['project', 'geojson']) {
        await twice(page.getByTestId(`export.${id}`).getByRole('button'));
        await expect(text(page, 'Preparing the export')).toBeHidden();
      }
      await expect.poll(() => downloads.length).toBe(2);
      const recent = page.getByTestId('export.recent');
      await expect(recent.getByText(/Baseline/)).toHaveCount(2);
    });
  });
}
