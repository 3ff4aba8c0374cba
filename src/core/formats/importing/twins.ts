import {itemsNear} from '../../geometry/nearby';
import {recordGeometry} from '../../geometry/objectGeometry';
import {boxOf, type Box} from '../../geometry/planar';
import {samePosition} from '../../geometry/tidy';
import {OBJECT_LISTS, type Plan, type Position} from '../../plan/records';
import {SAME_DEGREES} from '../gis/gisGeometry';
import type {FoundObject} from './readObjects';

type Listed = Pick<FoundObject, 'list' | 'record'>;
type Outline = Listed & {lines: Position[][]; box: Box};

function outlineOf({list, record}: Listed): Outline {
  const {type, coordinates} = recordGeometry(record);
  let lines = coordinates as Position[][];
  if (type === 'Point') lines = [[coordinates]];
  if (type === 'LineString') lines = [coordinates];
  const corners = lines[0]!.map(([x, y]) => ({x, y}));
  return {list, record, lines, box: boxOf(corners, SAME_DEGREES)};
}

const isNear = (a: Position, b: Position): boolean =>
  Math.abs(a[0] - b[0]) <= SAME_DEGREES &&
  Math.abs(a[1] - b[1]) <= SAME_DEGREES;

/** Either way round and, for a ring, from any corner. */
function sameLine(one: Position[], other: Position[]): boolean {
  if (one.length !== other.length) return false;
  const isRing = other.length > 1 && samePosition(other[0]!, other.at(-1)!);
  const count = other.length - Number(isRing);
  return [other, [...other].reverse()].some(line => {
    const start = isRing ? line.findIndex(at => isNear(at, one[0]!)) : 0;
    return (
      start >= 0 && one.every((at, i) => isNear(at, line[(start + i) % count]!))
    );
  });
}

/** A zone that the user has since made a structure is not standing room again. */
const standsFor = (own: Listed, found: Listed): boolean =>
  own.list === found.list ||
  (own.list === 'structures' && found.list === 'zones');

/** Finds the object of the plan that already has a shape, to within 2 cm. */
export function twinFinder(plan: Plan): (found: Listed) => Listed | undefined {
  const outlines = OBJECT_LISTS.flatMap(list =>
    plan[list].map(record => outlineOf({list, record})),
  );
  if (outlines.length === 0) return () => undefined;
  return found => {
    const {lines, box} = outlineOf(found);
    return itemsNear(outlines, box).find(
      own =>
        standsFor(own, found) &&
        own.lines.length === lines.length &&
        lines.every((line, i) => sameLine(line, own.lines[i]!)),
    );
  };
}
