import {gapWidthAt} from '../analysis/congestion';
import {barrierRuns} from '../objects/barrierRuns';
import {between, holds} from '../testing/arbitraries';
import {pairs, planOf, rectangle as ring} from '../testing/sites';
import {findGap, refOf} from './gap';
import {changeGap, closeGap, gapNear, widenGapAt} from './resizeGap';
import {site} from './testing/site';
import {congestionPoint} from './tools/congestionPoint';
import {exit} from './tools/exit';
import {gap} from './tools/gap';
import {rectangle} from './tools/rectangle';

const cut = (s, at, widthM) => s.apply(s.use(gap, at).answer(widthM));
const pen = (s, ...corners) => s.fence(s.draw(rectangle, ...corners));
const gapAt = (s, place) => gapNear(s.plan, s.at(...place));
const runs = s =>
  s.plan.barriers.flatMap(barrierRuns).map(run => run.map(s.xy).join(' '));

function drawn(records) {
  const s = site();
  s.plan = planOf(records);
  return s;
}

test('a gap takes any other width about its middle', () => {
  holds(20, between(0.6, 12), between(0.6, 12), (fromM, toM) => {
    const s = site();
    pen(s, [0, 0], [40, 30]);
    cut(s, [15, 0], fromM);
    const there = gapAt(s, [15, 0.5]);
    expect(there.widthM).toBeCloseTo(fromM, 3);
    s.plan = changeGap(s.plan, there, {widthM: toM});
    expect(s.xy(findGap(s.plan, refOf(there)).at)).toEqual([15, 0]);
    expect(gapWidthAt(s.plan, s.at(15, 0))).toBeCloseTo(toM, 2);
  });
});

test('a gap moves round a corner, with what stands in it', () => {
  const s = site();
  pen(s, [0, 0], [40, 30]);
  cut(s, [15, 0], 3);
  s.draw(exit, [15, 0]);
  s.draw(congestionPoint, [16, 0]);
  const gate = s.draw(exit, [18, 0]);
  s.plan = changeGap(s.plan, gapAt(s, [15, 0]), {at: s.at(42, 10)});
  expect(runs(s)).toEqual(['40,11.5 40,30 0,30 0,0 40,0 40,8.5']);
  expect(s.xy(s.plan.exits[0].point.coordinates)).toEqual([40, 10]);
  expect(s.xy(s.plan.congestionPoints[0].point.coordinates)).toEqual([40, 11]);
  expect(s.plan.exits[1]).toBe(gate);
});

test('a gap through two fences is widened, moved and closed in both', () => {
  const s = site();
  const fences = [pen(s, [0, 0], [10, 10]), pen(s, [10, 0], [20, 10])];
  cut(s, [10, 5], 2);
  s.plan = widenGapAt(s.plan, s.at(10, 5), 4);
  expect(gapWidthAt(s.plan, s.at(10, 5))).toBeCloseTo(4, 2);
  s.plan = changeGap(s.plan, gapAt(s, [10, 5]), {at: s.at(10, 7)});
  expect(gapWidthAt(s.plan, s.at(10, 8))).toBeCloseTo(4, 2);
  expect(closeGap(s.plan, gapAt(s, [10, 7])).barriers).toEqual(fences);
});

test('widening gives nothing where there is no gap or no room, and never narrows', () => {
  const s = drawn({barriers: [{line: pairs('0,0 10,0')}]});
  cut(s, [3, 0], 2);
  expect(widenGapAt(s.plan, s.at(8, 0), 3)).toBeNull();
  expect(widenGapAt(s.plan, s.at(3, 0), 10)).toBeNull();
  expect(widenGapAt(s.plan, s.at(3, 0), 1)).toBe(s.plan);
});

test('the tool selects a gap that is tapped', () => {
  const s = drawn({barriers: [{line: pairs('0,0 10,0')}]});
  cut(s, [3, 0], 2);
  expect(s.use(gap, [3, 0]).select).toEqual(refOf(gapAt(s, [3, 0])));
});

describe('a gap between two ends', () => {
  const split = () =>
    drawn({
      zones: [{rings: [ring(0, 0, 40, 30)]}],
      barriers: [
        {line: pairs('12,0 40,0 40,10')},
        {line: pairs('40,14 40,30 0,30 0,0 10,0')},
      ],
    });

  test('is moved, and the fence becomes one object', () => {
    const s = split();
    const there = gapAt(s, [40, 12]);
    s.plan = changeGap(s.plan, there, {at: s.at(20, 30)});
    expect(s.plan.barriers).toHaveLength(1);
    expect(runs(s)).toEqual(['12,0 40,0 40,30 22,30', '18,30 0,30 0,0 10,0']);
    expect(findGap(s.plan, refOf(there)).widthM).toBe(4);
  });

  test('is closed, and leaves no corner behind', () => {
    const s = split();
    s.plan = closeGap(s.plan, gapAt(s, [11, 0]));
    s.plan = closeGap(s.plan, gapAt(s, [40, 12]));
    const [{geometry, gaps}, ...others] = s.plan.barriers;
    expect([gaps, others]).toEqual([undefined, []]);
    expect(geometry.coordinates.slice(1).map(s.xy).sort()).toEqual(
      ring(0, 0, 40, 30).sort(),
    );
  });

  test.each([[undefined], ['Wall']])(
    'that meet at an angle is given its clear width, beside one named %s',
    name => {
      const s = drawn({
        barriers: [
          {line: pairs('-20,5 -1,0'), name},
          {line: pairs('20,5 1,0')},
        ],
      });
      s.plan = widenGapAt(s.plan, s.at(0, 0), 5);
      expect(gapWidthAt(s.plan, s.at(0, 0.4))).toBeCloseTo(5, 2);
    },
  );

  test('of barriers that differ is moved and closed, and they stay two', () => {
    const s = drawn({
      barriers: [
        {line: pairs('0,0 9,0'), thicknessM: 1},
        {line: pairs('11,0 20,0')},
      ],
    });
    s.plan = changeGap(s.plan, gapAt(s, [10, 0]), {at: s.at(14, 1)});
    expect(runs(s)).toEqual(['0,0 13,0', '15,0 20,0']);
    expect(widenGapAt(s.plan, s.at(14, 0), 13)).toBeNull();
    s.plan = closeGap(s.plan, gapAt(s, [14, 0]));
    expect(s.plan.barriers.map(one => one.thicknessM)).toEqual([1, 0.5]);
    expect(runs(s).join(' ')).toMatch(/^0,0 (13,0 )+(15,0 )+20,0$/);
  });

  test('is none where a building stands between them', () => {
    const s = drawn({
      structures: [{rings: [ring(9, -3, 6, 6)]}],
      barriers: [{line: pairs('0,0 9,0')}, {line: pairs('15,0 20,0')}],
    });
    expect(gapAt(s, [12, 0])).toBeNull();
  });
});
