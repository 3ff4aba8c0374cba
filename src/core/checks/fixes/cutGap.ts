import {defineMessages} from '@formatjs/intl';

import type {Crowding} from '../../analysis/results';
import {ceilDecimal} from '../../analysis/rounding';
import type {Point} from '../../geometry/frame';
import {between, distance} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {heading, least, leftOf, step} from '../../geometry/vectors';
import {newId} from '../../plan/create';
import {findRecord, updateRecord} from '../../plan/edits';
import type {Barrier, Plan, Position} from '../../plan/records';
import type {Steps} from '../../steps';
import {objectName} from '../../text/objectName';
import type {Fix, Trial} from '../check';
import {outlinesOf, type SiteOutlines} from './siteOutlines';

const m = defineMessages({
  label: {id: 'fix.cutGap', defaultMessage: 'Cut a {width} gap in {barrier}'},
});

const USUAL_WIDTH_M = 2;
/** A barrier this near a place, beyond its own thickness, borders it. */
const BESIDE_M = 1;
/** Each try is a whole analysis, and the best places come first. */
const MOST_TRIES = 5;

type Spot = {barrier: Barrier; at: Point; across: Point};

const edgesOf = (line: Point[]): [Point, Point][] =>
  line.slice(1).map((point, i) => [line[i]!, point]);

const spotOn = (barrier: Barrier, [a, b]: Point[], at: Point): Spot => ({
  barrier,
  at,
  across: leftOf(heading(a!, b!)),
});

/** A gap in the site's own fence would be an exit that nobody has counted. */
const isInner = (site: SiteOutlines, {barrier, at, across}: Spot): boolean =>
  [-1, 1].every(side => {
    const beside = step(at, across, side * (barrier.thicknessM + BESIDE_M));
    return site.isInZone(beside) && !site.isBuiltOn(beside);
  });

function cut(plan: Plan, {id}: Barrier, at: Position, widthM: number): Fix {
  const gap = {id: newId(), at, widthM};
  return {
    kind: 'cut-gap',
    at,
    apply: current =>
      updateRecord(current, 'barriers', id, {
        gaps: [...(findRecord(current, 'barriers', id)?.gaps ?? []), gap],
      }),
    label: ({intl, neededWidth}) =>
      intl.formatMessage(m.label, {
        width: neededWidth(widthM),
        barrier: objectName(intl, plan, {list: 'barriers', id}),
      }),
  };
}

function* firstThatClears(
  trial: Trial,
  {frame}: SiteOutlines,
  spots: Spot[],
  lackingM: number,
): Steps<Fix | null> {
  const {plan} = trial;
  const widthM = ceilDecimal(
    Math.max(USUAL_WIDTH_M, plan.standard.minExitWidthM, lackingM),
    1,
  );
  for (const {barrier, at} of spots.slice(0, MOST_TRIES)) {
    const fix = cut(plan, barrier, frame.toPosition(at), widthM);
    if (yield* trial.clears(fix)) return fix;
  }
  return null;
}

/** A second gap in the barrier that the first is in, as far from it as can be. */
export function* cutAnotherGap(
  trial: Trial,
  {openings}: Crowding,
  lackingM: number = 0,
): Steps<Fix | null> {
  const gap = openings.find(opening => opening.kind === 'gap');
  if (!gap) return null;
  const site = outlinesOf(trial);
  const middle = site.frame.toPoint(gap.at);
  const posts = gap.line.map(site.frame.toPoint);
  const beside = site.fences
    .filter(({barrier, line}) =>
      posts.some(post => footOn(line, post).offM <= barrier.thicknessM),
    )
    .map(({barrier}) => barrier);
  const spots = site.fences
    .filter(({barrier}) => beside.includes(barrier))
    .flatMap(({barrier, line}) =>
      edgesOf(line).map(edge => spotOn(barrier, edge, between(...edge, 0.5))),
    )
    .sort((a, b) => distance(b.at, middle) - distance(a.at, middle));
  const inner = spots.filter(spot => isInner(site, spot));
  // A pen may stand on open ground, with no zone round it.
  const choice = inner.length > 0 ? inner : spots;
  return yield* firstThatClears(trial, site, choice, lackingM);
}

/** A gap from cut-off ground to the rest of the site, on the longest side that they share. */
export function* cutGapTo(
  trial: Trial,
  ground: Position[][][],
): Steps<Fix | null> {
  const site = outlinesOf(trial);
  const sides = ground
    .flat()
    .flatMap(ring => edgesOf(ring.map(site.frame.toPoint)))
    .sort((a, b) => distance(...b) - distance(...a));
  const spots: Spot[] = [];
  for (const side of sides) {
    if (spots.length === MOST_TRIES) break;
    const middle = between(...side, 0.5);
    const nearest = least(
      site.fences.map(fence => ({...fence, ...footOn(fence.line, middle)})),
      ({offM}) => offM,
    );
    if (nearest && nearest.offM <= nearest.barrier.thicknessM + BESIDE_M) {
      const spot = spotOn(nearest.barrier, side, nearest.at);
      if (isInner(site, spot)) spots.push(spot);
    }
    yield;
  }
  return yield* firstThatClears(trial, site, spots, 0);
}
