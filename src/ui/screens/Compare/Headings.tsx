import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeScenario} from '../../../core/text/describeScenario';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useScenarioName} from '../../hooks/useScenarioName';
import {colours, radius, space} from '../../theme';
import {Line, type Column} from './Line';

const LETTERS = 'ABC';

/** Ties a column to its scenario, whose name may be too long to tell it by. */
function Letter({index}: {index: number}): ReactElement {
  return (
    <Text variant="label" colour={colours.ground} style={styles.letter}>
      {LETTERS[index]}
    </Text>
  );
}

/** They stay in view over the columns. */
export function Headings({columns}: {columns: Column[]}): ReactElement {
  const nameOf = useScenarioName();
  return (
    <Line
      testID="compare-headings"
      columns={columns.map(each => ({...each, status: 'current'}))}
      cell={({scenario}, index) => (
        <View style={styles.heading}>
          <Letter index={index} />
          <Text
            variant="label"
            colour={colours.darkBlue}
            numberOfLines={2}
            style={styles.words}>
            {nameOf(scenario)}
          </Text>
        </View>
      )}
    />
  );
}

/** Each column's scenario in full: its name, and what it changes. */
export function ScenarioKey({columns}: {columns: Column[]}): ReactElement {
  const format = useFormatter();
  const nameOf = useScenarioName();
  const plan = useProject(state => state.plan);
  return (
    <View style={styles.key}>
      {columns.map(({scenario}, index) => (
        <View
          key={scenario.id}
          accessible
          testID="compare-scenario"
          style={styles.entry}>
          <Letter index={index} />
          <View style={styles.words}>
            <Text variant="strong">{nameOf(scenario)}</Text>
            <Text variant="note">
              {describeScenario(format, scenario, plan)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  letter: {
    minWidth: 22,
    paddingVertical: 2,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.darkBlue,
  },
  heading: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  words: {flex: 1},
  key: {
    gap: space.s,
    paddingHorizontal: space.page,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  entry: {flexDirection: 'row', alignItems: 'flex-start', gap: space.s},
});
