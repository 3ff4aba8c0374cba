import {useCallback} from 'react';

import type {Box} from '../../../../core/geometry/planar';
import {useIsWide} from '../../../hooks/useIsWide';
import {sizes, space} from '../../../theme';

const PITCH = sizes.touch + space.s;
const EDIT_BUTTONS = 3;

/** What `MapButtons` take up in a column of this height, which they may run over. */
export function mapButtonsSize(
  isWide: boolean,
  columnHeight: number,
): {width: number; height: number} {
  const count = isWide ? 5 : 3;
  const rows = Math.max(1, Math.floor((columnHeight + space.s) / PITCH));
  return {
    width: space.m + Math.ceil(count / rows) * PITCH,
    height: space.m + Math.min(count, rows) * PITCH,
  };
}

/** Where `EditButtons` and `MapButtons` lie, in the right-hand corners of the open map. */
export function useButtonBoxes(hasSheet: boolean): (open: Box) => Box[] {
  const isWide = useIsWide();
  return useCallback(
    open => {
      const foot = {
        ...open,
        minX: open.maxX - space.m - EDIT_BUTTONS * sizes.touch,
        minY: open.maxY - space.m - sizes.touch,
      };
      if (hasSheet && !isWide) return [foot];
      const column = mapButtonsSize(isWide, foot.minY - open.minY - space.m);
      return [
        foot,
        {
          ...open,
          minX: open.maxX - column.width,
          maxY: open.minY + column.height,
        },
      ];
    },
    [hasSheet, isWide],
  );
}
