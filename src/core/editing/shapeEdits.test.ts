import fc from 'fast-check';

import {addCorner, moveCorner, removeCorner, setEdgeLength} from './corners';
import {duplicateObject} from './duplicate';
import {centreOf, cornersOf} from './objects';
import {edgesOf} from './paths';
import {rectangleSize, resizeRectangle} from './rectangle';
import {site, trueMetres} from './testing/site';
import {barrier} from './tools/barrier';
import {circle} from './tools/circle';
import {exit} from './tools/exit';
import {polygon} from './tools/polygon';
import {rectangle} from './tools/rectangle';
import {moveObject, turnObject} from './transform';

const number = (min, max) => fc.double({min, max, noNaN: true});
const anywhere = fc.tuple(number(-180, 180), number(-84, 84));
const sides = object =>
  edgesOf({corners: cornersOf(object), closed: true}).map(edge =>
    trueMetres(...edge),
  );
const corner = index => ({path: 0, index});
const about = values => values.map(value => expect.closeTo(value, 2));

test('a typed width, length and angle are exact anywhere on Earth', () => {
  const size = number(2, 900);
  const sign = fc.constantFrom(-1, 1);
  fc.assert(
    fc.property(
      anywhere,
      size,
      size,
      fc.nat(179),
      sign,
      sign,
      (origin, widthM, lengthM, angle, east, north) => {
        const drawn = site(origin).draw(
          rectangle,
          [0, 0],
          [9 * east, 7 * north],
        );
        const zone = resizeRectangle(drawn, {widthM, lengthM, angle});
        expect(sides(zone)).toEqual(about([widthM, lengthM, widthM, lengthM]));
        // Meridians close in on each other across a large shape near a pole.
        const off = Math.abs(rectangleSize(zone).angle - angle);
        expect(Math.min(off, 180 - off)).toBeLessThan(0.15);
      },
    ),
    {seed: 1},
  );
});

test('moving and turning keep every side', () => {
  fc.assert(
    fc.property(anywhere, anywhere, number(-360, 360), (from, to, degrees) => {
      const zone = site(from).draw(polygon, [0, 0], [30, 0], [0, 40]);
      const after = turnObject(moveObject(zone, from, to), degrees);
      expect(sides(after)).toEqual(about([30, 50, 40]));
    }),
    {seed: 2},
  );
});

test('a turn is clockwise, about the centre', () => {
  const s = site();
  const line = turnObject(s.draw(barrier, [0, -5], [0, 5]), 90);
  expect(cornersOf(line).map(s.xy)).toEqual([
    [-5, 0],
    [5, 0],
  ]);
});

test('a turned rectangle stays one when any corner is dragged', () => {
  const s = site();
  const zone = turnObject(s.draw(rectangle, [0, 0], [20, 50]), 30);
  for (const index of [0, 1, 2, 3]) {
    const after = moveCorner(zone, corner(index), s.at(70, 90));
    const opposite = (index + 2) % 4;
    expect(rectangleSize(after).angle).toBeCloseTo(30, 1);
    expect(s.xy(cornersOf(after)[index])).toEqual(about([70, 90]));
    expect(s.xy(cornersOf(after)[opposite])).toEqual(
      about(s.xy(cornersOf(zone)[opposite])),
    );
  }
});

test('a file\'s "rectangle" that is not square is edited as a polygon', () => {
  const s = site();
  const askew = s.draw(polygon, [0, 0], [20, 0], [30, 20], [10, 20]);
  const zone = {...askew, shape: 'rectangle'};
  expect(rectangleSize(zone)).toBeNull();
  expect(moveCorner(zone, corner(2), s.at(40, 40)).shape).toBe('polygon');
});

test('a typed length slides the far corner, and sets a radius', () => {
  const s = site();
  const zone = s.draw(polygon, [0, 0], [30, 0], [0, 40]);
  const after = setEdgeLength(zone, corner(1), 25);
  expect(cornersOf(after).map(s.xy)).toEqual([
    [0, 0],
    [30, 0],
    [15, 20],
  ]);
  const round = s.draw(circle, [0, 0], [3, 4]);
  expect(round.radiusM).toBeCloseTo(5, 5);
  expect(setEdgeLength(round, corner(0), 12).radiusM).toBe(12);
});

test('a closed fence stays closed when its first corner moves or goes', () => {
  const s = site();
  const fence = s.draw(barrier, [0, 0], [9, 0], [9, 9], [0, 9], [0, 0]);
  for (const {geometry} of [
    moveCorner(fence, corner(0), s.at(-1, -1)),
    removeCorner(fence, corner(0)),
  ]) {
    expect(geometry.coordinates.at(-1)).toEqual(geometry.coordinates[0]);
  }
});

test('a corner can be added, but the last three cannot be removed', () => {
  const s = site();
  const zone = s.draw(polygon, [0, 0], [30, 0], [0, 40]);
  const four = addCorner(zone, corner(2), s.at(-5, 20));
  expect(s.xy(cornersOf(four)[3])).toEqual([-5, 20]);
  expect(removeCorner(four, corner(3))).toEqual(zone);
  expect(() => removeCorner(zone, corner(0))).toThrow('at least 3 points');
});

test("a zone's copy lies beside it and keeps its exits", () => {
  const s = site();
  const zone = s.draw(rectangle, [0, 0], [20, 10]);
  s.draw(exit, [0, 5]);
  const copy = s.apply(duplicateObject(s.plan, 'zones', zone, 4));
  expect(copy.name).toBe('Zone 2');
  expect(s.xy(centreOf(copy))).toEqual([32, 5]);
  expect(s.plan.exits[0].zoneIds).toEqual([zone.id, copy.id]);
});

test('typing any edge of an L keeps every right angle, however it is turned', () => {
  fc.assert(
    fc.property(
      fc.nat(5),
      number(0, 360),
      number(1, 8),
      (index, degrees, byM) => {
        const s = site();
        const drawn = s.draw(
          polygon,
          [0, 0],
          [30, 0],
          [30, 10],
          [10, 10],
          [10, 30],
          [0, 30],
        );
        const zone = turnObject(drawn, degrees);
        const metres = sides(zone)[index] + byM;
        const after = setEdgeLength(zone, corner(index), metres);
        const lengths = sides(after);
        expect(lengths[index]).toBeCloseTo(metres, 3);
        cornersOf(after).forEach((at, i, all) =>
          expect(trueMetres(at, all[(i + 2) % 6])).toBeCloseTo(
            Math.hypot(lengths[i], lengths[(i + 1) % 6]),
            3,
          ),
        );
      },
    ),
    {seed: 3},
  );
});

test('a typed edge carries a whole side, with a corner on it or at the end of a line', () => {
  const s = site();
  const typed = object =>
    cornersOf(setEdgeLength(object, corner(0), 25))
      .map(s.xy)
      .join(' ');
  expect(
    typed(s.draw(polygon, [0, 0], [20, 0], [20, 5], [20, 9], [0, 9])),
  ).toBe('0,0 25,0 25,5 25,9 0,9');
  expect(typed(s.draw(barrier, [0, 0], [20, 0], [20, 9]))).toBe(
    '0,0 25,0 25,9',
  );
});
