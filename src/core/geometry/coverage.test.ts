import fc from 'fast-check';

import {between, gridLines, holds, stars} from '../testing/arbitraries';
import {rectangle} from '../testing/sites';
import {intersection, regionArea} from './clip';
import {coveredArea} from './coverage';
import {boxOf} from './planar';
import {stripPieces} from './strips';

const points = line => line.map(([x, y]) => ({x, y}));
const boxed = ring => ({ring, box: boxOf(ring)});

test('the covered area is what Clipper finds, however strips touch or pile up', () => {
  const outlines = fc.oneof(
    stars(20),
    fc.constant(rectangle(-10, -10, 20, 20)),
  );
  const strips = fc.array(
    fc.tuple(gridLines(15, 5), fc.constantFrom(0.5, 5, 10)),
    {maxLength: 6},
  );
  holds(100, outlines, strips, (outline, lines) => {
    const region = [points(outline), points(rectangle(-2, -2, 4, 4)).reverse()];
    const rings = lines.flatMap(([line, widthM]) =>
      stripPieces(points(line), widthM),
    );
    expect(coveredArea(region, rings.map(boxed))).toBeCloseTo(
      regionArea(intersection(region, rings)),
      3,
    );
  });
});

test('many strips spread over a zone cover what Clipper finds', () => {
  const place = between(-100, 100);
  const strips = fc.array(fc.tuple(place, place, gridLines(10, 5)), {
    minLength: 30,
    maxLength: 60,
  });
  holds(15, stars(100), strips, (outline, lines) => {
    const region = [
      points(outline),
      points(rectangle(-9, -9, 18, 18)).reverse(),
    ];
    const rings = lines.flatMap(([dx, dy, line]) =>
      stripPieces(points(line.map(([x, y]) => [x + dx, y + dy])), 2),
    );
    expect(coveredArea(region, rings.map(boxed))).toBeCloseTo(
      regionArea(intersection(region, rings)),
      2,
    );
  });
});

test('a hundred copies of one strip cover it once', () => {
  const pieces = Array(100).fill(boxed(points(rectangle(-5, 2, 30, 1))));
  expect(coveredArea([points(rectangle(0, 0, 10, 10))], pieces)).toBeCloseTo(
    10,
    6,
  );
});
