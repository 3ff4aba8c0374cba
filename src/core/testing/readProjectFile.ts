import {parseJson} from '../formats/json';
import {planFromProjectData} from '../formats/projectFile';
import type {Plan} from '../plan/records';

/** What `readFile` does once it knows a project file, with no promise to wait for. */
export const readProjectFile = (text: string): Plan =>
  planFromProjectData(parseJson(text));
