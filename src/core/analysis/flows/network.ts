import type {Crossing, Graph, Legs, Path} from '../paths/search';

/**
 * A place where walks end. Cross-sections, and the stretches that exits are
 * made of, are numbered together as openings.
 */
export type Door = {
  node: number;
  /** The nodes from which the way on to open ground may start. */
  sides: number[];
  /** The openings within the exit, and those on the shortest way on. */
  crossed: number[];
  beyond: number[];
  /** How far it is from the exit's middle. */
  offM: number;
};

export type Network = {
  graph: Graph;
  /** Each person passes one of the `stretches`, which exits that overlap share. One that is no way out has no doors. */
  exits: {stretches: number[]; doors: Door[]}[];
  minPerM: number;
};

/** A parcel of people. Sources that share one `exits` array share a search. */
export type Source = {legs: Legs; exits: readonly number[]};

export type Route = {
  exit: number;
  walkMin: number;
  /** Leg by leg, and last the exit with the way beyond. It may pass an opening twice. */
  crossings: Crossing[];
  path: Path;
};

/** By source: the share of its people on each route. Empty where it has no way out. */
export type Routing = {route: Route; share: number}[][];

export type Problem = {
  network: Network;
  sources: Source[];
  /** By source. One with nobody in it is left as it is. */
  people: number[];
  /** By opening, in people a minute. One of 0 is shut. */
  capacities: number[];
};

/** Some people on one route. */
export type Traffic = {source: number; route: Route; people: number};

export function trafficOf({people}: Problem, routing: Routing): Traffic[] {
  const traffic: Traffic[] = [];
  for (let source = 0; source < people.length; source++) {
    if (people[source] === 0) continue;
    for (const {route, share} of routing[source]!) {
      traffic.push({source, route, people: people[source]! * share});
    }
  }
  return traffic;
}
