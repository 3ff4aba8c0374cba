import {isValidElement, type ReactElement, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {colours, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onPress?: () => void;
  /** At the row's end, outside its own press area: a badge or a button. */
  trailing?: ReactNode;
  /** A shorter, lighter row, for menus and options. */
  compact?: boolean;
  /** Makes the row one of a set of options. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  trailing,
  compact = false,
  selected,
  danger = false,
  disabled = false,
  testID,
}: Props): ReactElement {
  const isOption = selected !== undefined;
  const radio = selected ? 'radio-button-checked' : 'radio-button-unchecked';
  const leading = icon ?? (isOption ? radio : null);
  const ink = danger ? colours.danger : colours.text;
  const hasOwnPadding =
    isValidElement(trailing) && trailing.type === IconButton;
  const shape = [styles.main, compact && styles.compact];
  const content = (
    <>
      {leading && (
        <Icon name={leading} colour={selected ? colours.blue : ink} />
      )}
      <View style={styles.words}>
        <Text variant={compact ? 'strong' : 'title'} colour={ink}>
          {title}
        </Text>
        {subtitle ? <Text variant="note">{subtitle}</Text> : null}
      </View>
      {onPress && !trailing && !compact && !isOption && (
        <Icon name="chevron-right" colour={colours.quiet} />
      )}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Pressable
          role={isOption ? 'radio' : 'button'}
          aria-checked={selected}
          disabled={disabled}
          onPress={() => onPress()}
          style={({pressed}) => [
            shape,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}>
          {content}
        </Pressable>
      ) : (
        <View style={shape}>{content}</View>
      )}
      {trailing ? (
        <View style={[styles.trailing, !hasOwnPadding && styles.inset]}>
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  main: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.page,
    paddingVertical: space.m,
  },
  compact: {minHeight: 54, paddingVertical: space.s},
  words: {flex: 1, gap: 2},
  trailing: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.m,
  },
  inset: {paddingRight: space.page},
  pressed: {backgroundColor: colours.wash},
  disabled: {opacity: 0.4},
});
