import {scenarioOf} from '../../../plan/edits';
import {finish} from '../../../steps';
import {createSiteShapes} from '../../ground/shapes';
import {createCorridorAnalyser} from '..';

/** The corridors' figures alone, from an analyser that keeps its work. */
export function createCorridorsOf() {
  const shapesOf = createSiteShapes();
  const accessOf = createCorridorAnalyser();
  return plan =>
    finish(accessOf(plan, shapesOf(plan), scenarioOf(plan))).corridors;
}

export const corridorsOf = plan => createCorridorsOf()(plan);
