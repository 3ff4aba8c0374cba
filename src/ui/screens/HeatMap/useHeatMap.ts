import {useMemo, useState} from 'react';

import type {
  Analysis,
  Leaving,
  ZoneFigures,
} from '../../../core/analysis/results';
import {findRecord} from '../../../core/plan/edits';
import type {AnalysisStatus} from '../../components/Badge';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import type {Failures, Label} from '../../map/types';
import {corridorMarks} from './corridorMarks';
import {leavingOf, type Crowd} from './crowd';
import {
  congestionMarks,
  findingMarks,
  walkMarks,
  zoneFailures,
} from './heatMarks';
import {queueMarks} from './queueMarks';
import {useReachBands, type Reach} from './useReachBands';

export type HeatMap = {
  /** Null once it has failed, so that nothing old stays on show. */
  analysis: Analysis | null;
  status: AnalysisStatus;
  /** The one that was picked. */
  zone: ZoneFigures | undefined;
  crowd: Crowd;
  setCrowd: (crowd: Crowd) => void;
  /** That crowd's routes and queues; null while the ground is shaded by reach. */
  leaving: Leaving | null;
  /** Whether there is an EMS corridor that passes, to measure reach to. */
  hasReach: boolean;
  showsReach: boolean;
  setShowsReach: (shows: boolean) => void;
  reach: Reach | null;
  failures: Failures | undefined;
  marks: Label[];
};

/** What the heat map lays over the plan. */
export function useHeatMap(zoneId: string | undefined): HeatMap {
  const format = useFormatter();
  const plan = useProject(state => state.plan);
  const {analysis: last, status} = useAnalysis();
  const analysis = status === 'failed' ? null : last;
  const [crowd, setCrowd] = useState<Crowd>('directed');
  const [wantsReach, setShowsReach] = useState(false);

  const hasReach = !!analysis?.corridors.some(
    ({id, passes}) =>
      passes && findRecord(plan, 'corridors', id)?.kind === 'ems',
  );
  const showsReach = wantsReach && hasReach;
  const reach = useReachBands(
    showsReach && status === 'current' ? analysis : null,
  );
  const zone = analysis?.zones.find(({id}) => id === zoneId);
  const failures = useMemo(
    () => (analysis ? zoneFailures(analysis, format) : undefined),
    [analysis, format],
  );
  const marks = useMemo(
    () =>
      analysis
        ? [
            ...(zone ? walkMarks(zone, plan.standard.maxTravelM, format) : []),
            ...congestionMarks(plan, analysis, format),
            ...corridorMarks(plan, analysis, format),
            ...(showsReach ? [] : queueMarks(plan, analysis, crowd, format)),
            ...findingMarks(analysis, format),
          ]
        : [],
    [plan, analysis, zone, crowd, showsReach, format],
  );

  return {
    analysis,
    status,
    zone,
    crowd,
    setCrowd,
    leaving: analysis && !showsReach ? leavingOf(analysis, crowd) : null,
    hasReach,
    showsReach,
    setShowsReach,
    reach,
    failures,
    marks,
  };
}
