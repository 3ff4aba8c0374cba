import fc from 'fast-check';

import {withOwnStandard, withStandard} from '../../core/plan/copies';
import {newBarrier, newExit, newZone} from '../../core/plan/create';
import {putRecord, removeRecord, updateRecord} from '../../core/plan/edits';
import {RECORD_LISTS} from '../../core/plan/records';
import {SHIPPED_STANDARDS} from '../../core/plan/standards';
import {parsePlan} from '../../core/plan/validate';
import {fixturePlan} from '../../core/testing/fixturePlan';
import {createSqliteRepository} from '../../device/storage/sqliteRepository';
import {openSqlite} from '../../device/storage/testing/sqliteAdapter';
import {startServices} from './testing/startServices';

// The analysis then stops at its first slice: these tests are not about it.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const rectangle = fixturePlan('capacity/rectangle');
const people = population => plan =>
  updateRecord(plan, 'zones', plan.zones[0].id, {population});
const populationIn = plan => plan.zones[0].population;

it('undoes and redoes 100 edits, and no more', async () => {
  const {project} = await startServices(rectangle);
  for (let n = 1; n <= 105; n++) project().edit(people(n));
  while (project().canUndo) project().undo();
  expect(populationIn(project().plan)).toBe(5);
  while (project().canRedo) project().redo();
  expect(populationIn(project().plan)).toBe(105);
});

it('makes one step of a typed number, but not across an undo', async () => {
  const {project} = await startServices(rectangle);
  project().edit(people(7));
  for (const n of [8, 82, 820]) project().edit(people(n), {mergeKey: 'typing'});
  project().undo();
  expect(populationIn(project().plan)).toBe(7);
  project().edit(people(9), {mergeKey: 'typing'});
  expect(project().canRedo).toBe(false);
  project().undo();
  expect(populationIn(project().plan)).toBe(7);
});

it('leaves no step for an entry that is taken back, and keeps Redo', async () => {
  const {project, saved, stored} = await startServices(rectangle);
  project().edit(people(7));
  project().undo();
  const before = project().plan;
  for (const n of [2, 25]) project().edit(people(n), {mergeKey: 'typing'});
  // As a size does, it comes back a little off.
  project().edit(people(1499), {mergeKey: 'typing', isTakenBack: true});
  expect(project()).toMatchObject({canUndo: false, canRedo: true});
  await saved();
  expect(await stored()).toEqual(before);
  project().redo();
  expect(populationIn(project().plan)).toBe(7);
});

it('leaves no step for an edit that changes nothing, or ends where it began', async () => {
  const {project} = await startServices(rectangle);
  project().edit(people(7));
  project().undo();
  project().edit(people(1500));
  for (const n of [150, 1500]) project().edit(people(n), {mergeKey: 'typing'});
  expect(project()).toMatchObject({canUndo: false, canRedo: true});
});

it('refuses an invalid edit with its reason, and changes nothing', async () => {
  const {project} = await startServices(rectangle);
  const before = project();
  expect(project().edit(people(-1)).message).toContain('Population must be');
  expect(project()).toBe(before);
});

it('saves the view, which is neither an edit nor undone', async () => {
  const {project, saved, stored} = await startServices(rectangle);
  const view = {centre: {lat: 1, lng: 2}, zoom: 15};
  project().setView(view.centre, view.zoom);
  await saved();
  expect((await stored()).project).toMatchObject({
    ...view,
    updatedAt: rectangle.project.updatedAt,
  });
  expect(project().canUndo).toBe(false);

  project().edit(people(1));
  project().setView(view.centre, 16);
  project().undo();
  expect(project().plan.project.zoom).toBe(16);
});

it('goes on while storage fails, and saves it all afterwards', async () => {
  const {services, project, failed, saved, stored} =
    await startServices(rectangle);
  services.repository.failing = true;
  project().edit(people(1));
  await failed();
  project().edit(people(2));
  expect(project().saveState).toBe('failed');

  await services.openProject(rectangle.project.id);
  expect(
    populationIn(services.current.getState().project.store.getState().plan),
  ).toBe(2);

  services.repository.failing = false;
  await jest.advanceTimersByTimeAsync(5000);
  await saved();
  expect(populationIn(await stored())).toBe(2);
});

const {lat, lng} = rectangle.project.centre;
const spot = fc
  .tuple(fc.nat(8), fc.nat(8))
  .map(([x, y]) => [lng + x / 1e4, lat + y / 1e4]);
const spots = fc.array(spot, {minLength: 2, maxLength: 5});
const nth = (records, n) => records[n % records.length]?.id ?? 'none';

// Many of these are invalid: crossed shapes, negative numbers, links to nothing.
const anyEdit = fc.oneof(
  spots.map(ring => plan => {
    const geometry = {type: 'Polygon', coordinates: [[...ring, ring[0]]]};
    return putRecord(
      plan,
      'zones',
      newZone(plan, 'Zone', {shape: 'polygon', geometry}),
    );
  }),
  spots.map(
    line => plan => putRecord(plan, 'barriers', newBarrier(plan, line)),
  ),
  fc.tuple(spot, fc.nat()).map(
    ([at, n]) =>
      plan =>
        putRecord(plan, 'exits', newExit(plan, at, [nth(plan.zones, n)])),
  ),
  fc.tuple(fc.nat(), fc.integer({min: -99, max: 999})).map(
    ([n, population]) =>
      plan =>
        updateRecord(plan, 'zones', nth(plan.zones, n), {population}),
  ),
  fc.tuple(fc.constantFrom(...RECORD_LISTS), fc.nat()).map(
    ([list, n]) =>
      plan =>
        removeRecord(plan, list, nth(plan[list], n)),
  ),
  fc
    .constantFrom(...SHIPPED_STANDARDS)
    .map(standard => plan => withStandard(plan, standard)),
  fc.constant(withOwnStandard),
);
const anyStep = fc.oneof(
  {arbitrary: anyEdit, weight: 3},
  {arbitrary: fc.constantFrom('undo', 'undo', 'redo'), weight: 2},
);
const content = plan => ({...plan, project: {...plan.project, updatedAt: ''}});

it('is always valid, and equal to storage, through random edits, undos and redos', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyStep, fc.boolean()), {maxLength: 40, size: 'max'}),
      async steps => {
        const db = openSqlite();
        const {project, saved} = await startServices(
          rectangle,
          await createSqliteRepository(db),
        );
        const reader = await createSqliteRepository(db);
        const history = [project().plan];
        let at = 0;
        for (const [step, waits] of [...steps, ['redo', true]]) {
          const before = project().plan;
          if (step === 'undo') at = Math.max(at - 1, 0);
          if (step === 'redo') at = Math.min(at + 1, history.length - 1);
          if (typeof step === 'string') project()[step]();
          else {
            project().edit(step);
            if (project().plan !== before)
              history.splice(++at, Infinity, project().plan);
          }
          const {plan} = project();
          expect(content(plan)).toEqual(content(history[at]));
          expect(() => parsePlan(plan)).not.toThrow();
          if (!waits) continue;
          await saved();
          expect(await reader.loadPlan(plan.project.id)).toEqual(plan);
        }
      },
    ),
    {seed: 3, numRuns: 40},
  ));
