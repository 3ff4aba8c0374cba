import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Pressable, StyleSheet} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {usePreferences} from '../../../contexts/PreferencesContext';
import {colours, radius, sizes, space} from '../../../theme';

const m = defineMessages({snap: {id: 'editor.snap', defaultMessage: 'Snap'}});

export function SnapSwitch(): ReactElement {
  const label = useIntl().formatMessage(m.snap);
  const snapping = usePreferences(state => state.snapping);
  const set = usePreferences(state => state.set);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={snapping}
      onPress={() => set({snapping: !snapping})}
      style={({pressed}) => [styles.control, pressed && styles.pressed]}>
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Icon
        name={snapping ? 'toggle-on' : 'toggle-off'}
        size={40}
        colour={snapping ? colours.blue : colours.outline}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
  pressed: {backgroundColor: colours.paleBlue},
});
