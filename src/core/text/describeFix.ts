import {defineMessages} from '@formatjs/intl';

import {narrowGapOf} from '../checks/narrowGap';
import type {Finding, Fix} from '../analysis/results';
import {findRecord} from '../plan/edits';
import type {Plan} from '../plan/records';
import type {Formatter} from './formatter';
import {listNames, objectName} from './objectName';

// Each starts with its verb, which goes into lower case after "or".
const m = defineMessages({
  widen: {id: 'fix.widen', defaultMessage: 'Widen {name} to {width}'},
  admitFewer: {
    id: 'fix.admitFewer',
    defaultMessage:
      'Admit {count, plural, one {# fewer person} other {# fewer people}}',
  },
  reduceFlow: {id: 'fix.reduceFlow', defaultMessage: 'Hold the flow to {flow}'},
  link: {id: 'fix.link', defaultMessage: 'Link {exit} to {zone}'},
  open: {id: 'fix.open', defaultMessage: 'Open {exit} for {zone}'},
  or: {id: 'fix.or', defaultMessage: '{first}, or {second}'},
  orElse: {id: 'fix.orElse', defaultMessage: '{advice} Or {fixes}.'},
  lowered: {id: 'fix.lowered', defaultMessage: '{zone} to {people, number}'},
  lowers: {
    id: 'fix.lowers',
    defaultMessage:
      'Lowers the typed population of {zones}{scenarios, plural, one {} other {, in every scenario}}.',
  },
});

const gapAdvice = defineMessages({
  only: {
    id: 'advice.gap',
    defaultMessage:
      'Widen the gap to at least {width}, or cut another. A wider exit will not help.',
  },
  'one-of-several': {
    id: 'advice.gaps',
    defaultMessage:
      'The openings need at least {more} more between them. Widen a gap, or cut another.',
  },
  filled: {
    id: 'advice.filledGap',
    defaultMessage:
      'An exit is no wider than the gap that it stands in. Widen both to at least {width}.',
  },
});

/** What has to be drawn, where no fix can be worked out. */
const findingAdvice = defineMessages({
  'no-exit': {
    id: 'advice.noExit',
    defaultMessage:
      'Place an exit that leads out of the site, and link it to the zone.',
  },
  'cut-off': {
    id: 'advice.cutOff',
    defaultMessage: 'Cut a gap in the barrier, or give that ground an exit.',
  },
  'slow-queue': {
    id: 'advice.slowQueue',
    defaultMessage: 'Widen the ways out, or add another.',
  },
  'long-walk': {
    id: 'advice.longWalk',
    defaultMessage: 'Place an exit nearer to that point.',
  },
  'travel-limit': {
    id: 'advice.travelLimit',
    defaultMessage: 'Place an exit nearer to that point.',
  },
  'over-capacity': {
    id: 'advice.overCapacity',
    defaultMessage: 'Enlarge the zone, or admit fewer people.',
  },
  congestion: {
    id: 'advice.congestion',
    defaultMessage: 'Widen the opening, or send people another way.',
  },
  'corridor-narrow': {
    id: 'advice.corridorNarrow',
    defaultMessage: 'Widen the corridor.',
  },
  'corridor-crossed': {
    id: 'advice.corridorCrossed',
    defaultMessage: 'Cut a gap in the barrier, or move one of the two.',
  },
  'corridor-obstructed': {
    id: 'advice.corridorObstructed',
    defaultMessage: 'Move what stands in the corridor, or lead it another way.',
  },
});

/** "Widen North gate to 3.1 m": fit for a button. */
export function describeFix(format: Formatter, plan: Plan, fix: Fix): string {
  const {intl} = format;
  switch (fix.kind) {
    case 'widen':
      return intl.formatMessage(m.widen, {
        name: objectName(intl, plan, fix.target),
        width: format.neededWidth(fix.widthM),
      });
    case 'admit-fewer':
      return intl.formatMessage(m.admitFewer, {count: fix.fewer});
    case 'reduce-flow':
      return intl.formatMessage(m.reduceFlow, {
        flow: format.flow(fix.expectedFlowPpm),
      });
    case 'use-exit': {
      const scenario = findRecord(plan, 'scenarios', fix.scenarioId);
      const isOpen =
        findRecord(plan, 'exits', fix.exitId)?.enabled &&
        !scenario?.disabledExitIds.includes(fix.exitId);
      return intl.formatMessage(isOpen ? m.link : m.open, {
        exit: objectName(intl, plan, {list: 'exits', id: fix.exitId}),
        zone: objectName(intl, plan, {list: 'zones', id: fix.zoneId}),
      });
    }
  }
}

/** What a fix changes beyond what its button says. */
export function describeSideEffect(
  {intl}: Formatter,
  plan: Plan,
  fix: Fix,
): string | null {
  if (fix.kind !== 'admit-fewer') return null;
  const zones = Object.entries(fix.populations).map(([id, people]) =>
    intl.formatMessage(m.lowered, {
      zone: objectName(intl, plan, {list: 'zones', id}),
      people,
    }),
  );
  return intl.formatMessage(m.lowers, {
    zones: listNames(intl, zones, 4),
    scenarios: plan.scenarios.length,
  });
}

/** What to draw, where the fixes do not cover it. */
export function describeAdvice(
  format: Formatter,
  plan: Plan,
  finding: Finding,
): string | null {
  const {kind, fixes} = finding;
  const gap = narrowGapOf(plan, finding);
  if (gap) {
    return format.intl.formatMessage(gapAdvice[gap.kind], {
      width: format.neededWidth(gap.neededM),
      more: format.neededWidth(gap.moreM),
    });
  }
  // Turning people away is never the only way to shorten a queue.
  const isOnlyFewer =
    kind === 'slow-queue' && fixes.every(fix => fix.kind === 'admit-fewer');
  return fixes.length === 0 || isOnlyFewer
    ? format.intl.formatMessage(findingAdvice[kind])
    : null;
}

const uncapitalise = (words: string): string =>
  words.charAt(0).toLowerCase() + words.slice(1);

/** "Widen North gate to 3.1 m, or admit 849 fewer people.", after any advice. */
export function describeRemedy(
  format: Formatter,
  plan: Plan,
  finding: Finding,
): string {
  const {intl} = format;
  const advice = describeAdvice(format, plan, finding);
  if (finding.fixes.length === 0) return advice!;
  const fixes = finding.fixes
    .map(fix => describeFix(format, plan, fix))
    .reduce((first, next) =>
      intl.formatMessage(m.or, {first, second: uncapitalise(next)}),
    );
  return advice
    ? intl.formatMessage(m.orElse, {advice, fixes: uncapitalise(fixes)})
    : `${fixes}.`;
}
