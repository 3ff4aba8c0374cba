import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  rowFacts,
  type Cell,
  type Column,
  type ListItem,
  type TableRow,
} from '../../../core/formats/report/model';
import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {useIsWide} from '../../hooks/useIsWide';
import {colours, space} from '../../theme';

/** A longer value, such as a list of names, takes a line of its own. */
const LONG_VALUE = 24;

export function CellBadge({cell}: {cell: Exclude<Cell, string>}): ReactElement {
  const {tone, text} = cell;
  // In the amber of a moderate risk: to be heeded, but no failure.
  if (tone === 'condition') return <Badge risk="moderate" label={text} />;
  return tone === 'pass' || tone === 'fail' || tone === 'empty' ? (
    <Badge verdict={tone} label={text} />
  ) : (
    <Badge risk={tone} label={text} />
  );
}

/** A table's row as a grid of labelled values, which fits any width. */
export function TableEntry({
  columns,
  row,
}: {
  columns: Column[];
  row: TableRow;
}): ReactElement {
  const share = useIsWide() ? '25%' : '50%';
  const facts = rowFacts(columns, row);
  return (
    <View accessible style={styles.entry} testID="results.row">
      <View style={styles.head}>
        {row.key && <Text variant="note">{row.key}</Text>}
        <Text variant="strong" style={styles.words}>
          {row.name}
        </Text>
        {facts.map(
          ([label, cell]) =>
            typeof cell !== 'string' && <CellBadge key={label} cell={cell} />,
        )}
      </View>
      <View style={styles.facts}>
        {facts.map(
          ([label, cell]) =>
            typeof cell === 'string' && (
              <View
                key={label}
                style={[
                  styles.fact,
                  {width: cell.length > LONG_VALUE ? '100%' : share},
                ]}>
                <Text variant="note">{label}</Text>
                <Text>{cell}</Text>
              </View>
            ),
        )}
      </View>
    </View>
  );
}

export function ListEntry({
  marker,
  item,
}: {
  marker: string;
  item: ListItem;
}): ReactElement {
  return (
    <View style={styles.item}>
      <Text>{marker}</Text>
      <View style={styles.words}>
        <Text>{item.text}</Text>
        {item.details?.map(detail => (
          <Text key={detail} variant="note">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: space.s,
    paddingBottom: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  words: {flex: 1},
  facts: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s},
  fact: {paddingRight: space.s},
  item: {flexDirection: 'row', gap: space.s},
});
