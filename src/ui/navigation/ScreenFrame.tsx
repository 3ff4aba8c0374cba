import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CrashScreen} from '../screens/Crash';
import type {Routes} from './routes';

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
      </View>
    );
  }
}

const styles = StyleSheet.create({frame: {flex: 1}});
