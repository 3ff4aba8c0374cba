/* How long to go on looking for better routes. Nothing here can make an answer short. */

/** It stops once the bound shows that no answer is this much lower, */
export const CLOSE = 0.01;
/** or this much, if the last round changed little: the bound is loose. */
const NEAR = 0.04;
export const LITTLE = 0.01;
/** While a pass is still possible, it stops only this close. */
const CLOSE_AT_LIMIT = 0.0003;
const MOST_ROUNDS = {usual: 50, atLimit: 150};
/** It also stops when this many rounds have gained less than a tenth of what is sought. */
const PATIENCE = 8;
/** It waits three times as long while the bound is this far off. */
const FAR = 0.2;
/** Between two searches, people are offered their known routes at most so many times. */
const TURNS = {usual: 4, atLimit: 12};
/** A turn is worth another if it gains this share of what is sought, or of `GOOD_GAIN`. */
const GOOD_TURN = 0.25;
const GOOD_GAIN = 0.1;

export type Aims = {
  /** Any answer up to this will do. */
  enough?: number;
  /** A verdict turns on this, so an answer just over it is worked at harder. */
  limit?: number;
  /** The routes to start from are nearly right already. */
  isWarm?: boolean;
};

export type Effort = {
  /** The share by which an answer is still to fall. */
  sought: (answer: number) => number;
  isNear: (answer: number) => boolean;
  bound: () => number;
  /** After a turn that took the answer from one value to another. */
  takesAnotherTurn: (turn: number, from: number, to: number) => boolean;
  /** After a round has given this answer. */
  takesAnotherRound: (answer: number) => boolean;
  /** Whether the last round gained nothing. */
  isStalled: () => boolean;
  /** Takes note that no answer is lower. A bound from a search that found `saved` of the cost may be too high. */
  noteBound: (bound: number, saved?: number) => void;
};

export function createEffort({enough = 0, limit = 0, isWarm}: Aims): Effort {
  let best = Infinity;
  let gain = 1;
  let rounds = 0;
  let lastGain = {round: 0, answer: Infinity};
  let bound = 0;
  let lastBound = 0;

  const mayPass = (): boolean => bound > 0 && bound <= limit && best > limit;

  function sought(answer: number): number {
    const aim = Math.max(enough, mayPass() ? limit : bound);
    if (aim === 0) return isWarm ? NEAR : 1;
    return Math.max(CLOSE_AT_LIMIT, 1 - aim / answer);
  }

  return {
    sought,
    bound: () => bound,
    isNear: answer => bound > answer * (1 - NEAR),
    isStalled: () => gain < CLOSE_AT_LIMIT,
    takesAnotherTurn(turn, from, to) {
      if (mayPass() && sought(from) < LITTLE)
        return turn + 1 < TURNS.atLimit && to < from;
      const wanted = Math.min(GOOD_GAIN, Math.max(LITTLE, sought(to)));
      return turn + 1 < TURNS.usual && from - to > GOOD_TURN * wanted * to;
    },
    takesAnotherRound(answer) {
      gain = 1 - answer / best;
      best = Math.min(best, answer);
      const mayFall = 1 - bound / best;
      const close = Math.abs(gain) < LITTLE ? NEAR : CLOSE;
      if (mayFall <= (mayPass() ? CLOSE_AT_LIMIT : close)) return false;

      const wanted = mayPass() ? Math.min(NEAR, 1 - limit / best) : NEAR;
      if (best < lastGain.answer * (1 - wanted / 10))
        lastGain = {round: rounds, answer: best};
      if (rounds - lastGain.round >= PATIENCE * (mayFall < FAR ? 1 : 3))
        return false;
      const isHard = mayPass() || mayFall >= 2 * NEAR;
      return ++rounds < MOST_ROUNDS[isHard ? 'atLimit' : 'usual'];
    },
    noteBound(own, saved) {
      // One search can miss cheaper routes, so it counts alone only if it found little.
      const isSure =
        saved === undefined || saved < (mayPass() ? CLOSE_AT_LIMIT : LITTLE);
      bound = Math.max(bound, isSure ? own : Math.min(own, lastBound));
      if (saved !== undefined) lastBound = own;
    },
  };
}
