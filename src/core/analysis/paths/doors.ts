import type {Point} from '../../geometry/frame';
import {boxOf, distance, turn} from '../../geometry/planar';
import {atStation, footOn} from '../../geometry/stations';
import {
  EAST,
  heading,
  least,
  leftOf,
  stationsOf,
  step,
} from '../../geometry/vectors';
import {distinct, sumOf} from '../../lists';
import type {Gate} from '../ground/gates';
import type {CrossingFinder} from './crossings';
import {MIN_GAP_M} from './gaps';
import type {FreeExit, Layout} from './layout';
import {edgesOf, faceAt, facesIn, spotAt, type Spot} from './locate';
import {
  FREE,
  GATE,
  GATES_OPEN,
  SOLID,
  STAGE,
  wallsFor,
  type Vertex,
} from './mesh';
import {widthOf} from './shortestLines';
import {sees} from './sight';

/** A place where walks end at an exit. */
export type Doorway = {
  at: Spot;
  /** Where the way on to open ground may start. */
  sides: Spot[];
  /** The cross-sections within the exit. */
  crossed: number[];
  /** How far it is from the exit's middle. */
  offM: number;
};

export type Doors = {
  doors: Doorway[];
  /** What people can use of the exit. */
  widthM: number;
  narrowedBy: 'obstacle' | 'barrier-end' | null;
  /** The line that it spans. */
  span: Point[];
};

const OFF_FACE_M = 1e-3;
const SHORTEST_STRETCH_M = 0.2;
const DOOR_SPACING_M = 1;
const MOST_DOORS_IN_STRETCH = 9;
const DIRECTIONS = 180;
/** A wall whose line passes this near a point is seen edge on, and rounding would place a hit on it anywhere. */
const EDGE_ON_M = 1e-7;

/** Whether anything but a gate's own sides meets at the vertex. */
function isOnObstacle(vertex: Vertex): boolean {
  let spoke = vertex.edge;
  do {
    const {covers, face, twin} = spoke;
    if (covers & GATES_OPEN || covers !== (face.cover | twin!.face.cover))
      return true;
    spoke = twin!.next;
  } while (spoke !== vertex.edge);
  return false;
}

/** The middles of the stretches of a gate that nothing else touches, and more along wide ones. */
function doorStations(
  {mesh}: Layout,
  gate: Gate,
  stations: number[],
): number[] {
  const {mouth, box, thicknessM} = gate;
  const marks = distinct(
    facesIn(mesh, box, GATE).flatMap(face =>
      edgesOf(face).map(({from}) => from),
    ),
  )
    .filter(isOnObstacle)
    .map(vertex => footOn(mouth, vertex))
    .filter(({offM}) => offM <= thicknessM)
    .map(({at, leg}) => stations[leg - 1]! + distance(mouth[leg - 1]!, at))
    .concat(stations.at(-1)!)
    .sort((a, b) => a - b);
  const found: number[] = [];
  let fromM = 0;
  for (const toM of marks) {
    const lengthM = toM - fromM;
    if (lengthM < SHORTEST_STRETCH_M) continue;
    // An odd number, so that one is in the middle.
    const count = Math.min(
      MOST_DOORS_IN_STRETCH,
      2 * Math.round(lengthM / (2 * DOOR_SPACING_M) - 0.01) + 1,
    );
    for (let i = 0; i < count; i++)
      found.push(fromM + (lengthM * (i + 0.5)) / count);
    fromM = toM;
  }
  return found;
}

