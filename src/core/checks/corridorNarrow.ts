import {defineMessages} from '@formatjs/intl';

import {least} from '../geometry/vectors';
import type {Corridor} from '../plan/records';
import type {Check} from './check';
import {corridorName} from './corridorWords';
import {widenObject} from './fixes/widenObject';
import {refsTo} from './subjects';
import {ruleWords} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.corridorNarrow',
    defaultMessage: 'Corridor too narrow',
  },
  text: {
    id: 'finding.corridorNarrow',
    defaultMessage: '{name} is {width} wide. It needs {minimum}.',
  },
  advice: {id: 'advice.corridorNarrow', defaultMessage: 'Widen the corridor.'},
  label: {
    id: 'requirement.clearWidth',
    defaultMessage: 'Clear width of corridors',
  },
  crossed: {id: 'requirement.crossed', defaultMessage: 'Crossed by a barrier'},
});

export const corridorNarrow: Check<Corridor> = {
  title: m.title,
  detect: ({plan, figures}) =>
    plan.corridors
      .filter((_, i) => figures.corridors[i]!.tooNarrow)
      .map(corridor => ({
        at: corridor.geometry.coordinates[0]!,
        subjects: refsTo('corridors', [corridor.id]),
        excess: corridor.minWidthM / corridor.widthM,
        detail: corridor,
      })),
  describe: ({id, widthM, minWidthM}, {format, plan}) =>
    format.intl.formatMessage(m.text, {
      name: corridorName({format, plan}, id),
      width: format.width(widthM, minWidthM),
      minimum: format.neededWidth(minWidthM),
    }),
  advice: m.advice,
  fixes: ({detail: {id, minWidthM}}, {plan}) => [
    widenObject(plan, 'corridors', id, minWidthM),
  ],

  requirement({format, plan, figures}) {
    const {formatMessage} = format.intl;
    const minimums = new Map(
      plan.corridors.map(one => [one.id, one.minWidthM]),
    );
    const worst = least(figures.corridors, ({id, clearWidthM, crossings}) =>
      crossings.length > 0 ? -1 : clearWidthM / minimums.get(id)!,
    );
    if (!worst) return null;
    const minWidthM = minimums.get(worst.id);
    const isCrossed = worst.crossings.length > 0;
    return {
      label: m.label,
      required: formatMessage(ruleWords.atLeast, {
        limit: format.neededWidth(minWidthM),
      }),
      provided: formatMessage(ruleWords.of, {
        figure: isCrossed
          ? formatMessage(m.crossed)
          : format.width(worst.clearWidthM, minWidthM),
        name: corridorName({format, plan}, worst.id),
      }),
      isBroken:
        isCrossed || figures.corridors.some(({obstructed}) => obstructed),
    };
  },
};
