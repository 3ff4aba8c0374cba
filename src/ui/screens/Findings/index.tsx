import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {FlatList} from 'react-native';

import type {Fix} from '../../../core/checks/check';
import {describeProblem} from '../../../core/plan/problem';
import type {Plan, Position} from '../../../core/plan/records';
import {actionWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useOpenProject, useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {useShowOnMap} from '../../hooks/useShowOnMap';
import {colours, column} from '../../theme';
import {FindingRow} from './FindingRow';
import {PassFigures, PlanVerdict} from './PlanVerdict';
import {createFixRunner} from './useFixes';

const m = defineMessages({
  applied: {id: 'findings.applied', defaultMessage: 'Applied: {fix}'},
  conditions: {
    id: 'findings.conditionsTitle',
    description: 'Things that the organiser must do or accept',
    defaultMessage: 'Conditions',
  },
  conditionsNote: {
    id: 'findings.conditionsNote',
    defaultMessage:
      'These do not fail the plan. The organiser must meet or accept them.',
  },
});

/** `plan` is what the fix left: after any other edit, Undo would undo that. */
type Outcome = {plan: Plan; message: string; isApplied: boolean; at?: Position};

export function FindingsScreen(): ReactElement {
  const format = useFormatter();
  const {intl} = format;
  const {store} = useOpenProject();
  const plan = useProject(state => state.plan);
  const {analysis, status} = useAnalysis();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const showOnMap = useShowOnMap();
  const [runner] = useState(createFixRunner);

  function apply(fix: Fix): void {
    const done = intl.formatMessage(m.applied, {fix: fix.label(format)});
    const problem = store.getState().edit(fix.apply);
    setOutcome({
      plan: store.getState().plan,
      message: problem ? describeProblem(format, problem) : done,
      isApplied: !problem,
      at: fix.at,
    });
  }

  const dock = outcome?.plan === plan && (
    <Notice
      tone={outcome.isApplied ? 'info' : 'danger'}
      message={outcome.message}>
      {outcome.isApplied && outcome.at && (
        <IconButton
          icon="place"
          colour={colours.blue}
          label={intl.formatMessage(actionWords.showOnMap)}
          onPress={() => showOnMap({focus: outcome.at})}
        />
      )}
      {outcome.isApplied && (
        <Button
          variant="text"
          label={intl.formatMessage(actionWords.undo)}
          onPress={store.getState().undo}
        />
      )}
    </Notice>
  );
  return (
    <Screen scroll={false} dock={dock}>
      <FlatList
        data={analysis && [...analysis.findings, ...analysis.conditions]}
        extraData={status}
        keyExtractor={finding => finding.id}
        contentContainerStyle={column}
        ListHeaderComponent={<PlanVerdict />}
        ListFooterComponent={
          <PassFigures analysis={analysis} status={status} />
        }
        renderItem={({item, index}) => (
          <>
            {item.isCondition &&
              index > 0 &&
              item === analysis!.conditions[0] && (
                <Section
                  title={intl.formatMessage(m.conditions)}
                  note={intl.formatMessage(m.conditionsNote)}
                />
              )}
            <FindingRow
              finding={item}
              analysis={analysis!}
              status={status}
              runner={runner}
              onFix={apply}
            />
          </>
        )}
      />
    </Screen>
  );
}
