import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Scenario} from '../../../core/plan/records';
import {Dated} from '../../components/Dated';
import {Text} from '../../components/Text';
import type {Figures} from '../../hooks/useAnalysis';
import {useScenarioName} from '../../hooks/useScenarioName';
import {colours, space} from '../../theme';

export type Column = Figures & {scenario: Scenario};

type Props = {
  label?: string;
  columns: Column[];
  cell: (column: Column, index: number) => ReactNode;
  testID?: string;
};

/** One figure across the scenarios. Its name goes above, to leave them room. */
export function Line({label, columns, cell, testID}: Props): ReactElement {
  const nameOf = useScenarioName();
  return (
    <View style={styles.line} testID={testID}>
      {label ? <Text variant="note">{label}</Text> : null}
      <View style={styles.cells}>
        {columns.map((column, index) => {
          const content = cell(column, index);
          return (
            <View
              key={column.scenario.id}
              role="group"
              aria-label={nameOf(column.scenario)}
              style={styles.cell}>
              <Dated status={column.status} style={styles.content}>
                {typeof content === 'string' ? (
                  <Text variant="strong">{content}</Text>
                ) : (
                  content
                )}
              </Dated>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: space.xs,
    paddingHorizontal: space.page,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  cells: {flexDirection: 'row', gap: space.s},
  cell: {flex: 1},
  content: {alignItems: 'flex-start', gap: space.xs},
});
