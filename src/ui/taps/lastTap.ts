import {createStore} from 'zustand';

/**
 * The second half of a double tap was aimed at what the first half hit, but lands on
 * whatever has slid under the finger since. So for a moment a shield covers that one
 * spot. The rest of the screen stays in use.
 */

export type Spot = {x: number; y: number};

/** Longer than any double tap; shorter than reading what has appeared. */
export const SHIELD_MS = 500;

/** Wider than a finger strays between two taps; clear of the next control's centre. */
export const SHIELD_SIZE = 56;

/** A finger that ends farther than this from where it began was dragging. */
export const TAP_SLOP = 16;

export const isWithin = (reach: number, a: Spot, b: Spot): boolean =>
  Math.abs(a.x - b.x) <= reach && Math.abs(a.y - b.y) <= reach;

type Tap = Spot & {
  hasEnded: boolean;
  /** A second tap there would not do what the user meant. */
  isStale: boolean;
  repeats: boolean;
};

const lastTap = createStore<{tap: Tap | null}>(() => ({tap: null}));

let timer: ReturnType<typeof setTimeout> | undefined;

function change(changes: Partial<Tap>): void {
  const {tap} = lastTap.getState();
  if (tap) lastTap.setState({tap: {...tap, ...changes}});
}

/** Comes before the tap's own action. */
export function beginTap({x, y}: Spot): void {
  clearTimeout(timer);
  lastTap.setState({
    tap: {x, y, hasEnded: false, isStale: false, repeats: false},
  });
}

export function endTap(isOnControl: boolean): void {
  if (isOnControl) shieldUnlessRepeating();
  change({hasEnded: true});
  timer = setTimeout(forgetTap, SHIELD_MS);
}

export function forgetTap(): void {
  clearTimeout(timer);
  lastTap.setState({tap: null});
}

/** The centre of the shield, while there is one. */
export function shieldSpot(): Spot | null {
  const {tap} = lastTap.getState();
  return tap?.hasEnded && tap.isStale ? tap : null;
}

export const onShieldChange = lastTap.subscribe;

/** From a control that is meant to be tapped again and again, such as Undo. */
export const allowRepeat = (): void => change({isStale: false, repeats: true});

/** A sheet or a screen has come or gone, so nothing is where it was. */
export const noteRearrangement = (): void => change({isStale: true});

/** A control has acted, or has appeared, perhaps where the map was tapped. */
export function shieldUnlessRepeating(): void {
  if (!lastTap.getState().tap?.repeats) noteRearrangement();
}
