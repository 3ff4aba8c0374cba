import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {SEPARATE_M} from '../../../analysis/evacuation/exits';
import {MIN_GAP_M} from '../../../analysis/paths/gaps';
import type {Block, ReportSource, Section} from '../model';

const m = defineMessages({
  method: {id: 'report.method', defaultMessage: 'Method'},
  limits: {id: 'report.limits', defaultMessage: 'Limits of the model'},
  leftOut: {id: 'report.leftOut', defaultMessage: 'What the model leaves out'},
  leftOutIntro: {
    id: 'report.leftOut.intro',
    defaultMessage:
      'Each of these makes a real evacuation slower than the model’s times.',
  },
});

const method = defineMessages({
  area: {
    id: 'report.method.area',
    defaultMessage:
      'Usable area is the area on the WGS84 ellipsoid, less structures, stages, smaller zones, barriers, EMS corridors and typed exclusions, and then less the air derate. No ground is deducted twice.',
  },
  capacity: {
    id: 'report.method.capacity',
    defaultMessage:
      'Safe and maximum capacity are usable area {units, select, imperial {÷ area per person} other {× density}}, rounded down, and no more than a zone’s seats. A zone policy, or a zone’s own safe density, replaces the standard’s. Maximum capacity is no figure to plan for.',
  },
  walks: {
    id: 'report.method.walks',
    defaultMessage:
      'People stand evenly over their zone, and walk round structures, stages and barriers that block flow. An opening under {least} counts as closed. Travel distance runs from a zone’s centre to its nearest exit.',
  },
  exits: {
    id: 'report.method.exits',
    description: 'To lead out is to have a way on to open ground',
    defaultMessage:
      'A zone uses only the exits that are linked to it, open, for the public and within reach, and that lead out. A vehicle gate is no exit. An exit in a gap is no wider than the gap, and width that two exits share counts once.',
  },
  tClear: {
    id: 'report.method.tClear',
    defaultMessage:
      'T_clear = population ÷ (exit width × flow rate) + travel distance ÷ walking speed, for each zone as if it were alone.',
  },
  together: {
    id: 'report.method.together',
    description: 'A narrow place is a line from one obstacle to another',
    defaultMessage:
      'The clearance time, “everyone leaving”, holds that formula on every route and at every narrow place at once. Each route carries a steady flow for the time that is left after its walk, and no exit or narrow place carries more than its width × flow rate. The least time that gets everybody out, plus the start delay, is set against the target.',
  },
  lost: {
    id: 'report.method.lost',
    description: 'Worst exit lost: the site’s time with one exit blocked',
    defaultMessage:
      'Worst exit lost is the longest clearance time with each exit closed in turn. Exits under {apart} apart count as one, here and in the number of exits.',
  },
  permitted: {
    id: 'report.method.permitted',
    defaultMessage:
      'Permitted occupancy raises or lowers the occupied zones in proportion to their people. Each stops where more would fail a check, and empty zones share what is left. A stage keeps its crew. It may err low by {low}.',
  },
  points: {
    id: 'report.method.points',
    description: 'A checkpoint is a ticket check, a search or turnstiles',
    defaultMessage:
      'A congestion point fails when its expected flow is over width × flow rate or, at a checkpoint, over lanes × the rate of a lane. The queue is that excess over the length of the peak. Neither changes the clearance time.',
  },
  corridors: {
    id: 'report.method.corridors',
    description: 'EMS: emergency medical services',
    defaultMessage:
      'A corridor fails when a barrier crosses it, or its width or clear width is under its minimum. An EMS corridor also fails when a bend is too tight for the turning radius, or when a vehicle cannot get to it through open gates and over ground that is free of the public. Turns at junctions are not checked.',
  },
});

const limits = defineMessages({
  error: {
    id: 'report.limits.error',
    defaultMessage:
      'The times come from a model of steady flows, not from a simulation or a drill. Against the model’s exact answer they may err long by {long} and short by {short}.',
  },
  directed: {
    id: 'report.limits.directed',
    description: 'A directed crowd is sent to its exits by stewards',
    defaultMessage:
      'The clearance time supposes a directed crowd, shared among the exits as well as it can be. The nearest-exit time beside it is for a crowd that nobody directs.',
  },
  turns: {
    id: 'report.limits.turns',
    defaultMessage:
      'Where a crowd turns sharply just behind a gap, the nearest-exit time was {from} to {to} short of a simulation. Allow more time at such a place.',
  },
});

const leftOut = defineMessages({
  reaction: {
    id: 'report.leftOut.reaction',
    defaultMessage:
      'Reaction and decision time, before people start to move{hasDelay, select, true {, beyond the start delay of {delay}} other {}}',
  },
  crowd: {
    id: 'report.leftOut.crowd',
    defaultMessage: 'Slower walking in a dense crowd',
  },
  choice: {
    id: 'report.leftOut.choice',
    defaultMessage:
      'People who choose a poor exit, such as the way they came in',
  },
  ground: {
    id: 'report.leftOut.ground',
    defaultMessage:
      'Stairs, slopes and the state of the ground, except through an exit’s own flow rate',
  },
  counterflow: {
    id: 'report.leftOut.counterflow',
    defaultMessage: 'Counterflow, such as responders coming in',
  },
  help: {
    id: 'report.leftOut.help',
    defaultMessage: 'People who need help to leave',
  },
});

/** As shares. docs/method.md says how each was found. */
const ERRS = {long: 0.05, short: 0.02, permittedLow: 0.05};
const SHORT_AT_TURNS = {from: 0.16, to: 0.19};

function listOf(
  {format}: ReportSource,
  messages: Record<string, MessageDescriptor>,
  values: Record<string, string>,
): Block {
  const items = Object.values(messages).map(message => ({
    text: format.intl.formatMessage(message, values),
  }));
  return {kind: 'list', items};
}

export function methodSection(source: ReportSource): Section {
  const {format} = source;
  const values = {
    least: format.length(MIN_GAP_M),
    apart: format.length(SEPARATE_M),
    low: format.percent(ERRS.permittedLow),
    units: format.units,
  };
  return {
    title: format.intl.formatMessage(m.method),
    blocks: [listOf(source, method, values)],
  };
}

/** How far the times can be relied on. */
export function limitsSection(source: ReportSource): Section {
  const {percent, intl} = source.format;
  const values = {
    long: percent(ERRS.long),
    short: percent(ERRS.short),
    from: percent(SHORT_AT_TURNS.from),
    to: percent(SHORT_AT_TURNS.to),
  };
  return {
    title: intl.formatMessage(m.limits),
    blocks: [listOf(source, limits, values)],
  };
}

export function leftOutSection(source: ReportSource): Section {
  const {plan, format} = source;
  const {startDelayMin} = plan.standard;
  const values = {
    hasDelay: String(startDelayMin > 0),
    delay: format.target(startDelayMin),
  };
  return {
    title: format.intl.formatMessage(m.leftOut),
    blocks: [
      {kind: 'text', text: format.intl.formatMessage(m.leftOutIntro)},
      listOf(source, leftOut, values),
    ],
  };
}
