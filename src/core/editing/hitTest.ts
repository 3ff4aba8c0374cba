import {frameAt, type Frame} from '../geometry/frame';
import {heightOf} from '../objects/drawing';
import {halfWidthOf} from '../objects/footprint';
import {kindOf, OBJECT_LISTS} from '../objects/registry';
import type {ObjectRef, Plan, Position} from '../plan/records';
import {
  covers,
  nearestPlace,
  outlinesNear,
  sizeOf,
  type Outline,
} from './nearby';

const SAME_SIZE_M2 = 0.01;
/** From afar a finger covers a whole market, and no list of it would help. */
const MOST_HITS = 8;

/** From the frame's origin to the object's edge. A barrier's gaps are not part of it. */
function metresTo({ref, object, paths}: Outline, frame: Frame): number {
  const footprint = kindOf(ref.list).footprint(object);
  const standing =
    footprint.form === 'strip'
      ? footprint.lines.map(line => ({
          corners: line.map(frame.toPoint),
          closed: false,
        }))
      : paths;
  if (standing.length === 0) return Infinity;
  return nearestPlace({paths: standing}).awayM - halfWidthOf(footprint);
}

/**
 * What is under a finger: points and lines, topmost first, and then areas,
 * smallest first. An area that only lies beneath something smaller is left out,
 * so a pen in a field takes one tap, and so does a stall in a row.
 */
export function objectsAt(
  plan: Plan,
  position: Position,
  reachM: number,
): ObjectRef[] {
  const frame = frameAt(position);
  const hits = outlinesNear(plan, OBJECT_LISTS, frame, reachM)
    .map(outline => ({
      ref: outline.ref,
      size: Math.round(sizeOf(outline) / SAME_SIZE_M2),
      height: heightOf(outline.ref.list),
      inside: covers(outline),
      awayM: metresTo(outline, frame),
    }))
    .filter(hit => hit.inside || hit.awayM <= reachM)
    .sort(
      (a, b) => a.size - b.size || b.height - a.height || a.awayM - b.awayM,
    );
  // Just outside a pen, the finger may as well mean the field that it is on.
  const top = hits.find(hit => hit.inside || hit.size === 0);
  return hits
    .filter(hit => {
      if (!top || hit === top || hit.size + 1 < top.size) return true;
      if (!top.inside) return hit.awayM <= reachM;
      return (
        hit.inside && (hit.size <= top.size + 1 || hit.height > top.height)
      );
    })
    .slice(0, MOST_HITS)
    .map(hit => hit.ref);
}
