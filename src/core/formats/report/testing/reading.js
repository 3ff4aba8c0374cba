import {reportSource} from '../../testing/reportSource';
import {cellText} from '../model';
import {renderText} from '../renderText';

/** A document as plain text, without the spaces that line it up. */
export const textOf = (build, plan, units) =>
  renderText(build(reportSource(plan, units))).replace(/ {2,}/g, ' ');

export const blocksOf = (report, title) =>
  report.sections.find(section => section.title === title)?.blocks ?? [];

/** The first table of a section, each row by its columns' titles. */
export function rowsOf(report, title) {
  const table = blocksOf(report, title).find(({kind}) => kind === 'table');
  return (table?.rows ?? []).map(({name, cells, isTotal}) => ({
    name,
    isTotal,
    ...Object.fromEntries(
      table.columns.map(({title}, i) => [title, cellText(cells[i])]),
    ),
  }));
}

/** "1,500 m" as 1500; a dash as NaN. */
export const numberIn = text => parseFloat(text.replaceAll(',', ''));
