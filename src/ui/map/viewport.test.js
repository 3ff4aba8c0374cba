import fc from 'fast-check';
import {Geodesic} from 'geographiclib-geodesic';

import {cameraFitting, cameraRevealing} from './camera/framing';
import {scaleFor} from './scale';
import {createViewport, MAX_ZOOM} from './viewport';

const PHONE = {width: 390, height: 844};
const INSETS = {top: 120, right: 0, bottom: 300, left: 0};
const SEEDED = {seed: 4, numRuns: 200};
const number = (min, max) => fc.double({min, max, noNaN: true});
const centres = fc.tuple(
  fc.oneof(number(-180, 180), fc.constant(180)),
  number(-80, 80),
);
const pixels = fc.record({x: number(0, 390), y: number(0, 844)});
const metresBetween = (a, b) =>
  Geodesic.WGS84.Inverse(a[1], a[0], b[1], b[0]).s12;

test('a pixel goes to the ground and back, anywhere and at any zoom', () => {
  fc.assert(
    fc.property(centres, number(6, MAX_ZOOM), pixels, (centre, zoom, point) => {
      const view = createViewport({centre, zoom}, PHONE);
      const position = view.toPosition(point);
      expect(Math.abs(position[0])).toBeLessThanOrEqual(180);
      expect(view.toScreen(position).x).toBeCloseTo(point.x, 3);
      expect(view.toScreen(position).y).toBeCloseTo(point.y, 3);
    }),
    SEEDED,
  );
});

test('the scale bar is as long as it says, within 0.01 % of GeographicLib', () => {
  const METRES = {m: 1, km: 1000, ft: 0.3048, mi: 1609.344};
  const units = fc.constantFrom('metric', 'imperial');
  fc.assert(
    fc.property(
      centres,
      number(10, MAX_ZOOM),
      units,
      (centre, zoom, system) => {
        const view = createViewport({centre, zoom}, PHONE);
        const {amount, symbol, pixels} = scaleFor(view.metresPerPixel, system);
        const end = view.toPosition({x: 195 + pixels, y: 422});
        expect(
          metresBetween(centre, end) / (amount * METRES[symbol]),
        ).toBeCloseTo(1, 4);
        expect(pixels).toBeGreaterThan(40);
        expect(pixels).toBeLessThanOrEqual(110);
      },
    ),
    SEEDED,
  );
});

test('at the closest zoom 10 cm is over five pixels, even at the equator', () => {
  const view = createViewport({centre: [0, 0], zoom: 99}, PHONE);
  expect(0.1 / view.metresPerPixel).toBeGreaterThan(5);
});

test('a fitted site is clear of the insets, also across the 180th meridian', () => {
  const before = createViewport({centre: [0, 0], zoom: 5}, PHONE, INSETS);
  fc.assert(
    fc.property(
      centres,
      number(12, 19),
      fc.array(pixels, {minLength: 1}),
      (centre, zoom, points) => {
        const site = points.map(
          createViewport({centre, zoom}, PHONE).toPosition,
        );
        const after = createViewport(
          cameraFitting(site, before),
          PHONE,
          INSETS,
        );
        expect(after.zoom).toBeGreaterThan(zoom - 1.3);
        for (const {x, y} of site.map(after.toScreen)) {
          expect(Math.abs(x - after.focus.x)).toBeLessThan(195 - 31);
          expect(Math.abs(y - after.focus.y)).toBeLessThan(212 - 31);
        }
      },
    ),
    SEEDED,
  );
});

test('revealing moves only what is covered, and only as far as it must', () => {
  const view = createViewport({centre: [10, 50], zoom: 18}, PHONE, INSETS);
  expect(cameraRevealing([view.toPosition({x: 100, y: 300})], view)).toBeNull();

  const covered = view.toPosition({x: 100, y: 700});
  const after = createViewport(cameraRevealing([covered], view), PHONE);
  expect(after.zoom).toBe(18);
  expect(after.toScreen(covered).x).toBeCloseTo(100);
  expect(after.toScreen(covered).y).toBeCloseTo(844 - 300 - 32);
});

test('a map that is covered all over reveals nothing, rather than zoom far out', () => {
  const view = createViewport({centre: [10, 50], zoom: 18}, PHONE, {
    ...INSETS,
    right: 412,
  });
  const site = [
    {x: 0, y: 0},
    {x: 300, y: 700},
  ].map(view.toPosition);
  expect(cameraRevealing(site, view)).toBeNull();
});
