import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import type {ScreenProps} from '../../navigation/routes';

/**
 * Calls back once, when the screen has slid in. Any sooner, iOS would present
 * the picker on the menu that is closing, and lose it along with the menu.
 */
export function useOnArrival(arrive: () => void): void {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  useEffect(() => {
    const stop = navigation.addListener('transitionEnd', ({data}) => {
      stop();
      if (!data.closing) arrive();
    });
    return stop;
  }, [navigation, arrive]);
}
