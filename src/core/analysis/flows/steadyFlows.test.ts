import {sumOf} from '../../lists';
import {finish} from '../../steps';
import {planOf, rectangle} from '../../testing/sites';
import {createCapacityAnalyser} from '../capacity';
import {problemOf, siteOf} from '../evacuation/site';
import {createSurveyor} from '../evacuation/survey';
import {createSiteShapes} from '../ground/shapes';
import {trafficOf} from './network';
import {steadyFlows} from './steadyFlows';

/** 1,000 people in a fenced square, with a 2 m gate in each of two sides. */
function twoGates() {
  const square = rectangle(0, 0, 40, 40);
  const plan = planOf({
    zones: [{rings: [square], population: 1000}],
    barriers: [{line: [...square, square[0]]}],
    exits: [0, 40].map(y => ({at: [20, y], widthM: 2, zoneIds: ['zones0']})),
  });
  const [scenario] = plan.scenarios;
  const shapes = createSiteShapes()(plan);
  const survey = finish(createSurveyor()(plan, shapes, scenario));
  const capacity = createCapacityAnalyser().site(plan).zones;
  return problemOf(finish(siteOf({plan, scenario, shapes, survey, capacity})));
}

/** Everybody goes to the second gate, but for a share of the first parcel. */
const startWith = ({known}, share) =>
  known.map((routes, source) =>
    [0, 1].map(exit => ({
      route: routes.find(route => route.exit === exit),
      share: exit - (source === 0 ? (2 * exit - 1) * share : 0),
    })),
  );

const QUEUE_MIN = 1000 / 164;
/** From the middle of a side, a square's ground is 0.593 of a side away on average. */
const WALK_MIN = (0.593 * 39.5) / 72;

test.each([
  [{withinMin: 10}, QUEUE_MIN / (10 - WALK_MIN)],
  [{}, QUEUE_MIN + WALK_MIN],
])(
  'a trace of people at a gate with no room left is moved, and nobody is lost: %j',
  (goal, wanted) => {
    const problem = twoGates();
    problem.capacities[problem.network.exits[0].stretches[0]] *= 1e-5;
    const {routing, answer} = finish(
      steadyFlows(problem, startWith(problem, 1e-5), {...goal, isWarm: true}),
    );
    const traffic = trafficOf(problem, routing);
    expect(sumOf(traffic, ({people}) => people)).toBeCloseTo(1000, 6);
    expect(answer / wanted).toBeCloseTo(1, 2);
  },
);

test('routes that lose people give an error, and no time', () => {
  const problem = twoGates();
  expect(() => finish(steadyFlows(problem, startWith(problem, NaN)))).toThrow(
    'The routes do not carry everybody',
  );
});
