import {boxOf} from '../../geometry/planar';
import {groupBy, indexesOf} from '../../lists';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {boxOfSources, type Network, type Route, type Source} from './network';
import {createRouter} from './router';

/** A source with no more exits than this knows its shortest route to every one. */
export const EXITS_EACH = 5;

/** Deals the exits into a few hands, going round the site, so that neighbours are in different hands. */
function dealt(network: Network, exits: readonly number[]): number[][] {
  const placed = exits.flatMap(exit => {
    const [door] = network.exits[exit]!.doors;
    return door ? {exit, ...network.graph.nodes[door.node]!.at} : [];
  });
  const {minX, minY, maxX, maxY} = boxOf(placed);
  const bearingOf = ({x, y}: (typeof placed)[number]): number =>
    Math.atan2(2 * y - minY - maxY, 2 * x - minX - maxX);
  placed.sort((a, b) => bearingOf(a) - bearingOf(b));
  return [...groupBy(placed, (_, i) => i % EXITS_EACH).values()].map(hand =>
    hand.map(({exit}) => exit),
  );
}

/** One search from each hand gives every source the nearest exit in that hand. */
function* searchEachHand(
  network: Network,
  sources: Source[],
): Steps<Route[][]> {
  const router = createRouter(network);
  const routes = sources.map((): Route[] => []);
  for (const [exits, set] of groupBy(
    indexesOf(sources),
    i => sources[i]!.exits,
  )) {
    const box = boxOfSources(set.map(source => sources[source]!));
    for (const hand of dealt(network, exits)) {
      router.searchFrom(hand, 1, false, box);
      for (let i = 0; i < set.length; i++) {
        const {legs} = sources[set[i]!]!;
        const leg = router.search.cheapestLeg(legs);
        if (leg >= 0) routes[set[i]!]!.push(router.routeBy(legs, leg));
        if (i % 32 === 0) yield;
      }
    }
  }
  return routes;
}

const found = createMemo<Route[][]>();

/** By source: its shortest routes to a few exits nearby. Knowing them spares most searches. */
export const routesToExits = (
  network: Network,
  sources: Source[],
): Steps<Route[][]> =>
  found.steps([sources], () => searchEachHand(network, sources));
