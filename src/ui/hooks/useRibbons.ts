import {useMemo} from 'react';

import type {Leaving} from '../../core/analysis/results';
import {createMemo} from '../../core/memo';
import {ribbonsOf, type Ribbon} from '../../core/ribbons/ribbons';
import {useOpenProject} from '../contexts/ProjectContext';
import {useSteps} from './useSteps';

const known = createMemo<Ribbon[]>();

/**
 * The ribbons of everybody, or of one zone's people; null until they are ready.
 * Give it only a current analysis: an old one's routes may cross a new fence.
 */
export function useRibbons(
  leaving: Leaving | null,
  zoneId?: string,
): Ribbon[] | null {
  const {store} = useOpenProject();
  const start = useMemo(() => {
    if (!leaving) return null;
    const {routes, bottlenecks} = leaving;
    return () =>
      known.steps([routes, zoneId], () =>
        ribbonsOf(store.getState().plan, {
          routes: routes.filter(route => !zoneId || route.zoneId === zoneId),
          bottlenecks,
        }),
      );
  }, [store, leaving, zoneId]);
  return useSteps(start);
}
