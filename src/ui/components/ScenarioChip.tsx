import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet} from 'react-native';

import {scenarioOf} from '../../core/plan/edits';
import {activateScenario} from '../../core/plan/scenarios';
import {describeScenario} from '../../core/text/describeScenario';
import {scenarioName} from '../../core/text/scenarioName';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {colours, radius, shadow, sizes, space} from '../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

const m = defineMessages({
  label: {id: 'scenarioChip.label', defaultMessage: 'Scenario: {name}'},
  title: {id: 'scenarioChip.title', defaultMessage: 'Active scenario'},
  manage: {id: 'scenarioChip.manage', defaultMessage: 'Edit scenarios'},
});

/** Shows the active scenario and switches it. `floating` is for over the map. */
export function ScenarioChip({
  floating = true,
}: {
  floating?: boolean;
}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const navigation = useNavigation();
  const scenarios = useProject(({plan}) => plan.scenarios);
  const active = useProject(({plan}) => scenarioOf(plan));
  const edit = useProject(state => state.edit);
  const [isOpen, setIsOpen] = useState(false);
  const name = scenarioName(format.intl, scenarios, active);

  function manage(): void {
    setIsOpen(false);
    navigation.navigate('Scenarios', undefined, {pop: true});
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={formatMessage(m.label, {name})}
        testID="scenario-chip"
        onPress={() => setIsOpen(true)}
        style={({pressed}) => [
          styles.chip,
          floating ? shadow : styles.outlined,
          (pressed || !active.isBaseline) && styles.variant,
        ]}>
        <Icon name="alt-route" size={20} colour={colours.darkBlue} />
        <Text
          variant="label"
          colour={colours.darkBlue}
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Text>
        <Icon name="arrow-drop-down" size={20} colour={colours.darkBlue} />
      </Pressable>
      {isOpen && (
        <Sheet
          flush
          title={formatMessage(m.title)}
          onClose={() => setIsOpen(false)}
          dock={
            <Button
              variant="outlined"
              label={formatMessage(m.manage)}
              onPress={manage}
            />
          }>
          {scenarios.map(scenario => (
            <ListRow
              key={scenario.id}
              compact
              title={scenarioName(format.intl, scenarios, scenario)}
              subtitle={describeScenario(format, scenario)}
              selected={scenario === active}
              onPress={() => {
                edit(plan => activateScenario(plan, scenario.id));
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
  },
  outlined: {borderWidth: 1.5, borderColor: colours.hairline},
  variant: {backgroundColor: colours.paleBlue, borderColor: colours.paleBlue},
  name: {flexShrink: 1},
});
