import {frameAt, type Frame} from '../geometry/frame';
import {distance} from '../geometry/planar';
import {kindOf, OBJECT_LISTS} from '../objects/registry';
import type {Exit, ObjectList, Plan, Position} from '../plan/records';
import {gapsNear} from './gap';
import {gateIn} from './gate';
import {nearestPlace, outlinesNear, type Outline} from './nearby';
import {isCircle} from './objects';
import {edgesOf} from './paths';
import {squarePlaces, type Candidate, type Leg} from './rightAngles';
import {least, ORIGIN} from '../geometry/vectors';

export type SnapKind =
  'corner' | 'edge' | 'right-angle' | 'gap' | 'gate' | 'corridor';

export type Snap = {
  at: Position;
  /** Null when nothing was in reach. */
  kind: SnapKind | null;
  /** Lines that show what the point is held to. */
  guides: [Position, Position][];
};

/** An outline holds to everything, a lane to openings and lanes first, a gate to edges, a pinch to openings alone. */
export type SnapTarget = 'outline' | 'lane' | 'gate' | 'pinch';

export type SnapOptions = {
  reachM: number;
  target: SnapTarget;
  /** The object that is being dragged. */
  ignoreId?: string;
  /** The edges that lead up to the point, for right angles. */
  legs?: Leg[];
};

const LINED = OBJECT_LISTS.filter(
  list => kindOf(list).gis.shapeType !== 'Point',
);

export const unsnapped = (at: Position): Snap => ({at, kind: null, guides: []});

function corners(outlines: Outline[]): Candidate[] {
  return outlines
    .filter(({object}) => !isCircle(object))
    .flatMap(({paths}) => paths.flatMap(path => path.corners))
    .map(at => ({at, guides: []}));
}

function edges(outlines: Outline[]): Candidate[] {
  return outlines
    .map(outline => nearestPlace(outline))
    .map(({at, edge}) => ({at, guides: [edge]}));
}

function gapMiddles(plan: Plan, frame: Frame, reachM: number): Candidate[] {
  return gapsNear(plan, frame.origin, reachM).map(({at, line}) => ({
    at: frame.toPoint(at),
    guides: edgesOf({corners: line.map(frame.toPoint), closed: false}),
  }));
}

/** Each exit, where it meets its barrier if it is a gate. */
function gates(plan: Plan, frame: Frame, reachM: number): Candidate[] {
  return outlinesNear(plan, ['exits'], frame, reachM).map(({object}) => {
    const {point, widthM} = object as Exit;
    const gate = gateIn(plan, point.coordinates, widthM);
    const corners = gate?.mouth.map(frame.toPoint) ?? [];
    return {
      at: frame.toPoint(gate?.at ?? point.coordinates),
      guides: edgesOf({corners, closed: false}),
    };
  });
}

/** The place that a finger most likely means. */
export function snap(
  plan: Plan,
  position: Position,
  {reachM, target, ignoreId, legs = []}: SnapOptions,
): Snap {
  const frame = frameAt(position);
  const outlines = outlinesNear(plan, LINED, frame, reachM).filter(
    ({ref}) => ref.id !== ignoreId,
  );
  const only = (list: ObjectList): Outline[] =>
    outlines.filter(({ref}) => ref.list === list);

  function nearest(kind: SnapKind, candidates: Candidate[]): Snap | null {
    const best = least(candidates, ({at}) => distance(ORIGIN, at));
    if (!best || distance(ORIGIN, best.at) > reachM) return null;
    return {
      kind,
      at: frame.toPosition(best.at),
      guides: best.guides.map(([a, b]) => [
        frame.toPosition(a),
        frame.toPosition(b),
      ]),
    };
  }

  function asOutline(): Snap | null {
    const onEdges = edges(outlines);
    const square = squarePlaces(legs, frame, onEdges);
    return (
      nearest('corner', corners(outlines)) ??
      nearest('right-angle', square.crossings) ??
      nearest('edge', onEdges) ??
      nearest('right-angle', square.feet)
    );
  }

  const inGap = (): Snap | null =>
    nearest('gap', gapMiddles(plan, frame, reachM));

  const inGate = (): Snap | null => nearest('gate', gates(plan, frame, reachM));

  const holds: Record<SnapTarget, () => Snap | null> = {
    outline: asOutline,
    lane: () =>
      inGate() ??
      inGap() ??
      nearest('corridor', corners(only('corridors'))) ??
      nearest('corridor', edges(only('corridors'))) ??
      asOutline(),
    // A gate belongs in the fence, even when the zone's edge is nearer.
    gate: () =>
      inGap() ??
      nearest('edge', edges(only('barriers'))) ??
      nearest('edge', edges(only('zones'))),
    pinch: () => inGap() ?? inGate(),
  };
  return holds[target]() ?? unsnapped(position);
}
