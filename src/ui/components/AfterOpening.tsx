import {useDeferredValue, type ReactNode} from 'react';

import {useIsWide} from '../hooks/useIsWide';

/** On a phone it is off the screen at first, and is drawn after the rest. From then on it never lags. */
export function AfterOpening({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, useIsWide()) && children;
}
