import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {totalCapacity, type ProjectSummary} from '../../../core/plan/summary';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useLibrary} from '../../hooks/useLibrary';
import {colours, sizes} from '../../theme';

const m = defineMessages({
  capacity: {
    id: 'projects.capacity',
    defaultMessage:
      'Safe capacity {count, plural, one {# person} other {# people}}, by area',
  },
  noCapacity: {id: 'projects.noCapacity', defaultMessage: 'Capacity not known'},
  edited: {id: 'projects.edited', defaultMessage: 'Edited {date}'},
  menu: {id: 'projects.menu', defaultMessage: 'Options for {name}'},
});

type Props = {
  project: ProjectSummary;
  isOpening: boolean;
  onOpen: () => void;
  onMenu: () => void;
};

export function ProjectRow({
  project,
  isOpening,
  onOpen,
  onMenu,
}: Props): ReactElement {
  const {formatMessage, locale} = useIntl();
  const standards = useLibrary(library => library.standards);
  const count = totalCapacity(project, standards);
  const date = DateTime.fromISO(project.updatedAt, {locale}).toLocaleString(
    DateTime.DATETIME_MED,
  );
  const lines = [
    count === null
      ? formatMessage(m.noCapacity)
      : formatMessage(m.capacity, {count}),
    formatMessage(m.edited, {date}),
  ];
  return (
    <ListRow
      testID="projects.row"
      title={project.name}
      subtitle={lines.join('\n')}
      onPress={onOpen}
      trailing={
        isOpening ? (
          <ActivityIndicator color={colours.blue} style={styles.waiting} />
        ) : (
          <IconButton
            icon="more-vert"
            label={formatMessage(m.menu, {name: project.name})}
            onPress={onMenu}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({waiting: {width: sizes.touch}});
