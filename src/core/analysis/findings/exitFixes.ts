import type {Point} from '../../geometry/frame';
import {distance} from '../../geometry/planar';
import type {Steps} from '../../steps';
import type {Crowd} from '../evacuation/network';
import type {Site} from '../evacuation/site';
import type {Fix} from '../results';
import {leadsOut} from '../walking/walkMap';

const MOST_TRIES = 3;

/** An exit near the trouble that, once linked and open, gives the zone a good enough way. */
export function* exitFixes(
  {plan, scenario, shapes, surveyor, survey}: Site,
  zone: number,
  trouble: Point,
  isEnough: (way: Crowd['way']) => boolean,
): Steps<Fix[]> {
  const zoneId = plan.zones[zone]!.id;
  const own = survey.linked[zone]!;
  // An exit that was closed on purpose is offered only to its own zones.
  const candidates = survey.places
    .map((place, exit) => ({place, exit, offM: distance(place.at, trouble)}))
    .filter(({place, exit}) =>
      survey.isOpen[exit]
        ? !own.includes(exit) && leadsOut(survey.map, place)
        : plan.exits[exit]!.zoneIds.includes(zoneId),
    )
    .sort((a, b) => a.offM - b.offM)
    .slice(0, MOST_TRIES);
  for (const {exit} of candidates) {
    const opened = survey.isOpen[exit]
      ? survey
      : yield* surveyor.survey(
          plan,
          shapes,
          survey.isOpen.map((isOpen, i) => isOpen || i === exit),
        );
    const {way} = yield* opened.walksOf(
      zone,
      [...own, exit].sort((a, b) => a - b),
    );
    if (way && isEnough(way)) {
      return [
        {
          kind: 'use-exit',
          exitId: plan.exits[exit]!.id,
          zoneId,
          scenarioId: scenario.id,
        },
      ];
    }
  }
  return [];
}
