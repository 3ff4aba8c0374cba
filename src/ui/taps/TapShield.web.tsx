import {useEffect, type ReactNode} from 'react';

import {followMovedControls} from './followMovedControls';
import {
  beginTap,
  endTap,
  onShieldChange,
  SHIELD_SIZE,
  shieldSpot,
} from './lastTap';

/** What `Pressable` and the header's links become. A field is left out, to select a word. */
const CONTROL = 'a, button, div[tabindex="0"], [role="button"]';
const FIELD = 'input, textarea';

function createShield(): HTMLElement {
  const shield = document.createElement('div');
  shield.dataset.testid = 'tapShield';
  shield.style.cssText = `position: fixed; z-index: 10000; width: ${SHIELD_SIZE}px;
    height: ${SHIELD_SIZE}px; margin: ${-SHIELD_SIZE / 2}px`;
  // Keeps the focus where it is, and a finger that lifts late from making a click.
  for (const type of ['mousedown', 'touchstart']) {
    shield.addEventListener(type, event => event.preventDefault());
  }
  return shield;
}

function shieldThePage(): () => void {
  const shield = createShield();
  const isOnControl = ({target}: Event): boolean =>
    target instanceof Element &&
    !target.matches(FIELD) &&
    !!target.closest(CONTROL);

  function note(event: MouseEvent): void {
    // A control acts on the click. The map acts sooner, as the finger lifts.
    const isClick = event.type === 'click';
    const isByKey = isClick && event.detail === 0;
    if (event.target === shield || isByKey) return;
    if (isClick !== isOnControl(event)) return;
    beginTap({x: event.clientX, y: event.clientY});
    endTap(isClick);
  }

  const stop = onShieldChange(() => {
    const spot = shieldSpot();
    if (!spot) return shield.remove();
    Object.assign(shield.style, {left: `${spot.x}px`, top: `${spot.y}px`});
    if (!shield.isConnected) document.body.append(shield);
  });
  const types = ['pointerup', 'click'] as const;
  for (const type of types) window.addEventListener(type, note, true);
  return () => {
    for (const type of types) window.removeEventListener(type, note, true);
    stop();
    shield.remove();
  };
}

/** The shield is outside the app's own tree, so that it lies over modal sheets too. */
export function TapShield({children}: {children: ReactNode}): ReactNode {
  // First, so that the shield hears only of the click that counts.
  useEffect(() => followMovedControls(`${CONTROL}, ${FIELD}`), []);
  useEffect(shieldThePage, []);
  return children;
}
