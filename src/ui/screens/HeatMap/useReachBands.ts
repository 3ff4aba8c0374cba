import {useMemo, useState} from 'react';

import {createAnalyser} from '../../../core/analysis/analyser';
import type {Analysis, ReachBand} from '../../../core/analysis/results';
import {blend} from '../../../core/objects/look';
import {useOpenProject} from '../../contexts/ProjectContext';
import {useSteps} from '../../hooks/useSteps';
import type {MapShape} from '../../map/types';
import {colours} from '../../theme';

export type ShadedBand = ReachBand & {colour: string};
export type Reach = {bands: ShadedBand[]; shapes: MapShape[]};

/** Deeper the farther it is: blue within the standard's reach, and then a purple that is like no risk. */
function shaded(bands: ReachBand[]): ShadedBand[] {
  return bands.map(band => {
    const alike = bands.filter(({isBeyond}) => isBeyond === band.isBeyond);
    const depth = (alike.indexOf(band) + 1) / alike.length;
    const colour = band.isBeyond
      ? blend(colours.snap, 0.3 + 0.5 * depth)
      : blend(colours.blue, 0.55 * depth);
    return {...band, colour};
  });
}

/** The ground by its walk to an EMS corridor; null until it is ready. Give it only a current analysis. */
export function useReachBands(analysis: Analysis | null): Reach | null {
  const {store} = useOpenProject();
  // Its own, since the project's may start on an edit at any moment.
  const [analyser] = useState(createAnalyser);
  const found = useSteps(
    useMemo(
      () =>
        analysis &&
        (() =>
          analyser.reachBands(store.getState().plan, {
            scenarioId: analysis.scenarioId,
          })),
      [analyser, store, analysis],
    ),
  );
  return useMemo(() => {
    if (!found) return null;
    const bands = shaded(found);
    const shapes = bands.flatMap(({polygons, colour}, band) =>
      polygons.map((rings, i): MapShape => ({
        key: `reach${band}:${i}`,
        kind: 'area',
        rings,
        fill: colour,
      })),
    );
    return {bands, shapes};
  }, [found]);
}
