import type {MessageDescriptor} from '@formatjs/intl';

import {PAPER} from '../text/colours';

/** From the lowest drawn to the highest, which a tap finds first. */
export const LAYERS = [
  'ground',
  'built',
  'lanes',
  'fences',
  'points',
  'exits',
] as const;
export type Layer = (typeof LAYERS)[number];

/** As on a plan, at the heat map's full strength, or clear enough to drag. */
export type Emphasis = 'plan' | 'heat' | 'moving';

/** Widths and dashes are in a screen's pixels. */
export type Stroke = {stroke?: string; strokeWidth?: number; dash?: number[]};
export type Paint = Stroke & {fill?: string};

/** Marks a place at any scale: an icon on the map, a symbol on paper. */
export type Marker = {
  icon: string;
  symbol: 'disc' | 'ring' | 'square' | 'diamond';
  /** Metres to a pixel, past which it would bury the plan. */
  coarsest: number;
};

/** How something is drawn: on the map, on the site plan, in its legend and in KML. */
export type Look = {
  /** Unique among all looks. */
  key: string;
  legend: MessageDescriptor;
  /** As #RRGGBB, for a marker and wherever there is room for only one colour. */
  colour: string;
  /** Of the ground that it covers. */
  area: Paint;
  /** Along a strip's middle or an area's edge. A phone's map dashes only these. */
  line?: Stroke;
  marker?: Marker;
  /** Within a layer, a higher rank lies on top. 0 unless given. */
  rank?: number;
};

/** An icon, a title, a second line, or any of them. */
export type Caption = {
  icon?: string;
  title?: string;
  detail?: string;
  /** Cuts a long title short, at about the width of a density. */
  narrow?: boolean;
  /** On a white plate unless given. */
  tone?: 'alert' | 'quiet' | 'bare';
};

export const SHORT_DASH = [4, 4];
export const LONG_DASH = [10, 7];

/** `share` of a #RRGGBB colour and the rest white (black, below 0). */
export function blend(
  colour: string,
  share: number,
  alpha: number = 1,
): string {
  const channels = [1, 3, 5].map(at => {
    const value = parseInt(colour.slice(at, at + 2), 16);
    return Math.round(share < 0 ? value * -share : 255 + (value - 255) * share);
  });
  return `rgba(${channels.join(',')},${alpha})`;
}

/** A disc or a bar of its true width, under its marker. */
export const pointLook = (
  key: string,
  legend: MessageDescriptor,
  colour: string,
  marker: Marker,
): Look => ({
  key,
  legend,
  colour,
  area: {fill: blend(colour, 0.3, 0.75), stroke: colour, strokeWidth: 2},
  marker,
});

/** Dark, as walls and stages are. */
export const solid = (fill: string, strokeWidth: number): Paint => ({
  fill,
  stroke: PAPER.text,
  strokeWidth,
});
