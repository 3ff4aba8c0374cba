import {useEffect, useState} from 'react';

import {SHIELD_MS} from './lastTap';

/** For a control that turns up unasked. While it is new, a tap on it was aimed at what was there before. */
export function useIsNew(): boolean {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew;
}
