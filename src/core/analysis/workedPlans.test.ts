import {pairs, planOf, rectangle} from '../testing/sites';
import {analyse} from './analyser';
import {gapWidthAt} from './congestion';

const zone = (box, population, rest = {}) => ({
  rings: [rectangle(...box)],
  population,
  ...rest,
});
const field = population => zone([0, 0, 40, 40], population);
const eastField = population => zone([40, 0, 40, 40], population);
const stage = (box, population = 0) => zone(box, population, {type: 'stage'});
const fence = text => ({line: pairs(text)});
const exit = (x, y, widthM, zones = [0], enabled = true) => ({
  at: [x, y],
  widthM,
  enabled,
  zoneIds: zones.map(i => `zones${i}`),
});

const PEN = fence('0,0 40,0 40,40 0,40 0,0');
const BOTH_FIELDS = fence('0,0 80,0 80,40 0,40 0,0');
const penWithGap = widthM =>
  fence(`40,${20 + widthM / 2} 40,40 0,40 0,0 40,0 40,${20 - widthM / 2}`);

/** At the default 82 people a metre a minute, and 72 m a minute. */
const minutes = (people, widthM, walkM) => people / (widthM * 82) + walkM / 72;
const DIAGONAL_M = Math.hypot(20, 20);

function analyses(zones, barriers, exits) {
  return [0, 1.1].map(turn =>
    analyse(planOf({zones, barriers, exits}, {turn})),
  );
}

// prettier-ignore
const TIMED = [
  ['two exits in one gap share its width',
    [field(2400)], [penWithGap(2)], [exit(40, 19.6, 2), exit(40, 20.4, 2)], minutes(2400, 2, 20)],
  ['an exit in a gap shares it with those who pass through',
    [field(2400)], [penWithGap(2)], [exit(40, 20, 2), exit(60, 20, 10)], minutes(2400, 2, 20)],
  ['an exit is a gate in the gap that a closed one shuts',
    [field(1000)], [penWithGap(6)], [exit(40, 18.5, 2), exit(40, 21.5, 2, [0], false)], minutes(1000, 2, 20.06)],
  ['a gap of exactly 0.5 m is open',
    [field(100)], [penWithGap(0.5)], [exit(60, 20, 2)], minutes(100, 0.5, 40)],
  ['a gap of exactly 30 m still limits the flow',
    [zone([-160, -80, 200, 200], 30000)], [fence('40,35 40,120 -160,120 -160,-80 40,-80 40,5')], [exit(60, 20, 100)], minutes(30000, 30, 120)],
  ['a gate round a corner passes what fits between its posts',
    [field(1000)], [PEN], [exit(40, 40, 2)], minutes(1000, 0.75 * Math.SQRT2, DIAGONAL_M)],
  ['a gate at a T-junction serves both pens, less the divider',
    [field(1000), eastField(1000)], [BOTH_FIELDS, fence('40,0 40,40')], [exit(40, 0, 2, [0, 1])], minutes(2000, 1.5, DIAGONAL_M)],
  ['a wide gate onto a blind alley passes what the alley does',
    [field(1000)], [PEN, fence('40,5 41.3,5 41.3,60')], [exit(40, 20, 10)], minutes(1000, 0.8, 20)],
  ['a gate into a closed yard leaves people to their own gap',
    [field(1000)], [penWithGap(1), fence('0,10 -10,10 -10,30 0,30')], [exit(0, 20, 10)], minutes(1000, 1, 20)],
  ['a wide exit in a narrow passage passes what the passage does',
    [field(1500)], [fence('80,21.25 40,21.25 40,40 0,40 0,0 40,0 40,18.75 80,18.75')], [exit(60, 20, 10)], minutes(1500, 2, 40)],
  ['crowds that cross in one gap share it',
    [field(1000), eastField(1000)], [BOTH_FIELDS, fence('40,0 40,19'), fence('40,21 40,40')], [exit(80, 20, 10), exit(0, 20, 10, [1])], minutes(2000, 2, 60)],
  ['a zone drawn a little past its fence is not cut off',
    [zone([-0.6, -0.6, 41.2, 41.2], 1000)], [PEN], [exit(40, 20, 2)], minutes(1000, 2, 20)],
  ['people on a fenced stage queue for the gap in the fence',
    [stage([0, 0, 40, 40], 500)], [penWithGap(0.6)], [exit(60, 20, 10)], minutes(500, 0.6, 40)],
  ['a pen on a stage traps nobody if it has a gap',
    [stage([0, 0, 40, 40], 500)], [fence('6,2 12,2 12,12 2,12 2,2 4,2')], [exit(60, 20, 2)], minutes(500, 2, 40)],
  ['those who cannot pass a narrow gap in time take the long way round',
    [field(3000)], [fence('45,20.5 45,320'), fence('45,19.5 45,-280')], [exit(60, 20, 10)],
    (3000 + 82 * 40 / 72 + 820 * (Math.hypot(24.75, 300) + 0.5 + Math.hypot(14.75, 300)) / 72) / 902],
  ['a back gap helps only after the long walk from it',
    [field(3000)], [fence('40,20.75 40,40 -140,40 -140,21.5'), fence('-140,18.5 -140,0 40,0 40,19.25')], [exit(60, 20, 10)],
    (3000 + 123 * 40 / 72 + 246 * 387.8 / 72) / 369],
];

