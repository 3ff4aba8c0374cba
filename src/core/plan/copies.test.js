import {fixturePlan} from '../testing/fixturePlan';
import {english} from '../text/english';
import {checkNameIsFree, namedApart} from './copies';

const plan = fixturePlan('capacity/rectangle');
const {project, standard} = plan;

test('a file that clashes with nothing keeps its names and date', () => {
  const device = {projects: [{name: 'Other'}], standards: [standard]};
  expect(namedApart(english, plan, device)).toBe(plan);
});

test('a project beside its original gets a name and date of its own', () => {
  const projects = [project, {name: `${project.name} (copy)`}];
  const apart = namedApart(english, plan, {projects, standards: []});
  expect(apart.project.name).toBe(`${project.name} (copy 2)`);
  expect(apart.project.updatedAt).not.toBe(project.updatedAt);
});

test('other values do not come in under the name of one of the user’s standards', () => {
  const standards = [{...standard, id: 'mine', minExitWidthM: 2}];
  expect(namedApart(english, plan, {projects: [], standards}).standard).toEqual(
    {
      ...standard,
      name: `${standard.name} (imported)`,
    },
  );
});

test('case and spacing do not make a name free', () => {
  const others = [{name: 'Sold out'}];
  expect(checkNameIsFree(' sold  OUT', others).message).toContain('in use');
  expect(checkNameIsFree('Sold out 2', others)).toBeNull();
});
