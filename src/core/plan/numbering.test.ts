import {duplicateObject} from '../editing/duplicate';
import {geoJson} from '../formats/exporting/geoJson';
import {kml} from '../formats/exporting/kml';
import {projectJson} from '../formats/exporting/projectJson';
import {planKey} from '../formats/report/tables';
import {reportSource} from '../formats/testing/reportSource';
import {fullPlan, importAsProject} from '../formats/testing/samples';
import {LONDON, planOf} from '../testing/sites';
import {english as intl} from '../text/english';
import {objectName} from '../text/objectName';
import {newExit} from './create';
import {putRecord, removeRecord} from './edits';

const five = planOf({exits: [0, 10, 20, 30, 40].map(x => ({at: [x, 0]}))});
const without = (...places) =>
  places.reduce((plan, i) => removeRecord(plan, 'exits', `exits${i}`), five);
const refsOf = plan => plan.exits.map(({id}) => ({list: 'exits', id}));
const namesOf = plan => refsOf(plan).map(ref => objectName(intl, plan, ref));

test.each([
  [[0], [2, 3, 4, 5]],
  [
    [0, 1],
    [3, 4, 5],
  ],
  [
    [1, 0],
    [3, 4, 5],
  ],
  [
    [3, 1, 2],
    [1, 5],
  ],
  [[4], [1, 2, 3, 4]],
])('deleting places %j leaves the numbers %j', (places, numbers) => {
  const plan = without(...places);
  expect(namesOf(plan)).toEqual(numbers.map(number => `Exit ${number}`));
  expect(refsOf(plan).map(ref => planKey(plan, ref))).toEqual(
    numbers.map(number => `E${number}`),
  );
});

test('a new exit and a copy take the next numbers, not the free ones', () => {
  const plan = putRecord(without(0, 2), 'exits', newExit(five, LONDON, []));
  const copied = duplicateObject(plan, 'exits', plan.exits[0], 1).plan;
  expect(namesOf(copied)).toEqual([
    'Exit 2',
    'Exit 4',
    'Exit 5',
    'Exit 6',
    'Exit 7',
  ]);
});

test('a version 1 plan counts named objects too, before a deletion and after', () => {
  expect(namesOf(fullPlan())).toEqual([
    'South gate',
    'Exit 2',
    'Exit 3',
    'Spare',
  ]);
  expect(namesOf(removeRecord(fullPlan(), 'exits', 'south'))).toEqual([
    'Exit 2',
    'Exit 3',
    'Spare',
  ]);
});

test.each([projectJson, geoJson, kml])(
  'numbers come back from $id',
  async format => {
    const {plan} = await importAsProject(
      format.write(reportSource(without(0, 2))),
    );
    expect(namesOf(plan)).toEqual(['Exit 2', 'Exit 4', 'Exit 5']);
  },
);
