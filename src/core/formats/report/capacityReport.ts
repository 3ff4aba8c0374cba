import {defineMessages} from '@formatjs/intl';

import {reportDocument} from './document';
import {sitePlanSection} from './drawing/sitePlan';
import type {Report, ReportSource} from './model';
import {assumptionsSection} from './sections/assumptions';
import {congestionSections} from './sections/congestion';
import {corridorSections} from './sections/corridors';
import {exitsSection} from './sections/exits';
import {leftOutSection, limitsSection, methodSection} from './sections/method';
import {permittedSection} from './sections/permitted';
import {bottlenecksSection, stewardsSection} from './sections/queues';
import {rulesSection} from './sections/rules';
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
    permittedSection(source),
    rulesSection(source),
    sitePlanSection(source),
    exitsSection(source),
    stewardsSection(source),
    bottlenecksSection(source),
    ...congestionSections(source),
    ...corridorSections(source),
    siteSection(source),
    ...zoneSections(source),
    assumptionsSection(source),
    methodSection(source),
    limitsSection(source),
    leftOutSection(source),
  ]);
}
