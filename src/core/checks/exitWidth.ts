import {defineMessages} from '@formatjs/intl';

import type {WaysOut} from '../analysis/results';
import {openingNames} from '../text/bottleneck';
import type {Check} from './check';
import {relieve} from './fixes/relieve';
import {subjectsOfCrowding} from './subjects';
import {ruleWords, zoneNames} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.exitWidth',
    defaultMessage: 'Not enough exit width',
  },
  text: {
    id: 'finding.exitWidth',
    defaultMessage:
      '{people, number} people in {zones} leave through {openings} ({width}). That is {load}, and the standard allows {limit}.',
  },
  advice: {
    id: 'advice.exitWidth',
    defaultMessage: 'Widen the ways out, add another, or admit fewer people.',
  },
  rule: {
    id: 'requirement.exitWidth',
    defaultMessage: 'People to the width of the ways out',
  },
  value: {
    id: 'standard.peoplePerWidth',
    defaultMessage: 'People to exit width',
  },
});

type Detail = NonNullable<WaysOut['fullest']> & {perM: number};

export const exitWidth: Check<Detail> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'peoplePerExitM',
      label: m.value,
      none: ruleWords.noLimit,
      group: 'exits',
      quantity: 'perWidth',
      rule: 'peoplePerExitM',
      credited: ['germany-open-air', 'us-assembly'],
    },
  ],

  detect({plan, figures}) {
    const {fullest} = figures.waysOut;
    if (!fullest || fullest.ratio <= 1) return [];
    return [
      {
        at: fullest.openings[0]?.at ?? figures.origin,
        subjects: subjectsOfCrowding(fullest),
        excess: fullest.ratio,
        detail: {...fullest, perM: plan.standard.peoplePerExitM!},
      },
    ];
  },
  // Only the fullest place is ever found, so the next is the same finding.
  isSame: () => true,

  describe(fullest, wording) {
    const {format, plan} = wording;
    const {people, zoneIds, widthM, ratio, perM} = fullest;
    const {value, limit} = format.against('perWidth', ratio * perM, perM);
    return format.intl.formatMessage(m.text, {
      people,
      zones: zoneNames(wording, zoneIds),
      openings: openingNames(format, plan, fullest),
      width: format.width(widthM),
      load: value,
      limit,
    });
  },
  advice: m.advice,
  fixes: (found, trial) =>
    relieve(trial, found, fullest => ({...fullest, factor: fullest.ratio})),

  requirement({format, plan, figures}) {
    const perM = plan.standard.peoplePerExitM;
    if (perM === null) return null;
    const {fullest} = figures.waysOut;
    const load = fullest && fullest.ratio * perM;
    const {value, limit} = format.against('perWidth', load, perM);
    const isTold = fullest && (fullest.ratio > 1 || figures.site.tClearMin);
    return {
      label: m.rule,
      required: format.intl.formatMessage(ruleWords.atMost, {limit}),
      provided: isTold ? value : null,
    };
  },
};
