import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {ScenarioChip} from '../../../components/ScenarioChip';
import {useIsWide} from '../../../hooks/useIsWide';
import {PlaceSearch} from '../../../map/controls/PlaceSearch';
import {screenTitles} from '../../../navigation/screenTitles';
import {sizes, space} from '../../../theme';
import {EditorMenu} from '../sheets/EditorMenu';
import {useEditor} from '../state/EditorContext';
import {StatusPill} from './StatusPill';

const m = defineMessages({menu: {id: 'editor.menu', defaultMessage: 'Menu'}});

/** While `isBusy`, a phone gives the second row back to the map. */
export const TopBar = memo(function TopBar({
  isBusy,
}: {
  isBusy: boolean;
}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {map} = useEditor();
  const isWide = useIsWide();
  const [hasMenu, setHasMenu] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={[styles.row, isWide && styles.share]}>
        <IconButton
          floating
          icon="arrow-back"
          label={formatMessage(screenTitles.ProjectList)}
          onPress={navigation.goBack}
        />
        <StatusPill />
        <IconButton
          floating
          icon="menu"
          label={formatMessage(m.menu)}
          onPress={() => setHasMenu(true)}
        />
      </View>
      {(isWide || !isBusy) && (
        <View style={[styles.row, isWide && styles.share]}>
          <PlaceSearch map={map} style={styles.search} />
          <ScenarioChip />
        </View>
      )}
      {hasMenu && <EditorMenu onClose={() => setHasMenu(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  share: {flexBasis: 340, flexGrow: 1, maxWidth: sizes.panel + space.page},
  search: {flex: 1},
});
