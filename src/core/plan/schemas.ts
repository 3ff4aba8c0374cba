import * as v from 'valibot';

import {tidyLine, tidyShape} from '../geometry/tidy';
import {checkLine, checkPositions, checkZoneShape} from '../geometry/validity';
import {CORRIDOR_DEFAULTS} from './create';
import {checkDensities, checkField, type FieldName} from './fieldRules';
import type {PlanProblem} from './problem';
import {
  STRUCTURE_KINDS,
  ZONE_TYPES,
  type Barrier,
  type CongestionPoint,
  type Corridor,
  type Exit,
  type Position,
  type Project,
  type RecordList,
  type RecordOf,
  type Scenario,
  type Standard,
  type Structure,
  type Zone,
} from './records';
import {withShippedRules} from './standards';

/** Parsing drops unknown keys, so a key added to a record must be added here. */
type Entries<T> = Record<keyof T, v.GenericSchema>;

/** A broken rule ends the parse at once, with its own reason. */
function obeys<T>(check: (value: T) => PlanProblem | null): (value: T) => true {
  return value => {
    const problem = check(value);
    if (problem) throw problem;
    return true;
  };
}

const field = <T = number>(name: FieldName): v.GenericSchema<NoInfer<T>> =>
  v.custom<T>(obeys(value => checkField(name, value)));

/** Databases and scripts write null for a value that is left out. */
const optional = <T>(
  schema: v.GenericSchema<T>,
): v.OptionalSchema<v.GenericSchema<unknown, T | undefined>, undefined> =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform(value => value ?? undefined),
    ),
  );

const id = v.pipe(v.string(), v.nonEmpty());
const links = v.pipe(
  v.array(id),
  v.transform(ids => [...new Set(ids)]),
);
const date = v.pipe(
  v.string(),
  // Databases and Python put a space between the day and the time.
  v.transform(text => text.replace(' ', 'T')),
  v.regex(/^\d{4}-\d\d-\d\d(T|$)/),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
const latLng = v.object({lat: field('latitude'), lng: field('longitude')});

const withoutAltitude = (at: Position): Position => [at[0], at[1]];
const point = v.object({
  type: v.literal('Point'),
  coordinates: v.pipe(
    v.custom<Position>(obeys(at => checkPositions([at]))),
    v.transform(withoutAltitude),
  ),
});
// One loop over a list is many times quicker than a schema for each point.
const positions = v.pipe(
  v.custom<Position[]>(Array.isArray),
  v.check(obeys<Position[]>(checkPositions)),
  v.transform(list => list.map(withoutAltitude)),
);
const line = v.object({
  type: v.literal('LineString'),
  coordinates: v.pipe(
    positions,
    v.transform(tidyLine),
    v.check(obeys(checkLine)),
  ),
});
const polygon = v.object({
  type: v.literal('Polygon'),
  coordinates: v.array(positions),
});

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
    exitsNeeded: v.array(v.tuple([field('population'), field('exitCount')])),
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

const keys = {id, projectId: id};
const name = optional(field<string>('optionalName'));

const zoneEntries = {
  ...keys,
  name: field<string>('optionalName'),
  type: v.picklist(ZONE_TYPES),
  shape: v.picklist(['polygon', 'rectangle', 'freehand']),
  exclusionM2: field('exclusionM2'),
  population: field('population'),
  seats: optional(field('seats')),
  safeDensity: optional(field('safeDensity')),
} satisfies Entries<Zone>;

const structureEntries = {
  ...keys,
  name,
  kind: v.picklist(STRUCTURE_KINDS),
  shape: zoneEntries.shape,
} satisfies Entries<Structure>;

export const recordSchemas: {
  [L in RecordList]: v.GenericSchema<unknown, RecordOf<L>>;
} = {
  zones: v.pipe(
    v.variant('shape', [
      v.object({...zoneEntries, geometry: polygon}),
      v.object({
        ...zoneEntries,
        shape: v.literal('circle'),
        centre: latLng,
        radiusM: field('radiusM'),
      }),
    ]),
    v.check(zone => obeys(checkZoneShape)(zone)),
    v.transform(zone => tidyShape(zone)),
  ),
  structures: v.pipe(
    v.variant('shape', [
      v.object({...structureEntries, geometry: polygon}),
      v.object({
        ...structureEntries,
        shape: v.literal('circle'),
        centre: latLng,
        radiusM: field('radiusM'),
      }),
    ]),
    v.check(structure => obeys(checkZoneShape)(structure)),
    v.transform(structure => tidyShape(structure)),
  ),
  barriers: v.object({
    ...keys,
    name,
    geometry: line,
    heightM: field('heightM'),
    thicknessM: v.nullish(field('thicknessM'), 0.5),
    blocksFlow: v.boolean(),
    gaps: optional(
      v.array(
        v.object({id, at: point.entries.coordinates, widthM: field('widthM')}),
      ),
    ),
    followsZoneId: v.optional(v.nullable(id)),
  } satisfies Entries<Barrier>),
  exits: v.object({
    ...keys,
    name,
    point,
    widthM: field('widthM'),
    zoneIds: links,
    enabled: v.boolean(),
    use: optional(v.picklist(['public', 'vehicles'])),
    flowRatePpmPerM: optional(field('flowRatePpmPerM')),
  } satisfies Entries<Exit>),
  congestionPoints: v.object({
    ...keys,
    name,
    point,
    widthM: field('widthM'),
    expectedFlowPpm: field('expectedFlowPpm'),
    lanes: optional(field('lanes')),
    laneRatePpm: optional(field('laneRatePpm')),
    peakMin: optional(field('peakMin')),
  } satisfies Entries<CongestionPoint>),
  corridors: v.pipe(
    v.object({
      ...keys,
      name,
      kind: v.picklist(['ems', 'egress']),
      geometry: line,
      widthM: field('widthM'),
      minWidthM: v.nullish(field('minWidthM')),
    } satisfies Entries<Corridor>),
    v.transform(corridor => ({
      ...corridor,
      minWidthM:
        corridor.minWidthM ?? CORRIDOR_DEFAULTS[corridor.kind].minWidthM,
    })),
  ),
  scenarios: v.object({
    ...keys,
    name: field<string>('name'),
    popMultiplier: field('popMultiplier'),
    airDeratePct: field('airDeratePct'),
    disabledExitIds: links,
    isBaseline: v.boolean(),
  } satisfies Entries<Scenario>),
};
