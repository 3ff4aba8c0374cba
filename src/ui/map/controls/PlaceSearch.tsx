import {useState, type ReactElement, type RefObject} from 'react';
import {useIntl} from 'react-intl';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type {Place} from '../../../device/geocoder/geocoder';
import {useOnline} from '../../../device/network/useOnline';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colours, radius, shadow, sizes, space} from '../../theme';
import type {PlanMapHandle} from '../types';
import {SearchSheet, searchWords} from './SearchSheet';

const PLACE_ZOOM = 17;

type Props = {
  map: RefObject<PlanMapHandle | null>;
  style?: StyleProp<ViewStyle>;
};

/** The search bar. It opens a sheet, and moves the map to the place picked. */
export function PlaceSearch({map, style}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const online = useOnline();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatMessage(online ? searchWords.title : searchWords.offline);

  function show({position, bounds}: Place): void {
    setIsOpen(false);
    if (bounds) map.current?.fit(bounds);
    else map.current?.moveTo(position, PLACE_ZOOM);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        disabled={!online}
        onPress={() => setIsOpen(true)}
        testID="search.bar"
        style={({pressed}) => [styles.bar, pressed && styles.pressed, style]}>
        <Icon name={online ? 'search' : 'wifi-off'} colour={colours.quiet} />
        <Text
          colour={colours.quiet}
          numberOfLines={online ? 1 : 2}
          maxFontSizeMultiplier={1.3}
          style={styles.words}>
          {label}
        </Text>
      </Pressable>
      {isOpen && (
        <SearchSheet
          online={online}
          onPick={show}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
    ...shadow,
  },
  pressed: {backgroundColor: colours.paleBlue},
  words: {flexShrink: 1},
});
