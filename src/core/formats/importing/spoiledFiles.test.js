import fc from 'fast-check';

import {analyse} from '../../analysis/analyser';
import {PlanProblem} from '../../plan/problem';
import {OBJECT_LISTS} from '../../plan/records';
import {parsePlan} from '../../plan/validate';
import {geoJson} from '../exporting/geoJson';
import {kml} from '../exporting/kml';
import {kmz} from '../exporting/kmz';
import {projectJson} from '../exporting/projectJson';
import {reportSource} from '../testing/reportSource';
import {fullPlanV2, importAsProject} from '../testing/samples';

const RUNS = {seed: 6, numRuns: Number(process.env.SPOIL_RUNS ?? 150)};
const source = reportSource(fullPlanV2());
const objectCount = plan => OBJECT_LISTS.flatMap(list => plan[list]).length;

/** Null for a clear refusal; otherwise the import, which must be a valid plan. */
async function outcomeOf(content) {
  let result;
  try {
    result = await importAsProject(content, {pointsAsExits: true});
  } catch (error) {
    if (error instanceof PlanProblem) return null;
    throw error;
  }
  expect(parsePlan(result.plan)).toEqual(result.plan);
  expect(analyse(result.plan).zones).toHaveLength(result.plan.zones.length);
  return result;
}

const splice = fc.record({
  at: fc.noBias(fc.nat()),
  remove: fc.nat(12),
  insert: fc.oneof(
    fc.uint8Array({maxLength: 3}),
    fc.constantFrom(
      '',
      '-',
      '9',
      '.',
      ',',
      '"',
      '<',
      '&',
      '[',
      '}',
      'e99',
      ' ',
    ),
  ),
});

function spliced(bytes, {at, remove, insert}) {
  const start = at % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(insert),
    bytes.subarray(start + remove),
  ]);
}

describe.each([projectJson, geoJson, kml, kmz])('$id', format => {
  let bytes;
  beforeAll(async () => {
    bytes = Buffer.from(await format.write(source));
  });

  test('with bytes changed gives a valid plan or a refusal', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(splice, {minLength: 1, maxLength: 3}),
        async splices => {
          await outcomeOf(splices.reduce(spliced, bytes));
        },
      ),
      RUNS,
    ));

  test('cut short never comes in as a part of itself', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), async at => {
        const kept = bytes.subarray(0, at % (bytes.length - 2));
        expect(await outcomeOf(kept)).toBeNull();
      }),
      RUNS,
    ));
});

function* slotsOf(value) {
  if (typeof value !== 'object' || value === null) return;
  for (const key of Object.keys(value)) {
    yield [value, key];
    yield* slotsOf(value[key]);
  }
}

const oddValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    -1,
    0,
    1e308,
    1e-9,
    '',
    '__proto__',
    [],
    [[]],
    {},
  ),
  fc.jsonValue({maxDepth: 2}),
);

test.each([projectJson, geoJson])(
  '$id with a value changed loses nothing unsaid',
  format => {
    const text = format.write(source);
    return fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), oddValue, async (pick, value) => {
        const data = JSON.parse(text);
        const slots = [...slotsOf(data)];
        const [holder, key] = slots[pick % slots.length];
        holder[key] = value;
        const result = await outcomeOf(data);
        if (!result) return;
        const inFile = data.features?.length ?? objectCount(data);
        expect(objectCount(result.plan) + result.skipped.length).toBe(inFile);
      }),
      RUNS,
    );
  },
);
