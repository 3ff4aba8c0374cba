import {useMemo, type ReactElement} from 'react';

import type {Leaving} from '../../../core/analysis/results';
import type {Position} from '../../../core/plan/records';
import {greatestFlow} from '../../../core/ribbons/ribbons';
import {useRibbons} from '../../hooks/useRibbons';
import {Anchored} from '../../map/drawing/Anchored';
import {RibbonLayer} from './RibbonLayer';

type Props = {leaving: Leaving; origin: Position; zoneId?: string};

/** Everybody's routes. Those of a zone that was picked stand out from the rest. */
export function Routes({leaving, origin, zoneId}: Props): ReactElement | null {
  const all = useRibbons(leaving);
  const own = useRibbons(zoneId ? leaving : null, zoneId);
  const flowPpm = useMemo(() => greatestFlow(all ?? []), [all]);
  if (!all) return null;
  const scale = {origin, flowPpm};
  return (
    <Anchored stretch>
      <RibbonLayer
        {...scale}
        ribbons={all}
        isFaint={!!own}
        testID="heatMap.ribbons"
      />
      {own && (
        <RibbonLayer {...scale} ribbons={own} testID="heatMap.zoneRibbons" />
      )}
    </Anchored>
  );
}
