import {CONGESTION_LOOK} from '../../../core/objects/congestionPoint';
import type {Caption, Look} from '../../../core/objects/look';
import type {IconName} from '../../components/Icon';
import {colours} from '../../theme';
import {looks} from '../palette';
import type {Tag} from '../types';

const solid = (fill: string): Tag => ({fill, ink: colours.ground});
export const ALERT = solid(colours.danger);

const TONES: Record<NonNullable<Caption['tone']> | 'plate', Tag> = {
  plate: {fill: looks.plate, ink: colours.text},
  bare: {ink: colours.text},
  quiet: solid(colours.quiet),
  alert: ALERT,
};

export const captionTag = ({tone, icon, ...words}: Caption): Tag => ({
  ...words,
  icon: icon as IconName | undefined,
  ...TONES[tone ?? 'plate'],
});

export const markerTag = ({marker, colour}: Look): Tag => ({
  icon: marker?.icon as IconName | undefined,
  ...solid(colour),
});

export const CONGESTION_TAG = markerTag(CONGESTION_LOOK);

/** A failing zone's label, from its fullest wording to a bare warning. */
export const failingTags = ({title, detail}: Tag, reason: string): Tag[] =>
  [
    {title, detail, note: reason},
    {title: reason, detail},
    {title: reason},
    {icon: 'priority-high' as const},
  ].map(words => ({...words, ...ALERT}));
