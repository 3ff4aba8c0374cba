import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {CheckedFix} from '../../../core/checks/fixes/findFixes';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsNew} from '../../taps/useIsNew';
import {colours, sizes, space} from '../../theme';

const m = defineMessages({
  searching: {id: 'findings.searching', defaultMessage: 'Trying fixes…'},
  passes: {
    id: 'findings.thenPasses',
    defaultMessage:
      'The plan then passes{count, plural, =0 {} one {, with # condition} other {, with # conditions}}.',
  },
  leaves: {
    id: 'findings.thenLeaves',
    defaultMessage:
      'That leaves {count, plural, =0 {no conditions} one {# condition} other {# conditions}}.',
  },
});

type Props = {
  fixes: CheckedFix[];
  isSearching: boolean;
  isPassing: boolean;
  /** Its first fix is the screen's main action. */
  isMain: boolean;
  onFix: (fix: CheckedFix) => void;
};

function FixRow({
  fix,
  isPassing,
  isMain,
  onFix,
}: Pick<Props, 'isPassing' | 'isMain' | 'onFix'> & {
  fix: CheckedFix;
}): ReactElement {
  const format = useFormatter();
  // It arrives where the next finding was, and it changes the plan.
  const isNew = useIsNew();
  const note = [
    fix.note?.(format),
    fix.verdict === 'pass' &&
      format.intl.formatMessage(isPassing ? m.leaves : m.passes, {
        count: fix.conditions,
      }),
  ].filter(Boolean);
  return (
    <View style={styles.fix}>
      <Button
        testID="fix"
        variant={isMain ? 'filled' : 'outlined'}
        label={fix.label(format)}
        disabled={isNew}
        onPress={() => onFix(fix)}
      />
      {note.length > 0 && (
        <Text variant="note" style={styles.note}>
          {note.join(' ')}
        </Text>
      )}
    </View>
  );
}

export function FixList({
  fixes,
  isSearching,
  isMain,
  ...row
}: Props): ReactElement {
  const {formatMessage} = useFormatter().intl;
  return (
    <View style={styles.fixes}>
      {fixes.map((fix, index) => (
        <FixRow key={index} fix={fix} isMain={isMain && index === 0} {...row} />
      ))}
      {isSearching && (
        <View style={styles.searching} testID="fixes.searching">
          <ActivityIndicator aria-hidden color={colours.blue} />
          <Text variant="note">{formatMessage(m.searching)}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fixes: {gap: space.m, paddingHorizontal: space.page, paddingBottom: space.l},
  fix: {gap: space.xs},
  note: {textAlign: 'center'},
  searching: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
});
