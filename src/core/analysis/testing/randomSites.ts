import fc from 'fast-check';

import {between, gridLines, placements} from '../../testing/arbitraries';
import {planOf, rectangle} from '../../testing/sites';

const whole = (min, max, step = 1) =>
  fc.noBias(fc.integer({min: min / step, max: max / step})).map(n => n * step);
const gridPoint = fc.tuple(whole(-40, 40, 4), whole(-40, 40, 4));
const anyPoint = fc.tuple(between(-40, 40), between(-40, 40));
const size = whole(8, 40, 4);

/** Along the grid only, so every opening is either shut or metres wide. */
export const squareLines = fc
  .tuple(
    gridPoint,
    fc.array(whole(4, 48, 4), {minLength: 1, maxLength: 4}),
    whole(0, 3),
  )
  .map(([start, legs, heading]) => {
    const line = [start];
    legs.forEach((length, i) => {
      const [dx, dy] = [
        [1, 0],
        [0, 1],
        [-1, 0],
        [0, -1],
      ][(heading + i) % 4];
      line.push([line[i][0] + dx * length, line[i][1] + dy * length]);
    });
    return line;
  });

/** A fence round a rectangle, with an opening in its south side. */
const pens = fc
  .tuple(gridPoint, size, size, fc.constantFrom(0, 0.3, 0.6, 1, 1.5, 3))
  .map(([[x, y], width, length, gap]) => {
    const [a, b, c, d] = rectangle(x, y, width, length);
    return [[x + 2 + gap, y], b, c, d, a, [x + 2, y]];
  });

/** Barriers that touch, overlap, run in line, or miss each other by a hair. */
const anyLines = fc.oneof(
  squareLines,
  pens,
  gridLines(40, 8),
  fc.array(anyPoint, {minLength: 2, maxLength: 4}),
  fc
    .tuple(squareLines, fc.constantFrom(1e-5, 2e-4, 0.002, 0.25, 0.5, 0.9))
    .map(([line, off]) =>
      line.map(([x, y], i) => [x + off, y + off * (i % 2)]),
    ),
);

const zones = fc.record({
  rings: fc
    .tuple(gridPoint, size, size)
    .map(([[x, y], width, length]) => [rectangle(x, y, width, length)]),
  type: fc.constantFrom('ga', 'ga', 'ga', 'ga', 'vip', 'stage'),
  population: fc.oneof(whole(1, 3000), whole(0, 200, 50)),
});

const exits = fc.record({
  at: fc.oneof(
    gridPoint,
    anyPoint,
    fc.tuple(between(-400, 400), between(-90, 90)),
  ),
  widthM: fc.constantFrom(0.8, 2, 3, 6),
  enabled: fc.constantFrom(true, true, true, true, true, false),
  links: whole(1, 31),
});

export const sitesWith = (lines, {mostBarriers = 7, thick = true} = {}) =>
  fc
    .tuple(
      fc.array(zones, {minLength: 1, maxLength: 4}),
      fc.array(
        fc.record({
          line: lines,
          thicknessM: thick
            ? fc.constantFrom(0.5, 0.5, 0.05, 1.2)
            : fc.constant(0.5),
          blocksFlow: fc.constantFrom(true, true, true, true, true, false),
        }),
        {maxLength: mostBarriers, size: 'max'},
      ),
      fc.array(exits, {minLength: 1, maxLength: 5, size: 'max'}),
      placements,
    )
    .map(([drawnZones, barriers, drawnExits, placement]) =>
      planOf(
        {
          zones: drawnZones,
          barriers,
          exits: drawnExits.map(({links, ...exit}) => ({
            ...exit,
            zoneIds: drawnZones.flatMap((_, i) =>
              (links >> i) & 1 || links > 20 ? `zones${i}` : [],
            ),
          })),
        },
        placement,
      ),
    );

export const randomSites = sitesWith(anyLines);

/** RUNS=100 tries a hundred times as many sites, from other seeds. */
export const onSites = (numRuns, ...args) => {
  const times = 1;
  return fc.assert(fc.property(...args), {
    seed: 2026 + times,
    numRuns: numRuns * times,
    endOnFailure: true,
  });
};
