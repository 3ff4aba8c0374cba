import {defineMessages} from '@formatjs/intl';

import type {Finding, Fix} from '../analysis/results';
import {findRecord} from '../plan/edits';
import type {Plan} from '../plan/records';
import type {Formatter} from './formatter';
import {objectName} from './objectName';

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
});

/** What has to be drawn, where no fix can be worked out. */
export const findingAdvice = defineMessages({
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

/** "Widen North gate to 3.1 m, or admit 849 fewer people.", or else advice. */
export function describeRemedy(
  format: Formatter,
  plan: Plan,
  {kind, fixes}: Finding,
): string {
  const {intl} = format;
  if (fixes.length === 0) return intl.formatMessage(findingAdvice[kind]);
  const sentence = fixes
    .map(fix => describeFix(format, plan, fix))
    .reduce((first, next) =>
      intl.formatMessage(m.or, {
        first,
        second: next.charAt(0).toLowerCase() + next.slice(1),
      }),
    );
  return `${sentence}.`;
}
