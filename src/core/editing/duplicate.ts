import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import {boxOf} from '../geometry/planar';
import {placeOn, positionAt} from '../geometry/track';
import {PlanProblem} from '../plan/problem';
import type {Exit, ObjectList, Plan, Position} from '../plan/records';
import {copyObjects} from './copies';
import {gapsNear} from './gap';
import {fencingOf, holderOf, trackOfHolder, type Holder} from './holder';
import {centreOf, cornersOf, isArea, type MapObject} from './objects';
import type {Change} from './outcome';
import {metresBetween} from './paths';
import {moveObject} from './transform';

const m = defineMessages({
  noRoom: {
    id: 'editing.noRoomForExit',
    defaultMessage: 'There is no room for another exit along this line',
  },
});

/** Between an exit and its copy: enough to count as separate exits, or else enough for a post. */
const SPACINGS_M = [5.5, 0.5];
const MOST_STEPS = 200;

/** The nearest free place along the fence or the outline that the exit stands on. */
function placeAlong(plan: Plan, exit: Exit, holder: Holder): Position {
  const track = trackOfHolder(holder);
  const {stationM} = placeOn(track, exit.point.coordinates);
  const halfM = exit.widthM / 2;
  for (const spacingM of SPACINGS_M) {
    const stepM = exit.widthM + spacingM;
    const steps = Math.min(MOST_STEPS, track.lengthM / stepM);
    for (let count = 1; count <= steps; count++) {
      for (const toM of [stationM + count * stepM, stationM - count * stepM]) {
        if (!track.closed && (toM < halfM || toM > track.lengthM - halfM))
          continue;
        const at = positionAt(track, toM);
        const isTaken = plan.exits.some(
          ({point, widthM}) =>
            metresBetween(point.coordinates, at) <
            halfM + widthM / 2 + 0.95 * spacingM,
        );
        if (!isTaken && gapsNear(plan, at, halfM).length === 0) return at;
      }
    }
  }
  throw new PlanProblem(m.noRoom);
}

function placeOfCopy(plan: Plan, object: MapObject, offsetM: number): Position {
  if ('zoneIds' in object) {
    const holder = holderOf(plan, object);
    if (holder) return placeAlong(plan, object, holder);
  }
  const frame = frameAt(centreOf(object));
  const box = boxOf(cornersOf(object).map(frame.toPoint));
  return frame.toPosition(
    isArea(object)
      ? {x: box.maxX - box.minX + offsetM / 2, y: 0}
      : {x: offsetM, y: -offsetM},
  );
}

/**
 * An area's copy goes beside it, where it takes none of its ground, and a zone's
 * is fenced as it is. An exit's goes further along its fence. Anything else moves
 * by `offsetM`, just enough to be seen.
 */
export function duplicateObject(
  plan: Plan,
  list: ObjectList,
  object: MapObject,
  offsetM: number,
): Change {
  const [from, to] = [centreOf(object), placeOfCopy(plan, object, offsetM)];
  const copied = copyObjects(
    plan,
    [
      {list, id: object.id},
      ...(list === 'zones' ? fencingOf(plan, [object.id]) : []),
    ],
    [one => moveObject(one, from, to)],
  );
  const select = copied.refs.find(ref => ref.list === list)!;
  return {kind: 'change', plan: copied.plan, select};
}
