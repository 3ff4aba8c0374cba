import {createStore, type StoreApi} from 'zustand/vanilla';

import {between, distance} from '../../../core/geometry/planar';
import type {Camera, Insets, ScreenPoint, Size, Viewport} from '../types';
import {cameraPinning, createViewport} from '../viewport';

const GLIDE_MS = 280;
/** A flick loses this share of its speed each millisecond. */
const FRICTION = 0.005;
const REST_AFTER_MS = 120;
/** Farther than this many screens, a glide would only fetch unseen tiles. */
const LONGEST_GLIDE = 3;

export type CameraState = {viewport: Viewport | null; moving: boolean};

export type CameraControl = {
  /** Changes once a frame, however many fingers moved. */
  store: StoreApi<CameraState>;
  /** Up to the last move, and so at most a frame ahead of the store. */
  current: () => Viewport | null;
  /** Where the camera will be when its glide ends. */
  destination: () => Viewport | null;
  resize: (
    size: Size,
    insets: Insets,
    open: (blank: Viewport) => Camera,
  ) => void;
  /** Carries the ground under `from` to `to`, and zooms about it. */
  carry: (from: ScreenPoint, to: ScreenPoint, levels?: number) => void;
  /** Goes on at this speed, in pixels a millisecond, and slows to a stop. */
  coast: (velocity: ScreenPoint) => void;
  glideTo: (camera: Camera) => void;
  jumpTo: (camera: Camera) => void;
  /** Ends a glide or a coast where it is. */
  halt: () => void;
  /** With reduced motion, glides jump and flicks do not coast. */
  setReducedMotion: (isReduced: boolean) => void;
  dispose: () => void;
};

/** The one owner of the camera. The adapters only follow it. */
export function createCameraControl(): CameraControl {
  const store = createStore<CameraState>(() => ({
    viewport: null,
    moving: false,
  }));
  let viewport: Viewport | null = null;
  let pending = 0;
  let reducedMotion = false;
  let frame = 0;
  let rest: ReturnType<typeof setTimeout> | undefined;
  let target: Camera | null = null;

  function publish(): void {
    cancelAnimationFrame(pending);
    pending = 0;
    store.setState({viewport, moving: true});
    restSoon();
  }

  function place(camera: Camera): void {
    viewport &&= createViewport(camera, viewport, viewport.insets);
  }

  function restSoon(): void {
    clearTimeout(rest);
    rest = setTimeout(
      () => (frame || pending ? restSoon() : store.setState({moving: false})),
      REST_AFTER_MS,
    );
  }

  function halt(): void {
    cancelAnimationFrame(frame);
    frame = 0;
    target = null;
  }

  function jumpTo(camera: Camera): void {
    halt();
    place(camera);
    publish();
  }

  function animate(durationMs: number, at: (share: number) => Camera): void {
    const start = performance.now();
    const step = (): void => {
      const share = Math.min(1, (performance.now() - start) / durationMs);
      if (share < 1) frame = requestAnimationFrame(step);
      else halt();
      place(at(share));
      publish();
    };
    frame = requestAnimationFrame(step);
  }

  return {
    store,
    halt,
    jumpTo,
    current: () => viewport,
    destination() {
      const now = viewport;
      return now && target ? createViewport(target, now, now.insets) : now;
    },
    resize(size, insets, open) {
      const camera =
        viewport ??
        open(createViewport({centre: [0, 0], zoom: 0}, size, insets));
      viewport = createViewport(camera, size, insets);
      store.setState({viewport});
    },
    carry(from, to, levels = 0) {
      const now = viewport;
      if (!now) return;
      halt();
      place(cameraPinning(now.toPosition(from), to, now.zoom + levels, now));
      pending ||= requestAnimationFrame(publish);
    },
    coast(velocity) {
      const from = viewport;
      if (!from || reducedMotion) return;
      halt();
      animate(4 / FRICTION, share => {
        const travel = (1 - Math.exp(-4 * share)) / FRICTION;
        const centre = from.toPosition({
          x: from.width / 2 - velocity.x * travel,
          y: from.height / 2 - velocity.y * travel,
        });
        return {centre, zoom: from.zoom};
      });
    },
    glideTo(camera) {
      const from = viewport;
      if (!from) return;
      const start = {x: from.width / 2, y: from.height / 2};
      const end = from.toScreen(camera.centre);
      const levels = camera.zoom - from.zoom;
      const screens =
        (distance(start, end) * 2 ** Math.min(0, levels)) / from.height;
      const isFar =
        screens > LONGEST_GLIDE || Math.abs(levels) > 2 * LONGEST_GLIDE;
      if (isFar || reducedMotion) return jumpTo(camera);
      const at = (share: number): Camera => {
        if (share === 1) return camera;
        const eased = 1 - (1 - share) ** 3;
        // Paced by the scale, so that the point zoomed about stays still.
        const along =
          Math.abs(levels) < 1e-6
            ? eased
            : (1 - 2 ** (-levels * eased)) / (1 - 2 ** -levels);
        return {
          centre: from.toPosition(between(start, end, along)),
          zoom: from.zoom + levels * eased,
        };
      };
      halt();
      target = camera;
      // What asked for it, such as a sheet, is painted first, and takes none of its time.
      frame = requestAnimationFrame(() => animate(GLIDE_MS, at));
    },
    setReducedMotion(isReduced) {
      reducedMotion = isReduced;
    },
    dispose() {
      halt();
      cancelAnimationFrame(pending);
      pending = 0;
      clearTimeout(rest);
    },
  };
}
