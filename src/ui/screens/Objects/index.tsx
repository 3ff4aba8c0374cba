import {useCallback, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {SectionList} from 'react-native';

import {OBJECT_LISTS, type ObjectRef} from '../../../core/plan/records';
import {objectListWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useProject} from '../../contexts/ProjectContext';
import type {ScreenProps} from '../../navigation/routes';
import {column} from '../../theme';
import {ObjectRow} from './ObjectRow';

const m = defineMessages({
  empty: {id: 'objects.empty', defaultMessage: 'Nothing drawn yet'},
  advice: {
    id: 'objects.emptyAdvice',
    defaultMessage:
      'Zones, barriers and exits are listed here once you draw them.',
  },
  back: {id: 'objects.backToMap', defaultMessage: 'Back to the map'},
});

/** Reaches each object's sheet without the map, as a screen reader must. */
export function ObjectsScreen({
  navigation,
}: ScreenProps<'Objects'>): ReactElement {
  const {formatMessage} = useIntl();
  const plan = useProject(state => state.plan);
  const sections = OBJECT_LISTS.filter(list => plan[list].length > 0).map(
    list => ({
      key: list,
      title: formatMessage(objectListWords[list]),
      data: plan[list].map(({id}): ObjectRef => ({list, id})),
    }),
  );

  const select = useCallback(
    (target: ObjectRef) => navigation.popTo('Editor', {select: target}),
    [navigation],
  );

  if (sections.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="polyline"
          title={formatMessage(m.empty)}
          message={formatMessage(m.advice)}>
          <Button label={formatMessage(m.back)} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <SectionList
        sections={sections}
        initialNumToRender={12}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={column}
        renderSectionHeader={({section}) => <Section title={section.title} />}
        renderItem={({item}) => <ObjectRow target={item} onPress={select} />}
      />
    </Screen>
  );
}
