import {defineMessages, type MessageDescriptor} from '@formatjs/intl';
import {DateTime} from 'luxon';

import {scenarioOf} from '../../plan/edits';
import {scenarioName} from '../../text/scenarioName';
import {standardName} from '../../text/standardName';
import {terms} from '../../text/words';
import {siteExtent} from '../gis/siteExtent';
import type {Report, ReportSource, Section} from './model';

const m = defineMessages({
  date: {id: 'report.date', defaultMessage: 'Date'},
  location: {id: 'report.location', defaultMessage: 'Location (WGS84)'},
});

export const {disclaimer} = defineMessages({
  disclaimer: {
    id: 'report.disclaimer',
    defaultMessage:
      'These figures are for planning only. They are no substitute for permits, local rules or the authority’s decisions.',
  },
});

/** What every document has around its sections. Empty sections are dropped. */
export function reportDocument(
  {plan, analysis, format: {intl}, date}: ReportSource,
  title: MessageDescriptor,
  sections: Section[],
): Report {
  const {formatMessage, locale} = intl;
  const particulars: Report['particulars'] = [
    [
      formatMessage(terms.scenario),
      scenarioName(intl, plan.scenarios, scenarioOf(plan, analysis.scenarioId)),
    ],
    [formatMessage(terms.standard), standardName(intl, plan.standard)],
    [
      formatMessage(m.date),
      DateTime.fromJSDate(date)
        .setLocale(locale)
        .toLocaleString(DateTime.DATETIME_FULL),
    ],
  ];
  const centre = siteExtent(plan)?.frame.origin;
  if (centre) {
    const place = `${centre[1].toFixed(5)}, ${centre[0].toFixed(5)}`;
    particulars.push([formatMessage(m.location), place]);
  }
  return {
    language: locale,
    title: formatMessage(title),
    projectName: plan.project.name,
    particulars,
    sections: sections.filter(({blocks}) => blocks.length > 0),
    disclaimer: formatMessage(disclaimer),
  };
}
