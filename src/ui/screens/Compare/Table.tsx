import type {ReactElement} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {useProject} from '../../contexts/ProjectContext';
import {colours, column} from '../../theme';
import {Headings} from './Headings';
import type {Column} from './Line';
import {SiteLines} from './SiteLines';
import {ZoneLine} from './ZoneLine';

const COLUMN_WIDTH = 84;

export function Table({columns}: {columns: Column[]}): ReactElement {
  const zones = useProject(({plan}) => plan.zones);
  // With large text the columns keep their room, and the table scrolls sideways.
  const {width, fontScale} = useWindowDimensions();
  const needed = columns.length * COLUMN_WIDTH * Math.min(fontScale, 2);
  return (
    <ScrollView horizontal>
      <View style={{width: Math.max(width, needed)}}>
        <View style={styles.names}>
          <Headings columns={columns} />
        </View>
        <FlatList
          data={zones}
          style={styles.list}
          extraData={columns}
          keyExtractor={zone => zone.id}
          contentContainerStyle={column}
          ListHeaderComponent={<SiteLines columns={columns} />}
          renderItem={({item, index}) => (
            <ZoneLine zone={item} index={index} columns={columns} />
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  names: {...column, backgroundColor: colours.wash},
});
