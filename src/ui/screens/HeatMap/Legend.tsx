import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {scenarioOf} from '../../../core/plan/edits';
import {FindingsButton} from '../../components/FindingsButton';
import {Dated} from '../../components/Dated';
import {Notice} from '../../components/Notice';
import {useProject} from '../../contexts/ProjectContext';
import {useScenarioName} from '../../hooks/useScenarioName';
import {space} from '../../theme';
import {CrowdSwitch} from './CrowdSwitch';
import {Keys} from './Keys';
import {ReachScale, RiskScale} from './Scale';
import type {HeatMap} from './useHeatMap';

const m = defineMessages({
  scenario: {id: 'heatMap.scenario', defaultMessage: 'Scenario: {name}'},
  empty: {
    id: 'heatMap.empty',
    defaultMessage: 'Draw a zone in the map editor to see its risk here.',
  },
  checking: {
    id: 'heatMap.checking',
    defaultMessage: 'Checking routes, queues and corridors…',
  },
  old: {
    id: 'heatMap.oldMarks',
    defaultMessage: 'Checking… The times and marks shown are old.',
  },
  failed: {
    id: 'heatMap.failed',
    defaultMessage: 'Routes, queues and corridors could not be checked.',
  },
});

/** What the map is showing, and what its colours and marks mean. */
export function Legend({heat}: {heat: HeatMap}): ReactElement {
  const {formatMessage} = useIntl();
  const nameOf = useScenarioName();
  const scenario = useProject(({plan}) => scenarioOf(plan));
  const hasZones = useProject(({plan}) => plan.zones.length > 0);
  const {analysis, status, leaving} = heat;
  return (
    <>
      {!hasZones && <Notice message={formatMessage(m.empty)} />}
      {!scenario.isBaseline && (
        <Notice message={formatMessage(m.scenario, {name: nameOf(scenario)})} />
      )}
      {status !== 'current' && (
        <Notice
          tone="warning"
          testID="heatMap.status"
          message={formatMessage(
            status === 'failed' ? m.failed : analysis ? m.old : m.checking,
          )}
        />
      )}
      {analysis && !!leaving?.routes.length && (
        <Dated status={status}>
          <CrowdSwitch
            site={analysis.site}
            value={heat.crowd}
            onChange={heat.setCrowd}
          />
        </Dated>
      )}
      <View style={styles.legend} testID="heatMap.legend">
        {heat.showsReach ? (
          <ReachScale bands={heat.reach?.bands} />
        ) : (
          <RiskScale />
        )}
        {analysis && (
          <Keys
            analysis={analysis}
            leaving={leaving}
            hasFailingZone={!!heat.failures?.size}
          />
        )}
      </View>
      {analysis && (
        <FindingsButton
          count={analysis.findings.length}
          conditions={analysis.conditions.length}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({legend: {gap: space.s}});
