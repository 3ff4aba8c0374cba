import type {Drawn} from '../../../objects/drawing';
import {EXIT_LOOKS} from '../../../objects/exit';
import type {Look} from '../../../objects/look';
import {RISK_LOOKS} from '../../../objects/zone';
import type {TextIntl} from '../../../text/formatter';
import type {Drawing, Mark} from '../model';
import {BOTTLENECK_LOOK, BOTTLENECK_RADIUS, CUT_OFF_LOOK} from './findingMarks';
import {circleMark, inkOf, markerMark, pathMark} from './inks';
import {ROUTE_LOOK} from './routeMarks';
import {barMarks} from './symbols';

const SWATCH = {width: 18, height: 14};
const MIDDLE = {x: 9, y: 7};
const PATCH = 'M1 2h16v10h-16z';

function swatchMarks(look: Look, isStrip: boolean): Mark[] {
  if (look.marker) {
    // An open exit is a bar, or on a large site its marker.
    const bar = look === EXIT_LOOKS.open ? barMarks('M0 7h18', look) : [];
    return [...bar, markerMark(MIDDLE, look.marker, look)];
  }
  const area = pathMark(isStrip ? 'M1 5h16v4h-16z' : PATCH, inkOf(look.area));
  return look.line
    ? [area, pathMark(isStrip ? 'M1 7h16' : PATCH, inkOf(look.line))]
    : [area];
}

/** A swatch for each risk, and for whatever else the site plan shows. */
export function legend(
  intl: TextIntl,
  drawing: Drawn[],
  has: {routes: boolean; cutOffGround: boolean; bottlenecks: boolean},
): Drawing[] {
  const swatches = new Map<Look, Mark[]>();
  const add = (look: Look, isStrip: boolean = false): void => {
    if (!swatches.has(look)) swatches.set(look, swatchMarks(look, isStrip));
  };
  for (const look of Object.values(RISK_LOOKS.plan)) add(look);
  for (const {look, footprint} of drawing)
    add(look, footprint.form === 'strip');
  if (has.routes) add(ROUTE_LOOK, true);
  if (has.cutOffGround) add(CUT_OFF_LOOK);
  if (has.bottlenecks) {
    swatches.set(BOTTLENECK_LOOK, [
      circleMark(
        MIDDLE.x,
        MIDDLE.y,
        BOTTLENECK_RADIUS,
        inkOf(BOTTLENECK_LOOK.area),
      ),
    ]);
  }
  return [...swatches].map(([look, marks]) => ({
    ...SWATCH,
    description: intl.formatMessage(look.legend),
    marks,
  }));
}
