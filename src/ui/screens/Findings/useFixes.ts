import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {createAnalyser, type Analyser} from '../../../core/analysis/analyser';
import type {Analysis, Finding} from '../../../core/analysis/results';
import {findFixes, type CheckedFix} from '../../../core/checks/fixes/findFixes';
import type {AnalysisStatus} from '../../components/Badge';
import {useOpenProject} from '../../contexts/ProjectContext';
import {useServices} from '../../contexts/ServicesContext';
import {createSlicer, type Slicer} from '../../state/slicer';

/** Takes the findings in turn. It is apart from the editor's, whose caches and queue stay its own. */
export type FixRunner = {analyser: Analyser; slicer: Slicer};

export const createFixRunner = (): FixRunner => ({
  analyser: createAnalyser(),
  slicer: createSlicer(),
});

type Search = {fixes: CheckedFix[]; isDone: boolean};

const NOT_YET: Search = {fixes: [], isDone: false};

/** A finding's fixes as they arrive. They are looked for only while the screen is in view. */
export function useFixes(
  {analyser, slicer}: FixRunner,
  analysis: Analysis,
  finding: Finding,
  status: AnalysisStatus,
): Search {
  const {store} = useOpenProject();
  const {preferences} = useServices();
  const isWanted = useIsFocused() && status === 'current';
  const [search, setSearch] = useState({...NOT_YET, finding});

  useEffect(() => {
    if (!isWanted) return;
    const fixes: CheckedFix[] = [];
    const show = (isDone: boolean): void =>
      setSearch({fixes: [...fixes], isDone, finding});
    const steps = findFixes(store.getState().plan, analysis, finding, {
      analyser,
      riskThresholds: preferences.getState().riskThresholds,
      onFix: fix => {
        fixes.push(fix);
        show(false);
      },
    });
    function job(): void {
      try {
        if (!steps.next().done) return;
      } catch (error) {
        console.error(error);
      }
      slicer.remove(job);
      show(true);
    }
    slicer.add(job);
    return () => slicer.remove(job);
  }, [isWanted, analysis, finding, analyser, slicer, store, preferences]);

  // A fix for an earlier plan has not been run on this one.
  return status === 'current' && search.finding === finding ? search : NOT_YET;
}
