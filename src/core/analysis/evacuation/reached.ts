import {distinct} from '../../lists';
import {scenarioOf} from '../../plan/edits';
import type {Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import {obstaclesOf} from '../ground/obstacles';
import {createSiteShapes} from '../ground/shapes';
import {MIN_GAP_M} from '../paths/gaps';
import type {OwnGround} from '../paths/ownGround';
import {connectionsOf, OUTSIDE, type Connections} from '../paths/rooms';
import {placedExits, placingOf, type Placing} from './placing';
import {ownGroundOf} from './zoneGround';

/** The connected components from which an exit can be reached and leads out. */
export function servedBy(
  {places}: Placing,
  connections: Connections,
  exit: number,
): number[] {
  const outside = connections.of(OUTSIDE);
  return distinct(
    (places[exit]?.doors ?? [])
      .filter(({sides}) =>
        sides.some(({face}) =>
          connections.reachedFrom(face.room).includes(outside),
        ),
      )
      .map(({at}) => connections.of(at.face.room)),
  );
}

/** Gives those of some exits that lead out, and that can be reached from some of the ground. */
export function createExitFilter(
  placing: Placing,
): (ground: OwnGround, exits: readonly number[]) => number[] {
  const connections = connectionsOf(placing.layout.rooms);
  const served = placing.places.map((_, exit) =>
    servedBy(placing, connections, exit),
  );
  return ({cells}, exits) => {
    const reached = new Set(
      distinct(cells.map(({face}) => face.room)).flatMap(
        connections.reachedFrom,
      ),
    );
    return exits.filter(exit =>
      served[exit]!.some(component => reached.has(component)),
    );
  };
}

/** By zone: the ids of the open exits that it can leave by, linked to it or not. */
export function* exitsReached(plan: Plan): Steps<string[][]> {
  const shapes = createSiteShapes()(plan);
  const placed = placedExits(plan, shapes.frame, scenarioOf(plan));
  const placing = yield* placingOf(obstaclesOf(shapes), placed, {
    longestM: MIN_GAP_M,
    groundM2PerM: Infinity,
  });
  const usableFrom = createExitFilter(placing);
  const all = plan.exits.map((_, exit) => exit);
  const reached: string[][] = [];
  for (let zone = 0; zone < plan.zones.length; zone++) {
    reached.push(
      usableFrom(yield* ownGroundOf(placing.layout, shapes, zone), all).map(
        exit => plan.exits[exit]!.id,
      ),
    );
    yield;
  }
  return reached;
}
