import type {Ref} from 'react';
import type {View} from 'react-native';

function stop(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

/**
 * For a view that is dragged. Chromium starts an unseen fling when a finger
 * leaves it at speed, and spends the next tap on stopping that.
 */
export const noFling: Ref<View> = view => {
  const element = view as unknown as HTMLElement | null;
  element?.addEventListener('touchmove', stop, {passive: false});
  return () => element?.removeEventListener('touchmove', stop);
};
