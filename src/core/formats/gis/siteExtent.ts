import {frameAt, type Frame} from '../../geometry/frame';
import {planPositions} from '../../geometry/objectGeometry';
import {boxOf, type Box} from '../../geometry/planar';
import type {ObjectList, Plan} from '../../plan/records';

/** A frame in the middle of the objects, and their box in it. Null for none. */
export function siteExtent(
  lists: Pick<Plan, ObjectList>,
): {frame: Frame; box: Box} | null {
  const positions = planPositions(lists);
  if (!positions[0]) return null;

  const rough = frameAt(positions[0]);
  const {minX, minY, maxX, maxY} = boxOf(positions.map(rough.toPoint));
  const middle = {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
  const frame = frameAt(rough.toPosition(middle));
  return {frame, box: boxOf(positions.map(frame.toPoint))};
}