test.each(TIMED)('%s', (_, zones, barriers, exits, wantedMin) => {
  for (const {site} of analyses(zones, barriers, exits)) {
    // The sums start everybody from the zone's centre, where the model spreads them over it.
    expect(site.tClearMin).toBeGreaterThan(wantedMin * 0.99);
    expect(site.tClearMin).toBeLessThan(wantedMin * 1.025);
  }
});

// prettier-ignore
const CUT_OFF = [
  ['a gap of 0.499 m',
    [field(100)], [penWithGap(0.499)], [exit(60, 20, 2)]],
  ['a gate in only the inner of two fences',
    [field(100)], [PEN, fence('-0.8,-0.8 40.8,-0.8 40.8,40.8 -0.8,40.8 -0.8,-0.8')], [exit(40, 20, 2)]],
  ['a gate in a divider, just out of reach of the outer fence',
    [field(100)], [BOTH_FIELDS, fence('40,0 40,40')], [exit(40, 0.8, 2)]],
  ['a gate with a stage 0.3 m behind it',
    [field(100), stage([40.55, 10, 10, 20])], [PEN], [exit(40, 20, 10)]],
  ['a perimeter that stops 0.3 m short of a stage',
    [field(100), stage([10, 38, 20, 10])], [fence('9.7,40 0,40 0,0 40,0 40,40 30.3,40')], [exit(20, 70, 2)]],
  ['a stage all round it',
    [zone([10, 10, 20, 20], 100), zone([0, 0, 40, 40], 0, {type: 'stage', rings: [rectangle(0, 0, 40, 40), rectangle(10, 10, 20, 20)]})], [], [exit(60, 20, 2)]],
  ['a fence between its exit and a gap that starts just beyond',
    [field(100)], [{...PEN, thicknessM: 0.05}, fence('45,20 60,20')], [exit(39.3, 20, 2)]],
  ['a gate that opens onto a slit',
    [field(100)], [PEN, fence('40.5,10 41.6,50')], [exit(40, 20, 10)]],
  ['a gate at a corner too sharp to leave an opening',
    [zone([25, 1, 10, 4], 100)], [fence('0,0 40,0 40,25 0,0')], [exit(0, 0, 2)]],
  ['a closed exit half-way along its passage',
    [field(100)], [fence('80,21.25 40,21.25 40,40 0,40 0,0 40,0 40,18.75 80,18.75')], [exit(60, 20, 2, [0], false), exit(120, 20, 2)]],
  ['a closed exit that leaves 0.3 m of a wide gap',
    [field(100)], [penWithGap(12.3)], [exit(40, 20, 12, [0], false), exit(60, 20, 2)]],
  ['a fence just inside the edge of its stage',
    [stage([-0.3, -0.3, 40.6, 40.6], 100)], [PEN], [exit(60, 20, 2)]],
  ['a closed pen on one corner of its stage',
    [stage([0, 0, 40, 40], 100)], [fence('2,2 12,2 12,12 2,12 2,2')], [exit(60, 20, 2)]],
  ['a pen that its stage pokes out of',
    [stage([30, 10, 10.55, 20], 100)], [PEN], [exit(60, 20, 2)]],
  ['two fenced pockets that only together reach 1 m²',
    [field(100)], [fence('0,0 1.3,0 1.3,1.3 0,1.3 0,0'), fence('10,0 11.3,0 11.3,1.3 10,1.3 10,0')], [exit(60, 20, 2)]],
];

test.each(CUT_OFF)('a zone is cut off by %s', (_, zones, barriers, exits) => {
  for (const analysis of analyses(zones, barriers, exits)) {
    expect(analysis.zones[0].evacuation).toBe('cut-off');
    expect(analysis.site.verdict).toBe('fail');
  }
});

