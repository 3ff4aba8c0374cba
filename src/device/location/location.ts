import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type {Position} from '../../core/plan/records';

/** expo-location has no timeout of its own, and can hang indoors. */
const TIMEOUT_MS = 15_000;
/** A browser would otherwise hand back a fix of any age. */
const FRESH_FIX = {accuracy: Accuracy.High, maximumAge: 5000};

export async function isLocationRefused(): Promise<boolean> {
  const {status} = await getForegroundPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

/** Asks for permission if need be, then for one fix. */
export async function findMyPosition(): Promise<
  Position | 'refused' | 'unavailable'
> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const {status} = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'refused';
    const fix = await Promise.race([
      getCurrentPositionAsync(FRESH_FIX),
      new Promise<null>(resolve => {
        timer = setTimeout(() => resolve(null), TIMEOUT_MS);
      }),
    ]);
    return fix ? [fix.coords.longitude, fix.coords.latitude] : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
