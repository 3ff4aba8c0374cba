import fc from 'fast-check';

import {frameAt} from '../../geometry/frame';
import {updateRecord} from '../../plan/edits';
import {between, holds, placements} from '../../testing/arbitraries';
import {LONDON, pairs, planOf, rectangle} from '../../testing/sites';
import {corridorsOf, createCorridorsOf} from './testing/corridorsOf';
import {CELL_M, gridAccess} from './testing/gridAccess';

const zones = [{rings: [rectangle(0, 0, 80, 60)]}];
const barriers = [{line: pairs('0,0 80,0 80,60 0,60 0,0')}];
const gate = (widthM, more) => ({
  at: [0, 30],
  widthM,
  use: 'vehicles',
  ...more,
});
const lanes = (...lines) => lines.map(line => ({line: pairs(line)}));
const closed = (...box) => ({rings: [rectangle(...box)], kind: 'no-public'});
const fenced = {zones, barriers, exits: [gate(5)]};

test.each([
  [
    'starts 0.6 m inside a crowd',
    {zones, corridors: lanes('0.6,30 15,30')},
    'crowd',
  ],
  [
    'starts at the edge of a crowd',
    {zones, corridors: lanes('0,30 15,30')},
    null,
  ],
  [
    'leaves a sliver that nobody can stand on',
    {...fenced, corridors: lanes('0.4,30 15,30')},
    null,
  ],
  [
    'meets the edge of a crowd at a slant',
    {zones, corridors: lanes('0,30 15,45')},
    null,
  ],
  [
    'leaves its gate at a slant',
    {...fenced, corridors: lanes('0,30 15,36')},
    null,
  ],
  [
    'starts 1.5 m inside a crowd, at a slant',
    {zones, corridors: lanes('1.5,30 15,36')},
    'crowd',
  ],
  [
    'starts 1 m inside two crowds, where they meet',
    {
      zones: [0, 30].map(y => ({rings: [rectangle(0, y, 80, 30)]})),
      corridors: lanes('1,30 15,30'),
    },
    'crowd',
  ],
  [
    'stops 0.6 m short of the edge, at a steep slant',
    {zones, corridors: lanes('0.6,30 15,45')},
    'narrow',
  ],
  ['starts at its gate', {...fenced, corridors: lanes('0,30 15,30')}, null],
  [
    'starts at the fence’s inner face',
    {...fenced, corridors: lanes('0.25,30 15,30')},
    null,
  ],
  [
    'starts 2 m inside its gate',
    {...fenced, corridors: lanes('2,30 15,30')},
    'crowd',
  ],
  [
    'starts at a gate of 3.5 m',
    {...fenced, exits: [gate(3.5)], corridors: lanes('0,30 15,30')},
    null,
  ],
  [
    'starts at a gate of 3.48 m',
    {...fenced, exits: [gate(3.48)], corridors: lanes('0,30 15,30')},
    'narrow',
  ],
  [
    'starts at a closed gate',
    {
      ...fenced,
      exits: [gate(5, {enabled: false})],
      corridors: lanes('0,30 15,30'),
    },
    'blocked',
  ],
  [
    'starts at a rope',
    {
      zones,
      barriers: [{...barriers[0], blocksFlow: false}],
      corridors: lanes('0,30 15,30'),
    },
    'blocked',
  ],
  [
    'starts at a fence as thin as foil',
    {
      zones,
      barriers: [{...barriers[0], thicknessM: 1e-5}],
      corridors: lanes('0,30 15,30'),
    },
    'blocked',
  ],
  [
    'starts behind a stall',
    {
      zones,
      structures: [{rings: [rectangle(-2, 27, 2.9, 6)]}],
      corridors: lanes('0,30 15,30'),
    },
    'blocked',
  ],
  [
    'lies past closed ground',
    {
      ...fenced,
      structures: [closed(0, 28, 10, 4)],
      corridors: lanes('10,30 25,30'),
    },
    null,
  ],
  [
    'lies past 3 m of closed ground',
    {
      ...fenced,
      structures: [closed(0, 28.5, 10, 3)],
      corridors: lanes('10,30 25,30'),
    },
    'narrow',
  ],
  [
    'carries on from another',
    {...fenced, corridors: lanes('20,30 40,30', '-9,30 20,30')},
    null,
  ],
  [
    'turns off the end of another',
    {...fenced, corridors: lanes('20,30 20,50', '-9,30 20,30')},
    null,
  ],
  [
    'stops 1 m short of another',
    {...fenced, corridors: lanes('21,30 40,30', '-9,30 20,30')},
    'crowd',
  ],
  [
    'branches off a bend, all at the minimum width',
    {
      ...fenced,
      corridors: lanes('40,50 60,50', '-9,30 40,30 40,55').map(lane => ({
        ...lane,
        widthM: 3.5,
      })),
    },
    null,
  ],
  [
    'only an egress corridor leads to',
    {
      ...fenced,
      corridors: [
        ...lanes('10,30 25,30'),
        {line: pairs('-9,30 40,30'), kind: 'egress'},
      ],
    },
    'crowd',
  ],
  [
    'lies past a gap that a closed exit shuts',
    {
      barriers: [{line: pairs('0,27 0,0 80,0 80,60 0,60 0,33')}],
      exits: [gate(6, {enabled: false})],
      corridors: lanes('10,30 30,30'),
    },
    'blocked',
  ],
])('the way in to a lane that %s', (_, drawn, cause) => {
  holds(8, placements, placement => {
    const [lane] = corridorsOf(planOf(drawn, placement));
    expect(lane.brokenWay?.cause ?? null).toBe(cause);
    expect(lane.passes).toBe(cause === null);
  });
});

