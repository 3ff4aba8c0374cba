import fc from 'fast-check';

import {
  addCorner,
  isFreeForm,
  moveCorner,
  removeCorner,
  setEdgeLength,
} from '../../core/editing/corners';
import {gapsOf} from '../../core/editing/gap';
import {cutGap} from '../../core/editing/gapCut';
import {centreOf, cornersOf, isCircle} from '../../core/editing/objects';
import {resizeRectangle} from '../../core/editing/rectangle';
import {site} from '../../core/editing/testing/site';
import {circle} from '../../core/editing/tools/circle';
import {exit} from '../../core/editing/tools/exit';
import {polygon} from '../../core/editing/tools/polygon';
import {rectangle} from '../../core/editing/tools/rectangle';
import {moveObject, turnObject} from '../../core/editing/transform';
import {frameAt} from '../../core/geometry/frame';
import {footOn} from '../../core/geometry/stations';
import {stationsOf} from '../../core/geometry/vectors';
import {zonePositions} from '../../core/geometry/zoneRings';
import {sumOf} from '../../core/lists';
import {barrierRuns} from '../../core/objects/barrierRuns';
import {putRecord} from '../../core/plan/edits';
import {OBJECT_LISTS} from '../../core/plan/records';
import {between} from '../../core/testing/arbitraries';
import {pairs} from '../../core/testing/sites';
import {startServices} from './testing/startServices';

// The analysis then stops at its first slice: these tests are not about it.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const SHAPES = {
  rectangle: [rectangle, '-40,-40 40,40'],
  polygon: [polygon, '-40,-40 40,-40 40,40 0,60 -40,40'],
  circle: [circle, '0,0 40,0'],
};
const GAPS_M = [3, 2];

/** Two gaps and two gates. Version 1 kept the fence as the lines between its gaps. */
function fenced(origin, shape, isOld) {
  const s = site(origin);
  const [tool, corners] = SHAPES[shape];
  s.fence(s.draw(tool, ...pairs(corners)));
  pairs('0,-40 -40,0').forEach((at, i) => {
    s.plan = cutGap(s.plan, s.plan.barriers[0], s.at(...at), GAPS_M[i]);
  });
  s.draw(exit, [40, 0]);
  s.draw(exit, [0, -40]);
  if (!isOld) return s;
  const {gaps, followsZoneId, ...plain} = s.plan.barriers[0];
  const barriers = barrierRuns(s.plan.barriers[0]).map((coordinates, i) => ({
    ...plain,
    id: `piece${i}`,
    geometry: {type: 'LineString', coordinates},
  }));
  s.plan = {...s.plan, barriers};
  return s;
}

const edits = fc.record({
  kind: fc.constantFrom('move', 'turn', 'size', 'drag', 'add', 'remove'),
  index: fc.nat(99),
  x: between(-12, 12),
  y: between(-12, 12),
  metres: between(30, 120),
});

function edited(zone, {kind, index, x, y, metres}) {
  const corners = cornersOf(zone);
  const corner = {path: 0, index: index % corners.length};
  const nudged = at => frameAt(at).toPosition({x, y});
  const at = corners[corner.index];
  if (kind === 'move') return moveObject(zone, at, nudged(at));
  if (kind === 'turn') return turnObject(zone, 15 * x);
  if (kind === 'size' || isCircle(zone)) {
    return setEdgeLength(zone, corner, metres);
  }
  if (kind === 'drag' || !isFreeForm(zone)) {
    return moveCorner(zone, corner, nudged(at));
  }
  if (kind === 'remove') {
    return corners.length > 4 ? removeCorner(zone, corner) : zone;
  }
  const next = corners[(corner.index + 1) % corners.length];
  const frame = frameAt(at);
  const far = frame.toPoint(next);
  const middle = frame.toPosition({x: far.x / 2, y: far.y / 2});
  return addCorner(zone, corner, nudged(middle));
}

/** What is off the outline, and how much of the outline is open, by measuring the runs. */
function survey({zones: [zone], barriers, exits}) {
  const {toPoint} = frameAt(centreOf(zone));
  const outline = zonePositions(zone)[0].map(toPoint);
  const runs = barriers.flatMap(barrierRuns).map(run => run.map(toPoint));
  const gates = exits.map(({point}) => toPoint(point.coordinates));
  const lengthOf = line => stationsOf(line).at(-1);
  const offFence = at => Math.min(...runs.map(run => footOn(run, at).offM));
  return {
    runs: runs.length,
    offM: Math.max(
      ...[...runs.flat(), ...gates].map(at => footOn(outline, at).offM),
    ),
    openM: lengthOf(outline) - sumOf(runs, lengthOf),
    isInFence: gates.map(at => offFence(at) < 0.001),
  };
}

const objectsOf = plan => OBJECT_LISTS.map(list => plan[list]);

it('keeps fences, gates and gaps on the outline through any edits, and undo restores them', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(between(-180, 180), between(-80, 80)),
      fc.constantFrom(...Object.keys(SHAPES)),
      fc.boolean(),
      fc.array(edits, {minLength: 3, maxLength: 10}),
      async (origin, shape, isOld, steps) => {
        const {project} = await startServices(
          fenced(origin, shape, isOld).plan,
        );
        const history = [project().plan];
        const start = survey(history[0]);
        expect(start).toMatchObject({runs: 2, isInFence: [true, false]});
        for (const step of steps) {
          project().edit(plan =>
            putRecord(plan, 'zones', edited(plan.zones[0], step)),
          );
          if (project().plan === history.at(-1)) continue;
          history.push(project().plan);
          expect(survey(project().plan)).toEqual({
            ...start,
            offM: expect.closeTo(0, 2),
            openM: expect.closeTo(start.openM, 2),
          });
        }
        for (const earlier of history.slice(0, -1).reverse()) {
          project().undo();
          expect(objectsOf(project().plan)).toEqual(objectsOf(earlier));
        }
        expect(project().canUndo).toBe(false);
      },
    ),
    {seed: 2027, numRuns: 60},
  );
});

it('moves nothing aside for a size that is only half typed', async () => {
  const s = fenced(undefined, 'rectangle', false);
  const {project} = await startServices(s.plan);
  for (const widthM of [1, 12, 120]) {
    project().edit(
      plan =>
        putRecord(plan, 'zones', resizeRectangle(plan.zones[0], {widthM})),
      {mergeKey: 'typing'},
    );
  }
  const {plan} = project();
  expect(plan.exits.map(({point}) => s.xy(point.coordinates))).toEqual(
    pairs('80,0 0,-40'),
  );
  expect(gapsOf(plan, plan.barriers[0]).map(({at}) => s.xy(at))).toEqual(
    pairs('0,-40 -40,0'),
  );
});
