import type {Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import type {ZoneCapacity} from '../results';
import {floorDecimal} from '../rounding';
import type {SiteShapes} from '../siteShapes';
import type {Survey, Surveyor} from '../walking/survey';
import type {ZoneWalks} from '../walking/zoneWalks';
import {networkOf, type Crowd, type Network} from './network';

export type Setting = {
  plan: Plan;
  scenario: Scenario;
  shapes: SiteShapes;
  surveyor: Surveyor;
  /** By zone. */
  capacities: ZoneCapacity[];
  /** The density above which any zone is critical. */
  criticalAbove: number;
};

/** All that the times depend on, with one set of exits open. */
export type Site = Setting & {
  survey: Survey;
  network: Network;
  walks: ZoneWalks[];
};

export function* siteWith(setting: Setting, isOpen: boolean[]): Steps<Site> {
  const {plan, shapes, surveyor} = setting;
  const survey = yield* surveyor.survey(plan, shapes, isOpen);
  const walks: ZoneWalks[] = [];
  for (let zone = 0; zone < plan.zones.length; zone++) {
    walks.push(yield* survey.walksOf(zone));
    yield;
  }
  const widthsM = plan.exits.map(({widthM}) => widthM);
  const network = networkOf(survey, widthsM, plan.standard);
  return {...setting, survey, network, walks};
}

export const populationsOf = ({capacities}: Setting): number[] =>
  capacities.map(({population}) => population);

/** The most people with which a zone's ground passes. */
export function groundLimit(
  {capacities, criticalAbove}: Setting,
  zone: number,
): number {
  const {safeCapacity, usableM2} = capacities[zone]!;
  return Math.min(safeCapacity, floorDecimal(usableM2 * criticalAbove));
}

/** The zones that have people, and a way out for them. */
export function crowdsOf({walks}: Site, people: number[]): Crowd[] {
  return walks.flatMap(({way}, zone) =>
    way && people[zone]! > 0 ? {zone, people: people[zone]!, way} : [],
  );
}

export const isStranded = ({walks, capacities}: Site): boolean =>
  walks.some(({way}, zone) => !way && capacities[zone]!.population > 0);
