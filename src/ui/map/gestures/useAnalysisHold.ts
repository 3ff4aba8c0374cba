import {useEffect, useState} from 'react';

import {holdSlicers} from '../../state/slicer';

type Hold = {hold: () => void; release: () => void};

function createHold(): Hold {
  let release = (): void => {};
  return {
    hold() {
      release();
      release = holdSlicers();
    },
    release: () => release(),
  };
}

/** Keeps the analysis off the thread while a finger needs it for the camera. */
export function useAnalysisHold(): Hold {
  const [analysis] = useState(createHold);
  // The map may close under a finger.
  useEffect(() => analysis.release, [analysis]);
  return analysis;
}
