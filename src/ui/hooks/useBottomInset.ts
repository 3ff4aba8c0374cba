import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** What covers the foot of the window: the keyboard, or else the home bar. */
export function useBottomInset(): {keyboard: number; homeBar: number} {
  const {bottom} = useSafeAreaInsets();
  const keyboard = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  return {keyboard, homeBar: keyboard > 0 ? 0 : bottom};
}