test('marks the break once, for all the lanes that lie behind it', () => {
  const [one, other] = corridorsOf(
    planOf({...fenced, corridors: lanes('6,30 40,30', '20,30 20,45')}),
  );
  expect(other.brokenWay).toBe(one.brokenWay);
  const {x, y} = frameAt(LONDON).toPoint(one.brokenWay.at);
  expect([Math.round(x), Math.round(y)]).toEqual([3, 30]);
});

test('marks the fence where a lane stops at it', () => {
  const [{brokenWay}] = corridorsOf(
    planOf({zones, barriers, corridors: lanes('0,15 60,15 66,40')}),
  );
  const {x, y} = frameAt(LONDON).toPoint(brokenWay.at);
  expect(Math.hypot(x, y - 15)).toBeLessThan(0.1);
  expect(brokenWay.blocker).toEqual({list: 'barriers', id: 'barriers0'});
});

test('a scenario that closes the gate cuts the lane off', () => {
  const plan = planOf({...fenced, corridors: lanes('0,30 15,30')});
  const analyse = createCorridorsOf();
  const shut = updateRecord(plan, 'scenarios', plan.scenarios[0].id, {
    disabledExitIds: ['exits0'],
  });
  expect([plan, shut, plan].map(one => analyse(one)[0].passes)).toEqual([
    true,
    false,
    true,
  ]);
});

const place = fc.tuple(between(-19, 19), between(-19, 19));
const from = ([x, y], angle, lengthM) => [
  x + lengthM * Math.cos(angle),
  y + lengthM * Math.sin(angle),
];
const angle = between(0, 2 * Math.PI);
const block = (least, most) =>
  fc
    .tuple(place, angle, between(least, most), between(least, most))
    .map(([[x, y], turn, a, b]) => {
      const middle = [0.8 * x, 0.8 * y];
      const corner = (i, j) =>
        from(from(middle, turn, (i * a) / 2), turn + Math.PI / 2, (j * b) / 2);
      return {
        rings: [[corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]],
      };
    });
const gates = fc.record({
  widthM: between(2, 8),
  enabled: fc.constantFrom(true, true, false),
  share: between(0.3, 0.7),
});
const SIDES = pairs('-21,-21 21,-21 21,21 -21,21 -21,-21');

const sites = fc
  .record({
    zones: fc.array(block(8, 17), {minLength: 2, maxLength: 7}),
    structures: fc.array(
      fc
        .tuple(block(2, 9), fc.constantFrom('stall', 'water', 'no-public'))
        .map(([area, kind]) => ({...area, kind})),
      {maxLength: 8},
    ),
    gates: fc.tuple(gates, gates, gates, gates),
    corridors: fc.array(
      fc
        .tuple(place, angle, between(6, 14), between(4.5, 6))
        .map(([[x, y], turn, lengthM, widthM]) => ({
          line: [-1, 1].map(way =>
            from([0.6 * x, 0.6 * y], turn, (way * lengthM) / 2),
          ),
          widthM,
        })),
      {minLength: 1, maxLength: 3},
    ),
  })
  .map(({gates: own, ...site}) => ({
    ...site,
    barriers: own.map(({share, ...rest}, i) => {
      const line = SIDES.slice(i, i + 2);
      const at = line[0].map(
        (start, axis) => start + share * (line[1][axis] - start),
      );
      return {line, thicknessM: 0.5, gate: {...rest, at}};
    }),
  }));

test('agrees with a search on a fine grid, on random sites at any angle', () => {
  const counts = {reached: 0, cutOff: 0};
  const runs = 60 * Number(process.env.RUNS ?? 1);
  holds(runs, sites, placements, (site, placement) => {
    const exits = site.barriers.map(barrier => barrier.gate);
    const figures = corridorsOf(planOf({...site, exits}, placement));
    // The grid is only sure of a disc that is a few cells larger or smaller.
    const [surely, maybe] = [3.5 + 3 * CELL_M, 3.5 - 2 * CELL_M].map(
      gridAccess(site),
    );
    figures.forEach(({brokenWay, passes}, i) => {
      if (surely[i]) {
        expect(brokenWay).toBeNull();
        counts.reached++;
      } else if (!maybe[i]) {
        expect(passes).toBe(false);
        if (brokenWay) counts.cutOff++;
      }
    });
  });
  expect(Math.min(counts.reached, counts.cutOff)).toBeGreaterThan(runs / 4);
});
