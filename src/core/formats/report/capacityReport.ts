import {defineMessages} from '@formatjs/intl';

import {reportDocument} from './document';
import {sitePlanSection} from './drawing/sitePlan';
import type {Report, ReportSource} from './model';
import {assumptionsSection} from './sections/assumptions';
import {exitsSection} from './sections/exits';
import {leftOutSection, limitsSection, methodSection} from './sections/method';
import {
  bottlenecksSection,
  congestionSection,
  corridorsSection,
} from './sections/openings';
import {permittedSection} from './sections/permitted';
import {siteSection} from './sections/site';
import {openingSections} from './sections/verdict';
import {zoneSections} from './sections/zones';

const m = defineMessages({
  title: {
    id: 'report.title',
    defaultMessage: 'Crowd capacity and evacuation report',
  },
});

/** The full report: the Results screen, the text report and the PDF. */
export function capacityReport(source: ReportSource): Report {
  return reportDocument(source, m.title, openingSections(source), [
    sitePlanSection(source),
    permittedSection(source),
    exitsSection(source),
    bottlenecksSection(source),
    congestionSection(source),
    corridorsSection(source),
    siteSection(source),
    ...zoneSections(source),
    assumptionsSection(source),
    methodSection(source),
    limitsSection(source),
    leftOutSection(source),
  ]);
}
