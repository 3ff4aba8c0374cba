import {boxOf, type Box} from '../../geometry/planar';
import {
  crossingsOn,
  type Crossing,
  type Graph,
  type Legs,
  type Walk,
} from '../paths/search';
import type {Router} from './router';
import type {Watch} from './watch';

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

export const boxOfSources = (sources: Source[]): Box =>
  boxOf(sources.map(({legs}) => legs.at));

export type Route = {
  exit: number;
  walkMin: number;
  /** The stretch of the exit that it takes. */
  stretch: number;
  /** Its first leg, and the walk on from there. */
  legs: Legs;
  leg: number;
  path: Walk<number>;
  graph: Graph;
  /** Filled in by `crossingsOf`: many routes are never taken. */
  crossings: Crossing[] | null;
  /** Scratch space for `watch.ts`. */
  watched: number[];
  watchMark: number;
};

/** Leg by leg, and last the exit with the way beyond. A route may pass an opening twice. */
export const crossingsOf = (route: Route): Crossing[] =>
  (route.crossings ??= [route.graph.crossedOn(route.legs, route.leg)].concat(
    crossingsOn(route.graph, route.path),
  ));

/** By source: the share of its people on each route. Empty where it has no way out. */
export type Routing = {route: Route; share: number}[][];

export type Problem = {
  network: Network;
  /** These learn as they go, so the problems of one analysis share them. */
  router: Router;
  watch: Watch;
  /** By source: the routes found so far, which are tried before a search. */
  known: Route[][];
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
