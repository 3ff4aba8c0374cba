import Flatbush from 'flatbush';

import {nearestZone} from '../../editing/placeExit';
import {frameAt} from '../../geometry/frame';
import {boxOf} from '../../geometry/planar';
import {zonePositions, zoneRings} from '../../geometry/zoneRings';
import type {Plan, Position, Zone} from '../../plan/records';

const CANDIDATES = 12;

/** The editor's choice of zone for a new exit, quick for thousands of exits. */
export function nearestZoneFinder(
  plan: Plan,
): (at: Position) => Zone | undefined {
  const {zones} = plan;
  if (zones.length <= CANDIDATES) return at => nearestZone(plan, at);

  const frame = frameAt(zonePositions(zones[0]!)[0]![0]!);
  const index = new Flatbush(zones.length);
  for (const zone of zones) {
    const box = boxOf(zoneRings(zone, frame)[0]!);
    index.add(box.minX, box.minY, box.maxX, box.maxY);
  }
  index.finish();

  return at => {
    const {x, y} = frame.toPoint(at);
    const near = index.neighbors(x, y, CANDIDATES).map(i => zones[i]!);
    return nearestZone({...plan, zones: near}, at);
  };
}
