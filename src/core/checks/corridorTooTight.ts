import {defineMessages} from '@formatjs/intl';

import {metresBetween} from '../editing/paths';
import type {TightBend} from '../geometry/bends';
import {least} from '../geometry/vectors';
import type {Position} from '../plan/records';
import type {Check} from './check';
import {corridorName, hasEmsCorridor} from './corridorWords';
import {refsTo} from './subjects';
import {ruleWords} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.corridorTooTight',
    defaultMessage: 'Bend too tight',
  },
  text: {
    id: 'finding.corridorTooTight',
    description:
      'The radius is that of a vehicle’s turn, along its centre line',
    defaultMessage:
      'A bend in {name} has room for a turning radius of {radius}. A vehicle needs {limit}.',
  },
  advice: {
    id: 'advice.corridorTooTight',
    defaultMessage: 'Make the bend gentler, or the straights beside it longer.',
  },
  radius: {
    id: 'standard.turnRadius',
    description: 'Of an ambulance or a fire engine',
    defaultMessage: 'Turning radius',
  },
  hint: {
    id: 'standard.turnRadius.hint',
    defaultMessage: 'Of the largest emergency vehicle, along its centre line',
  },
  all: {id: 'requirement.allBends', defaultMessage: 'At every bend'},
});

type Bend = TightBend<Position>;

/** Bends that follow each other within one turn of a vehicle share a cause. */
function turnsOf(bends: Bend[], radiusM: number): Bend[][] {
  const turns: Bend[][] = [];
  for (const bend of bends) {
    const before = turns.at(-1)?.at(-1);
    if (before && metresBetween(before.at, bend.at) < 2 * radiusM)
      turns.at(-1)!.push(bend);
    else turns.push([bend]);
  }
  return turns;
}

export const corridorTooTight: Check<{
  id: string;
  radiusM: number;
  limitM: number;
}> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'turnRadiusM',
      label: m.radius,
      hint: m.hint,
      group: 'vehicles',
      quantity: 'length',
      rule: 'radiusM',
      credited: ['planning-default', 'uk-sports-ground', 'uk-marquee'],
    },
  ],

  detect({plan, figures}) {
    const limitM = plan.standard.turnRadiusM;
    return figures.corridors.flatMap(({id, tightBends}) =>
      turnsOf(tightBends, limitM).map(turn => {
        const {at, radiusM} = least(turn, bend => bend.radiusM)!;
        return {
          at,
          subjects: refsTo('corridors', [id]),
          excess: Math.min(2, limitM / radiusM),
          detail: {id, radiusM, limitM},
        };
      }),
    );
  },

  describe({id, radiusM, limitM}, wording) {
    const {format} = wording;
    const {value, limit} = format.against('length', radiusM, limitM);
    return format.intl.formatMessage(m.text, {
      name: corridorName(wording, id),
      radius: value,
      limit,
    });
  },
  advice: m.advice,

  requirement(wording) {
    if (!hasEmsCorridor(wording)) return null;
    const {format, plan, figures} = wording;
    const {formatMessage} = format.intl;
    const worst = least(
      figures.corridors.flatMap(({id, tightBends}) =>
        tightBends.map(bend => ({id, ...bend})),
      ),
      ({radiusM}) => radiusM,
    );
    const {value, limit} = format.against(
      'length',
      worst?.radiusM,
      plan.standard.turnRadiusM,
    );
    return {
      label: m.radius,
      required: formatMessage(ruleWords.atLeast, {limit}),
      provided: worst
        ? formatMessage(ruleWords.of, {
            figure: value,
            name: corridorName(wording, worst.id),
          })
        : formatMessage(m.all),
    };
  },
};
