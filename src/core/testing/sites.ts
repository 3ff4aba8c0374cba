import {frameAt} from '../geometry/frame';
import {
  newBarrier,
  newCorridor,
  newExit,
  newPlan,
  newStructure,
  newZone,
} from '../plan/create';
import {DEFAULT_STANDARD} from '../plan/standards';

export const LONDON = [-0.1657, 51.5073];

export const rectangle = (x, y, width, length) => [
  [x, y],
  [x + width, y],
  [x + width, y + length],
  [x, y + length],
];

/**
 * A plan from records drawn in metres: each zone and structure has `rings`, each barrier and
 * corridor a `line`, each exit an `at`. Ids are "zones0", "barriers1" and so on.
 */
export function planOf(drawn, {origin = LONDON, turn = 0} = {}) {
  const frame = frameAt(origin);
  const place = ([x, y]) =>
    frame.toPosition({
      x: x * Math.cos(turn) - y * Math.sin(turn),
      y: x * Math.sin(turn) + y * Math.cos(turn),
    });
  const plan = newPlan('Test site', DEFAULT_STANDARD, 'Baseline');
  const shapeOf = rings => ({
    shape: 'polygon',
    geometry: {
      type: 'Polygon',
      coordinates: rings.map(ring => [...ring, ring[0]].map(place)),
    },
  });
  const makers = {
    zones: ({rings, ...rest}) => ({
      ...newZone(plan, 'Field', shapeOf(rings)),
      ...rest,
    }),
    structures: ({rings, ...rest}) => ({
      ...newStructure(plan, shapeOf(rings), 'stall'),
      ...rest,
    }),
    barriers: ({line, ...rest}) => ({
      ...newBarrier(plan, line.map(place)),
      ...rest,
    }),
    corridors: ({line, ...rest}) => ({
      ...newCorridor(plan, line.map(place)),
      ...rest,
    }),
    exits: ({at, ...rest}) => ({...newExit(plan, place(at), []), ...rest}),
  };
  for (const [list, records] of Object.entries(drawn)) {
    plan[list] = records.map((record, i) =>
      makers[list]({id: list + i, ...record}),
    );
  }
  return plan;
}

/** "0,0 40,0" as [[0, 0], [40, 0]]. */
export const pairs = text =>
  text.split(' ').map(pair => pair.split(',').map(Number));
