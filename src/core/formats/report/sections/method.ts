import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {ReportSource, Section} from '../model';

const m = defineMessages({
  method: {id: 'report.method', defaultMessage: 'Method'},
  leftOut: {id: 'report.leftOut', defaultMessage: 'What the model leaves out'},
  leftOutIntro: {
    id: 'report.leftOut.intro',
    defaultMessage:
      'Each of these makes a real evacuation slower than the times given here.',
  },
});

const method = defineMessages({
  area: {
    id: 'report.method.area',
    defaultMessage:
      'Usable area is the area on the WGS84 ellipsoid, less smaller zones, barriers, EMS corridors and typed exclusions, and then less the air derate. No ground is deducted twice.',
  },
  capacity: {
    id: 'report.method.capacity',
    defaultMessage:
      'Safe and maximum capacity are usable area × density, rounded down. A zone policy replaces the standard’s densities. People stand evenly over their zone.',
  },
  walks: {
    id: 'report.method.walks',
    defaultMessage:
      'A walk is the shortest way round stages and barriers that block flow. An opening under {least} counts as closed. Travel distance runs from a zone’s centre to its nearest exit.',
  },
  exits: {
    id: 'report.method.exits',
    defaultMessage:
      'A zone uses only the exits that are linked to it, open and within reach, and that lead out. An exit in a gap is no wider than the gap.',
  },
  tClear: {
    id: 'report.method.tClear',
    defaultMessage:
      'T_clear = population ÷ (exit width × flow rate) + travel distance ÷ walking speed, for each zone as if it were alone.',
  },
  together: {
    id: 'report.method.together',
    defaultMessage:
      '“Everyone leaving” is the time when the whole site leaves at once, well directed, and shares every exit and gap. It is never below T_clear, and it decides the verdict.',
  },
  permitted: {
    id: 'report.method.permitted',
    defaultMessage:
      'Permitted occupancy is the lower of safe capacity and the number that can leave within the target time.',
  },
  checks: {
    id: 'report.method.checks',
    defaultMessage:
      'A congestion point fails when its expected flow is over width × flow rate. A corridor fails when a barrier crosses it, or its width or clear width is under its minimum.',
  },
});

const leftOut = defineMessages({
  reaction: {
    id: 'report.leftOut.reaction',
    defaultMessage: 'Reaction and decision time, before people start to move',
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
    defaultMessage: 'Stairs, slopes and the state of the ground',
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

const NARROWEST_GAP_M = 0.5;

function listOf(
  {format}: ReportSource,
  messages: Record<string, MessageDescriptor>,
): Section['blocks'][number] {
  const values = {least: format.length(NARROWEST_GAP_M)};
  const items = Object.values(messages).map(message => ({
    text: format.intl.formatMessage(message, values),
  }));
  return {kind: 'list', items};
}

export function methodSection(source: ReportSource): Section {
  const title = source.format.intl.formatMessage(m.method);
  return {title, blocks: [listOf(source, method)]};
}

export function leftOutSection(source: ReportSource): Section {
  const {formatMessage} = source.format.intl;
  return {
    title: formatMessage(m.leftOut),
    blocks: [
      {kind: 'text', text: formatMessage(m.leftOutIntro)},
      listOf(source, leftOut),
    ],
  };
}
