import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colours, radius, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const TONES = {
  info: {icon: 'info-outline', fill: colours.wash, ink: colours.darkBlue},
  good: {icon: 'check-circle', fill: colours.palePass, ink: colours.pass},
  warning: {icon: 'warning', fill: colours.paleWarning, ink: colours.text},
  danger: {icon: 'error', fill: colours.paleDanger, ink: colours.danger},
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  /** A text button, after the message. */
  children?: ReactNode;
  testID?: string;
};

export function Notice({
  message,
  tone = 'info',
  children,
  testID,
}: Props): ReactElement {
  const {icon, fill, ink} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: fill}]} testID={testID}>
      <Icon name={icon} size={20} colour={ink} />
      <Text
        variant="note"
        colour={colours.text}
        aria-live="polite"
        style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
  },
  message: {flex: 1, paddingVertical: space.m},
});
