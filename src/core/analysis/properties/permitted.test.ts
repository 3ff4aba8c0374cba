import {finish} from '../../steps';
import {analyse, createAnalyser} from '../analyser';
import {isStage} from '../testing/bruteGround';
import {sum} from '../testing/flat';
import {onSketches, SKIP} from '../testing/onSketches';
import {planFrom} from '../testing/sketch';

function withRules(sketch, dice) {
  const plan = planFrom(sketch);
  const popMultiplier = dice.oneOf([1, 1, 0.7, 1.35]);
  return {
    ...plan,
    standard: {
      ...plan.standard,
      targetClearMin: dice.oneOf([3, 6, 10]),
      exitsNeeded: dice.oneOf([
        plan.standard.exitsNeeded,
        [[400, 2]],
        [[5000, 2]],
      ]),
      loseWorstExit: dice.chance(0.5),
      minExitWidthM: dice.oneOf([0.8, 1.05]),
      peoplePerExitM: dice.oneOf([null, null, 200]),
    },
    scenarios: plan.scenarios.map(scenario => ({
      ...scenario,
      popMultiplier,
      airDeratePct: dice.oneOf([0, 20]),
    })),
  };
}

const typedIn = (plan, figures) => ({
  ...plan,
  zones: plan.zones.map((zone, i) => ({...zone, population: figures[i]})),
});

/** A narrow exit fails a plan however few are in it, and its finding stands for the narrow way out too. */
function failuresOf(plan, analyser) {
  const {findings, waysOut} = finish(analyser.checked(plan));
  return [
    ...findings.map(({kind}) => kind).filter(kind => kind !== 'narrow-exit'),
    ...waysOut.narrowWays.map(() => 'narrow-way-out'),
  ];
}

test('the permitted figures add up, pass when typed in together, and fail with a tenth more', () => {
  onSketches(8, (sketch, dice) => {
    const plan = withRules(sketch, dice);
    const analyser = createAnalyser();
    const {zones, site} = finish(analyser.steps(plan));
    const typed = zones.map(({permittedTyped}) => permittedTyped);
    expect(sum(zones, ({permitted}) => permitted)).toBe(site.permitted);
    expect(
      analyser
        .capacity(typedIn(plan, typed))
        .zones.map(({population}) => population),
    ).toEqual(zones.map(({permitted}) => permitted));
    expect(failuresOf(typedIn(plan, typed), analyser)).toEqual([]);

    // Two more besides, as the multiplier may round one away.
    const more = typed.map((people, i) =>
      isStage(plan.zones[i]) ? people : Math.ceil(1.1 * people) + 2,
    );
    expect(failuresOf(typedIn(plan, more), analyser)).not.toEqual([]);
  });
});

test('no one zone could take much more while the others keep theirs', () => {
  onSketches(5, (sketch, dice) => {
    const plan = withRules(sketch, dice);
    const analyser = createAnalyser();
    const typed = finish(analyser.steps(plan)).zones.map(
      ({permittedTyped}) => permittedTyped,
    );
    // What is spared at a queue that all share could all go to one of them.
    const spare = Math.ceil(0.06 * sum(typed, people => people)) + 2;
    const crowds = plan.zones.filter(zone => !isStage(zone));
    if (crowds.length < 2) return SKIP;
    const roomy = crowds.filter(crowd => {
      const more = typed.map(
        (people, i) => people + (plan.zones[i] === crowd ? spare : 0),
      );
      return failuresOf(typedIn(plan, more), analyser).length === 0;
    });
    expect(roomy.map(({id}) => id)).toEqual([]);
  });
});

test('in a plan that passes, no zone is permitted fewer than its people', () => {
  onSketches(5, (sketch, dice) => {
    const plan = withRules(sketch, dice);
    // Close to the limit, and on either side of it.
    const near = analyse(plan).zones.map(({permittedTyped}) =>
      Math.round(permittedTyped * dice.oneOf([1, 1.004, 1.01, 0.5])),
    );
    const {zones, site} = analyse(typedIn(plan, near));
    if (site.verdict !== 'pass') return SKIP;
    expect(
      zones
        .filter(({permitted, population}) => permitted < population)
        .map(({id}) => id),
    ).toEqual([]);
  });
});
