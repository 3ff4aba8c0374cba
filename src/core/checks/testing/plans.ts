import {createIntl} from '@formatjs/intl';

import {analyse} from '../../analysis/analyser';
import {SHIPPED_STANDARDS} from '../../plan/standards';
import {parsePlan} from '../../plan/validate';
import {finish} from '../../steps';
import {fixtureText} from '../../testing/cases';
import {planOf, rectangle} from '../../testing/sites';
import {describeFinding} from '../../text/describeFinding';
import {createFormatter} from '../../text/formatter';
import {findFixes} from '../fixes/findFixes';

const intl = createIntl({
  locale: 'en',
  onError: error => {
    throw error;
  },
});
export const metric = createFormatter(intl, 'metric');
export const imperial = createFormatter(intl, 'imperial');

export const workedPlan = name =>
  parsePlan(JSON.parse(fixtureText(`cases/${name}.json`)));

export const shipped = id => SHIPPED_STANDARDS.find(one => one.id === id);

export const under = (plan, values) => ({
  ...plan,
  standard: {...plan.standard, ...values},
  project: {...plan.project, standardId: values.id ?? plan.standard.id},
});

export const door = (x, y, widthM = 4, more) => ({
  at: [x, y],
  widthM,
  zoneIds: ['zones0'],
  ...more,
});

/** 100 m × 60 m, with three sound exits unless given others. */
export const field = (population, {zones = [], ...drawn} = {}) =>
  planOf({
    zones: [{rings: [rectangle(0, 0, 100, 60)], population}, ...zones],
    exits: [door(0, 30), door(100, 30), door(50, 0)],
    ...drawn,
  });

export const kindsOf = list => list.map(({kind}) => kind);

/** A plan's analysis, and the words and fixes of its findings and conditions by kind. */
export function checked(plan, format = metric) {
  const analysis = analyse(plan);
  const of = kind =>
    [...analysis.findings, ...analysis.conditions].find(
      one => one.kind === kind,
    );
  const fixes = kind => finish(findFixes(plan, analysis, of(kind)));
  return {
    analysis,
    findings: kindsOf(analysis.findings),
    conditions: kindsOf(analysis.conditions),
    text: kind => describeFinding(format, plan, analysis, of(kind)),
    fixes,
    labels: kind => fixes(kind).map(fix => fix.label(format)),
  };
}
