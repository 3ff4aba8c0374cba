import {defineMessages} from '@formatjs/intl';

import type {Risk} from '../../../analysis/results';
import type {TextIntl} from '../../../text/formatter';
import {objectWords, verdictWords, zoneTypeWords} from '../../../text/words';
import type {Drawing, Mark} from '../model';
import {circleMark, INKS, pathMark, zoneInk, type InkName} from './inks';

const risks = defineMessages({
  low: {id: 'legend.report.low', defaultMessage: 'Low risk'},
  moderate: {id: 'legend.report.moderate', defaultMessage: 'Moderate risk'},
  high: {id: 'legend.report.high', defaultMessage: 'High risk'},
  critical: {id: 'legend.report.critical', defaultMessage: 'Critical risk'},
});

const m = defineMessages({
  openBarrier: {
    id: 'legend.report.openBarrier',
    defaultMessage: 'Barrier that does not block flow',
  },
  ems: {id: 'legend.report.ems', defaultMessage: 'EMS corridor'},
  egress: {id: 'legend.report.egress', defaultMessage: 'Egress corridor'},
  failingCorridor: {
    id: 'legend.report.failingCorridor',
    defaultMessage: 'Failing corridor',
  },
  closedExit: {
    id: 'legend.report.closedExit',
    defaultMessage: 'Closed or fenced-in exit',
  },
  flaggedPoint: {
    id: 'legend.report.flaggedPoint',
    defaultMessage: 'Flagged congestion point',
  },
  bottleneck: {
    id: 'legend.report.bottleneck',
    defaultMessage: 'Failing bottleneck',
  },
});

type Ink = Mark['attributes'];
const patch = (ink: Ink): Mark => pathMark('M1 2h16v10h-16z', ink);
const line =
  (strokeWidth: number) =>
  (ink: Ink): Mark =>
    pathMark('M0 7h18', {...ink, strokeWidth});
const dot = (ink: Ink): Mark => circleMark(9, 7, 5, ink);

const ENTRIES = [
  ['stage', zoneTypeWords.stage, patch],
  ['cutOff', verdictWords['cut-off'], patch],
  ['barrier', objectWords.barriers, line(2)],
  ['openBarrier', m.openBarrier, line(2)],
  ['ems', m.ems, line(6)],
  ['egress', m.egress, line(6)],
  ['failingCorridor', m.failingCorridor, line(6)],
  ['exit', objectWords.exits, dot],
  ['closedExit', m.closedExit, dot],
  ['point', objectWords.congestionPoints, dot],
  ['flaggedPoint', m.flaggedPoint, dot],
  ['bottleneck', m.bottleneck, dot],
] as const;

/** A swatch for each risk, and for whatever else the plan shows. */
export function legend(intl: TextIntl, used: Set<InkName>): Drawing[] {
  const swatch = (description: string, mark: Mark): Drawing => ({
    width: 18,
    height: 14,
    description,
    marks: [mark],
  });
  return [
    ...(Object.keys(risks) as Risk[]).map(risk =>
      swatch(intl.formatMessage(risks[risk]), patch(zoneInk(risk))),
    ),
    ...ENTRIES.filter(([name]) => used.has(name)).map(([name, words, draw]) =>
      swatch(intl.formatMessage(words), draw(INKS[name])),
    ),
  ];
}
