import * as v from 'valibot';

import {kindOf} from '../objects/registry';
import {checkDensities} from './fieldRules';
import {
  ZONE_TYPES,
  type Project,
  type RecordList,
  type RecordOf,
  type Scenario,
  type Standard,
} from './records';
import {field, id, latLng, links, obeys, optional} from './schemaParts';
import {checkExitsNeeded, withShippedRules} from './standards';

/** Parsing drops unknown keys, so a key added to a record must be added here. */
type Entries<T> = Record<keyof T, v.GenericSchema>;

const date = v.pipe(
  v.string(),
  // Databases and Python put a space between the day and the time.
  v.transform(text => text.replace(' ', 'T')),
  v.regex(/^\d{4}-\d\d-\d\d(T|$)/),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const projectSchema: v.GenericSchema<unknown, Project> = v.object({
  id,
  name: field<string>('projectName'),
  createdAt: date,
  updatedAt: date,
  centre: latLng,
  zoom: field('zoom'),
  standardId: id,
  activeScenarioId: id,
  venue: optional(field<string>('optionalName')),
  eventDates: optional(field<string>('optionalName')),
  organiser: optional(field<string>('optionalName')),
  author: optional(field<string>('optionalName')),
  notes: optional(field<string>('notes')),
} satisfies Entries<Project>);

const densities = {
  safeDensity: field('safeDensity'),
  maxDensity: field('maxDensity'),
};

export const standardSchema: v.GenericSchema<unknown, Standard> = v.pipe(
  v.looseObject({}),
  v.transform(withShippedRules),
  v.object({
    id,
    name: field<string>('name'),
    ...densities,
    flowRatePpmPerM: field('flowRatePpmPerM'),
    walkSpeedMps: field('walkSpeedMps'),
    targetClearMin: field('targetClearMin'),
    maxTravelM: v.nullish(field('maxTravelM'), null),
    startDelayMin: field('startDelayMin'),
    minExitWidthM: field('minWidthM'),
    exitsNeeded: v.pipe(
      v.array(v.tuple([field('population'), field('exitCount')])),
      v.check(obeys(checkExitsNeeded)),
    ),
    loseWorstExit: v.boolean(),
    peoplePerExitM: v.nullable(field('peoplePerExitM')),
    turnRadiusM: field('radiusM'),
    maxDeadEndM: field('lengthM'),
    maxEmsReachM: field('lengthM'),
    policies: v.pipe(
      v.array(
        v.object({
          type: v.picklist(ZONE_TYPES),
          ...densities,
          notes: v.nullish(v.string(), ''),
        }),
      ),
      v.check(all => new Set(all.map(({type}) => type)).size === all.length),
    ),
    projectId: optional(id),
  } satisfies Entries<Standard>),
  v.check(standard =>
    [standard, ...standard.policies].every(obeys(checkDensities)),
  ),
);

const scenarioSchema: v.GenericSchema<unknown, Scenario> = v.object({
  id,
  projectId: id,
  name: field<string>('name'),
  popMultiplier: field('popMultiplier'),
  airDeratePct: field('airDeratePct'),
  disabledExitIds: links,
  isBaseline: v.boolean(),
} satisfies Entries<Scenario>);

export function recordSchema<L extends RecordList>(
  list: L,
): v.GenericSchema<unknown, RecordOf<L>>;
export function recordSchema(list: RecordList): v.GenericSchema {
  return list === 'scenarios' ? scenarioSchema : kindOf(list).schema;
}
