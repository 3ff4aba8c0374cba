import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {Risk} from '../../../core/analysis/results';
import {riskWords} from '../../../core/text/words';
import {Text} from '../../components/Text';
import {usePreferences} from '../../contexts/PreferencesContext';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {colours, space} from '../../theme';
import type {ShadedBand} from './useReachBands';

const m = defineMessages({
  risk: {id: 'heatMap.legend', defaultMessage: 'Risk, by {unit}'},
  hint: {id: 'heatMap.hint', defaultMessage: 'Tap a zone for its route'},
  reach: {
    id: 'heatMap.reachLegend',
    defaultMessage: 'Walk to an EMS corridor, in {unit}',
  },
  limit: {
    id: 'heatMap.reachLimit',
    description: 'The farthest that a stage or stall may be from a corridor',
    defaultMessage: 'Reach {limit}',
  },
  beyond: {
    id: 'heatMap.reachBeyond',
    description: 'Farther from an EMS corridor than the standard’s reach',
    defaultMessage: 'Beyond',
  },
  shading: {id: 'heatMap.reachShading', defaultMessage: 'Measuring…'},
});

const RISKS: Risk[] = ['low', 'moderate', 'high', 'critical'];

export function Small({children}: {children: string}): ReactElement {
  return (
    <Text variant="note" maxFontSizeMultiplier={1.4} style={styles.small}>
      {children}
    </Text>
  );
}

type Props = {
  title: string;
  aside: string;
  steps: {colour: string; name: string; note: string}[];
};

function Scale({title, aside, steps}: Props): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Text variant="label" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Small>{aside}</Small>
      </View>
      <View style={styles.scale}>
        {steps.map(({colour, name, note}) => (
          <View key={name} accessible style={styles.step}>
            <Svg width="100%" height={12}>
              <Rect width="100%" height={8} rx={4} fill={colour} />
            </Svg>
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
            <Small>{note}</Small>
          </View>
        ))}
      </View>
    </>
  );
}

export function RiskScale(): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const [low, moderate, high] = usePreferences(
    preferences => preferences.riskThresholds,
  ).map(threshold => format.figure('density', threshold));
  const [sparser, denser] = format.units === 'metric' ? ['<', '>'] : ['>', '<'];
  const ranges = {
    low: `${sparser} ${low}`,
    moderate: `${low}–${moderate}`,
    high: `${moderate}–${high}`,
    critical: `${denser} ${high}`,
  };
  return (
    <Scale
      title={formatMessage(m.risk, {unit: format.unit('density')})}
      aside={formatMessage(m.hint)}
      steps={RISKS.map(risk => ({
        colour: colours.risk[risk],
        name: formatMessage(riskWords[risk]),
        note: ranges[risk],
      }))}
    />
  );
}

export function ReachScale({bands}: {bands?: ShadedBand[]}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const reachM = useProject(({plan}) => plan.standard.maxEmsReachM);
  const figure = (walkM: number): string => format.figure('distance', walkM);
  return (
    <Scale
      title={formatMessage(m.reach, {unit: format.unit('distance')})}
      aside={formatMessage(bands ? m.limit : m.shading, {
        limit: format.limit('distance', reachM),
      })}
      steps={(bands ?? []).map(({colour, fromM, toM, isBeyond}) => ({
        colour,
        name:
          toM === null
            ? `> ${figure(fromM)}`
            : `${figure(fromM)}–${figure(toM)}`,
        note: isBeyond ? formatMessage(m.beyond) : '',
      }))}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  scale: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  // A browser can enlarge text without telling us. Widen the step, and break no word.
  step: {flex: 1, ...Platform.select({web: {minWidth: 'auto'} as const})},
  small: {flexShrink: 1, fontSize: 13},
});
