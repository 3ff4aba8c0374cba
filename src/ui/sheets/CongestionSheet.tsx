import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';

import type {CongestionPoint} from '../../core/plan/records';
import {terms} from '../../core/text/words';
import {Badge, verdictToShow} from '../components/Badge';
import {Dated} from '../components/Dated';
import {FigureRow} from '../components/FigureRow';
import {Meter} from '../components/Meter';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {Section} from '../components/Section';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {colours, space} from '../theme';
import {CheckpointFields} from './CheckpointFields';
import {FlowFigures, QueueFigures} from './CongestionDetails';
import {GapNotice} from './GapNotice';
import {OptionalName} from './OptionalName';
import {SheetFrame, type SheetProps} from './SheetFrame';
import {useSheetFigures} from './useSheetFigures';

const m = defineMessages({
  flagged: {id: 'congestion.flagged', defaultMessage: 'Flagged'},
  noFlow: {id: 'congestion.noFlow', defaultMessage: 'No flow'},
  passes: {
    id: 'congestion.passes',
    defaultMessage:
      '{limit, select, lanes {Its lanes} other {It}} can pass {flow}. Flagged above 1.',
  },
  checkpoint: {
    id: 'checkpoint.title',
    description: 'Where tickets are checked or people are searched, in lanes',
    defaultMessage: 'Checkpoint',
  },
});

export function CongestionSheet({
  record,
  frame,
}: SheetProps<CongestionPoint>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const bind = useRecordEdit('congestionPoints', record);
  const {figures, status} = useSheetFigures('congestionPoints', frame);
  const unflagged = record.expectedFlowPpm > 0 ? 'pass' : 'empty';
  const verdict = verdictToShow(
    status,
    figures && (figures.flagged ? 'fail' : unflagged),
  );
  const word =
    verdict === 'fail' ? m.flagged : verdict === 'empty' ? m.noFlow : undefined;

  const lead = (
    <>
      <Row minWidth={150}>
        <NumberField
          {...bind('widthM')}
          label={formatMessage(terms.width)}
          quantity="length"
          rule="widthM"
        />
        <NumberField
          {...bind('expectedFlowPpm')}
          label={formatMessage(terms.expectedFlow)}
          quantity="flow"
          rule="expectedFlowPpm"
        />
      </Row>
      {status === 'current' && (
        <GapNotice typedM={record.widthM} countedM={figures?.widthM} />
      )}
      {figures && (
        <Dated status={status} style={styles.figures}>
          <FigureRow
            testID="congestion-ratio"
            label={formatMessage(terms.ratio)}
            value={format.ratio(figures.ratio)}
            colour={figures.flagged ? colours.danger : undefined}
            note={formatMessage(m.passes, {
              limit: figures.limitedBy,
              flow: format.flow(figures.capacityPpm),
            })}
          />
          <Meter
            parts={[
              {
                value: figures.ratio,
                colour: figures.flagged ? colours.danger : colours.blue,
              },
            ]}
            limit={1}
            scale={Math.max(1.25, figures.ratio)}
          />
          <FlowFigures figures={figures} />
        </Dated>
      )}
    </>
  );
  return (
    <SheetFrame
      frame={frame}
      badge={<Badge verdict={verdict} label={word && formatMessage(word)} />}
      lead={lead}
      restingHeight={390}
      fields={
        <Section title={formatMessage(m.checkpoint)}>
          <CheckpointFields record={record} />
          {figures && (
            <Dated status={status} style={styles.figures}>
              <QueueFigures figures={figures} />
            </Dated>
          )}
        </Section>
      }>
      <Section>
        <OptionalName {...bind('name')} target={frame.target} />
      </Section>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({figures: {gap: space.s}});
