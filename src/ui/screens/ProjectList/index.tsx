import {useLayoutEffect, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList} from 'react-native';

import {describeProblem} from '../../../core/plan/problem';
import type {ProjectSummary} from '../../../core/plan/summary';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ErrorSheet} from '../../components/ErrorSheet';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useGoToProject} from '../../hooks/useGoToProject';
import type {ScreenProps} from '../../navigation/routes';
import {screenTitles} from '../../navigation/screenTitles';
import {column} from '../../theme';
import {NewProjectSheet} from './NewProjectSheet';
import {ProjectMenu} from './ProjectMenu';
import {ProjectRow} from './ProjectRow';
import {useProjects} from './useProjects';

const m = defineMessages({
  empty: {id: 'projects.empty', defaultMessage: 'No projects yet'},
  emptyAdvice: {
    id: 'projects.emptyAdvice',
    defaultMessage:
      'Draw a site on the map to see how many people it holds, how risky it is and how fast it clears.',
  },
  create: {id: 'projects.new', defaultMessage: 'New project'},
  import: {id: 'projects.import', defaultMessage: 'Import a file'},
  damaged: {
    id: 'projects.damaged',
    defaultMessage: 'Could not open this project',
  },
  damagedAdvice: {
    id: 'projects.damagedAdvice',
    defaultMessage:
      'Its saved data could not be read ({reason}). If you have exported it, import that file.',
  },
});

export function ProjectListScreen({
  navigation,
}: ScreenProps<'ProjectList'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const goToProject = useGoToProject();
  const projects = useProjects();
  const [isNaming, setNaming] = useState(false);
  const [menuFor, setMenuFor] = useState<ProjectSummary | null>(null);
  const [openingId, setOpeningId] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="settings"
          label={formatMessage(screenTitles.Settings)}
          onPress={() => navigation.navigate('Settings')}
        />
      ),
    });
  }, [navigation, formatMessage]);

  const fail = (error: unknown): void =>
    setFailure(describeProblem(intl, error));

  async function open(id: string): Promise<void> {
    if (openingId) return;
    setOpeningId(id);
    await goToProject(id).catch(fail);
    setOpeningId(null);
  }

  const actions = (
    <>
      <Button
        icon="add"
        label={formatMessage(m.create)}
        onPress={() => setNaming(true)}
      />
      <Button
        variant="text"
        icon="file-open"
        label={formatMessage(m.import)}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );

  return (
    <Screen scroll={projects.length === 0} dock={actions}>
      {projects.length === 0 ? (
        <EmptyState
          icon="map"
          title={formatMessage(m.empty)}
          message={formatMessage(m.emptyAdvice)}
        />
      ) : (
        <FlatList
          data={projects}
          windowSize={5}
          extraData={openingId}
          contentContainerStyle={column}
          renderItem={({item}) => (
            <ProjectRow
              project={item}
              isOpening={item.id === openingId}
              onOpen={() => open(item.id)}
              onMenu={() => setMenuFor(item)}
            />
          )}
        />
      )}
      {isNaming && (
        <NewProjectSheet onCreated={open} onClose={() => setNaming(false)} />
      )}
      {menuFor && (
        <ProjectMenu
          project={menuFor}
          onError={fail}
          onClose={() => setMenuFor(null)}
        />
      )}
      {failure !== null && (
        <ErrorSheet
          title={formatMessage(m.damaged)}
          message={formatMessage(m.damagedAdvice, {reason: failure})}
          onClose={() => setFailure(null)}
        />
      )}
    </Screen>
  );
}
