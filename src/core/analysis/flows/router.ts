import type {Box} from '../../geometry/planar';
import {least} from '../../geometry/vectors';
import {createPricer, priceOf, type Pricing} from '../paths/pricing';
import {
  createSearch,
  crossingsOn,
  type End,
  type Graph,
  type Legs,
  type Search,
} from '../paths/search';
import type {Network, Route} from './network';

/** Finds real routes to exits, at some prices. Each end's owner is its exit. */
export type Router = {
  search: Search<number>;
  /** By opening; null for the shortest routes. */
  setPrices: (prices: number[] | null) => void;
  /** Starts the search. A metre of walk costs `perM`. A walk ends at a door, or goes on to the middle of its exit. */
  searchFrom: (
    exits: readonly number[],
    perM: number,
    toMiddle?: boolean,
    within?: Box,
  ) => void;
  routeBy: (legs: Legs, leg: number) => Route;
};

/** The way beyond an exit takes no time, so its length only breaks ties. */
const BEYOND_PER_M = 1e-15;

/** The openings on the cheapest way from a door's sides to open ground, or null without a way. */
export function waysBeyond(
  graph: Graph,
  pricing: Pricing | null,
): (sides: number[]) => number[] | null {
  const search = createSearch<null>(graph);
  search.start(
    graph.openGround.map(node => ({
      node,
      price: 0,
      restM: 0,
      crossed: [],
      owner: null,
    })),
    pricing,
    BEYOND_PER_M,
  );
  return sides => {
    const ways = sides.flatMap(side => {
      const legs = graph.nodes[side]!;
      const leg = search.cheapestLeg(legs);
      const node = legs.others[leg];
      if (node === undefined) return [];
      const cost =
        search.costs[node]! +
        search.priceOn(legs, leg) +
        BEYOND_PER_M * legs.lengthsM[leg]!;
      return {legs, leg, node, cost};
    });
    const way = least(ways, ({cost}) => cost);
    if (!way) return null;
    return [
      graph.crossedOn(way.legs, way.leg),
      ...crossingsOn(graph, search.walkFrom(way.node)),
    ].flatMap(({openings}) => openings);
  };
}

/** Prices that only shut the openings of no capacity, or null if there are none. */
export const pricesToShut = (capacities: number[]): number[] | null =>
  capacities.includes(0)
    ? capacities.map(capacity => (capacity === 0 ? Infinity : 0))
    : null;

export function createRouter({graph, exits, minPerM}: Network): Router {
  const search = createSearch<number>(graph);
  const pricingOf = createPricer(graph);
  let prices: number[] | null = null;
  let pricing: Pricing | null = null;
  let beyond: ReturnType<typeof waysBeyond> | undefined;

  function endsOf(exit: number, toMiddle: boolean): End<number>[] {
    const {stretches, doors} = exits[exit]!;
    const stretch = least(stretches, opening => prices?.[opening] ?? 0);
    if (stretch === undefined) return [];
    return doors.flatMap(door => {
      const wayOn =
        prices && priceOf(door.beyond, prices) > 0
          ? (beyond ??= waysBeyond(graph, pricing))(door.sides)
          : door.beyond;
      if (!wayOn) return [];
      const crossed = [stretch].concat(door.crossed, wayOn);
      const price = prices ? priceOf(crossed, prices) : 0;
      return {
        node: door.node,
        price,
        restM: toMiddle ? door.offM : 0,
        crossed,
        owner: exit,
      };
    });
  }

  return {
    search,
    setPrices(next) {
      prices = next;
      pricing = next && pricingOf(next);
      beyond = undefined;
    },
    searchFrom(from, perM, toMiddle = false, within) {
      search.start(
        from.flatMap(exit => endsOf(exit, toMiddle)),
        pricing,
        perM,
        within,
      );
    },
    routeBy(legs, leg) {
      const path = search.walkFrom(legs.others[leg]!);
      return {
        exit: path.end.owner,
        walkMin: (legs.lengthsM[leg]! + path.lengthM) * minPerM,
        stretch: path.end.crossed[0]!,
        legs,
        leg,
        path,
        graph,
        crossings: null,
        watched: [],
        watchMark: 0,
      };
    },
  };
}
