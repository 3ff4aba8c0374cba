import type {ReactElement, ReactNode} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {Analysis, Risk} from '../../../core/analysis/results';
import {FAILING_CORRIDOR_LOOK} from '../../../core/objects/corridor';
import {riskWords} from '../../../core/text/words';
import {Text} from '../../components/Text';
import {usePreferences} from '../../contexts/PreferencesContext';
import {useFormatter} from '../../hooks/useFormatter';
import {TagPlate} from '../../map/labels/LabelLayer';
import {CONGESTION_TAG} from '../../map/labels/tags';
import {colours, space} from '../../theme';
import {Hatch} from './GroundMarks';
import {BOTTLENECK_TAG} from './heatMarks';

const m = defineMessages({
  title: {id: 'heatMap.legend', defaultMessage: 'Risk, by {unit}'},
  hint: {id: 'heatMap.hint', defaultMessage: 'Tap a zone for its route'},
  congestion: {
    id: 'heatMap.key.congestion',
    defaultMessage: 'Congestion: flow ÷ capacity',
  },
  bottleneck: {
    id: 'heatMap.key.bottleneck',
    defaultMessage: 'Bottleneck: queue ÷ target time',
  },
  corridor: {id: 'heatMap.key.corridor', defaultMessage: 'Failing corridor'},
  cutOff: {id: 'heatMap.key.cutOff', defaultMessage: 'Cut off from exits'},
});

const RISKS: Risk[] = ['low', 'moderate', 'high', 'critical'];

function Key({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.key}>
      {children}
      <Small>{label}</Small>
    </View>
  );
}

function Small({children}: {children: string}): ReactElement {
  return (
    <Text variant="note" maxFontSizeMultiplier={1.4} style={styles.small}>
      {children}
    </Text>
  );
}

/** The risk scale, then a key for each kind of mark that the map shows. */
export function Legend({analysis}: {analysis: Analysis | null}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const [low, moderate, high] = usePreferences(
    preferences => preferences.riskThresholds,
  ).map(threshold => format.figure('density', threshold));
  const ranges = {
    low: `< ${low}`,
    moderate: `${low}–${moderate}`,
    high: `${moderate}–${high}`,
    critical: `> ${high}`,
  };

  return (
    <View style={styles.legend} testID="heatMap.legend">
      <View style={styles.heading}>
        <Text variant="label" role="heading" maxFontSizeMultiplier={1.4}>
          {formatMessage(m.title, {unit: format.unit('density')})}
        </Text>
        <Small>{formatMessage(m.hint)}</Small>
      </View>
      <View style={styles.scale}>
        {RISKS.map(risk => (
          <View key={risk} accessible style={styles.step}>
            <Svg width="100%" height={12}>
              <Rect width="100%" height={8} rx={4} fill={colours.risk[risk]} />
            </Svg>
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {formatMessage(riskWords[risk])}
            </Text>
            <Small>{ranges[risk]}</Small>
          </View>
        ))}
      </View>
      {analysis && (
        <View style={styles.keys}>
          {analysis.congestionPoints.length > 0 && (
            <Key label={formatMessage(m.congestion)}>
              <TagPlate {...CONGESTION_TAG} />
            </Key>
          )}
          {analysis.bottlenecks.length > 0 && (
            <Key label={formatMessage(m.bottleneck)}>
              <TagPlate {...BOTTLENECK_TAG} />
            </Key>
          )}
          {analysis.corridors.some(corridor => !corridor.passes) && (
            <Key label={formatMessage(m.corridor)}>
              <Svg width={22} height={22}>
                <Rect
                  x={1}
                  y={7}
                  width={20}
                  height={8}
                  {...FAILING_CORRIDOR_LOOK.area}
                />
              </Svg>
            </Key>
          )}
          {analysis.zones.some(zone => zone.cutOffGround.length > 0) && (
            <Key label={formatMessage(m.cutOff)}>
              <Svg width={22} height={22}>
                <Hatch id="cut-off-key" />
                <Rect
                  x={2}
                  y={2}
                  width={18}
                  height={18}
                  rx={4}
                  fill="url(#cut-off-key)"
                  stroke={colours.text}
                />
              </Svg>
            </Key>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {gap: space.s},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  scale: {flexDirection: 'row', gap: space.xs},
  step: {flex: 1},
  keys: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, rowGap: 2},
  key: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  small: {flexShrink: 1, fontSize: 13},
});
