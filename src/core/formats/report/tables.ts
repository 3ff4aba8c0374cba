import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {Risk} from '../../analysis/results';
import {kindOf} from '../../objects/registry';
import {numbersOf} from '../../plan/numbering';
import type {ObjectList, ObjectRef, Plan} from '../../plan/records';
import type {FigureOptions, Formatter} from '../../text/formatter';
import {objectName} from '../../text/objectName';
import {measureOf, type Quantity} from '../../text/quantities';
import {objectWords, riskWords, verdictWords} from '../../text/words';
import type {Block, Cell, Column, ReportSource, TableRow} from './model';

const m = defineMessages({
  total: {id: 'report.wholeSite', defaultMessage: 'Whole site'},
});

/** In one cell. The rest are counted. */
export const MOST_NAMES = 4;

/** Ties a table's row to its place on the site plan: "E3" is "Exit 3". */
export function planKey(plan: Plan, {list, id}: ObjectRef): string | undefined {
  const {keyLetter} = kindOf(list);
  return keyLetter && keyLetter + numbersOf(plan[list]).get(id);
}

/** A column, with how to fill it from an item and its place in the list. */
export type ColumnOf<Item> = Column & {
  cell: (item: Item, i: number) => Cell;
  /** The analysis's own figure for the whole site. */
  total?: Cell;
};

type ColumnMakers<Item> = {
  words(title: MessageDescriptor, cell: ColumnOf<Item>['cell']): ColumnOf<Item>;
  figures(
    title: MessageDescriptor,
    quantity: Quantity,
    value: (item: Item, i: number) => number | null | undefined,
    how?: (item: Item, i: number) => FigureOptions,
  ): ColumnOf<Item>;
};

export function columnMakers<Item>(format: Formatter): ColumnMakers<Item> {
  const {formatMessage} = format.intl;
  // Always as many decimals, so that a column's decimal marks line up.
  const usual = (quantity: Quantity): FigureOptions => {
    const {digits} = measureOf(quantity, format.units);
    return {digits, minDigits: digits};
  };
  return {
    words: (title, cell) => ({title: formatMessage(title), cell}),
    figures: (title, quantity, value, how) => ({
      title: formatMessage(title),
      unit: format.unit(quantity),
      cell: (item, i) =>
        format.figure(quantity, value(item, i), {
          ...usual(quantity),
          ...how?.(item, i),
        }),
    }),
  };
}

export function table<Item>(
  subject: string,
  items: Item[],
  heading: (item: Item, i: number) => {key?: string; name: string},
  columns: ColumnOf<Item>[],
  totalName?: string,
): Block[] {
  if (items.length === 0) return [];
  const rows: TableRow[] = items.map((item, i) => ({
    ...heading(item, i),
    cells: columns.map(({cell}) => cell(item, i)),
  }));
  if (totalName && items.length > 1 && columns.some(({total}) => total)) {
    const cells = columns.map(({total = ''}) => total);
    rows.push({name: totalName, cells, isTotal: true});
  }
  const heads = columns.map(({title, unit}) => ({title, unit}));
  return [{kind: 'table', subject, columns: heads, rows}];
}

/** A row for each object of a list. `items` are in the plan's order. */
export function objectTable<Item extends {id: string}>(
  {plan, format: {intl}}: ReportSource,
  list: ObjectList,
  items: Item[],
  columns: ColumnOf<Item>[],
): Block[] {
  const heading = ({id}: Item): {key?: string; name: string} => ({
    key: planKey(plan, {list, id}),
    name: objectName(intl, plan, {list, id}),
  });
  return table(
    intl.formatMessage(objectWords[list]),
    items,
    heading,
    columns,
    intl.formatMessage(m.total),
  );
}

/** The column, unless it would say nothing about any item. */
export const columnIf = <Item>(
  isWanted: boolean,
  column: ColumnOf<Item>,
): ColumnOf<Item>[] => (isWanted ? [column] : []);

/** Notes under a table, each only where it applies. */
export const notesOf = (...texts: (string | false)[]): Block[] =>
  texts.some(Boolean)
    ? [{kind: 'note', text: texts.filter(Boolean).join(' ')}]
    : [];

export function riskCell({intl}: Formatter, risk: Risk): Cell {
  return {text: intl.formatMessage(riskWords[risk]), tone: risk};
}

export function verdictCell(
  {intl}: Formatter,
  verdict: 'pass' | 'fail' | 'empty' | 'no-exit' | 'cut-off',
): Cell {
  const tone = verdict === 'pass' || verdict === 'empty' ? verdict : 'fail';
  return {text: intl.formatMessage(verdictWords[verdict]), tone};
}
