import {foreshortening} from '../../geometry/frame';
import {positionsIn, recordGeometry} from '../../geometry/objectGeometry';
import {least} from '../../geometry/vectors';
import {greatestOf, sumOf} from '../../lists';
import {LIMITS} from '../../plan/fieldRules';
import {checkAcross} from '../../plan/limits';
import {OBJECT_LISTS, type Plan, type Position} from '../../plan/records';
import type {FoundObject} from './readObjects';

const EARTH_RADIUS_M = 6_371_000;
const NEAR_M = LIMITS.acrossM / 2;
/** The site is most of the file, so a few shapes are enough to find it. */
const TRIED = 20;

const placeOf = (record: FoundObject['record']): Position =>
  positionsIn(recordGeometry(record))[0]!;

const apartM = (a: Position, b: Position): number =>
  EARTH_RADIUS_M * Math.acos(Math.min(1, foreshortening(a, b)));

/**
 * The few shapes that lie far from all the rest, and would take the plan past
 * its limit. None if shapes are spread all the way out: no part is then the site.
 */
export function straysAmong(objects: FoundObject[], plan: Plan): FoundObject[] {
  const own = OBJECT_LISTS.flatMap(list => plan[list].map(placeOf));
  const shapes = objects.map(object => ({object, at: placeOf(object.record)}));
  if (!checkAcross([...own, ...shapes.map(({at}) => at)])) return [];

  // Of two shapes far apart, a zone is the site.
  const weightOf = (some: typeof shapes): number =>
    sumOf(some, ({object}) => (object.list === 'zones' ? 1.5 : 1));
  const near = (centre: Position): typeof shapes =>
    shapes.filter(({at}) => apartM(centre, at) <= NEAR_M);
  const step = Math.ceil(shapes.length / TRIED);
  const tried = shapes.filter((_, i) => i % step === 0).map(({at}) => at);
  const centre = own[0] ?? least(tried, at => -weightOf(near(at)))!;

  const kept = near(centre);
  const reachM = greatestOf([...own, ...kept.map(({at}) => at)], at =>
    apartM(centre, at),
  );
  const far = shapes.filter(({at}) => apartM(centre, at) > NEAR_M);
  const areFew = own.length > 0 || weightOf(far) < weightOf(kept);
  return areFew && far.every(({at}) => apartM(centre, at) > 2 * reachM)
    ? far.map(({object}) => object)
    : [];
}
