import fc from 'fast-check';

import {frameAt} from '../../geometry/frame';
import {updateRecord} from '../../plan/edits';
import {parsePlan} from '../../plan/validate';
import {between, holds, placements} from '../../testing/arbitraries';
import {casesOf, expectFigures, readCase} from '../../testing/cases';
import {LONDON, pairs, planOf, rectangle} from '../../testing/sites';
import {createSiteShapes} from '../ground/shapes';
import {corridorsOf, createCorridorsOf} from './testing/corridorsOf';
import {discPasses} from './testing/discPasses';

const lane = (line, barriers, placement) =>
  corridorsOf(
    planOf(
      {
        // Only an egress corridor keeps its corners.
        corridors: [{line: pairs(line), kind: 'egress'}],
        barriers: barriers.map(b => ({line: pairs(b)})),
      },
      placement,
    ),
  )[0];

test.each(casesOf('corridors').filter(([, want]) => want.corridors))(
  'worked plan %s',
  (file, want) => {
    const figures = corridorsOf(parsePlan(readCase('corridors', file)));
    expect(figures.map(({id}) => id)).toEqual(Object.keys(want.corridors));
    for (const got of figures) expectFigures(got, want.corridors[got.id]);
  },
);

const LOOP = '10,0 40,0 40,40 0,40 0,0 10,0';

test.each([
  ['a barrier along the edge', '0,0 40,0', ['0,2.25 40,2.25'], 4, true],
  [
    'a barrier in the tip of a mitre',
    '0,0 20,0 20,20',
    ['21.5,-1.5 25,-5'],
    4,
    true,
  ],
  [
    'a barrier deep in a bend',
    '0,0 20,0 20,20',
    ['20.1,-0.1 25,-5'],
    2.97,
    false,
  ],
  [
    'a barrier on the inside of a bend',
    '0,0 20,0 20,20',
    ['15,5 19.5,0.5'],
    2.32,
    false,
  ],
  [
    'a U-turn round a fence',
    '0,0 30,0 30,4.2 0,4.2',
    ['0,2.1 20,2.1'],
    3.85,
    true,
  ],
  ['a spur driven in and out', '0,0 30,0 0,0', ['10,1.8 10,5'], 3.8, true],
  [
    'a narrowing at the end of a spur',
    '0,0 30,0 0,0',
    ['28,0.5 28,5'],
    2.5,
    false,
  ],
  ['a closed loop narrowed on its far side', LOOP, ['20,41 20,50'], 3, false],
  [
    'a loop that a disc could skip',
    '0,0 40,0 40,20 20,20 20,-20',
    ['30,21 30,30'],
    3,
    false,
  ],
  [
    'a spiral whose turns touch',
    '0,0 40,0 40,40 -10,40 -10,4 30,4',
    ['15,1.8 15,2.2'],
    3.8,
    true,
  ],
  ['a corridor too short to narrow', '0,0 1.5,0', ['0.7,1 0.7,5'], 4, true],
  ['a short corridor that is crossed', '0,0 1.5,0', ['0.7,-5 0.7,5'], 4, false],
  ['a barrier in line, past the end', '0,0 20,0', ['20,0 40,0'], 4, true],
  [
    'a barrier that stops 5 mm short',
    '0,0 20,0',
    ['0.5,0.005 0.5,5'],
    4,
    false,
  ],
  ['a barrier that stops 2 cm short', '0,0 20,0', ['0.5,0.02 0.5,5'], 4, true],
])(
  '%s, anywhere and at any angle',
  (_, line, barriers, clearWidthM, passes) => {
    holds(20, placements, placement => {
      expect(lane(line, barriers, placement)).toMatchObject({
        clearWidthM,
        passes,
      });
    });
  },
);

test('marks where a corridor is crossed and where it is narrowest', () => {
  const {toPoint} = frameAt(LONDON);
  const at = (x, y) => ({x: expect.closeTo(x, 1), y: expect.closeTo(y, 1)});
  const {crossings} = lane('0,0 40,0', ['5,9 9,9', '30,-5 30,5']);
  expect(crossings.map(c => [c.barrierId, toPoint(c.at)])).toEqual([
    ['barriers1', at(30, 0)],
  ]);
  const narrowed = lane('0,0 40,0', ['10,1 10,5']);
  expect(narrowed).toMatchObject({obstructed: true, tooNarrow: false});
  expect(toPoint(narrowed.narrowestAt).y).toBeCloseTo(-0.5);
  expect(lane('0,0 40,0', []).narrowestAt).toBeNull();
});

test('a width in feet passes the same minimum, though it rounds down', () => {
  const corridors = [
    {line: pairs('0,0 40,0'), widthM: 1.524, minWidthM: 1.524},
  ];
  expect(corridorsOf(planOf({corridors}))[0].passes).toBe(true);
});

