import {frameAt} from '../../../core/geometry/frame';
import {EXIT_LOOKS} from '../../../core/objects/exit';
import {market, place, withStalls} from '../../../core/objects/testing/market';
import {newBarrier, newCorridor, newExit} from '../../../core/plan/create';
import {updateRecord} from '../../../core/plan/edits';
import {fixturePlan} from '../../../core/testing/fixturePlan';
import {sceneOf, viewOf} from '../testing/scenes';
import {screenBox, shapeCovers} from './flatten';
import {planShapes, selectionShapes} from './planShapes';
import {changedIds} from './scene';
import {svgPaths} from './svgPaths';

const shapesOf = (plan, id) =>
  planShapes(sceneOf(plan)).filter(shape => shape.key.endsWith(`:${id}`));

describe.each(['rectangle', 'on-the-180th-meridian', 'in-the-arctic'])(
  '%s',
  name => {
    const plan = fixturePlan(`capacity/${name}`);
    const view = viewOf(plan, 21);
    const {toPosition} = frameAt(view.centre);
    const northward = [
      {x: 0, y: -5},
      {x: 0, y: 5},
    ].map(toPosition);

    test.each([
      ['barriers', {...newBarrier(plan, northward), thicknessM: 0.3}, 0.3],
      ['corridors', {...newCorridor(plan, northward), widthM: 3.5}, 3.5],
      ['exits', {...newExit(plan, view.centre, []), widthM: 6}, 6],
    ])('%s are drawn at their true width', (list, record, widthM) => {
      const [shape] = shapesOf({...plan, [list]: [record]}, record.id);
      const {minX, maxX} = screenBox(shape, view);
      expect((maxX - minX) * view.metresPerPixel).toBeCloseTo(widthM, 3);
    });
  },
);

test('a barrier that lets people through is dashed, and one that blocks is solid', () => {
  const plan = fixturePlan('evacuation/rope');
  const {id} = plan.barriers[0];
  const isDashed = blocksFlow =>
    shapesOf(updateRecord(plan, 'barriers', id, {blocksFlow}), id).some(
      shape => shape.dash,
    );
  expect([isDashed(false), isDashed(true)]).toEqual([true, false]);
});

test('an exit is drawn closed when it is off, or closed in the scenario', () => {
  const plan = fixturePlan('capacity/clearance');
  const {id} = plan.exits[0];
  const off = updateRecord(plan, 'exits', id, {enabled: false});
  const closed = updateRecord(
    plan,
    'scenarios',
    plan.project.activeScenarioId,
    {disabledExitIds: [id]},
  );
  expect(shapesOf(plan, id)[0]).toMatchObject(EXIT_LOOKS.open.area);
  expect(shapesOf(off, id)[0]).toMatchObject(EXIT_LOOKS.closed.area);
  expect(shapesOf(closed, id)[0]).toMatchObject(EXIT_LOOKS.closed.area);
});

test('a selected exit lights up its own zones and no others', () => {
  const plan = fixturePlan('evacuation/festival-with-own-gates');
  const {id, zoneIds} = plan.exits.find(
    exit => exit.zoneIds.length < plan.zones.length / 2,
  );
  const keys = selectionShapes(sceneOf(plan), {list: 'exits', id}).map(
    shape => shape.key,
  );
  expect(keys.filter(key => !key.startsWith('casing')).sort()).toEqual(
    [...zoneIds.map(zone => `linked:${zone}`), `selected:${id}`].sort(),
  );
});

test('an edit makes new shapes only for what it changed', () => {
  const plan = fixturePlan('evacuation/festival-site');
  const before = new Set(planShapes(sceneOf(plan)));
  const {id} = plan.barriers[3];
  const thicker = updateRecord(plan, 'barriers', id, {thicknessM: 2});
  const edited = updateRecord(thicker, 'zones', plan.zones[0].id, {
    name: 'Lawn',
  });
  const fresh = planShapes(sceneOf(edited)).filter(shape => !before.has(shape));
  expect(fresh.map(shape => shape.key)).toEqual([`barrier:${id}`]);
  expect(changedIds(plan, thicker)).toEqual({barriers: [id]});
});

test('close up, a large site is cut down to what is near the view', () => {
  const plan = fixturePlan('large/festival-x10');
  const paths = svgPaths(planShapes(sceneOf(plan)), viewOf(plan, 23));
  const numbers = paths
    .flatMap(({d}) => d.match(/-?[\d.]+/g) ?? [])
    .map(Number);
  expect(numbers.length).toBeGreaterThan(0);
  expect(numbers.length).toBeLessThan(500);
  expect(Math.max(...numbers.map(Math.abs))).toBeLessThan(5000);
});

test('a fence is drawn as its runs, with nothing in its gaps', () => {
  const site = market();
  const [fence] = site.barriers;
  const gaps = [...fence.gaps, {id: 'west', at: place(0, 20), widthM: 2}];
  const shapes = shapesOf(
    updateRecord(site, 'barriers', fence.id, {gaps}),
    fence.id,
  );
  const isDrawn = (x, y) =>
    shapes.some(shape => shapeCovers(shape, place(x, y)));
  expect(new Set(shapes.map(({key}) => key)).size).toBe(2);
  expect([36.9, 37.1, 42.9, 43.1].map(y => isDrawn(60, y))).toEqual([
    true,
    false,
    false,
    true,
  ]);
  expect(isDrawn(0, 20)).toBe(false);
});

test('5,000 stalls are one path to paint', () => {
  const plan = withStalls(
    {...market(), zones: [], barriers: [], exits: []},
    5000,
  );
  const shapes = planShapes(sceneOf(plan));
  expect(shapes).toHaveLength(5000);
  expect(svgPaths(shapes, viewOf(plan))).toHaveLength(1);
});
