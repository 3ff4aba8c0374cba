import {defineMessages} from '@formatjs/intl';

import {holdsCrowd, populationUsed} from '../../analysis/occupancy';
import type {Crowding, Route} from '../../analysis/results';
import {linkSegments} from '../../geometry/closest';
import {frameAt} from '../../geometry/frame';
import {greatestOf, groupBy, sumOf} from '../../lists';
import {scenarioOf} from '../../plan/edits';
import type {Plan, Zone} from '../../plan/records';
import type {Steps} from '../../steps';
import {listNames} from '../../text/objectName';
import type {Fix, Trial} from '../check';
import {exitIdsOf, occupiedIds} from '../subjects';
import {MOST_NAMES, zoneName} from '../words';

const m = defineMessages({
  label: {
    id: 'fix.admitFewer',
    defaultMessage:
      'Admit {count, plural, one {# fewer person} other {# fewer people}}',
  },
  lowered: {id: 'fix.lowered', defaultMessage: '{zone} to {people, number}'},
  lowers: {
    id: 'fix.lowers',
    defaultMessage:
      'Lowers the typed population of {zones}{scenarios, plural, one {} other {, in every scenario}}.',
  },
});

const TOUCHING_M = 0.01;

/** A stage keeps its crew, unless the finding is about stages alone. */
function zonesToLower(plan: Plan, zoneIds: string[]): Zone[] {
  const ids = new Set(zoneIds);
  const zones = plan.zones.filter(({id}) => ids.has(id));
  const crowds = zones.filter(({type}) => holdsCrowd(type));
  return (crowds.length > 0 ? crowds : zones).filter(
    ({population}) => population > 1,
  );
}

/** Emptying a zone would clear anything, so each keeps somebody. */
const spareIn = (zones: Zone[]): number =>
  sumOf(zones, ({population}) => population - 1);

function lowerBy(
  plan: Plan,
  zones: Zone[],
  typedFewer: number,
  multiplier: number,
): Fix {
  // Rounding the running total shares out exactly that many, in proportion.
  const share = typedFewer / spareIn(zones);
  const populations = new Map<string, number>();
  let total = 0;
  let count = 0;
  for (const {id, population} of zones) {
    const before = Math.round(total);
    total += share * (population - 1);
    const left = population - (Math.round(total) - before);
    if (left < population) populations.set(id, left);
    count +=
      populationUsed(population, multiplier) - populationUsed(left, multiplier);
  }
  return {
    kind: 'admit-fewer',
    apply: current => ({
      ...current,
      zones: current.zones.map(zone =>
        populations.has(zone.id)
          ? {...zone, population: populations.get(zone.id)!}
          : zone,
      ),
    }),
    label: ({intl}) => intl.formatMessage(m.label, {count}),
    note(format) {
      const {intl} = format;
      const each = [...populations].map(([id, people]) =>
        intl.formatMessage(m.lowered, {
          zone: zoneName({format, plan}, id),
          people,
        }),
      );
      return intl.formatMessage(m.lowers, {
        zones: listNames(intl, each, MOST_NAMES),
        scenarios: plan.scenarios.length,
      });
    },
  };
}

/** The fewest people to turn away from these zones, in proportion. `guess` is after the multiplier. */
export function admitFewer(
  {plan, figures, least}: Trial,
  zoneIds: string[],
  guess: number,
): Steps<Fix | null> {
  const {popMultiplier} = scenarioOf(plan, figures.scenarioId);
  const zones = zonesToLower(plan, zoneIds);
  return least(
    {from: 0, guess: guess / popMultiplier, most: spareIn(zones), step: 1},
    fewer => lowerBy(plan, zones, fewer, popMultiplier),
  );
}

/** Those of a crowd's zones that send much of their people through its openings. */
function chiefZones({figures}: Trial, {openings, zoneIds}: Crowding): string[] {
  const {toPoint} = frameAt(figures.origin);
  const exitIds = exitIdsOf(openings);
  const gaps = openings.flatMap(opening =>
    opening.kind === 'gap' ? [opening.line.map(toPoint)] : [],
  );
  const passes = ({exitId, path}: Route): boolean =>
    exitIds.includes(exitId) ||
    gaps.some(([a, b]) =>
      path
        .slice(1)
        .some(
          (to, i) => linkSegments(path[i]!, to, a!, b!).length < TOUCHING_M,
        ),
    );
  const routes = groupBy(figures.routes, ({zoneId}) => zoneId);
  const shares = zoneIds.map(id => {
    const own = routes.get(id) ?? [];
    const through = sumOf(own, route => (passes(route) ? route.people : 0));
    return through && through / sumOf(own, ({people}) => people);
  });
  const most = greatestOf(shares, share => share);
  return zoneIds.filter((_, i) => shares[i]! >= most / 2);
}

/**
 * Brings a crowd down to about this share. A zone that adds only a few to it is spared
 * if it can be, and the rest of the site is asked only if the crowd's zones are not enough.
 */
export function* thinCrowd(
  trial: Trial,
  crowd: Crowding,
  share: number,
): Steps<Fix | null> {
  let tried = 0;
  for (const ids of [
    chiefZones(trial, crowd),
    crowd.zoneIds,
    occupiedIds(trial),
  ]) {
    if (ids.length === tried) continue;
    tried = ids.length;
    const people = sumOf(trial.figures.zones, ({id, population}) =>
      ids.includes(id) ? population : 0,
    );
    const fix = yield* admitFewer(trial, ids, people * (1 - share));
    if (fix) return fix;
  }
  return null;
}
