import {regionArea, type Region} from '../../geometry/clip';
import type {Piece} from '../../geometry/coverage';
import {
  foreshortening,
  frameAt,
  type Frame,
  type Point,
} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {boxOf, turn, type Box} from '../../geometry/planar';
import {stripPieces} from '../../geometry/strips';
import {zoneRings} from '../../geometry/zoneRings';
import {sameItems} from '../../memo';
import {barrierRuns} from '../../objects/barrierRuns';
import {corridorPath} from '../../objects/corridorPath';
import type {Barrier, Plan, Position, ZoneShape} from '../../plan/records';
import {roundDecimal} from '../rounding';

export type Outline = {rings: Region; box: Box; isConvex: boolean};

export type ZoneOutline = Outline & {
  isStage: boolean;
  /** On the ellipsoid, rounded to 0.01 m². */
  grossM2: number;
  /** Turns an area in the frame, near this shape, into one on the ellipsoid. */
  areaScale: number;
};

export type Strip = {
  line: Point[];
  widthM: number;
  /** Together they cover the strip. They touch, and may overlap. */
  pieces: Piece[];
  box: Box;
};

/** A run of a barrier between its gaps. */
export type BarrierStrip = Strip & Pick<Barrier, 'id' | 'blocksFlow'>;
/** Along the line that `corridorPath` gives. */
export type CorridorStrip = Strip & {isEms: boolean};

/**
 * A plan's shapes in metres, in the plan's order. A shape, a list or the whole
 * that an edit left alone is the same object as before.
 */
export type SiteShapes = {
  frame: Frame;
  zones: ZoneOutline[];
  structures: Outline[];
  barriers: BarrierStrip[];
  corridors: CorridorStrip[];
};

const ORIGINS_PER_DEGREE = 50;

/** Near the plan's first point, on a grid so that few edits move it. */
function originOf(plan: Plan): Position {
  const area = plan.zones[0] ?? plan.structures[0];
  const [lng, lat] = (area?.shape === 'circle'
    ? [area.centre.lng, area.centre.lat]
    : area?.geometry.coordinates[0]?.[0]) ??
    (plan.barriers[0] ?? plan.corridors[0])?.geometry.coordinates[0] ??
    (plan.exits[0] ?? plan.congestionPoints[0])?.point.coordinates ?? [0, 0];
  const snap = (degrees: number): number =>
    Math.round(degrees * ORIGINS_PER_DEGREE) / ORIGINS_PER_DEGREE + 0;
  return [snap(lng), snap(lat)];
}

function turnsLeftOnly(ring: Point[]): boolean {
  const count = ring.length;
  for (let i = 0; i < count; i++) {
    if (turn(ring[i]!, ring[(i + 1) % count]!, ring[(i + 2) % count]!) < 0) {
      return false;
    }
  }
  return true;
}

function outlineOf(shape: ZoneShape, frame: Frame): Outline {
  const rings = zoneRings(shape, frame);
  const isConvex = rings.length === 1 && turnsLeftOnly(rings[0]!);
  return {rings, box: boxOf(rings[0]!), isConvex};
}

function zoneOutlineOf(
  shape: ZoneShape,
  isStage: boolean,
  frame: Frame,
): ZoneOutline {
  const {rings, box, isConvex} = outlineOf(shape, frame);
  const middle = {x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2};
  const areaScale = 1 / foreshortening(frame.origin, frame.toPosition(middle));
  const grossM2 = roundDecimal(regionArea(rings) * areaScale, 2);
  return {rings, box, isConvex, isStage, grossM2, areaScale};
}

