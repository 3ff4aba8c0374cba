import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {WorkingLine} from '../../core/text/working';
import {colours, radius, space} from '../theme';
import {FigureRow} from './FigureRow';

/** A calculation, line by line. */
export function Working({lines}: {lines: WorkingLine[]}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View style={styles.working}>
      {lines.map(({label, value, sum}) => (
        <FigureRow key={label} label={label} value={value} note={sum} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  working: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colours.wash,
  },
});
