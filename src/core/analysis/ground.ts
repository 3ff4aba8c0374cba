import {difference, regionArea, type Region} from '../geometry/clip';
import {coveredArea, type Piece} from '../geometry/coverage';
import {boxesMeet, nearby} from '../geometry/nearby';
import {boxOf} from '../geometry/planar';
import {roundDecimal} from './rounding';
import {sameItems} from '../memo';
import {
  piecesNear,
  smallerZonesNear,
  type SiteShapes,
  type Strip,
  type ZoneOutline,
} from './siteShapes';

/** What the map alone says of a zone's ground. The lines add up to the gross. */
export type Ground = {
  grossM2: number;
  smallerZonesM2: number;
  barriersM2: number;
  emsCorridorsM2: number;
  leftM2: number;
};

type Neighbours = {zones: ZoneOutline[]; barriers: Piece[]; lanes: Piece[]};

/** Clipper is quadratic in outlines that overlap, so those take turns. */
function withoutZones(rings: Region, zones: ZoneOutline[]): Region {
  let own = rings;
  let waiting = [...zones].sort((a, b) => b.grossM2 - a.grossM2);
  while (waiting.length > 0 && own.length > 0) {
    const later = new Set<number>();
    const now = waiting.filter(({box}, i) => {
      if (later.has(i)) return false;
      for (const other of nearby(waiting, box)) if (other > i) later.add(other);
      return true;
    });
    own = difference(
      own,
      now.flatMap(zone => zone.rings),
    );
    const box = boxOf(own.flat());
    waiting = waiting.filter(
      (zone, i) => later.has(i) && boxesMeet(zone.box, box),
    );
  }
  return own;
}

function measure(
  zone: ZoneOutline,
  {zones, barriers, lanes}: Neighbours,
): Ground {
  const {grossM2, rings, areaScale} = zone;
  const own = withoutZones(rings, zones);
  const ownArea = regionArea(own);
  const underBarriers = coveredArea(own, barriers);
  const underAny =
    lanes.length > 0 ? coveredArea(own, barriers.concat(lanes)) : underBarriers;

  // Rounding what is left, not what is taken, keeps errors from adding up.
  const left = (area: number, atMost: number): number =>
    Math.min(atMost, Math.max(0, roundDecimal(area * areaScale, 2)));
  const afterZones = left(ownArea, grossM2);
  const afterBarriers = left(ownArea - underBarriers, afterZones);
  const leftM2 = left(ownArea - underAny, afterBarriers);
  return {
    grossM2,
    smallerZonesM2: roundDecimal(grossM2 - afterZones, 2),
    barriersM2: roundDecimal(afterZones - afterBarriers, 2),
    emsCorridorsM2: roundDecimal(afterBarriers - leftM2, 2),
    leftM2,
  };
}

const measured = new WeakMap<ZoneOutline, Neighbours & {ground: Ground}>();

/** Measured again only when the zone or something near it has changed. */
export function groundOf(
  shapes: SiteShapes,
  emsStrips: Strip[],
  index: number,
): Ground {
  const zone = shapes.zones[index]!;
  const zones = smallerZonesNear(shapes, index).map(i => shapes.zones[i]!);
  const barriers = piecesNear(shapes.barriers, zone.box);
  const lanes = piecesNear(emsStrips, zone.box);
  const known = measured.get(zone);
  if (
    known &&
    sameItems(known.zones, zones) &&
    sameItems(known.barriers, barriers) &&
    sameItems(known.lanes, lanes)
  ) {
    return known.ground;
  }
  const ground = measure(zone, {zones, barriers, lanes});
  measured.set(zone, {zones, barriers, lanes, ground});
  return ground;
}
