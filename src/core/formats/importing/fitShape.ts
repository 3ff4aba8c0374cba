import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../../geometry/frame';
import type {PlainGeometry} from '../../geometry/objectGeometry';
import {between, distance} from '../../geometry/planar';
import {samePosition} from '../../geometry/tidy';
import {checkLine, checkPositions} from '../../geometry/validity';
import {zonePositions} from '../../geometry/zoneRings';
import {PlanProblem} from '../../plan/problem';
import type {Position, ZoneShape} from '../../plan/records';
import {lengthIn} from './taggedValues';
import type {Attributes} from './tags';

const m = defineMessages({
  otherShape: {
    id: 'import.otherShape',
    defaultMessage: 'Its shape does not fit its “object” attribute',
  },
});

export type FittedShape = {
  geometry: PlainGeometry;
  circle?: ZoneShape;
  /** Of a line that became a point: from end to end. */
  spanM?: number;
};

function circleAt(at: Position, radiusM: number): FittedShape {
  const problem = checkPositions([at]);
  if (problem) throw problem;
  const centre = {lng: at[0], lat: at[1]};
  const circle: ZoneShape = {shape: 'circle', centre, radiusM};
  return {
    circle,
    geometry: {type: 'Polygon', coordinates: zonePositions(circle)},
  };
}

function middleOf(line: Position[]): FittedShape {
  const problem = checkLine(line);
  if (problem) throw problem;
  const {toPoint, toPosition} = frameAt(line[0]!);
  const [from, to] = [toPoint(line[0]!), toPoint(line.at(-1)!)];
  return {
    geometry: {type: 'Point', coordinates: toPosition(between(from, to, 0.5))},
    spanM: distance(from, to),
  };
}

/** A file's shape as the type that an object has. @throws PlanProblem */
export function fitShape(
  part: PlainGeometry,
  attributes: Attributes,
  type: PlainGeometry['type'],
): FittedShape[] {
  if (part.type === type) return [{geometry: part}];
  if (part.type === 'LineString') {
    const line = part.coordinates;
    if (type === 'Point') return [middleOf(line)];
    if (line.length > 3 && samePosition(line[0]!, line.at(-1)!)) {
      return [{geometry: {type: 'Polygon', coordinates: [line]}}];
    }
  } else if (part.type === 'Point') {
    const radiusM = lengthIn(attributes, 'radius');
    if (radiusM !== undefined) {
      const round = circleAt(part.coordinates, radiusM);
      return type === 'Polygon'
        ? [round]
        : fitShape(round.geometry, attributes, type);
    }
  } else if (type === 'LineString' && part.coordinates.length > 0) {
    return part.coordinates.map(coordinates => ({
      geometry: {type, coordinates},
    }));
  }
  throw new PlanProblem(m.otherShape);
}
