import {analyse} from '../analysis/analyser';
import {planOf, rectangle} from '../testing/sites';
import {describeExitLost} from './describeExitLost';
import {english} from './english';
import {createFormatter} from './formatter';

function warning(population, places, standard = {}) {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 40, 50)], population}],
    exits: places.map(at => ({at, name: 'Gate', zoneIds: ['zones0']})),
  });
  plan.standard = {...plan.standard, ...standard};
  const format = createFormatter(english, 'metric');
  const lost = analyse(plan).site.worstExitLost;
  return describeExitLost(format, plan, lost).replace(/\s/g, ' ');
}

const BOTH_ENDS = [
  [20, 0],
  [20, 50],
];

test('a time inside the target is never called a failure, however far people walk', () => {
  expect(warning(400, BOTH_ENDS, {maxTravelM: 35})).toMatch(
    /^Without Gate, the site clears in 2\.\d min, within the target of 10 min\.$/,
  );
});

test('a time over the target is given beside it', () => {
  expect(warning(2000, BOTH_ENDS)).toMatch(
    /^Without Gate, the site needs 12\.\d min, over the target of 10 min\.$/,
  );
});

test('the loss of an only exit says how many it traps', () => {
  expect(warning(400, [[20, 0]])).toBe(
    'Without Gate, 400 people have no way out.',
  );
});
