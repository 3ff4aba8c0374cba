import {difference, regionArea, type Region} from '../../geometry/clip';
import {coveredArea, type Piece} from '../../geometry/coverage';
import {boxesMeet, itemsNear, nearby} from '../../geometry/nearby';
import {boxOf, type Box} from '../../geometry/planar';
import {sameItems} from '../../memo';
import {roundDecimal} from '../rounding';
import {
  piecesNear,
  zonesOver,
  type Outline,
  type SiteShapes,
  type ZoneOutline,
} from './shapes';

export type Area = {rings: Region; box: Box};

/** What takes ground from a zone. Where two do, the earlier counts. */
const TAKERS = [
  'smallerZonesM2',
  'stagesM2',
  'structuresM2',
  'barriersM2',
  'emsCorridorsM2',
] as const;
export type Taken = Record<(typeof TAKERS)[number], number>;

/** What the map alone says of a zone's ground. The lines add up to the gross. */
export type Ground = {grossM2: number; taken: Taken; leftM2: number};

type Neighbours = Record<keyof Taken, (Outline | Piece)[]>;

/** Cutting by a shape costs a pass for each corner, so past this Clipper is quicker. */
const MOST_CUTTING_CORNERS = 64;

/** Clipper is quadratic in outlines that overlap, so those take turns. */
export function withoutAreas(rings: Region, outlines: Area[]): Region {
  let own = rings;
  let waiting = [...outlines].sort(
    (a, b) => regionArea(b.rings) - regionArea(a.rings),
  );
  while (waiting.length > 0 && own.length > 0) {
    const later = new Set<number>();
    const now = waiting.filter(({box}, i) => {
      if (later.has(i)) return false;
      for (const other of nearby(waiting, box)) if (other > i) later.add(other);
      return true;
    });
    own = difference(
      own,
      now.flatMap(outline => outline.rings),
    );
    const box = boxOf(own.flat());
    waiting = waiting.filter(
      (outline, i) => later.has(i) && boxesMeet(outline.box, box),
    );
  }
  return own;
}

function measure(zone: ZoneOutline, neighbours: Neighbours): Ground {
  const {grossM2, areaScale} = zone;
  const taken = {} as Taken;
  const pieces: Piece[] = [];
  let region = zone.rings;
  let leftM2 = grossM2;
  for (const name of TAKERS) {
    taken[name] = 0;
    if (neighbours[name].length === 0) continue;
    const awkward: Outline[] = [];
    for (const shape of neighbours[name]) {
      if ('ring' in shape) {
        pieces.push(shape);
      } else if (
        shape.isConvex &&
        shape.rings[0]!.length <= MOST_CUTTING_CORNERS
      ) {
        pieces.push({ring: shape.rings[0]!, box: shape.box});
      } else {
        awkward.push(shape);
      }
    }
    if (awkward.length > 0) region = withoutAreas(region, awkward);
    const area = regionArea(region) - coveredArea(region, pieces);
    // Rounding what is left, not what is taken, keeps errors from adding up.
    const nowM2 = Math.max(0, roundDecimal(area * areaScale, 2));
    taken[name] = roundDecimal(Math.max(0, leftM2 - nowM2), 2);
    leftM2 = Math.min(leftM2, nowM2);
  }
  return {grossM2, taken, leftM2};
}

const measured = new WeakMap<Outline, {near: Neighbours; ground: Ground}>();

/** Measured again only when the zone or something near it has changed. */
export function groundOf(shapes: SiteShapes, index: number): Ground {
  const zone = shapes.zones[index]!;
  const over = zonesOver(shapes, index);
  const emsStrips = itemsNear(shapes.corridors, zone.box).filter(
    ({isEms}) => isEms,
  );
  const near: Neighbours = {
    smallerZonesM2: over.filter(({isStage}) => !isStage),
    stagesM2: over.filter(({isStage}) => isStage),
    structuresM2: itemsNear(shapes.structures, zone.box),
    barriersM2: piecesNear(shapes.barriers, zone.box),
    emsCorridorsM2: piecesNear(emsStrips, zone.box),
  };
  const known = measured.get(zone);
  if (known && TAKERS.every(name => sameItems(known.near[name], near[name]))) {
    return known.ground;
  }
  const ground = measure(zone, near);
  measured.set(zone, {near, ground});
  return ground;
}
