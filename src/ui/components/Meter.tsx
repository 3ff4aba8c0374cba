import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';

import {sumOf} from '../../core/lists';
import {colours} from '../theme';

type Props = {
  /** Laid end to end. */
  parts: {value: number; colour: string}[];
  /** Marked with a tick. */
  limit: number;
  /** The value at the right edge. */
  scale: number;
};

const HEIGHT = 18;
const BAR = {y: 4, height: 10};

/** A bar against a limit. Its figures are always given in words beside it. */
export function Meter({parts, limit, scale}: Props): ReactElement {
  const across = (value: number): string =>
    `${scale > 0 ? Math.min(100, (100 * value) / scale) : 0}%`;
  const ends = parts.map((_, last) =>
    sumOf(parts.slice(0, last + 1), part => part.value),
  );
  const tick = across(limit);
  return (
    <View aria-hidden style={styles.meter}>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR} width="100%" rx={3} fill={colours.track} />
        {parts
          .map(({colour}, i) => (
            <Rect
              key={i}
              {...BAR}
              width={across(ends[i]!)}
              rx={3}
              fill={colour}
            />
          ))
          .reverse()}
        <Line
          x1={tick}
          x2={tick}
          y2={HEIGHT}
          stroke={colours.ground}
          strokeWidth={5}
        />
        <Line
          x1={tick}
          x2={tick}
          y2={HEIGHT}
          stroke={colours.text}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({meter: {height: HEIGHT}});
