import {defineMessages} from '@formatjs/intl';

import type {ExitFigures} from '../../../analysis/results';
import {isVehicleGate, type Exit} from '../../../objects/exit';
import {NO_FIGURE} from '../../../text/formatter';
import {objectNames} from '../../../text/objectName';
import {exitStateWords, objectListWords, terms} from '../../../text/words';
import type {ReportSource, Section} from '../model';
import {
  columnIf,
  columnMakers,
  MOST_NAMES,
  notesOf,
  objectTable,
} from '../tables';

const m = defineMessages({
  state: {id: 'report.exits.state', defaultMessage: 'State'},
  usableWidth: {id: 'report.exits.usableWidth', defaultMessage: 'Usable width'},
  directed: {
    id: 'report.exits.directed',
    description: 'How many use the exit when stewards direct the crowd',
    defaultMessage: 'People, directed',
  },
  nearest: {
    id: 'report.exits.nearest',
    description: 'How many use the exit when everybody takes the nearest',
    defaultMessage: 'People, undirected',
  },
  neededNote: {
    id: 'report.exits.neededNote',
    defaultMessage:
      'The width needed gets the directed people out within {target}, with no exit lost. The exit rules may ask for more.',
  },
  tooFar: {
    id: 'report.exits.tooFar',
    defaultMessage:
      'An open exit has none where the walk to it alone misses the target.',
  },
  narrowed: {
    id: 'report.exits.narrowed',
    defaultMessage:
      'Usable width is what obstacles, the end of a barrier or another exit leave of an exit.',
  },
  allZones: {id: 'report.exits.allZones', defaultMessage: 'All zones'},
  allBut: {
    id: 'report.exits.allBut',
    defaultMessage: 'All zones except {names}',
  },
  noExits: {id: 'report.exits.none', defaultMessage: 'The plan has no exits.'},
});

export const {usableWidth} = m;

/** Names the zones, or on a large site the few that are left out. */
function linkedZones({plan, format: {intl}}: ReportSource, exit: Exit): string {
  if (isVehicleGate(exit)) return NO_FIGURE;
  const {zoneIds} = exit;
  const names = (ids: string[]): string =>
    objectNames(intl, plan, 'zones', ids, MOST_NAMES);
  const unlinked = plan.zones.length - zoneIds.length;
  if (unlinked === 0 && zoneIds.length > 1)
    return intl.formatMessage(m.allZones);
  if (zoneIds.length <= MOST_NAMES || unlinked > MOST_NAMES)
    return names(zoneIds) || NO_FIGURE;
  const linked = new Set(zoneIds);
  const others = plan.zones.map(({id}) => id).filter(id => !linked.has(id));
  return intl.formatMessage(m.allBut, {names: names(others)});
}

/** Each exit's width, the people who use it and the width that they need. */
export function exitsSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {formatMessage: t} = format.intl;
  const {standard} = plan;
  const title = t(objectListWords.exits);
  if (plan.exits.length === 0)
    return {title, blocks: [{kind: 'text', text: t(m.noExits)}]};

  const {words, figures} = columnMakers<ExitFigures>(format);
  const ifOpen =
    (value: (exit: ExitFigures, i: number) => number | null) =>
    (exit: ExitFigures, i: number): number | null =>
      exit.state === 'open' ? value(exit, i) : null;
  const least = (): {limit: number} => ({limit: standard.minExitWidthM});
  const open = analysis.exits.filter(({state}) => state === 'open');
  const isNarrowed = open.some(({narrowedBy}) => narrowedBy);
  return {
    title,
    blocks: [
      ...objectTable(source, 'exits', analysis.exits, [
        words(m.state, ({state}) => t(exitStateWords[state])),
        figures(terms.width, 'length', (_, i) => plan.exits[i]!.widthM, least),
        ...columnIf(
          isNarrowed,
          figures(
            m.usableWidth,
            'length',
            ifOpen(exit => exit.widthM),
            least,
          ),
        ),
        figures(
          terms.neededWidth,
          'length',
          ifOpen(exit => exit.neededWidthM),
        ),
        ...columnIf(
          plan.exits.some(exit => exit.flowRatePpmPerM !== undefined),
          figures(
            terms.flowRate,
            'flowRate',
            ifOpen(
              (_, i) =>
                plan.exits[i]!.flowRatePpmPerM ?? standard.flowRatePpmPerM,
            ),
          ),
        ),
        figures(
          m.directed,
          'people',
          ifOpen(exit => exit.people),
        ),
        figures(
          m.nearest,
          'people',
          ifOpen(exit => exit.nearestPeople),
        ),
        words(objectListWords.zones, (_, i) =>
          linkedZones(source, plan.exits[i]!),
        ),
      ]),
      ...notesOf(
        t(m.neededNote, {target: format.target(standard.targetClearMin)}),
        open.some(exit => exit.neededWidthM === null) && t(m.tooFar),
        isNarrowed && t(m.narrowed),
      ),
    ],
  };
}
