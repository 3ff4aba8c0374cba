import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {EAST, heading, least, step} from '../../geometry/vectors';
import {groupBy, sumOf} from '../../lists';
import {trafficOf, type Traffic} from '../flows/network';
import {ceilDecimal, roundDecimal} from '../rounding';
import type {ExitFigures} from './figures';
import {movingMin} from './formula';
import {peopleOf, type Departure} from './leaving';
import type {Site} from './site';
import {isOpenIn} from './placing';

/** An exit this near a zone's outline is drawn along it. */
const ON_OUTLINE_M = 1;

/** A gate spans its mouth, and a narrowed exit its gap. Any other may face any way. */
function spanOf({plan, survey, shapes}: Site, index: number): Point[] {
  const {point, widthM} = plan.exits[index]!;
  const place = survey.places[index];
  const gate = survey.gates[index];
  if (gate) return gate.mouth;
  if (place?.narrowedBy) return place.span;
  const at = shapes.frame.toPoint(point.coordinates);
  const edge = least(
    itemsNear(shapes.zones, boxOf([at], ON_OUTLINE_M)).map(({rings}) => {
      const line = [...rings[0]!, rings[0]![0]!];
      const {leg, offM} = footOn(line, at);
      return {way: heading(line[leg - 1]!, line[leg]!), offM};
    }),
    ({offM}) => (offM <= ON_OUTLINE_M ? offM : Infinity),
  );
  if (place && !edge) return place.span;
  return [-0.5, 0.5].map(side => step(at, edge?.way ?? EAST, side * widthM));
}

const trafficByExit = ({problem, routing}: Departure): Map<number, Traffic[]> =>
  groupBy(trafficOf(problem, routing), ({route}) => route.exit);

/** Rounds so that the whole numbers add up to what the parts did. */
function wholeNumbers(parts: number[]): number[] {
  let sum = 0;
  return parts.map(part => {
    const before = Math.round(sum);
    sum += part;
    return Math.round(sum) - before;
  });
}

export function exitFigures(
  site: Site,
  directed: Departure,
  nearest: Departure,
): ExitFigures[] {
  const {plan, survey, shapes, scenario} = site;
  const {standard} = plan;
  const {toPosition} = shapes.frame;
  const traffic = trafficByExit(directed);
  const [people, nearestPeople] = [traffic, trafficByExit(nearest)].map(
    byExit =>
      wholeNumbers(
        plan.exits.map((_, exit) => peopleOf(byExit.get(exit) ?? [])),
      ),
  );
  return plan.exits.map((exit, index) => {
    const place = survey.places[index];
    const {doors, stretches} = survey.exits[index]!;
    const ownWidthM = place?.widthM ?? exit.widthM;
    // Exits that overlap have equal parts of the overlap.
    const sharedM = sumOf(stretches, number => {
      const opening = survey.openings[number]!;
      return opening.kind === 'exit'
        ? opening.widthM * (1 - 1 / opening.exits.length)
        : 0;
    });
    const flow = sumOf(traffic.get(index) ?? [], each =>
      each.route.walkMin < movingMin(standard)
        ? each.people / (movingMin(standard) - each.route.walkMin)
        : Infinity,
    );
    const shut = isOpenIn(exit, scenario) ? 'vehicles' : 'closed';
    return {
      id: exit.id,
      state: place ? (doors.length > 0 ? 'open' : 'fenced-in') : shut,
      widthM: roundDecimal(ownWidthM - sharedM, 6),
      ownWidthM,
      narrowedBy: place?.narrowedBy ?? (sharedM > 0 ? 'other-exit' : null),
      span: spanOf(site, index).map(toPosition),
      people: people![index]!,
      nearestPeople: nearestPeople![index]!,
      neededWidthM:
        flow === Infinity
          ? null
          : ceilDecimal(
              flow / (exit.flowRatePpmPerM ?? standard.flowRatePpmPerM),
              2,
            ),
    };
  });
}
