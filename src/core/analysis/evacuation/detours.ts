import type {Steps} from '../../steps';
import type {Gap} from '../walking/gaps';
import {longGapsOn, tiersOf} from '../walking/longWaysRound';
import type {ExitWalk} from '../walking/zoneWalks';
import type {Network} from './network';
import {flowsOf, type Departure} from './share';

/** Walks that send more people through a gap than it can pass, so that some must go round. */
export function* crowdedWalks(
  {map, places, capacities, detours}: Network,
  departures: Departure[],
): Steps<ExitWalk[]> {
  const loads = new Map<
    Gap,
    {people: number; walks: ExitWalk[]; isOver: boolean}
  >();
  for (const {
    route: {walk},
    people,
    spanMin,
  } of flowsOf(departures)) {
    for (const gap of longGapsOn(map.layout, walk)) {
      let load = loads.get(gap);
      if (!load) loads.set(gap, (load = {people: 0, walks: [], isOver: false}));
      load.people += people;
      load.isOver ||=
        load.people >
        capacities[places.length + gap.index]! * spanMin * (1 + 1e-6);
      if (walk.via === undefined && !detours.has(walk)) load.walks.push(walk);
    }
  }
  const crowded: ExitWalk[] = [];
  for (const walk of new Set(
    Array.from(loads.values()).flatMap(({isOver, walks}) =>
      isOver ? walks : [],
    ),
  )) {
    if (tiersOf(map.layout, walk).length > 1) crowded.push(walk);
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
      tiersOf(map.layout, shortest).map(({walk, gaps}) => ({
        ...walk,
        via: gaps.length > 0 ? openingFor(gaps) : -1,
      })),
    );
  }
  return {...network, widthsM, capacities, detours, passes};
}
