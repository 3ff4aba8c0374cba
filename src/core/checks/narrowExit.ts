import {defineMessages} from '@formatjs/intl';

import {roundDecimal} from '../analysis/rounding';
import {least} from '../geometry/vectors';
import {groupBy} from '../lists';
import {updateRecord} from '../plan/edits';
import type {Plan, Position} from '../plan/records';
import type {Check, Fix, Measured} from './check';
import {widenWays} from './fixes/widenWays';
import {refsTo} from './subjects';
import {exitName, exitNames, ruleWords} from './words';

const m = defineMessages({
  title: {id: 'finding.title.narrowExit', defaultMessage: 'Exit too narrow'},
  text: {
    id: 'finding.narrowExit',
    defaultMessage:
      '{exits} {count, plural, one {is} other {are}} {width} wide{narrowed, select, true { between what stands on each side} other {}}. An exit needs {minimum}.',
  },
  advice: {
    id: 'advice.narrowExit',
    defaultMessage: 'Widen it, or close it to the public.',
  },
  adviceForMany: {
    id: 'advice.narrowExits',
    defaultMessage: 'Widen them, or close them to the public.',
  },
  close: {id: 'fix.close', defaultMessage: 'Close {exits}'},
  closes: {
    id: 'fix.closes',
    defaultMessage:
      'Switches {count, plural, one {it} other {them}} off{scenarios, plural, one {} other {, in every scenario}}.',
  },
  rule: {id: 'requirement.narrowestExit', defaultMessage: 'Narrowest exit'},
  value: {id: 'change.label.minExitWidth', defaultMessage: 'Least exit width'},
});

type Door = {exitId: string; at: Position; widthM: number; narrowed: boolean};

/** The open exits for the public. One that is fenced in has only its typed width. */
const doorsOf = ({plan, figures}: Measured): Door[] =>
  figures.exits.flatMap(({id, state, ownWidthM}, i) => {
    const exit = plan.exits[i];
    if (!exit || (state !== 'open' && state !== 'fenced-in')) return [];
    const widthM = roundDecimal(state === 'open' ? ownWidthM : exit.widthM, 3);
    const narrowed = widthM < roundDecimal(exit.widthM, 3);
    return {exitId: id, at: exit.point.coordinates, widthM, narrowed};
  });

const idsOf = (doors: Door[]): string[] => doors.map(({exitId}) => exitId);

const close = (plan: Plan, ids: string[]): Fix => ({
  kind: 'close',
  apply: current =>
    ids.reduce(
      (next, id) => updateRecord(next, 'exits', id, {enabled: false}),
      current,
    ),
  label: format =>
    format.intl.formatMessage(m.close, {exits: exitNames({format, plan}, ids)}),
  note: ({intl}) =>
    intl.formatMessage(m.closes, {
      count: ids.length,
      scenarios: plan.scenarios.length,
    }),
});

/** Exits that are alike, such as a row of slots, are one finding. */
export const narrowExit: Check<{doors: Door[]; minimumM: number}> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'minExitWidthM',
      label: m.value,
      group: 'exits',
      quantity: 'length',
      rule: 'minWidthM',
      credited: [
        'planning-default',
        'uk-marquee',
        'germany-open-air',
        'us-assembly',
      ],
    },
  ],

  detect(measured) {
    const minimumM = measured.plan.standard.minExitWidthM;
    const alike = groupBy(
      doorsOf(measured).filter(door => door.widthM < roundDecimal(minimumM, 3)),
      ({widthM, narrowed}) => `${widthM} ${narrowed}`,
    );
    return [...alike.values()].map(doors => ({
      at: doors[0]!.at,
      subjects: refsTo('exits', idsOf(doors)),
      excess: minimumM / doors[0]!.widthM,
      detail: {doors, minimumM},
    }));
  },

  describe({doors, minimumM}, wording) {
    const {widthM, narrowed} = doors[0]!;
    const {value, limit} = wording.format.against('length', widthM, minimumM);
    return wording.format.intl.formatMessage(m.text, {
      exits: exitNames(wording, idsOf(doors)),
      count: doors.length,
      width: value,
      minimum: limit,
      narrowed,
    });
  },
  advice: ({doors}) => (doors.length > 1 ? m.adviceForMany : m.advice),

  fixes: (found, trial) => [
    widenWays(trial, found, ({doors, minimumM}) => ({
      openings: doors.map(door => ({kind: 'exit', ...door})),
      eachM: minimumM,
    })),
    close(trial.plan, idsOf(found.detail.doors)),
  ],

  requirement(wording) {
    const {format, plan} = wording;
    const {formatMessage} = format.intl;
    const door = least(doorsOf(wording), ({widthM}) => widthM);
    const {value, limit} = format.against(
      'length',
      door?.widthM,
      plan.standard.minExitWidthM,
    );
    return {
      label: m.rule,
      required: formatMessage(ruleWords.atLeast, {limit}),
      provided: door
        ? formatMessage(ruleWords.of, {
            figure: value,
            name: exitName(wording, door.exitId),
          })
        : null,
    };
  },
};
