import {greatestOf, groupBy, indexesOf, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {fairShares, loadOf, type Row, type Share} from '../flows/fairShares';
import {flowRule, type FlowRule} from '../flows/flowRule';
import {steadyFlows} from '../flows/steadyFlows';
import {populationUsed} from '../occupancy';
import {floorDecimal} from '../rounding';
import type {SiteTime} from './directed';
import {amountOf, type Lost} from './exitLost';
import {capacitiesByWidth, WALKS_ASIDE_MIN} from './exitWidth';
import type {Permitted, PermittedLimit, ZonePermitted} from './figures';
import {isPastLimit, minutesToWalk, movingMin, oneExitLimit} from './formula';
import type {Loss} from './losses';
import {exitsPpmOf, problemOf, type Site} from './site';
import {trapsOf, type Stand} from './traps';
import {narrowlyServed, separateExitsOf} from './waysOut';

type Limit = Row<PermittedLimit>;

/** The flows are left this much to spare, since the same people will be routed afresh once typed in. */
const TO_SPARE = {time: 0.994, width: 0.998};
/** Routes that were made for this multiple of the time allowed are a poor start. */
const FAR_OVER = 1.25;
/** The room that the worst loss gives up, so that those nearly as bad are quickly met. */
const MARGIN = {few: 0, many: 0.01};
/** As shares of a zone's people, and of an empty zone's safe capacity. */
const FINEST = {occupied: 1e-3, empty: 0.05};
/** In people: a share that is a whole number but for rounding is not floored past it. */
const ROUNDING = 1e-6;

export type PermittedInputs = {
  whole: SiteTime;
  lost: Lost[];
  /** The density above which any zone is critical. */
  criticalAbove: number;
  passes: boolean;
  onProgress: (share: number) => void;
};

/** What a zone holds, whatever the others do. */
function ownLimit(
  site: Site,
  zone: number,
  criticalAbove: number,
): {most: number; limit: PermittedLimit} {
  const {standard} = site.plan;
  const {safeCapacity, usableM2, population} = site.capacity[zone]!;
  const {walks} = site.zones[zone]!;
  if (!walks || isPastLimit(standard, walks))
    return {most: 0, limit: 'no-way-out'};
  const most = Math.min(safeCapacity, floorDecimal(usableM2 * criticalAbove));
  if (site.shapes.zones[zone]!.isStage && population <= most)
    return {most: population, limit: 'crew'};
  return {
    most,
    limit: most === site.plan.zones[zone]!.seats ? 'seats' : 'ground',
  };
}

/** The most with which each zone's T_clear and farthest walk are in time. */
function formulaRows(
  {plan}: Site,
  zones: Loss['zones'],
  reason: PermittedLimit,
): Limit[] {
  const {standard} = plan;
  return zones.flatMap((own, zone) => {
    if (!own) return [];
    const leftAfter = (lengthM: number): number =>
      movingMin(standard) - minutesToWalk(standard, lengthM);
    const room =
      leftAfter(own.walks.farthest.lengthM) < 0
        ? 0
        : Math.max(0, leftAfter(own.walks.travelM)) * own.exitsPpm;
    return {groups: [zone], each: [1], room, reason};
  });
}

function oneExitRow(
  {plan}: Site,
  stands: Stand[],
  reason: PermittedLimit,
): Limit {
  const byZone = groupBy(stands, ({zone}) => zone);
  return {
    groups: [...byZone.keys()],
    each: [...byZone.values()].map(own => sumOf(own, ({share}) => share)),
    room: oneExitLimit(plan.standard),
    reason,
  };
}

/** The most people for whom the exits of these zones are enough. */
function exitsServe(site: Site, zones: number[]): number {
  const count = separateExitsOf(site, zones).length;
  return (
    site.plan.standard.exitsNeeded.find(([, exits]) => exits > count)?.[0] ??
    Infinity
  );
}

/** The rows that need no routes. */
function* plainRows(site: Site, losses: Lost[]): Steps<Limit[]> {
  const exitsPpm = exitsPpmOf(site);
  const open = site.zones.map(
    ({walks}, zone) => walks && {walks, exitsPpm: exitsPpm[zone]!},
  );
  yield;
  return [
    ...(yield* trapsOf(site)).map(({stands}) =>
      oneExitRow(site, stands, 'one-way-out'),
    ),
    ...(yield* narrowlyServed(site)).map(stands =>
      oneExitRow(site, stands, 'narrow-way-out'),
    ),
    ...formulaRows(site, open, 'exits'),
    ...losses.flatMap(({zones}) => formulaRows(site, zones, 'exit-lost')),
  ];
}

/** Shares out again for as long as that overfills an opening which had no row. */
function* untilBorne(
  rules: FlowRule<PermittedLimit>[],
  shareOut: () => Steps<Share<PermittedLimit>[]>,
): Steps<Share<PermittedLimit>[]> {
  for (;;) {
    const shares = yield* shareOut();
    const people = shares.map(share => share.people);
    let isBorne = true;
    for (const rule of rules) isBorne = (yield* rule.bears(people)) && isBorne;
    if (isBorne) return shares;
  }
}

/** Each zone's share, when the site may hold `counted` people at most. */
function* sharesOf(
  site: Site,
  most: number[],
  counted: Limit,
  {whole, lost, passes, onProgress}: PermittedInputs,
): Steps<Share<PermittedLimit>[]> {
  const {plan, groups, capacity} = site;
  const {loseWorstExit, peoplePerExitM} = plan.standard;
  const each = problemOf(
    site,
    most.map(own => (own > 0 ? 1 : 0)),
  );
  const withinMin = Math.max(0, movingMin(plan.standard)) * TO_SPARE.time;
  const terms = {groups, withinMin};
  const losses = loseWorstExit ? lost : [];
  const amount = amountOf(losses);

  const isFar = whole.minutes > FAR_OVER * withinMin;
  const start = isFar
    ? (yield* steadyFlows(problemOf(site), site.shortest, {withinMin})).routing
    : whole.routing;
  const inTime = yield* flowRule<PermittedLimit>(each, start, {
    ...terms,
    reason: 'exits',
  });
  const rows = [counted, ...(yield* plainRows(site, losses))];
  const couldFill = rows.filter(row => loadOf(row, most) > row.room);
  const rules = [inTime];
  if (peoplePerExitM !== null) {
    const problem = {
      ...each,
      capacities: capacitiesByWidth(site, peoplePerExitM),
    };
    rules.push(
      yield* flowRule(problem, start, {
        ...terms,
        withinMin: WALKS_ASIDE_MIN * TO_SPARE.width,
        reason: 'exit-width',
      }),
    );
  }
  for (const {capacities, routing} of losses) {
    rules.push(
      yield* flowRule({...each, capacities}, isFar ? start : routing, {
        ...terms,
        reason: 'exit-lost',
        margin: MARGIN[amount],
      }),
    );
  }

  // The crew of the stages come first, then the zones with people, and the empty ones share what is left.
  const turnOf = (zone: number): number =>
    site.shapes.zones[zone]!.isStage
      ? 0
      : capacity[zone]!.population > 0
        ? 1
        : 2;
  return yield* untilBorne(rules, function* () {
    let shares = most.map((): Share<PermittedLimit> => ({
      people: 0,
      reason: null,
    }));
    for (const turn of [0, 1, 2]) {
      const claims = capacity.map(({population, safeCapacity}, zone) => ({
        fewest: shares[zone]!.people,
        weight:
          turnOf(zone) !== turn ? 0 : turn < 2 ? population : safeCapacity,
        most: turnOf(zone) < turn ? shares[zone]!.people : most[zone]!,
      }));
      if (claims.every(claim => claim.weight * claim.most === 0)) continue;
      const next = yield* fairShares(
        claims,
        [{rows: () => couldFill}, ...rules],
        {
          from: passes && turn < 2 ? 1 : 0,
          finest: turn < 2 ? FINEST.occupied : FINEST.empty,
          onProgress,
        },
      );
      shares = shares.map((share, zone) =>
        turnOf(zone) === turn ? next[zone]! : share,
      );
    }
    return shares;
  });
}

/** The most that can be typed for a zone without the multiplier taking it past this. */
function typedFor(people: number, multiplier: number): number {
  let typed = Math.floor((people + 0.5) / multiplier);
  while (typed > 0 && populationUsed(typed, multiplier) > people) typed--;
  return typed;
}

/** One figure for each zone. Typed in together, they pass every check that turns on the number of people. */
export function* permittedOf(
  site: Site,
  inputs: PermittedInputs,
): Steps<ZonePermitted[]> {
  const {capacity, scenario} = site;
  const zones = indexesOf(capacity);
  const limits = zones.map(zone => ownLimit(site, zone, inputs.criticalAbove));
  const most = limits.map(limit => limit.most);

  // Only zones that get people bring their exits to the count, so it may have to be taken again.
  let room = exitsServe(
    site,
    zones.filter(zone => most[zone]! > 0),
  );
  for (;;) {
    const counted: Limit = {
      groups: zones,
      each: zones.map(() => 1),
      room,
      reason: 'too-few-exits',
    };
    const shares = yield* sharesOf(site, most, counted, inputs);
    const figures = shares.map(({people, reason}, zone) => {
      const permittedTyped = typedFor(
        Math.floor(people + ROUNDING),
        scenario.popMultiplier,
      );
      return {
        permitted: populationUsed(permittedTyped, scenario.popMultiplier),
        permittedTyped,
        permittedLimit: reason ?? limits[zone]!.limit,
      };
    });
    const served = exitsServe(
      site,
      zones.filter(zone => figures[zone]!.permitted > 0),
    );
    if (served >= room || sumOf(figures, ({permitted}) => permitted) <= served)
      return figures;
    room = served;
  }
}

/** The zones' figures together, and what limits the largest. The ground is named only when nothing else limits anybody. */
export function sitePermitted(zones: ZonePermitted[]): Permitted {
  const isOwn = (limit: PermittedLimit): boolean =>
    ['ground', 'seats', 'crew'].includes(limit);
  const held = zones.filter(zone => zone.permittedLimit !== 'crew');
  const byRules = held.filter(
    zone => !isOwn(zone.permittedLimit) && zone.permitted > 0,
  );
  const named = byRules.length > 0 ? byRules : held;
  const most = greatestOf(named, ({permitted}) => permitted);
  return {
    permitted: sumOf(zones, ({permitted}) => permitted),
    permittedLimit:
      named.find(({permitted}) => permitted === most)?.permittedLimit ??
      'ground',
  };
}
