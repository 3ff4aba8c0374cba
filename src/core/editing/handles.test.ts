import {dragHandle} from './dragHandle';
import {handleAt, handleGrabbed, handlesOf} from './handles';
import {cornersOf} from './objects';
import {rectangleSize} from './rectangle';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {circle} from './tools/circle';
import {exit} from './tools/exit';
import {polygon} from './tools/polygon';
import {rectangle} from './tools/rectangle';

const ofKind = (object, kind, scale = 0.1) =>
  handlesOf(object, scale).filter(handle => handle.kind === kind);
const drag = (s, object, handle, [x, y], reachM = 1) =>
  dragHandle(s.plan, object, handle, s.at(x, y), reachM).object;

test('midpoints show on long edges only, and never on a rectangle', () => {
  const s = site();
  const line = s.draw(barrier, [0, 0], [20, 0], [20, 3]);
  expect(ofKind(line, 'midpoint').map(h => s.xy(h.at))).toEqual([[10, 0]]);
  expect(ofKind(s.draw(rectangle, [0, 0], [20, 20]), 'midpoint')).toEqual([]);
});

test('crowded corners thin out until the map is zoomed in', () => {
  const line = site().draw(barrier, [0, 0], [1, 0], [2, 1], [30, 0]);
  expect(ofKind(line, 'corner', 1)).toHaveLength(2);
  expect(ofKind(line, 'corner', 0.04)).toHaveLength(4);
});

test('the nearest handle within reach is the one grabbed', () => {
  const s = site();
  const handles = handlesOf(s.draw(barrier, [0, 0], [3, 0]), 0.1);
  expect(handleAt(handles, s.at(2, 0), 2.4).corner.index).toBe(1);
  expect(handleAt(handles, s.at(9, 0), 2.4)).toBeUndefined();
});

test.each([
  [
    'rectangle',
    rectangle,
    [
      [0, 0],
      [3, 3],
    ],
    'corner',
  ],
  [
    'polygon',
    polygon,
    [
      [0, 0],
      [3, 0],
      [3, 3],
    ],
    'corner',
  ],
  [
    'circle',
    circle,
    [
      [1.5, 1.5],
      [3, 1.5],
    ],
    'radius',
  ],
])(
  'a drag moves a %s that a thumb covers, and reshapes it from closer in',
  (_, tool, points, kind) => {
    const s = site();
    const shape = s.draw(tool, ...points);
    const grabbed = (scale, ...from) =>
      handleGrabbed(handlesOf(shape, scale), s.at(...from), 24 * scale)?.kind;
    expect(grabbed(0.2, 3, 2.5)).toBe('move');
    expect(grabbed(0.2, -6, 2.5)).toBeUndefined();
    expect(grabbed(0.05, 3, 2.5)).toBe(kind);
  },
);

test('a dragged midpoint becomes a corner', () => {
  const s = site();
  const line = s.draw(barrier, [0, 0], [20, 0]);
  const after = drag(s, line, ofKind(line, 'midpoint')[0], [10, 4]);
  expect(cornersOf(after).map(s.xy)).toEqual([
    [0, 0],
    [10, 4],
    [20, 0],
  ]);
});

test('a dragged corner squares up with its neighbours', () => {
  const s = site();
  const zone = s.draw(polygon, [0, 0], [20, 0], [25, 14], [0, 10]);
  const handle = ofKind(zone, 'corner')[2];
  const corner = reachM =>
    s.xy(cornersOf(drag(s, zone, handle, [20.4, 10.4], reachM))[2]);
  expect(corner(1)).toEqual([20, 10]);
  expect(corner(0)).toEqual([20.4, 10.4]);
});

test('a turn settles on a round angle', () => {
  const s = site();
  const zone = s.draw(rectangle, [-10, -5], [10, 5]);
  const after = drag(s, zone, ofKind(zone, 'turn')[0], [20, 21]);
  expect(rectangleSize(after).angle).toBeCloseTo(45, 1);
});

test('a circle has a radius to drag, and an exit keeps to the edge', () => {
  const s = site();
  const round = s.draw(circle, [50, 50], [55, 50]);
  expect(
    drag(s, round, ofKind(round, 'radius')[0], [56, 58]).radiusM,
  ).toBeCloseTo(10, 3);
  s.draw(rectangle, [0, 0], [20, 10]);
  const gate = s.draw(exit, [5, 0]);
  const moved = drag(s, gate, ofKind(gate, 'move')[0], [12, 0.6]);
  expect(s.xy(moved.point.coordinates)).toEqual([12, 0]);
});
