import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../../geometry/frame';
import {PlanProblem} from '../../plan/problem';
import type {Barrier} from '../../plan/records';
import {refOf} from '../gap';
import {askGapWidth} from '../gapCut';
import {nearestPlace, outlinesNear} from '../nearby';
import {gapNear} from '../resizeGap';
import {least} from '../../geometry/vectors';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.gap', defaultMessage: 'Cut a gap'},
  hint: {
    id: 'tool.gap.hint',
    defaultMessage: 'Tap the barrier where the gap goes',
  },
  missed: {id: 'tool.gap.missed', defaultMessage: 'There is no barrier there'},
});

const REACH_PIXELS = 24;
/** Less, so that a second gap can be cut near the first. */
const GAP_REACH_PIXELS = 10;

/** Started from a barrier's sheet, so it is not in the toolbar. */
export const gap: Tool = {
  id: 'gap',
  icon: 'content-cut',
  name: m.name,
  hint: m.hint,
  minPoints: 1,
  maxPoints: 1,
  sketch: lineSketch,
  finish(plan, [at], {metresPerPixel}) {
    const there = gapNear(plan, at!, GAP_REACH_PIXELS * metresPerPixel);
    if (there) return {kind: 'change', plan, select: refOf(there)};
    const reachM = REACH_PIXELS * metresPerPixel;
    const near = outlinesNear(plan, ['barriers'], frameAt(at!), reachM).map(
      outline => ({
        barrier: outline.object as Barrier,
        awayM:
          nearestPlace(outline).awayM -
          (outline.object as Barrier).thicknessM / 2,
      }),
    );
    const hit = least(near, ({awayM}) => awayM);
    if (!hit || hit.awayM > reachM) throw new PlanProblem(m.missed);
    return askGapWidth(plan, hit.barrier, at!);
  },
};
