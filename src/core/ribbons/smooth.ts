import type {Point} from '../geometry/frame';
import {between, distance} from '../geometry/planar';
import {dot, heading, step} from '../geometry/vectors';
import {sumOf} from '../lists';
import type {Steps} from '../steps';
import type {OpenGround} from './openGround';
import type {Place, Reach} from './streams';

type Neighbour = {place: Place; flowPpm: number};

const ROUNDS = 6;
/** How much more it matters to keep off an obstacle than to be smooth. */
const ROOM_WEIGHT = 4;
/** The cosine of a bend too slight to round. */
const STRAIGHT = 0.98;
const COMPASS = Array.from({length: 8}, (_, i) => ({
  x: Math.cos((i * Math.PI) / 4),
  y: Math.sin((i * Math.PI) / 4),
}));

function middleOf(neighbours: Neighbour[]): Point {
  const mean = (axis: 'x' | 'y'): number =>
    sumOf(neighbours, ({place, flowPpm}) => place.at[axis] * flowPpm) /
    sumOf(neighbours, ({flowPpm}) => flowPpm);
  return {x: mean('x'), y: mean('y')};
}

/**
 * Draws each place toward the middle of its neighbours, so that streams meet at
 * a slant, and up to `roomM` off the corners that routes graze. A place moves
 * only to where it has a clear line to every neighbour.
 */
export function* smooth(
  reaches: Reach[],
  {isClear, roomNear}: OpenGround,
  roomM: number,
): Steps<void> {
  const links = new Map<Place, {up: Neighbour[]; down: Neighbour[]}>();
  const doors = new Set<Place>();
  for (const {place} of reaches) links.set(place, {up: [], down: []});
  for (const {place, next, flowPpm} of reaches) {
    if (!next) doors.add(place);
    else if (next.place !== place) {
      links.get(place)!.down.push({place: next.place, flowPpm});
      links.get(next.place)!.up.push({place, flowPpm});
    }
  }

  function movesFor({at}: Place, goal: Point, strideM: number): Point[] {
    const roomAt = roomNear(at, roomM);
    if (!roomAt) return [goal];
    const cost = (point: Point): number =>
      distance(point, goal) ** 2 + ROOM_WEIGHT * (roomM - roomAt(point)) ** 2;
    const now = cost(at);
    return [goal, ...COMPASS.map(way => step(at, way, strideM))]
      .map(point => ({point, cost: cost(point)}))
      .filter(move => move.cost < now)
      .sort((a, b) => a.cost - b.cost)
      .map(({point}) => point);
  }

  for (let round = 0; round < ROUNDS; round++) {
    for (const [place, {up, down}] of links) {
      if (up.length === 0 || doors.has(place)) continue;
      const goal = between(middleOf(up), middleOf(down), 0.5);
      const around = [{place}, ...up, ...down];
      place.at =
        movesFor(place, goal, roomM / (2 + round)).find(point =>
          around.every(other => isClear(point, other.place.at)),
        ) ?? place.at;
      yield;
    }
  }
}

/** Cuts each sharp bend a quarter of the way along its shorter leg, where the ground allows. */
export function rounded<Bend extends Point>(
  line: Bend[],
  {isClear}: OpenGround,
): Bend[] {
  return line.flatMap((bend, i) => {
    const [before, after] = [line[i - 1], line[i + 1]];
    if (!before || !after) return bend;
    const [back, on] = [heading(bend, before), heading(bend, after)];
    if (-dot(back, on) > STRAIGHT) return bend;
    const cutM = Math.min(distance(bend, before), distance(bend, after)) / 4;
    const [from, to] = [step(bend, back, cutM), step(bend, on, cutM)];
    return isClear(from, to) ? [from, to].map(at => ({...bend, ...at})) : bend;
  });
}
