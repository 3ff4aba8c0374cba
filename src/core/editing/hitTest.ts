import {frameAt, type Frame} from '../geometry/frame';
import {placeOn, trackOf} from '../geometry/track';
import {heightOf} from '../objects/drawing';
import {halfWidthOf} from '../objects/footprint';
import {kindOf, OBJECT_LISTS} from '../objects/registry';
import type {ObjectRef, Plan, Position} from '../plan/records';
import {lineOf} from './fence';
import {gapsNear, refOf, type Gap} from './gap';
import {
  covers,
  nearestPlace,
  outlinesNear,
  sizeOf,
  type Outline,
} from './nearby';
import {metresBetween} from './paths';

const SAME_SIZE_M2 = 0.01;
/** From afar a finger covers a whole market, and no list of it would help. */
const MOST_HITS = 8;
/** In a finger's reaches. A barrier this long, and the ground beside it, can be tapped clear of a gap. */
const ROOMY = 16;

/** From the frame's origin to the object's edge. A barrier's gaps are not part of it. */
function metresTo(
  plan: Plan,
  {ref, object, paths}: Outline,
  frame: Frame,
): number {
  const footprint = kindOf(ref.list).footprint(object, plan.standard);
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

/** The gap that the finger is abreast of. A small one takes any tap near its middle. */
function gapAt(
  plan: Plan,
  position: Position,
  reachM: number,
): Gap | undefined {
  return gapsNear(plan, position, reachM).find(({line, at}) => {
    const track = trackOf(line);
    const {stationM} = placeOn(track, position);
    return (
      (stationM > 0 && stationM < track.lengthM) ||
      metresBetween(at, position) <= reachM
    );
  });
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
      awayM: metresTo(plan, outline, frame),
    }))
    .filter(hit => hit.inside || hit.awayM <= reachM)
    .sort(
      (a, b) => a.size - b.size || b.height - a.height || a.awayM - b.awayM,
    );
  // Just outside a pen, the finger may as well mean the field that it is on.
  const top = hits.find(hit => hit.inside || hit.size === 0);
  const refs = hits
    .filter(hit => {
      if (!top || hit === top || hit.size + 1 < top.size) return true;
      if (!top.inside) return hit.awayM <= reachM;
      return (
        hit.inside && (hit.size <= top.size + 1 || hit.height > top.height)
      );
    })
    .slice(0, MOST_HITS)
    .map(hit => hit.ref);
  const gap = gapAt(plan, position, reachM);
  if (!gap) return refs;
  const isOver = ({list}: ObjectRef): boolean =>
    list !== 'barriers' && heightOf(list) > heightOf('structures');
  const isRoomy = lineOf(gap.barrier).lengthM > ROOMY * reachM;
  const under = isRoomy ? [] : refs.filter(ref => !isOver(ref));
  return [...refs.filter(isOver), refOf(gap), ...under];
}
