import {DEFAULT_STANDARD, SHIPPED_STANDARDS} from '../plan/standards';
import {fixtureText} from '../testing/cases';
import {writeProjectFile} from './projectFile';
import {readProjectFile} from '../testing/readProjectFile';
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
  [
    changed({version: 3}),
    'Unknown project file version (3). This app reads versions 1 to 2',
  ],
  [changed({version: undefined}), 'Unknown project file version (?)'],
  [changed({format: 'other'}), 'not a project file'],
  ['null', 'not a project file'],
  [text.slice(0, -10), 'damaged or incomplete JSON'],
])('refusal %# names its cause', (file, reason) => {
  expect(() => readProjectFile(file)).toThrow(reason);
});

describe('version 2', () => {
  const textV2 = fixtureText('project-v2.json');
  const edited = edit => {
    const data = JSON.parse(textV2);
    edit(data);
    return readProjectFile(JSON.stringify(data));
  };
  const NEW_RULES = [
    'startDelayMin',
    'minExitWidthM',
    'exitsNeeded',
    'loseWorstExit',
    'turnRadiusM',
    'maxDeadEndM',
    'maxEmsReachM',
  ];

  test('opens with every value, and is written as it was read', () => {
    const written = writeProjectFile(readProjectFile(textV2));
    expect(JSON.parse(written)).toEqual(JSON.parse(textV2));
  });

  test('is what a version 1 file is saved as', () => {
    const written = writeProjectFile(readProjectFile(text));
    expect(JSON.parse(written)).toMatchObject({
      ...JSON.parse(text),
      version: 2,
    });
  });

  test.each([null, undefined])('a new key that is %s is left out', blank => {
    const plan = edited(data => {
      data.structures = data.project.venue = data.barriers[1].gaps = blank;
      data.zones[2].seats = data.zones[3].safeDensity = blank;
      data.exits[4].use = data.exits[1].flowRatePpmPerM = blank;
      data.congestionPoints[0].lanes = data.standard.peoplePerExitM = blank;
      for (const key of NEW_RULES) data.standard[key] = blank;
    });
    const old = readProjectFile(text);
    expect(plan.structures).toEqual([]);
    expect(plan.zones).toEqual(old.zones);
    expect(plan.exits[1]).toEqual(old.exits[1]);
    expect(plan.standard).toEqual(old.standard);
    expect(writeProjectFile(plan)).not.toMatch(/venue|gaps|lanes|vehicles/);
  });

  test.each(SHIPPED_STANDARDS)(
    'a standard with the id $id takes its missing rules from that one',
    shipped => {
      const {standard} = edited(data => {
        data.standard = {...shipped, peoplePerExitM: undefined};
        data.project.standardId = shipped.id;
        for (const key of NEW_RULES) delete data.standard[key];
      });
      expect(standard).toEqual(shipped);
    },
  );

  test.each([
    [data => (data.structures[1].kind = 'tent'), /Structure “Toilets”.*kind/],
    [data => (data.zones[0].seats = 1.5), /Zone “Main field”.*Seats/],
    [data => (data.exits[0].use = 'staff'), /Exit “South gate”.*use/],
    [
      data => (data.barriers[0].followsZoneId = 'gone'),
      /“Site fence”.*no zone/,
    ],
    [data => data.standard.exitsNeeded.reverse(), /standard.*exits/i],
  ])('refusal %# names the object and the cause', (edit, reason) => {
    expect(() => edited(edit)).toThrow(reason);
  });
});
