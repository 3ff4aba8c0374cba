import {useEffect, type RefObject} from 'react';
import type {View} from 'react-native';

import type {CameraControl} from '../camera/cameraControl';
import type {ScreenPoint} from '../types';
import {clamp} from '../viewport';
import type {TouchTracker} from './touchTracker';

const PIXELS_PER_LEVEL = 240;
const PIXELS_PER_LINE = 40;
/** A touchpad's pinch comes as a slow wheel with Ctrl held. */
const PINCH_GAIN = 4;
const RIGHT_OR_MIDDLE = 0b110;

/** The wheel zooms about the pointer; the right and middle buttons pan. */
export function useMouse(
  view: RefObject<View | null>,
  camera: CameraControl,
  tracker: TouchTracker,
): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const mounted = new AbortController();
    const options = {signal: mounted.signal, passive: false};
    let last: ScreenPoint | null = null;

    function pointOf(event: MouseEvent): ScreenPoint {
      const {left, top} = element.getBoundingClientRect();
      return {x: event.clientX - left, y: event.clientY - top};
    }

    function zoom(event: WheelEvent): void {
      event.preventDefault();
      const pixels = event.deltaY * (event.deltaMode ? PIXELS_PER_LINE : 1);
      const levels =
        (-pixels * (event.ctrlKey ? PINCH_GAIN : 1)) / PIXELS_PER_LEVEL;
      const point = pointOf(event);
      camera.carry(point, point, clamp(levels, -1, 1));
    }

    function follow(event: PointerEvent): void {
      if (event.pointerType !== 'mouse') return;
      const point = pointOf(event);
      if (last && event.buttons & RIGHT_OR_MIDDLE) camera.carry(last, point);
      if (event.buttons === 0) tracker.hover(point);
      last = point;
    }

    function leave(event: PointerEvent): void {
      last = null;
      if (event.pointerType === 'mouse') tracker.hover(null);
    }

    element.addEventListener('wheel', zoom, options);
    element.addEventListener('pointermove', follow, options);
    element.addEventListener('pointerleave', leave, options);
    // Left to itself, a browser follows a tap with a click that lands on the
    // sheet which the tap opened, and follows a drag by ignoring the next tap.
    for (const type of ['contextmenu', 'touchmove', 'touchend']) {
      element.addEventListener(
        type,
        event => event.cancelable && event.preventDefault(),
        options,
      );
    }
    return () => mounted.abort();
  }, [view, camera, tracker]);
}
