import {putRecord} from '../plan/edits';
import {checkEdit} from '../plan/validate';
import {
  duplicateObjects,
  moveObjects,
  objectsOf,
  objectsWithin,
  removeObjects,
} from './group';
import {createNamer} from './names';
import {centreOf} from './objects';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';
import {structure} from './tools/structure';

function market() {
  const s = site();
  s.draw(rectangle, [0, 0], [40, 20]);
  for (const x of [14, 18, 22]) s.draw(structure, [x, 8], [x + 3, 11]);
  s.draw(exit, [0, 10]);
  const refs = objectsOf(s.plan).map(({ref}) => ref);
  return {s, refs, stalls: refs.slice(1, 4)};
}

test('a lasso catches the stalls inside it, and not the field under them', () => {
  const {s, stalls} = market();
  const lasso = (...points) =>
    objectsWithin(
      s.plan,
      points.map(point => s.at(...point)),
    );
  expect(lasso([12, 6], [24.5, 6], [24.5, 13], [12, 13])).toEqual(stalls);
  expect(lasso([12, 6], [22.5, 6], [22.5, 13], [12, 13])).toEqual(
    stalls.slice(0, 2),
  );
  expect(lasso([12, 6], [30, 13])).toEqual([]);
});

test('objects move together, and the rest stay as they are', () => {
  const {s, stalls} = market();
  const plan = moveObjects(s.plan, stalls.slice(1), s.at(0, 0), s.at(2, -5));
  expect(plan.structures.map(one => s.xy(centreOf(one)))).toEqual([
    [15.5, 9.5],
    [21.5, 4.5],
    [25.5, 4.5],
  ]);
  expect(plan.zones).toBe(s.plan.zones);
});

test("a row's copy lies beside it", () => {
  const {s, stalls} = market();
  const {plan, refs} = duplicateObjects(s.plan, stalls, 2);
  const copies = plan.structures.slice(3);
  expect(refs.map(({id}) => id)).toEqual(copies.map(({id}) => id));
  expect(copies.map(one => s.xy(centreOf(one)))).toEqual(
    [15.5, 19.5, 23.5].map(x => [x, 4.5]),
  );
});

test("an exit copied with its zone serves the zone's copy alone", () => {
  const {s, refs} = market();
  const {plan} = duplicateObjects(s.plan, refs, 2);
  expect(checkEdit(s.plan, plan)).toBeNull();
  expect(plan.exits.map(({zoneIds}) => zoneIds)).toEqual(
    plan.zones.map(({id}) => [id]),
  );
});

test('a fence copied without its zone follows none, and has gaps of its own', () => {
  const {s} = market();
  const fence = s.draw(barrier, [0, 0], [40, 0], [40, 20], [0, 20], [0, 0]);
  s.plan = putRecord(s.plan, 'barriers', {
    ...fence,
    followsZoneId: s.plan.zones[0].id,
    gaps: [{id: 'gap', at: s.at(10, 0), widthM: 2}],
  });
  const {plan} = duplicateObjects(
    s.plan,
    [{list: 'barriers', id: fence.id}],
    2,
  );
  const {followsZoneId, gaps} = plan.barriers[1];
  expect(followsZoneId).toBeNull();
  expect(gaps[0].id).not.toBe('gap');
  expect(s.xy(gaps[0].at)).toEqual([10, -22]);
});

test('deleting several leaves no link to them', () => {
  const {s, refs} = market();
  const plan = removeObjects(s.plan, refs.slice(0, 3));
  expect(plan).toMatchObject({
    zones: [],
    structures: [{autoNumber: 3}],
    exits: [{zoneIds: []}],
  });
});

test('names are numbered on from the highest of their kind', () => {
  const long = 'x'.repeat(200);
  const names = ['Bar 1', 'Bar 7', 'Pen', 'A3', long];
  const nameAfter = createNamer(names.map(name => ({name})));
  expect(['Bar 1', 'Bar', 'Pen', 'A3', 'Tent', long].map(nameAfter)).toEqual([
    'Bar 8',
    'Bar 9',
    'Pen 2',
    'A4',
    'Tent 1',
    long,
  ]);
});
