import type {Point} from '../../../geometry/frame';
import {
  between,
  boxOf,
  centreOfMass,
  ringsContain,
} from '../../../geometry/planar';
import {zonePositions} from '../../../geometry/zoneRings';
import type {Position} from '../../../plan/records';
import {objectName} from '../../../text/objectName';
import type {Mark, ReportSource} from '../model';
import {planKey} from '../tables';
import {
  circleMark,
  INKS,
  pathMark,
  rounded,
  zoneInk,
  type InkName,
} from './inks';
import {beside, labelWidth, type Placing} from './labels';

/** From the ground to the drawing, where y runs down the page. */
export type Sheet = {
  toSheet: (position: Position) => Point;
  unitsPerMetre: number;
  middle: Point;
};

export type Layers = {marks: Mark[]; labels: Placing[][]; used: Set<InkName>};

/** A fence thinner than this would not print. */
const THINNEST_LINE = 1;

const pathOf = (line: Point[]): string =>
  `M${line.map(({x, y}) => `${rounded(x)} ${rounded(y)}`).join('L')}`;

function zoneLabels(rings: Point[][], key: string, name: string): Placing[] {
  const outline = rings[0]!;
  const box = boxOf(outline);
  const centre = centreOfMass([outline]);
  const inside = [0, -14, 14, -28, 28]
    .map(dy => ({x: centre.x, y: centre.y + dy}))
    .filter(at => ringsContain(rings, at));
  const places = inside.length > 0 ? inside : [outline[0]!];
  const full = `${key} ${name}`;
  const texts = labelWidth(full) <= box.maxX - box.minX ? [full, key] : [key];
  return texts.flatMap(text => places.map(at => ({text, at})));
}

/** Every object, bottom layer first, and its label, most needed first. */
export function objectMarks(
  {plan, analysis, format}: ReportSource,
  {toSheet, unitsPerMetre, middle}: Sheet,
): Layers {
  const marks: Mark[] = [];
  const labels: Placing[][] = [];
  const used = new Set<InkName>();
  const ink = (name: InkName): Mark['attributes'] => {
    used.add(name);
    return INKS[name];
  };
  const area = (rings: Point[][]): string =>
    rings.map(ring => `${pathOf(ring)}z`).join('');
  const onSheet = (rings: Position[][]): Point[][] =>
    rings.map(ring => ring.map(toSheet));
  const strip = (line: Point[], widthM: number, name: InkName): void => {
    const strokeWidth = rounded(
      Math.max(THINNEST_LINE, widthM * unitsPerMetre),
    );
    marks.push(pathMark(pathOf(line), {...ink(name), strokeWidth}));
  };
  const marker = (position: Position, name: InkName, key: string): void => {
    const at = toSheet(position);
    marks.push(circleMark(at.x, at.y, 4, ink(name)));
    labels.unshift(beside(key, at, middle));
  };

  const largestFirst = [...analysis.zones.entries()].sort(
    ([, a], [, b]) => b.grossM2 - a.grossM2,
  );
  for (const [i, {id, risk}] of largestFirst) {
    const zone = plan.zones[i]!;
    const rings = onSheet(zonePositions(zone));
    const isIdleStage = zone.type === 'stage' && risk === 'low';
    marks.push(
      pathMark(area(rings), isIdleStage ? ink('stage') : zoneInk(risk)),
    );
    const name = objectName(format.intl, plan, {list: 'zones', id});
    labels.unshift(zoneLabels(rings, planKey('zones', i), name));
  }
  for (const polygon of analysis.zones.flatMap(zone => zone.cutOffGround)) {
    marks.push(pathMark(area(onSheet(polygon)), ink('cutOff')));
  }
  plan.corridors.forEach(({geometry, widthM, kind}, i) => {
    const line = geometry.coordinates.map(toSheet);
    strip(
      line,
      widthM,
      analysis.corridors[i]!.passes ? kind : 'failingCorridor',
    );
    const text = planKey('corridors', i);
    labels.push(
      [0.5, 0.3, 0.7, 0.1, 0.9].map(share => ({
        text,
        at: between(line[0]!, line[1]!, share),
      })),
    );
  });
  for (const {geometry, thicknessM, blocksFlow} of plan.barriers) {
    strip(
      geometry.coordinates.map(toSheet),
      thicknessM,
      blocksFlow ? 'barrier' : 'openBarrier',
    );
  }
  plan.congestionPoints.forEach(({point}, i) => {
    const {flagged} = analysis.congestionPoints[i]!;
    marker(
      point.coordinates,
      flagged ? 'flaggedPoint' : 'point',
      planKey('congestionPoints', i),
    );
  });
  plan.exits.forEach(({point}, i) => {
    const isOpen = analysis.exits[i]!.state === 'open';
    marker(
      point.coordinates,
      isOpen ? 'exit' : 'closedExit',
      planKey('exits', i),
    );
  });
  for (const {passes, openings} of analysis.bottlenecks) {
    for (const {x, y} of passes ? [] : openings.map(({at}) => toSheet(at))) {
      marks.push(circleMark(x, y, 6.5, ink('bottleneck')));
    }
  }
  return {marks, labels, used};
}
