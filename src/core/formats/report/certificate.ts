import {defineMessages} from '@formatjs/intl';

import {reportDocument} from './document';
import type {Report, ReportSource} from './model';
import {assumptionsSection} from './sections/assumptions';
import {leftOutSection} from './sections/method';
import {exitsSection} from './sections/openings';
import {keyFigures, summaryBlocks} from './sections/site';
import {exitLostBlocks, findingBlocks, verdictBlock} from './sections/verdict';
import {zoneColumns} from './sections/zoneColumns';
import {objectTable} from './tables';

const m = defineMessages({
  title: {id: 'certificate.title', defaultMessage: 'Occupancy certificate'},
  review: {id: 'certificate.review', defaultMessage: 'For authority review'},
  notValid: {
    id: 'certificate.notValid',
    defaultMessage: 'For authority review · not fit for approval',
  },
  zones: {
    id: 'certificate.zones',
    defaultMessage: 'Permitted occupancy of each zone',
  },
  notASum: {
    id: 'certificate.notASum',
    defaultMessage:
      'No zone may hold more than its own figure, nor the site more than {people}. Zones share exits, so not every spread of people within these limits clears in time: only the populations listed here have been checked.',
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

/** Whatever fails comes first. No part of a failing plan is marked as a pass. */
export function certificate(source: ReportSource): Report {
  const {analysis, format} = source;
  const {formatMessage: t} = format.intl;
  const {site, zones} = analysis;
  const c = zoneColumns(source);
  const failedExitLoss = exitLostBlocks(source).filter(
    ({kind}) => kind === 'warning',
  );

  const report = reportDocument(source, m.title, [
    {
      blocks: [
        verdictBlock(source),
        ...findingBlocks(source),
        ...failedExitLoss,
        keyFigures(source),
      ],
    },
    {
      title: t(m.zones),
      blocks: [
        {
          kind: 'text',
          text: t(m.notASum, {people: format.people(site.permitted)}),
        },
        ...objectTable(source, 'zones', zones, [
          c.type,
          c.usable,
          c.population,
          c.safe,
          c.permitted,
          c.limitedBy,
        ]),
        ...summaryBlocks(source),
      ],
    },
    exitsSection(source),
    assumptionsSection(source),
    leftOutSection(source),
    {
      title: t(m.signatures),
      blocks: [
        {kind: 'text', text: t(m.unsigned)},
        // The page that is signed can be shown without the first.
        ...(site.verdict === 'pass' ? [] : [verdictBlock(source)]),
        {
          kind: 'signatures',
          parties: [t(m.preparer), t(m.authority)],
          lines: Object.values(lines).map(line => t(line)),
        },
      ],
    },
  ]);
  return {...report, stamp: t(site.verdict === 'pass' ? m.review : m.notValid)};
}
