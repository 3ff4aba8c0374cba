import {defineMessages} from '@formatjs/intl';

import {gapWidthAt} from '../../analysis/congestion';
import type {Opening} from '../../analysis/results';
import {ceilDecimal} from '../../analysis/rounding';
import {widenGapAt} from '../../editing/resizeGap';
import {sumOf} from '../../lists';
import {findRecord, updateRecord} from '../../plan/edits';
import type {Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Formatter} from '../../text/formatter';
import {listNames} from '../../text/objectName';
import type {Fix, Trial} from '../check';
import {isSameOpening} from '../subjects';
import type {Found} from '../types';
import {exitName, MOST_NAMES} from '../words';

const m = defineMessages({
  one: {id: 'fix.widen', defaultMessage: 'Widen {name} to {width}'},
  many: {id: 'fix.widenMany', defaultMessage: 'Widen {name}'},
  gaps: {
    id: 'fix.gaps',
    defaultMessage: '{count, plural, one {the gap} other {# gaps}}',
  },
  withGap: {id: 'fix.withGap', defaultMessage: '{name} and its gap'},
  each: {id: 'fix.widenEach', defaultMessage: '{name} to {width}'},
  widens: {id: 'fix.widens', defaultMessage: 'Widens {openings}.'},
});

/** What some openings need: each a least width, or all together so many times theirs. */
export type Need = {openings: Opening[]} & ({eachM: number} | {factor: number});

/** An opening, and the width that it is to have. */
type Widened = {opening: Opening; widthM: number};

/** The search ends after this many rounds in a row that take in no other opening. */
const MOST_IDLE_ROUNDS = 16;
/** An opening that has come this near to its new width has taken it. */
const TAKEN_M = 0.02;

const standsInNarrower = (plan: Plan, {opening, widthM}: Widened): boolean =>
  (gapWidthAt(plan, opening.at) ?? Infinity) < widthM;

/** An exit is no wider than the gap that it stands in, so the two go together. */
function widenOne(plan: Plan, widened: Widened): Plan {
  const {opening, widthM} = widened;
  const next = standsInNarrower(plan, widened)
    ? (widenGapAt(plan, opening.at, widthM) ?? plan)
    : plan;
  const exit =
    opening.kind === 'exit' && findRecord(next, 'exits', opening.exitId);
  return exit && exit.widthM < widthM
    ? updateRecord(next, 'exits', exit.id, {widthM})
    : next;
}

function widening(plan: Plan, chosen: Widened[]): Fix {
  const placeOf = ({opening}: Widened): number =>
    plan.exits.findIndex(
      ({id}) => opening.kind === 'exit' && opening.exitId === id,
    );
  const all = [...chosen].sort((a, b) => placeOf(a) - placeOf(b));
  const withGaps = all.map(
    one =>
      one.opening.kind === 'exit' &&
      widenOne(plan, one).barriers !== plan.barriers,
  );
  const gaps = all.filter(({opening}) => opening.kind === 'gap').length;
  const isAlike = all.every(({widthM}) => widthM === all[0]!.widthM);

  function namesOf(format: Formatter): string[] {
    const {formatMessage} = format.intl;
    return all.map(({opening}, i) => {
      if (opening.kind === 'gap') return formatMessage(m.gaps, {count: 1});
      const name = exitName({format, plan}, opening.exitId);
      return withGaps[i] ? formatMessage(m.withGap, {name}) : name;
    });
  }
  function label(format: Formatter): string {
    const {intl} = format;
    const names = namesOf(format).filter(
      (_, i) => all[i]!.opening.kind === 'exit',
    );
    if (gaps > 0) names.unshift(intl.formatMessage(m.gaps, {count: gaps}));
    const name = listNames(intl, names, MOST_NAMES);
    return intl.formatMessage(isAlike ? m.one : m.many, {
      name,
      width: format.neededWidth(all[0]!.widthM),
    });
  }
  function note(format: Formatter): string {
    const {intl} = format;
    const each = namesOf(format).map((name, i) =>
      intl.formatMessage(m.each, {
        name,
        width: format.neededWidth(all[i]!.widthM),
      }),
    );
    return intl.formatMessage(m.widens, {
      openings: listNames(intl, each, 2 * MOST_NAMES),
    });
  }
  return {
    kind: 'widen',
    apply: current => all.reduce(widenOne, current),
    label,
    note: isAlike ? undefined : note,
    at: all[0]!.opening.at,
  };
}

/** The width to which the narrowest must all rise to gain this much. So no one opening comes to matter most. */
function levelFor(openings: Opening[], gainM: number): number {
  const widths = openings.map(({widthM}) => widthM).sort((a, b) => a - b);
  let totalM = gainM;
  for (let count = 1; ; count++) {
    totalM += widths[count - 1]!;
    if (totalM / count <= (widths[count] ?? Infinity)) return totalM / count;
  }
}

/**
 * Widens what the finding names, runs the plan, and widens whatever then holds the same
 * people, such as the exit behind a gap, until the finding is gone.
 */
export function* widenWays<Detail>(
  trial: Trial,
  found: Found<Detail>,
  needOf: (detail: Detail) => Need | null,
): Steps<Fix | null> {
  let chosen: Widened[] = [];
  /** Those that stand between things that cannot be moved. */
  const stuck: Opening[] = [];
  const chosenAs = (opening: Opening): Widened | undefined =>
    chosen.find(one => isSameOpening(one.opening, opening));

  let need = needOf(found.detail);
  let mostChosen = 0;
  for (let idle = 0; need && idle < MOST_IDLE_ROUNDS; idle++) {
    for (const opening of need.openings) {
      const asked = chosenAs(opening);
      if (!asked || opening.widthM >= asked.widthM - TAKEN_M) continue;
      stuck.push(opening);
      chosen = chosen.filter(one => one !== asked);
    }
    const free = need.openings.filter(
      opening => !stuck.some(other => isSameOpening(opening, other)),
    );
    if (free.length === 0) return null;

    const totalM = sumOf(need.openings, ({widthM}) => widthM);
    const levelM =
      'eachM' in need
        ? need.eachM
        : ceilDecimal(
            levelFor(free, Math.max(TAKEN_M, totalM * (need.factor - 1))),
            1,
          );
    const raised = free
      .filter(({widthM}) => widthM < levelM)
      .map(opening => ({
        opening,
        // Where asking again for the same would change nothing, a little more is asked.
        widthM: Math.max(
          levelM,
          ceilDecimal((chosenAs(opening)?.widthM ?? 0) + 0.01, 2),
        ),
      }));
    if (raised.length === 0) return null;
    const replaced = raised.map(({opening}) => chosenAs(opening));
    chosen = [...chosen.filter(one => !replaced.includes(one)), ...raised];
    if (chosen.length > mostChosen) [mostChosen, idle] = [chosen.length, 0];

    const fix = widening(trial.plan, chosen);
    const after = yield* trial.after(fix);
    if (!after) return null;
    if (!after.left) return fix;
    need = needOf(after.left.detail as Detail);
  }
  return null;
}
