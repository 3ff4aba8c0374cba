import {createReadStream} from 'node:fs';
import {basename} from 'node:path';
import {buffer} from 'node:stream/consumers';

import {analyse, createAnalyser} from '../core/analysis/analyser';
import type {Finding} from '../core/analysis/results';
import {findFixes} from '../core/checks/fixes/findFixes';
import {projectFromShapes} from '../core/formats/importing/projectFromShapes';
import {readFile} from '../core/formats/importing/readFile';
import {importWarnings} from '../core/formats/importing/warnings';
import {LIMITS} from '../core/plan/fieldRules';
import {describeProblem} from '../core/plan/problem';
import type {ObjectList, Plan} from '../core/plan/records';
import {DEFAULT_STANDARD} from '../core/plan/standards';
import {finish} from '../core/steps';
import {describeFinding} from '../core/text/describeFinding';
import {describeRemedy} from '../core/text/describeFix';
import {english as intl} from '../core/text/english';
import {createFormatter} from '../core/text/formatter';
import {objectName} from '../core/text/objectName';

export type Options = {pointsAsExits?: boolean; runsFixes?: boolean};

const format = createFormatter(intl, 'metric');

/** Adds names and sentences, and leaves out what is only drawn on the map. */
function forScripts(plan: Plan, runsFixes: boolean): object {
  const analysis = analyse(plan);
  const analyser = createAnalyser();
  const named = (list: ObjectList, items: {id: string}[]): object[] =>
    items.map(({id, ...own}) => ({
      id,
      name: objectName(intl, plan, {list, id}),
      ...own,
    }));
  function inWords(finding: Finding): object {
    const fixes = runsFixes
      ? finish(findFixes(plan, analysis, finding, {analyser}))
      : undefined;
    return {
      kind: finding.kind,
      at: finding.at,
      subjects: finding.subjects,
      text: describeFinding(format, plan, analysis, finding),
      remedy: describeRemedy(format, finding, fixes),
      fixes: fixes?.map(({kind, label, note, at, verdict}) => ({
        kind,
        text: label(format),
        note: note?.(format) ?? null,
        at: at ?? null,
        verdict,
      })),
    };
  }
  const zones = analysis.zones.map(
    ({route: _route, cutOffGround: _ground, ...own}) => own,
  );
  const {routes: _routes, origin: _origin, nearestExit, ...figures} = analysis;
  return {
    ...figures,
    nearestExit: {bottlenecks: nearestExit.bottlenecks},
    zones: named('zones', zones),
    exits: named('exits', analysis.exits),
    congestionPoints: named('congestionPoints', analysis.congestionPoints),
    corridors: named('corridors', analysis.corridors),
    findings: analysis.findings.map(inWords),
    conditions: analysis.conditions.map(inWords),
  };
}

async function resultOf(
  path: string,
  {pointsAsExits = false, runsFixes = false}: Options,
): Promise<object> {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(
    createReadStream(path, {end: LIMITS.fileBytes, highWaterMark: 2 ** 20}),
  );
  const file = await readFile(bytes);
  if (file.kind === 'project')
    return {...forScripts(file.plan, runsFixes), warnings: []};

  const result = projectFromShapes(file, {
    intl,
    pointsAsExits,
    fileName: basename(path),
    standard: DEFAULT_STANDARD,
  });
  const {plan, skipped, barePoints} = result;
  return {
    ...forScripts(plan, runsFixes),
    warnings: importWarnings(format, result),
    skipped: skipped.map(({name, problem}) => ({
      name,
      reason: problem.message,
    })),
    skippedPoints: pointsAsExits ? 0 : barePoints,
  };
}

/** The file's analysis, or `{error}` with the reason why it is refused. */
export async function analyseFile(
  path: string,
  options: Options = {},
): Promise<object> {
  try {
    return await resultOf(path, options);
  } catch (error) {
    return {error: describeProblem(intl, error)};
  }
}
