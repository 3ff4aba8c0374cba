import {useLayoutEffect} from 'react';

import {allowRepeat, shieldUnlessRepeating} from './lastTap';

/** A button's press handler, and its part in stopping second taps. */
export function usePress(onPress: () => void, repeatable: boolean): () => void {
  useLayoutEffect(shieldUnlessRepeating, []);
  return () => {
    if (repeatable) allowRepeat();
    onPress();
  };
}
