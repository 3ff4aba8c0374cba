import {analyse} from '../analysis/analyser';
import {scenarioOf} from '../plan/edits';
import {fixturePlan} from '../testing/fixturePlan';
import {planOf, rectangle} from '../testing/sites';
import {english} from './english';
import {createFormatter} from './formatter';
import {capacityWorking, clearanceSum, leavingWorking} from './working';

const format = createFormatter(english, 'metric');
const plain = text => text.replace(/\s/g, ' ');

function capacityLines(plan) {
  const {seats} = plan.zones[0];
  const [zone] = analyse(plan).zones;
  return capacityWorking(format, zone, scenarioOf(plan), seats).map(
    ({label, value, sum}) => plain([label, value, sum].join('|')),
  );
}

test('a stage and a stall each have a line, down to the usable area', () => {
  const plan = planOf({
    zones: [
      {rings: [rectangle(0, 0, 20, 50)]},
      {rings: [rectangle(0, 0, 10, 5)], type: 'stage'},
    ],
    structures: [{rings: [rectangle(10, 20, 3, 3)]}],
  });
  expect(capacityLines(plan).slice(0, 4)).toEqual([
    'Gross area|1,000 m²|',
    'Stages|− 50 m²|',
    'Structures|− 9 m²|',
    'Usable area|941 m²|',
  ]);
  expect(capacityLines(plan).at(-1)).toMatch(
    /^Maximum capacity\|4,705\|.*Not a figure to plan for$/,
  );
});

test('a capacity that seats set says so, and is not given as area × density', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 20, 50)], seats: 300}],
  });
  expect(capacityLines(plan).at(-2)).toBe(
    'Safe capacity|300|Its seats, which are no more than 1,000 m² × 2 people/m²',
  );
});

test('T_clear adds up when an exit has a flow rate of its own', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 20, 50)], population: 660}],
    exits: [{at: [70, 25], zoneIds: ['zones0'], flowRatePpmPerM: 66}],
  });
  expect(
    plain(clearanceSum(format, analyse(plan).zones[0], plan.standard)),
  ).toBe('T_clear 5.8 min = 660 ÷ 132 people/min + 60 m ÷ (1.2 m/s × 60)');
});

test('the start delay is a part of the time with everyone leaving', () => {
  const plan = fixturePlan('flows/start-delay');
  const [zone] = analyse(plan).zones;
  const [{sum}] = leavingWorking(format, zone, plan.standard);
  const parts = sum.match(/[\d.]+/g).map(Number);
  expect(plain(sum)).toMatch(/^Start delay .* \+ Queue .* \+ Walk /);
  expect(parts[0]).toBe(plan.standard.startDelayMin);
  expect(parts[0] + parts[1] + parts[2]).toBeCloseTo(zone.tTogetherMin, 1);
});

test('the working has a line for each deduction that applies, and no other', () => {
  expect(capacityLines(fixturePlan('capacity/air-derate'))).toEqual([
    'Gross area|1,000 m²|',
    'Air derate|− 200 m²|20 %',
    'Usable area|800 m²|',
    'Population|1,500|',
    'Density|1.88 people/m²|1,500 ÷ 800 m²',
    'Area per person|0.53 m²|',
    'Safe capacity|1,600|800 m² × 2 people/m², rounded down',
    'Maximum capacity|4,000|800 m² × 5 people/m², rounded down. Not a figure to plan for',
  ]);
});

test('T_clear is shown with its sum', () => {
  const plan = fixturePlan('capacity/clearance');
  expect(
    plain(clearanceSum(format, analyse(plan).zones[0], plan.standard)),
  ).toBe(
    'T_clear 5.8 min = 820 ÷ (2.0 m × 82 people/m/min) + 60 m ÷ (1.2 m/s × 60)',
  );
});
