import {createContext, use} from 'react';

import type {Viewport} from './types';

export const ViewportContext = createContext<Viewport | null>(null);

/** For a map's children. They render again on every frame that it moves. */
export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) throw new Error('useViewport needs a PlanMap around it');
  return viewport;
}

export const MovingContext = createContext(false);

export const useMapMoving = (): boolean => use(MovingContext);
