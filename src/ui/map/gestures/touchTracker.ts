import {between, distance} from '../../../core/geometry/planar';
import type {CameraControl} from '../camera/cameraControl';
import type {MapDrag, MapTouch, PlanMapProps, ScreenPoint} from '../types';

/** How far a tap may wander, in pixels. */
const SLOP = {touch: 8, mouse: 3};
/** A flick's speed is taken over this long before the finger lifts. */
const FLICK_WINDOW_MS = 80;
const SLOWEST_FLICK = 0.4;
const FASTEST_FLICK = 4;

export type Finger = ScreenPoint & {id: number};
export type TouchHandlers = Pick<
  PlanMapProps,
  'onTap' | 'claimDrag' | 'onHover'
>;

export type TouchTracker = {
  listen: (handlers: TouchHandlers) => void;
  down: (fingers: Finger[], pointer: MapTouch['pointer']) => void;
  move: (fingers: Finger[]) => void;
  up: (fingers: Finger[]) => void;
  cancel: () => void;
  hover: (point: ScreenPoint | null) => void;
};

type Press = {
  start: ScreenPoint;
  moved: boolean;
  drag: MapDrag | null;
  trail: (ScreenPoint & {timeMs: number})[];
};

/** Turns fingers into taps, claimed drags, pans and pinches. */
export function createTouchTracker(camera: CameraControl): TouchTracker {
  let handlers: TouchHandlers = {};
  const held = new Map<number, ScreenPoint>();
  let pointer: MapTouch['pointer'] = 'touch';
  /** Set for as long as only one finger has come down. */
  let press: Press | null = null;

  function touchAt({x, y}: ScreenPoint): MapTouch {
    // The gesture layer is mounted only once there is a viewport.
    const viewport = camera.current()!;
    const point = {x, y};
    return {point, position: viewport.toPosition(point), pointer, viewport};
  }

  function abandonPress(): void {
    const drag = press?.drag;
    press = null;
    drag?.cancel();
  }

  function moveOne(
    one: Press,
    from: ScreenPoint,
    to: ScreenPoint,
    timeMs: number,
  ): void {
    if (!one.moved && distance(one.start, to) <= SLOP[pointer]) return;
    if (one.drag) one.drag.move(touchAt(to));
    else camera.carry(one.moved ? from : one.start, to);
    one.moved = true;
    one.trail = [...recent(one, timeMs), {...to, timeMs}];
  }

  function flick(one: Press, timeMs: number): void {
    const trail = recent(one, timeMs);
    const first = trail[0];
    const last = trail[trail.length - 1];
    if (!first || !last || last.timeMs - first.timeMs < 16) return;
    const speed = distance(first, last) / (timeMs - first.timeMs);
    if (speed < SLOWEST_FLICK) return;
    const scale = Math.min(speed, FASTEST_FLICK) / distance(first, last);
    camera.coast({
      x: (last.x - first.x) * scale,
      y: (last.y - first.y) * scale,
    });
  }

  return {
    listen(latest) {
      handlers = latest;
    },
    down(fingers, kind) {
      pointer = kind;
      camera.halt();
      abandonPress();
      for (const {id, x, y} of fingers) held.set(id, {x, y});
      const [start] = held.values();
      if (!start || held.size > 1) return;
      const drag = handlers.claimDrag?.(touchAt(start)) ?? null;
      press = {start, moved: false, drag, trail: []};
    },
    move(fingers) {
      const [a, b = a] = held.values();
      for (const {id, x, y} of fingers) if (held.has(id)) held.set(id, {x, y});
      const [c, d = c] = held.values();
      if (!a || !b || !c || !d) return;
      if (press) return moveOne(press, a, c, Date.now());
      const spread = Math.max(1, distance(c, d)) / Math.max(1, distance(a, b));
      camera.carry(between(a, b, 0.5), between(c, d, 0.5), Math.log2(spread));
    },
    up(fingers) {
      for (const {id} of fingers) held.delete(id);
      const one = press;
      if (!one || !fingers[0]) return;
      press = null;
      if (!one.moved) {
        one.drag?.cancel();
        handlers.onTap?.(touchAt(one.start));
      } else if (one.drag) one.drag.end(touchAt(fingers[0]));
      else flick(one, Date.now());
    },
    cancel() {
      held.clear();
      abandonPress();
    },
    hover(point) {
      if (held.size > 0) return;
      pointer = 'mouse';
      handlers.onHover?.(point && touchAt(point));
    },
  };
}

const recent = (press: Press, timeMs: number): Press['trail'] =>
  press.trail.filter(step => timeMs - step.timeMs <= FLICK_WINDOW_MS);
