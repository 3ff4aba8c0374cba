import {frameAt} from '../geometry/frame';
import {casesOf, expectFigures} from '../testing/cases';
import {fixturePlan} from '../testing/fixturePlan';
import {analyse} from './analyser';

const PLACINGS = [
  {origin: [180, -17], turn: 0.7, mirror: 1, reversed: true},
  {origin: [30, 89.999], turn: 1e-4, mirror: -1, reversed: false},
  {origin: [151.2, -33.9], turn: 4, mirror: -1, reversed: true},
];

function placed(plan, {origin, turn, mirror, reversed}) {
  const {lng, lat} = plan.project.centre;
  const from = frameAt([lng, lat]);
  const to = frameAt(origin);
  const move = position => {
    const {x, y} = from.toPoint(position);
    return to.toPosition({
      x: mirror * x * Math.cos(turn) - y * Math.sin(turn),
      y: mirror * x * Math.sin(turn) + y * Math.cos(turn),
    });
  };
  const each = (list, change) =>
    reversed ? list.map(change).reverse() : list.map(change);
  const redrawn = (key, change) => record => ({
    ...record,
    [key]: {...record[key], coordinates: change(record[key].coordinates)},
  });
  const point = redrawn('point', move);
  const line = redrawn('geometry', points => each(points, move));
  const polygon = redrawn('geometry', rings =>
    rings.map(ring => each(ring, move)),
  );
  const circle = zone => {
    const centre = move([zone.centre.lng, zone.centre.lat]);
    return {...zone, centre: {lng: centre[0], lat: centre[1]}};
  };
  return {
    ...plan,
    zones: each(plan.zones, zone =>
      zone.shape === 'circle' ? circle(zone) : polygon(zone),
    ),
    structures: each(plan.structures, polygon),
    barriers: each(plan.barriers, line),
    corridors: each(plan.corridors, line),
    exits: each(plan.exits, point),
    congestionPoints: each(plan.congestionPoints, point),
  };
}

describe.each(['capacity', 'corridors', 'evacuation', 'flows', 'structures'])(
  '%s',
  group => {
    test.each(casesOf(group))(
      '%s keeps its figures when moved, turned, mirrored and reordered',
      (file, wanted) => {
        const plan = fixturePlan(`${group}/${file.replace('.json', '')}`);
        const {worstExitLost, ...site} = wanted.site ?? {};
        for (const placing of PLACINGS) {
          const got = analyse(placed(plan, placing));
          expectFigures(got.site, site);
          if (worstExitLost)
            expectFigures(got.site.worstExitLost, worstExitLost);
          for (const list of ['zones', 'corridors', 'congestionPoints']) {
            for (const figures of got[list]) {
              expectFigures(figures, wanted[list]?.[figures.id]);
            }
          }
        }
      },
    );
  },
);
