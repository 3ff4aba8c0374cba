import type {Risk} from '../../core/analysis/results';
import {colours} from '../theme';
import type {MapShape} from './types';

export type AreaLook = Pick<MapShape, 'stroke' | 'strokeWidth' | 'dash'> & {
  fill?: string;
};

/** `share` of a #RRGGBB colour and the rest white (black, below 0). */
function blend(colour: string, share: number, alpha: number = 1): string {
  const channels = [1, 3, 5].map(at => {
    const value = parseInt(colour.slice(at, at + 2), 16);
    return Math.round(share < 0 ? value * -share : 255 + (value - 255) * share);
  });
  return `rgba(${channels.join(',')},${alpha})`;
}

/**
 * Tints are mostly opaque, so that a zone inside another, or on a green park,
 * keeps its own colour. One being dragged is clear enough to see through.
 */
const ZONE_FILLS = {
  plan: (colour: string) => blend(colour, 0.45, 0.74),
  heat: (colour: string) => blend(colour, 1, 0.88),
  moving: (colour: string) => blend(colour, 1, 0.33),
};
export type Emphasis = keyof typeof ZONE_FILLS;

export const zoneLook = (risk: Risk, emphasis: Emphasis): AreaLook => ({
  fill: ZONE_FILLS[emphasis](colours.risk[risk]),
  stroke: blend(colours.risk[risk], -0.78),
  strokeWidth: 1.5,
});

const SHORT_DASH = [4, 4];
const LONG_DASH = [10, 7];

const lane = (
  colour: string,
  share: number,
): {strip: AreaLook; line: AreaLook} => ({
  strip: {
    fill: blend(colour, share, 0.88),
    stroke: colour,
    strokeWidth: share > 0.5 ? 3 : 1,
  },
  line: {
    stroke: share > 0.5 ? colours.ground : colour,
    strokeWidth: 1.25,
    dash: LONG_DASH,
  },
});

const disc = (colour: string): AreaLook => ({
  fill: blend(colour, 0.3, 0.75),
  stroke: colour,
  strokeWidth: 2,
});

/** Every strip and disc has a stroke, which keeps it in sight from afar. */
export const looks = {
  stage: {
    fill: blend(colours.quiet, 1, 0.9),
    stroke: colours.text,
    strokeWidth: 1.5,
  },
  barrier: {fill: colours.text, stroke: colours.text, strokeWidth: 1.25},
  passable: {
    strip: {fill: blend(colours.quiet, 0.3, 0.8)},
    line: {stroke: colours.text, strokeWidth: 1.5, dash: SHORT_DASH},
  },
  ems: lane(colours.blue, 0.16),
  egress: lane(colours.pass, 0.05),
  failing: lane(colours.danger, 1),
  openExit: disc(colours.pass),
  closedExit: disc(colours.quiet),
  fencedInExit: disc(colours.danger),
  congestionPoint: disc(colours.darkBlue),
  casing: {stroke: colours.ground, strokeWidth: 6},
  selected: {stroke: colours.blue, strokeWidth: 3},
  linked: {stroke: colours.blue, strokeWidth: 3, dash: LONG_DASH},
  grid: {
    ground: blend(colours.hairline, 0.36),
    minor: blend(colours.hairline, 0.62),
    major: colours.hairline,
  },
  plate: blend(colours.ground, 1, 0.9),
} satisfies Record<
  string,
  AreaLook | Record<string, AreaLook | string> | string
>;
