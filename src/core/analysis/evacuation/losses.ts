import {footOn} from '../../geometry/stations';
import {MITRE_LIMIT} from '../../geometry/strips';
import {least} from '../../geometry/vectors';
import {distinct} from '../../lists';
import type {Steps} from '../../steps';
import {routesToExits} from '../flows/nearbyExits';
import {pricesToShut} from '../flows/router';
import {createPicker} from '../flows/tally';
import {exitsPpmOf, type Site} from './site';
import type {Trap} from './traps';
import {
  createWalker,
  type Walker,
  type Distances,
  type ZoneWalks,
} from './zoneWalks';
import {walksUnder} from './zoneWays';

/** The site with some exits closed. */
export type Loss = Trap & {
  /** By opening: the exit's are shut, and those that end on its gate now count. */
  capacities: number[];
  /** By zone, for those that can still get out. Any distance that cannot matter may be long. */
  zones: ({walks: Distances; exitsPpm: number} | null)[];
  /** Some ground has no way out. */
  strandsSome: boolean;
};

function capacitiesWithout(
  {survey, capacities, plan}: Site,
  exits: number[],
): number[] {
  const without = capacities.slice();
  for (const exit of exits) {
    const {gaps, gate} = survey.places[exit]!;
    for (const opening of [...survey.exits[exit]!.stretches, ...gaps])
      without[opening] = 0;
    if (!gate) continue;
    const toTipM = (MITRE_LIMIT * gate.thicknessM) / 2;
    survey.layout.sections.forEach(({b, widthM, endsOnGate}, section) => {
      if (endsOnGate && footOn(gate.mouth, b).offM <= toTipM) {
        without[section] = widthM * plan.standard.flowRatePpmPerM;
      }
    });
  }
  return without;
}

/** By opening that a loss can shut: the zones with a shortest route through it. */
export function zonesByOpening({zones, survey}: Site): Map<number, number[]> {
  const isGap = survey.openings.map(() => false);
  const gaps = survey.places.flatMap(place => place?.gaps ?? []);
  for (const gap of gaps) isGap[gap] = true;
  // Finding what a route crosses is slow, and most exits stand in no gap.
  const gapsOn = gaps.length > 0 ? createPicker(isGap) : () => [];
  const users = new Map<number, number[]>();
  zones.forEach(({starts}, zone) => {
    const openings = starts.flatMap(({nearest}) =>
      nearest.flatMap(({route}) => [route.stretch, ...gapsOn(route)]),
    );
    for (const opening of distinct(openings)) {
      if (!users.has(opening)) users.set(opening, []);
      users.get(opening)!.push(zone);
    }
  });
  return users;
}

/** Walks again only from the zones whose shortest routes the loss cuts. */
export function* lossOf(
  site: Site,
  trap: Trap,
  users: Map<number, number[]>,
  enoughM: number,
): Steps<Loss> {
  const capacities = capacitiesWithout(site, trap.exits);
  const moved = new Set(
    trap.exits
      .flatMap(exit => [
        ...site.survey.exits[exit]!.stretches,
        ...site.survey.places[exit]!.gaps,
      ])
      .flatMap(opening => users.get(opening) ?? []),
  );
  const zones: Loss['zones'] = site.zones.map(() => null);
  const exitsPpm = exitsPpmOf(site, capacities);
  let strandsSome = false;
  let walker: Walker | undefined;
  const walkerNow = (): Walker =>
    (walker ??= createWalker(
      site.survey,
      site.network,
      pricesToShut(capacities),
    ));
  const shutsGaps = trap.exits.some(
    exit => site.survey.places[exit]!.gaps.length > 0,
  );
  const routes = yield* routesToExits(site.network, site.sources);

  /** The routes that are known to other exits may show that no walk is long enough to matter. */
  function fromKnownRoutes(zone: number, walks: ZoneWalks): Distances | null {
    const ways = site.zones[zone]!;
    const first = site.groups.of.indexOf(zone);
    const lengthM = walksUnder(site.network, ways, (_, i) => {
      const open = routes[first + i]!.filter(
        ({stretch}) => capacities[stretch]! > 0,
      );
      return least(open, ({walkMin}) => walkMin)?.walkMin ?? Infinity;
    });
    if (lengthM > enoughM) return null;
    // No travel distance is longer, so it need only be measured if T_clear could then matter.
    const {population, safeCapacity} = site.capacity[zone]!;
    const queueMin = Math.max(population, safeCapacity) / exitsPpm[zone]!;
    const {minPerM} = site.network;
    const travel = !trap.exits.includes(walks.exit)
      ? walks
      : queueMin + lengthM * minPerM <= enoughM * minPerM
        ? {travelM: lengthM}
        : walkerNow().travelFrom(walks.from, ways.linked);
    return (
      travel && {...walks, ...travel, farthest: {...walks.farthest, lengthM}}
    );
  }

  for (const zone of site.order) {
    const ways = site.zones[zone]!;
    let walks: Distances | null = ways.walks;
    if (ways.walks && moved.has(zone)) {
      walks =
        (shutsGaps ? null : fromKnownRoutes(zone, ways.walks)) ??
        (yield* walkerNow().walksOf(site.shapes.zones[zone]!, ways, enoughM));
      yield;
    }
    strandsSome ||= ways.walks !== null && !walks?.isWhole;
    if (walks) zones[zone] = {walks, exitsPpm: exitsPpm[zone]!};
  }
  return {...trap, capacities, zones, strandsSome};
}
