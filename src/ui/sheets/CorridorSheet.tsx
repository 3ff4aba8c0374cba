import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {asKind} from '../../core/objects/corridor';
import {updateRecord} from '../../core/plan/edits';
import type {Corridor} from '../../core/plan/records';
import type {Finding} from '../../core/analysis/results';
import {blockerName} from '../../core/checks/corridorWords';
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
import {Text} from '../components/Text';
import {useProject} from '../contexts/ProjectContext';
import {useAnalysis} from '../hooks/useAnalysis';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {LineLength} from './LineLength';
import {OptionalName} from './OptionalName';
import {SheetFrame, type SheetProps} from './SheetFrame';
import {useSheetFigures} from './useSheetFigures';

const m = defineMessages({
  kind: {id: 'corridor.kind', defaultMessage: 'Kind'},
  narrowedBy: {
    id: 'corridor.narrowedBy',
    defaultMessage: 'Narrowest at {name}',
  },
  vehicle: {
    id: 'corridor.vehicle',
    description: 'The vehicle is an ambulance or a fire engine',
    defaultMessage:
      'For a vehicle that needs {width} and turns on a radius of {radius}. Turns at junctions are not checked.',
  },
});

const KINDS = ['ems', 'egress'] as const;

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
  const notice = (tone: 'danger' | 'warning', found: Finding): ReactElement => (
    <Notice
      key={found.id}
      tone={tone}
      message={describeFinding(format, plan, analysis!, found)}
    />
  );
  const own = (all: Finding[] = []): Finding[] =>
    status === 'current'
      ? all.filter(found => isAbout(found, frame.target))
      : [];
  const narrowedBy =
    figures?.narrowedBy &&
    formatMessage(m.narrowedBy, {
      name: blockerName({format, plan}, figures.narrowedBy),
    });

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
          note={narrowedBy ?? undefined}
        />
      </Dated>
      {own(analysis?.findings).map(found => notice('danger', found))}
      {own(analysis?.conditions).map(found => notice('warning', found))}
      <LineLength line={record} list="corridors" preview={frame.preview} />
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
      {record.kind === 'ems' && (
        <Text variant="note">
          {formatMessage(m.vehicle, {
            width: format.neededWidth(record.minWidthM),
            radius: format.limit('length', plan.standard.turnRadiusM),
          })}
        </Text>
      )}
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
