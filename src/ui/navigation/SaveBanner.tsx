import {useEffect, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {warnBeforeClosing} from '../../device/storage/warnBeforeClosing';
import {Button} from '../components/Button';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {useServices} from '../contexts/ServicesContext';
import {colours, column, space} from '../theme';

const m = defineMessages({
  failed: {id: 'save.failed', defaultMessage: 'Could not save'},
  advice: {
    id: 'save.advice',
    defaultMessage:
      'Keep the app open. Free some space, or export the project.',
  },
  retry: {id: 'save.retry', defaultMessage: 'Retry'},
});

/** Above every screen for as long as an edit is held only in memory. */
export function SaveBanner(): ReactElement {
  const {formatMessage} = useIntl();
  const {queue} = useServices();
  const {saveState} = useStore(queue.status);

  useEffect(
    () => (saveState === 'saved' ? undefined : warnBeforeClosing()),
    [saveState],
  );

  if (saveState !== 'failed') return <View testID={`save.${saveState}`} />;
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={styles.banner}
      testID="save.failed">
      <View style={styles.row}>
        <Icon name="sync-problem" colour={colours.danger} />
        <View role="alert" aria-live="assertive" style={styles.words}>
          <Text variant="strong" colour={colours.danger}>
            {formatMessage(m.failed)}
          </Text>
          <Text variant="note" colour={colours.text}>
            {formatMessage(m.advice)}
          </Text>
        </View>
        <Button
          variant="text"
          danger
          label={formatMessage(m.retry)}
          onPress={queue.retry}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {backgroundColor: colours.paleDanger},
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingLeft: space.page,
    paddingRight: space.s,
  },
  words: {flex: 1},
});
