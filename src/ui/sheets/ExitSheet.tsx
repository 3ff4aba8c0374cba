import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {THICKEST_M} from '../../core/analysis/ground/gates';
import {isVehicleGate, type Exit} from '../../core/objects/exit';
import {scenarioOf} from '../../core/plan/edits';
import {exitStateWords, terms} from '../../core/text/words';
import {Badge} from '../components/Badge';
import {Notice} from '../components/Notice';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {SwitchRow} from '../components/SwitchRow';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {useScenarioName} from '../hooks/useScenarioName';
import {ExitFlow} from './ExitFlow';
import {ExitUse} from './ExitUse';
import {Links} from './Links';
import {OptionalName} from './OptionalName';
import {SheetFrame, type SheetProps} from './SheetFrame';
import {useSheetFigures} from './useSheetFigures';

const m = defineMessages({
  enabled: {id: 'exit.enabled', defaultMessage: 'Enabled'},
  closedIn: {
    id: 'exit.closedIn',
    defaultMessage: 'Closed in the scenario “{scenario}”.',
  },
  fencedIn: {
    id: 'exit.fencedIn',
    defaultMessage:
      'This exit is shut in by a fence or a structure, so it does not count. Move it to a clear place on the site’s edge. A wall over {thickest} thick needs a gap cut in it first.',
  },
  forVehicles: {
    id: 'exit.forVehicles',
    description: 'Of a gate that only vehicles use',
    defaultMessage: 'The crowd does not leave by it, so it counts for no zone.',
  },
  unlinked: {
    id: 'exit.unlinked',
    defaultMessage: 'No zone uses this exit. Link one below.',
  },
});

export function ExitSheet({record, frame}: SheetProps<Exit>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const bind = useRecordEdit('exits', record);
  const nameOf = useScenarioName();
  const scenario = useProject(({plan}) => scenarioOf(plan));
  const {figures, status} = useSheetFigures('exits', frame);
  const current = status === 'current' ? figures : undefined;
  const forVehicles = isVehicleGate(record);
  const use = bind('use');

  const lead = (
    <>
      <Row minWidth={130}>
        <NumberField
          {...bind('widthM')}
          label={formatMessage(terms.width)}
          quantity="length"
          rule="widthM"
        />
        <OptionalName {...bind('name')} target={frame.target} />
      </Row>
      {figures && figures.state !== 'fenced-in' && (
        <ExitUse
          typedM={record.widthM}
          figures={figures}
          isCurrent={!!current}
        />
      )}
      {figures?.state === 'fenced-in' && (
        <Notice
          tone="danger"
          message={formatMessage(m.fencedIn, {
            thickest: format.limit('length', THICKEST_M),
          })}
        />
      )}
      {scenario.disabledExitIds.includes(record.id) && (
        <Notice
          message={formatMessage(m.closedIn, {scenario: nameOf(scenario)})}
        />
      )}
      {!forVehicles && record.zoneIds.length === 0 && (
        <Notice tone="warning" message={formatMessage(m.unlinked)} />
      )}
    </>
  );
  const badge = current && (
    <Badge
      verdict={LOOKS[current.state]}
      label={formatMessage(exitStateWords[current.state])}
    />
  );
  return (
    <SheetFrame
      frame={frame}
      badge={badge}
      lead={lead}
      restingHeight={390}
      fields={
        <>
          <SwitchRow {...bind('enabled')} label={formatMessage(m.enabled)} />
          <SwitchRow
            label={formatMessage(exitStateWords.vehicles)}
            note={forVehicles ? formatMessage(m.forVehicles) : undefined}
            value={forVehicles}
            onChange={isOn => use.onChange(isOn ? 'vehicles' : undefined)}
          />
          {!forVehicles && (
            <>
              <Links list="zones" ownerId={record.id} />
              <ExitFlow exit={record} />
            </>
          )}
        </>
      }
    />
  );
}

const LOOKS = {
  open: 'pass',
  closed: 'empty',
  'fenced-in': 'fail',
  vehicles: 'empty',
} as const;
