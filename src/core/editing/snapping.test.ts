import {updateRecord} from '../plan/edits';
import {addPoint, aim, setLastLeg} from './draft';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {congestionPoint} from './tools/congestionPoint';
import {exit} from './tools/exit';
import {polygon} from './tools/polygon';
import {rectangle} from './tools/rectangle';

function aimed(s, tool, draft, [x, y], snapping = true) {
  const points = draft.map(point => s.at(...point));
  const held = aim(s.plan, tool, points, s.at(x, y), {reachM: 2, snapping});
  return [held.closes ? 'closes' : held.kind, ...s.xy(held.at)];
}

test.each([[[0, 0]], [[179.9999, -17]], [[20, 80]]])(
  'a corner pulls before an edge, and only within reach, at %j',
  origin => {
    const s = site(origin);
    s.draw(rectangle, [0, 0], [20, 10]);
    expect(aimed(s, polygon, [], [19, 0.2])).toEqual(['corner', 20, 0]);
    expect(aimed(s, polygon, [], [12, -1])).toEqual(['edge', 12, 0]);
    expect(aimed(s, polygon, [], [12, -3])).toEqual([null, 12, -3]);
    expect(aimed(s, polygon, [], [19, 0.2], false)).toEqual([null, 19, 0.2]);
  },
);

test('a point is held square to the last edge, at any angle', () => {
  const draft = [
    [0, 0],
    [8, 6],
  ];
  expect(aimed(site(), barrier, draft, [2.8, 14.6])).toEqual([
    'right-angle',
    2,
    14,
  ]);
});

test('the fourth corner completes a rectangle', () => {
  const draft = [
    [0, 0],
    [20, 0],
    [20, 10],
  ];
  expect(aimed(site(), polygon, draft, [1, 11])).toEqual([
    'right-angle',
    0,
    10,
  ]);
});

test('a right angle and an edge pull to where they cross', () => {
  const s = site();
  s.draw(barrier, [0, 20], [40, 20]);
  const draft = [
    [0, 0],
    [10, 0],
  ];
  expect(aimed(s, barrier, draft, [11, 19])).toEqual(['right-angle', 10, 20]);
});

test('the first point closes a shape, with snapping off too', () => {
  const draft = [
    [0, 0],
    [20, 0],
    [20, 10],
  ];
  expect(aimed(site(), polygon, draft, [1, 1], false)).toEqual([
    'closes',
    0,
    0,
  ]);
});

test("an exit goes into the fence, though the zone's edge is nearer", () => {
  const s = site();
  s.draw(rectangle, [0, 0], [20, 10]);
  s.draw(barrier, [0, -1], [20, -1]);
  expect(aimed(s, exit, [], [8, 0.2])).toEqual(['edge', 8, -1]);
  expect(aimed(s, exit, [], [8, 11])).toEqual(['edge', 8, 10]);
});

test('exits and congestion points go to the middle of a gap', () => {
  const s = site();
  s.draw(barrier, [0, 0], [9, 0]);
  s.draw(barrier, [11, 0], [20, 0]);
  for (const tool of [exit, congestionPoint]) {
    expect(aimed(s, tool, [], [9.2, 1.5])).toEqual(['gap', 10, 0]);
  }
  expect(aimed(s, congestionPoint, [], [4, 1])).toEqual([null, 4, 1]);
});

test.each([1.2, 5])(
  'a congestion point holds to a gate of %d m, and takes its width',
  widthM => {
    const s = site();
    s.fence(s.draw(rectangle, [0, 0], [40, 20]));
    const {id} = s.draw(exit, [10, 0]);
    s.plan = updateRecord(s.plan, 'exits', id, {widthM});
    expect(aimed(s, congestionPoint, [], [9.2, 1.5])).toEqual(['gate', 10, 0]);
    expect(s.draw(congestionPoint, [10, 0]).widthM).toBe(widthM);
  },
);

test('a doubled tap adds one point, and the last leg can be typed', () => {
  const s = site();
  const points = [s.at(0, 0), s.at(3, 4)];
  const again = addPoint(barrier, points, {at: s.at(3, 4), closes: false});
  expect(again).toEqual({points, complete: false});
  expect(setLastLeg(points, 10).map(s.xy)).toEqual([
    [0, 0],
    [6, 8],
  ]);
});
