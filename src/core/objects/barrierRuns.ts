import type {LineGeometry, Position} from '../geometry/shapes';
import {stretchesLeft} from '../geometry/stations';
import {samePosition} from '../geometry/tidy';
import {partOf, placeOn, trackOf, type Stretch} from '../geometry/track';
import {createMemo} from '../memo';

type Gap = {at: Position; widthM: number};

function runsOf(coordinates: Position[], gaps: Gap[]): Position[][] {
  const track = trackOf(coordinates);
  const {closed, lengthM} = track;

  // On a closed line, a gap also opens one lap back and one lap on.
  const laps = closed ? [-lengthM, 0, lengthM] : [0];
  const openings = gaps.flatMap(({at, widthM}) => {
    const middle = placeOn(track, at).stationM;
    return laps.map((lap): Stretch => [
      lap + middle - widthM / 2,
      lap + middle + widthM / 2,
    ]);
  });
  const runs = stretchesLeft(lengthM, openings).map(run => partOf(track, run));

  // The first and last runs of a closed line are one, unless a gap parts them.
  const [first, last] = [runs[0], runs.at(-1)];
  return first &&
    last &&
    first !== last &&
    samePosition(last.at(-1)!, first[0]!)
    ? [...runs.slice(1, -1), [...last, ...first.slice(1)]]
    : runs;
}

const known = createMemo<Position[][]>();

/**
 * The parts of a barrier that stand: its line less its gaps. They are the same
 * arrays for as long as the line and the gaps are.
 */
export function barrierRuns({
  geometry: {coordinates},
  gaps,
}: {
  geometry: LineGeometry;
  gaps?: Gap[];
}): Position[][] {
  return known.get([coordinates, gaps], () =>
    gaps?.length ? runsOf(coordinates, gaps) : [coordinates],
  );
}
