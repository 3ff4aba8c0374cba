import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';

import {stepOut} from './state/commands';
import {useEditor} from './state/EditorContext';

/** Android's back button closes the tool or the sheet before the screen. */
export function useKeys(): void {
  const editor = useEditor();
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () =>
        stepOut(editor),
      );
      return () => listener.remove();
    }, [editor]),
  );
}
