import fc from 'fast-check';

/** Evenly spread, where `fc.double` crowds round zero. */
export const between = (min, max) =>
  fc
    .noBias(fc.integer({min: 0, max: 1e6}))
    .map(n => min + ((max - min) * n) / 1e6);

/** Anywhere on Earth, at any angle. */
export const placements = fc.record({
  origin: fc.tuple(
    fc.oneof(between(-180, 180), fc.constantFrom(180, -179.9999)),
    fc.oneof(between(-90, 90), fc.constantFrom(0, 89.9999, -90)),
  ),
  turn: fc.oneof(between(0, 2 * Math.PI), fc.constant(0)),
});

/** A ring round [0, 0] that never crosses itself, and is seldom convex. */
export const stars = radius =>
  fc
    .array(between(radius / 4, radius), {minLength: 4, maxLength: 12})
    .map(radii =>
      radii.map((r, i) => {
        const angle = (2 * Math.PI * i) / radii.length;
        return [r * Math.cos(angle), r * Math.sin(angle)];
      }),
    );

/** On a coarse grid, so that lines often touch, overlap and run in line. */
export const gridLines = (reach, step) => {
  const coordinate = fc
    .integer({min: -reach / step, max: reach / step})
    .map(n => n * step);
  return fc
    .array(fc.tuple(coordinate, coordinate), {minLength: 2, maxLength: 5})
    .filter(line => String(line[0]) !== String(line[1]));
};

export const holds = (numRuns, ...args) =>
  fc.assert(fc.property(...args), {seed: 2027, numRuns});
