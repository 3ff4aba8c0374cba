// Bundled and run by ../phoneRuntime.node.test.js.
import '..';

import {createIntl} from '@formatjs/intl';

import {analyse} from '../../../core/analysis/analyser';
import {safeFileName} from '../../../core/formats/exporting/fileName';
import {EXPORT_FORMATS} from '../../../core/formats/exporting/registry';
import {projectFromShapes} from '../../../core/formats/importing/projectFromShapes';
import {readFile} from '../../../core/formats/importing/readFile';
import {readProjectFile} from '../../../core/testing/readProjectFile';
import {DEFAULT_RISK_THRESHOLDS} from '../../../core/plan/records';
import {createFormatter} from '../../../core/text/formatter';

const READ_BACK = ['json', 'geojson', 'kml', 'kmz'];

/** Exports the plan in every format. Gives its text, or its zones as read back. */
export async function roundTrips(projectFile, locale, messages) {
  const intl = createIntl({
    locale,
    defaultLocale: locale,
    messages,
    onError(error) {
      throw error;
    },
  });
  const plan = readProjectFile(projectFile);
  const source = {
    plan,
    analysis: analyse(plan),
    riskThresholds: DEFAULT_RISK_THRESHOLDS,
    format: createFormatter(intl, 'metric'),
    date: new Date('2027-06-15T12:00:00Z'),
  };

  async function zonesIn(content) {
    const file = await readFile(
      typeof content === 'string'
        ? new TextEncoder().encode(`\ufeff${content}`)
        : content,
    );
    return (file.plan ?? projectFromShapes(file, {intl}).plan).zones;
  }

  const results = {};
  for (const {id, extension, write} of EXPORT_FORMATS) {
    const content = await write(source);
    results[safeFileName(plan.project.name, id, extension)] =
      READ_BACK.includes(extension) ? await zonesIn(content) : content;
  }
  return JSON.stringify(results);
}
