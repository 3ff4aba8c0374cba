import {frameAt, type Point} from '../geometry/frame';
import {between, boxOf, distance, signedArea} from '../geometry/planar';
import {kindOf} from '../objects/registry';
import type {ObjectRef, Position} from '../plan/records';
import {isFreeForm, type CornerRef} from './corners';
import {centreOf, isCircle, isArea, pathsOf, type MapObject} from './objects';
import {edgesOf, metresBetween} from './paths';
import {heading, least, leftOf, ORIGIN, step} from '../geometry/vectors';

export type Handle = {at: Position} &
  /** `body` is the middle of a shape so small that a drag on it means this knob. */
  (
    | {kind: 'move'; body?: Position}
    | {kind: 'turn' | 'radius'}
    | {kind: 'corner' | 'midpoint'; corner: CornerRef}
    /** An edge's length, or a circle's radius, which a tap lets the user type. */
    | {
        kind: 'length';
        corner: CornerRef;
        metres: number;
        /** Where else it may stand if `at` is taken, best first. */
        elsewhere: Position[];
      }
  );

// In pixels. A handle only shows where a thumb can tell it from its neighbours.
const CORNER_SPACING = 22;
const MIDPOINT_EDGE = 72;
const LENGTH_EDGE = 48;
const LENGTH_OFFSET = {x: 44, y: 26};
/** How far along its edge a length may stand, as shares of the edge. */
const LENGTH_SHARES = [0.5, 0.7, 0.3, 0.85, 0.15];
const KNOB_OFFSET = 64;
const ROOMY = 130;
/** A thumb covers the whole of a shape this small, so it cannot mean one corner. */
const THUMB = 44;

/** What can be grabbed on a selected object, at this scale. */
export function handlesOf(object: MapObject, metresPerPixel: number): Handle[] {
  const centre = centreOf(object);
  if ('point' in object) return [{kind: 'move', at: centre}];

  const frame = frameAt(centre);
  const toPixels = (position: Position): Point =>
    step(ORIGIN, frame.toPoint(position), 1 / metresPerPixel);
  const at = (pixels: Point): Position =>
    frame.toPosition(step(ORIGIN, pixels, metresPerPixel));
  const paths = pathsOf(object).map(({corners, closed}) => ({
    corners: corners.map(toPixels),
    closed,
  }));

  // The knobs keep clear of the zone's label, and of a small shape's corners.
  const box = boxOf(paths[0]!.corners);
  const roomy =
    isArea(object) && Math.min(box.maxX - box.minX, -2 * box.minY) > ROOMY;
  const moveY = roomy ? -42 : box.minY - KNOB_OFFSET;
  const isSmall =
    isArea(object) &&
    Math.max(box.maxX - box.minX, box.maxY - box.minY) < THUMB;
  const handles: Handle[] = [
    {kind: 'move', at: at({x: 0, y: moveY}), ...(isSmall && {body: centre})},
  ];

  if (isCircle(object)) {
    if (!isSmall) handles.push({kind: 'radius', at: at({x: box.maxX, y: 0})});
    return [
      ...handles,
      {
        kind: 'length',
        at: at({x: box.maxX + LENGTH_OFFSET.x + 8, y: 0}),
        corner: {path: 0, index: 0},
        metres: object.radiusM,
        elsewhere: [
          at({x: box.maxX - LENGTH_OFFSET.x - 8, y: 0}),
          at({x: 0, y: box.maxY + LENGTH_OFFSET.y}),
        ],
      },
    ];
  }

  handles.push({kind: 'turn', at: at({x: 0, y: box.maxY + KNOB_OFFSET})});
  if (isSmall) return handles;
  const freeForm = isFreeForm(object);
  paths.forEach((pixels, path) => {
    let shown: Point | undefined;
    pixels.corners.forEach((point, index) => {
      if (freeForm && shown && distance(shown, point) < CORNER_SPACING) return;
      shown = point;
      handles.push({kind: 'corner', at: at(point), corner: {path, index}});
    });
    const outward = signedArea(pixels.corners) > 0 ? -1 : 1;
    edgesOf(pixels).forEach(([a, b], index) => {
      const length = distance(a, b);
      const middle = between(a, b, 0.5);
      const corner = {path, index};
      if (freeForm && length >= MIDPOINT_EDGE) {
        handles.push({kind: 'midpoint', at: at(middle), corner});
      }
      if (length < LENGTH_EDGE) return;
      const out = step(ORIGIN, leftOf(heading(a, b)), outward);
      const aside = {x: out.x * LENGTH_OFFSET.x, y: out.y * LENGTH_OFFSET.y};
      const [first, ...elsewhere] = [1, -1].flatMap(side =>
        LENGTH_SHARES.map(share => at(step(between(a, b, share), aside, side))),
      );
      handles.push({
        kind: 'length',
        at: first!,
        elsewhere,
        corner,
        metres: length * metresPerPixel,
      });
    });
  });
  return handles;
}

/** A tap on a gate, a gap or a congestion point means that, not the corner or the midpoint beside it. */
export function tappable(handles: Handle[], under: ObjectRef[]): Handle[] {
  const isOnOpening = under.some(
    ({list, gapId}) => gapId ?? kindOf(list).gis.shapeType === 'Point',
  );
  return handles.filter(({kind}) => !isOnOpening || kind === 'length');
}

export function handleAt(
  handles: Handle[],
  position: Position,
  reachM: number,
): Handle | undefined {
  const {toPoint} = frameAt(position);
  const awayM = ({at}: Handle): number => distance(ORIGIN, toPoint(at));
  const nearest = least(handles, awayM);
  return nearest && awayM(nearest) <= reachM ? nearest : undefined;
}

/** The handle that a drag from this place takes hold of. */
export function handleGrabbed(
  handles: Handle[],
  position: Position,
  reachM: number,
): Handle | undefined {
  return (
    handleAt(handles, position, reachM) ??
    handles.find(
      handle =>
        handle.kind === 'move' &&
        handle.body &&
        metresBetween(handle.body, position) <= reachM,
    )
  );
}
