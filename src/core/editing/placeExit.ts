import {defineMessages} from '@formatjs/intl';

import {holdsCrowd} from '../analysis/occupancy';
import {frameAt} from '../geometry/frame';
import {trackOf} from '../geometry/track';
import {least} from '../geometry/vectors';
import {distinct} from '../lists';
import {sameItems} from '../memo';
import {isVehicleGate} from '../objects/exit';
import {newExit} from '../plan/create';
import {linkedExits} from '../plan/exitLinks';
import type {Barrier, Exit, Plan, Position, Zone} from '../plan/records';
import {lineOf} from './fence';
import {askGapWidth} from './gapCut';
import {gateIn} from './gate';
import {covers, nearestPlace, outlinesNear, sizeOf} from './nearby';
import {added, type Outcome} from './outcome';
import {gapNear} from './resizeGap';
import {lendExits, sidesOf, type Sides} from './sides';
import {isInside} from './zoneInside';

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

/** An exit this near a zone still serves it. */
const BESIDE_ZONE_M = 2;

function relinked(before: Plan, after: Plan, old: Exit, exit: Exit): Exit {
  const at = exit.point.coordinates;
  const from = nearestZone(before, old.point.coordinates);
  const to = nearestZone(after, at);
  if (!to || from?.id === to.id || isVehicleGate(exit)) return exit;
  const hasLeft = !outlinesNear(after, ['zones'], frameAt(at), BESIDE_ZONE_M)
    .filter(({ref}) => ref.id === from?.id)
    .some(zone => covers(zone) || nearestPlace(zone).awayM <= BESIDE_ZONE_M);
  const zoneIds = hasLeft
    ? [to.id, ...exit.zoneIds.filter(id => id !== from?.id)]
    : [...exit.zoneIds, to.id];
  return {...exit, zoneIds: distinct(zoneIds)};
}

/** An exit that is taken to another zone serves that one, and not the one that it has left. */
export function relinkMovedExits(before: Plan, after: Plan): Plan {
  if (before.exits === after.exits) return after;
  const olds = new Map(before.exits.map(exit => [exit.id, exit]));
  const exits = after.exits.map(exit => {
    const old = olds.get(exit.id);
    return old && old.point !== exit.point && old.zoneIds === exit.zoneIds
      ? relinked(before, after, old, exit)
      : exit;
  });
  return sameItems(exits, after.exits) ? after : {...after, exits};
}

/** What parts two zones here. Without a barrier, it is a gap in one. */
function dividerAt(
  plan: Plan,
  {point, widthM}: Exit,
): {barrier?: Barrier; sides: Sides} | null {
  const barriers = plan.barriers.filter(({blocksFlow}) => blocksFlow);
  const walled = {...plan, barriers};
  const gate = gateIn(walled, point.coordinates, widthM);
  const barrier = gate?.barriers[0];
  if (barrier) {
    const sides = sidesOf(plan, lineOf(barrier), gate.at, barrier.thicknessM);
    return sides && {barrier, sides};
  }
  const gap = gapNear(walled, point.coordinates);
  const sides = gap && sidesOf(plan, trackOf(gap.line), gap.at, 0);
  return sides && {sides};
}

/** The zone, and those inside it that have left by the same exits so far. */
function leavingWith(plan: Plan, zone: Zone): string[] {
  const exits = linkedExits(plan, zone.id);
  const inside = plan.zones
    .filter(one => one !== zone && sameItems(linkedExits(plan, one.id), exits))
    .filter(isInside(zone));
  return [zone, ...inside].map(({id}) => id);
}

/** As wide as the last one placed, and for the nearest zone. */
function exitAt(plan: Plan, at: Position): Exit {
  const zone = nearestZone(plan, at);
  const exit = newExit(plan, at, zone ? leavingWith(plan, zone) : []);
  const last = plan.exits.filter(other => !isVehicleGate(other)).at(-1);
  return last ? {...exit, widthM: last.widthM} : exit;
}

export function placeExit(plan: Plan, at: Position): Outcome {
  const exit = exitAt(plan, at);
  const placed = added(plan, 'exits', exit);
  const divider = dividerAt(plan, exit);
  if (!divider) return placed;
  const {barrier, sides} = divider;
  return {
    kind: 'question',
    title: m.title,
    values: {first: sides.zones[0].name, second: sides.zones[1].name},
    answers: [
      {
        icon: 'swap-horiz',
        label: m.opening,
        detail: m.openingDetail,
        choose: () =>
          barrier
            ? askGapWidth(plan, barrier, at)
            : {kind: 'change', plan: lendExits(plan, sides), select: null},
      },
      {
        icon: 'directions-run',
        label: m.wayOut,
        detail: m.wayOutDetail,
        choose: () => placed,
      },
    ],
  };
}
