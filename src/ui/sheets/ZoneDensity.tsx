import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ZoneCapacity} from '../../core/analysis/results';
import {terms} from '../../core/text/words';
import {Text} from '../components/Text';
import {usePreferences} from '../contexts/PreferencesContext';
import {useFormatter} from '../hooks/useFormatter';
import {sizes, space} from '../theme';

/** Set beside the Population field, and level with it. */
export function ZoneDensity({zone}: {zone: ZoneCapacity}): ReactElement {
  const format = useFormatter();
  const thresholds = usePreferences(state => state.riskThresholds);
  const limit = nearest(zone.density, [...thresholds, zone.maxDensity]);
  return (
    <View accessible testID="zone-density" style={styles.density}>
      <Text variant="note">{format.intl.formatMessage(terms.density)}</Text>
      <View style={styles.figure}>
        <Text variant="heading">
          {format.figure('density', zone.density, {limit})}{' '}
          <Text variant="note">{format.unit('density')}</Text>
        </Text>
      </View>
    </View>
  );
}

/** The threshold that rounding could carry this density across. */
function nearest(density: number | null, thresholds: number[]): number {
  const gap = (threshold: number): number =>
    Math.abs(threshold - (density ?? 0));
  return thresholds.reduce((a, b) => (gap(b) < gap(a) ? b : a));
}

const styles = StyleSheet.create({
  density: {gap: space.xs},
  figure: {minHeight: sizes.touch, justifyContent: 'center'},
});
