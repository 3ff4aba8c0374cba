import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import type {Plan} from '../../plan/records';
import type {CorridorFigures} from '../results';
import {roundDecimal} from '../rounding';
import {sameItems} from '../../memo';
import {type SiteShapes, type Strip} from '../ground/shapes';
import {splitAtHairpins, withoutEnds} from './centreLine';
import {crossingFinder} from './crossing';
import {narrowestOpening, type Obstacles, type Opening} from './narrowest';

// A corridor may end against a barrier.
const CROSSING_MARGIN_M = 0.1;
const WIDTH_MARGIN_M = 1;

type Survey = Obstacles & {
  narrowest: Opening;
  /** For each of `barriers`. */
  crossedAt: (Point | null)[];
};

function survey({line, widthM}: Strip, obstacles: Obstacles): Survey {
  const crossingOf = crossingFinder(withoutEnds(line, CROSSING_MARGIN_M));
  const narrowest = splitAtHairpins(withoutEnds(line, WIDTH_MARGIN_M))
    .map(run => narrowestOpening(run, widthM, obstacles))
    .reduce((a, b) => (b.widthM < a.widthM ? b : a), {widthM, at: null});
  const crossedAt = obstacles.barriers.map(barrier => crossingOf(barrier.line));
  return {...obstacles, narrowest, crossedAt};
}

/** Surveys a corridor again only when it or something near it has changed. */
export function createCorridorAnalyser(): (
  plan: Plan,
  shapes: SiteShapes,
) => CorridorFigures[] {
  const surveys = new WeakMap<Strip, Survey>();

  function surveyOf(strip: Strip, obstacles: Obstacles): Survey {
    const known = surveys.get(strip);
    if (
      known &&
      sameItems(known.barriers, obstacles.barriers) &&
      sameItems(known.stages, obstacles.stages)
    ) {
      return known;
    }
    const fresh = survey(strip, obstacles);
    surveys.set(strip, fresh);
    return fresh;
  }

  return (plan, shapes) =>
    plan.corridors.map(({id, widthM, minWidthM}, index) => {
      const strip = shapes.corridors[index]!;
      const near = nearby(shapes.barriers, strip.box);
      const {narrowest, crossedAt} = surveyOf(strip, {
        barriers: near.map(i => shapes.barriers[i]!),
        stages: nearby(shapes.zones, strip.box)
          .filter(i => plan.zones[i]!.type === 'stage')
          .map(i => shapes.zones[i]!),
      });
      const {toPosition} = shapes.frame;
      const crossings = crossedAt.flatMap((at, i) =>
        at
          ? [{barrierId: shapes.barriers[near[i]!]!.id, at: toPosition(at)}]
          : [],
      );
      const clearWidthM = roundDecimal(narrowest.widthM, 2);
      const narrowestAt =
        narrowest.at && clearWidthM < roundDecimal(widthM, 2)
          ? toPosition(narrowest.at)
          : null;
      const tooNarrow = widthM < minWidthM;
      const obstructed = narrowestAt !== null && clearWidthM < minWidthM;
      const passes = !tooNarrow && !obstructed && crossings.length === 0;
      return {
        id,
        clearWidthM,
        narrowestAt,
        narrowedBy: null,
        tightBends: [],
        brokenWay: null,
        deadEnds: [],
        sharedExitIds: [],
        crossings,
        tooNarrow,
        obstructed,
        passes,
      };
    });
}
