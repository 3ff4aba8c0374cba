import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** What covers the foot of the window: the keyboard, or else the home bar. */
export function useBottomInset(): {keyboard: number; homeBar: number} {
  const {bottom} = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);

  if (height === 0) return {keyboard: 0, homeBar: bottom};
  // Android draws edge to edge, and measures its keyboard from above the bar.
  const keyboard = Platform.OS === 'android' ? height + bottom : height;
  return {keyboard, homeBar: 0};
}
