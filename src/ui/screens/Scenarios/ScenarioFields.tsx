import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {checkNameIsFree} from '../../../core/plan/copies';
import type {Scenario} from '../../../core/plan/records';
import {setExitClosed} from '../../../core/plan/scenarios';
import {objectName} from '../../../core/text/objectName';
import {plainScenarioName} from '../../../core/text/scenarioName';
import {terms} from '../../../core/text/words';
import {Badge, verdictToShow} from '../../components/Badge';
import {CapacityRow} from '../../components/CapacityRow';
import {Figure} from '../../components/Figure';
import {FigureRow} from '../../components/FigureRow';
import {NumberField} from '../../components/NumberField';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {ShortList} from '../../components/ShortList';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import {useProject} from '../../contexts/ProjectContext';
import {useScenarioAnalysis} from '../../hooks/useAnalysis';
import {useCrewNote} from '../../hooks/useCrewNote';
import {useFormatter} from '../../hooks/useFormatter';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import {colours, radius, space} from '../../theme';

const m = defineMessages({
  multiplier: {
    id: 'scenarios.multiplierHint',
    defaultMessage: 'Scales every crowd',
  },
  derate: {id: 'scenarios.derateHint', defaultMessage: 'Taken off usable area'},
  disabled: {
    id: 'scenarios.exitDisabled',
    defaultMessage: 'Switched off in every scenario',
  },
});

export function ScenarioFields({scenario}: {scenario: Scenario}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const crewNote = useCrewNote();
  const plan = useProject(state => state.plan);
  const edit = useProject(state => state.edit);
  const bind = useRecordEdit('scenarios', scenario);
  const {capacity, analysis, status} = useScenarioAnalysis(scenario.id);
  const otherNames = plan.scenarios
    .filter(({id}) => id !== scenario.id)
    .flatMap(other => [other, {name: plainScenarioName(format.intl, other)}]);

  return (
    <>
      <View style={styles.fields}>
        <TextField
          value={plainScenarioName(format.intl, scenario)}
          onChange={(name, step) =>
            (step.isTakenBack ? null : checkNameIsFree(name, otherNames)) ??
            bind('name').onChange(name, step)
          }
          label={formatMessage(terms.name)}
          rule="name"
          selectTextOnFocus
        />
        <Row minWidth={150}>
          <NumberField
            {...bind('popMultiplier')}
            label={formatMessage(terms.multiplier)}
            hint={formatMessage(m.multiplier)}
            quantity="factor"
            rule="popMultiplier"
          />
          <NumberField
            {...bind('airDeratePct')}
            label={formatMessage(terms.airDerate)}
            hint={formatMessage(m.derate)}
            quantity="percent"
            rule="airDeratePct"
          />
        </Row>
        <View style={styles.outcome}>
          <Row minWidth={80}>
            <Figure
              label={formatMessage(terms.population)}
              value={format.people(capacity.site.population)}
            />
            <Figure
              label={formatMessage(terms.usableArea)}
              value={format.figure('area', capacity.site.usableM2, {digits: 0})}
              unit={format.unit('area')}
            />
          </Row>
          <CapacityRow
            testID="scenario"
            ground={capacity.site}
            hasExit={plan.exits.length > 0}
            figures={analysis?.site}
            aside={crewNote}
            status={status}
          />
          <FigureRow label={formatMessage(terms.verdict)}>
            <Badge
              verdict={verdictToShow(status, analysis?.site.verdict)}
              conditions={analysis?.conditions.length}
            />
          </FigureRow>
        </View>
      </View>
      {plan.exits.length > 0 && (
        <Section flush title={formatMessage(terms.closedExits)}>
          <ShortList items={plan.exits}>
            {({id, enabled, widthM}) => (
              <SwitchRow
                key={id}
                checkbox
                label={objectName(format.intl, plan, {list: 'exits', id})}
                note={
                  enabled ? format.width(widthM) : formatMessage(m.disabled)
                }
                value={scenario.disabledExitIds.includes(id)}
                onChange={isClosed =>
                  edit(current =>
                    setExitClosed(current, scenario, id, isClosed),
                  )
                }
              />
            )}
          </ShortList>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {paddingHorizontal: space.page, gap: space.m},
  outcome: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colours.wash,
  },
});
