import {between} from '../../geometry/planar';
import {groupBy, sumOf} from '../../lists';
import {roundDecimal} from '../rounding';
import type {Crowding, Opening} from './figures';
import type {Site} from './site';

export function exitOpening(
  {plan}: Site,
  exit: number,
  widthM: number,
): Opening {
  const {id: exitId, point} = plan.exits[exit]!;
  return {
    kind: 'exit',
    exitId,
    at: point.coordinates,
    widthM: roundDecimal(widthM, 3),
  };
}

export function sectionOpening(
  {survey, shapes}: Site,
  section: number,
): Opening {
  const {a, b, widthM} = survey.layout.sections[section]!;
  const {toPosition} = shapes.frame;
  return {
    kind: 'gap',
    at: toPosition(between(a, b, 0.5)),
    line: [toPosition(a), toPosition(b)],
    widthM,
  };
}

/** Numbered openings as users know them. A cross-section within a gate is that gate. */
export function openingsOf(site: Site, numbers: number[]): Opening[] {
  const {openings, exits} = site.survey;
  const exitAt = (number: number): number => {
    const opening = openings[number]!;
    return opening.kind === 'exit'
      ? opening.exits[0]!
      : exits.findIndex(({doors}) =>
          doors.some(({crossed}) => crossed.includes(number)),
        );
  };
  return [...groupBy(numbers, exitAt)].flatMap(([exit, own]) =>
    exit < 0
      ? own.map(section => sectionOpening(site, section))
      : exitOpening(
          site,
          exit,
          sumOf(own, number => openings[number]!.widthM),
        ),
  );
}

export function crowdingOf(
  {plan}: Site,
  openings: Opening[],
  zones: number[],
  people: number,
): Crowding {
  return {
    openings: [...openings].sort((a, b) => b.widthM - a.widthM),
    zoneIds: zones.map(zone => plan.zones[zone]!.id),
    widthM: roundDecimal(
      sumOf(openings, ({widthM}) => widthM),
      3,
    ),
    people: Math.round(people),
  };
}
