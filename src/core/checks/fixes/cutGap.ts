import {defineMessages} from '@formatjs/intl';

import {GATE_M} from '../../analysis/ground/gates';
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
const MOST_SIDES = 40;

type Spot = {barrier: Barrier; at: Point; across: Point};

const edgesOf = (line: Point[]): [Point, Point][] =>
  line.slice(1).map((point, i) => [line[i]!, point]);

const spotOn = (barrier: Barrier, [a, b]: Point[], at: Point): Spot => ({
  barrier,
  at,
  across: leftOf(heading(a!, b!)),
});

const isInner = (site: SiteOutlines, {barrier, at, across}: Spot): boolean =>
  [-1, 1].every(side => {
    const beside = step(at, across, side * (barrier.thicknessM + BESIDE_M));
    return site.isInZone(beside) && !site.isBuiltOn(beside);
  });

/**
 * Between zones if there is such a spot. A pen may also stand on open ground, but a fence
 * with a gate in it is the site's own, and a gap there would be an exit that nobody has counted.
 */
function fitSpots({plan}: Trial, site: SiteOutlines, spots: Spot[]): Spot[] {
  const inner = spots.filter(spot => isInner(site, spot));
  if (inner.length > 0) return inner;
  const exits = plan.exits.map(({point}) =>
    site.frame.toPoint(point.coordinates),
  );
  const gated = site.fences
    .filter(({barrier, line}) =>
      exits.some(
        at => footOn(line, at).offM <= barrier.thicknessM / 2 + GATE_M,
      ),
    )
    .map(({barrier}) => barrier);
  return spots.filter(({barrier}) => !gated.includes(barrier));
}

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
  site: SiteOutlines,
  spots: Spot[],
  lackingM: number,
): Steps<Fix | null> {
  const {plan} = trial;
  const widthM = ceilDecimal(
    Math.max(USUAL_WIDTH_M, plan.standard.minExitWidthM, lackingM),
    1,
  );
  for (const {barrier, at} of fitSpots(trial, site, spots).slice(
    0,
    MOST_TRIES,
  )) {
    const fix = cut(plan, barrier, site.frame.toPosition(at), widthM);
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
  return yield* firstThatClears(trial, site, spots, lackingM);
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
  for (const side of sides.slice(0, MOST_SIDES)) {
    const middle = between(...side, 0.5);
    const nearest = least(
      site.fences.map(fence => ({...fence, ...footOn(fence.line, middle)})),
      ({offM}) => offM,
    );
    if (nearest && nearest.offM <= nearest.barrier.thicknessM + BESIDE_M) {
      spots.push(spotOn(nearest.barrier, side, nearest.at));
    }
    yield;
  }
  return yield* firstThatClears(trial, site, spots, 0);
}
