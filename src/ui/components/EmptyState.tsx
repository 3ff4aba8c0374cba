import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colours, radius, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  /** The button. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.circle}>
        <Icon name={icon} size={56} colour={colours.darkBlue} />
      </View>
      <Text variant="heading" role="heading" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text colour={colours.quiet} style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  circle: {
    padding: space.xl,
    marginBottom: space.s,
    borderRadius: radius.pill,
    backgroundColor: colours.paleBlue,
  },
  words: {maxWidth: 380, textAlign: 'center'},
  action: {maxWidth: '100%', marginTop: space.m, gap: space.s},
});
