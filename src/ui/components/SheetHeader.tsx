import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {actionWords} from '../../core/text/words';
import {noteRearrangement} from '../taps/lastTap';
import {space} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

type Props = {
  title: string;
  /** Between the title and the close button: a badge. */
  trailing?: ReactNode;
  lines?: number;
  onClose?: () => void;
};

export function SheetHeader({
  title,
  trailing,
  lines,
  onClose,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  // Every sheet has one header, which comes and goes with it.
  useLayoutEffect(() => {
    noteRearrangement();
    return noteRearrangement;
  }, []);
  return (
    <View style={styles.header}>
      <Text
        variant="title"
        role="heading"
        numberOfLines={lines}
        style={styles.title}>
        {title}
      </Text>
      {trailing}
      {onClose && (
        <IconButton
          icon="close"
          label={formatMessage(actionWords.close)}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.page,
    paddingRight: space.s,
    paddingTop: space.m,
  },
  title: {flex: 1},
});
