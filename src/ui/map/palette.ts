import {blend, LONG_DASH} from '../../core/objects/look';
import {colours} from '../theme';

/** What the map draws besides the plan's objects, which bring their own looks. */
export const looks = {
  casing: {stroke: colours.ground, strokeWidth: 6},
  selected: {stroke: colours.blue, strokeWidth: 3},
  linked: {stroke: colours.blue, strokeWidth: 3, dash: LONG_DASH},
  failing: {stroke: colours.danger, strokeWidth: 3.5, dash: LONG_DASH},
  grid: {
    ground: blend(colours.hairline, 0.36),
    minor: blend(colours.hairline, 0.62),
    major: colours.hairline,
  },
  plate: blend(colours.ground, 1, 0.9),
};
