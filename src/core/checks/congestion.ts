import {defineMessages} from '@formatjs/intl';

import type {CongestionFigures} from '../analysis/results';
import {least} from '../geometry/vectors';
import {updateRecord} from '../plan/edits';
import type {CongestionPoint} from '../plan/records';
import {objectName} from '../text/objectName';
import type {Check, Fix} from './check';
import {widenObject} from './fixes/widenObject';
import {refsTo} from './subjects';
import {ruleWords} from './words';

const m = defineMessages({
  title: {id: 'finding.title.congestion', defaultMessage: 'Congestion'},
  width: {
    id: 'finding.congestion',
    defaultMessage:
      '{name} expects {flow}, but at {width} wide it passes only {capacity}.',
  },
  lanes: {
    id: 'finding.congestion.lanes',
    description: 'The lanes of a ticket check or a search',
    defaultMessage:
      '{name} expects {flow}, but {lanes, plural, one {its one lane passes} other {its # lanes pass}} only {capacity}.',
  },
  queue: {
    id: 'finding.congestion.queue',
    defaultMessage:
      'The queue grows to {people}, and the last of them waits {wait}.',
  },
  reduceFlow: {id: 'fix.reduceFlow', defaultMessage: 'Hold the flow to {flow}'},
  openLanes: {
    id: 'fix.openLanes',
    defaultMessage: 'Open {lanes, number} lanes in all',
  },
  widened: {
    id: 'fix.openLanes.widened',
    defaultMessage: 'It is also widened to {width}.',
  },
  label: {
    id: 'requirement.congestion',
    description: 'A congestion point’s expected flow, over what it can pass',
    defaultMessage: 'Congestion ratio',
  },
});

const advice = defineMessages({
  width: {
    id: 'advice.congestion',
    defaultMessage: 'Widen the opening, or send people another way.',
  },
  lanes: {
    id: 'advice.congestion.lanes',
    defaultMessage:
      'Open more lanes, or spread the arrivals over a longer time.',
  },
});

type Detail = CongestionFigures & {point: CongestionPoint};

function openLanes({point, neededLanes: lanes, neededWidthM}: Detail): Fix {
  const widthM = Math.max(point.widthM, neededWidthM);
  return {
    kind: 'open-lanes',
    apply: plan =>
      updateRecord(plan, 'congestionPoints', point.id, {lanes: lanes!, widthM}),
    label: ({intl}) => intl.formatMessage(m.openLanes, {lanes}),
    note:
      widthM > point.widthM
        ? ({intl, neededWidth}) =>
            intl.formatMessage(m.widened, {width: neededWidth(widthM)})
        : undefined,
  };
}

export const congestion: Check<Detail> = {
  title: m.title,
  detect: ({plan, figures}) =>
    figures.congestionPoints.flatMap((own, i) => {
      if (!own.flagged) return [];
      const point = plan.congestionPoints[i]!;
      return {
        at: point.point.coordinates,
        subjects: refsTo('congestionPoints', [own.id]),
        excess: own.ratio,
        detail: {...own, point},
      };
    }),

  describe(
    {id, point, limitedBy, widthM, capacityPpm, queue, waitMin},
    {format, plan},
  ) {
    const {intl} = format;
    const first = intl.formatMessage(m[limitedBy], {
      name: objectName(intl, plan, {list: 'congestionPoints', id}),
      flow: format.flow(point.expectedFlowPpm, capacityPpm),
      width: format.width(widthM),
      lanes: point.lanes,
      capacity: format.flow(capacityPpm),
    });
    if (!queue) return first;
    const values = {
      people: format.people(queue),
      wait: format.minutes(waitMin, null),
    };
    return `${first} ${intl.formatMessage(m.queue, values)}`;
  },
  advice: ({limitedBy}) => advice[limitedBy],

  fixes({detail}, {plan}) {
    const {id, point, capacityPpm, neededLanes, neededWidthM} = detail;
    const expectedFlowPpm = Math.floor(capacityPpm);
    return [
      point.lanes && point.lanes < neededLanes!
        ? openLanes(detail)
        : widenObject(plan, 'congestionPoints', id, neededWidthM),
      {
        kind: 'reduce-flow',
        apply: current =>
          updateRecord(current, 'congestionPoints', id, {expectedFlowPpm}),
        label: ({intl, flow}) =>
          intl.formatMessage(m.reduceFlow, {flow: flow(expectedFlowPpm)}),
      },
    ];
  },

  requirement({format, plan, figures}) {
    const {intl} = format;
    const worst = least(figures.congestionPoints, ({ratio}) => -ratio);
    if (!worst) return null;
    return {
      label: m.label,
      required: intl.formatMessage(ruleWords.atMost, {limit: format.ratio(1)}),
      provided: intl.formatMessage(ruleWords.of, {
        figure: format.ratio(worst.ratio),
        name: objectName(intl, plan, {list: 'congestionPoints', id: worst.id}),
      }),
    };
  },
};
