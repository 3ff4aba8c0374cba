import {rectangle} from '../../testing/sites';
import {analyse} from '../analyser';
import {checkRoutes} from '../testing/checkRoutes';
import {faultsOf} from '../testing/faultsOf';
import {onSketches, SKIP} from '../testing/onSketches';
import {randomPlots} from '../testing/randomPlots';
import {randomSketch} from '../testing/randomSketch';
import {randomStreet} from '../testing/randomStreet';
import {NOISE} from '../testing/siteTimes';
import {changed, planFrom} from '../testing/sketch';

const ownTimes = analysis => zoneId =>
  analysis.zones.find(({id}) => id === zoneId).tTogetherMin;

test.each([
  ['random sites', 10, randomSketch],
  ['grids of zones with their own gates', 6, randomPlots],
])(
  'on %s, the routes are a schedule that clears each zone in its time',
  (_, count, draw) => {
    onSketches(
      count,
      sketch => {
        const analysis = analyse(planFrom(sketch));
        const {site, zones, routes} = analysis;
        if (site.tClearMin === null) return SKIP;
        const minutesOf = ownTimes(analysis);
        expect(checkRoutes(sketch, analysis, minutesOf)).toEqual([]);

        const {startDelayMin} = sketch.standard;
        for (const {zoneId, people, walkMin, flowPpm} of routes) {
          expect(
            (startDelayMin + walkMin + people / flowPpm) / minutesOf(zoneId),
          ).toBeCloseTo(1, 2);
        }
        for (const zone of zones.filter(({population}) => population > 0)) {
          const floorMin = Math.max(
            zone.tClearMin,
            startDelayMin + zone.farthestM / 72,
          );
          expect(zone.tTogetherMin).toBeGreaterThan(floorMin - 0.001);
          expect(zone.tTogetherMin).toBeLessThanOrEqual(site.tClearMin);
        }
      },
      draw,
    );
  },
);

test('the routes to the nearest exits are a schedule too, and never the quicker', () => {
  onSketches(8, sketch => {
    const {site, origin, nearestExit} = analyse(planFrom(sketch));
    if (site.tClearMin === null) return SKIP;
    expect(
      checkRoutes(sketch, {origin, ...nearestExit}, () => site.nearestExitMin),
    ).toEqual([]);
    expect(site.nearestExitMin).toBeGreaterThanOrEqual(site.tClearMin);
  });
});

// The model holds the lines square across a street. A slanted one can be a little fuller.
test('in a street, the routes overfill no line when given 4 % more time', () => {
  onSketches(
    8,
    sketch => {
      const faults = faultsOf(sketch, NOISE);
      if (!faults) return SKIP;
      expect(faults).toEqual([]);
    },
    randomStreet,
  );
});

describe('the checker', () => {
  const outline = rectangle(0, 0, 30, 40);
  const slot = widthM => ({gaps: [{at: [15, 20], widthM}]});
  const gate = (id, x) => ({id, at: [x, 0], widthM: 2, zoneIds: ['field']});
  const sketch = {
    zones: [{id: 'field', rings: [outline], population: 2000}],
    structures: [],
    barriers: [
      {id: 'fence', line: [...outline, outline[0]], thicknessM: 0.5},
      {
        id: 'across',
        line: rectangle(0, 20, 30, 1).slice(0, 2),
        thicknessM: 0.5,
        ...slot(2.2),
      },
    ],
    exits: [gate('west', 14), gate('east', 16)],
  };
  const analysis = analyse(planFrom(sketch));
  const faultsOn = (
    other,
    routes = analysis.routes,
    minutesOf = ownTimes(analysis),
  ) => checkRoutes(other, {...analysis, routes}, minutesOf).join('\n');

  test('finds nothing wrong with routes on their own site', () => {
    expect(faultsOn(sketch)).toBe('');
  });

  test.each([
    ['a narrower slot', 'barriers', 'across', slot(1.5), /through an obstacle/],
    ['no slot', 'barriers', 'across', {gaps: []}, /through an obstacle/],
    [
      'a narrower gate',
      'exits',
      'west',
      {widthM: 1.9},
      /exit west .* overfull/,
    ],
    [
      'a gate with steps',
      'exits',
      'west',
      {flowRatePpmPerM: 66},
      /exit west .* overfull/,
    ],
    [
      'gates that overlap',
      'exits',
      'west',
      {at: [14.5, 0]},
      /overfull together/,
    ],
    ['a gate elsewhere', 'exits', 'west', {at: [5, 0]}, /stops short/],
    ['a closed gate', 'exits', 'west', {enabled: false}, /not the zone's exit/],
    [
      'a gate for others',
      'exits',
      'west',
      {zoneIds: []},
      /not the zone's exit/,
    ],
    ['more people', 'zones', 'field', {population: 2020}, /carries 0.99/],
    [
      'a smaller zone',
      'zones',
      'field',
      {rings: [rectangle(0, 0, 30, 30)]},
      /off its ground/,
    ],
    [
      'a larger zone',
      'zones',
      'field',
      {rings: [rectangle(0, 0, 30, 60)]},
      /unevenly/,
    ],
  ])('refuses them on a site with %s', (_, list, id, values, fault) => {
    expect(faultsOn(changed(sketch, list, [id], values))).toMatch(fault);
  });

  test('refuses too much flow through a slot', () => {
    const wider = changed(sketch, 'exits', ['west', 'east'], {
      flowRatePpmPerM: 200,
    });
    const faster = analysis.routes.map(route => ({
      ...route,
      flowPpm: 1.1 * route.flowPpm,
    }));
    expect(faultsOn(wider, faster)).toMatch(
      /^line 1[36]\.\d+,20.25 .* passes 180/m,
    );
  });

  test('refuses a time that is 1 % short, and walks that are understated', () => {
    expect(
      faultsOn(sketch, analysis.routes, () => analysis.site.tClearMin * 0.99),
    ).toMatch(/does not clear/);
    const hurried = analysis.routes.map(route => ({
      ...route,
      walkMin: route.walkMin * 0.99,
    }));
    expect(faultsOn(sketch, hurried)).toMatch(/is given as/);
  });
});
