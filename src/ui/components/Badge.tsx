import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Risk} from '../../core/analysis/results';
import {describeVerdict} from '../../core/text/describeFinding';
import type {TextIntl} from '../../core/text/formatter';
import {riskWords, verdictWords} from '../../core/text/words';
import {colours, radius, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export type BadgeVerdict = keyof typeof verdictWords;
export type AnalysisStatus = 'current' | 'stale' | 'failed';

/** The verdict to show: an analysis that is old or failed has none. */
export function verdictToShow<Known extends BadgeVerdict>(
  status: AnalysisStatus,
  verdict: Known | undefined,
): Known | 'stale' | 'failed' {
  return status === 'current' ? (verdict ?? 'stale') : status;
}

export const verdictWord = (
  intl: TextIntl,
  verdict: BadgeVerdict,
  conditions: number = 0,
): string =>
  verdict === 'pass'
    ? describeVerdict(intl, verdict, conditions)
    : intl.formatMessage(verdictWords[verdict]);

type Look = {fill: string; ink: string; icon?: IconName};

const FAIL: Look = {fill: colours.danger, ink: colours.ground, icon: 'close'};
const PLAIN: Look = {fill: colours.wash, ink: colours.quiet};

const LOOKS: Record<Risk | BadgeVerdict, Look> = {
  // Solid green is kept for a pass, which a low density is not.
  low: {fill: colours.palePass, ink: colours.pass},
  moderate: {fill: colours.risk.moderate, ink: colours.text},
  high: {fill: colours.risk.high, ink: colours.text},
  critical: {fill: colours.risk.critical, ink: colours.ground},
  pass: {fill: colours.pass, ink: colours.ground, icon: 'check'},
  fail: FAIL,
  'no-exit': FAIL,
  'cut-off': FAIL,
  empty: PLAIN,
  stale: PLAIN,
  failed: {fill: colours.paleWarning, ink: colours.text},
};

type Props = ({risk: Risk} | {verdict: BadgeVerdict}) & {
  /** Of the plan's own verdict, which is never shown without them. */
  conditions?: number;
  /** In place of the usual word. */
  label?: string;
  /** For a bar over the map, which has little room to grow. */
  small?: boolean;
  testID?: string;
};

/** A risk or a verdict, as a word on its colour. */
export const Badge = memo(function Badge(props: Props): ReactElement {
  const intl = useIntl();
  const kind = 'risk' in props ? props.risk : props.verdict;
  const {fill, ink, icon} = LOOKS[kind];
  const word =
    'risk' in props
      ? intl.formatMessage(riskWords[props.risk])
      : verdictWord(intl, props.verdict, props.conditions);
  return (
    <View
      style={[
        styles.badge,
        props.small && styles.small,
        {backgroundColor: fill},
      ]}
      testID={props.testID}>
      {kind === 'stale' && (
        <ActivityIndicator aria-hidden color={ink} style={styles.spinner} />
      )}
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text
        variant="label"
        colour={ink}
        maxFontSizeMultiplier={props.small ? 1.3 : 1.6}
        style={styles.word}>
        {props.label ?? word}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  small: {gap: 2, paddingLeft: 6, paddingRight: space.s, paddingVertical: 1},
  spinner: {width: 16, height: 16, transform: [{scale: 0.7}]},
  word: {flexShrink: 1},
});
