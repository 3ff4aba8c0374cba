import {defineMessages} from '@formatjs/intl';

import {scenarioOf} from '../../plan/edits';
import {scenarioName} from '../../text/scenarioName';
import {reportDocument} from './document';
import {sitePlanSection} from './drawing/sitePlan';
import type {Report, ReportSource, Section} from './model';
import {assumptionsSection} from './sections/assumptions';
import {exitsSection} from './sections/exits';
import {leftOutSection, limitsSection} from './sections/method';
import {morePeopleNote, permittedSection} from './sections/permitted';
import {stewardsSection} from './sections/queues';
import {rulesSection} from './sections/rules';
import {openingSections, verdictBlock} from './sections/verdict';

const m = defineMessages({
  title: {id: 'certificate.title', defaultMessage: 'Occupancy certificate'},
  review: {id: 'certificate.review', defaultMessage: 'For authority review'},
  notValid: {
    id: 'certificate.notValid',
    defaultMessage: 'For authority review · not fit for approval',
  },
  covers: {
    id: 'certificate.covers',
    defaultMessage:
      'It is for a permitted occupancy of {people}, in the scenario “{scenario}”.',
  },
  signatures: {id: 'certificate.signatures', defaultMessage: 'Signatures'},
  unsigned: {
    id: 'certificate.unsigned',
    defaultMessage:
      'This certificate is not a permit, and has no effect until the competent authority has reviewed and signed it.',
  },
  preparer: {id: 'certificate.preparer', defaultMessage: 'Prepared by'},
  authority: {
    id: 'certificate.authority',
    defaultMessage: 'Reviewing authority',
  },
});

const lines = defineMessages({
  name: {id: 'certificate.line.name', defaultMessage: 'Name'},
  role: {id: 'certificate.line.role', defaultMessage: 'Organisation and role'},
  signature: {id: 'certificate.line.signature', defaultMessage: 'Signature'},
  date: {id: 'certificate.line.date', defaultMessage: 'Date'},
});

/** The page that is signed can be shown without the first, so it repeats the verdict. */
function signaturesSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {formatMessage: t} = format.intl;
  const {verdict, permitted} = analysis.site;
  const scenario = scenarioOf(plan, analysis.scenarioId);
  const covers = t(m.covers, {
    people: format.people(permitted),
    scenario: scenarioName(format.intl, plan.scenarios, scenario),
  });
  const scope = verdict === 'pass' ? [covers, morePeopleNote(source)] : [];
  return {
    title: t(m.signatures),
    blocks: [
      verdictBlock(source),
      {kind: 'text', text: [t(m.unsigned), ...scope].filter(Boolean).join(' ')},
      {
        kind: 'signatures',
        parties: [t(m.preparer), t(m.authority)],
        lines: Object.values(lines).map(line => t(line)),
      },
    ],
  };
}

/** Whatever fails comes first. No part of a failing plan is marked as a pass. */
export function certificate(source: ReportSource): Report {
  const report = reportDocument(source, m.title, openingSections(source), [
    permittedSection(source),
    rulesSection(source),
    sitePlanSection(source),
    exitsSection(source),
    stewardsSection(source),
    assumptionsSection(source),
    limitsSection(source),
    leftOutSection(source),
    signaturesSection(source),
  ]);
  const passes = source.analysis.site.verdict === 'pass';
  const stamp = source.format.intl.formatMessage(
    passes ? m.review : m.notValid,
  );
  return {...report, stamp};
}
