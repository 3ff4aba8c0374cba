import {frameAt, type Frame} from '../geometry/frame';
import {between, distance} from '../geometry/planar';
import {kindOf, OBJECT_LISTS} from '../objects/registry';
import type {ObjectList, Plan, Position} from '../plan/records';
import {nearestPlace, outlinesNear, type Outline} from './nearby';
import {isCircle} from './objects';
import {squarePlaces, type Candidate, type Leg} from './rightAngles';
import {least, ORIGIN} from '../geometry/vectors';

export type SnapKind = 'corner' | 'edge' | 'right-angle' | 'gap';

export type Snap = {
  at: Position;
  /** Null when nothing was in reach. */
  kind: SnapKind | null;
  /** Lines that show what the point is held to. */
  guides: [Position, Position][];
};

/** An outline holds to everything, a gate to edges, a pinch to gaps alone. */
export type SnapTarget = 'outline' | 'gate' | 'pinch';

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
const WIDEST_GAP_M = 30;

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

/** The middle of the opening between the two nearest barrier ends. */
export function gapMiddle(plan: Plan, frame: Frame): Candidate[] {
  const [a, b] = outlinesNear(plan, ['barriers'], frame, WIDEST_GAP_M)
    .map(({paths}) => paths[0]!)
    .filter(path => !path.closed)
    .flatMap(path => [path.corners[0]!, path.corners.at(-1)!])
    .sort((p, q) => distance(ORIGIN, p) - distance(ORIGIN, q));
  if (!a || !b || distance(a, b) < 0.5) return [];
  const at = between(a, b, 0.5);
  const walled = outlinesNear(plan, ['barriers'], frame, WIDEST_GAP_M).some(
    barrier => nearestPlace(barrier, at).awayM < 0.2,
  );
  return walled ? [] : [{at, guides: [[a, b]]}];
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

  function asOpening(): Snap | null {
    const gap = nearest('gap', gapMiddle(plan, frame));
    if (gap || target === 'pinch') return gap;
    // A gate belongs in the fence, even when the zone's edge is nearer.
    return (
      nearest('edge', edges(only('barriers'))) ??
      nearest('edge', edges(only('zones')))
    );
  }

  return (
    (target === 'outline' ? asOutline() : asOpening()) ?? unsnapped(position)
  );
}
