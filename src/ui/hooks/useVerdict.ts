import type {Clearance} from '../../core/analysis/results';
import {verdictToShow} from '../components/Badge';
import {useAnalysis} from './useAnalysis';
import {useProgress} from './useProgress';

type Standing = {
  verdict: 'pass' | 'fail' | 'empty' | 'stale' | 'failed';
  conditions: number;
  /** The site's time, which is known before the verdict is. */
  site: Clearance | undefined;
  /** How far a run has come; null when none is going. */
  share: number | null;
};

/** What is known so far of the plan as it is now. It changes often, so call it in a small component. */
export function useVerdict(): Standing {
  const {analysis, status, progress} = useAnalysis();
  const running = useProgress(progress);
  if (status === 'stale') {
    return {
      verdict: running?.settled?.verdict ?? 'stale',
      conditions: running?.settled?.conditions ?? 0,
      site: running?.site,
      share: running?.share ?? 0,
    };
  }
  return {
    verdict: verdictToShow(status, analysis?.site.verdict),
    conditions: analysis?.conditions.length ?? 0,
    site: analysis?.site,
    share: null,
  };
}
