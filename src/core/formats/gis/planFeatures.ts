import {recordGeometry} from '../../geometry/objectGeometry';
import {OBJECT_LISTS, type ObjectList, type Plan} from '../../plan/records';
import {objectName} from '../../text/objectName';
import type {ReportSource} from '../report/model';
import {drawnShape, GIS_OBJECTS} from './attributes';
import {gisGeometry, type GisGeometry} from './gisGeometry';

export type Attributes = Record<
  string,
  string | number | boolean | string[] | null
>;

export type PlanFeature = {
  list: ObjectList;
  attributes: Attributes & {id: string; name: string};
  geometry: GisGeometry;
};

/** Results ride along for the GIS user; an import ignores them. */
function resultsOf(
  {analysis}: ReportSource,
  list: ObjectList,
  i: number,
): Attributes {
  switch (list) {
    case 'zones': {
      const zone = analysis.zones[i]!;
      return {
        grossM2: zone.grossM2,
        usableM2: zone.usableM2,
        people: zone.population,
        density: zone.density,
        safeCapacity: zone.safeCapacity,
        maxCapacity: zone.maxCapacity,
        permitted: zone.permitted,
        risk: zone.risk,
        tClearMin: zone.tClearMin,
        tTogetherMin: zone.tTogetherMin,
        evacuation: zone.evacuation,
      };
    }
    case 'barriers':
      return {};
    case 'exits':
      return {state: analysis.exits[i]!.state};
    case 'congestionPoints': {
      const {ratio, flagged} = analysis.congestionPoints[i]!;
      return {ratio, flagged};
    }
    case 'corridors': {
      const {clearWidthM, passes} = analysis.corridors[i]!;
      return {clearWidthM, passes};
    }
  }
}

/** Every object, with what an import needs to make it what it was. */
export function planFeatures(source: ReportSource): PlanFeature[] {
  const {plan, format} = source;
  return OBJECT_LISTS.flatMap(list =>
    plan[list].map((record, i): PlanFeature => {
      const {id} = record;
      const {object, fields} = GIS_OBJECTS[list];
      const name = objectName(format.intl, plan, {list, id});
      const geometry = gisGeometry(recordGeometry(record));

      const attributes: PlanFeature['attributes'] = {object, id, name};
      if (name !== record.name) attributes.autoName = name;
      for (const field of fields)
        attributes[field] = (record as unknown as Attributes)[field]!;
      Object.assign(attributes, resultsOf(source, list, i));

      const shape = 'shape' in record ? record.shape : null;
      if (shape) attributes.shape = shape;
      if (
        shape === 'circle' ||
        shape === 'rectangle' ||
        geometry.type.startsWith('Multi')
      ) {
        attributes.drawnAs = JSON.stringify(drawnShape(record));
      }
      return {list, attributes, geometry};
    }),
  );
}

export function planSettings({project, standard, scenarios}: Plan): object {
  return {project, standard, scenarios};
}
