import {defineMessages} from '@formatjs/intl';

import {drawingOf} from '../../../objects/drawing';
import {kindOf, OBJECT_LISTS} from '../../../objects/registry';
import {PAPER} from '../../../text/colours';
import type {Formatter} from '../../../text/formatter';
import {roundLength} from '../../../text/roundLength';
import {siteExtent} from '../../gis/siteExtent';
import type {Mark, ReportSource, Section} from '../model';
import {notesOf} from '../tables';
import {bottleneckMarks, cutOffMarks} from './findingMarks';
import {pathMark, rounded, textMark} from './inks';
import {labelMarks} from './labels';
import {legend} from './legend';
import {groundMarks} from './groundMarks';
import {routeMarks} from './routeMarks';
import type {Sheet} from './sheet';
import {symbolsOf} from './symbols';

const m = defineMessages({
  title: {id: 'report.sitePlan', defaultMessage: 'Site plan'},
  description: {
    id: 'report.sitePlan.description',
    defaultMessage: 'The site drawn to scale, with north up',
  },
  summary: {id: 'report.site.summary', defaultMessage: '{kind}: {counts}.'},
  north: {
    id: 'report.sitePlan.north',
    description: 'The letter on a north arrow',
    defaultMessage: 'N',
  },
});

/** In CSS pixels on A4. */
const PAGE_WIDTH = 680;
/** The first fits under a report's opening; a large site takes a page of its own. */
const TALLEST_SITE = {usual: 390, large: 780};
const LARGE_FROM_ZONES = 50;
const MARGIN = 30;
/** Under the site, for the scale bar and the north arrow. */
const FOOT = 40;
const SMALLEST_SITE_M = 10;

/** The longest round length, in the user's units, that fits a quarter of the width. */
function scaleBar(
  format: Formatter,
  unitsPerMetre: number,
  width: number,
  y: number,
): Mark[] {
  const unitM = format.toStored('length', 1);
  const most = width / 4 / unitsPerMetre / unitM;
  const lengthM = roundLength(most).amount * unitM;
  const half = rounded((lengthM * unitsPerMetre) / 2);
  const block = (x: number, fill: string): Mark =>
    pathMark(`M${x} ${y}h${half}v5h${-half}z`, {
      fill,
      stroke: PAPER.text,
      strokeWidth: 0.8,
    });
  return [
    block(MARGIN, PAPER.text),
    block(MARGIN + half, PAPER.ground),
    textMark(MARGIN, y - 5, '0'),
    textMark(MARGIN + 2 * half, y - 5, format.length(lengthM)),
  ];
}

function northArrow(letter: string, x: number, y: number): Mark[] {
  const ink = {stroke: PAPER.text, strokeWidth: 0.8};
  return [
    pathMark(`M${x} ${y - 24}l-8 29l8 -7z`, {...ink, fill: PAPER.text}),
    pathMark(`M${x} ${y - 24}l8 29l-8 -7z`, {...ink, fill: PAPER.ground}),
    textMark(x - 18, y - 8, letter, {fontSize: 13, fontWeight: 'bold'}),
  ];
}

/** One line for each kind of object that has no table. */
function summaries({plan, format: {intl}}: ReportSource): string[] {
  return OBJECT_LISTS.flatMap(list => {
    const {words, summary} = kindOf(list);
    if (!summary || plan[list].length === 0) return [];
    const kind = intl.formatMessage(words.many);
    const counts = summary(plan[list], intl);
    return intl.formatMessage(m.summary, {kind, counts});
  });
}

/** Drawn from the plan's own shapes: map imagery may not be copied. */
export function sitePlanSection(source: ReportSource): Section {
  const {plan, analysis, format, planWidth: width = PAGE_WIDTH} = source;
  const {formatMessage} = format.intl;
  const extent = siteExtent(plan);
  if (!extent) return {blocks: []};

  const {frame, box} = extent;
  const tallM = Math.max(box.maxY - box.minY, SMALLEST_SITE_M);
  const wideM = Math.max(box.maxX - box.minX, SMALLEST_SITE_M);
  const isLarge = plan.zones.length >= LARGE_FROM_ZONES;
  const unitsPerMetre = Math.min(
    (width - 2 * MARGIN) / wideM,
    TALLEST_SITE[isLarge ? 'large' : 'usual'] / tallM,
  );
  const siteHeight = Math.round(tallM * unitsPerMetre) + 2 * MARGIN;
  const middle = {x: width / 2, y: siteHeight / 2};
  const halfWidth = (wideM * unitsPerMetre) / 2;
  const sheet: Sheet = {
    site: {
      minX: middle.x - halfWidth,
      minY: MARGIN,
      maxX: middle.x + halfWidth,
      maxY: siteHeight - MARGIN,
    },
    unitsPerMetre,
    toSheet(position) {
      const {x, y} = frame.toPoint(position);
      return {x: middle.x + x * unitsPerMetre, y: middle.y - y * unitsPerMetre};
    },
  };

  const objects = drawingOf(plan, analysis, {scenarioId: analysis.scenarioId});
  const symbols = symbolsOf(objects, analysis, sheet);
  const routes = routeMarks(source, sheet);
  const cutOff = cutOffMarks(analysis, sheet);
  const bottlenecks = bottleneckMarks(analysis, sheet);
  const page = {minX: 0, minY: 0, maxX: width, maxY: siteHeight};
  const height = siteHeight + FOOT;
  const drawing = {
    width,
    height,
    description: formatMessage(m.description),
    marks: [
      ...groundMarks(objects, sheet),
      ...cutOff,
      ...routes,
      ...[...symbols.values()].flatMap(({marks}) => marks),
      ...bottlenecks,
      ...labelMarks(source, objects, symbols, sheet, page),
      ...scaleBar(format, unitsPerMetre, width, height - 20),
      ...northArrow(formatMessage(m.north), width - MARGIN, height - 20),
    ],
  };
  return {
    title: formatMessage(m.title),
    blocks: [
      {
        kind: 'sitePlan',
        drawing,
        legend: legend(format.intl, objects, {
          routes: routes.length > 0,
          cutOffGround: cutOff.length > 0,
          bottlenecks: bottlenecks.length > 0,
        }),
      },
      ...notesOf(...summaries(source)),
    ],
  };
}
