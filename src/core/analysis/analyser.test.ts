import {finish} from '../steps';
import {pairs, planOf, rectangle} from '../testing/sites';
import {analyse, createAnalyser} from './analyser';

const exit = (at, widthM) => ({at, widthM, zoneIds: ['zones0']});
const fieldOf = (population, standard = {}) => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 40, 40)], population}],
    exits: [exit([20, 0], 2), exit([20, 300], 10)],
  });
  return {...plan, standard: {...plan.standard, ...standard}};
};

test('two analyses that take turns on one analyser leave each other alone', () => {
  const analyser = createAnalyser();
  const full = fieldOf(3000);
  const few = {...full, zones: [{...full.zones[0], population: 30}]};
  const alone = finish(analyser.clearance(full));

  const steps = analyser.clearance(full);
  let other = analyser.clearance(few);
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (other.next().done) other = analyser.clearance(few);
  }
  expect(step.value).toEqual(alone);
});

test('a wide mouth holds all who stand behind it, also among many zones', () => {
  const small = Array.from({length: 30}, (_, i) => ({
    rings: [rectangle(100 + 6 * i, 0, 5, 5)],
  }));
  const street = planOf({
    zones: [
      {rings: [rectangle(0, -320, 10.2, 342)], population: 6977},
      ...small,
    ],
    barriers: [
      {
        line: pairs('-0.05,0 -0.05,-320.05 10.25,-320.05 10.25,0'),
        thicknessM: 0.1,
      },
    ],
    exits: [exit([5, 45], 40)],
  });
  // 2 people/m² from 45 to 365 m away, at 82 a metre: 144 × ln((T − 0.625) ÷ (T − 5.07)) = 82.
  const {tClearMin} = finish(createAnalyser().clearance(street));
  expect(Math.abs(tClearMin / 10.86 - 1)).toBeLessThan(0.02);
});

test('a start delay past the target fails, and permits nobody', () => {
  const {site} = analyse(fieldOf(500, {startDelayMin: 12}));
  expect(site).toMatchObject({verdict: 'fail', permitted: 0});
});

test('a handful of people fill a share of the exit width', () => {
  const {fullest} = analyse(fieldOf(12, {peoplePerExitM: 500})).waysOut;
  expect(fullest.people).toBe(12);
  expect(fullest.ratio).toBeCloseTo(12 / (12 * 500), 4);
});
