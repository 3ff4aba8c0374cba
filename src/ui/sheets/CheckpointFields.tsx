import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {LANE_RATES_PPM} from '../../core/objects/congestionPoint';
import {updateRecord} from '../../core/plan/edits';
import {FIELD_LABELS} from '../../core/plan/fieldLabels';
import type {CongestionPoint} from '../../core/plan/records';
import {Choice} from '../components/Choice';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';

const m = defineMessages({
  check: {
    id: 'checkpoint.check',
    description: 'What is done to each person who passes',
    defaultMessage: 'Check',
  },
  peak: {id: 'checkpoint.peak', defaultMessage: 'Peak lasts'},
  peakHint: {
    id: 'checkpoint.peak.hint',
    defaultMessage: 'How long the expected flow keeps coming',
  },
});

const checkWords = defineMessages({
  none: {id: 'checkpoint.none', defaultMessage: 'None'},
  turnstile: {id: 'checkpoint.turnstile', defaultMessage: 'Turnstile'},
  handSearch: {
    id: 'checkpoint.handSearch',
    description: 'A search of people who carry no bags',
    defaultMessage: 'Search, no bags',
  },
  bagSearch: {
    id: 'checkpoint.bagSearch',
    description: 'A search of people and their bags',
    defaultMessage: 'Search with bags',
  },
});

type Check = keyof typeof LANE_RATES_PPM;
const CHECKS = Object.keys(LANE_RATES_PPM) as Check[];

/** Choosing a check makes the point a checkpoint, with that check's usual rate. */
export function CheckpointFields({
  record,
}: {
  record: CongestionPoint;
}): ReactElement {
  const {formatMessage} = useFormatter().intl;
  const edit = useProject(state => state.edit);
  const bind = useRecordEdit('congestionPoints', record);
  const {id, lanes, laneRatePpm, peakMin} = record;
  const chosen = lanes
    ? CHECKS.find(one => LANE_RATES_PPM[one] === laneRatePpm)
    : 'none';

  const choose = (check: Check | 'none'): unknown =>
    edit(plan =>
      updateRecord(
        plan,
        'congestionPoints',
        id,
        check === 'none'
          ? {lanes: undefined, laneRatePpm: undefined, peakMin: undefined}
          : {lanes: lanes ?? 1, laneRatePpm: LANE_RATES_PPM[check]},
      ),
    );

  return (
    <>
      <Choice
        label={formatMessage(m.check)}
        value={chosen as Check | 'none'}
        options={(['none', ...CHECKS] as const).map(value => ({
          value,
          label: formatMessage(checkWords[value]),
        }))}
        onChange={choose}
      />
      {!!lanes && (
        <Row minWidth={150}>
          <NumberField
            {...bind('lanes')}
            value={lanes}
            label={formatMessage(FIELD_LABELS.lanes)}
            quantity="people"
            rule="lanes"
          />
          <NumberField
            {...bind('laneRatePpm')}
            value={laneRatePpm ?? LANE_RATES_PPM.bagSearch}
            label={formatMessage(FIELD_LABELS.laneRatePpm)}
            quantity="flow"
            rule="laneRatePpm"
          />
        </Row>
      )}
      {!!(lanes || peakMin) && (
        <NumberField
          optional
          onChange={(value, step) =>
            bind('peakMin').onChange(value ?? undefined, step)
          }
          value={peakMin ?? null}
          label={formatMessage(m.peak)}
          hint={formatMessage(m.peakHint)}
          quantity="minutes"
          rule="peakMin"
        />
      )}
    </>
  );
}
