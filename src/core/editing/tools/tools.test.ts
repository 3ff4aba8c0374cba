// eslint-disable-next-line no-restricted-imports -- only a list of names
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import fc from 'fast-check';

import {setLinks} from '../../plan/exitLinks';
import {centreOf, cornersOf} from '../objects';
import {areaOf} from '../paths';
import {rectangleSize} from '../rectangle';
import {site} from '../testing/site';
import {barrier} from './barrier';
import {circle} from './circle';
import {corridor} from './corridor';
import {exit} from './exit';
import {freehand} from './freehand';
import {TOOL_ROWS} from './index';
import {polygon} from './polygon';
import {rectangle} from './rectangle';
import {STRUCTURE_TOOLS} from './structure';

test.each([...TOOL_ROWS.flat(), ...STRUCTURE_TOOLS])(
  '$id has a real icon, and sketches from no points up',
  tool => {
    const s = site();
    const points = [s.at(0, 0), s.at(9, 9), s.at(0, 9)].slice(
      0,
      tool.maxPoints,
    );
    expect(glyphs).toHaveProperty([(tool.variant ?? tool).icon]);
    for (let count = 0; count <= points.length; count++) {
      const {corners} = tool.sketch(points.slice(0, count), s.plan);
      expect(corners.length).toBeGreaterThanOrEqual(count);
    }
  },
);

test('an invalid zone is refused with its reason', () => {
  const s = site();
  expect(() => s.use(polygon, [0, 0], [9, 9], [9, 0], [0, 9])).toThrow(
    'Shape crosses itself',
  );
  expect(() => s.use(rectangle, [0, 0], [0.5, 1])).toThrow('1 m²');
});

test('a new zone takes a name that is free', () => {
  const s = site();
  s.draw(rectangle, [0, 0], [5, 5]);
  s.draw(rectangle, [10, 0], [15, 5]);
  s.plan = {...s.plan, zones: s.plan.zones.slice(1)};
  expect(s.draw(rectangle, [0, 0], [5, 5]).name).toBe('Zone 3');
});

test('a shaky freehand loop that stops short or overshoots closes cleanly', () => {
  const number = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(
      number(0.92, 1.2),
      number(-1.5, 1.5),
      number(0, 9),
      (laps, drift, phase) => {
        const stroke = Array.from({length: 200}, (_, i) => {
          const angle = (2 * Math.PI * laps * i) / 199;
          const radius =
            12 + drift * (i / 199 - 0.5) + 0.15 * Math.sin(phase + 1.7 * i);
          return [radius * Math.cos(angle), radius * Math.sin(angle)];
        });
        const corners = cornersOf(site().draw(freehand, ...stroke));
        expect(corners.length).toBeLessThanOrEqual(40);
        expect(areaOf(corners) / (Math.PI * 144)).toBeCloseTo(1, 1);
      },
    ),
    {seed: 4, numRuns: 300},
  );
});

test('loose ends are cut where they cross, but a figure of eight is refused', () => {
  const s = site();
  const stroke = (count, at) => Array.from({length: count}, (_, i) => at(i));
  const square = [
    ...stroke(24, i => [i - 4, 0]),
    ...stroke(20, i => [20, i]),
    ...stroke(20, i => [20 - i, 20]),
    ...stroke(25, i => [0, 20 - i]),
  ];
  expect(areaOf(cornersOf(s.draw(freehand, ...square)))).toBeCloseTo(400, 0);
  const eight = stroke(100, i => [20 * Math.cos(i / 16), 10 * Math.sin(i / 8)]);
  expect(() => s.use(freehand, ...eight)).toThrow('Shape crosses itself');
});

