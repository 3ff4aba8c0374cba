import {PAPER, RISK_COLOURS, VERDICT_COLOURS} from '../../text/colours';
import {Markup} from '../markup';

const FONT = `'Helvetica Neue', Roboto, Arial, sans-serif`;
const {pass, fail, empty} = VERDICT_COLOURS;

/** Escapes all but letters and digits, so that no text can end the string. */
function cssString(text: string): string {
  const escape = (one: string): string =>
    `\\${one.codePointAt(0)!.toString(16)} `;
  return `"${text.replace(/[^a-z\d]/giu, escape)}"`;
}

const riskDots = Object.entries(RISK_COLOURS)
  .map(([risk, colour]) => `.${risk}::before { background: ${colour} }`)
  .join('\n');

const BODY = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 9.5pt/1.4 ${FONT}; color: ${PAPER.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
header { border-top: 5pt solid ${PAPER.darkBlue}; padding-top: 12pt }
h1 { font-size: 22pt; line-height: 1.15; color: ${PAPER.darkBlue} }
h2 { font-size: 12pt; color: ${PAPER.darkBlue}; margin-top: 16pt; break-after: avoid; counter-increment: part }
h2::before { content: counter(part); display: inline-block; min-width: 22pt; color: ${PAPER.blue} }
main { counter-reset: part }
section > * + *, section > :first-child:not(h2) { margin-top: 7pt }
.note { break-before: avoid }
.short { break-inside: avoid }
.project { font-size: 15pt; margin: 3pt 0 }
.disclaimer { font-size: 8pt; font-weight: bold; margin-bottom: 7pt }
.stamp { display: inline-block; margin-bottom: 9pt; padding: 3pt 8pt; border: 1.5pt solid; font-weight: bold; letter-spacing: 0.5pt }
.particulars { display: grid; grid-template-columns: repeat(4, 1fr); gap: 5pt 12pt; font-size: 9pt; line-height: 1.3; padding: 7pt 0; margin-bottom: 12pt; border: solid ${PAPER.hairline}; border-width: 0.5pt 0 }
.wide { grid-column: 1 / -1 }
.wide dd, .quote { white-space: pre-line }
.quote { padding-left: 9pt; border-left: 2pt solid ${PAPER.hairline} }
.particulars dt, .note, .figures p, .key, small { color: ${PAPER.quiet}; font-size: 8pt; font-weight: normal }
.verdict, .warning { padding: 8pt 11pt; border: 1pt solid; break-inside: avoid }
.verdict strong { display: block; font-size: 14pt }
.verdict p { color: ${PAPER.text} }
.verdict.fail { background: ${fail}; border-color: ${fail} }
.verdict.fail * { color: ${PAPER.ground} }
.warning { border-color: ${fail} }
.pass { color: ${pass} } .fail { color: ${fail} } .empty { color: ${empty} }
span.pass, span.fail, span.critical, span.condition { font-weight: bold }
td span { white-space: nowrap }
.low::before, .moderate::before, .high::before, .critical::before { content: ''; display: inline-block; width: 6pt; height: 6pt; margin-right: 3pt; border-radius: 50% }
${riskDots}
.figures { display: flex; gap: 7pt; break-inside: avoid }
.figures div { flex: 1; padding: 8pt 9pt; background: ${PAPER.wash} }
.figures strong { display: block; font-size: 17pt; line-height: 1.3; color: ${PAPER.darkBlue} }
.facts { columns: 2; column-gap: 22pt; break-inside: avoid }
.facts div { display: flex; justify-content: space-between; gap: 12pt; padding: 2.5pt 0; border-bottom: 0.5pt solid ${PAPER.hairline}; break-inside: avoid }
.facts dt { flex: none; max-width: 70% }
.facts dd { text-align: right; font-weight: bold }
table { width: 100%; border-collapse: collapse; font-size: 8pt; line-height: 1.25; font-variant-numeric: tabular-nums }
tr { break-inside: avoid }
th, td { padding: 2.6pt 4pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${PAPER.hairline}; overflow-wrap: break-word }
thead th { vertical-align: bottom; background: ${PAPER.wash}; border-bottom: 1pt solid ${PAPER.darkBlue}; font-size: 7.5pt }
thead small { display: block; min-height: 1.25em; font-size: 7pt }
thead .number { width: 40pt }
.roomy thead .number { width: 68pt }
tbody tr:nth-child(-n + 3) { break-after: avoid }
tbody tr:last-child { break-before: avoid; break-after: auto }
tbody th { min-width: 78pt; font-weight: normal; overflow-wrap: anywhere }
.total > * { font-weight: bold; border-top: 1pt solid ${PAPER.darkBlue} }
.long { overflow-wrap: anywhere }
.key { display: inline-block; min-width: 20pt; text-indent: 0 }
th:has(.key) { padding-left: 26.5pt; text-indent: -22.5pt }
.number { text-align: right }
td.number { white-space: nowrap }
.number + :not(.number) { padding-left: 10pt }
ol, ul { padding-left: 20pt }
li { margin-top: 2.5pt; break-inside: avoid }
li p { color: ${PAPER.quiet} }
figure { break-inside: avoid }
figure > svg { display: block; width: 100%; height: auto; max-height: 205mm; border: 0.5pt solid ${PAPER.hairline} }
figcaption { display: flex; flex-wrap: wrap; gap: 3pt 12pt; padding-top: 5pt; font-size: 8pt }
figcaption svg { margin-right: 3pt; vertical-align: middle }
.signatures { display: flex; gap: 22pt; padding-top: 6pt; break-inside: avoid }
.signatures div { flex: 1 }
.signatures p { margin-top: 26pt; border-top: 0.7pt solid ${PAPER.text}; font-size: 8pt; color: ${PAPER.quiet} }
`;

/** iOS prints no margin boxes, so nothing may be said in them alone: the first page has their words in its header. */
export function printStyles(runningHead: string, runningFoot: string): Markup {
  const margin = `font: 7pt ${FONT}; color: ${PAPER.quiet}`;
  return new Markup(`
@page {
  margin: 17mm 15mm 18mm;
  @top-left { content: ${cssString(runningHead)}; ${margin} }
  @bottom-left { content: ${cssString(runningFoot)}; ${margin}; width: 165mm }
  @bottom-right { content: counter(page) " / " counter(pages); ${margin} }
}
@page :first { @top-left { content: "" } @bottom-left { content: "" } }
${BODY}`);
}
