import {Geodesic} from 'geographiclib-geodesic';

import {between, holds, placements} from '../testing/arbitraries';
import {frameAt} from './frame';
import {distance} from './planar';

const metres = between(-35_000, 35_000);

test('a point comes back from degrees within a micrometre', () => {
  holds(500, placements, metres, metres, ({origin}, x, y) => {
    const {toPoint, toPosition} = frameAt(origin);
    const position = toPosition({x, y});
    expect(Math.abs(position[0])).toBeLessThanOrEqual(180);
    expect(distance(toPoint(position), {x, y})).toBeLessThan(1e-6);
  });
});

test('lengths are within 0.004 % of the geodesic up to 50 km out', () => {
  holds(
    500,
    placements,
    metres,
    metres,
    between(0, 7),
    ({origin}, x, y, angle) => {
      const {toPosition} = frameAt(origin);
      const a = toPosition({x, y});
      const b = toPosition({
        x: x + 100 * Math.cos(angle),
        y: y + 100 * Math.sin(angle),
      });
      const {s12} = Geodesic.WGS84.Inverse(a[1], a[0], b[1], b[0]);
      expect(Math.abs(s12 - 100)).toBeLessThan(0.004);
    },
  );
});
