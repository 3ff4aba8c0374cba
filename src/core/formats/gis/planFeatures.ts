import {defineMessages} from '@formatjs/intl';

import {recordGeometry} from '../../geometry/objectGeometry';
import type {Attributes} from '../../objects/kind';
import {figuresIn, kindOf, type FiguresOf} from '../../objects/registry';
import {scenarioOf} from '../../plan/edits';
import {OBJECT_LISTS, type ObjectList, type Plan} from '../../plan/records';
import {describeScenario} from '../../text/describeScenario';
import {objectName} from '../../text/objectName';
import {scenarioName} from '../../text/scenarioName';
import type {ReportSource} from '../report/model';
import {columnsOf, drawnShape, toAttribute} from './attributes';
import {gisGeometry, type GisGeometry} from './gisGeometry';

const m = defineMessages({
  scenario: {
    id: 'export.gis.scenario',
    defaultMessage: 'Figures are for the scenario “{name}” ({changes}).',
  },
});

export type PlanFeature = {
  list: ObjectList;
  attributes: Attributes & {id: string; name: string};
  geometry: GisGeometry;
};

function nameOfScenario({plan, analysis, format}: ReportSource): string {
  const scenario = scenarioOf(plan, analysis.scenarioId);
  return scenarioName(format.intl, plan.scenarios, scenario);
}

/** A sentence for the whole file. */
export function scenarioNote(source: ReportSource): string {
  const {plan, analysis, format} = source;
  return format.intl.formatMessage(m.scenario, {
    name: nameOfScenario(source),
    changes: describeScenario(format, scenarioOf(plan, analysis.scenarioId)),
  });
}

/** Every object, with what an import needs to make it what it was. */
export function planFeatures(source: ReportSource): PlanFeature[] {
  const {plan, analysis, format} = source;
  const scenario = nameOfScenario(source);
  return OBJECT_LISTS.flatMap(list =>
    plan[list].map((record): PlanFeature => {
      const {id} = record;
      const {object, results} = kindOf(list).gis;
      const name = objectName(format.intl, plan, {list, id});
      const geometry = gisGeometry(recordGeometry(record));

      const attributes: PlanFeature['attributes'] = {object, id, name};
      if (name !== record.name) attributes.autoName = name;
      for (const [field] of columnsOf(list)) {
        const value = (record as Record<string, unknown>)[field];
        if (value !== undefined) attributes[field] = toAttribute(value);
      }
      // A report's analysis is of this very plan, so it has every figure.
      const figures = figuresIn(analysis, list, id) as FiguresOf<ObjectList>;
      if (results) Object.assign(attributes, results(figures), {scenario});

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
