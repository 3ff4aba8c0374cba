import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colours, space} from '../theme';
import {Text} from './Text';

/** Fills its place while there is nothing true to show there yet. */
export function Busy({message}: {message: string}): ReactElement {
  return (
    <View style={styles.busy}>
      <ActivityIndicator
        size="large"
        color={colours.blue}
        aria-label={message}
      />
      <Text colour={colours.quiet} aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  busy: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
    backgroundColor: colours.ground,
  },
  message: {textAlign: 'center'},
});
