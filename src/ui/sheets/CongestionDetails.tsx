import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {CongestionFigures} from '../../core/analysis/results';
import {terms} from '../../core/text/words';
import {FigureRow} from '../components/FigureRow';
import {useFormatter} from '../hooks/useFormatter';

const m = defineMessages({
  level: {
    id: 'congestion.level',
    description: 'Fruin’s level of service: a grade of crowding from A to F',
    defaultMessage: 'Fruin level',
  },
  levelNote: {
    id: 'congestion.level.note',
    defaultMessage:
      '{flow}: {level, select, A {free flow} B {little hindrance} C {walking is restricted} D {most people are slowed} E {shuffling, near capacity} other {flow breaks down}}',
  },
  evacuation: {
    id: 'congestion.evacuationFlow',
    defaultMessage: 'Flow in an evacuation',
  },
  evacuationNote: {
    id: 'congestion.evacuationFlow.note',
    defaultMessage: 'On the routes of everyone leaving',
  },
  neededLanes: {id: 'checkpoint.neededLanes', defaultMessage: 'Lanes needed'},
  queueNote: {
    id: 'checkpoint.queue.note',
    defaultMessage: 'People waiting when the peak ends',
  },
  wait: {id: 'checkpoint.wait', defaultMessage: 'Longest wait'},
  ground: {id: 'checkpoint.ground', defaultMessage: 'Ground for the queue'},
  groundNote: {
    id: 'checkpoint.ground.note',
    defaultMessage: 'At the standard’s safe density for a queue',
  },
});

type Props = {figures: CongestionFigures};

export function FlowFigures({figures}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {level, flowPpmPerM, evacuationPpm} = figures;
  return (
    <>
      <FigureRow
        testID="congestion-evacuation-flow"
        label={formatMessage(m.evacuation)}
        value={format.flow(Math.round(evacuationPpm))}
        note={formatMessage(m.evacuationNote)}
      />
      <FigureRow
        testID="congestion-level"
        label={formatMessage(m.level)}
        value={level}
        note={formatMessage(m.levelNote, {
          level,
          flow: format.flowRate(flowPpmPerM),
        })}
      />
    </>
  );
}

export function QueueFigures({figures}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {neededLanes, queue, waitMin, queueAreaM2} = figures;
  return (
    <>
      {neededLanes !== null && (
        <FigureRow
          testID="checkpoint-lanes"
          label={formatMessage(m.neededLanes)}
          value={format.number(neededLanes)}
        />
      )}
      {queue !== null && (
        <>
          <FigureRow
            testID="checkpoint-queue"
            label={formatMessage(terms.queue)}
            value={format.people(queue)}
            note={formatMessage(m.queueNote)}
          />
          <FigureRow
            testID="checkpoint-wait"
            label={formatMessage(m.wait)}
            value={format.minutes(waitMin, null)}
          />
          <FigureRow
            testID="checkpoint-ground"
            label={formatMessage(m.ground)}
            value={format.area(queueAreaM2)}
            note={formatMessage(m.groundNote)}
          />
        </>
      )}
    </>
  );
}
