import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {CORRIDOR_DEFAULTS} from '../../core/objects/corridor';
import {updateRecord} from '../../core/plan/edits';
import type {Corridor} from '../../core/plan/records';
import {isAbout} from '../../core/checks/subjects';
import {describeFinding} from '../../core/text/describeFinding';
import {corridorKindWords, terms} from '../../core/text/words';
import {Badge, verdictToShow} from '../components/Badge';
import {Choice} from '../components/Choice';
import {Dated} from '../components/Dated';
import {FigureRow} from '../components/FigureRow';
import {Notice} from '../components/Notice';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {Section} from '../components/Section';
import {useProject} from '../contexts/ProjectContext';
import {useAnalysis} from '../hooks/useAnalysis';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {LineLength} from './LineLength';
import {OptionalName} from './OptionalName';
import {SheetFrame, type SheetProps} from './SheetFrame';
import {useSheetFigures} from './useSheetFigures';

const m = defineMessages({kind: {id: 'corridor.kind', defaultMessage: 'Kind'}});

const KINDS = ['ems', 'egress'] as const;

/** Widths still at the old kind's defaults follow; typed ones stay. */
function asKind(corridor: Corridor, kind: Corridor['kind']): Partial<Corridor> {
  const follow = (key: 'widthM' | 'minWidthM'): number =>
    corridor[key] === CORRIDOR_DEFAULTS[corridor.kind][key]
      ? CORRIDOR_DEFAULTS[kind][key]
      : corridor[key];
  return {kind, widthM: follow('widthM'), minWidthM: follow('minWidthM')};
}

export function CorridorSheet({
  record,
  frame,
}: SheetProps<Corridor>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const edit = useProject(state => state.edit);
  const bind = useRecordEdit('corridors', record);
  const {analysis} = useAnalysis();
  const {figures, status} = useSheetFigures('corridors', frame);
  const reasons = analysis?.findings
    .filter(finding => isAbout(finding, {list: 'corridors', id: record.id}))
    .map(finding => describeFinding(format, plan, analysis, finding));

  const lead = (
    <>
      <Row minWidth={130}>
        <NumberField
          {...bind('widthM')}
          label={formatMessage(terms.width)}
          quantity="length"
          rule="widthM"
        />
        <NumberField
          {...bind('minWidthM')}
          label={formatMessage(terms.minWidth)}
          quantity="length"
          rule="minWidthM"
        />
      </Row>
      <Dated status={status}>
        <FigureRow
          testID="corridor-clear-width"
          label={formatMessage(terms.clearWidth)}
          value={format.width(figures?.clearWidthM, record.minWidthM)}
        />
      </Dated>
      <LineLength line={record} list="corridors" preview={frame.preview} />
      {status === 'current' && !!reasons?.length && (
        <Notice tone="danger" message={reasons.join(' ')} />
      )}
      <Choice
        label={formatMessage(m.kind)}
        value={record.kind}
        options={KINDS.map(value => ({
          value,
          label: formatMessage(corridorKindWords[value]),
        }))}
        onChange={kind =>
          edit(current =>
            updateRecord(current, 'corridors', record.id, asKind(record, kind)),
          )
        }
      />
    </>
  );
  const verdict = verdictToShow(
    status,
    figures && (figures.passes ? 'pass' : 'fail'),
  );
  return (
    <SheetFrame
      frame={frame}
      badge={<Badge verdict={verdict} />}
      lead={lead}
      restingHeight={370}>
      <Section>
        <OptionalName {...bind('name')} target={frame.target} />
      </Section>
    </SheetFrame>
  );
}
