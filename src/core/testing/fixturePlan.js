import {readProjectFile} from './readProjectFile';
import {fixtureText} from './cases';

/** A worked plan, such as 'capacity/rectangle'. */
export const fixturePlan = name =>
  readProjectFile(fixtureText(`cases/${name}.json`));
