import {defineMessages} from '@formatjs/intl';

import {reportDocument} from './document';
import type {Block, Report, ReportSource, Section} from './model';
import {minimumBlocks, widthSections} from './sections/accessibleWidths';
import {assumptionsSection} from './sections/assumptions';
import {leftOutSection} from './sections/method';
import {zoneColumns} from './sections/zoneColumns';
import {notesOf, objectTable} from './tables';

const m = defineMessages({
  title: {id: 'access.title', defaultMessage: 'Accessibility statement'},
  scope: {
    id: 'access.scope',
    defaultMessage:
      'This statement lists what the plan records about access. It makes no claim of compliance with any law or standard.',
  },
  planFails: {
    id: 'access.planFails',
    defaultMessage:
      'This plan fails its crowd safety checks. The capacity report lists the findings.',
  },
  distances: {id: 'access.distances', defaultMessage: 'Travel distances'},
  distancesNote: {
    id: 'access.distancesNote',
    defaultMessage:
      'These are the shortest walks to an exit, from the zone’s centre and from its farthest point. A step-free route may be longer. A dash means that there is no such walk.',
  },
  unrecorded: {
    id: 'access.unrecorded',
    defaultMessage: 'Not recorded in the plan',
  },
  notAssessed: {id: 'access.notAssessed', defaultMessage: 'Not assessed'},
});

const unrecorded = defineMessages({
  steps: {id: 'access.steps', defaultMessage: 'Steps and kerbs'},
  gradients: {id: 'access.gradients', defaultMessage: 'Gradients and surfaces'},
  toilets: {id: 'access.toilets', defaultMessage: 'Toilets'},
  viewing: {id: 'access.viewing', defaultMessage: 'Viewing places'},
  lanes: {
    id: 'access.lanes',
    description: 'A checkpoint is a ticket check, a search or turnstiles',
    defaultMessage: 'Widths of lanes at checkpoints',
  },
  help: {id: 'access.help', defaultMessage: 'Assisted evacuation'},
});

function distancesSection(source: ReportSource): Section {
  const {formatMessage: t} = source.format.intl;
  const {zones} = source.analysis;
  const c = zoneColumns(source);
  return {
    title: t(m.distances),
    blocks: [
      ...objectTable(source, 'zones', zones, [c.type, c.travel, c.farthest]),
      ...notesOf(zones.length > 0 && t(m.distancesNote)),
    ],
  };
}

/** It compares widths, says what it cannot know, and claims no compliance. */
export function accessibilityStatement(source: ReportSource): Report {
  const {formatMessage: t} = source.format.intl;
  const failing: Block[] =
    source.analysis.site.verdict === 'fail'
      ? [{kind: 'warning', text: t(m.planFails)}]
      : [];
  const notAssessed: Block = {
    kind: 'facts',
    facts: Object.values(unrecorded).map(one => [t(one), t(m.notAssessed)]),
  };
  return reportDocument(
    source,
    m.title,
    [
      {
        blocks: [
          ...failing,
          {kind: 'text', text: t(m.scope)},
          ...minimumBlocks(source),
        ],
      },
      {title: t(m.unrecorded), blocks: [notAssessed]},
    ],
    [
      ...widthSections(source),
      distancesSection(source),
      assumptionsSection(source),
      leftOutSection(source),
    ],
  );
}
