import {useLayoutEffect} from 'react';

import {holdSlicers} from '../state/slicer';

/** Long enough to lay out, measure and slide in. */
const OPENING_MS = 400;

/** Keeps the analysis off the thread while a sheet opens, as each pass of its layout would wait behind a slice. */
export function useQuietOpening(): void {
  useLayoutEffect(() => {
    const release = holdSlicers();
    const timer = setTimeout(release, OPENING_MS);
    return () => {
      clearTimeout(timer);
      release();
    };
  }, []);
}
