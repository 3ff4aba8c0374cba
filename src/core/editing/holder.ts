import {GATE_M} from '../analysis/ground/gates';
import {frameAt} from '../geometry/frame';
import {ON_LINE_M, placeOn, type Track} from '../geometry/track';
import {least} from '../geometry/vectors';
import type {
  Barrier,
  CongestionPoint,
  Exit,
  ObjectRef,
  Plan,
  Position,
  Zone,
} from '../plan/records';
import {followedZone, lineOf, outlineOf, stretchOn} from './fence';
import {gapsNear} from './gap';
import {outlinesNear} from './nearby';

/** What an exit or a congestion point stands on, and so moves with. */
export type Holder = Barrier | Zone;

export const trackOfHolder = (holder: Holder): Track =>
  'thicknessM' in holder ? lineOf(holder) : outlineOf(holder);

/** Whether a place is within a gate's reach of the holder's line, gaps included, and not past its end. */
export function isBeside(holder: Holder, at: Position): boolean {
  const track = trackOfHolder(holder);
  const {stationM, offM} = placeOn(track, at);
  const isPastEnd =
    !track.closed && (stationM <= 0 || stationM >= track.lengthM);
  const halfM = 'thicknessM' in holder ? holder.thicknessM / 2 : 0;
  return offM <= (isPastEnd ? 0 : halfM + GATE_M) + ON_LINE_M / 10;
}

/** The barrier that it stands in, or else the outline of a zone that it serves. */
export function holderOf(
  plan: Plan,
  object: Exit | CongestionPoint,
): Holder | undefined {
  const at = object.point.coordinates;
  const zoneIds = 'zoneIds' in object ? object.zoneIds : [];
  const beside = (list: 'barriers' | 'zones'): Holder[] =>
    outlinesNear(plan, [list], frameAt(at), GATE_M)
      .map(outline => outline.object as Holder)
      .filter(holder => isBeside(holder, at));

  // Where fences are doubled, a gate stays with the zone that it was placed for.
  const barrier = least(
    beside('barriers') as Barrier[],
    one =>
      placeOn(lineOf(one), at).offM +
      (zoneIds[0] && followedZone(plan, one)?.id === zoneIds[0]
        ? 0
        : ON_LINE_M),
  );
  if (barrier) return barrier;
  const [gap] = gapsNear(plan, at, GATE_M);
  if (gap) return followedZone(plan, gap.barrier);
  return least(beside('zones'), ({id}) =>
    zoneIds.includes(id) ? zoneIds.indexOf(id) : Infinity,
  );
}

/** The fences that follow these zones, and their gates. */
export function fencingOf(plan: Plan, zoneIds: string[]): ObjectRef[] {
  const zones = plan.zones.filter(({id}) => zoneIds.includes(id));
  const fences = plan.barriers.filter(
    barrier =>
      zones.some(zone => stretchOn(zone, barrier)) &&
      zones.includes(followedZone(plan, barrier)!),
  );
  const gates = plan.exits.filter(
    exit =>
      fences.some(fence => isBeside(fence, exit.point.coordinates)) &&
      fences.includes(holderOf(plan, exit) as Barrier),
  );
  return [
    ...fences.map(({id}): ObjectRef => ({list: 'barriers', id})),
    ...gates.map(({id}): ObjectRef => ({list: 'exits', id})),
  ];
}