test('a congestion point half-way along a passage is no wider than the passage', () => {
  for (const turn of [0, 0.3, 1.1]) {
    const barriers = [
      fence('0,1.25 20,1.25 40,1.25'),
      fence('0,-1.25 40,-1.25'),
    ];
    const plan = planOf({barriers, exits: [exit(13, 0.2, 2, [])]}, {turn});
    const [{point}] = plan.exits;
    const congestionPoints = [
      {id: 'pinch', point, widthM: 5, expectedFlowPpm: 300},
    ];
    expect(
      analyse({...plan, exits: [], congestionPoints}).congestionPoints,
    ).toMatchObject([{widthM: 2, flagged: true}]);
    expect(gapWidthAt(plan, point.coordinates)).toBe(2);
  }
});

test('a closed exit shuts its own gap, and not a wide one that starts beside it', () => {
  const barriers = [penWithGap(1), fence('20,30 5,30')];
  for (const {zones} of analyses([field(100)], barriers, [
    exit(40, 20, 1, [0], false),
    exit(20, 0, 2),
  ])) {
    expect(zones[0]).toMatchObject({evacuation: 'pass', cutOffM2: 0});
  }
});

test('two exits in one gap are lost together', () => {
  const exits = [exit(40, 18.5, 2), exit(40, 21.5, 2)];
  for (const {site} of analyses([field(1000)], [penWithGap(6)], exits)) {
    expect(site.worstExitLost).toMatchObject({
      exitIds: ['exits0', 'exits1'],
      tClearMin: null,
      trapped: 1000,
    });
  }
});

test('permitted occupancy stays below the critical density, whatever the standard allows', () => {
  const plan = planOf({
    zones: [field(0)],
    exits: [-60, 20, 100].map(y => exit(60, y, 30)),
  });
  const standard = {...plan.standard, safeDensity: 6, maxDensity: 7};
  expect(analyse({...plan, standard}).site).toMatchObject({
    safeCapacity: 9600,
    permitted: 8000,
    permittedLimit: 'ground',
  });
});

test('the queue at a shared exit is named once, with all its people', () => {
  const zones = [zone([-45, 0, 40, 40], 1200), zone([5, 0, 40, 40], 1200)];
  const {bottlenecks} = analyse(
    planOf({zones, exits: [exit(0, -10, 2, [0, 1])]}),
  );
  expect(bottlenecks).toMatchObject([
    {
      people: 2400,
      widthM: 2,
      zoneIds: ['zones0', 'zones1'],
      openings: [{exitId: 'exits0'}],
      passes: false,
    },
  ]);
});

test('the fence between two gaps in line is not itself a gap, at any angle', () => {
  const barriers = [fence('0,0 7,0'), fence('9,0 19,0'), fence('21,0 30,0')];
  for (let turn = 0; turn < 3; turn += 0.1) {
    const plan = planOf(
      {barriers, exits: [exit(14, 0, 2, []), exit(8, 0, 2, [])]},
      {turn},
    );
    expect(
      plan.exits.map(({point}) => gapWidthAt(plan, point.coordinates)),
    ).toEqual([null, 2]);
  }
});

test('when a lost exit shuts its gap, people walk round to the exit beyond', () => {
  const barriers = [fence('45,21 45,40'), fence('45,19 45,0')];
  const exits = [exit(45, 20, 2), exit(60, 20, 6), exit(20, -5, 0.6)];
  for (const {site} of analyses([field(500)], barriers, exits)) {
    expect(site.worstExitLost.exitId).toBe('exits1');
    expect(site.worstExitLost.tClearMin).toBeLessThan(3);
  }
});

test.each(['ga', 'stage'])(
  'a field is not held to the limit of a pen (%s) for the few who stand in its doorway',
  type => {
    const zones = [
      zone([-20, -20, 80, 80], 1000),
      zone([0, 0, 40, 40], 200, {type}),
    ];
    const exits = [-20, 60].flatMap(x =>
      [0, 40].map(y => exit(x, y, 2, [0, 1])),
    );
    for (const analysis of analyses(zones, [penWithGap(2)], exits)) {
      const [outside, inside] = analysis.zones;
      expect(inside.permitted).toBeGreaterThanOrEqual(57);
      expect(inside.permitted).toBeLessThanOrEqual(60);
      // Three exits of the four pass 492 a minute, for over nine minutes.
      expect(outside.permitted).toBeGreaterThan(9 * 492 - 60);
    }
  },
);