/** A gate has a door on each face wherever people can go straight through it. */
export function gateDoors(
  layout: Layout,
  crossings: CrossingFinder,
  gate: Gate,
  typedM: number,
): Doors {
  const {mesh, sections} = layout;
  const {mouth, centre, thicknessM} = gate;
  const stations = stationsOf(mouth);
  const near = faceAt(mesh, centre);
  const doors: Doorway[] = [];
  const narrowest: Record<'ground' | 'stage', (number | undefined)[]> = {
    ground: [],
    stage: [],
  };
  for (const stationM of doorStations(layout, gate, stations)) {
    const {at, leg} = atStation(mouth, stations, stationM);
    const across = leftOf(heading(mouth[leg - 1]!, mouth[leg]!));
    const [one, other] = [1, -1].map(side =>
      spotAt(
        mesh,
        step(at, across, side * (thicknessM / 2 + OFF_FACE_M)),
        FREE | STAGE,
        near,
      ),
    );
    if (!one || !other) continue;
    const sides = [one, other].filter(({face}) => face.cover === FREE);
    if (
      sides.length === 0 ||
      !sees(one, other, sides.length === 2 ? GATES_OPEN : SOLID)
    )
      continue;
    const crossed = crossings(one, other).filter(i => !sections[i]!.endsOnGate);
    narrowest[sides.length === 2 ? 'ground' : 'stage'].push(
      least(crossed, i => sections[i]!.widthM),
    );
    for (const [from, to] of [
      [one, other],
      [other, one],
    ] as const) {
      if (!sides.includes(to)) continue;
      doors.push({at: from, sides, crossed, offM: distance(from, centre)});
    }
  }
  const mouthM = widthOf(stations.at(-1)!);
  const betweenM = sumOf(
    distinct(narrowest.ground.length > 0 ? narrowest.ground : narrowest.stage),
    i => sections[i!]?.widthM ?? Infinity,
  );
  const widthM = Math.min(mouthM, widthOf(betweenM));
  if (widthM >= widthOf(typedM) - OFF_FACE_M * 1.5) {
    return {doors, widthM: typedM, narrowedBy: null, span: mouth};
  }
  const narrowedBy = widthM < mouthM ? 'obstacle' : 'barrier-end';
  return {
    doors: widthM < MIN_GAP_M ? [] : doors,
    widthM,
    narrowedBy,
    span: mouth,
  };
}

/** The shortest line through the spot from obstacle to obstacle, if one is within reach. */
function narrowestThrough(
  {mesh}: Layout,
  spot: Spot,
  reachM: number,
): Point[] | undefined {
  const stops = wallsFor(spot.face) & ~FREE;
  const walls = facesIn(mesh, boxOf([spot], reachM), spot.face.cover)
    .flatMap(edgesOf)
    .filter(
      ({covers, from, next}) =>
        covers & stops &&
        turn(from, next.from, spot) > EDGE_ON_M * distance(from, next.from),
    )
    .map(({from, next}) => [from, next.from] as [Point, Point])
    .filter(wall => footOn(wall, spot).offM < reachM);
  if (walls.length < 2) return undefined;

  const runM = (way: Point): number => {
    const ahead = step(spot, way, 1);
    let shortestM = Infinity;
    for (const [from, to] of walls) {
      const right = turn(spot, ahead, from);
      const left = turn(spot, ahead, to);
      if (right > 1e-9 || left < -1e-9 || left === right) continue;
      shortestM = Math.min(shortestM, turn(spot, from, to) / (left - right));
    }
    return shortestM;
  };
  // Such a line meets a corner, meets a wall square on, or lies in a broad minimum.
  const ways = [
    ...walls.flatMap(wall =>
      [...wall, footOn(wall, spot).at].map(point => heading(spot, point)),
    ),
    ...Array.from({length: DIRECTIONS}, (_, i) => ({
      x: Math.cos((Math.PI * i) / DIRECTIONS),
      y: Math.sin((Math.PI * i) / DIRECTIONS),
    })),
  ];
  const lines = ways.map(way => {
    const aheadM = runM(way);
    return {way, aheadM, backM: runM({x: -way.x, y: -way.y})};
  });
  const line = least(lines, ({aheadM, backM}) => aheadM + backM);
  return (
    line && [
      step(spot, line.way, -line.backM),
      step(spot, line.way, line.aheadM),
    ]
  );
}

/** Any other exit is one door, no wider than the ground that it stands on. */
export function freeDoors(
  layout: Layout,
  {at, widthM: typedM}: FreeExit,
): Doors {
  const spot = spotAt(layout.mesh, at, FREE | STAGE);
  const line = spot && narrowestThrough(layout, spot, typedM);
  const groundM = spot
    ? line
      ? widthOf(distance(line[0]!, line[1]!))
      : Infinity
    : 0;
  const isNarrowed = groundM < widthOf(typedM);
  const widthM = isNarrowed ? groundM : typedM;
  const along = line ? heading(line[0]!, line[1]!) : EAST;
  return {
    doors:
      spot && widthM >= MIN_GAP_M
        ? [{at: spot, sides: [spot], crossed: [], offM: 0}]
        : [],
    widthM,
    narrowedBy: isNarrowed ? 'obstacle' : null,
    span:
      line && isNarrowed
        ? line
        : [step(at, along, -typedM / 2), step(at, along, typedM / 2)],
  };
}
