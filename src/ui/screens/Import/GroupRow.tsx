import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colours, space} from '../../theme';

type Props = {
  title: string;
  facts: string;
  /** What its shapes will become. */
  use: string;
  isLeftOut: boolean;
  onPress: () => void;
};

export function GroupRow({
  title,
  facts,
  use,
  isLeftOut,
  onPress,
}: Props): ReactElement {
  const ink = isLeftOut ? colours.quiet : colours.blue;
  return (
    <Pressable
      role="button"
      testID="import.group"
      onPress={onPress}
      style={({pressed}) => [
        styles.row,
        pressed && {backgroundColor: colours.wash},
      ]}>
      <View style={styles.group}>
        <Text variant="strong">{title}</Text>
        <Text variant="note">{facts}</Text>
      </View>
      <Text variant="strong" colour={ink} style={styles.use}>
        {use}
      </Text>
      <Icon name="expand-more" colour={ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.page,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  group: {flex: 1, marginRight: space.s},
  use: {maxWidth: '40%', textAlign: 'right'},
});
