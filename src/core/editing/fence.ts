import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import {
  ON_LINE_M,
  stretchUnder,
  trackOf,
  type Stretch,
  type Track,
} from '../geometry/track';
import {least} from '../geometry/vectors';
import {sumOf} from '../lists';
import {createMemo} from '../memo';
import {coverOf} from '../objects/footprint';
import {newBarrier} from '../plan/create';
import {updateRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {Barrier, Plan, Zone} from '../plan/records';
import {endsOf, facingEnd} from './barrierEnds';
import {outlinesNear} from './nearby';
import type {MapObject} from './objects';
import {added, type Change} from './outcome';

const m = defineMessages({
  fenced: {
    id: 'editing.alreadyFenced',
    defaultMessage: 'This zone already has a fence all round',
  },
});

export const lineOf = ({geometry}: Barrier): Track =>
  trackOf(geometry.coordinates);

export const outlineOf = (zone: Zone): Track =>
  trackOf(coverOf({form: 'area', shape: zone}).lines[0]!);

/** The stretch of the zone's outline that the barrier lies on, if all of it does. */
export const stretchOn = (zone: Zone, barrier: Barrier): Stretch | null =>
  stretchUnder(outlineOf(zone), lineOf(barrier));

const known = createMemo<Barrier[]>();

/** A zone's sheet asks at every key, and only the zone's shape matters. */
const barriersOn = ({barriers}: Plan, zone: Zone): Barrier[] =>
  known.get(
    zone.shape === 'circle'
      ? [barriers, zone.centre, zone.radiusM]
      : [barriers, zone.geometry],
    () => barriers.filter(barrier => stretchOn(zone, barrier)),
  );

/** The zone whose outline it lies on. Of several, its own, or else the one that is fenced most fully. */
export function zoneUnder(plan: Plan, barrier: Barrier): Zone | undefined {
  const frame = frameAt(barrier.geometry.coordinates[0]!);
  const zones = outlinesNear(plan, ['zones'], frame, ON_LINE_M)
    .map(({object}) => object as Zone)
    .filter(zone => stretchOn(zone, barrier));
  if (zones.length < 2) return zones[0];
  const fencedShare = (zone: Zone): number =>
    sumOf(barriersOn(plan, zone), other =>
      other.followsZoneId ? 0 : lineOf(other).lengthM,
    ) / outlineOf(zone).lengthM;
  return (
    zones.find(({id}) => id === barrier.followsZoneId) ??
    least(zones, zone => -fencedShare(zone))
  );
}

/** A barrier that names no zone, as in version 1, follows the outline that it lies on. */
export function followedZone(plan: Plan, barrier: Barrier): Zone | undefined {
  const {followsZoneId} = barrier;
  if (followsZoneId === null) return undefined;
  const zone = zoneUnder(plan, barrier);
  return !followsZoneId || zone?.id === followsZoneId ? zone : undefined;
}

/** A fence all round the zone that it follows is shaped through that zone. */
export const takesZonesShape = (object: MapObject): boolean =>
  'thicknessM' in object && !!object.followsZoneId && lineOf(object).closed;

export function setFollowing(plan: Plan, fence: Barrier, isOn: boolean): Plan {
  const followsZoneId = (isOn && zoneUnder(plan, fence)?.id) || null;
  return updateRecord(plan, 'barriers', fence.id, {followsZoneId});
}

/** All round, but for gaps. */
export function isFenced(plan: Plan, zone: Zone): boolean {
  const fences = barriersOn(plan, zone);
  const aroundM = sumOf(fences, fence => lineOf(fence).lengthM);
  const ends = fences.flatMap(endsOf);
  return (
    fences.some(fence => lineOf(fence).closed) ||
    (aroundM > outlineOf(zone).lengthM / 2 &&
      ends.every(end => facingEnd({...plan, barriers: fences}, end)))
  );
}

export function fenceZone(plan: Plan, zone: Zone): Change {
  if (isFenced(plan, zone)) throw new PlanProblem(m.fenced);
  return added(plan, 'barriers', {
    ...newBarrier(plan, outlineOf(zone).coordinates),
    followsZoneId: zone.id,
  });
}
