import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {MapShape} from '../types';
import {useViewport} from '../ViewportContext';
import {canvasFor} from './canvas';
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
  const canvas = canvasFor(shapes, view);
  if (!canvas) return null;
  const {left, top, width, height} = canvas;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.layer, {left, top}]}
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
  layer: {position: 'absolute', pointerEvents: 'none'},
});
