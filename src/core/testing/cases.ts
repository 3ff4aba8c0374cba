import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const fixturePath = name => join(__dirname, '../../../fixtures', name);
export const fixtureText = name => readFileSync(fixturePath(name), 'utf8');

export const readCase = (group, file) =>
  JSON.parse(fixtureText(`cases/${group}/${file}`));

/** [file, expected figures] for each worked plan of a group. */
export const casesOf = group =>
  Object.entries(readCase(group, 'expected.json'));

/** Checks each expected figure. A pair of numbers is a range. */
export function expectFigures(got, wanted = {}) {
  for (const [key, want] of Object.entries(wanted)) {
    expect(got).toHaveProperty([key]);
    const fits =
      Array.isArray(want) && got[key] >= want[0] && got[key] <= want[1];
    expect({[key]: fits ? want : got[key]}).toEqual({[key]: want});
  }
}
