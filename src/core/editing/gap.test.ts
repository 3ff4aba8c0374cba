import fc from 'fast-check';

import {gapWidthAt} from '../analysis/congestion';
import {barrierRuns} from '../objects/barrierRuns';
import {setLinks} from '../plan/exitLinks';
import {fenceZone} from './fence';
import {cutGap} from './gapCut';
import {site, trueMetres} from './testing/site';
import {barrier} from './tools/barrier';
import {circle} from './tools/circle';
import {exit} from './tools/exit';
import {gap} from './tools/gap';
import {rectangle} from './tools/rectangle';

const fence = (s, zone) => s.apply(fenceZone(s.plan, zone));
const lines = s =>
  s.plan.barriers.flatMap(barrierRuns).map(run => run.map(s.xy));
const cut = (s, at, widthM) => s.apply(s.use(gap, at).answer(widthM));
const opening = ring => {
  const [run] = barrierRuns(ring);
  return trueMetres(run[0], run.at(-1));
};

test('a gap leaves two runs of one barrier', () => {
  const s = site();
  s.draw(barrier, [0, 0], [20, 0]);
  cut(s, [8, 1], 3);
  expect(s.plan.barriers).toHaveLength(1);
  expect(lines(s)).toEqual([
    [
      [0, 0],
      [6.5, 0],
    ],
    [
      [9.5, 0],
      [20, 0],
    ],
  ]);
});

test('a gap tapped anywhere on a fence has its typed width', () => {
  const number = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(
      number(-2, 22),
      number(-2, 12),
      number(0.5, 8),
      (x, y, widthM) => {
        const s = site();
        const ring = fence(s, s.draw(rectangle, [0, 0], [20, 10]));
        const {barriers} = cutGap(s.plan, ring, s.at(x, y), widthM);
        expect(barriers).toHaveLength(1);
        expect(opening(barriers[0])).toBeCloseTo(widthM, 3);
        expect(barriers[0].geometry).toBe(ring.geometry);
      },
    ),
    {seed: 3},
  );
});

test('a gap at a corner slides clear of it', () => {
  const s = site();
  fence(s, s.draw(rectangle, [0, 0], [20, 10]));
  cut(s, [0.1, -0.5], 2);
  expect(lines(s)[0][0]).toEqual([2.5, 0]);
  expect(lines(s)[0].at(-1)).toEqual([0.5, 0]);
});

test('on a round fence the clear width is between the inner corners', () => {
  const s = site();
  fence(s, s.draw(circle, [0, 0], [5, 0]));
  cut(s, [5, 0], 4);
  // The ends' inner corners lie on a circle of 4.75 m.
  expect((opening(s.plan.barriers[0]) * 4.75) / 5).toBeCloseTo(4, 1);
  expect(gapWidthAt(s.plan, s.at(4.4, 0))).toBeCloseTo(4, 2);
});

test('a gap goes through both fences where two pens meet', () => {
  const s = site();
  fence(s, s.draw(rectangle, [0, 0], [10, 10]));
  fence(s, s.draw(rectangle, [10, 0], [20, 10]));
  cut(s, [10, 5], 2);
  expect(s.plan.barriers.map(opening)).toEqual([
    expect.closeTo(2, 3),
    expect.closeTo(2, 3),
  ]);
});

test('a gap leaves a barrier that only crosses it', () => {
  const s = site();
  const along = s.draw(barrier, [0, 0], [20, 0]);
  const across = s.draw(barrier, [10, -5], [10, 5]);
  expect(cutGap(s.plan, along, s.at(10, 0), 0.8).barriers).toContain(across);
});

test('what cannot be done is refused with its reason', () => {
  const s = site();
  const zone = s.draw(rectangle, [0, 10], [20, 20]);
  fence(s, zone);
  s.draw(barrier, [0, 0], [3, 0]);
  expect(() => cut(s, [1, 0], 3)).toThrow('too short');
  expect(() => cut(s, [50, 50], 1)).toThrow('no barrier there');
  cut(s, [5, 10], 2);
  expect(() => cut(s, [8, 10], 5)).toThrow('another gap');
  expect(() => fence(s, zone)).toThrow('already has a fence');
});

test('a pen gains the exits of the zone round it when a gap is cut, and keeps its own', () => {
  const s = site();
  const field = s.draw(rectangle, [0, 0], [80, 60]);
  const pen = s.draw(rectangle, [0, 10], [30, 30]);
  fence(s, pen);
  const main = s.draw(exit, [80, 30]);
  s.draw(exit, [0, 20]);
  s.plan = setLinks(s.plan, [main.id], [pen.id], false);
  cut(s, [30, 20], 2);
  expect(s.plan.exits.map(({zoneIds}) => zoneIds)).toEqual([
    [field.id, pen.id],
    [pen.id],
  ]);
});
