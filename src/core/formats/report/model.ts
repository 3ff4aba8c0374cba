import type {Analysis, Risk, Verdict} from '../../analysis/results';
import type {Plan, RiskThresholds} from '../../plan/records';
import type {Ribbon} from '../../ribbons/ribbons';
import {NO_FIGURE, type Formatter} from '../../text/formatter';

/** What a report is written from. The analysis must be of this very plan. */
export type ReportSource = {
  plan: Plan;
  analysis: Analysis;
  riskThresholds: RiskThresholds;
  format: Formatter;
  date: Date;
  /** The routes to draw on the site plan. They take a while, so the caller brings them. */
  ribbons?: Ribbon[];
  /** Of the site plan, where it is not printed: labels keep their size. */
  planWidth?: number;
};

export type Tone = Verdict | Risk | 'condition';
export type Cell = string | {text: string; tone: Tone};
export type Fact = [label: string, value: Cell];
/** A column of figures has a unit, which is empty for a count. */
export type Column = {title: string; unit?: string};
/** `key` is the object's mark on the site plan. */
export type TableRow = {
  key?: string;
  name: string;
  cells: Cell[];
  /** Its cells are blank where a column has no total. */
  isTotal?: boolean;
};
export type ListItem = {text: string; details?: string[]};

/** An SVG element, with attributes in camel case. */
export type Mark = {
  tag: 'path' | 'circle' | 'text';
  attributes: Record<string, string | number>;
  text?: string;
};

export type Drawing = {
  width: number;
  height: number;
  description: string;
  marks: Mark[];
};

export type Block =
  | {kind: 'verdict'; verdict: Verdict; title: string; text: string}
  | {kind: 'figures'; figures: {label: string; value: string; note: string}[]}
  | {kind: 'facts'; facts: Fact[]}
  | {kind: 'table'; subject: string; columns: Column[]; rows: TableRow[]}
  /** A quote is the user's own text, set apart from the document's. */
  | {kind: 'text' | 'note' | 'warning' | 'quote'; text: string}
  | {kind: 'list'; items: ListItem[]; numbered?: boolean}
  | {kind: 'sitePlan'; drawing: Drawing; legend: Drawing[]}
  | {kind: 'signatures'; parties: string[]; lines: string[]};

export type Section = {title?: string; blocks: Block[]};

/** An entry of the title block. */
export type Particular = {label: string; text: string; isWide?: boolean};

/** A document in words and figures. The screen, text and HTML only lay it out. */
export type Report = {
  language: string;
  title: string;
  projectName: string;
  stamp?: string;
  particulars: Particular[];
  sections: Section[];
  disclaimer: string;
};

export const cellText = (cell: Cell): string =>
  typeof cell === 'string' ? cell : cell.text;

/** A row as labelled values, for where a wide table does not fit. */
export function rowFacts(columns: Column[], {cells}: TableRow): Fact[] {
  return columns.flatMap(({title, unit}, i): Fact[] => {
    const cell = cells[i]!;
    if (cell === '') return [];
    if (!unit || cellText(cell) === NO_FIGURE) return [[title, cell]];
    const text = `${cellText(cell)} ${unit}`;
    return [[title, typeof cell === 'string' ? text : {...cell, text}]];
  });
}
