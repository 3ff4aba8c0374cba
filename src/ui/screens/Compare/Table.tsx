import type {ReactElement} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useScenarioName} from '../../hooks/useScenarioName';
import {colours, column} from '../../theme';
import {Line, type Column} from './Line';
import {SiteLines} from './SiteLines';
import {ZoneLine} from './ZoneLine';

const COLUMN_WIDTH = 84;

export function Table({columns}: {columns: Column[]}): ReactElement {
  const nameOf = useScenarioName();
  const zones = useProject(({plan}) => plan.zones);
  // With large text the columns keep their room, and the table scrolls sideways.
  const {width, fontScale} = useWindowDimensions();
  const needed = columns.length * COLUMN_WIDTH * Math.min(fontScale, 2);
  return (
    <ScrollView horizontal>
      <View style={{width: Math.max(width, needed)}}>
        <View style={styles.names}>
          <Line
            columns={columns.map(each => ({...each, status: 'current'}))}
            cell={({scenario}) => (
              <Text
                variant="strong"
                colour={colours.darkBlue}
                numberOfLines={2}>
                {nameOf(scenario)}
              </Text>
            )}
          />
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
