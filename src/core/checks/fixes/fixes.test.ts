import fc from 'fast-check';

import {analyse, createAnalyser} from '../../analysis/analyser';
import {onSites, randomSites} from '../../analysis/testing/randomSites';
import {frameAt} from '../../geometry/frame';
import {SHIPPED_STANDARDS} from '../../plan/standards';
import {parsePlan} from '../../plan/validate';
import {finish} from '../../steps';
import {LONDON, pairs, planOf, rectangle} from '../../testing/sites';
import {describeRemedy} from '../../text/describeFix';
import {
  checked,
  door,
  field,
  imperial,
  kindsOf,
  metric,
  under,
  workedPlan,
} from '../testing/plans';
import {findFixes} from './findFixes';
import {leastThatWorks} from './leastThatWorks';

const fixOf = (plan, kind, fixKind) =>
  checked(plan)
    .fixes(kind)
    .find(fix => fix.kind === fixKind);
const metresOf = ({point}) => frameAt(LONDON).toPoint(point.coordinates);

describe('widening', () => {
  test('gives the least width, to 10 cm', () => {
    const plan = workedPlan('evacuation/shared-exit');
    const widened = fixOf(plan, 'slow-queue', 'widen').apply(plan);
    const [exit] = widened.exits;
    const narrower = {
      ...widened,
      exits: [{...exit, widthM: exit.widthM - 0.1}],
    };
    expect(analyse(widened).site.evacuation).toBe('pass');
    expect(analyse(narrower).site.evacuation).toBe('fail');
  });

  test('takes in the gap that an exit stands in', () => {
    expect(
      checked(workedPlan('evacuation/exit-in-gap')).labels('slow-queue')[0],
    ).toBe('Widen Exit 1 and its gap to 1.9 m');
  });

  test('takes in the exit behind a gap, which would be the next failure', () => {
    const plan = planOf({
      zones: [{rings: [rectangle(1, 1, 38, 38)], population: 2000}],
      barriers: [{line: pairs('20.6,0 40,0 40,40 0,40 0,0 19.4,0')}],
      exits: [door(20, -20, 1.5)],
    });
    const fix = fixOf(plan, 'slow-queue', 'widen');
    expect(fix.label(metric)).toMatch(/^Widen the gap and Exit 1/);
    expect(analyse(fix.apply(plan)).site.evacuation).toBe('pass');
  });

  test('for a lost exit leaves the widest as it is', () => {
    const {labels} = checked(workedPlan('exit-rules/worst-exit-lost-fails'));
    expect(labels('exit-lost')[0]).toBe('Widen Exit 2 and Exit 3 to 3.0 m');
  });

  test('is not offered between buildings', () => {
    const {fixes} = checked(workedPlan('structures/alley-between-buildings'));
    expect(kindsOf(fixes('slow-queue'))).toEqual(['add-exit', 'admit-fewer']);
  });
});

describe('admitting fewer', () => {
  test('turns away no more than that cause needs', () => {
    const plan = field(12_100, {exits: [door(50, 0, 30)]});
    expect(checked(plan).labels('over-capacity')).toEqual([
      'Admit 100 fewer people',
    ]);
  });

  test('spares a zone that has next to nobody behind the gap', () => {
    const plan = workedPlan('exit-rules/pen-with-one-way-out');
    const fewer = fixOf(plan, 'one-way-out', 'admit-fewer').apply(plan);
    const changed = fewer.zones.filter(zone => !plan.zones.includes(zone));
    expect(changed).toMatchObject([{name: 'Pen', population: 60}]);
  });

  test('counts people after the multiplier, and lowers what was typed', () => {
    const plan = field(400, {exits: [door(0, 30), door(100, 30)]});
    plan.scenarios = [{...plan.scenarios[0], popMultiplier: 2}];
    const fix = fixOf(plan, 'too-few-exits', 'admit-fewer');
    expect(fix.label(metric)).toBe('Admit 200 fewer people');
    expect(fix.note(metric)).toBe(
      'Lowers the typed population of Field to 300.',
    );
  });
});

