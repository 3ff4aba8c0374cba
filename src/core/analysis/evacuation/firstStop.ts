import type {Basis, Queue, Variable} from './basis';
import {SAME_MIN} from './network';

/** What stops a move first: a variable that runs out, or a queue that fills. */
type Stop = {
  step: number;
  rate: number;
  variable: Variable | null;
  queue: Queue | null;
  walkMin: number;
};

const NO_CHANGE = 1e-10;

export function firstStop({queues, time}: Basis, moving: Variable[]): Stop {
  const stop: Stop = {
    step: Infinity,
    rate: 0,
    variable: null,
    queue: null,
    walkMin: 0,
  };
  // Of equal stops, the fastest keeps the inverse accurate.
  const isFirst = (room: number, rate: number): boolean => {
    const step = room > 0 ? room / rate : 0;
    if (step > stop.step + 1e-9) return false;
    if (step >= stop.step - 1e-9 && rate <= stop.rate) return false;
    stop.step = step;
    stop.rate = rate;
    return true;
  };
  const now = time.value;
  const lateMin = now - SAME_MIN;
  for (let i = 0; i < moving.length; i++) {
    const variable = moving[i]!;
    const {change, value} = variable;
    // A mix that no longer arrives in time must stay empty.
    const isStopped =
      change < -100 * NO_CHANGE
        ? isFirst(value, -change)
        : change > 100 * NO_CHANGE &&
          variable.longestWalkMin >= lateMin &&
          isFirst(0, change);
    if (isStopped) stop.variable = variable;
  }
  const shortening = -time.change;
  queues.forEach(queue => {
    const {entries, capacity} = queue;
    let people = 0;
    let change = 0;
    for (let i = 0; i < entries.length; i++) {
      const {variable, share, walkMin} = entries[i]!;
      people += variable.value * share;
      if (variable.change !== 0) change += variable.change * share;
      const rate = change / capacity + shortening;
      if (rate < NO_CHANGE || walkMin >= lateMin) continue;
      const room = now - walkMin - people / capacity;
      if (
        room > (stop.step + 1e-9) * rate ||
        entries[i + 1]?.walkMin === walkMin
      )
        continue;
      if (
        queue.limits.some(limit => limit.walkMin === walkMin) ||
        !isFirst(room, rate)
      )
        continue;
      stop.variable = null;
      stop.queue = queue;
      stop.walkMin = walkMin;
    }
  });
  return stop;
}
