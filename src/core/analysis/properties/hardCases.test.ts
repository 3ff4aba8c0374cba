import {pairs, rectangle} from '../../testing/sites';
import {expectSameTime, figuresOf} from '../testing/siteTimes';

// Small sites on which a time is easily read short.

const fence = (id, line) => ({id, line, thicknessM: 0.1});
const exit = (id, at, widthM) => ({id, at, widthM, zoneIds: ['crowd']});
const siteOf = (ring, population, barriers, exits, zones = []) => ({
  zones: [{id: 'crowd', rings: [ring], population}, ...zones],
  structures: [],
  barriers,
  exits,
});

const FIELD = rectangle(0, 0, 30, 40);

test('the mouth of a street limits those who stand in it, though the street is narrower behind', () => {
  const walls = pairs('-3.5,400 -2.5,0 2.5,0 3.5,400');
  const {site} = figuresOf(
    siteOf(
      walls,
      4700,
      [fence('walls', walls)],
      [exit('square', [0, 415], 40)],
    ),
  );
  // 8.3 min of queue at a mouth of 6.9 m, and the walk to it.
  expectSameTime(site.tClearMin, 11.45);
  expect(site.evacuation).toBe('fail');
});

test("a gate inside one that a barrier's end cuts short adds no width", () => {
  const barriers = [fence('south', pairs('0,0 30,0'))];
  const wide = exit('wide', [29.5, 0], 8);
  const alone = figuresOf(siteOf(FIELD, 2000, barriers, [wide]));
  const both = figuresOf(
    siteOf(FIELD, 2000, barriers, [wide, exit('inner', [26.5, 0], 1.5)]),
  );
  expect(both.zones[0].exitWidthM).toBeCloseTo(4.5, 2);
  expectSameTime(both.site.tClearMin, alone.site.tClearMin);
});

test('a gate of which a stage leaves 0.3 m is no way out for the crowd', () => {
  const stage = {
    id: 'stage',
    type: 'stage',
    rings: [rectangle(20, 16.8, 13, 13)],
    population: 0,
  };
  const round = fence('round', [...FIELD, FIELD[0]]);
  const {site} = figuresOf(
    siteOf(FIELD, 100, [round], [exit('gate', [30, 20], 7)], [stage]),
  );
  expect(site).toMatchObject({tClearMin: null, evacuation: 'fail'});
});

test.each([
  ['side by side', [exit('wide', [10, 0], 4), exit('narrow', [14.75, 0], 3)]],
  ['that overlap', [exit('wide', [10, 0], 7), exit('narrow', [12.8, 0], 2)]],
])(
  'where a fence is joined does not decide which is the nearer of two gates %s',
  (_, exits) => {
    const nearestMin = lines => {
      const barriers = lines.map((line, i) => fence(`part${i}`, pairs(line)));
      return figuresOf(siteOf(FIELD, 1500, barriers, exits)).site
        .nearestExitMin;
    };
    expectSameTime(
      nearestMin(['10.3,0 13,0', '13,0 30,0 30,40 0,40 0,0 10.3,0']),
      nearestMin(['0,0 30,0 30,40 0,40 0,0']),
    );
  },
);
