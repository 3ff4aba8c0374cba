import {regionArea, type Region} from '../geometry/clip';
import type {Piece} from '../geometry/coverage';
import {
  foreshortening,
  frameAt,
  type Frame,
  type Point,
} from '../geometry/frame';
import {nearby} from '../geometry/nearby';
import {boxOf, type Box} from '../geometry/planar';
import {stripPieces} from '../geometry/strips';
import {zoneRings} from '../geometry/zoneRings';
import {sameItems} from '../memo';
import type {LineGeometry, Plan, Position, Zone} from '../plan/records';
import {roundDecimal} from './rounding';

export type ZoneOutline = {
  rings: Region;
  box: Box;
  /** On the ellipsoid, rounded to 0.01 m². */
  grossM2: number;
  /** Turns an area in the frame, near this zone, into one on the ellipsoid. */
  areaScale: number;
};

export type Strip = {
  line: Point[];
  widthM: number;
  /** Together they cover the strip. They touch, and may overlap. */
  pieces: Piece[];
  box: Box;
};

/**
 * A plan's shapes in metres, in the plan's order. A shape, a list or the whole
 * that an edit left alone is the same object as before.
 */
export type SiteShapes = {
  frame: Frame;
  zones: ZoneOutline[];
  barriers: Strip[];
  corridors: Strip[];
};

const ORIGINS_PER_DEGREE = 50;

/** Near the plan's first point, on a grid so that few edits move it. */
function originOf(plan: Plan): Position {
  const zone = plan.zones[0];
  const [lng, lat] = (zone?.shape === 'circle'
    ? [zone.centre.lng, zone.centre.lat]
    : zone?.geometry.coordinates[0]?.[0]) ??
    (plan.barriers[0] ?? plan.corridors[0])?.geometry.coordinates[0] ??
    (plan.exits[0] ?? plan.congestionPoints[0])?.point.coordinates ?? [0, 0];
  const snap = (degrees: number): number =>
    Math.round(degrees * ORIGINS_PER_DEGREE) / ORIGINS_PER_DEGREE + 0;
  return [snap(lng), snap(lat)];
}

function outlineOf(zone: Zone, frame: Frame): ZoneOutline {
  const rings = zoneRings(zone, frame);
  const box = boxOf(rings[0]!);
  const middle = {x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2};
  const areaScale = 1 / foreshortening(frame.origin, frame.toPosition(middle));
  const grossM2 = roundDecimal(regionArea(rings) * areaScale, 2);
  return {rings, box, grossM2, areaScale};
}

function stripOf(geometry: LineGeometry, widthM: number, frame: Frame): Strip {
  const line = geometry.coordinates.map(frame.toPoint);
  const box = boxOf(line);
  const pieces = stripPieces(line, widthM).map(ring => {
    const own = boxOf(ring);
    if (own.minX < box.minX) box.minX = own.minX;
    if (own.minY < box.minY) box.minY = own.minY;
    if (own.maxX > box.maxX) box.maxX = own.maxX;
    if (own.maxY > box.maxY) box.maxY = own.maxY;
    return {ring, box: own};
  });
  return {line, widthM, pieces, box};
}

function shapesIn(frame: Frame): (plan: Plan) => SiteShapes {
  const outlines = new WeakMap<object, {radiusM: number; shape: ZoneOutline}>();
  const strips = new WeakMap<LineGeometry, Strip>();
  let lastPlan: Plan | undefined;
  let last: SiteShapes = {frame, zones: [], barriers: [], corridors: []};

  function outline(zone: Zone): ZoneOutline {
    const key = zone.shape === 'circle' ? zone.centre : zone.geometry;
    const radiusM = zone.shape === 'circle' ? zone.radiusM : 0;
    const known = outlines.get(key);
    if (known?.radiusM === radiusM) return known.shape;
    const shape = outlineOf(zone, frame);
    outlines.set(key, {radiusM, shape});
    return shape;
  }

  function strip(geometry: LineGeometry, widthM: number): Strip {
    const known = strips.get(geometry);
    if (known?.widthM === widthM) return known;
    const shape = stripOf(geometry, widthM, frame);
    strips.set(geometry, shape);
    return shape;
  }

  function list<L extends 'zones' | 'barriers' | 'corridors'>(
    plan: Plan,
    name: L,
    shapeOf: (record: Plan[L][number]) => SiteShapes[L][number],
  ): SiteShapes[L] {
    if (plan[name] === lastPlan?.[name]) return last[name];
    const shapes = (plan[name] as Plan[L][number][]).map(shapeOf);
    return sameItems(shapes, last[name])
      ? last[name]
      : (shapes as SiteShapes[L]);
  }

  return plan => {
    const zones = list(plan, 'zones', outline);
    const barriers = list(plan, 'barriers', b =>
      strip(b.geometry, b.thicknessM),
    );
    const corridors = list(plan, 'corridors', c => strip(c.geometry, c.widthM));
    lastPlan = plan;
    if (
      zones !== last.zones ||
      barriers !== last.barriers ||
      corridors !== last.corridors
    ) {
      last = {frame, zones, barriers, corridors};
    }
    return last;
  };
}

export function createSiteShapes(): (plan: Plan) => SiteShapes {
  let origin: Position = [NaN, NaN];
  let shapesOf: (plan: Plan) => SiteShapes;
  return plan => {
    const next = originOf(plan);
    if (!sameItems(next, origin)) {
      origin = next;
      shapesOf = shapesIn(frameAt(origin));
    }
    return shapesOf(plan);
  };
}

/**
 * The zones that keep any ground they share with this one: the smaller, and of
 * equals the earlier. They are those near enough to share some, not all do.
 */
export function smallerZonesNear({zones}: SiteShapes, index: number): number[] {
  const {box, grossM2} = zones[index]!;
  return nearby(zones, box).filter(other => {
    const otherM2 = zones[other]!.grossM2;
    return otherM2 < grossM2 || (otherM2 === grossM2 && other < index);
  });
}

/** The pieces of these strips whose boxes meet this one. */
export function piecesNear(strips: Strip[], box: Box): Piece[] {
  const found: Piece[] = [];
  for (const index of nearby(strips, box)) {
    const {pieces} = strips[index]!;
    for (const piece of nearby(pieces, box)) found.push(pieces[piece]!);
  }
  return found;
}
