import {defineMessages} from '@formatjs/intl';

import type {CorridorFigures} from '../../../analysis/results';
import {distinct} from '../../../lists';
import type {Corridor} from '../../../plan/records';
import {NO_FIGURE} from '../../../text/formatter';
import {objectNames} from '../../../text/objectName';
import {corridorKindWords, objectListWords, terms} from '../../../text/words';
import type {Block, Cell, ReportSource, Section} from '../model';
import {columnMakers, MOST_NAMES, objectTable, verdictCell} from '../tables';

const m = defineMessages({
  crossedBy: {id: 'report.corridors.crossedBy', defaultMessage: 'Crossed by'},
  access: {
    id: 'report.access',
    description: 'For ambulances and fire engines',
    defaultMessage: 'Vehicle access',
  },
  wayIn: {
    id: 'report.access.wayIn',
    description: 'Whether a vehicle can get to the corridor from outside',
    defaultMessage: 'Way in',
  },
  open: {id: 'report.access.open', defaultMessage: 'Open'},
  none: {id: 'report.access.noWayIn', defaultMessage: 'None'},
  bends: {id: 'report.access.bends', defaultMessage: 'Bends too tight'},
  reverse: {
    id: 'report.access.reverse',
    description: 'How far a vehicle must back out of a dead end',
    defaultMessage: 'Longest reverse',
  },
  nowhere: {
    id: 'report.access.nowhere',
    defaultMessage: 'Nowhere to turn',
  },
  sharedExits: {
    id: 'report.access.sharedExits',
    defaultMessage: 'Public exits that it uses',
  },
});

type Row = CorridorFigures & {typed: Corridor};

function widthsTable(source: ReportSource, rows: Row[]): Block[] {
  const {plan, format} = source;
  const {intl} = format;
  const {words, figures} = columnMakers<Row>(format);
  const minimum = ({typed}: Row): {limit: number} => ({limit: typed.minWidthM});
  return objectTable(source, 'corridors', rows, [
    words(terms.type, ({typed}) =>
      intl.formatMessage(corridorKindWords[typed.kind]),
    ),
    figures(terms.width, 'length', ({typed}) => typed.widthM, minimum),
    figures(terms.clearWidth, 'length', clearWidthOf, minimum),
    figures(terms.minWidth, 'length', ({typed}) => typed.minWidthM, minimum),
    words(m.crossedBy, ({crossings}) => {
      const ids = distinct(crossings.map(({barrierId}) => barrierId));
      return objectNames(intl, plan, 'barriers', ids, MOST_NAMES) || NO_FIGURE;
    }),
    words(terms.verdict, ({passes}) =>
      verdictCell(format, passes ? 'pass' : 'fail'),
    ),
  ]);
}

function accessTable(source: ReportSource, rows: Row[]): Block[] {
  const {plan, format} = source;
  const {intl} = format;
  const {words, figures} = columnMakers<Row>(format);
  const wayIn = ({brokenWay}: Row): Cell =>
    brokenWay
      ? {text: intl.formatMessage(m.none), tone: 'fail'}
      : intl.formatMessage(m.open);
  function longestReverse({deadEnds: [longest]}: Row): string {
    if (longest?.reverseM === null) return intl.formatMessage(m.nowhere);
    return format.distance(longest?.reverseM, plan.standard.maxDeadEndM);
  }
  return objectTable(source, 'corridors', rows, [
    words(m.wayIn, wayIn),
    figures(m.bends, 'people', ({tightBends}) => tightBends.length),
    words(m.reverse, longestReverse),
    words(
      m.sharedExits,
      ({sharedExitIds}) =>
        objectNames(intl, plan, 'exits', sharedExitIds, MOST_NAMES) ||
        NO_FIGURE,
    ),
  ]);
}

/** Clear width is rounded to 0.01 m, so where nothing narrows it the typed width is truer. */
export const clearWidthOf = ({narrowestAt, clearWidthM, typed}: Row): number =>
  narrowestAt ? clearWidthM : typed.widthM;

export const corridorRows = ({plan, analysis}: ReportSource): Row[] =>
  analysis.corridors.map((figures, i) => ({
    ...figures,
    typed: plan.corridors[i]!,
  }));

/** The widths of every corridor, and then what a vehicle meets on those for EMS. */
export function corridorSections(source: ReportSource): Section[] {
  const {formatMessage: t} = source.format.intl;
  const rows = corridorRows(source);
  const forEms = rows.filter(({typed}) => typed.kind === 'ems');
  return [
    {title: t(objectListWords.corridors), blocks: widthsTable(source, rows)},
    {title: t(m.access), blocks: accessTable(source, forEms)},
  ];
}
