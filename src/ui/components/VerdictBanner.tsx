import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useProject} from '../contexts/ProjectContext';
import {colours, radius, space} from '../theme';
import {Badge, type BadgeVerdict} from './Badge';
import {ScenarioChip} from './ScenarioChip';
import {Text} from './Text';

const FILLS: Partial<Record<BadgeVerdict, string>> = {
  pass: colours.palePass,
  fail: colours.paleDanger,
};

type Props = {
  label: string;
  verdict: BadgeVerdict;
  conditions?: number;
  children: ReactNode;
  testID: string;
};

/** Heads a screen with its verdict, and the scenario where there is a choice. */
export function VerdictBanner({
  label,
  verdict,
  conditions,
  children,
  testID,
}: Props): ReactElement {
  const hasVariants = useProject(({plan}) => plan.scenarios.length > 1);
  return (
    <View style={styles.head}>
      {hasVariants && <ScenarioChip floating={false} />}
      <View
        testID={testID}
        style={[
          styles.banner,
          {backgroundColor: FILLS[verdict] ?? colours.wash},
        ]}>
        <View style={styles.top} aria-live="polite">
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Badge verdict={verdict} conditions={conditions} />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {paddingHorizontal: space.page, paddingTop: space.l, gap: space.m},
  banner: {padding: space.l, gap: space.xs, borderRadius: radius.sheet},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  label: {flexGrow: 1, flexShrink: 1},
});