test('a stage over the whole corridor shuts it, until it stops being a stage', () => {
  const plan = planOf({
    corridors: [{line: pairs('0,0 40,0')}],
    zones: [{rings: [rectangle(-10, -10, 60, 20)], type: 'stage'}],
  });
  const analyse = createCorridorsOf();
  expect(analyse(plan)[0].clearWidthM).toBe(0);
  const edited = updateRecord(plan, 'zones', 'zones0', {type: 'ga'});
  expect(analyse(edited)[0].clearWidthM).toBe(4);
});

const FENCE = {line: pairs('20,-20 20,20')};
const GAP = ['20,-20 20,-3', '20,3 20,20'].map(line => ({line: pairs(line)}));
const exit = more => [{at: [20, 0], widthM: 6, ...more}];
const closedGround = [{rings: [rectangle(15, -9, 9, 18)], kind: 'no-public'}];

test.each([
  ['a public gate', {barriers: [FENCE], exits: exit()}, true, true, 1],
  [
    'a vehicle gate',
    {barriers: [FENCE], exits: exit({use: 'vehicles'})},
    true,
    false,
    0,
  ],
  [
    'a closed gate',
    {barriers: [FENCE], exits: exit({enabled: false})},
    false,
    false,
    0,
  ],
  [
    'a gate in a rope',
    {barriers: [{...FENCE, blocksFlow: false}], exits: exit()},
    true,
    true,
    1,
  ],
  [
    'a gate to one side',
    {barriers: [FENCE], exits: exit({at: [20, 9]})},
    false,
    false,
    0,
  ],
  ['an exit in a gap', {barriers: GAP, exits: exit()}, true, true, 1],
  [
    'a vehicle exit in a gap',
    {barriers: GAP, exits: exit({use: 'vehicles'})},
    true,
    false,
    0,
  ],
  [
    'a closed exit in a gap',
    {barriers: GAP, exits: exit({enabled: false})},
    false,
    false,
    0,
  ],
  ['closed ground', {structures: closedGround}, true, false, 0],
  [
    'a hole in a zone',
    {zones: [{rings: [rectangle(5, -20, 30, 40), rectangle(15, -9, 9, 18)]}]},
    false,
    false,
    0,
  ],
])('EMS and egress corridors through %s', (_, drawn, ems, egress, shared) => {
  const line = pairs('0,0 40,0');
  const corridors = [{line}, {line, kind: 'egress'}];
  holds(4, placements, placement => {
    const figures = corridorsOf(planOf({...drawn, corridors}, placement));
    expect(figures.map(({passes}) => passes)).toEqual([ems, egress]);
    expect(figures[0].sharedExitIds).toHaveLength(shared);
  });
});

test('a stall inside a bend narrows it once the standard’s vehicle turns wider', () => {
  const plan = planOf({
    corridors: [{line: pairs('0,0 30,0 30,30')}],
    structures: [{rings: [rectangle(23, 4, 3, 3)]}],
  });
  const analyse = createCorridorsOf();
  expect(analyse(plan)[0]).toMatchObject({clearWidthM: 4, passes: true});
  const standard = {...plan.standard, turnRadiusM: 11.4};
  expect(analyse({...plan, standard})[0]).toMatchObject({
    narrowedBy: {list: 'structures', id: 'structures0'},
    passes: false,
  });
});

const bendyLines = fc
  .array(
    fc.tuple(between(-2.4, 2.4), fc.oneof(between(0.3, 3), between(3, 15))),
    {
      maxLength: 3,
    },
  )
  .map(legs => {
    const line = [
      [-12, 0],
      [0, 0],
    ];
    let heading = 0;
    legs.forEach(([turn, length], i) => {
      // Never far from the first heading, so that the strip makes no loop.
      heading = Math.max(-0.4, Math.min(2.2, heading + turn));
      const run = i === legs.length - 1 ? length + 10 : length;
      const [x, y] = line.at(-1);
      line.push([x + run * Math.cos(heading), y + run * Math.sin(heading)]);
    });
    return line;
  });
const clutter = fc.array(
  fc.tuple(
    between(-7, 7),
    between(-4, 8),
    between(-3, 3),
    between(0.1, 3),
    fc.boolean(),
  ),
  {minLength: 2, maxLength: 7},
);

test('the clear width is the widest disc that a shrunken strip lets through', () => {
  holds(150, bendyLines, clutter, between(2, 6), (line, things, widthM) => {
    const plan = planOf({
      corridors: [{line, widthM, kind: 'egress'}],
      barriers: things
        .filter(thing => thing[4])
        .map(([x, y, dx, dy]) => ({
          line: [
            [x, y],
            [x + dx, y + dy],
            [x, y + dy],
          ],
          thicknessM: 0.2,
        })),
      zones: things
        .filter(thing => !thing[4])
        .map(([x, y, dx, dy]) => ({
          rings: [rectangle(x, y, dx + 3.1, dy)],
          type: 'stage',
        })),
    });
    const shapes = createSiteShapes()(plan);
    const [{clearWidthM}] = corridorsOf(plan);
    expect(discPasses(shapes, clearWidthM + 0.02)).toBe(false);
    if (clearWidthM > 0.02)
      expect(discPasses(shapes, clearWidthM - 0.02)).toBe(true);
  });
});
