import {defineMessages} from '@formatjs/intl';

import type {CongestionFigures} from '../analysis/results';
import {ceilDecimal} from '../analysis/rounding';
import {updateRecord} from '../plan/edits';
import {objectName} from '../text/objectName';
import type {Check} from './check';
import {widenObject} from './fixes/widenObject';
import {refsTo} from './subjects';

const m = defineMessages({
  title: {id: 'finding.title.congestion', defaultMessage: 'Congestion'},
  text: {
    id: 'finding.congestion',
    defaultMessage:
      '{name} expects {flow}, but at {width} wide it passes only {capacity}.',
  },
  advice: {
    id: 'advice.congestion',
    defaultMessage: 'Widen the opening, or send people another way.',
  },
  reduceFlow: {id: 'fix.reduceFlow', defaultMessage: 'Hold the flow to {flow}'},
});

export const congestion: Check<CongestionFigures & {flowPpm: number}> = {
  title: m.title,
  detect: ({plan, figures}) =>
    figures.congestionPoints.flatMap((own, i) => {
      if (!own.flagged) return [];
      const {point, expectedFlowPpm} = plan.congestionPoints[i]!;
      return {
        at: point.coordinates,
        subjects: refsTo('congestionPoints', [own.id]),
        excess: own.ratio,
        detail: {...own, flowPpm: expectedFlowPpm},
      };
    }),
  describe: ({id, flowPpm, widthM, capacityPpm}, {format, plan}) =>
    format.intl.formatMessage(m.text, {
      name: objectName(format.intl, plan, {list: 'congestionPoints', id}),
      flow: format.flow(flowPpm, capacityPpm),
      width: format.width(widthM),
      capacity: format.flow(capacityPpm),
    }),
  advice: m.advice,
  fixes({detail: {id, flowPpm, capacityPpm}}, {plan}) {
    const widthM = ceilDecimal(flowPpm / plan.standard.flowRatePpmPerM, 1);
    const expectedFlowPpm = Math.floor(capacityPpm);
    return [
      widenObject(plan, 'congestionPoints', id, widthM),
      {
        kind: 'reduce-flow',
        apply: current =>
          updateRecord(current, 'congestionPoints', id, {expectedFlowPpm}),
        label: ({intl, flow}) =>
          intl.formatMessage(m.reduceFlow, {flow: flow(expectedFlowPpm)}),
      },
    ];
  },
};
