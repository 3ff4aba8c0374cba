import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {usePreferences} from '../../contexts/PreferencesContext';
import {looks} from '../palette';
import {scaleFor} from '../scale';
import {metresPerPixelAt, northing, worldPixels} from '../viewport';
import {useViewport} from '../ViewportContext';

/** The grey ground under the tiles. A large square is as long as the scale bar. */
export const Grid = memo(function Grid(): ReactElement {
  const {centre, zoom, width, height} = useViewport();
  const units = usePreferences(preferences => preferences.units);
  // A rounded latitude keeps the lines on the same ground as the map pans.
  const {pixels, parts} = scaleFor(
    metresPerPixelAt(Math.round(centre[1] * 5) / 5, zoom),
    units,
  );
  const left = (centre[0] / 360) * worldPixels(zoom) - width / 2;
  const top = -northing(centre[1]) * worldPixels(zoom) - height / 2;

  function lines(step: number): string {
    let d = '';
    for (let x = Math.ceil(left / step) * step - left; x < width; x += step) {
      d += `M${Math.floor(x) + 0.5} 0V${height}`;
    }
    for (let y = Math.ceil(top / step) * step - top; y < height; y += step) {
      d += `M0 ${Math.floor(y) + 0.5}H${width}`;
    }
    return d;
  }

  return (
    <Svg width={width} height={height} testID="map.grid">
      <Path d={lines(pixels / parts)} stroke={looks.grid.minor} />
      <Path d={lines(pixels)} stroke={looks.grid.major} />
    </Svg>
  );
});
