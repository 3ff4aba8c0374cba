import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import {newExit} from '../plan/create';
import type {Barrier, Plan, Position, Zone} from '../plan/records';
import {askGapWidth} from './gap';
import {covers, nearestPlace, outlinesNear, sizeOf, zoneOver} from './nearby';
import {added, type Outcome} from './outcome';
import {heading, least, leftOf, step} from './vectors';

const m = defineMessages({
  title: {id: 'editing.exit.question', defaultMessage: 'Way out or opening?'},
  opening: {id: 'editing.exit.opening', defaultMessage: 'Opening'},
  openingDetail: {
    id: 'editing.exit.openingDetail',
    defaultMessage:
      'People pass between {first} and {second}, and still count at the real exits. Cuts a gap.',
  },
  wayOut: {id: 'editing.exit.wayOut', defaultMessage: 'Way out'},
  wayOutDetail: {
    id: 'editing.exit.wayOutDetail',
    defaultMessage: 'People who reach it have left the site. Places an exit.',
  },
});

/** An exit this near a barrier's strip is a gate in it. */
const GATE_M = 0.5;
/** How far to each side of a barrier a zone may start and still border it. */
const BESIDE_M = [0.25, 1, 2];

const holdsCrowd = (zone: Zone): boolean => zone.type !== 'stage';

/** Of zones equally near, the smallest; a stage only if there is no other. */
export function nearestZone(plan: Plan, at: Position): Zone | undefined {
  const crowds = plan.zones.filter(holdsCrowd);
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

function dividerAt(
  plan: Plan,
  at: Position,
): {barrier: Barrier; sides: [Zone, Zone]} | null {
  const frame = frameAt(at);
  for (const outline of outlinesNear(plan, ['barriers'], frame, GATE_M)) {
    const barrier = outline.object as Barrier;
    const half = barrier.thicknessM / 2;
    const place = nearestPlace(outline);
    if (!barrier.blocksFlow || place.awayM > half + GATE_M) continue;
    const zones = outlinesNear(plan, ['zones'], frame, 2 * half + 3);
    const left = leftOf(heading(...place.edge));
    for (const metres of BESIDE_M) {
      const [a, b] = [half + metres, -half - metres].map(
        offset => zoneOver(zones, step(place.at, left, offset))?.object as Zone,
      );
      if (a && b && a !== b) return {barrier, sides: [a, b]};
    }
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
  return {
    kind: 'question',
    title: m.title,
    values: {first: sides[0].name, second: sides[1].name},
    answers: [
      {
        icon: 'swap-horiz',
        label: m.opening,
        detail: m.openingDetail,
        choose: () => askGapWidth(lendExits(plan, sides), barrier, at),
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
