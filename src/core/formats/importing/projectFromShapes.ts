import {defineMessages} from '@formatjs/intl';

import {RADIANS} from '../../geometry/frame';
import {byList} from '../../objects/registry';
import {newPlan} from '../../plan/create';
import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import type {Plan, Standard} from '../../plan/records';
import {BASELINE_NAME} from '../../plan/scenarios';
import {parsePlan, parseRecord} from '../../plan/validate';
import {clipText} from '../../text/clipText';
import {siteExtent} from '../gis/siteExtent';
import {isObject} from '../json';
import {addShapes, type ShapeImport, type ShapeOptions} from './addShapes';
import type {ShapeFile} from './readFile';
import {isExported} from './tags';

const m = defineMessages({
  untitled: {id: 'import.untitled', defaultMessage: 'Imported site'},
  settings: {
    id: 'import.settings',
    defaultMessage: 'The project settings in this file are damaged',
  },
});

/** The metres that fit across a phone at zoom 0, on the equator. */
const PHONE_ACROSS_M = 50_000_000;

type Options = ShapeOptions & {fileName: string; standard: Standard};

function fitted(plan: Plan): Plan {
  const extent = siteExtent(plan);
  if (!extent) return plan;
  const {box, frame} = extent;
  const [lng, lat] = frame.origin;
  const acrossM = Math.max(box.maxX - box.minX, box.maxY - box.minY, 30);
  const fitsM = PHONE_ACROSS_M * Math.cos(lat * RADIANS);
  const zoom = Math.max(2, Math.log2(fitsM / acrossM));
  return {...plan, project: {...plan.project, centre: {lat, lng}, zoom}};
}

/** The app's own export comes back with its standard and its scenarios. */
function restored(file: ShapeFile, options: ShapeOptions): ShapeImport {
  const {settings} = file;
  if (!isObject(settings) || !Array.isArray(settings.scenarios)) {
    throw new PlanProblem(m.settings);
  }
  const scenarios = settings.scenarios.map(one =>
    parseRecord('scenarios', one),
  );
  const closingOnly = (exitIds: Set<string>): Plan['scenarios'] =>
    scenarios.map(scenario => ({
      ...scenario,
      disabledExitIds: scenario.disabledExitIds.filter(id => exitIds.has(id)),
    }));

  const bare = parsePlan({
    ...settings,
    ...byList(() => []),
    scenarios: closingOnly(new Set()),
  });
  const result = addShapes(file, bare, options);
  const exitIds = new Set(result.plan.exits.map(({id}) => id));
  return {
    ...result,
    plan: {...result.plan, scenarios: closingOnly(exitIds)},
    reopened: scenarios.filter(({disabledExitIds}) =>
      disabledExitIds.some(id => !exitIds.has(id)),
    ),
  };
}

/** A new project from a GeoJSON, KML or KMZ file. @throws PlanProblem */
export function projectFromShapes(
  file: ShapeFile,
  options: Options,
): ShapeImport {
  if (file.settings) return restored(file, options);

  const {intl, fileName, standard} = options;
  const stem = fileName.replace(/\.\w+$/, '').trim();
  const name =
    clipText(stem, LIMITS.projectNameLength) || intl.formatMessage(m.untitled);
  const plan = newPlan(name, standard, BASELINE_NAME);
  const result = addShapes(file, plan, options);
  return {
    ...result,
    plan: fitted(result.plan),
    lostSettings: file.features.some(({attributes}) => isExported(attributes)),
  };
}
