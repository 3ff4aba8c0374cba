import * as v from 'valibot';

/** What a column of JSON holds; null if it is damaged. */
export function unlessDamaged<Value>(
  schema: v.GenericSchema<unknown, Value>,
  json: string,
): Value | null {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}
