import fc from 'fast-check';

import {intersection, regionArea} from '../geometry/clip';
import {frameAt} from '../geometry/frame';
import {zoneRings} from '../geometry/zoneRings';
import {putRecord} from '../plan/edits';
import {checkEdit} from '../plan/validate';
import {english as intl} from '../text/english';
import {objectName} from '../text/objectName';
import {centreOf, cornersOf} from './objects';
import {rectangleSize} from './rectangle';
import {checkCount, checkSpacing, edgeGuide, layRow} from './repeat';
import {site, trueMetres} from './testing/site';
import {barrier} from './tools/barrier';
import {circle} from './tools/circle';
import {corridor} from './tools/corridor';
import {exit} from './tools/exit';
import {polygon} from './tools/polygon';
import {rectangle} from './tools/rectangle';
import {structure, STRUCTURE_TOOLS} from './tools/structure';
import {turnPoint} from './transform';

const [stall, , bar] = STRUCTURE_TOOLS.slice(4);
const SETTINGS = {count: null, spacingM: 1, sideSteps: 0, quarterTurns: 0};

const edgeAt = (s, original, x, y) =>
  edgeGuide(s.plan, original, s.at(x, y), 2);
const drawnLine = (s, ...points) => ({
  line: points.map(point => s.at(...point)),
  halfWidthM: 0,
  isDrawn: true,
});

/** Adds the row, and gives its copies. */
function repeat(s, original, guide, settings) {
  const list = 'kind' in original ? 'structures' : 'zones';
  const source = {list, id: original.id};
  const {plan, count} = layRow(s.plan, source, guide, {
    ...SETTINGS,
    ...settings,
  });
  expect(checkEdit(s.plan, plan)).toBeNull();
  s.plan = plan;
  return plan[list].slice(-count);
}
const centres = (s, areas) => areas.map(area => s.xy(centreOf(area)));

function street() {
  const s = site();
  s.draw(rectangle, [0, 0], [20, 12]);
  return s;
}

test('a row goes on from a stall that stands at the edge, as far as fits', () => {
  const s = street();
  const first = s.draw(stall, [2, 1]);
  const copies = repeat(s, first, edgeAt(s, first, 15, 0));
  expect(centres(s, copies)).toEqual([6, 10, 14, 18].map(x => [x, 1.5]));
  expect(
    copies.map(({id}) => objectName(intl, s.plan, {list: 'structures', id})),
  ).toEqual(['Stall 2', 'Stall 3', 'Stall 4', 'Stall 5']);
});

test('from the middle of an edge it goes both ways', () => {
  const s = street();
  const first = s.draw(stall, [9, 1]);
  const copies = repeat(s, first, edgeAt(s, first, 15, 0));
  expect(centres(s, copies).map(([x]) => x)).toEqual([13, 17, 5]);
});

test("on a far edge it starts at the nearer end, on the original's side", () => {
  const s = street();
  const first = s.draw(stall, [18, 1]);
  const guide = edgeAt(s, first, 5, 12.5);
  const settings = {count: 2, spacingM: 0.5};
  expect(centres(s, repeat(s, first, guide, settings))).toEqual([
    [18.5, 10.5],
    [15, 10.5],
  ]);
  expect(centres(s, repeat(s, first, guide, {count: 1, sideSteps: 1}))).toEqual(
    [[18.5, 13.5]],
  );
});

test('copies stand clear of a fence, and pass over what is in the way', () => {
  const s = site();
  s.draw(barrier, [0, 0], [20, 0]);
  s.draw(structure, [9, 0.5], [10, 2]);
  const first = s.draw(stall, [1.5, 1]);
  const guide = edgeAt(s, first, 15, 0);
  expect(centres(s, repeat(s, first, guide))).toEqual(
    [5.5, 13.5, 17.5].map(x => [x, 1.75]),
  );
  expect(() => repeat(s, first, guide)).toThrow('No copy fits');
});

test('a row leaves exits, gaps and corridors free', () => {
  const s = site();
  const fence = s.draw(barrier, [0, 0], [32, 0]);
  const gaps = [{id: 'gap', at: s.at(13.5, 0), widthM: 2}];
  s.plan = putRecord(s.plan, 'barriers', {...fence, gaps});
  s.draw(exit, [5.5, 0]);
  s.draw(corridor, [21.5, 1], [21.5, 20]);
  const first = s.draw(stall, [1.5, 1]);
  const copies = repeat(s, first, edgeAt(s, first, 28, 0));
  expect(centres(s, copies).map(([x]) => x)).toEqual([9.5, 17.5, 25.5, 29.5]);
});

