import {defineMessages} from '@formatjs/intl';

import type {CorridorFigures, ExitFigures} from '../../analysis/results';
import {isVehicleGate} from '../../objects/exit';
import {objectName} from '../../text/objectName';
import {
  exitStateWords,
  objectListWords,
  objectWords,
  terms,
} from '../../text/words';
import {reportDocument} from './document';
import type {Block, Cell, Report, ReportSource} from './model';
import {assumptionsSection} from './sections/assumptions';
import {leftOutSection} from './sections/method';
import {usableWidth} from './sections/openings';
import {zoneColumns} from './sections/zoneColumns';
import {columnMakers, objectTable, table} from './tables';

const m = defineMessages({
  title: {id: 'access.title', defaultMessage: 'Accessibility statement'},
  scope: {
    id: 'access.scope',
    defaultMessage:
      'This statement lists what the plan records about access. It makes no claim of compliance with any law or standard.',
  },
  minimum: {
    id: 'access.minimum',
    defaultMessage:
      'Widths are compared with a minimum of {width}, the passing width of ADA 403.5. Check the current edition of the rules that apply to the site.',
  },
  planFails: {
    id: 'access.planFails',
    defaultMessage:
      'This plan fails its crowd safety checks. The capacity report lists the findings.',
  },
  against: {id: 'access.against', defaultMessage: 'Against the minimum'},
  wideEnough: {id: 'access.wideEnough', defaultMessage: 'At or above'},
  tooNarrow: {id: 'access.tooNarrow', defaultMessage: 'Below'},
  crossed: {id: 'access.crossed', defaultMessage: 'Crossed by a barrier'},
  corridors: {id: 'access.corridors', defaultMessage: 'Egress corridors'},
  noneDrawn: {
    id: 'access.noneDrawn',
    defaultMessage: 'The plan has none, so they are not assessed.',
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
  gaps: {
    id: 'access.gaps',
    defaultMessage: 'Widths of routes outside corridors',
  },
  help: {id: 'access.help', defaultMessage: 'Assisted evacuation'},
});

const ACCESSIBLE_WIDTH_M = 1.5;

export function accessibilityStatement(source: ReportSource): Report {
  const {plan, analysis, format} = source;
  const {formatMessage: t} = format.intl;
  const bad = (text: string): Cell => ({text, tone: 'fail'});
  const compared = (widthM: number): Cell =>
    widthM >= ACCESSIBLE_WIDTH_M ? t(m.wideEnough) : bad(t(m.tooNarrow));
  const minimum = (): {limit: number} => ({limit: ACCESSIBLE_WIDTH_M});
  const orNone = (blocks: Block[]): Block[] =>
    blocks.length > 0 ? blocks : [{kind: 'text', text: t(m.noneDrawn)}];

  const exit = columnMakers<ExitFigures>(format);
  const publicExits = analysis.exits.filter(
    (_, i) => !isVehicleGate(plan.exits[i]!),
  );
  const exits = objectTable(source, 'exits', publicExits, [
    exit.figures(
      usableWidth,
      'length',
      one => (one.state === 'open' ? one.widthM : null),
      minimum,
    ),
    exit.words(m.against, ({state, widthM}) =>
      state === 'open' ? compared(widthM) : bad(t(exitStateWords[state])),
    ),
  ]);

  const corridor = columnMakers<CorridorFigures>(format);
  const corridors = table(
    t(objectWords.corridors),
    analysis.corridors.filter((_, i) => plan.corridors[i]!.kind === 'egress'),
    ({id}) => ({name: objectName(format.intl, plan, {list: 'corridors', id})}),
    [
      corridor.figures(
        terms.clearWidth,
        'length',
        one => one.clearWidthM,
        minimum,
      ),
      corridor.words(m.against, ({crossings, clearWidthM}) =>
        crossings.length > 0 ? bad(t(m.crossed)) : compared(clearWidthM),
      ),
    ],
  );

  const c = zoneColumns(source);
  const distances = objectTable(source, 'zones', analysis.zones, [
    c.type,
    c.travel,
    c.farthest,
  ]);

  return reportDocument(source, m.title, [
    {
      blocks: [
        ...(analysis.site.verdict === 'fail'
          ? [{kind: 'warning', text: t(m.planFails)} as const]
          : []),
        {kind: 'text', text: t(m.scope)},
        {
          kind: 'text',
          text: t(m.minimum, {width: format.neededWidth(ACCESSIBLE_WIDTH_M)}),
        },
      ],
    },
    {
      title: t(m.unrecorded),
      blocks: [
        {
          kind: 'facts',
          facts: Object.values(unrecorded).map(one => [
            t(one),
            t(m.notAssessed),
          ]),
        },
      ],
    },
    {title: t(objectListWords.exits), blocks: orNone(exits)},
    {title: t(m.corridors), blocks: orNone(corridors)},
    {
      title: t(m.distances),
      blocks: [{kind: 'text', text: t(m.distancesNote)}, ...distances],
    },
    assumptionsSection(source),
    leftOutSection(source),
  ]);
}