export function stripOf(line: Point[], widthM: number): Strip {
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

/** Keeps the last shape that was made from some coordinates and values. */
function shapeKeeper<Shape>(): (
  coordinates: object,
  values: unknown[],
  make: () => Shape,
) => Shape {
  const kept = new WeakMap<object, {values: unknown[]; shape: Shape}>();
  return (coordinates, values, make) => {
    const known = kept.get(coordinates);
    if (known && sameItems(known.values, values)) return known.shape;
    const shape = make();
    kept.set(coordinates, {values, shape});
    return shape;
  };
}

const placeOf = (shape: ZoneShape): object =>
  shape.shape === 'circle' ? shape.centre : shape.geometry;
const radiusOf = (shape: ZoneShape): number =>
  shape.shape === 'circle' ? shape.radiusM : 0;

function shapesIn(frame: Frame): (plan: Plan) => SiteShapes {
  const keepZone = shapeKeeper<ZoneOutline>();
  const keepStructure = shapeKeeper<Outline>();
  const keepBarrier = shapeKeeper<BarrierStrip>();
  const keepCorridor = shapeKeeper<CorridorStrip>();
  let lastPlan: Plan | undefined;
  let last: SiteShapes = {
    frame,
    zones: [],
    structures: [],
    barriers: [],
    corridors: [],
  };

  function list<L extends Exclude<keyof SiteShapes, 'frame'>>(
    plan: Plan,
    name: L,
    shapesOf: (
      record: Plan[L][number],
    ) => SiteShapes[L][number] | SiteShapes[L],
  ): SiteShapes[L] {
    const isSame =
      plan[name] === lastPlan?.[name] &&
      (name !== 'corridors' || plan.standard === lastPlan.standard);
    if (isSame) return last[name];
    const shapes = (plan[name] as Plan[L][number][]).flatMap<unknown>(shapesOf);
    return sameItems(shapes, last[name])
      ? last[name]
      : (shapes as SiteShapes[L]);
  }

  return plan => {
    const next: SiteShapes = {
      frame,
      zones: list(plan, 'zones', zone => {
        const isStage = zone.type === 'stage';
        return keepZone(placeOf(zone), [radiusOf(zone), isStage], () =>
          zoneOutlineOf(zone, isStage, frame),
        );
      }),
      structures: list(plan, 'structures', structure =>
        keepStructure(placeOf(structure), [radiusOf(structure)], () =>
          outlineOf(structure, frame),
        ),
      ),
      barriers: list(plan, 'barriers', barrier => {
        const {id, thicknessM, blocksFlow} = barrier;
        return barrierRuns(barrier).map(run =>
          keepBarrier(run, [id, thicknessM, blocksFlow], () => ({
            ...stripOf(run.map(frame.toPoint), thicknessM),
            id,
            blocksFlow,
          })),
        );
      }),
      corridors: list(plan, 'corridors', corridor => {
        const {widthM, kind} = corridor;
        const {line} = corridorPath(corridor, plan.standard);
        return keepCorridor(line, [widthM, kind], () => ({
          ...stripOf(line.map(frame.toPoint), widthM),
          isEms: kind === 'ems',
        }));
      }),
    };
    lastPlan = plan;
    if (!sameItems(Object.values(next), Object.values(last))) last = next;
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
 * The zones near this one that keep any ground they share with it: a stage from
 * any other zone, and otherwise the smaller, and of equals the earlier.
 */
export function zonesOver({zones}: SiteShapes, index: number): ZoneOutline[] {
  const {box, grossM2, isStage} = zones[index]!;
  return nearby(zones, box)
    .filter(i => {
      const other = zones[i]!;
      if (other.isStage !== isStage) return other.isStage;
      return (
        other.grossM2 < grossM2 || (other.grossM2 === grossM2 && i < index)
      );
    })
    .map(i => zones[i]!);
}

/** The pieces of these strips whose boxes meet this one. */
export function piecesNear(strips: readonly Strip[], box: Box): Piece[] {
  const found: Piece[] = [];
  for (const index of nearby(strips, box)) {
    const {pieces} = strips[index]!;
    for (const piece of nearby(pieces, box)) found.push(pieces[piece]!);
  }
  return found;
}
