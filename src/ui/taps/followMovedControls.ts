import {isWithin, TAP_SLOP, type Spot} from './lastTap';

type Press = {control: HTMLElement; finger: Spot; corner: Spot};

const spotOf = ({clientX, clientY}: MouseEvent): Spot => ({
  x: clientX,
  y: clientY,
});

/**
 * A phone gives a tap to the control that the finger came down on. A browser gives it
 * to whatever is there when the finger lifts, and figures that arrive in between push
 * controls about. This makes the browser do as the phone does, until it is stopped.
 */
export function followMovedControls(selector: string): () => void {
  let press: Press | null = null;

  function down(event: PointerEvent): void {
    const control = (event.target as Element).closest<HTMLElement>(selector);
    press = control && {
      control,
      finger: spotOf(event),
      corner: control.getBoundingClientRect(),
    };
  }

  function click(event: MouseEvent): void {
    if (!press) return;
    const {control, finger, corner} = press;
    press = null;
    const hasSlipped =
      control.isConnected &&
      !control.contains(event.target as Node) &&
      !isWithin(0, corner, control.getBoundingClientRect()) &&
      isWithin(TAP_SLOP, finger, spotOf(event));
    if (!hasSlipped) return;
    event.stopImmediatePropagation();
    event.preventDefault();
    control.focus({preventScroll: true});
    control.dispatchEvent(new MouseEvent('click', event));
  }

  window.addEventListener('pointerdown', down, true);
  window.addEventListener('click', click, true);
  return () => {
    window.removeEventListener('pointerdown', down, true);
    window.removeEventListener('click', click, true);
  };
}
