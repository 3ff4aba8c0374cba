import type {IntlShape} from '@formatjs/intl';

import type {Analysis, Risk, Verdict} from '../../analysis/results';
import type {Plan, RiskThresholds} from '../../plan/records';
import type {Formatter} from '../../text/formatter';

/** What a report is written from. The analysis must be of this very plan. */
export type ReportSource = {
  plan: Plan;
  analysis: Analysis;
  riskThresholds: RiskThresholds;
  intl: IntlShape;
  format: Formatter;
  date: Date;
};

export type Cell = string | {text: string; tone: Verdict | Risk};
export type Fact = [label: string, value: Cell];
/** The first column names the row. */
export type Column = {title: string; numeric: boolean};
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
  | {kind: 'table'; columns: Column[]; rows: Cell[][]}
  | {kind: 'text'; text: string}
  | {kind: 'note'; text: string}
  | {kind: 'list'; items: ListItem[]; numbered?: boolean}
  | {kind: 'sitePlan'; drawing: Drawing; legend: Drawing[]}
  | {kind: 'signatures'; parties: string[]; lines: string[]};

export type Section = {title?: string; blocks: Block[]};

/** A document in words and figures. The screen, text and HTML only lay it out. */
export type Report = {
  language: string;
  title: string;
  projectName: string;
  stamp?: string;
  particulars: Fact[];
  sections: Section[];
  disclaimer: string;
};

export const cellText = (cell: Cell): string =>
  typeof cell === 'string' ? cell : cell.text;
