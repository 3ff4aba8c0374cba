import {defineMessages} from '@formatjs/intl';

import type {DeadEnd, Figures} from '../analysis/results';
import {least} from '../geometry/vectors';
import type {Check} from './check';
import {corridorName, hasEmsCorridor} from './corridorWords';
import {refsTo} from './subjects';
import {ruleWords} from './words';

const m = defineMessages({
  title: {id: 'finding.title.deadEnd', defaultMessage: 'Long dead end'},
  text: {
    id: 'finding.deadEnd',
    description:
      'The vehicle is an ambulance, driving backwards to where it can turn',
    defaultMessage:
      'A vehicle would have to reverse {distance} from the end of {name}. The limit is {limit}.',
  },
  noTurn: {
    id: 'finding.deadEnd.noTurn',
    defaultMessage:
      '{name} leads to no junction or open ground where a vehicle could turn.',
  },
  advice: {
    id: 'advice.deadEnd',
    defaultMessage:
      'Lead the corridor on to another gate, or add a branch near its end to turn in.',
  },
  label: {
    id: 'standard.deadEnd',
    description: 'How far an emergency vehicle may have to drive backwards',
    defaultMessage: 'Longest dead end',
  },
  nowhere: {id: 'requirement.noTurn', defaultMessage: 'No place to turn'},
});

type Detail = DeadEnd & {id: string};

const lengthOf = ({reverseM}: DeadEnd): number => reverseM ?? Number.MAX_VALUE;

const longestOfEach = ({corridors}: Figures): Detail[] =>
  corridors.flatMap(({id, deadEnds: [longest]}) =>
    longest ? {id, ...longest} : [],
  );

export const deadEnd: Check<Detail & {limitM: number}> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'maxDeadEndM',
      label: m.label,
      group: 'vehicles',
      quantity: 'distance',
      rule: 'lengthM',
      credited: [
        'planning-default',
        'uk-sports-ground',
        'uk-marquee',
        'us-assembly',
      ],
    },
  ],

  detect({plan, figures}) {
    const limitM = plan.standard.maxDeadEndM;
    return longestOfEach(figures)
      .filter(end => lengthOf(end) > limitM)
      .map(end => ({
        at: end.at,
        subjects: refsTo('corridors', [end.id]),
        excess: Math.min(2, lengthOf(end) / limitM),
        isCondition: true,
        detail: {...end, limitM},
      }));
  },

  describe({id, reverseM, limitM}, wording) {
    const {format} = wording;
    const {value, limit} = format.against('distance', reverseM, limitM);
    return format.intl.formatMessage(reverseM === null ? m.noTurn : m.text, {
      name: corridorName(wording, id),
      distance: value,
      limit,
    });
  },
  advice: m.advice,

  requirement(wording) {
    if (!hasEmsCorridor(wording)) return null;
    const {format, plan, figures} = wording;
    const {formatMessage} = format.intl;
    const worst = least(longestOfEach(figures), end => -lengthOf(end));
    const {value, limit} = format.against(
      'distance',
      worst?.reverseM,
      plan.standard.maxDeadEndM,
    );
    const required = formatMessage(ruleWords.atMost, {limit});
    if (!worst) {
      // Only a corridor that passes is searched for dead ends.
      const isKnown = figures.corridors.every(
        ({passes}, i) => passes || plan.corridors[i]?.kind !== 'ems',
      );
      return {
        label: m.label,
        required,
        provided: isKnown ? formatMessage(ruleWords.none) : null,
      };
    }
    const figure = worst.reverseM === null ? formatMessage(m.nowhere) : value;
    const name = corridorName(wording, worst.id);
    return {
      label: m.label,
      required,
      provided: formatMessage(ruleWords.of, {figure, name}),
    };
  },
};
