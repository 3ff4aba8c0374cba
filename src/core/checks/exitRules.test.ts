import {holds, placements} from '../testing/arbitraries';
import {pairs, planOf, rectangle} from '../testing/sites';
import {checked, door} from './testing/plans';

const both = {zoneIds: ['zones0', 'zones1']};
const crowd = {rings: [rectangle(0, 0, 100, 60)], population: 1000};
const exits = pairs('0,30 100,30 50,0').map(at => door(...at, 4, both));
const pen = (population, type = 'ga') => ({
  zones: [crowd, {rings: [rectangle(30, 20, 20, 20)], population, type}],
  barriers: [{line: pairs('42,20 50,20 50,40 30,40 30,20 38,20')}],
  exits,
});
const beside = {rings: [rectangle(-10, 25, 10, 10)]};
const spare = {rings: [rectangle(0, 70, 5, 5)]};

test.each([
  [
    'an exit on a building’s wall counts',
    {zones: [crowd, spare], structures: [beside], exits},
    [],
  ],
  [
    'an exit on a stage’s edge counts',
    {zones: [crowd, {...beside, type: 'stage'}], exits},
    [],
  ],
  [
    'a gate where two fences cross is in the longer',
    {
      zones: [crowd, spare],
      barriers: ['50,-5 50,65', '0,0 100,0 100,60 0,60 0,0'].map(line => ({
        line: pairs(line),
      })),
      exits,
    },
    [],
  ],
  ['a pen with one gap may hold the one-exit limit', pen(60), []],
  ['it may not hold one more', pen(61), ['one-way-out']],
  [
    'a gap that a stage runs through is one way out',
    {
      ...pen(0),
      zones: [
        {...crowd, population: 0},
        {
          rings: [pairs('39,15 41,15 41,24 49,24 49,39 31,39 31,24 39,24')],
          type: 'stage',
          population: 150,
        },
      ],
    },
    ['one-way-out'],
  ],
  [
    'a closed exit on a stage shuts the gap that it stands in',
    {
      ...pen(20, 'stage'),
      exits: [...exits, door(40, 20.1, 4, {enabled: false})],
    },
    ['cut-off'],
  ],
])('%s, wherever the site is', (_, drawn, findings) => {
  holds(5, placements, placement => {
    expect(checked(planOf(drawn, placement)).findings).toEqual(findings);
  });
});

test('the field round a pen is not named among those whom the pen traps', () => {
  const {soleWays} = checked(planOf(pen(200))).analysis.waysOut;
  expect(soleWays).toMatchObject([{zoneIds: ['zones1'], people: 200}]);
});

test('two gaps in one side of a pen are two ways out, at any angle', () => {
  const barriers = ['40,20 50,20 50,40 30,40 30,20 32,20', '34,20 38,20'].map(
    line => ({line: pairs(line)}),
  );
  holds(30, placements, placement => {
    const plan = planOf({...pen(200), barriers}, placement);
    expect(checked(plan).findings).toEqual([]);
  });
});

test.each([
  ['the rim beyond the fence holds nobody', exits],
  ['losing an exit shuts its gap', [...exits, door(40, 20, 4, both)]],
])('on a fenced stage, as on the ground, %s', (_, all) => {
  const [onStage, onGround] = ['stage', 'ga'].map(type => {
    const plan = planOf({
      zones: [
        spare,
        {rings: [rectangle(29.7, 19.7, 20.6, 20.6)], population: 800, type},
      ],
      barriers: ['42,20 50,20 50,40 41,40', '38,20 30,20 30,40 40,40'].map(
        line => ({line: pairs(line), thicknessM: 0.1}),
      ),
      exits: all,
    });
    return checked(plan).analysis.site.worstExitLost.tClearMin;
  });
  expect(onStage / onGround).toBeGreaterThan(0.98);
});
