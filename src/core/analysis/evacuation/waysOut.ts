import {least} from '../../geometry/vectors';
import {distinct, groupBy, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import type {Routing} from '../flows/network';
import {connectionsOf} from '../paths/rooms';
import {roundDecimal} from '../rounding';
import {fullestOf} from './exitWidth';
import type {Crowding, Opening, WaysOut} from './figures';
import {oneExitLimit} from './formula';
import {crowdingOf, exitOpening, sectionOpening} from './openings';
import type {Site} from './site';
import {peopleIn, trapsOf, type Stand, type Trap} from './traps';
import {widestWays, type Narrowest} from './widestWays';

/** A nook smaller than this, such as the slit between two stalls, is not a zone's way out. */
const NOOK_M2 = 10;
/** Two traps, one inside the other, that hold about the same people are one cause. */
const SAME_TRAP = 0.8;
/** Lines that cross leave slivers, so a trap is inside another that holds all but this share of its people. */
const STRAYS = 0.01;

/** A sliver of another zone, as in a pen's doorway, adds nobody. */
const wholePeopleIn = (site: Site, stands: Stand[]): number =>
  roundDecimal(peopleIn(site, stands));

export const isOverOneExit = (site: Site, stands: Stand[]): boolean =>
  wholePeopleIn(site, stands) > oneExitLimit(site.plan.standard);

function zonesOf(site: Site, stands: Stand[]): number[] {
  const zones = [...groupBy(stands, ({zone}) => zone)];
  const named = zones.filter(([, own]) => wholePeopleIn(site, own) > 0);
  return (named.length > 0 ? named : zones)
    .map(([zone]) => zone)
    .sort((a, b) => a - b);
}

const crowdingBehind = (
  site: Site,
  openings: Opening[],
  stands: Stand[],
): Crowding =>
  crowdingOf(
    site,
    openings,
    zonesOf(site, stands),
    wholePeopleIn(site, stands),
  );

const openingAt = (site: Site, {widthM, exit, section}: Narrowest): Opening =>
  exit === undefined
    ? sectionOpening(site, section!)
    : exitOpening(site, exit, widthM);

/** The separate exits that these zones can use. */
export function separateExitsOf(site: Site, zones: number[]): number[][] {
  const usable = new Set(
    distinct(zones.map(zone => site.zones[zone]!.exits)).flat(),
  );
  return site.survey.separateExits
    .map(exits => exits.filter(exit => usable.has(exit)))
    .filter(exits => exits.length > 0);
}

function soleWays(site: Site, traps: Trap[]): Crowding[] {
  const over = traps
    .filter(({stands}) => isOverOneExit(site, stands))
    .map(({exits, section, stands}) => ({
      stands,
      isExit: section === null,
      crowding: crowdingBehind(
        site,
        section === null
          ? exits.map(exit =>
              exitOpening(site, exit, site.survey.places[exit]!.widthM),
            )
          : [sectionOpening(site, section)],
        stands,
      ),
    }))
    .sort((a, b) => b.crowding.people - a.crowding.people);
  const causes: {stands: Set<Stand>; traps: typeof over}[] = [];
  for (const trap of over) {
    const outer = causes.find(
      ({stands}) =>
        peopleIn(
          site,
          trap.stands.filter(stand => !stands.has(stand)),
        ) <=
        STRAYS * trap.crowding.people,
    );
    const first = outer?.traps[0]!.crowding;
    if (!outer) causes.push({stands: new Set(trap.stands), traps: [trap]});
    else if (trap.crowding.people >= SAME_TRAP * first!.people)
      outer.traps.push(trap);
    else if (trap.crowding.zoneIds.length < first!.zoneIds.length) {
      causes.unshift({stands: new Set(trap.stands), traps: [trap]});
    }
  }
  return causes
    .map(
      cause =>
        least(cause.traps, ({isExit, crowding}) =>
          isExit ? 0 : crowding.widthM,
        )!.crowding,
    )
    .sort((a, b) => b.people - a.people);
}

/** The pieces of ground from which every way out is somewhere under the least width. */
export function* narrowlyServed(
  site: Site,
): Steps<(Stand & {narrowest: Narrowest})[][]> {
  const {minExitWidthM} = site.plan.standard;
  const {rooms, sections} = site.survey.layout;
  const narrow = (yield* widestWays(site)).filter(
    ({narrowest}) => narrowest.widthM < minExitWidthM,
  );
  const pieces = connectionsOf(
    rooms,
    section => sections[section]!.widthM >= minExitWidthM,
  );
  return [...groupBy(narrow, ({room}) => pieces.of(room)).values()];
}

/** By zone: the narrowest place on its widest way out, from the ground that is worst off. */
export function* narrowestOf(site: Site): Steps<(Opening | null)[]> {
  const byZone = groupBy(yield* widestWays(site), ({zone}) => zone);
  return site.zones.map((_, zone) => {
    const stands = byZone.get(zone);
    if (!stands) return null;
    const nookM2 = Math.min(
      NOOK_M2,
      sumOf(stands, ({areaM2}) => areaM2) / stands.length,
    );
    const places = [...groupBy(stands, ({narrowest}) => narrowest)].filter(
      ([, own]) => sumOf(own, ({areaM2}) => areaM2) >= nookM2 * (1 - 1e-9),
    );
    return openingAt(site, least(places, ([{widthM}]) => widthM)![0]);
  });
}

export function* waysOutOf(site: Site, routing: Routing): Steps<WaysOut> {
  const occupied = site.capacity.flatMap(({population}, zone) =>
    population > 0 ? zone : [],
  );
  return {
    separateExits: separateExitsOf(site, occupied).map(exits =>
      exits.map(exit => site.plan.exits[exit]!.id),
    ),
    soleWays: soleWays(site, yield* trapsOf(site)),
    narrowWays: (yield* narrowlyServed(site))
      .filter(stands => isOverOneExit(site, stands))
      .map(stands =>
        crowdingBehind(
          site,
          distinct(stands.map(({narrowest}) => narrowest)).map(place =>
            openingAt(site, place),
          ),
          stands,
        ),
      )
      .sort((a, b) => b.people - a.people),
    fullest: yield* fullestOf(site, routing),
  };
}
