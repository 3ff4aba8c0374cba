import {Clipper, EndType, JoinType} from 'clipper2-ts';
import fc from 'fast-check';

import {between, gridLines, holds} from '../testing/arbitraries';
import {pairs} from '../testing/sites';
import {regionArea, union} from './clip';
import {turn} from './planar';
import {stripOutline, stripPieces} from './strips';

const points = line => line.map(([x, y]) => ({x, y}));
const areaOf = (line, widthM) => regionArea(stripOutline(points(line), widthM));

test.each([
  ['flat ends', '0,0 10,0', 20],
  ['a point in line, and a doubled one', '0,0 4,0 4,0 10,0', 20],
  ['a mitred bend', '0,0 10,0 10,10', 40],
  ['a bend into a leg shorter than the strip is wide', '0,0 10,0 10,0.5', 21.5],
  ['a ring, mitred where it closes', '0,0 10,0 10,10 0,10 0,0', 80],
  ['a line drawn there and back', '0,0 10,0 0,0', 20],
  ['a line that crosses itself', '0,0 20,0 20,10 10,10 10,-10', 116],
  ['a single point', '3,3 3,3', 0],
])('a 2 m strip with %s', (_, line, area) => {
  expect(areaOf(pairs(line), 2)).toBeCloseTo(area, 4);
});

test('a sharp mitre stops five half-widths from its bend', () => {
  const corners = stripOutline(points(pairs('0,1 20,0 0,-1')), 2).flat();
  expect(Math.max(...corners.map(({x}) => x))).toBeCloseTo(25, 4);
});

test('every piece is convex and anticlockwise', () => {
  holds(300, gridLines(4, 1), between(0.1, 6), (line, widthM) => {
    const turns = stripPieces(points(line), widthM).flatMap(ring =>
      ring.map((at, i) => turn(ring.at(i - 2), ring.at(i - 1), at)),
    );
    expect(Math.min(...turns)).toBeGreaterThan(-1e-9);
  });
});

test('an outline holds the ground of its pieces, however the line winds', () => {
  holds(500, gridLines(6, 1), between(0.1, 6), (line, widthM) => {
    const pieces = union(stripPieces(points(line), widthM));
    expect(areaOf(line, widthM)).toBeCloseTo(regionArea(pieces), 3);
  });
});

test("a strip has the area of Clipper's own offset", () => {
  const heights = fc.array(between(-15, 15), {minLength: 2, maxLength: 8});
  holds(100, heights, between(0.1, 4), (ys, widthM) => {
    const line = ys.map((y, i) => [10 * i, y]);
    const offset = Clipper.inflatePathsD(
      [points(line)],
      widthM / 2,
      JoinType.Miter,
      EndType.Butt,
      5,
      5,
    );
    expect(areaOf(line, widthM)).toBeCloseTo(Clipper.areaPathsD(offset), 1);
  });
});
