import {defineMessages} from '@formatjs/intl';

import {holdsCrowd} from '../analysis/occupancy';
import {linkSegments} from '../geometry/closest';
import {frameAt, type Frame, type Point} from '../geometry/frame';
import {boxesMeet} from '../geometry/nearby';
import {boxOf, ringsContain} from '../geometry/planar';
import {zoneRings} from '../geometry/zoneRings';
import type {ZoneShape} from '../plan/records';
import type {Check} from './check';
import {centreOfZone, refsTo} from './subjects';
import {zoneName, zoneNames} from './words';

const m = defineMessages({
  title: {
    id: 'condition.title.noFrontZone',
    description: 'No zone is drawn for the dense crowd in front of a stage',
    defaultMessage: 'No zone for the stage front',
  },
  text: {
    id: 'condition.noFrontZone',
    defaultMessage:
      'The crowd in {zones} will press towards {stage}, and be far denser there than its average shows.',
  },
  advice: {
    id: 'advice.noFrontZone',
    defaultMessage:
      'Draw the stage front as a zone, with a safe density of its own.',
  },
});

const LARGE_CROWD = 5000;
const NEAR_M = 5;
/** Projecting a plan moves its points by far less than this. */
const ROUNDING_M = 0.001;

type Rings = Point[][];

const edgesOf = (rings: Rings): [Point, Point][] =>
  rings.flatMap(ring =>
    ring.map((point, i): [Point, Point] => [ring.at(i - 1)!, point]),
  );

function areNear(a: Rings, b: Rings): boolean {
  const reachM = NEAR_M + ROUNDING_M;
  if (!boxesMeet(boxOf(a[0]!, reachM), boxOf(b[0]!))) return false;
  if (ringsContain(a, b[0]![0]!) || ringsContain(b, a[0]![0]!)) return true;
  const others = edgesOf(b);
  return edgesOf(a).some(edge =>
    others.some(other => linkSegments(...edge, ...other).length <= reachM),
  );
}

const withRings = <Shape extends ZoneShape>(
  shapes: Shape[],
  frame: Frame,
): (Shape & {rings: Rings})[] =>
  shapes.map(shape => ({...shape, rings: zoneRings(shape, frame)}));

export const noFrontZone: Check<{stageId: string; zoneIds: string[]}> = {
  title: m.title,

  detect(measured) {
    const {plan, figures} = measured;
    const isLarge = (_: unknown, i: number): boolean =>
      figures.zones[i]!.population >= LARGE_CROWD;
    if (!figures.zones.some(isLarge)) return [];

    const frame = frameAt(figures.origin);
    const zones = withRings(plan.zones, frame);
    const closed = withRings(
      plan.structures.filter(({kind}) => kind === 'no-public'),
      frame,
    );
    const large = zones.filter(isLarge).filter(({type}) => holdsCrowd(type));
    const fronts = zones.filter(
      ({type, safeDensity}) => holdsCrowd(type) && safeDensity !== undefined,
    );
    return zones.flatMap(stage => {
      if (holdsCrowd(stage.type)) return [];
      const pits = closed.filter(({rings}) => areNear(rings, stage.rings));
      const isBefore = ({rings}: {rings: Rings}): boolean =>
        [stage, ...pits].some(part => areNear(rings, part.rings));
      const zoneIds = large.filter(isBefore).map(({id}) => id);
      if (zoneIds.length === 0 || fronts.some(isBefore)) return [];
      return {
        at: centreOfZone(measured, stage.id),
        subjects: refsTo('zones', [stage.id, ...zoneIds]),
        excess: 1,
        isCondition: true,
        detail: {stageId: stage.id, zoneIds},
      };
    });
  },

  describe: ({stageId, zoneIds}, wording) =>
    wording.format.intl.formatMessage(m.text, {
      zones: zoneNames(wording, zoneIds),
      stage: zoneName(wording, stageId),
    }),
  advice: m.advice,
};
