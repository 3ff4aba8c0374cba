import {frameAt} from '../../geometry/frame';
import {LONDON, pairs, planOf, rectangle} from '../../testing/sites';
import {newStructure} from '../structure';

export const place = (x, y) => frameAt(LONDON).toPosition({x, y});

export function structureAt(plan, kind, ...box) {
  const corners = rectangle(...box).map(at => place(...at));
  const geometry = {type: 'Polygon', coordinates: [[...corners, corners[0]]]};
  return newStructure(plan, {shape: 'rectangle', geometry}, kind);
}

/** A fenced square with a gap, a vehicle gate and every kind of structure. */
export function market() {
  const plan = planOf({
    zones: [
      {
        rings: [rectangle(0, 0, 60, 80)],
        name: 'Square',
        population: 900,
        seats: 2000,
        safeDensity: 1.5,
      },
    ],
    barriers: [
      {
        line: pairs('0,0 60,0 60,80 0,80 0,0'),
        gaps: [{id: 'gap', at: place(60, 40), widthM: 6}],
        followsZoneId: 'zones0',
      },
      {line: pairs('40,8 50,8'), blocksFlow: false, followsZoneId: null},
    ],
    exits: [
      {at: [30, 0], widthM: 4, zoneIds: ['zones0'], flowRatePpmPerM: 66},
      {at: [0, 40], widthM: 4, zoneIds: ['zones0']},
      {at: [30, 80], widthM: 5, use: 'vehicles'},
    ],
  });
  const [lng, lat] = place(45, 22);
  const structures = [
    ...[10, 13, 16].map(x => structureAt(plan, 'stall', x, 10, 3, 3)),
    {...structureAt(plan, 'building', 5, 50, 20, 14), name: 'Town hall'},
    newStructure(
      plan,
      {shape: 'circle', centre: {lng, lat}, radiusM: 7},
      'water',
    ),
    structureAt(plan, 'no-public', 36, 58, 22, 20),
  ];
  return {...plan, structures};
}

/** Rows of 3 m stalls, 70 to a row, with an aisle after each. */
export function withStalls(plan, count) {
  const structures = Array.from({length: count}, (_, i) =>
    structureAt(plan, 'stall', (i % 70) * 3, Math.floor(i / 70) * 6, 3, 3),
  );
  return {...plan, structures};
}
