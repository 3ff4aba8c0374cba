import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../../plan/problem';
import {clipText} from '../../text/clipText';
import {textOf} from '../gis/attributes';
import {numberIn} from './givenFields';
import {isGate, isLocked, type Attributes} from './tags';

const m = defineMessages({
  notALength: {
    id: 'import.notALength',
    defaultMessage: 'Its “{key}” of “{text}” is not a length, such as 1.2 m',
  },
});

/** Under the least width of every shipped standard, so a plan cannot pass on a guess. */
export const UNMEASURED_GATE_M = 0.8;
/** A longer line is more likely a fence with a gate in it than one gate. */
const WIDEST_GATE_M = 10;

/** In metres; undefined without the attribute. @throws PlanProblem */
export function lengthIn(
  attributes: Attributes,
  key: string,
): number | undefined {
  const value = attributes.get(key);
  if (value === undefined) return undefined;
  const metres = numberIn(value, 'length');
  if (metres !== undefined) return metres;
  throw new PlanProblem(m.notALength, {key, text: clipText(textOf(value), 40)});
}

/** A width as the file gives it: by its tag, or by the line drawn across an opening. */
export function taggedWidthM(
  attributes: Attributes,
  spanM: number = Infinity,
): number | undefined {
  const drawnM = Math.floor(spanM * 100 + 0.1) / 100;
  return (
    lengthIn(attributes, 'width') ??
    (drawnM <= WIDEST_GATE_M ? drawnM : undefined)
  );
}

export function exitValues(attributes: Attributes): Record<string, unknown> {
  return {
    ...(isGate(attributes) && {widthM: UNMEASURED_GATE_M}),
    ...(isLocked(attributes) && {enabled: false}),
  };
}

/** A size that cannot be read is passed over: the barrier matters more. */
export function barrierValues(attributes: Attributes): Record<string, unknown> {
  if (!attributes.has('barrier')) return {};
  const [heightM = 0, thicknessM = 0] = ['height', 'width'].map(key =>
    attributes.has(key) ? numberIn(attributes.get(key), 'length') : undefined,
  );
  return {
    ...(heightM > 0 && {heightM}),
    ...(thicknessM > 0 && {thicknessM}),
  };
}
