import {defineMessages} from '@formatjs/intl';

import type {EmsReach} from '../analysis/results';
import {least} from '../geometry/vectors';
import {listNames, objectName} from '../text/objectName';
import {terms} from '../text/words';
import type {Check} from './check';
import {MOST_NAMES, ruleWords} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.emsReach',
    description: 'Too far for a crew to walk from an ambulance',
    defaultMessage: 'Out of EMS reach',
  },
  far: {
    id: 'finding.emsReach',
    defaultMessage:
      '{name} is a walk of {distance} from an EMS corridor. The limit is {limit}.',
  },
  cutOff: {
    id: 'finding.emsReach.noWalk',
    defaultMessage: 'There is no way to walk from {name} to an EMS corridor.',
  },
  others: {
    id: 'finding.emsReach.others',
    defaultMessage: 'Also out of reach: {names}.',
  },
  advice: {
    id: 'advice.emsReach',
    defaultMessage:
      'Lead an EMS corridor nearer, or agree with the emergency services how a crew gets there.',
  },
  hint: {
    id: 'standard.emsReach.hint',
    defaultMessage:
      'The longest walk from an EMS corridor to a stage or a stall',
  },
  label: {
    id: 'requirement.emsReach',
    defaultMessage: 'EMS reach to stages and stalls',
  },
  noWalk: {id: 'requirement.noWalk', defaultMessage: 'No way on foot'},
});

const lengthOf = ({walkM}: EmsReach): number => walkM ?? Number.MAX_VALUE;

/** One condition for all of them, the farthest first, since a market has hundreds of stalls. */
export const emsReach: Check<{beyond: EmsReach[]; limitM: number}> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'maxEmsReachM',
      label: terms.emsReach,
      hint: m.hint,
      group: 'vehicles',
      quantity: 'distance',
      rule: 'lengthM',
      credited: [
        'planning-default',
        'uk-sports-ground',
        'uk-marquee',
        'germany-open-air',
        'us-assembly',
      ],
    },
  ],

  detect({plan, figures}) {
    const limitM = plan.standard.maxEmsReachM;
    const beyond = figures.emsReach
      .filter(reach => lengthOf(reach) > limitM)
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    return beyond.slice(0, 1).map(worst => ({
      at: worst.at,
      subjects: beyond.map(({list, id}) => ({list, id})),
      excess: Math.min(2, lengthOf(worst) / limitM),
      isCondition: true,
      detail: {beyond, limitM},
    }));
  },

  describe({beyond, limitM}, {format, plan}) {
    const {intl} = format;
    const [name, ...others] = beyond.map(reach =>
      objectName(intl, plan, reach),
    );
    const {walkM} = beyond[0]!;
    const {value, limit} = format.against('distance', walkM, limitM);
    const first = intl.formatMessage(walkM === null ? m.cutOff : m.far, {
      name,
      distance: value,
      limit,
    });
    if (others.length === 0) return first;
    const names = listNames(intl, others, MOST_NAMES);
    return `${first} ${intl.formatMessage(m.others, {names})}`;
  },
  advice: m.advice,

  requirement({format, plan, figures}) {
    const {intl} = format;
    const worst = least(figures.emsReach, reach => -lengthOf(reach));
    if (!worst) return null;
    const {value, limit} = format.against(
      'distance',
      worst.walkM,
      plan.standard.maxEmsReachM,
    );
    return {
      label: m.label,
      required: intl.formatMessage(ruleWords.atMost, {limit}),
      provided: intl.formatMessage(ruleWords.of, {
        figure: worst.walkM === null ? intl.formatMessage(m.noWalk) : value,
        name: objectName(intl, plan, worst),
      }),
    };
  },
};