describe('new exits', () => {
  test('are gates in the outer fence, not doors in the field', () => {
    const plan = field(1200, {
      barriers: [{line: pairs('-8,-8 108,-8 108,68 -8,68 -8,-8')}],
      exits: [door(50, -8)],
    });
    const fix = fixOf(plan, 'too-few-exits', 'add-exit');
    const added = fix.apply(plan).exits.slice(1).map(metresOf);
    expect(added).toHaveLength(2);
    for (const {x, y} of added) {
      const offM = Math.min(x + 8, 108 - x, y + 8, 68 - y);
      expect(Math.abs(offM)).toBeLessThan(0.01);
    }
    expect(fix.verdict).toBe('pass');
  });

  test('bring a long walk within the limit', () => {
    const plan = under(field(300), {maxTravelM: 45});
    const fixed = fixOf(plan, 'travel-limit', 'add-exit').apply(plan);
    expect(analyse(fixed).zones[0].farthestM).toBeLessThanOrEqual(45);
  });

  const tent = (lengthM, widthM) =>
    under(
      planOf({
        zones: [{rings: [rectangle(0, 0, lengthM, widthM)], population: 2000}],
        exits: [door(30, 0)],
      }),
      {maxTravelM: 18},
    );

  test('are as many as a long marquee needs', () => {
    const plan = tent(100, 30);
    const fixed = fixOf(plan, 'travel-limit', 'add-exit').apply(plan);
    expect(fixed.exits.length).toBeGreaterThan(8);
    expect(analyse(fixed).zones[0].farthestM).toBeLessThanOrEqual(18);
  });

  test('are not offered where the middle is too far from every wall', () => {
    expect(checked(tent(100, 50)).fixes('travel-limit')).toEqual([]);
  });

  test('bring a long street within the target', () => {
    const plan = workedPlan('evacuation/long-street');
    const fixed = fixOf(plan, 'slow-queue', 'add-exit').apply(plan);
    expect(analyse(fixed).site.evacuation).toBe('pass');
  });
});

test('cut-off ground is first offered to be closed to the public', () => {
  const plan = workedPlan('evacuation/corner-cut-off');
  const fixes = checked(plan).fixes('cut-off');
  expect(kindsOf(fixes).slice(0, 2)).toEqual(['close-to-public', 'cut-gap']);
  const closed = fixes[0].apply(plan);
  expect(closed.structures).toMatchObject([{kind: 'no-public'}]);
  expect(analyse(closed).zones[0].cutOffM2).toBe(0);
});

test('a narrow exit can be closed only if the others are enough', () => {
  const narrow = door(50, 60, 0.8);
  const exits = [door(0, 30), door(100, 30), narrow];
  expect(checked(field(500, {exits})).labels('narrow-exit')).toEqual([
    'Widen Exit 3 to 1.05 m',
    'Close Exit 3',
  ]);
  expect(checked(field(700, {exits})).labels('narrow-exit')).toEqual([
    'Widen Exit 3 to 1.05 m',
  ]);
});

test('an exit that is there already is linked or opened first', () => {
  const exits = [door(0, 30), door(100, 30, 4, {zoneIds: []}), door(50, 0)];
  const plan = field(500, {exits});
  plan.scenarios = [{...plan.scenarios[0], disabledExitIds: ['exits2']}];
  const {analysis, fixes} = checked(plan);
  const found = fixes('too-few-exits');
  expect(describeRemedy(metric, analysis.findings[0], found)).toBe(
    'Link Exit 2 to Field, or open Exit 3, or add an exit of 4.0 m, or admit 440 fewer people.',
  );
  expect(found[1].note(metric)).toMatch(/scenario “Baseline”/);
});

