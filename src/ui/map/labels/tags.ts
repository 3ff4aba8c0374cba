import type {ExitFigures} from '../../../core/analysis/results';
import {colours} from '../../theme';
import {looks} from '../palette';
import type {Tag} from './placeLabels';

export const PLATE = {fill: looks.plate, ink: colours.text};
export const BARE = {fill: 'transparent', ink: colours.text};
const solid = (fill: string): Tag => ({fill, ink: colours.ground});
export const ALERT = solid(colours.danger);

export const EXIT_TAGS: Record<ExitFigures['state'], Tag> = {
  open: {icon: 'logout', ...solid(colours.pass)},
  closed: {icon: 'block', ...solid(colours.quiet)},
  'fenced-in': {icon: 'lock', ...ALERT},
};
export const CONGESTION_TAG: Tag = {
  icon: 'compress',
  ...solid(colours.darkBlue),
};

export const STAGE_TAG: Tag = {icon: 'theater-comedy', ...solid(colours.quiet)};
