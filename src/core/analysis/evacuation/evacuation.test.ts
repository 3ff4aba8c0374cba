import fc from 'fast-check';
import loadHighs from 'highs';

import {removeRecord, updateRecord} from '../../plan/edits';
import {finish} from '../../steps';
import {analyse, createAnalyser} from '../analyser';
import {applyFix} from '../findings/applyFix';
import {clearsIn, siteOf} from '../testing/exactTime';
import {
  anyLines,
  onSites,
  randomSites,
  sitesWith,
} from '../testing/randomSites';

const withPeople = (plan, peopleIn) => ({
  ...plan,
  zones: plan.zones.map((zone, i) => ({
    ...zone,
    population: peopleIn(zone, i),
  })),
});

/** Most random sites strand somebody, which leaves no time to check. */
function withoutStranded(plan) {
  const {zones} = analyse(plan);
  return withPeople(plan, ({population}, i) =>
    zones[i].travelM === null ? 0 : population,
  );
}

test('every figure is a finite number, and the findings agree with the verdict', () => {
  onSites(150, sitesWith(anyLines, {mostBarriers: 14}), plan => {
    const analysis = analyse(plan);
    JSON.stringify(analysis, (key, value) => {
      if (typeof value === 'number' && !Number.isFinite(value))
        throw new Error(`${key} is ${value}`);
      return value;
    });
    expect(analysis.findings.length > 0).toBe(analysis.site.verdict === 'fail');
    for (const zone of analysis.zones.filter(
      ({tClearMin}) => tClearMin !== null,
    )) {
      expect(zone.tTogetherMin).toBeGreaterThanOrEqual(zone.tClearMin);
      expect(zone.tTogetherMin).toBeGreaterThan(zone.farthestM / 72 - 1e-6);
    }
  });
});

test("the site's time is within 0.2 % of an exact linear programme", async () => {
  const highs = await loadHighs();
  let checked = 0;
  onSites(60, randomSites.map(withoutStranded), plan => {
    const {site, zones} = analyse(plan);
    if (site.tClearMin === null) return;
    const exact = siteOf(plan);
    expect(clearsIn(highs, exact, site.tClearMin * 1.002)).toBe(true);
    const aloneMin = Math.max(
      ...zones.map(zone =>
        zone.population ? Math.max(zone.tClearMin, zone.farthestM / 72) : 0,
      ),
    );
    if (aloneMin < site.tClearMin * 0.998) {
      expect(clearsIn(highs, exact, site.tClearMin * 0.998)).toBe(false);
    }
    checked++;
  });
  expect(checked).toBeGreaterThan(30);
});

test('the zones that are clear by any time could really be out by then', async () => {
  const highs = await loadHighs();
  onSites(30, randomSites.map(withoutStranded), plan => {
    const {zones} = analyse(plan);
    for (const {tTogetherMin} of zones.filter(
      ({population}) => population > 0,
    )) {
      const early = withPeople(plan, ({population}, i) =>
        zones[i].tTogetherMin <= tTogetherMin ? population : 0,
      );
      expect(clearsIn(highs, siteOf(early), tTogetherMin * 1.002)).toBe(true);
    }
  });
});

test('a zone passes at its permitted occupancy, and not with one more', () => {
  onSites(40, randomSites, plan => {
    const {zones, site} = analyse(plan);
    zones.forEach(({permitted}, zone) => {
      const verdictWith = people =>
        analyse(withPeople(plan, (_, i) => (i === zone ? people : 0))).site
          .verdict;
      expect(verdictWith(permitted)).toBe(permitted > 0 ? 'pass' : 'empty');
      expect(verdictWith(permitted + 1)).toBe('fail');
      expect(site.permitted).toBeGreaterThanOrEqual(permitted);
    });
  });
});

