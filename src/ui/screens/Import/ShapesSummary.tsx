import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {siteExtent} from '../../../core/formats/gis/siteExtent';
import type {ShapeImport} from '../../../core/formats/importing/addShapes';
import type {ShapeFile} from '../../../core/formats/importing/readFile';
import {importWarnings} from '../../../core/formats/importing/warnings';
import {describeProblem} from '../../../core/plan/problem';
import {OBJECT_LISTS} from '../../../core/plan/records';
import {Choice} from '../../components/Choice';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatter} from '../../hooks/useFormatter';
import {GroupList} from './GroupList';
import {ImportButton} from './ImportButton';
import {ObjectCounts} from './ObjectCounts';
import {SkippedList} from './SkippedList';
import {useSaveProject} from './useSaveProject';
import {useShapeImport, type Choices} from './useShapeImport';

const m = defineMessages({
  into: {id: 'import.into', defaultMessage: 'Import into'},
  open: {id: 'import.into.open', defaultMessage: 'This project'},
  fresh: {id: 'import.into.new', defaultMessage: 'A new project'},
  nothing: {
    id: 'import.nothing',
    defaultMessage: 'Nothing in this file can come in as it is.',
  },
});

type Props = {file: ShapeFile; fileName: string; projectIsOpen: boolean};

export function ShapesSummary({
  file,
  fileName,
  projectIsOpen,
}: Props): ReactElement {
  const intl = useIntl();
  const format = useFormatter();
  const navigation = useNavigation();
  const saveProject = useSaveProject();
  const {current, queue} = useServices();
  const {project} = current.getState();
  const store = projectIsOpen ? project?.store : undefined;
  const openPlan = store?.getState().plan ?? null;
  const [choices, setChoices] = useState<Choices>({
    into: openPlan,
    uses: {},
  });
  const outcome = useShapeImport(file, fileName, choices);
  const result = outcome?.result;
  const hasObjects = OBJECT_LISTS.some(list => result?.added[list].length);

  async function save({plan, added}: ShapeImport): Promise<void> {
    if (!store || !choices.into) return saveProject(plan);
    const problem = store.getState().edit(() => plan);
    if (problem) throw problem;
    // Nothing is shown as imported before it is stored.
    await queue.settled();
    const focus = siteExtent(added)?.frame.origin;
    navigation.dispatch(StackActions.popTo('Editor', {focus}));
  }

  const isChecking = outcome?.choices !== choices;
  const ready = result && hasObjects && !isChecking;
  return (
    <Screen
      dock={
        <ImportButton
          isChecking={isChecking}
          save={ready ? () => save(result) : undefined}
        />
      }>
      <Section>
        <Text variant="heading">{fileName}</Text>
        {openPlan && (
          <Choice
            label={intl.formatMessage(m.into)}
            options={[
              {value: 'open', label: intl.formatMessage(m.open)},
              {value: 'new', label: intl.formatMessage(m.fresh)},
            ]}
            value={choices.into ? 'open' : 'new'}
            onChange={value =>
              setChoices({...choices, into: value === 'open' ? openPlan : null})
            }
          />
        )}
        {outcome && !result && (
          <Notice
            tone="danger"
            message={describeProblem(format, outcome.error)}
          />
        )}
        {result && !hasObjects && (
          <Notice tone="warning" message={intl.formatMessage(m.nothing)} />
        )}
        {result &&
          importWarnings(format, result).map(message => (
            <Notice key={message} tone="warning" message={message} />
          ))}
      </Section>
      {result && hasObjects && <ObjectCounts lists={result.added} />}
      {file.groups.length > 0 && (
        <GroupList
          groups={file.groups}
          uses={choices.uses}
          onChange={uses => setChoices({...choices, uses})}
        />
      )}
      {result && <SkippedList skipped={result.skipped} />}
    </Screen>
  );
}
