import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {FlatList} from 'react-native';

import type {Fix} from '../../../core/checks/check';
import {describeProblem} from '../../../core/plan/problem';
import type {Plan} from '../../../core/plan/records';
import {actionWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useOpenProject, useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {column} from '../../theme';
import {FindingRow} from './FindingRow';
import {PlanVerdict} from './PlanVerdict';
import {createFixRunner} from './useFixes';

const m = defineMessages({
  applied: {id: 'findings.applied', defaultMessage: 'Applied: {fix}'},
});

/** `plan` is what the fix left: after any other edit, Undo would undo that. */
type Outcome = {plan: Plan; message: string; isApplied: boolean};

export function FindingsScreen(): ReactElement {
  const format = useFormatter();
  const {intl} = format;
  const {store} = useOpenProject();
  const plan = useProject(state => state.plan);
  const {analysis, status} = useAnalysis();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [runner] = useState(createFixRunner);

  function apply(fix: Fix): void {
    const done = intl.formatMessage(m.applied, {fix: fix.label(format)});
    const problem = store.getState().edit(fix.apply);
    setOutcome({
      plan: store.getState().plan,
      message: problem ? describeProblem(format, problem) : done,
      isApplied: !problem,
    });
  }

  const dock = outcome?.plan === plan && (
    <Notice
      tone={outcome.isApplied ? 'info' : 'danger'}
      message={outcome.message}>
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
        ListHeaderComponent={
          <PlanVerdict analysis={analysis} status={status} />
        }
        renderItem={({item}) => (
          <FindingRow
            finding={item}
            analysis={analysis!}
            status={status}
            runner={runner}
            onFix={apply}
          />
        )}
      />
    </Screen>
  );
}
