import {defineMessages} from '@formatjs/intl';
import * as v from 'valibot';

import type {ExitFigures} from '../analysis/evacuation/figures';
import type {Position} from '../geometry/shapes';
import {tidyLine} from '../geometry/tidy';
import {placeOn, trackOf} from '../geometry/track';
import {keysIn, type Owner} from '../plan/keys';
import {sameValue} from '../plan/sameValue';
import {
  field,
  links,
  objectEntries,
  optional,
  point,
} from '../plan/schemaParts';
import {PAPER, VERDICT_COLOURS} from '../text/colours';
import {wideFact} from './facts';
import {NO_TRAITS, type ObjectKind, type Shown} from './kind';
import {pointLook, type Look, type Marker} from './look';

const m = defineMessages({
  one: {id: 'object.exit', defaultMessage: 'Exit'},
  many: {id: 'objects.exits', defaultMessage: 'Exits'},
  subject: {id: 'subject.exit', defaultMessage: 'Exit {name}'},
  vehicleGate: {
    id: 'object.vehicleGate',
    description:
      'A gate that only vehicles use. It is no way out for the crowd',
    defaultMessage: 'Vehicle gate',
  },
  closed: {id: 'legend.report.closedExit', defaultMessage: 'Closed exit'},
  fencedIn: {
    id: 'legend.report.fencedInExit',
    description: 'An exit with no way from it to open ground',
    defaultMessage: 'Fenced-in exit',
  },
  zones: {
    id: 'objects.zoneCount',
    defaultMessage:
      '{count, plural, =0 {no zones} one {# zone} other {# zones}}',
  },
  partOf: {
    id: 'exit.usablePart',
    description:
      'The width of an exit that counts, and the width that was typed',
    defaultMessage: '{usable} of {typed}',
  },
  off: {id: 'objects.off', defaultMessage: 'switched off'},
});

export const exitStateWords = defineMessages({
  open: {id: 'exitState.open', defaultMessage: 'Open'},
  closed: {id: 'exitState.closed', defaultMessage: 'Closed'},
  'fenced-in': {id: 'exitState.fencedIn', defaultMessage: 'Fenced in'},
  vehicles: {
    id: 'exitState.vehicles',
    description: 'Of a gate that is no way out for the crowd',
    defaultMessage: 'Vehicles only',
  },
});

const schema = v.object({
  ...objectEntries,
  point,
  widthM: field('widthM'),
  zoneIds: links,
  enabled: v.boolean(),
  /** For the public unless given. */
  use: optional(v.picklist(['public', 'vehicles'])),
  flowRatePpmPerM: optional(field('flowRatePpmPerM')),
});

export type Exit = v.InferOutput<typeof schema>;
type State = ExitFigures['state'];

export function newExit(plan: Owner, at: Position, zoneIds: string[]): Exit {
  return {
    ...keysIn(plan),
    point: {type: 'Point', coordinates: at},
    widthM: 2,
    zoneIds,
    enabled: true,
  };
}

/** People a metre a minute, after the Green Guide. */
export const STEPS_FLOW_RATE = 66;

export const isVehicleGate = ({use}: Exit): boolean => use === 'vehicles';

/** What the plan itself says comes first, since the figures may be old. */
function stateOf(
  exit: Exit,
  {figures, closedInScenario}: Shown<ExitFigures>,
): State {
  if (!exit.enabled || closedInScenario) return 'closed';
  if (isVehicleGate(exit)) return 'vehicles';
  return figures.state === 'fenced-in' ? 'fenced-in' : 'open';
}

/** A gate's line is never farther from its exit, so any other span is from before a move. */
const SPAN_REACH_M = 1.6;
const spans = new WeakMap<Position, Position[]>();

/** The same array from one analysis to the next, so that the map does not draw it again. */
function spanAt(at: Position, span: Position[]): Position[] | undefined {
  if (sameValue(spans.get(at), span)) return spans.get(at);
  const line = tidyLine(span);
  if (line.length < 2 || placeOn(trackOf(line), at).offM > SPAN_REACH_M)
    return undefined;
  spans.set(at, span);
  return span;
}

const VEHICLE_ICON = 'local-shipping';
const marker = (icon: string, symbol: Marker['symbol']): Marker => ({
  icon,
  symbol,
  coarsest: 2.5,
});

const {pass, fail} = VERDICT_COLOURS;
export const EXIT_LOOKS: Record<State, Look> = {
  open: pointLook('openExit', m.one, pass, marker('logout', 'disc')),
  closed: pointLook(
    'closedExit',
    m.closed,
    PAPER.quiet,
    marker('block', 'ring'),
  ),
  'fenced-in': pointLook(
    'fencedInExit',
    m.fencedIn,
    fail,
    marker('lock', 'ring'),
  ),
  // In the blue of the EMS corridors that it serves.
  vehicles: pointLook(
    'vehicleGate',
    m.vehicleGate,
    PAPER.blue,
    marker(VEHICLE_ICON, 'square'),
  ),
};

export const exits: ObjectKind<Exit, ExitFigures> = {
  schema,
  since: 1,
  create: (plan, {coordinates}) => newExit(plan, coordinates, []),
  zoneLinks: {
    of: ({zoneIds}) => zoneIds,
    set: (exit, zoneIds) => ({...exit, zoneIds}),
  },

  footprint: ({point: {coordinates: at}, widthM}, _, figures) => ({
    form: 'disc',
    at,
    widthM,
    span: figures?.span && spanAt(at, figures.span),
  }),
  traits: () => NO_TRAITS,

  layer: 'exits',
  look: (exit, shown) => EXIT_LOOKS[stateOf(exit, shown)],
  captions(exit, shown, title, format) {
    const state = stateOf(exit, shown);
    // A vehicle gate's default name already says what it is.
    const isPlain = state === 'open' || (state === 'vehicles' && !exit.name);
    const {narrowedBy, widthM} = shown.figures;
    const [usable, typed] = [widthM, exit.widthM].map(one => format.width(one));
    const width =
      narrowedBy && usable !== typed
        ? format.intl.formatMessage(m.partOf, {usable, typed})
        : typed;
    const detail = isPlain
      ? width
      : format.intl.formatMessage(exitStateWords[state]);
    return [{title, detail}];
  },
  icon: exit => (isVehicleGate(exit) ? VEHICLE_ICON : 'directions-run'),
  facts(exit, format) {
    const {formatMessage} = format.intl;
    return [
      wideFact(format, exit.widthM),
      isVehicleGate(exit)
        ? formatMessage(exitStateWords.vehicles)
        : formatMessage(m.zones, {count: exit.zoneIds.length}),
      ...(exit.enabled ? [] : [formatMessage(m.off)]),
    ];
  },

  words: m,
  noun: exit => (isVehicleGate(exit) ? m.vehicleGate : m.one),
  keyLetter: 'E',

  gis: {
    object: 'exit',
    shapeType: 'Point',
    columns: {
      widthM: 'number',
      enabled: 'boolean',
      zoneIds: 'list',
      use: 'word',
      flowRatePpmPerM: 'number',
    },
    results: ({state}) => ({state}),
  },
};
