import {frameAt} from '../geometry/frame';
import {boxOf, ringsContain} from '../geometry/planar';
import {byList, OBJECT_LISTS, type ObjectLists} from '../objects/registry';
import {removeRecord} from '../plan/edits';
import type {ObjectRef, Plan, Position} from '../plan/records';
import {copyObjects, withFences} from './copies';
import {centreOf, cornersOf, type MapObject} from './objects';
import {moveObject} from './transform';

/** The plan with only these objects in it. */
export function onlyThese(plan: Plan, refs: ObjectRef[]): Plan {
  const ids = new Set(refs.map(({id}) => id));
  const lists = byList(list => plan[list].filter(({id}) => ids.has(id)));
  return {...plan, ...(lists as ObjectLists)};
}

export const objectsOf = (plan: Plan): {ref: ObjectRef; object: MapObject}[] =>
  OBJECT_LISTS.flatMap(list =>
    plan[list].map(object => ({ref: {list, id: object.id}, object})),
  );

/**
 * What a lasso catches: objects with most of their corners inside it. So a thumb
 * may clip a stall, and the field that the stalls stand on is left alone.
 */
export function objectsWithin(plan: Plan, lasso: Position[]): ObjectRef[] {
  if (lasso.length < 3) return [];
  const {toPoint} = frameAt(lasso[0]!);
  const rings = [lasso.map(toPoint)];
  const isInside = (at: Position): boolean => ringsContain(rings, toPoint(at));
  return objectsOf(plan)
    .filter(({object}) => {
      const corners = cornersOf(object);
      const share = corners.filter(isInside).length / corners.length;
      return share > 0.5 || (share === 0.5 && isInside(centreOf(object)));
    })
    .map(({ref}) => ref);
}

export function moveObjects(
  plan: Plan,
  refs: ObjectRef[],
  from: Position,
  to: Position,
): Plan {
  const ids = new Set(refs.map(({id}) => id));
  const lists = byList(list =>
    refs.some(ref => ref.list === list)
      ? plan[list].map(object =>
          ids.has(object.id) ? moveObject(object, from, to) : object,
        )
      : plan[list],
  );
  return {...plan, ...(lists as ObjectLists)};
}

/** The copies lie `clearM` beside the objects, across the shorter way of the two. */
export function duplicateObjects(
  plan: Plan,
  refs: ObjectRef[],
  clearM: number,
): {plan: Plan; refs: ObjectRef[]} {
  const corners = objectsOf(onlyThese(plan, refs)).flatMap(({object}) =>
    cornersOf(object),
  );
  const frame = frameAt(corners[0]!);
  const box = boxOf(corners.map(frame.toPoint));
  const [width, height] = [box.maxX - box.minX, box.maxY - box.minY];
  const to = frame.toPosition(
    width < height ? {x: width + clearM, y: 0} : {x: 0, y: -height - clearM},
  );
  return copyObjects(plan, withFences(plan, refs), [
    object => moveObject(object, frame.origin, to),
  ]);
}

export const removeObjects = (plan: Plan, refs: ObjectRef[]): Plan =>
  refs.reduce((rest, {list, id}) => removeRecord(rest, list, id), plan);
