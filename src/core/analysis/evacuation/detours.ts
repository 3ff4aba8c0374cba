import type {Steps} from '../../steps';
import type {Gap} from '../walking/gaps';
import {longGapsOn, waysRound} from '../walking/longWaysRound';
import type {ExitWalk} from '../walking/zoneWalks';
import type {Network} from './network';
import {flowsOf, type Departure} from './share';

/** Among stalls every gap has many near ways round, and trying them all takes minutes. */
const MOST_FRUITLESS = 16;

/** Walks that send more people through a gap than it can pass, so that some must go round. */
export function* crowdedWalks(
  {map, places, capacities, detours}: Network,
  departures: Departure[],
  fruitless: Set<ExitWalk>,
): Steps<ExitWalk[]> {
  const loads = new Map<
    Gap,
    {people: number; walks: ExitWalk[]; excess: number}
  >();
  for (const {
    route: {walk},
    people,
    spanMin,
  } of flowsOf(departures)) {
    const gaps = longGapsOn(map.layout, walk);
    if (gaps.length > 0) yield;
    for (const gap of gaps) {
      let load = loads.get(gap);
      if (!load) loads.set(gap, (load = {people: 0, walks: [], excess: 0}));
      load.people += people;
      const room =
        capacities[places.length + gap.index]! * spanMin * (1 + 1e-6);
      load.excess = Math.max(load.excess, load.people - room);
      if (walk.via === undefined && !detours.has(walk)) load.walks.push(walk);
    }
  }
  const suspects = Array.from(loads.values())
    .filter(({excess}) => excess > 0)
    .sort((a, b) => b.excess - a.excess)
    .flatMap(({walks}) => walks);
  const crowded: ExitWalk[] = [];
  for (const walk of new Set(suspects)) {
    if (fruitless.size >= MOST_FRUITLESS) break;
    const {tiers, isOneOfMany} = waysRound(map.layout, walk);
    if (tiers.length > 1) crowded.push(walk);
    else if (isOneOfMany) fruitless.add(walk);
    yield;
  }
  return crowded;
}

/** The network with these walks split into tiers, each behind an opening for its gaps. */
export function withDetours(network: Network, walks: ExitWalk[]): Network {
  if (walks.length === 0) return network;
  const {map, standard} = network;
  const detours = new Map(network.detours);
  const passes = new Map(network.passes);
  const widthsM = network.widthsM.slice();
  const capacities = network.capacities.slice();
  function openingFor(gaps: Gap[]): number {
    for (const [opening, others] of passes) {
      if (
        others.length === gaps.length &&
        gaps.every(gap => others.includes(gap))
      )
        return opening;
    }
    const widthM = gaps.reduce((sum, gap) => sum + gap.widthM, 0);
    passes.set(widthsM.length, gaps);
    capacities.push(widthM * standard.flowRatePpmPerM);
    return widthsM.push(widthM) - 1;
  }
  for (const shortest of walks) {
    detours.set(
      shortest,
      waysRound(map.layout, shortest).tiers.map(({walk, gaps}) => ({
        ...walk,
        via: gaps.length > 0 ? openingFor(gaps) : -1,
      })),
    );
  }
  return {...network, widthsM, capacities, detours, passes};
}
