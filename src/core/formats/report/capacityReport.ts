import {defineMessages} from '@formatjs/intl';

import {terms} from '../../text/words';
import {reportDocument} from './document';
import {sitePlanSection} from './drawing/sitePlan';
import type {Report, ReportSource} from './model';
import {assumptionsSection} from './sections/assumptions';
import {leftOutSection, methodSection} from './sections/method';
import {
  bottlenecksSection,
  congestionSection,
  corridorsSection,
  exitsSection,
} from './sections/openings';
import {keyFigures, siteSection} from './sections/site';
import {findingBlocks, verdictBlock} from './sections/verdict';
import {zoneSections} from './sections/zones';

const m = defineMessages({
  title: {
    id: 'report.title',
    defaultMessage: 'Crowd capacity and evacuation report',
  },
});

/** The full report: the Results screen, the text report and the PDF. */
export function capacityReport(source: ReportSource): Report {
  const {formatMessage} = source.format.intl;
  const totals = siteSection(source);
  const sitePlan = sitePlanSection(source);
  return reportDocument(source, m.title, [
    {blocks: [verdictBlock(source), keyFigures(source)]},
    {title: formatMessage(terms.findings), blocks: findingBlocks(source)},
    // Findings leave no room for the site plan on the first page.
    ...(source.analysis.findings.length > 0
      ? [totals, sitePlan]
      : [sitePlan, totals]),
    ...zoneSections(source),
    exitsSection(source),
    bottlenecksSection(source),
    congestionSection(source),
    corridorsSection(source),
    assumptionsSection(source),
    methodSection(source),
    leftOutSection(source),
  ]);
}