test('the search finds the least amount from any guess, and none past the most', () => {
  const amount = fc.integer({min: 1, max: 5000});
  fc.assert(
    fc.property(amount, amount, amount, (needed, guess, most) => {
      const found = finish(
        leastThatWorks(
          {from: 0, guess, most, step: 1},
          n => n,
          function* (n) {
            yield;
            return n >= needed;
          },
        ),
      );
      if (needed > most) return expect(found).toBeNull();
      expect(found).toBeGreaterThanOrEqual(needed);
      expect(found).toBeLessThanOrEqual(needed / 0.99);
    }),
    {seed: 11},
  );
});

/** What each finding means, read from the figures and not from its check. */
const IS_PUT_RIGHT = {
  'no-exit': (after, ids) =>
    zonesIn(after, ids).every(zone => zone.evacuation !== 'no-exit'),
  'cut-off': (after, ids) =>
    zonesIn(after, ids).every(zone => zone.tClearMin !== null),
  'over-capacity': (after, ids) =>
    zonesIn(after, ids).every(zone => zone.population <= zone.safeCapacity),
  'travel-limit': (after, ids, {maxTravelM}) =>
    zonesIn(after, ids).every(zone => zone.farthestM <= maxTravelM + 0.005),
  'slow-queue': inTime,
  'long-walk': inTime,
  'too-few-exits': ({site, waysOut}, _, {exitsNeeded}) =>
    exitsNeeded.every(
      ([people, exits]) =>
        site.population <= people || waysOut.separateExits.length >= exits,
    ),
  'narrow-exit': ({exits}, ids, {minExitWidthM}) =>
    exits.every(
      ({id, state, ownWidthM}) =>
        !ids.includes(id) ||
        state !== 'open' ||
        ownWidthM > minExitWidthM - 0.001,
    ),
  'exit-width': ({waysOut}) => waysOut.fullest.ratio <= 1,
  'exit-lost': ({site}, _, {targetClearMin}) =>
    (site.worstExitLost.tClearMin ?? Infinity) <= targetClearMin,
  'one-way-out': ({waysOut}, _, __, before) =>
    waysOut.soleWays.every(way => !isAt(way, before)),
  'narrow-way-out': ({waysOut}, _, __, before) =>
    waysOut.narrowWays.every(way => !isAt(way, before)),
};
const zonesIn = ({zones}, ids) => zones.filter(({id}) => ids.includes(id));
const isAt = ({openings}, {at}) =>
  openings.some(one => `${one.at}` === `${at}`);
function inTime(after, ids, {targetClearMin}) {
  return zonesIn(after, ids).every(
    zone => (zone.tTogetherMin ?? Infinity) <= targetClearMin,
  );
}

test('on random sites each offered fix clears its finding, and a late site has one', () => {
  const offered = new Set();
  onSites(
    40,
    randomSites,
    fc.constantFrom(...SHIPPED_STANDARDS),
    (site, standard) => {
      const plan = under(site, standard);
      const analysis = analyse(plan);
      const analyser = createAnalyser();
      if (analysis.site.evacuation === 'fail')
        expect(analysis.site.verdict).toBe('fail');
      for (const finding of analysis.findings) {
        const ids = finding.subjects.map(({id}) => id);
        for (const fix of finish(
          findFixes(plan, analysis, finding, {analyser}),
        )) {
          offered.add(fix.kind);
          const after = analyse(parsePlan(fix.apply(plan)));
          const label = `${finding.kind}: ${fix.label(imperial)} ${fix.note?.(imperial) ?? ''}`;
          expect(label).not.toMatch(/undefined|NaN|—/);
          expect([
            label,
            IS_PUT_RIGHT[finding.kind](after, ids, standard, finding),
          ]).toEqual([label, true]);
          expect(after.site.verdict).toBe(fix.verdict);
        }
      }
    },
  );
  expect([...offered]).toEqual(
    expect.arrayContaining([
      'widen',
      'close',
      'link',
      'open',
      'add-exit',
      'admit-fewer',
      'close-to-public',
    ]),
  );
}, 600_000);
