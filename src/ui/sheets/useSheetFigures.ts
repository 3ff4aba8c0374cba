import type {Analysis} from '../../core/analysis/results';
import type {AnalysisStatus} from '../components/Badge';
import {useAnalysis} from '../hooks/useAnalysis';
import type {FrameProps} from './SheetFrame';

type Analysed = 'zones' | 'exits' | 'congestionPoints' | 'corridors';

/** The object's part of the analysis, which is old for as long as a drag lasts. */
export function useSheetFigures<L extends Analysed>(
  list: L,
  {target, preview}: FrameProps,
): {figures: Analysis[L][number] | undefined; status: AnalysisStatus} {
  const {analysis, status} = useAnalysis();
  const all: Analysis[L][number][] = analysis?.[list] ?? [];
  return {
    figures: all.find(({id}) => id === target.id),
    status: preview ? 'stale' : status,
  };
}
