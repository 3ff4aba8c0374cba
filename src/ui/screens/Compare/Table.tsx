import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {colours, column} from '../../theme';
import {Line, type Column} from './Line';
import {SiteLines} from './SiteLines';
import {ZoneLine} from './ZoneLine';

export function Table({columns}: {columns: Column[]}): ReactElement {
  const zones = useProject(({plan}) => plan.zones);
  return (
    <>
      <View style={styles.names}>
        <Line
          columns={columns.map(each => ({...each, status: 'current'}))}
          cell={({scenario}) => (
            <Text variant="strong" colour={colours.darkBlue} numberOfLines={2}>
              {scenario.name}
            </Text>
          )}
        />
      </View>
      <FlatList
        data={zones}
        extraData={columns}
        keyExtractor={zone => zone.id}
        contentContainerStyle={column}
        ListHeaderComponent={<SiteLines columns={columns} />}
        renderItem={({item, index}) => (
          <ZoneLine zone={item} index={index} columns={columns} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  names: {...column, backgroundColor: colours.wash},
});
