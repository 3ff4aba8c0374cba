import type {Analysis, ExitFigures} from '../../../analysis/results';
import {boxOf, type Box} from '../../../geometry/planar';
import type {Drawn} from '../../../objects/drawing';
import type {Look} from '../../../objects/look';
import {PAPER} from '../../../text/colours';
import type {Mark} from '../model';
import {MARKER_RADIUS, markerMark, pathMark} from './inks';
import {linePath, type Sheet} from './sheet';

/** What stands for an object at a place, and the room that it takes on the sheet. */
export type PlanSymbol = {
  marks: Mark[];
  box: Box;
  /** An open exit's, for its label. */
  widthM?: number;
};

const BAR_THICKNESS = 6;
/** A shorter bar would be lost on a fence, and so gets its marker too. */
const SHORTEST_BAR = 5;

/** A thick line that ends just where its path does, with a white edge. */
export const barMarks = (path: string, {colour}: Look): Mark[] => [
  pathMark(path, {
    fill: 'none',
    stroke: PAPER.ground,
    strokeWidth: BAR_THICKNESS + 2,
  }),
  pathMark(path, {fill: 'none', stroke: colour, strokeWidth: BAR_THICKNESS}),
];

function symbolOf(
  {footprint, look}: Drawn,
  exit: ExitFigures | undefined,
  sheet: Sheet,
): PlanSymbol | null {
  if (!look.marker || footprint.form !== 'disc') return null;
  const at = sheet.toSheet(footprint.at);
  const marker = markerMark(at, look.marker, look);
  if (!exit) return {marks: [marker], box: boxOf([at], MARKER_RADIUS)};

  // An exit that is not open keeps its marker, whose shape says so without colour.
  const isOpen = exit.state === 'open';
  const isPlain =
    isOpen && exit.ownWidthM * sheet.unitsPerMetre >= SHORTEST_BAR;
  const bar = barMarks(linePath(exit.span, sheet), look);
  return {
    marks: isPlain ? bar : [...bar, marker],
    box: boxOf([at, ...exit.span.map(sheet.toSheet)], MARKER_RADIUS),
    widthM: isOpen ? exit.widthM : undefined,
  };
}

/** An exit is a bar of its true width. Any other place has its marker. */
export function symbolsOf(
  drawing: Drawn[],
  analysis: Analysis,
  sheet: Sheet,
): Map<Drawn, PlanSymbol> {
  const exits = new Map(analysis.exits.map(exit => [exit.id, exit]));
  const symbols = new Map<Drawn, PlanSymbol>();
  for (const drawn of drawing) {
    const exit =
      drawn.list === 'exits' ? exits.get(drawn.record.id) : undefined;
    const symbol = symbolOf(drawn, exit, sheet);
    if (symbol) symbols.set(drawn, symbol);
  }
  return symbols;
}
