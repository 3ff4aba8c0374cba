import fc from 'fast-check';

import {gapWidthAt} from '../analysis/congestion';
import {fenceZone} from './fence';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {gap} from './tools/gap';
import {rectangle} from './tools/rectangle';

const cut = (s, at, widthM) => s.apply(s.use(gap, at).answer(widthM));
const pen = (s, ...corners) =>
  s.apply(fenceZone(s.plan, s.draw(rectangle, ...corners)));

test('a tapped gap offers its width, and takes any other about its middle', () => {
  const width = fc.double({min: 0.6, max: 12, noNaN: true});
  fc.assert(
    fc.property(width, width, (fromM, toM) => {
      const s = site();
      pen(s, [0, 0], [40, 30]);
      cut(s, [15, 0], fromM);
      expect(s.use(gap, [15, 0.5]).metres).toBeCloseTo(fromM, 2);
      cut(s, [15, 0.5], toM);
      const [{geometry}, ...others] = s.plan.barriers;
      expect(others).toEqual([]);
      expect(s.xy(geometry.coordinates[0])[0]).toBeCloseTo(15 + toM / 2, 2);
      expect(gapWidthAt(s.plan, s.at(15, 0))).toBeCloseTo(toM, 2);
    }),
    {seed: 5, numRuns: 20},
  );
});

test('a gap through two fences is widened in both', () => {
  const s = site();
  pen(s, [0, 0], [10, 10]);
  pen(s, [10, 0], [20, 10]);
  cut(s, [10, 5], 2);
  cut(s, [10, 5], 4);
  expect(gapWidthAt(s.plan, s.at(10, 5))).toBeCloseTo(4, 2);
});

test('ends that meet at an angle are given their clear width', () => {
  const s = site();
  s.draw(barrier, [-20, 5], [-1, 0]);
  s.draw(barrier, [20, 5], [1, 0]);
  cut(s, [0, 0], 5);
  expect(gapWidthAt(s.plan, s.at(0, 0.4))).toBeCloseTo(5, 2);
});

test('a width that would use up the barrier is refused', () => {
  const s = site();
  s.draw(barrier, [0, 0], [10, 0]);
  cut(s, [3, 0], 2);
  expect(() => cut(s, [3, 0], 7)).toThrow('too short');
});

test('a tap on a barrier that stands between two ends cuts it', () => {
  const s = site();
  s.draw(barrier, [0, 0], [30, 0]);
  cut(s, [8, 0], 2);
  cut(s, [20, 0], 2);
  cut(s, [14, 0], 2);
  expect(s.plan.barriers).toHaveLength(4);
});
