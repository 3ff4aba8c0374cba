import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {createCapacityAnalyser} from '../../core/analysis/capacity';
import type {ZoneCapacity} from '../../core/analysis/results';
import {findRecord, scenarioOf} from '../../core/plan/edits';
import type {Plan, Zone} from '../../core/plan/records';
import {terms} from '../../core/text/words';
import {Badge} from '../components/Badge';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {usePreferences} from '../contexts/PreferencesContext';
import {useProject} from '../contexts/ProjectContext';
import {useAnalysis} from '../hooks/useAnalysis';
import {useButForPopulation} from '../hooks/useButForPopulation';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {useScenarioName} from '../hooks/useScenarioName';
import {SheetFrame, type SheetProps} from './SheetFrame';
import {useSheetFigures} from './useSheetFigures';
import {ZoneDensity} from './ZoneDensity';
import {ZoneDetails} from './ZoneDetails';
import {ZoneFields} from './ZoneFields';
import {ZoneKeyFigures} from './ZoneKeyFigures';
import {ZoneWayOut} from './ZoneWayOut';

const m = defineMessages({
  risk: {
    id: 'zone.risk',
    defaultMessage:
      '{risk, select, low {Low} moderate {Moderate} high {High} other {Critical}} risk',
  },
  inScenario: {id: 'zone.inScenario', defaultMessage: '{people} in {scenario}'},
});

/** The zone's capacity, following a drag frame by frame. */
function useCapacity(id: string, preview?: Plan | null): ZoneCapacity {
  const [analyser] = useState(() => createCapacityAnalyser());
  const riskThresholds = usePreferences(state => state.riskThresholds);
  const {capacity} = useAnalysis();
  return preview && findRecord(preview, 'zones', id)
    ? analyser.zone(preview, id, {riskThresholds})
    : capacity.zones.find(zone => zone.id === id)!;
}

export function ZoneSheet({record, frame}: SheetProps<Zone>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const bind = useRecordEdit('zones', record);
  const butPeople = useButForPopulation(record);
  const nameOf = useScenarioName();
  const scenario = useProject(({plan}) => scenarioOf(plan));
  const capacity = useCapacity(record.id, frame.preview);
  const {figures, status} = useSheetFigures('zones', frame);

  const inScenario = formatMessage(m.inScenario, {
    people: format.people(capacity.population),
    scenario: nameOf(scenario),
  });
  const lead = (
    <>
      <Row minWidth={130}>
        <NumberField
          {...bind('population')}
          label={formatMessage(terms.population)}
          quantity="people"
          rule="population"
          hint={scenario.popMultiplier === 1 ? undefined : inScenario}
        />
        <ZoneDensity zone={capacity} />
      </Row>
      {capacity.population > 0 && (
        <ZoneWayOut figures={figures} status={status} />
      )}
      <ZoneKeyFigures zone={capacity} figures={figures} status={status} />
    </>
  );
  return (
    <SheetFrame
      frame={frame}
      restingHeight={472}
      badge={
        <Badge
          label={formatMessage(m.risk, {risk: capacity.risk})}
          risk={capacity.risk}
          testID="zone-risk"
        />
      }
      lead={lead}
      fields={<ZoneFields zone={butPeople} />}>
      <ZoneDetails zoneId={record.id} figures={figures} status={status} />
    </SheetFrame>
  );
}
