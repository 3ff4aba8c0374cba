import {defineMessages} from '@formatjs/intl';

import {GATE_M} from '../analysis/ground/gates';
import {IN_GAP_M} from '../analysis/paths/gaps';
import {holdsCrowd} from '../analysis/occupancy';
import {frameAt, type Frame} from '../geometry/frame';
import {distance, nearestOnSegment} from '../geometry/planar';
import {newExit} from '../plan/create';
import type {Barrier, Plan, Position, Zone} from '../plan/records';
import {askGapWidth} from './gap';
import {
  covers,
  nearestPlace,
  outlinesNear,
  sizeOf,
  zoneOver,
  type EdgePlace,
} from './nearby';
import {added, type Outcome} from './outcome';
import {gapMiddle} from './snapping';
import {heading, least, leftOf, ORIGIN, step} from '../geometry/vectors';

const m = defineMessages({
  title: {id: 'editing.exit.question', defaultMessage: 'Way out or opening?'},
  opening: {id: 'editing.exit.opening', defaultMessage: 'Opening'},
  openingDetail: {
    id: 'editing.exit.openingDetail',
    defaultMessage:
      'A gap between {first} and {second}. People pass through, and still count at the real exits.',
  },
  wayOut: {id: 'editing.exit.wayOut', defaultMessage: 'Way out'},
  wayOutDetail: {
    id: 'editing.exit.wayOutDetail',
    defaultMessage: 'People who reach it have left the site. Places an exit.',
  },
});

/** How far to each side of a barrier a zone may start and still border it. */
const BESIDE_M = [0.25, 1, 2];

/** Of zones equally near, the smallest; a stage only if there is no other. */
export function nearestZone(plan: Plan, at: Position): Zone | undefined {
  const crowds = plan.zones.filter(zone => holdsCrowd(zone.type));
  const zones = crowds.length > 0 ? crowds : plan.zones;
  const ranked = outlinesNear(
    {...plan, zones},
    ['zones'],
    frameAt(at),
    Infinity,
  )
    .map(zone => ({zone, awayM: covers(zone) ? 0 : nearestPlace(zone).awayM}))
    .sort((a, b) => a.awayM - b.awayM);
  const nearest = ranked.filter(({awayM}) => awayM < ranked[0]!.awayM + 0.01);
  return least(nearest, ({zone}) => sizeOf(zone))?.zone.object as Zone;
}

/** The two zones, if they differ, on each side of a place on a line. */
function sidesOf(
  plan: Plan,
  frame: Frame,
  {at, edge}: Omit<EdgePlace, 'awayM'>,
  halfWidthM: number,
): [Zone, Zone] | null {
  const zones = outlinesNear(plan, ['zones'], frame, 2 * halfWidthM + 3);
  const left = leftOf(heading(...edge));
  for (const metres of BESIDE_M) {
    const [a, b] = [1, -1].map(
      side =>
        zoneOver(zones, step(at, left, side * (halfWidthM + metres)))
          ?.object as Zone,
    );
    if (a && b && a !== b) return [a, b];
  }
  return null;
}

/** What parts two zones here. Without a barrier, it is a gap in one. */
function dividerAt(
  plan: Plan,
  position: Position,
): {barrier?: Barrier; sides: [Zone, Zone]} | null {
  const frame = frameAt(position);
  for (const edge of gapMiddle(plan, frame).flatMap(gap => gap.guides)) {
    const at = nearestOnSegment(ORIGIN, ...edge);
    if (edge.includes(at) || distance(ORIGIN, at) > IN_GAP_M) continue;
    const sides = sidesOf(plan, frame, {at, edge}, 0);
    if (sides) return {sides};
  }
  for (const outline of outlinesNear(plan, ['barriers'], frame, GATE_M)) {
    const barrier = outline.object as Barrier;
    const half = barrier.thicknessM / 2;
    const place = nearestPlace(outline);
    if (!barrier.blocksFlow || place.awayM > half + GATE_M) continue;
    const sides = sidesOf(plan, frame, place, half);
    if (sides) return {barrier, sides};
  }
  return null;
}

/** A zone with no exit of its own will leave by its neighbour's. */
function lendExits(plan: Plan, [a, b]: [Zone, Zone]): Plan {
  const hasExit = (zone: Zone): boolean =>
    plan.exits.some(exit => exit.zoneIds.includes(zone.id));
  if (hasExit(a) === hasExit(b)) return plan;
  const [lender, borrower] = hasExit(a) ? [a, b] : [b, a];
  const exits = plan.exits.map(exit =>
    exit.zoneIds.includes(lender.id)
      ? {...exit, zoneIds: [...exit.zoneIds, borrower.id]}
      : exit,
  );
  return {...plan, exits};
}

export function placeExit(plan: Plan, at: Position): Outcome {
  const zone = nearestZone(plan, at);
  const exit = added(plan, 'exits', newExit(plan, at, zone ? [zone.id] : []));
  const divider = dividerAt(plan, at);
  if (!divider) return exit;
  const {barrier, sides} = divider;
  const linked = lendExits(plan, sides);
  return {
    kind: 'question',
    title: m.title,
    values: {first: sides[0].name, second: sides[1].name},
    answers: [
      {
        icon: 'swap-horiz',
        label: m.opening,
        detail: m.openingDetail,
        choose: () =>
          barrier
            ? askGapWidth(linked, barrier, at)
            : {kind: 'change', plan: linked, select: null},
      },
      {
        icon: 'directions-run',
        label: m.wayOut,
        detail: m.wayOutDetail,
        choose: () => exit,
      },
    ],
  };
}
