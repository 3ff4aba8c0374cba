import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {NoticeSlot} from '../components/NoticeSlot';
import {CrashScreen} from '../screens/Crash';
import {sizes, space} from '../theme';
import type {Routes} from './routes';

/** Clear of a screen's main action, and of the home bar under it. */
const ABOVE_DOCK = 120;

type Props = {name: keyof Routes; children: ReactNode};
type State = {crash: {error: unknown} | null};

/** Keeps a screen that throws from taking the app, and unsaved work, with it. */
export class ScreenFrame extends Component<Props, State> {
  state: State = {crash: null};

  static getDerivedStateFromError(error: unknown): State {
    return {crash: {error}};
  }

  render(): ReactNode {
    const {name, children} = this.props;
    const {crash} = this.state;
    return (
      <View testID={`screen.${name}`} style={styles.frame}>
        {crash ? (
          <CrashScreen
            error={crash.error}
            onRetry={() => this.setState({crash: null})}
          />
        ) : (
          children
        )}
        {/* The editor has a place of its own for them, above its buttons. */}
        {name !== 'Editor' && <NoticeSlot style={styles.notices} />}
      </View>
    );
  }
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  notices: {
    position: 'absolute',
    bottom: ABOVE_DOCK,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.m,
  },
});
