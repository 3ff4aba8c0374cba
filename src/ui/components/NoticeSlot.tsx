import {useEffect, useId, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {radius, shadow, space} from '../theme';
import {Notice} from './Notice';
import {useNotices} from './notices';

/** A place for passing notices. The newest slot shows them. It takes no touches. */
export function NoticeSlot({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const id = useId();
  const notices = useNotices(state =>
    state.slots.at(-1) === id ? state.notices : null,
  );

  useEffect(() => {
    useNotices.setState(({slots}) => ({slots: [...slots, id]}));
    return () =>
      useNotices.setState(({slots}) => ({
        slots: slots.filter(other => other !== id),
      }));
  }, [id]);

  if (!notices?.length) return null;
  return (
    <View style={[styles.slot, style]}>
      {notices.map(({topic, message, tone}) => (
        <View key={topic} role="alert" testID={topic} style={styles.notice}>
          <Notice message={message} tone={tone} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {pointerEvents: 'none', gap: space.s},
  notice: {borderRadius: radius.field, ...shadow},
});
