import {useWindowDimensions} from 'react-native';

import {sizes} from '../theme';

/** Whether sheets are side panels. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
