import type {Risk} from '../../../analysis/results';
import {PAPER, RISK_COLOURS, VERDICT_COLOURS} from '../../../text/colours';
import type {Mark} from '../model';

type Ink = Mark['attributes'];

const {fail, pass} = VERDICT_COLOURS;
const line = (stroke: string): Ink => ({fill: 'none', stroke});
const dot = (fill: string): Ink => ({
  fill,
  stroke: PAPER.ground,
  strokeWidth: 1,
});

export const zoneInk = (risk: Risk): Ink => ({
  fill: RISK_COLOURS[risk],
  fillOpacity: risk === 'critical' ? 0.55 : 0.3,
  fillRule: 'evenodd',
  stroke: RISK_COLOURS[risk],
  strokeWidth: 0.8,
});

/** How each thing is drawn, on the plan and in its legend. */
export const INKS = {
  stage: {
    ...zoneInk('low'),
    fill: PAPER.hairline,
    fillOpacity: 1,
    stroke: PAPER.quiet,
  },
  cutOff: {
    fill: PAPER.text,
    fillOpacity: 0.4,
    fillRule: 'evenodd',
    stroke: fail,
    strokeDasharray: '3 2',
  },
  barrier: line(PAPER.text),
  openBarrier: {...line(PAPER.quiet), strokeDasharray: '3 2'},
  ems: {...line(PAPER.blue), strokeOpacity: 0.5},
  egress: {...line(PAPER.darkBlue), strokeOpacity: 0.35},
  failingCorridor: {...line(fail), strokeOpacity: 0.75},
  exit: dot(pass),
  closedExit: {...dot(PAPER.ground), stroke: PAPER.quiet, strokeWidth: 1.5},
  point: dot(PAPER.darkBlue),
  flaggedPoint: dot(fail),
  bottleneck: {...line(fail), strokeWidth: 1.6},
} satisfies Record<string, Ink>;

export type InkName = keyof typeof INKS;

/** Two decimals of a unit are finer than any printer. */
export const rounded = (value: number): number => Math.round(value * 100) / 100;

export const pathMark = (d: string, ink: Ink): Mark => ({
  tag: 'path',
  attributes: {d, ...ink},
});

export const circleMark = (
  x: number,
  y: number,
  r: number,
  ink: Ink,
): Mark => ({
  tag: 'circle',
  attributes: {cx: rounded(x), cy: rounded(y), r, ...ink},
});

export const FONT_SIZE = 10;

export const textMark = (
  x: number,
  y: number,
  text: string,
  ink: Ink = {},
): Mark => ({
  tag: 'text',
  text,
  attributes: {
    x: rounded(x),
    y: rounded(y),
    fontSize: FONT_SIZE,
    textAnchor: 'middle',
    fill: PAPER.text,
    ...ink,
  },
});
