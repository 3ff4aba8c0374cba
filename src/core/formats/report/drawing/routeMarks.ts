import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../../../geometry/frame';
import {blend, type Look} from '../../../objects/look';
import {outlineOf} from '../../../ribbons/outline';
import {greatestFlow, ribbonsOf} from '../../../ribbons/ribbons';
import {finish} from '../../../steps';
import {PAPER} from '../../../text/colours';
import type {Mark, ReportSource} from '../model';
import {inkOf, pathMark} from './inks';
import {areaPath, type Sheet} from './sheet';

const m = defineMessages({
  routes: {
    id: 'legend.report.routes',
    description: 'The ways that a directed crowd takes to its exits',
    defaultMessage: 'Directed routes, wider with more flow',
  },
});

export const ROUTE_LOOK: Look = {
  key: 'routes',
  legend: m.routes,
  colour: PAPER.darkBlue,
  area: {fill: blend(PAPER.darkBlue, 1, 0.45)},
};

/** In the drawing's units. */
const WIDEST = 8;
const THINNEST = 0.8;

/** For a document that is written at one go. */
export const withRoutes = (source: ReportSource): ReportSource => ({
  ...source,
  ribbons: finish(ribbonsOf(source.plan, source.analysis)),
});

/** The routes of the clearance time, as one path so that overlaps get no darker. */
export function routeMarks(
  {analysis, ribbons = []}: ReportSource,
  sheet: Sheet,
): Mark[] {
  if (ribbons.length === 0) return [];
  const {toPosition} = frameAt(analysis.origin);
  const scale = {
    flowPpm: greatestFlow(ribbons),
    widestM: WIDEST / sheet.unitsPerMetre,
    thinnestM: THINNEST / sheet.unitsPerMetre,
  };
  const outlines = ribbons.map(ribbon =>
    areaPath([outlineOf(ribbon, scale).map(toPosition)], sheet),
  );
  return [pathMark(outlines.join(''), inkOf(ROUTE_LOOK.area))];
}
