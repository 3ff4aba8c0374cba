import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {colours} from '../../../theme';

// Open in the middle, so that what it is aimed at stays in sight.
const ARMS = 'M24 3v15M24 30v15M3 24h15M30 24h15M24 24h.01';

export const Crosshair = memo(function Crosshair(): ReactElement {
  return (
    <Svg width={48} height={48} strokeLinecap="round" testID="editor.crosshair">
      <Path d={ARMS} stroke={colours.ground} strokeWidth={5.5} />
      <Path d={ARMS} stroke={colours.text} strokeWidth={2.5} />
    </Svg>
  );
});
