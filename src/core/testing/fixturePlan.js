import fs from 'node:fs';
import path from 'node:path';

import {readProjectFile} from '../formats/projectFile';

export function fixturePlan(name) {
  const file = path.join(__dirname, '../../../fixtures/cases', `${name}.json`);
  return readProjectFile(fs.readFileSync(file, 'utf8'));
}
