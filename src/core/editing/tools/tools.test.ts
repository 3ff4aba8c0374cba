// eslint-disable-next-line no-restricted-imports -- only a list of names
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import fc from 'fast-check';

import {cornersOf} from '../objects';
import {areaOf} from '../paths';
import {site} from '../testing/site';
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
        expect(areaOf(corners) / (Math.PI * 144)).toBeCloseTo(0.98, 1);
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