test.each([
  ['a 12 m circle seen from afar', 0.4, () => 6],
  ['a 12 m circle seen close', 0.02, () => 6],
  ['a star', 0.4, angle => 20 + 8 * Math.cos(5 * angle)],
  ['a bean', 1, angle => 30 - 18 * Math.cos(angle) ** 9],
])(
  'freehand keeps the area of %s, either way round',
  (_, metresPerPixel, radiusAt) => {
    const s = site();
    const stroke = Array.from({length: 241}, (_, i) => {
      const angle = (2 * Math.PI * i) / 240;
      const radius = radiusAt(angle);
      return s.at(radius * Math.cos(angle), radius * Math.sin(angle));
    });
    for (const points of [stroke, [...stroke].reverse()]) {
      const corners = cornersOf(freehand.shapeOf(points, {metresPerPixel}));
      expect(corners.length).toBeLessThanOrEqual(40);
      expect(areaOf(corners) / areaOf(stroke)).toBeCloseTo(1, 2);
    }
  },
);

test('a zone drawn inside another starts with the exits of the smallest', () => {
  const s = site();
  const exitsOf = ({id}) =>
    s.plan.exits.flatMap((one, i) => (one.zoneIds.includes(id) ? i : []));
  s.draw(rectangle, [0, 0], [100, 100]);
  s.draw(exit, [0, 50]);
  const pen = s.draw(rectangle, [40, 40], [80, 102]);
  expect(exitsOf(pen)).toEqual([0]);
  const east = s.draw(exit, [100, 10]);
  s.plan = setLinks(s.plan, [east.id], [pen.id], false);

  expect(exitsOf(s.draw(circle, [60, 60], [65, 60]))).toEqual([0]);
  expect(exitsOf(s.draw(circle, [20, 20], [25, 20]))).toEqual([0, 1]);
  expect(exitsOf(s.draw(rectangle, [98, 0], [120, 20]))).toEqual([]);
  expect(exitsOf(s.draw(rectangle, [-9, -9], [110, 110]))).toEqual([]);
});

test('a structure takes any zone shape, and may be under 1 m²', () => {
  const s = site();
  const [box, ring, disc] = STRUCTURE_TOOLS;
  s.draw(box, [0, 0], [0.5, 0.5]);
  s.draw(ring, [5, 0], [9, 0], [9, 9]);
  s.draw(disc, [20, 0], [22, 0]);
  expect(s.plan.zones).toEqual([]);
  expect(s.plan.structures).toMatchObject(
    ['rectangle', 'polygon', 'circle'].map(shape => ({shape, kind: 'stall'})),
  );
  expect(() => s.use(ring, [0, 0], [9, 9], [9, 0], [0, 9])).toThrow(
    'Shape crosses itself',
  );
});

test('a preset has its true size, and stands against a fence that is near', () => {
  const s = site();
  const [stall, toilets, bar] = STRUCTURE_TOOLS.slice(4);
  const size = (widthM, lengthM, angle) => ({
    widthM: expect.closeTo(widthM, 3),
    lengthM: expect.closeTo(lengthM, 3),
    angle: expect.closeTo(angle, 1),
  });
  s.draw(barrier, [0, 0], [0, 60]);
  const placed = [
    s.draw(stall, [30, 30]),
    s.draw(toilets, [6, 10]),
    s.draw(bar, [-1, 30]),
    s.draw(bar, [2, 45]),
  ];
  expect(placed.map(rectangleSize)).toEqual([
    size(3, 3, 0),
    size(6, 2.5, 90),
    size(9, 3, 90),
    size(9, 3, 90),
  ]);
  expect(placed.map(one => [one.name, one.kind, s.xy(centreOf(one))])).toEqual([
    [undefined, 'stall', [30, 30]],
    ['Toilets 1', 'building', [6, 10]],
    ['Bar 1', 'stall', [-1.75, 30]],
    ['Bar 2', 'stall', [1.75, 45]],
  ]);
});

test("a corridor's draft is rounded, but for a bend that is too tight", () => {
  const s = site();
  const laneOf = (...points) =>
    corridor.sketch(
      points.map(point => s.at(...point)),
      s.plan,
    ).lane;
  const wide = laneOf([0, 0], [20, 0], [20, 20], [20, 20]);
  expect(wide.tightBends).toEqual([]);
  expect(s.xy(wide.line[1])).toEqual([13.5, 0]);
  expect(laneOf([0, 0], [20, 0], [20, 4]).tightBends.map(s.xy)).toEqual([
    [20, 0],
  ]);
});
