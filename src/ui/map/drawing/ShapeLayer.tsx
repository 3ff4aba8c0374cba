import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {MapShape} from '../types';
import {useViewport} from '../ViewportContext';
import {svgPaths} from './svgPaths';

type Props = {
  shapes: MapShape[];
  testID?: string;
  /** Definitions that fills refer to. */
  children?: ReactNode;
};

/** Draws the shapes that are in view, the first lowest. */
export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  testID,
  children,
}: Props): ReactElement | null {
  const view = useViewport();
  if (shapes.length === 0) return null;
  return (
    <Svg
      width={view.width}
      height={view.height}
      style={styles.layer}
      testID={testID}>
      {children}
      {svgPaths(shapes, view).map(({look, d}) => (
        <Path
          key={look.key}
          d={d}
          fill={(look.kind === 'area' && look.fill) || 'none'}
          stroke={look.stroke}
          strokeWidth={look.strokeWidth}
          strokeDasharray={look.dash}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
