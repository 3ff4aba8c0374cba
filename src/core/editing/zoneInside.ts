import {intersection, regionArea} from '../geometry/clip';
import {frameAt} from '../geometry/frame';
import {zoneRings} from '../geometry/zoneRings';
import type {Zone} from '../plan/records';
import {centreOf} from './objects';

/** Not all of it, since a pen drawn by thumb often pokes out of its field. */
const INSIDE_SHARE = 0.5;

/** Tells whether a zone is smaller than `outer`, and lies mostly in it. */
export function isInside(outer: Zone): (zone: Zone) => boolean {
  const frame = frameAt(centreOf(outer));
  const around = zoneRings(outer, frame);
  const outerM2 = regionArea(around);
  return zone => {
    const rings = zoneRings(zone, frame);
    const ownM2 = regionArea(rings);
    return (
      ownM2 < outerM2 &&
      regionArea(intersection(rings, around)) > INSIDE_SHARE * ownM2
    );
  };
}
