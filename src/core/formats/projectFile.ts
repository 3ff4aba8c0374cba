import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../plan/problem';
import type {Plan} from '../plan/records';
import {parsePlan} from '../plan/validate';
import {isObject, jsonByLines, numberIfNumeric} from './json';

const m = defineMessages({
  otherFormat: {
    id: 'projectFile.otherFormat',
    defaultMessage: 'This is not a project file: its format must be “{format}”',
  },
  otherVersion: {
    id: 'projectFile.otherVersion',
    defaultMessage:
      'Unknown project file version ({found}). This app reads versions 1 to {version}. If a newer app saved the file, update this one',
  },
});

const FORMAT = 'crowd-capacity-plan';
const VERSION = 2;

/** The whole plan, or a PlanProblem that names the object and the cause. */
export function planFromProjectData(data: unknown): Plan {
  if (!isObject(data) || data.format !== FORMAT) {
    throw new PlanProblem(m.otherFormat, {format: FORMAT});
  }
  const {format: _, version, ...plan} = data;
  if (![1, VERSION].includes(numberIfNumeric(version) as number)) {
    const found = typeof version === 'object' ? '?' : JSON.stringify(version);
    throw new PlanProblem(m.otherVersion, {
      found: found?.slice(0, 20) ?? '?',
      version: VERSION,
    });
  }
  return parsePlan(plan);
}

export function writeProjectFile(plan: Plan): string {
  return jsonByLines({format: FORMAT, version: VERSION, ...plan});
}
