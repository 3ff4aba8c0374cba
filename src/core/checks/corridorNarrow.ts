import {defineMessages} from '@formatjs/intl';

import type {Corridor} from '../plan/records';
import {objectName} from '../text/objectName';
import type {Check} from './check';
import {widenObject} from './fixes/widenObject';
import {refsTo} from './subjects';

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
      name: objectName(format.intl, plan, {list: 'corridors', id}),
      width: format.width(widthM, minWidthM),
      minimum: format.neededWidth(minWidthM),
    }),
  advice: m.advice,
  fixes: ({detail: {id, minWidthM}}, {plan}) => [
    widenObject(plan, 'corridors', id, minWidthM),
  ],
};
