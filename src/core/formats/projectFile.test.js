import {DEFAULT_STANDARD} from '../plan/standards';
import {fixtureText} from '../testing/cases';
import {readProjectFile, writeProjectFile} from './projectFile';
import {AWKWARD_NAME} from './testing/samples';

const text = fixtureText('project-v1.json');
const changed = change => JSON.stringify({...JSON.parse(text), ...change});

test('a version 1 file opens with every value as it was saved', () => {
  const {format, version, ...saved} = JSON.parse(text);
  const plan = readProjectFile(text);
  expect([format, version]).toEqual(['crowd-capacity-plan', 1]);
  expect(plan).toEqual({
    ...saved,
    standard: {...DEFAULT_STANDARD, ...saved.standard},
    structures: [],
  });
  expect(plan.zones[2]).toMatchObject({name: AWKWARD_NAME, radiusM: 10});
});

test('writing and reading again changes nothing', () => {
  const plan = readProjectFile(text);
  expect(readProjectFile(writeProjectFile(plan))).toEqual(plan);
});

test('a byte-order mark and Windows line ends change nothing', () => {
  const windows = `\ufeff${text.replaceAll('\n', '\r\n')}`;
  expect(readProjectFile(windows)).toEqual(readProjectFile(text));
});

test('a date may have a space before its time', () => {
  const spaced = text.replace('2027-01-06T09', '2027-01-06 09');
  expect(readProjectFile(spaced).project.createdAt).toBe(
    '2027-01-06T09:00:00.000Z',
  );
});

test.each([
  [changed({version: 3}), 'Unknown project file version (3)'],
  [changed({version: undefined}), 'Unknown project file version (?)'],
  [changed({format: 'other'}), 'not a project file'],
  ['null', 'not a project file'],
  [text.slice(0, -10), 'damaged or incomplete JSON'],
])('refusal %# names its cause', (file, reason) => {
  expect(() => readProjectFile(file)).toThrow(reason);
});
