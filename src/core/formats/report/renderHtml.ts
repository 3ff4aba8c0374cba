import {markup, type Markup} from '../markup';
import {
  cellText,
  type Block,
  type Cell,
  type Column,
  type Drawing,
  type Fact,
  type Mark,
  type Particular,
  type Report,
  type Section,
} from './model';
import {printStyles} from './printStyles';

/** A section with no longer table or list than this is kept on one page. */
const SHORT = {rows: 10, items: 6};
/** Text longer than this may break inside a word, to keep a table on the page. */
const LONG_TEXT = 24;
const ROOMY_COLUMNS = 6;

const cellHtml = (cell: Cell): Markup =>
  typeof cell === 'string'
    ? markup`${cell}`
    : markup`<span class="${cell.tone}">${cell.text}</span>`;

const particularHtml = ({label, text, isWide}: Particular): Markup =>
  markup`<div class="${isWide && 'wide'}"><dt>${label}</dt><dd>${text}</dd></div>`;

const factsHtml = (facts: Fact[]): Markup =>
  markup`<dl class="facts">${facts.map(
    ([label, value]) =>
      markup`<div><dt>${label}</dt><dd>${cellHtml(value)}</dd></div>`,
  )}</dl>`;

function markHtml({tag, attributes, text}: Mark): Markup {
  const pairs = Object.entries(attributes).map(([name, value]) => {
    const dashed = name.replace(
      /[A-Z]/g,
      capital => `-${capital.toLowerCase()}`,
    );
    return markup` ${dashed}="${value}"`;
  });
  return markup`<${tag}${pairs}>${text}</${tag}>`;
}

const svg = ({width, height, description, marks}: Drawing): Markup =>
  markup`<svg role="img" aria-label="${description}" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${marks.map(markHtml)}</svg>`;

function classOf({unit}: Column, cell: Cell = ''): Markup | null {
  if (unit !== undefined) return markup` class="number"`;
  return cellText(cell).length > LONG_TEXT ? markup` class="long"` : null;
}

function tableHtml(
  {subject, columns, rows}: Block & {kind: 'table'},
  keyed: boolean,
): Markup {
  // Every heading gets a line for its unit, or none does, so that they line up.
  const hasUnits = columns.some(({unit}) => unit);
  const under = (unit?: string): Markup | false =>
    hasUnits && markup`<small>${unit}</small>`;
  const head = columns.map(
    column =>
      markup`<th${classOf(column)}>${column.title}${under(column.unit)}</th>`,
  );
  const body = rows.map(
    ({key, name, cells, isTotal}) =>
      markup`<tr${isTotal && markup` class="total"`}><th>${keyed && key && markup`<span class="key">${key}</span> `}${name}</th>${cells.map(
        (cell, i) =>
          markup`<td${classOf(columns[i]!, cell)}>${cellHtml(cell)}</td>`,
      )}</tr>\n`,
  );
  return markup`<table class="${columns.length <= ROOMY_COLUMNS && 'roomy'}"><thead><tr><th>${subject}${under()}</th>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function blockHtml(block: Block, hasSitePlan: boolean): Markup {
  switch (block.kind) {
    case 'verdict':
      return markup`<div class="verdict ${block.verdict}"><strong>${block.title}</strong><p>${block.text}</p></div>`;
    case 'figures':
      return markup`<div class="figures">${block.figures.map(
        ({label, value, note}) =>
          markup`<div>${label}<strong>${value}</strong><p>${note}</p></div>`,
      )}</div>`;
    case 'facts':
      return factsHtml(block.facts);
    case 'table':
      return tableHtml(block, hasSitePlan);
    case 'text':
    case 'note':
    case 'warning':
    case 'quote':
      return markup`<p class="${block.kind}">${block.text}</p>`;
    case 'list': {
      const tag = block.numbered ? 'ol' : 'ul';
      return markup`<${tag}>${block.items.map(
        ({text, details = []}) =>
          markup`<li>${text}${details.map(detail => markup`<p>${detail}</p>`)}</li>`,
      )}</${tag}>`;
    }
    case 'sitePlan':
      return markup`<figure>${svg(block.drawing)}<figcaption>${block.legend.map(
        swatch => markup`<span>${svg(swatch)}${swatch.description}</span>`,
      )}</figcaption></figure>`;
    case 'signatures':
      return markup`<div class="signatures">${block.parties.map(
        party =>
          markup`<div><strong>${party}</strong>${block.lines.map(line => markup`<p>${line}</p>`)}</div>`,
      )}</div>`;
  }
}

const isShort = ({blocks}: Section): boolean =>
  blocks.every(
    block =>
      block.kind !== 'quote' &&
      (block.kind !== 'table' || block.rows.length <= SHORT.rows) &&
      // Findings and conditions start on the first page, even if they cannot end there.
      (block.kind !== 'list' ||
        (!block.numbered && block.items.length <= SHORT.items)),
  );

/** A page to print. It loads nothing and runs nothing. */
export function renderHtml(report: Report): string {
  const {title, projectName, stamp, disclaimer} = report;
  const hasSitePlan = report.sections.some(({blocks}) =>
    blocks.some(({kind}) => kind === 'sitePlan'),
  );
  const sections = report.sections.map(
    section =>
      markup`<section class="${section.title && isShort(section) && 'short'}">${section.title && markup`<h2>${section.title}</h2>`}${section.blocks.map(block => blockHtml(block, hasSitePlan))}</section>\n`,
  );
  const runningHead = [title, projectName, stamp].filter(Boolean).join(' · ');
  return markup`<!doctype html>
<html lang="${report.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}: ${projectName}</title>
<style>${printStyles(runningHead, disclaimer)}</style></head><body>
<header>${stamp && markup`<p class="stamp">${stamp}</p>`}<h1>${title}</h1><p class="project">${projectName}</p><p class="disclaimer">${disclaimer}</p><dl class="particulars">${report.particulars.map(particularHtml)}</dl></header>
<main>${sections}</main>
</body></html>
`.source;
}
