import {finish} from '../../steps';
import {analyse, createAnalyser} from '../analyser';
import {planFrom} from './sketch';

/** Two searches for one time may differ by this factor. */
export const NOISE = 1.04;

export const figuresOf = sketch => analyse(planFrom(sketch));

/** The site's time, which is endless if somebody cannot get out. */
export const minutesOf = sketch =>
  finish(createAnalyser().clearance(planFrom(sketch))).tClearMin ?? Infinity;

export function expectNoShorter(minutes, thanMin) {
  expect(minutes).toBeGreaterThanOrEqual(thanMin / NOISE);
}

export function expectSameTime(oneMin, otherMin) {
  expectNoShorter(oneMin, otherMin);
  expectNoShorter(otherMin, oneMin);
}