test('an edge refuses more than fit, and a drawn line runs on', () => {
  const s = street();
  const first = s.draw(stall, [2, 1]);
  expect(() => repeat(s, first, edgeAt(s, first, 15, 0), {count: 5})).toThrow(
    'Only 4 copies fit',
  );
  const line = drawnLine(s, [0, 30], [5, 30]);
  expect(centres(s, repeat(s, first, line, {count: 3}))).toEqual(
    [1.5, 5.5, 9.5].map(x => [x, 30]),
  );
});

test('a long side lies along the line until the copies are turned', () => {
  const s = site();
  const first = s.draw(bar, [0, 0]);
  const line = drawnLine(s, [30, 0], [30, 20]);
  const along = repeat(s, first, line);
  expect(centres(s, along)).toEqual([
    [30, 4.5],
    [30, 14.5],
  ]);
  expect(along.map(({name}) => name)).toEqual(['Bar 2', 'Bar 3']);
  const across = drawnLine(s, [60, 0], [60, 8]);
  expect(centres(s, repeat(s, first, across, {quarterTurns: 1}))).toEqual([
    [60, 1.5],
    [60, 5.5],
  ]);
});

test('round a circle each copy turns, and none overlaps another', () => {
  const s = site();
  s.draw(circle, [0, 0], [20, 0]);
  const first = s.draw(stall, [0, 0]);
  for (const spacingM of [0, 1]) {
    const before = s.plan;
    const copies = repeat(s, first, edgeAt(s, first, 20, 1), {spacingM});
    const rings = copies.map(copy => zoneRings(copy, frameAt(s.at(0, 0))));
    // The inner corners lie on a circle of 17 m, which is 107 m round.
    expect(copies.length).toBeGreaterThanOrEqual(
      Math.floor(107 / (3 + spacingM)) - 2,
    );
    rings.forEach((one, i) =>
      expect(regionArea(intersection(one, rings.at(i - 1)))).toBeLessThan(0.02),
    );
    for (const corner of copies.flatMap(cornersOf)) {
      expect(trueMetres(s.at(0, 0), corner)).toBeLessThan(20.01);
    }
    s.plan = before;
  }
});

test("a zone's copies keep its crowd, its exits and its fence", () => {
  const s = site();
  const pen = {...s.draw(rectangle, [0, 0], [10, 10]), population: 50};
  s.plan = putRecord(s.plan, 'zones', pen);
  s.draw(exit, [5, -9]);
  const fence = s.draw(barrier, [0, 0], [10, 0], [10, 10], [0, 10], [0, 0]);
  s.plan = putRecord(s.plan, 'barriers', {...fence, followsZoneId: pen.id});
  const copies = repeat(s, pen, drawnLine(s, [5, 5], [40, 5]), {count: 2});
  expect(copies).toMatchObject([
    {name: 'Zone 2', population: 50},
    {name: 'Zone 3', population: 50},
  ]);
  const ids = s.plan.zones.map(({id}) => id);
  expect(s.plan.exits[0].zoneIds).toEqual(ids);
  expect(s.plan.barriers.map(one => one.followsZoneId)).toEqual(ids);
  expect(centres(s, s.plan.barriers)).toEqual([5, 16, 27].map(x => [x, 5]));
});

test('size, spacing and angle are true at any angle, anywhere on Earth', () => {
  const number = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(
      fc.tuple(number(-180, 180), number(-70, 70)),
      number(0, 360),
      number(0, 3),
      (origin, degrees, spacingM) => {
        const s = site(origin);
        const at = (x, y) => Object.values(turnPoint({x, y}, degrees));
        s.draw(polygon, at(0, 0), at(70, 0), at(70, 12), at(0, 12));
        const first = s.draw(stall, at(3, 1));
        const guide = edgeAt(s, first, ...at(40, 12));
        const copies = repeat(s, first, guide, {count: 10, spacingM});
        copies.forEach((copy, i) => {
          const {widthM, lengthM, angle} = rectangleSize(copy);
          expect([widthM, lengthM]).toEqual(
            [3, 3].map(n => expect.closeTo(n, 3)),
          );
          expect(Math.sin(((angle - degrees) * Math.PI) / 90)).toBeCloseTo(
            0,
            2,
          );
          const wanted = s.at(...at(1.5 + i * (3 + spacingM), 10.5));
          expect(trueMetres(centreOf(copy), wanted)).toBeLessThan(0.005);
        });
      },
    ),
    {seed: 5, numRuns: 40},
  );
});

test('a count or a spacing that will not do is refused', () => {
  for (const count of [0, 2.5, 501]) {
    expect(checkCount(count).message).toMatch('from 1 to 500');
  }
  expect(checkSpacing(-1).message).toMatch('0 or more');
  expect([checkCount(500), checkSpacing(0)]).toEqual([null, null]);
});
