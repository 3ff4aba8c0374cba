import {cellText, rowFacts, type Block, type Fact, type Report} from './model';

const underlined = (title: string, rule: string): string[] => [
  title,
  rule.repeat([...title].length),
];

/** A line break in the user's text must not start a line of the document's own. */
const QUOTED = '  > ';
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

function factLines(facts: Fact[], indent: string = ''): string[] {
  const width = Math.max(...facts.map(([label]) => label.length)) + 2;
  return facts.map(
    ([label, value]) => indent + `${label}:`.padEnd(width) + cellText(value),
  );
}

/** Tables become one entry a row, which reads in any font and on a phone. */
function paragraphs(block: Block): string[][] {
  switch (block.kind) {
    case 'verdict':
      return [[block.title.toUpperCase(), block.text]];
    case 'figures':
      return [
        factLines(
          block.figures.map(one => [one.label, `${one.value} (${one.note})`]),
        ),
      ];
    case 'facts':
      return [factLines(block.facts)];
    case 'table':
      return block.rows.map(row => [
        row.name,
        ...factLines(rowFacts(block.columns, row), '  '),
      ]);
    case 'text':
    case 'note':
    case 'warning':
      return [[block.text]];
    case 'quote':
      return [[QUOTED + block.text]];
    case 'list':
      return [
        block.items.flatMap(({text, details = []}, i) => [
          `${block.numbered ? `${i + 1}.` : '-'} ${text}`,
          ...details.map(detail => `   ${detail}`),
        ]),
      ];
    case 'signatures':
      return block.parties.map(party => [
        party,
        ...factLines(block.lines.map(line => [line, '_'.repeat(30)])),
      ]);
    case 'sitePlan':
      return [];
  }
}

const paragraph = (lines: string[]): string =>
  lines.map(line => line.replace(LINE_BREAK, `\n${QUOTED}`)).join('\n');

export function renderText(report: Report): string {
  const sections = report.sections.flatMap(({title, blocks}) => {
    const body = blocks.flatMap(paragraphs);
    return title && body.length > 0 ? [underlined(title, '-'), ...body] : body;
  });
  const all = [
    underlined(`${report.title}: ${report.projectName}`, '='),
    ...(report.stamp ? [[report.stamp]] : []),
    factLines(report.particulars.map(({label, text}) => [label, text])),
    ...sections,
    ['-'.repeat(72), report.disclaimer],
  ];
  return `${all.map(paragraph).join('\n\n')}\n`;
}