test('worst exit lost is the worst of closing each exit by hand', () => {
  onSites(60, randomSites.map(withoutStranded), plan => {
    const {worstExitLost} = analyse(plan).site;
    if (!worstExitLost) return;
    const timeWithout = id =>
      analyse(updateRecord(plan, 'exits', id, {enabled: false})).site
        .tClearMin ?? Infinity;
    const worstMin = Math.max(
      ...plan.exits
        .filter(({enabled}) => enabled)
        .map(({id}) => timeWithout(id)),
    );
    for (const minutes of [
      worstExitLost.tClearMin ?? Infinity,
      timeWithout(worstExitLost.exitId),
    ]) {
      // A farthest distance may be long by 1 m + 2 %.
      expect(minutes).toBeGreaterThanOrEqual(worstMin * 0.98 - 0.02);
      expect(minutes).toBeLessThanOrEqual(worstMin * 1.02 + 0.02);
    }
  });
});

test('each suggested fix clears its finding', () => {
  const kinds = new Set();
  const limited = randomSites.map(plan => ({
    ...plan,
    standard: {...plan.standard, maxTravelM: 90, targetClearMin: 5},
  }));
  onSites(80, limited, plan => {
    for (const finding of analyse(plan).findings) {
      for (const fix of finding.fixes) {
        const {findings, zones} = analyse(applyFix(plan, fix));
        expect(findings.map(({id}) => id)).not.toContain(finding.id);
        for (const zone of zones.filter(({id}) =>
          finding.bottleneck?.zoneIds.includes(id),
        )) {
          if (zone.population > 0)
            expect(zone.tTogetherMin).toBeLessThanOrEqual(
              Math.max(5, zone.farthestM / 72 + 1e-6),
            );
        }
        kinds.add(`${finding.kind}: ${fix.kind}`);
      }
    }
  });
  expect([...kinds]).toEqual(
    expect.arrayContaining([
      'slow-queue: widen',
      'slow-queue: admit-fewer',
      'over-capacity: admit-fewer',
      'no-exit: use-exit',
    ]),
  );
});

const EDITS = [
  (plan, n) =>
    updateRecord(plan, 'zones', `zones${n % 4}`, {population: 37 * n}),
  (plan, n) =>
    updateRecord(plan, 'zones', `zones${n % 4}`, {
      type: n % 3 ? 'vip' : 'stage',
    }),
  (plan, n) => updateRecord(plan, 'zones', `zones${n % 4}`, {exclusionM2: n}),
  (plan, n) =>
    updateRecord(plan, 'exits', `exits${n % 5}`, {widthM: 1 + n / 10}),
  (plan, n) =>
    updateRecord(plan, 'exits', `exits${n % 5}`, {enabled: n % 2 === 0}),
  (plan, n) =>
    updateRecord(plan, 'exits', `exits${n % 5}`, {
      zoneIds: plan.zones.slice(n % 3).map(({id}) => id),
    }),
  (plan, n) =>
    updateRecord(plan, 'barriers', `barriers${n % 7}`, {
      blocksFlow: n % 2 === 0,
    }),
  (plan, n) =>
    updateRecord(plan, 'barriers', `barriers${n % 7}`, {
      thicknessM: 0.1 + n / 50,
    }),
  (plan, n) => removeRecord(plan, 'barriers', `barriers${n % 7}`),
  (plan, n) => removeRecord(plan, 'exits', `exits${n % 5}`),
  (plan, n) => removeRecord(plan, 'zones', `zones${n % 4}`),
  (plan, n) => ({
    ...plan,
    standard: {...plan.standard, walkSpeedMps: 0.5 + n / 50},
  }),
];

test('the analysis after an edit equals one from scratch, also after one was abandoned', () => {
  const edits = fc.array(
    fc.tuple(fc.constantFrom(...EDITS), fc.nat(99), fc.nat(60)),
    {minLength: 3, maxLength: 6},
  );
  onSites(40, randomSites, edits, (first, steps) => {
    const analyser = createAnalyser();
    let plan = first;
    for (const [edit, n, abandonAfter] of steps) {
      const abandoned = analyser.steps(edit(plan, n + 1));
      for (let i = 0; i < abandonAfter; i++) abandoned.next();
      plan = edit(plan, n);
      expect(finish(analyser.steps(plan))).toEqual(
        analyse(structuredClone(plan)),
      );
    }
  });
});
