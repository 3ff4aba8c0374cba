import {withOwnStandard, withStandard} from '../../core/plan/copies';
import {updateRecord} from '../../core/plan/edits';
import {DEFAULT_STANDARD} from '../../core/plan/standards';
import {totalCapacity} from '../../core/plan/summary';
import {fixturePlan} from '../../core/testing/fixturePlan';
import {startServices} from './testing/startServices';

jest.mock('scheduler', () => ({
  unstable_scheduleCallback: (_priority, task) => setTimeout(task),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const rectangle = withStandard(
  fixturePlan('capacity/rectangle'),
  DEFAULT_STANDARD,
);
const stricter = {...DEFAULT_STANDARD, safeDensity: 1.5};
const totals = ({projects, standards}) =>
  projects.map(project => totalCapacity(project, standards));

it.each([
  'evacuation/festival-site',
  'capacity/air-derate',
  'capacity/rounding',
])('lists the safe capacity that the analysis gives for %s', async name => {
  const {library, analysis} = await startServices(fixturePlan(name));
  expect(totals(library())).toEqual([analysis.capacity().site.safeCapacity]);
});

it('applies an edited standard to every project that uses it, and to no own copy', async () => {
  const {services, library, analysis, saved} = await startServices(rectangle);
  const closed = await library().addProject(rectangle);
  await library().addProject(withOwnStandard(rectangle));
  await saved();
  const loadPlan = jest.spyOn(services.repository, 'loadPlan');

  library().saveStandard(stricter);
  expect(totals(library())).toEqual([1500, 1500, 2000]);
  expect(loadPlan).not.toHaveBeenCalled();
  expect(analysis.capacity().site.safeCapacity).toBe(1500);
  expect((await library().loadPlan(closed.project.id)).standard).toBe(stricter);

  await saved();
  const restarted = await startServices(rectangle, services.repository);
  expect(totals(restarted.library())).toEqual([1500, 1500, 2000, 2000]);
});

it('does not bring back old values of a shared standard by an undo', async () => {
  const {library, project} = await startServices(rectangle);
  project().edit(plan =>
    updateRecord(plan, 'zones', plan.zones[0].id, {population: 1}),
  );
  library().saveStandard(stricter);
  project().undo();
  expect(project().plan.standard).toBe(stricter);
});

it('gives a project its own copy when it changes a value', async () => {
  const {library, project} = await startServices(rectangle);
  project().edit(plan => ({...plan, standard: stricter}));
  expect(project().plan.standard).toMatchObject({
    safeDensity: 1.5,
    projectId: rectangle.project.id,
  });
  expect(library().standards[0]).toEqual(DEFAULT_STANDARD);
});

it('takes in a project and a standard whose ids are taken as copies', async () => {
  const {library, saved, stored} = await startServices(rectangle);
  const added = await library().addProject(withStandard(rectangle, stricter));
  await saved();
  expect(added.project.id).not.toBe(rectangle.project.id);
  expect(added.standard.id).not.toBe(DEFAULT_STANDARD.id);
  expect(totals(library())).toEqual([2000, 1500]);
  expect(await stored()).toEqual(rectangle);
});

it('does not let a late save bring back a deleted project', async () => {
  const {services, library, project, saved} = await startServices(rectangle);
  library().deleteProject(rectangle.project.id);
  project().setView({lat: 0, lng: 0}, 3);
  await saved();
  expect(await services.repository.listProjects()).toEqual([]);
});

it('counts seats and a zone’s own density in the list', async () => {
  const {library, project} = await startServices(rectangle);
  const change = changes =>
    project().edit(plan =>
      updateRecord(plan, 'zones', plan.zones[0].id, changes),
    );
  change({safeDensity: 1});
  expect(totals(library())).toEqual([1000]);
  change({seats: 640});
  expect(totals(library())).toEqual([640]);
});

it('keeps a rule for exits that only an imported standard has', async () => {
  const {library} = await startServices(rectangle);
  const wider = {...DEFAULT_STANDARD, minExitWidthM: 2};
  const added = await library().addProject(withStandard(rectangle, wider));
  expect(added.standard.minExitWidthM).toBe(2);
});

/** Holds each save until the returned function is called. */
function slowStorage({repository}) {
  const {savePlan} = repository;
  let finish;
  const turn = new Promise(resolve => (finish = resolve));
  repository.savePlan = (...values) => turn.then(() => savePlan(...values));
  return finish;
}

it('neither lists nor gives a new project before it is stored', async () => {
  const {services, library} = await startServices(rectangle);
  const finish = slowStorage(services);
  const given = jest.fn();
  const adding = library().addProject(rectangle).then(given);
  await jest.advanceTimersByTimeAsync(1000);
  expect(given).not.toHaveBeenCalled();
  expect(library().projects).toHaveLength(1);
  finish();
  await adding;
  expect(library().projects).toHaveLength(2);
  expect(await services.repository.listProjects()).toHaveLength(2);
});

it('opens a new project without reading it back, until it changes or goes', async () => {
  const {library, saved} = await startServices(rectangle);
  const added = await library().addProject(rectangle);
  const {id} = added.project;
  expect((await library().loadPlan(id)).zones).toBe(added.zones);

  library().savePlan({...added, zones: [{...added.zones[0], population: 7}]});
  await saved();
  expect((await library().loadPlan(id)).zones[0].population).toBe(7);

  const {project} = await library().addProject(rectangle);
  library().deleteProject(project.id);
  await saved();
  await expect(library().loadPlan(project.id)).rejects.toThrow();
});

it('still gives a new project when storage fails, and says so', async () => {
  const {services, library} = await startServices(rectangle);
  services.repository.failing = true;
  const {project} = await library().addProject(rectangle);
  expect(services.queue.status.getState().saveState).toBe('failed');
  expect((await library().loadPlan(project.id)).zones).toHaveLength(1);
});

it('saves an edit before it goes on with the analysis', async () => {
  const {services, project, analysis, saved} = await startServices(rectangle);
  const finish = slowStorage(services);
  let steps = 0;
  services.current.getState().project.analyser.steps = function* () {
    // A step fills a slice.
    for (; steps < 5; steps++) yield jest.advanceTimersByTime(10);
  };
  project().edit(plan =>
    updateRecord(plan, 'zones', plan.zones[0].id, {population: 1}),
  );
  await jest.advanceTimersByTimeAsync(1000);
  expect(steps).toBe(0);
  finish();
  await saved();
  await jest.advanceTimersByTimeAsync(1000);
  expect(analysis.results.getState().status).toBe('current');
});
