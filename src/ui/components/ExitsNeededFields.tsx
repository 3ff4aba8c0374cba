import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Standard} from '../../core/plan/records';
import {DEFAULT_STANDARD} from '../../core/plan/standards';
import type {ChangeOf} from '../hooks/useProjectStandard';
import {space} from '../theme';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {NumberField} from './NumberField';
import {Row} from './Row';
import {Text} from './Text';

const m = defineMessages({
  people: {id: 'standard.peopleOver', defaultMessage: 'People, over'},
  exits: {id: 'standard.separateExits', defaultMessage: 'Separate exits'},
  add: {id: 'standard.addExitsRow', defaultMessage: 'Add a row'},
  remove: {
    id: 'standard.removeExitsRow',
    defaultMessage: 'Remove the row for over {people, number} people',
  },
  none: {
    id: 'standard.noExitRows',
    defaultMessage: 'With no rows, one way out is enough for any crowd.',
  },
});

type Rows = Standard['exitsNeeded'];
type Props = {
  label: string;
  note: string;
  rows: Rows;
  onChange: ChangeOf<Rows>;
};

function nextRow(rows: Rows): Rows[number] {
  const last = rows.at(-1);
  return last
    ? [Math.max(1, 2 * last[0]), last[1] + 1]
    : DEFAULT_STANDARD.exitsNeeded[0]!;
}

/** The table of how many exits a crowd needs. */
export function ExitsNeededFields({
  label,
  note,
  rows,
  onChange,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const withRow = (index: number, row: Rows[number]): Rows =>
    rows.map((other, i) => (i === index ? row : other));
  const words = rows.length === 0 ? formatMessage(m.none) : note;
  return (
    <View style={styles.table} testID="standard.exitsNeeded">
      <View>
        <Text variant="strong">{label}</Text>
        {words ? <Text variant="note">{words}</Text> : null}
      </View>
      {rows.map(([people, exits], i) => (
        // Text that a removed row has refused must not pass to the next.
        <View key={`${i} ${rows.length}`} style={styles.line}>
          <View style={styles.fields}>
            <Row>
              <NumberField
                label={formatMessage(m.people)}
                quantity="people"
                rule="population"
                value={people}
                onChange={(next: number, step) =>
                  onChange(withRow(i, [next, exits]), step)
                }
              />
              <NumberField
                label={formatMessage(m.exits)}
                quantity="people"
                rule="exitCount"
                value={exits}
                onChange={(next: number, step) =>
                  onChange(withRow(i, [people, next]), step)
                }
              />
            </Row>
          </View>
          <IconButton
            icon="close"
            label={formatMessage(m.remove, {people})}
            style={styles.remove}
            onPress={() => onChange(rows.filter((_, other) => other !== i))}
          />
        </View>
      ))}
      <Button
        variant="text"
        icon="add"
        label={formatMessage(m.add)}
        style={styles.add}
        onPress={() => onChange([...rows, nextRow(rows)])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: space.s},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.xs},
  fields: {flex: 1},
  remove: {marginTop: space.page + space.xs},
  add: {alignSelf: 'flex-start'},
});
