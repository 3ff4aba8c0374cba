import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function onAppStateChange(notify: () => void): () => void {
  const listener = AppState.addEventListener('change', notify);
  return () => listener.remove();
}

/** False under another screen, and while the app is in the background. */
export function useIsInFront(): boolean {
  const state = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState,
  );
  return useIsFocused() && state !== 'background';
}
