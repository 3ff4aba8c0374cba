import type {Point} from '../../../geometry/frame';
import {boxWithin} from '../../../geometry/boxWithin';
import {boxesMeet} from '../../../geometry/nearby';
import {
  between,
  boxOf,
  centreOfMass,
  ringsContain,
  type Box,
} from '../../../geometry/planar';
import type {Drawn} from '../../../objects/drawing';
import {kindOf} from '../../../objects/registry';
import {PAPER} from '../../../text/colours';
import {objectName} from '../../../text/objectName';
import type {Mark, ReportSource} from '../model';
import {planKey} from '../tables';
import {FONT_SIZE, MARKER_RADIUS, pathMark, rounded, textMark} from './inks';
import type {Sheet} from './sheet';
import type {PlanSymbol} from './symbols';

/** One way to write a label, centred on a place. */
type Placing = {text: string; at: Point};

const HEIGHT = FONT_SIZE + 2;
/** In rows from an area's centre. */
const ROWS = [0, -1, 1, -2, 2];
/** With more exits than this, their widths would crowd out their keys. */
const MOST_WIDTHS = 24;

/** A generous guess: the font is whichever the printer has. */
const widthOf = (text: string): number => text.length * FONT_SIZE * 0.56 + 4;

const boxAt = ({text, at: {x, y}}: Placing): Box => ({
  minX: x - widthOf(text) / 2,
  minY: y - HEIGHT / 2,
  maxX: x + widthOf(text) / 2,
  maxY: y + HEIGHT / 2,
});

const middleOf = ({minX, minY, maxX, maxY}: Box): Point => ({
  x: (minX + maxX) / 2,
  y: (minY + maxY) / 2,
});

/** Places round a symbol: first the side that faces away from the middle. */
function beside(text: string, box: Box, site: Box): Placing[] {
  const at = middleOf(box);
  const middle = middleOf(site);
  const dx = widthOf(text) / 2 + box.maxX - at.x + 2;
  const dy = HEIGHT / 2 + box.maxY - at.y + 2;
  const outward = ({x, y}: Point): number =>
    (Math.sign(x) * (at.x - middle.x)) / (site.maxX - middle.x) +
    (Math.sign(y) * (at.y - middle.y)) / (site.maxY - middle.y);
  const sides = [
    {x: dx, y: 0},
    {x: -dx, y: 0},
    {x: 0, y: -dy},
    {x: 0, y: dy},
  ];
  const corners = [dx, -dx].flatMap(x => [dy, -dy].map(y => ({x, y})));
  return [sides, corners]
    .flatMap(offsets => offsets.sort((a, b) => outward(b) - outward(a)))
    .map(({x, y}) => ({text, at: {x: at.x + x, y: at.y + y}}));
}

/** An area's name where it fits. Its key is written even where it does not. */
function within(
  rings: Point[][],
  name: string,
  key: string | undefined,
  site: Box,
): Placing[] {
  const outline = rings[0]!;
  const box = boxOf(outline);
  const centre = centreOfMass([outline]);
  const places = ROWS.map(row => ({
    x: centre.x,
    y: centre.y + row * (HEIGHT + 2),
  })).filter(at => ringsContain(rings, at));
  const placings = (text: string): Placing[] => places.map(at => ({text, at}));
  const fitting = placings(key ? `${key} ${name}` : name).filter(placing =>
    boxWithin(boxAt(placing), box),
  );
  return key
    ? [
        ...fitting,
        ...placings(key),
        ...beside(key, boxOf([places[0] ?? outline[0]!], MARKER_RADIUS), site),
      ]
    : fitting;
}

function placingsOf(
  {plan, format}: ReportSource,
  {list, record: {id}, footprint, cover}: Drawn,
  symbol: PlanSymbol | undefined,
  {toSheet, site}: Sheet,
): Placing[] {
  const key = planKey(plan, {list, id});
  if (footprint.form === 'area') {
    const rings = cover.lines.map(ring => ring.map(toSheet));
    return within(rings, objectName(format.intl, plan, {list, id}), key, site);
  }
  if (!key) return [];
  if (symbol) {
    const {box, widthM} = symbol;
    const hasWidth = widthM !== undefined && plan.exits.length <= MOST_WIDTHS;
    const width = format.width(widthM, plan.standard.minExitWidthM);
    const texts = hasWidth ? [`${key} · ${width}`, key] : [key];
    return texts.flatMap(text => beside(text, box, site));
  }
  return cover.lines.flatMap(([from, to]) =>
    [0.5, 0.3, 0.7, 0.1, 0.9].map(share => ({
      text: key,
      at: between(toSheet(from!), toSheet(to!), share),
    })),
  );
}

/**
 * Writes each label in its first free place on the page, and drops one that has
 * none. No label covers a symbol, and those that a table refers to choose first.
 */
export function labelMarks(
  source: ReportSource,
  drawing: Drawn[],
  symbols: Map<Drawn, PlanSymbol>,
  sheet: Sheet,
  page: Box,
): Mark[] {
  const taken = [...symbols.values()].map(({box}) => box);
  const isFree = (box: Box): boolean =>
    boxWithin(box, page) && !taken.some(other => boxesMeet(box, other));
  const topmostFirst = [...drawing].reverse();
  const hasKey = ({list}: Drawn): boolean => !!kindOf(list).keyLetter;

  return [
    ...topmostFirst.filter(hasKey),
    ...topmostFirst.filter(one => !hasKey(one)),
  ].flatMap(drawn => {
    const placing = placingsOf(source, drawn, symbols.get(drawn), sheet).find(
      one => isFree(boxAt(one)),
    );
    if (!placing) return [];
    const {text, at} = placing;
    const box = boxAt(placing);
    const width = rounded(widthOf(text));
    taken.push(box);
    const words = textMark(at.x, at.y + FONT_SIZE * 0.35, text);
    if (!hasKey(drawn)) return [words];
    const plate = `M${rounded(box.minX)} ${rounded(box.minY)}h${width}v${HEIGHT}h${-width}z`;
    return [pathMark(plate, {fill: PAPER.ground, fillOpacity: 0.8}), words];
  });
}
