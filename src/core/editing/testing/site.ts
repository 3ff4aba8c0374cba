import {Geodesic} from 'geographiclib-geodesic';

import {frameAt} from '../../geometry/frame';
import {newPlan} from '../../plan/create';
import {DEFAULT_STANDARD} from '../../plan/standards';
import {LONDON} from '../../testing/sites';
import {english as intl} from '../../text/english';
import {fenceZone} from '../fence';

const context = {intl, metresPerPixel: 0.1};

/** Draws with the real tools, at metres east and north of an origin. */
export function site(origin = LONDON) {
  const frame = frameAt(origin);
  const at = (x, y) => frame.toPosition({x, y});
  const self = {
    plan: newPlan('Site', DEFAULT_STANDARD, 'Baseline'),
    at,
    /** Rounded to the millimetre. */
    xy(position) {
      const {x, y} = frame.toPoint(position);
      return [x, y].map(value => Math.round(value * 1000) / 1000 + 0);
    },
    use: (tool, ...points) =>
      tool.finish(
        self.plan,
        points.map(([x, y]) => at(x, y)),
        context,
      ),
    apply({plan, select}) {
      self.plan = plan;
      return select && plan[select.list].find(({id}) => id === select.id);
    },
    fence: zone => self.apply(fenceZone(self.plan, zone)),
    draw: (tool, ...points) => self.apply(self.use(tool, ...points)),
  };
  return self;
}

/** By GeographicLib, which shares nothing with the metre frame. */
export const trueMetres = (a, b) =>
  Geodesic.WGS84.Inverse(a[1], a[0], b[1], b[0]).s12;
