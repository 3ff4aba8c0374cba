import {regionArea} from '../geometry/clip';
import {frameAt} from '../geometry/frame';
import {boxOf} from '../geometry/planar';
import {checkZoneShape} from '../geometry/validity';
import {zoneRings} from '../geometry/zoneRings';
import {isVehicleGate} from '../objects/exit';
import {newZone} from '../plan/create';
import {setLinks} from '../plan/exitLinks';
import type {Plan, Zone, ZoneShape} from '../plan/records';
import type {TextIntl} from '../text/formatter';
import {outlinesNear, sizeOf} from './nearby';
import {centreOf} from './objects';
import {added, type Change} from './outcome';
import {nearestZone} from './placeExit';
import {isInside} from './zoneInside';
import {freeName} from './zoneNames';

/** The exits of the smallest zone that lies round this one and has any. */
function exitsAround(plan: Plan, zone: Zone): string[] {
  const frame = frameAt(centreOf(zone));
  const rings = zoneRings(zone, frame);
  const ownM2 = regionArea(rings);
  const box = boxOf(rings[0]!);
  const reachM = Math.hypot(box.maxX - box.minX, box.maxY - box.minY);
  const larger = outlinesNear(plan, ['zones'], frame, reachM)
    .filter(other => sizeOf(other) > ownM2)
    .sort((a, b) => sizeOf(a) - sizeOf(b));
  for (const {object} of larger) {
    const exits = plan.exits.filter(exit => exit.zoneIds.includes(object.id));
    if (exits.length > 0 && isInside(object as Zone)(zone))
      return exits.map(({id}) => id);
  }
  return [];
}

/** Exits that serve no zone, and would have been linked to this one had it been drawn first. */
function exitsWaiting(plan: Plan, zone: Zone): string[] {
  const withZone = {...plan, zones: [...plan.zones, zone]};
  return plan.exits
    .filter(
      exit =>
        exit.zoneIds.length === 0 &&
        !isVehicleGate(exit) &&
        nearestZone(withZone, exit.point.coordinates) === zone,
    )
    .map(({id}) => id);
}

export function addZone(plan: Plan, shape: ZoneShape, intl: TextIntl): Change {
  const problem = checkZoneShape(shape);
  if (problem) throw problem;
  const zone = newZone(plan, freeName(plan, intl), shape);
  const exitIds = [...exitsAround(plan, zone), ...exitsWaiting(plan, zone)];
  const linked = setLinks(plan, exitIds, [zone.id], true);
  return added(linked, 'zones', zone);
}
