import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {
  ExitFigures,
  Opening,
  ZoneFigures,
} from '../../../analysis/results';
import {decimal} from '../../../analysis/rounding';
import {isVehicleGate} from '../../../objects/exit';
import {NO_FIGURE, type Formatter} from '../../../text/formatter';
import {objectName, objectNames} from '../../../text/objectName';
import type {Units} from '../../../text/quantities';
import {
  exitStateWords,
  objectListWords,
  terms,
  verdictWords,
} from '../../../text/words';
import {coordinates} from '../document';
import type {Block, Cell, ReportSource, Section} from '../model';
import {
  columnMakers,
  MOST_NAMES,
  notesOf,
  objectTable,
  type ColumnOf,
} from '../tables';
import {clearWidthOf, corridorRows} from './corridors';
import {usableWidth} from './exits';

const m = defineMessages({
  minimum: {
    id: 'access.minimum',
    description: 'The width at which two wheelchairs can pass each other',
    defaultMessage:
      'Widths are compared with a minimum of {width} (60 in), the passing width of ADA 403.5.3. Check the current edition of the rules that apply to the site.',
  },
  narrowZones: {
    id: 'access.narrowZones',
    defaultMessage:
      'Some of the ground of {zones} has no way out that is {width} wide all along.',
  },
  against: {id: 'access.against', defaultMessage: 'Against the minimum'},
  wideEnough: {id: 'access.wideEnough', defaultMessage: 'At or above'},
  tooNarrow: {id: 'access.tooNarrow', defaultMessage: 'Below'},
  crossed: {id: 'access.crossed', defaultMessage: 'Crossed by a barrier'},
  ways: {id: 'access.ways', defaultMessage: 'Each zone’s way out'},
  narrowest: {id: 'access.narrowest', defaultMessage: 'Narrowest place'},
  gapAt: {id: 'access.gapAt', defaultMessage: 'A gap at {coordinates}'},
  waysNote: {
    id: 'access.waysNote',
    defaultMessage:
      'This is the narrowest place on the widest way out, from the part of the zone that is worst off. That way may be longer than the shortest, and may have steps.',
  },
  corridors: {id: 'access.corridors', defaultMessage: 'Egress corridors'},
  noneDrawn: {
    id: 'access.noneDrawn',
    defaultMessage: 'The plan has none, so they are not assessed.',
  },
});

/** ADA 403.5.3 gives "60 inches (1525 mm)". A 5 ft gate is not too narrow in feet. */
const PASSING_WIDTH_M: Record<Units, number> = {metric: 1.525, imperial: 1.524};

const isWideEnough = ({units}: Formatter, widthM: number): boolean =>
  decimal(widthM) >= PASSING_WIDTH_M[units];

const passingWidth = (format: Formatter): string =>
  format.neededWidth(PASSING_WIDTH_M[format.units]);

/** A width and how it compares. `fault` names what makes its width beside the point. */
function comparedColumns<Item>(
  format: Formatter,
  title: MessageDescriptor,
  widthOf: (item: Item) => number | null,
  fault: (item: Item) => MessageDescriptor | false,
): ColumnOf<Item>[] {
  const {formatMessage: t} = format.intl;
  const {words, figures} = columnMakers<Item>(format);
  function compared(item: Item): Cell {
    const widthM = widthOf(item);
    const wrong =
      fault(item) ||
      (widthM !== null && !isWideEnough(format, widthM) && m.tooNarrow);
    if (wrong) return {text: t(wrong), tone: 'fail'};
    return widthM === null ? NO_FIGURE : t(m.wideEnough);
  }
  return [
    figures(title, 'length', widthOf, () => ({
      limit: PASSING_WIDTH_M[format.units],
    })),
    words(m.against, compared),
  ];
}

const strandedAs = ({evacuation}: ZoneFigures): MessageDescriptor | false =>
  (evacuation === 'no-exit' || evacuation === 'cut-off') &&
  verdictWords[evacuation];

/** The minimum and its source, after the zones that fall short of it. */
export function minimumBlocks({plan, analysis, format}: ReportSource): Block[] {
  const {intl} = format;
  const width = passingWidth(format);
  const ids = analysis.zones
    .filter(
      zone =>
        strandedAs(zone) ||
        (zone.narrowest && !isWideEnough(format, zone.narrowest.widthM)),
    )
    .map(({id}) => id);
  const blocks: Block[] = [
    {kind: 'text', text: intl.formatMessage(m.minimum, {width})},
  ];
  if (ids.length === 0) return blocks;
  const zones = objectNames(intl, plan, 'zones', ids, MOST_NAMES);
  const text = intl.formatMessage(m.narrowZones, {zones, width});
  return [...blocks, {kind: 'warning', text}];
}

function waysOut(source: ReportSource): Block[] {
  const {plan, analysis, format} = source;
  const {intl} = format;
  const placeName = (place: Opening): string =>
    place.kind === 'exit'
      ? objectName(intl, plan, {list: 'exits', id: place.exitId})
      : intl.formatMessage(m.gapAt, {coordinates: coordinates(place.at)});
  const placeOf = (zone: ZoneFigures): Opening | null =>
    strandedAs(zone) ? null : zone.narrowest;
  const {words} = columnMakers<ZoneFigures>(format);
  return [
    ...objectTable(source, 'zones', analysis.zones, [
      words(m.narrowest, zone => {
        const place = placeOf(zone);
        return place ? placeName(place) : NO_FIGURE;
      }),
      ...comparedColumns<ZoneFigures>(
        format,
        terms.width,
        zone => placeOf(zone)?.widthM ?? null,
        strandedAs,
      ),
    ]),
    ...notesOf(plan.zones.length > 0 && intl.formatMessage(m.waysNote)),
  ];
}

function exits(source: ReportSource): Block[] {
  const {plan, analysis, format} = source;
  return objectTable(
    source,
    'exits',
    analysis.exits.filter((_, i) => !isVehicleGate(plan.exits[i]!)),
    comparedColumns<ExitFigures>(
      format,
      usableWidth,
      exit => (exit.state === 'open' ? exit.ownWidthM : null),
      ({state}) => state !== 'open' && exitStateWords[state],
    ),
  );
}

function corridors(source: ReportSource): Block[] {
  return objectTable(
    source,
    'corridors',
    corridorRows(source).filter(({typed}) => typed.kind === 'egress'),
    comparedColumns(
      source.format,
      terms.clearWidth,
      clearWidthOf,
      ({crossings}) => crossings.length > 0 && m.crossed,
    ),
  );
}

/** Each zone's way out, each exit and each egress corridor, against the minimum. */
export function widthSections(source: ReportSource): Section[] {
  const {formatMessage: t} = source.format.intl;
  const section = (title: MessageDescriptor, blocks: Block[]): Section => ({
    title: t(title),
    blocks: blocks.length > 0 ? blocks : [{kind: 'text', text: t(m.noneDrawn)}],
  });
  return [
    section(m.ways, waysOut(source)),
    section(objectListWords.exits, exits(source)),
    section(m.corridors, corridors(source)),
  ];
}
