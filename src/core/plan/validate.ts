import {defineMessages} from '@formatjs/intl';
import * as v from 'valibot';

import {byList, kindOf, type ObjectLists} from '../objects/registry';
import {checkCounts} from './limits';
import {checkLinks} from './links';
import {checkLimits, sameExtents} from './planSize';
import {PlanProblem, type Phrase} from './problem';
import {
  OBJECT_LISTS,
  RECORD_LISTS,
  type Plan,
  type RecordList,
  type RecordOf,
  type Standard,
} from './records';
import {projectSchema, recordSchema, standardSchema} from './schemas';
import {quoted, subjectOf, THE_PROJECT, THE_STANDARD} from './subjects';

const m = defineMessages({
  notARecord: {
    id: 'record.notARecord',
    defaultMessage: 'This is not a record of a plan',
  },
  missing: {id: 'record.missing', defaultMessage: '{key} is missing'},
  invalid: {id: 'record.invalid', defaultMessage: '{key} is not valid'},
});

const list = v.custom<unknown[]>(Array.isArray);
const partsSchema = v.object({
  project: v.unknown(),
  standard: v.unknown(),
  ...byList(name => (kindOf(name).since > 1 ? v.nullish(list, []) : list)),
  scenarios: list,
});

function refuse(problem: PlanProblem | null): void {
  if (problem) throw problem;
}

function problemOf(run: () => unknown): PlanProblem | null {
  try {
    run();
    return null;
  } catch (error) {
    if (error instanceof PlanProblem) return error;
    throw error;
  }
}

function parse<T>(
  schema: v.GenericSchema<unknown, T>,
  data: unknown,
  subject?: Phrase,
): T {
  try {
    const result = v.safeParse(schema, data, {abortEarly: true});
    if (result.success) return result.output;
    const [issue] = result.issues;
    const key = v.getDotPath(issue);
    if (!key) throw new PlanProblem(m.notARecord);
    const reason = issue.input === undefined ? m.missing : m.invalid;
    throw new PlanProblem(reason, {key: quoted(key)});
  } catch (error) {
    throw subject && error instanceof PlanProblem ? error.in(subject) : error;
  }
}

function parseList<L extends RecordList>(
  name: L,
  records: unknown[],
): RecordOf<L>[] {
  return records.map((record, index) =>
    parse(recordSchema(name), record, subjectOf(name, record, index)),
  );
}

/** Counted before anything is checked, so that too much is refused quickly. */
function roughPointCount(record: unknown): number {
  const {geometry} = (record ?? {}) as {geometry?: {coordinates?: unknown}};
  const parts = geometry?.coordinates;
  if (!Array.isArray(parts)) return 1;
  if (!Array.isArray(parts[0]?.[0])) return parts.length;
  return parts.reduce(
    (sum, ring) =>
      sum + (Array.isArray(ring) ? Math.max(1, ring.length - 1) : 1),
    0,
  );
}

/**
 * The plan that `data` holds, without unknown keys or repeated points.
 * @throws PlanProblem that names the object and the cause.
 */
export function parsePlan(data: unknown): Plan {
  const parts = parse(partsSchema, data);
  const objects = OBJECT_LISTS.flatMap(name => parts[name]);
  refuse(
    checkCounts({objects: Math.max(objects.length, parts.scenarios.length)}),
  );
  const points = objects.map(roughPointCount).reduce((a, b) => a + b, 0);
  refuse(checkCounts({points}));
  const plan: Plan = {
    project: parse(projectSchema, parts.project, THE_PROJECT),
    standard: parse(standardSchema, parts.standard, THE_STANDARD),
    ...(byList(name => parseList(name, parts[name])) as ObjectLists),
    scenarios: parseList('scenarios', parts.scenarios),
  };
  refuse(checkLinks(plan) ?? checkLimits(plan));
  return plan;
}

/** One record, tidied. @throws PlanProblem that names the cause alone. */
export function parseRecord<L extends RecordList>(
  name: L,
  data: unknown,
): RecordOf<L> {
  return parse(recordSchema(name), data);
}

/** Why one record is not valid by itself, as while it is being dragged. */
export function checkRecord(
  name: RecordList,
  record: unknown,
): PlanProblem | null {
  return problemOf(() => parseRecord(name, record));
}

type AnyRecord = RecordOf<RecordList>;

const TRIANGLE = [
  [0, 0],
  [0.001, 0],
  [0, 0.001],
  [0, 0],
];
const SOUND_GEOMETRY = {
  Polygon: {type: 'Polygon', coordinates: [TRIANGLE]},
  LineString: {type: 'LineString', coordinates: TRIANGLE},
};

/** A long outline is slow to check, so one that is kept gives way to a short one. */
function worthChecking(record: AnyRecord, old: AnyRecord | undefined): unknown {
  return old &&
    'geometry' in old &&
    'geometry' in record &&
    old.geometry === record.geometry
    ? {...record, geometry: SOUND_GEOMETRY[record.geometry.type]}
    : record;
}

function checkChanged(
  name: RecordList,
  before: AnyRecord[],
  after: AnyRecord[],
): void {
  const olds = new Map(before.map(record => [record.id, record]));
  for (const record of after) {
    const old = olds.get(record.id);
    if (record !== old) parse(recordSchema(name), worthChecking(record, old));
  }
}

export function checkStandard(standard: Standard): PlanProblem | null {
  return problemOf(() => parse(standardSchema, standard));
}

/**
 * Why a valid plan may not become `after`. Only changed records are looked
 * into, and the reason does not name them: the user has just edited them.
 */
export function checkEdit(before: Plan, after: Plan): PlanProblem | null {
  return problemOf(() => {
    if (after.project !== before.project) parse(projectSchema, after.project);
    if (after.standard !== before.standard)
      refuse(checkStandard(after.standard));
    for (const name of RECORD_LISTS) {
      if (after[name] === before[name]) continue;
      refuse(checkCounts({objects: after[name].length}));
      checkChanged(name, before[name], after[name]);
    }
    refuse(checkLinks(after));
    if (!sameExtents(before, after)) refuse(checkLimits(after));
  });
}
