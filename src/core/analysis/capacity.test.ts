import fc from 'fast-check';
import {Geodesic} from 'geographiclib-geodesic';

import {updateRecord} from '../plan/edits';
import {
  between,
  gridLines,
  holds,
  placements,
  stars,
} from '../testing/arbitraries';
import {readCase} from '../testing/cases';
import {pairs, planOf, rectangle} from '../testing/sites';
import {createCapacityAnalyser} from './capacity';
import {createSiteShapes} from './ground/shapes';

const analyse = (plan, options) => createCapacityAnalyser().site(plan, options);

test('gross area is within 0.01 % of the geodesic area, at any latitude and size', () => {
  holds(
    300,
    stars(1),
    between(50, 24_000),
    placements,
    (star, size, placement) => {
      const plan = planOf(
        {zones: [{rings: [star.map(at => at.map(n => n * size))]}]},
        placement,
      );
      const geodesic = Geodesic.WGS84.Polygon(false);
      for (const [lng, lat] of plan.zones[0].geometry.coordinates[0])
        geodesic.AddPoint(lat, lng);
      const {area} = geodesic.Compute(false, true);
      expect(Math.abs(analyse(plan).zones[0].grossM2 / area - 1)).toBeLessThan(
        1e-4,
      );
    },
  );
});

test('20 m by 50 m holds 2,000 people, even 50 km from the first zone', () => {
  holds(100, placements, placement => {
    const zones = [{rings: [rectangle(0, 0, 20, 50)]}];
    const plan = planOf(
      {zones: [{rings: [rectangle(49_000, 0, 9, 9)]}]},
      placement,
    );
    plan.zones.push(...planOf({zones}, placement).zones);
    expect(analyse(plan).zones[1]).toMatchObject({
      grossM2: 1000,
      usableM2: 1000,
      safeCapacity: 2000,
    });
  });
});

test('no ground is deducted twice', () => {
  const plan = planOf({
    zones: [
      {rings: [rectangle(0, 0, 40, 30)], exclusionM2: 38},
      {rings: [rectangle(30, 0, 20, 30)]},
    ],
    barriers: [{line: pairs('-5,10 60,10')}, {line: pairs('0,10 20,10')}],
    corridors: [
      {line: pairs('10,-5 10,40')},
      {line: pairs('20,-5 20,40'), kind: 'egress'},
    ],
  });
  plan.scenarios[0].airDeratePct = 10;
  expect(analyse(plan).zones[0]).toMatchObject({
    grossM2: 1200,
    deductions: {
      smallerZonesM2: 300,
      barriersM2: 15,
      emsCorridorsM2: 118,
      exclusionM2: 38,
      airDerateM2: 72.9,
    },
    usableM2: 656.1,
  });
});

test('of equal zones the earlier keeps the ground, and people on none are critical', () => {
  holds(30, placements, placement => {
    const zones = [0, 5, 0].map(x => ({
      rings: [rectangle(x, 0, 10, 10)],
      population: 1,
    }));
    expect(analyse(planOf({zones}, placement)).zones).toMatchObject([
      {usableM2: 100},
      {usableM2: 50},
      {usableM2: 0, density: null, fullness: null, risk: 'critical'},
    ]);
  });
});

test('the scenario and the thresholds can be chosen', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 10, 10)], population: 100}],
  });
  plan.scenarios.push({...plan.scenarios[0], id: 'busy', popMultiplier: 2.5});
  const analyser = createCapacityAnalyser();
  const riskWith = options => analyser.zone(plan, 'zones0', options).risk;
  expect(riskWith()).toBe('low');
  expect(riskWith({scenarioId: 'busy'})).toBe('moderate');
  expect(riskWith({scenarioId: 'busy', riskThresholds: [1, 2, 3]})).toBe(
    'high',
  );
});

const grid = fc.integer({min: -4, max: 4}).map(n => 5 * n);
const side = fc.integer({min: 1, max: 6}).map(n => 5 * n);
const lines = most =>
  fc.array(
    gridLines(20, 5).map(line => ({line})),
    {minLength: 1, maxLength: most},
  );
