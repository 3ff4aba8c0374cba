import {memo, useEffect, useState, type ReactElement} from 'react';
import {UrlTile} from 'react-native-maps';

import {useOnline} from '../../../device/network/useOnline';
import {gridTileUri} from '../../../device/tiles/gridTile';
import {
  pruneTileCache,
  TILE_MAX_AGE_S,
  tileCachePath,
} from '../../../device/tiles/tileCache';
import {MAX_ZOOM} from '../viewport';
import {LAST_TILE_ZOOM, type Basemap} from './adapter';

let pruning: Promise<void> | undefined;

/** The grey grid, then each server's tiles, all below zIndex 0 and so the plan. */
export const NativeTiles = memo(function NativeTiles({
  tiles,
}: Pick<Basemap, 'tiles'>): ReactElement {
  const online = useOnline();
  const [grid] = useState(gridTileUri);
  useEffect(() => {
    // Once a launch. A cache that cannot be pruned still works.
    pruning ??= pruneTileCache().catch(() => {});
  }, []);

  return (
    <>
      {grid && (
        <UrlTile
          urlTemplate={grid}
          maximumZ={MAX_ZOOM}
          zIndex={-1 - tiles.length}
          shouldReplaceMapContent
        />
      )}
      {tiles.map(({url, opacity}, index) => (
        <UrlTile
          key={index}
          urlTemplate={url}
          opacity={opacity}
          zIndex={index - tiles.length}
          maximumNativeZ={LAST_TILE_ZOOM}
          maximumZ={MAX_ZOOM}
          shouldReplaceMapContent
          tileCachePath={tileCachePath(url)}
          tileCacheMaxAge={TILE_MAX_AGE_S}
          offlineMode={!online}
        />
      ))}
    </>
  );
});
