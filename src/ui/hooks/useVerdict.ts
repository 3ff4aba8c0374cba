import {useStore} from 'zustand';

import type {Clearance} from '../../core/analysis/results';
import {verdictToShow} from '../components/Badge';
import type {Figures} from './useAnalysis';

type Standing = {
  verdict: 'pass' | 'fail' | 'empty' | 'stale' | 'failed';
  conditions: number;
  /** The site's time, which is known before the verdict is. */
  site: Clearance | undefined;
};

/** What is known so far of the plan as it is now. */
export function useVerdict({analysis, status, progress}: Figures): Standing {
  const site = useStore(progress, running => running?.site);
  const settled = useStore(progress, running => running?.settled);
  if (status === 'stale') {
    return {
      verdict: settled?.verdict ?? 'stale',
      conditions: settled?.conditions ?? 0,
      site,
    };
  }
  return {
    verdict: verdictToShow(status, analysis?.site.verdict),
    conditions: analysis?.conditions.length ?? 0,
    site: analysis?.site,
  };
}