const sites = fc.record({
  zones: fc.array(
    fc
      .oneof(
        stars(25),
        fc.tuple(grid, grid, side, side).map(box => rectangle(...box)),
      )
      .map(ring => ({rings: [ring], population: 500})),
    {minLength: 1, maxLength: 4},
  ),
  barriers: lines(5),
  corridors: lines(2),
});

test('moving, turning or reversing a site changes no area by more than its rounding', () => {
  const back = ({line}) => ({line: [...line].reverse()});
  holds(100, sites, placements, (drawn, placement) => {
    const reversed = {
      zones: drawn.zones.map(({rings}) => ({rings: [[...rings[0]].reverse()]})),
      barriers: drawn.barriers.map(back),
      corridors: drawn.corridors.map(back),
    };
    const moved = analyse(planOf(reversed, placement)).zones;
    analyse(planOf(drawn)).zones.forEach(
      ({grossM2, usableM2, deductions}, i) => {
        expect(Math.abs(moved[i].grossM2 - grossM2)).toBeLessThan(0.011);
        expect(Math.abs(moved[i].usableM2 - usableM2)).toBeLessThan(0.011);
        expect(
          Object.values(deductions).reduce((a, b) => a + b, usableM2),
        ).toBeCloseTo(grossM2, 6);
      },
    );
  });
});

test('the analysis after any edits equals one from scratch', () => {
  const edits = [
    (plan, other) => ({
      ...plan,
      zones: [...other.zones.slice(0, 1), ...plan.zones.slice(1)],
    }),
    (plan, other) => ({
      ...plan,
      barriers: [...plan.barriers.slice(1), other.barriers[0]],
    }),
    plan => ({...plan, zones: [...plan.zones].reverse()}),
    plan => updateRecord(plan, 'zones', 'zones1', {population: 9, type: 'vip'}),
    plan => updateRecord(plan, 'barriers', 'barriers0', {thicknessM: 2}),
    plan => updateRecord(plan, 'corridors', 'corridors0', {kind: 'egress'}),
    plan => ({...plan, standard: {...plan.standard, safeDensity: 1}}),
  ];
  holds(
    60,
    sites,
    sites,
    fc.shuffledSubarray(edits),
    (drawn, other, chosen) => {
      const analyser = createCapacityAnalyser();
      let plan = planOf(drawn);
      analyser.site(plan);
      for (const edit of chosen) {
        plan = edit(plan, planOf(other));
        expect(analyser.zone(plan, plan.zones[0].id)).toEqual(
          analyse(plan).zones[0],
        );
        expect(analyser.site(plan)).toEqual(analyse(plan));
      }
    },
  );
});

test('an edit leaves the shapes and figures that it does not touch as they were', () => {
  const plan = planOf({
    zones: [0, 100].map(x => ({rings: [rectangle(x, 0, 20, 50)]})),
    barriers: [{line: pairs('0,9 20,9')}],
  });
  const shapesOf = createSiteShapes();
  const analyser = createCapacityAnalyser(shapesOf);
  const shapes = shapesOf(plan);
  const {zones} = analyser.site(plan);
  expect(shapesOf(updateRecord(plan, 'zones', 'zones0', {population: 9}))).toBe(
    shapes,
  );

  const thicker = updateRecord(plan, 'barriers', 'barriers0', {thicknessM: 1});
  expect(shapesOf(thicker).zones).toBe(shapes.zones);
  expect(analyser.site(thicker).zones[0].usableM2).toBe(980);
  expect(analyser.site(thicker).zones[1]).toBe(zones[1]);
});

test('a circle is measured again when its radius changes', () => {
  const plan = readCase('capacity', 'circle.json');
  const analyser = createCapacityAnalyser();
  expect(analyser.zone(plan, 'ring').grossM2).toBe(313.65);
  const wider = updateRecord(plan, 'zones', 'ring', {radiusM: 20});
  expect(analyser.zone(wider, 'ring').grossM2).toBe(1254.62);
});
