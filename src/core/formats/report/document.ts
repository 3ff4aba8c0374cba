import {defineMessages, type MessageDescriptor} from '@formatjs/intl';
import {DateTime} from 'luxon';

import {scenarioOf} from '../../plan/edits';
import type {Position} from '../../plan/records';
import {DETAILS, detailWords} from '../../text/projectDetails';
import {scenarioName} from '../../text/scenarioName';
import {standardName} from '../../text/standardName';
import {terms} from '../../text/words';
import {siteExtent} from '../gis/siteExtent';
import type {Particular, Report, ReportSource, Section} from './model';

const m = defineMessages({
  date: {
    id: 'report.issued',
    description: 'When the document was made',
    defaultMessage: 'Issued',
  },
  location: {id: 'report.location', defaultMessage: 'Location (WGS84)'},
});

export const {disclaimer} = defineMessages({
  disclaimer: {
    id: 'report.disclaimer',
    defaultMessage:
      'These figures are for planning only. They are no substitute for permits, local rules or the authority’s decisions.',
  },
});

/** Longer notes would push the verdict and its conditions off the first page. */
const SHORT_NOTES = {characters: 300, lines: 3};

const isShort = (notes: string): boolean =>
  notes.length <= SHORT_NOTES.characters &&
  notes.split('\n').length <= SHORT_NOTES.lines;

/** Latitude and longitude, to about a metre. */
export const coordinates = ([lng, lat]: Position): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

function titleBlock({
  plan,
  analysis,
  format,
  date,
}: ReportSource): Particular[] {
  const {intl} = format;
  const scenario = scenarioOf(plan, analysis.scenarioId);
  const centre = siteExtent(plan)?.frame.origin;
  const issued = DateTime.fromJSDate(date)
    .setLocale(intl.locale)
    .toLocaleString(DateTime.DATETIME_FULL);
  const entries: [MessageDescriptor, string?][] = [
    ...DETAILS.filter(key => key !== 'notes').map(
      (key): [MessageDescriptor, string?] => [
        detailWords[key],
        plan.project[key],
      ],
    ),
    [terms.scenario, scenarioName(intl, plan.scenarios, scenario)],
    [terms.standard, standardName(intl, plan.standard)],
    [m.date, issued],
    [m.location, centre && coordinates(centre)],
  ];
  return entries.flatMap(([label, text]) =>
    text?.trim() ? {label: intl.formatMessage(label), text} : [],
  );
}

/**
 * What every document has around its sections. `opening` is what the first page
 * must hold. Empty sections are dropped.
 */
export function reportDocument(
  source: ReportSource,
  title: MessageDescriptor,
  opening: Section[],
  rest: Section[],
): Report {
  const {project} = source.plan;
  const {formatMessage, locale} = source.format.intl;
  const particulars = titleBlock(source);
  const sections = [...opening];
  const notes = project.notes?.trim();
  if (notes) {
    const label = formatMessage(detailWords.notes);
    if (isShort(notes)) particulars.push({label, text: notes, isWide: true});
    else sections.push({title: label, blocks: [{kind: 'quote', text: notes}]});
  }
  return {
    language: locale,
    title: formatMessage(title),
    projectName: project.name,
    particulars,
    sections: [...sections, ...rest].filter(({blocks}) => blocks.length > 0),
    disclaimer: formatMessage(disclaimer),
  };
}
