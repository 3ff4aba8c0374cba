import fs from 'node:fs';
import path from 'node:path';

import {createIntl} from '@formatjs/intl';

import {analyse} from '../analysis/analyser';
import {parsePlan} from '../plan/validate';
import {describeFinding} from './describeFinding';
import {describeRemedy} from './describeFix';
import {createFormatter} from './formatter';
import {capacityWorking, clearanceSum} from './working';

const CASES = path.join(__dirname, '../../../fixtures/cases');
const intl = createIntl({
  locale: 'en',
  onError: error => {
    throw error;
  },
});
const metric = createFormatter(intl, 'metric');

const planOf = name =>
  parsePlan(
    JSON.parse(fs.readFileSync(path.join(CASES, `${name}.json`), 'utf8')),
  );

function sentences(name, format = metric) {
  const plan = planOf(name);
  const analysis = analyse(plan);
  return analysis.findings.map(
    finding =>
      `${describeFinding(format, plan, analysis, finding)} ${describeRemedy(format, finding)}`,
  );
}

test('a shared exit is named with its zones, its time and both fixes', () => {
  expect(sentences('evacuation/shared-exit')).toEqual([
    expect.stringMatching(
      /^West and East need 15\.2 min through Exit 1 \(2\.0 m\)\. Widen Exit 1 to 3\.1 m, or admit 8\d\d fewer people\.$/,
    ),
  ]);
});

test('a queue at a gap says how wide the gap has to be', () => {
  expect(sentences('evacuation/narrow-gap')).toEqual([
    'Pen needs 16.9 min through a gap (1.5 m). Widen the gap to at least 2.7 m, or cut another. ' +
      'A wider exit will not help. Or admit 847 fewer people.',
  ]);
});

test('what stands in a gap is widened along with the gap', () => {
  for (const name of [
    'evacuation/exit-in-gap',
    'corridors/congestion-in-gap',
  ]) {
    expect(sentences(name)).toContainEqual(
      expect.stringContaining('gap that it stands in. Widen both to at least'),
    );
  }
});

test('every finding of the worked plans is whole sentences, in feet too', () => {
  const imperial = createFormatter(intl, 'imperial');
  const all = ['capacity', 'corridors', 'evacuation'].flatMap(group =>
    fs
      .readdirSync(path.join(CASES, group))
      .filter(file => !/^(expected|festival)/.test(file))
      .flatMap(file =>
        sentences(`${group}/${path.parse(file).name}`, imperial),
      ),
  );
  expect(all.length).toBeGreaterThan(30);
  for (const sentence of all) {
    expect(sentence).toMatch(/\. .+\.$/);
    expect(sentence).not.toMatch(/undefined|NaN|—|\d m²?(?!\w)/);
  }
});

test('the working has a line for each deduction that applies', () => {
  const plan = planOf('capacity/air-derate');
  const scenario = plan.scenarios.find(({airDeratePct}) => airDeratePct > 0);
  const lines = capacityWorking(metric, analyse(plan).zones[0], scenario);
  expect(lines.map(({label, value, sum}) => [label, value, sum])).toEqual([
    ['Gross area', '1,000 m²', undefined],
    ['Air derate', '− 200 m²', '20 %'],
    ['Usable area', '800 m²', undefined],
    ['Population', '1,500', undefined],
    ['Density', '1.88 people/m²', '1,500 ÷ 800 m²'],
    ['Safe capacity', '1,600', '800 m² × 2 people/m², rounded down'],
    ['Maximum capacity', '4,000', '800 m² × 5 people/m², rounded down'],
  ]);
});

test('T_clear is shown with its sum', () => {
  const plan = planOf('capacity/clearance');
  expect(clearanceSum(metric, analyse(plan).zones[0], plan.standard)).toBe(
    'T_clear 5.8 min = 820 ÷ (2.0 m × 82 people/m/min) + 60 m ÷ (1.2 m/s × 60)',
  );
});
