import {analyse} from '../analysis/analyser';
import {barrierRuns} from '../objects/barrierRuns';
import {putRecord} from '../plan/edits';
import {carryAlong} from './carryAlong';
import {gapsOf} from './gap';
import {cutGap} from './gapCut';
import {joinEnds} from './joinEnds';
import {site} from './testing/site';
import {circle} from './tools/circle';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';

test.each([
  [rectangle, [-20, -20], [20, 20]],
  [circle, [0, 0], [20, 0]],
])(
  'joining the pieces of a version 1 fence changes no figure: %#',
  (tool, ...points) => {
    const s = site();
    const zone = s.draw(tool, ...points);
    const {followsZoneId: _, ...fence} = s.fence(zone);
    s.draw(exit, [0, 40]);
    s.plan = cutGap(s.plan, s.plan.barriers[0], s.at(20, 0), 3);
    s.plan = cutGap(s.plan, s.plan.barriers[0], s.at(0, -20), 2);
    const old = {
      ...putRecord(s.plan, 'zones', {...zone, population: 900}),
      barriers: barrierRuns(s.plan.barriers[0]).map((coordinates, i) => ({
        ...fence,
        id: `piece${i}`,
        geometry: {type: 'LineString', coordinates},
      })),
    };
    const join = plan => {
      const gap = gapsOf(plan, plan.barriers[0]).find(({facing}) => facing);
      return carryAlong(plan, joinEnds(plan, gap));
    };
    const joined = join(join(old));
    expect(joined.barriers).toMatchObject([{gaps: [{}, {}]}]);

    const [before, after] = [old, joined].map(plan => analyse(plan));
    expect(after.zones[0].usableM2).toBe(before.zones[0].usableM2);
    expect(after.site.tClearMin).toBeCloseTo(before.site.tClearMin, 2);
  },
);
