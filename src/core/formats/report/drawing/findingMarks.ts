import {defineMessages} from '@formatjs/intl';

import type {Analysis} from '../../../analysis/results';
import {blend, SHORT_DASH, type Look} from '../../../objects/look';
import {PAPER, VERDICT_COLOURS} from '../../../text/colours';
import {verdictWords} from '../../../text/words';
import type {Mark} from '../model';
import {circleMark, inkOf, pathMark} from './inks';
import {areaPath, type Sheet} from './sheet';

const m = defineMessages({
  bottleneck: {
    id: 'legend.report.bottleneck',
    defaultMessage: 'Failing bottleneck',
  },
});

const {fail} = VERDICT_COLOURS;

export const CUT_OFF_LOOK: Look = {
  key: 'cutOff',
  legend: verdictWords['cut-off'],
  colour: fail,
  area: {
    fill: blend(PAPER.text, 1, 0.4),
    stroke: fail,
    strokeWidth: 1.5,
    dash: SHORT_DASH,
  },
};

export const BOTTLENECK_LOOK: Look = {
  key: 'bottleneck',
  legend: m.bottleneck,
  colour: fail,
  area: {stroke: fail, strokeWidth: 2.5},
};
/** Clear of an exit's own symbol. */
export const BOTTLENECK_RADIUS = 6;

export function cutOffMarks({zones}: Analysis, sheet: Sheet): Mark[] {
  return zones
    .flatMap(zone => zone.cutOffGround)
    .map(polygon =>
      pathMark(areaPath(polygon, sheet), inkOf(CUT_OFF_LOOK.area)),
    );
}

export function bottleneckMarks({bottlenecks}: Analysis, sheet: Sheet): Mark[] {
  return bottlenecks
    .filter(({passes}) => !passes)
    .flatMap(({openings}) => openings.map(({at}) => sheet.toSheet(at)))
    .map(({x, y}) =>
      circleMark(x, y, BOTTLENECK_RADIUS, inkOf(BOTTLENECK_LOOK.area)),
    );
}
