import {useEffect} from 'react';

/** A browser's screens do not slide, and its picker must follow the tap at once. */
export function useOnArrival(arrive: () => void): void {
  useEffect(arrive, [arrive]);
}
