import {frameAt} from '../../../core/geometry/frame';
import {atStation} from '../../../core/geometry/stations';
import {stationsOf} from '../../../core/geometry/vectors';
import type {Position} from '../../../core/plan/records';
import type {Label} from '../types';
import {pointLabel, type PointLabel} from './pointLabel';

/** Where along its line a label is tried, as shares of the length. */
const SHARES = [0.5, 0.35, 0.65, 0.2, 0.8, 0.08, 0.92];

function placesAlong(line: Position[]): Position[] {
  const {toPoint, toPosition} = frameAt(line[0]!);
  const points = line.map(toPoint);
  const stations = stationsOf(points);
  return SHARES.map(share =>
    toPosition(atStation(points, stations, share * stations.at(-1)!).at),
  );
}

/** On the line itself, so that it cannot seem to be about a neighbour. */
export function lineLabel({
  line,
  ...label
}: Omit<PointLabel, 'at' | 'where'> & {line: Position[]}): Label {
  let places: Position[] | undefined;
  return {
    key: label.key,
    *placements(room) {
      if (room.view.metresPerPixel > (label.coarsest ?? Infinity)) return;
      for (const at of (places ??= placesAlong(line)))
        yield* pointLabel({...label, at, where: 'on'}).placements(room);
    },
  };
}
