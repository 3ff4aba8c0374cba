import {holdsCrowd} from '../../analysis/occupancy';
import {frameAt, type Frame, type Point} from '../../geometry/frame';
import {ringsContain} from '../../geometry/planar';
import {zoneRings} from '../../geometry/zoneRings';
import {barrierRuns} from '../../objects/barrierRuns';
import type {Barrier, Zone} from '../../plan/records';
import type {Measured} from '../check';

/** The plan in metres, roughly: enough to suggest a place. The analysis then judges it. */
export type SiteOutlines = {
  frame: Frame;
  zones: {zone: Zone; rings: Point[][]}[];
  fences: {barrier: Barrier; line: Point[]}[];
  isInZone: (at: Point) => boolean;
  /** On a stage or a structure. */
  isBuiltOn: (at: Point) => boolean;
};

export function outlinesOf({plan, figures}: Measured): SiteOutlines {
  const frame = frameAt(figures.origin);
  const zones = plan.zones.map(zone => ({zone, rings: zoneRings(zone, frame)}));
  const built = [
    ...zones.filter(({zone}) => !holdsCrowd(zone.type)).map(({rings}) => rings),
    ...plan.structures.map(structure => zoneRings(structure, frame)),
  ];
  return {
    frame,
    zones,
    fences: plan.barriers
      .filter(({blocksFlow}) => blocksFlow)
      .flatMap(barrier =>
        barrierRuns(barrier).map(run => ({
          barrier,
          line: run.map(frame.toPoint),
        })),
      ),
    isInZone: at => zones.some(({rings}) => ringsContain(rings, at)),
    isBuiltOn: at => built.some(rings => ringsContain(rings, at)),
  };
}
