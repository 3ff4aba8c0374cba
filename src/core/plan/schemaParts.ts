import * as v from 'valibot';

import type {Position, ZoneShape} from '../geometry/shapes';
import {tidyLine, tidyShape} from '../geometry/tidy';
import {checkLine, checkPositions, checkZoneShape} from '../geometry/validity';
import {distinct} from '../lists';
import {checkField, type FieldName} from './fieldRules';
import type {PlanProblem} from './problem';

/** A broken rule ends the parse at once, with its own reason. */
export function obeys<T>(
  check: (value: T) => PlanProblem | null,
): (value: T) => true {
  return value => {
    const problem = check(value);
    if (problem) throw problem;
    return true;
  };
}

export const field = <T = number>(
  name: FieldName,
): v.GenericSchema<NoInfer<T>> =>
  v.custom<T>(obeys(value => checkField(name, value)));

/** Databases and scripts write null for a value that is left out. */
export const optional = <T>(
  schema: v.GenericSchema<T>,
): v.OptionalSchema<v.GenericSchema<unknown, T | undefined>, undefined> =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform(value => value ?? undefined),
    ),
  );

export const id = v.pipe(v.string(), v.nonEmpty());
export const links = v.pipe(
  v.array(id),
  v.transform(ids => distinct(ids)),
);
export const latLng = v.object({
  lat: field('latitude'),
  lng: field('longitude'),
});

const withoutAltitude = (at: Position): Position => [at[0], at[1]];
export const position = v.pipe(
  v.custom<Position>(obeys(at => checkPositions([at]))),
  v.transform(withoutAltitude),
);
export const point = v.object({
  type: v.literal('Point'),
  coordinates: position,
});
// One loop over a list is many times quicker than a schema for each point.
const positions = v.pipe(
  v.custom<Position[]>(Array.isArray),
  v.check(obeys<Position[]>(checkPositions)),
  v.transform(list => list.map(withoutAltitude)),
);
export const line = v.object({
  type: v.literal('LineString'),
  coordinates: v.pipe(
    positions,
    v.transform(tidyLine),
    v.check(obeys(checkLine)),
  ),
});

/** What every object on the map has. */
export const objectEntries = {
  id,
  projectId: id,
  name: optional(field<string>('optionalName')),
  /** Holds its number in place once an object before it has been deleted. */
  autoNumber: optional(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1e9)),
  ),
};

type Parsed<Entries extends v.ObjectEntries> = v.InferOutput<
  v.ObjectSchema<Entries, undefined>
>;

/** A record with these entries, and a polygon or a circle of at least this area. */
export function areaSchema<Entries extends v.ObjectEntries>(
  entries: Entries,
  leastM2: number,
): v.GenericSchema<unknown, Parsed<Entries> & ZoneShape> {
  // Valibot cannot follow a variant through entries that are not yet known.
  const shaped = v.variant('shape', [
    v.object({
      ...(entries as object),
      shape: v.picklist(['polygon', 'rectangle', 'freehand']),
      geometry: v.object({
        type: v.literal('Polygon'),
        coordinates: v.array(positions),
      }),
    }),
    v.object({
      ...(entries as object),
      shape: v.literal('circle'),
      centre: latLng,
      radiusM: field('radiusM'),
    }),
  ]);
  return v.pipe(
    shaped,
    v.check(area => obeys(() => checkZoneShape(area, leastM2))(area)),
    v.transform(area => tidyShape(area) as Parsed<Entries> & ZoneShape),
  );
}
