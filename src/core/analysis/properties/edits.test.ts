import {finish} from '../../steps';
import {analyse, createAnalyser} from '../analyser';
import {onSketches} from '../testing/onSketches';
import {changed, planFrom, redrawn} from '../testing/sketch';

const LISTS = ['zones', 'structures', 'barriers', 'exits'];

const toOne = (list, valuesFor) => (sketch, dice) =>
  changed(
    sketch,
    list,
    [dice.oneOf(sketch[list])?.id],
    valuesFor(dice, sketch),
  );

const EDITS = [
  toOne('zones', dice => ({population: dice.oneOf([0, 40, 900, 5000])})),
  toOne('zones', dice => ({type: dice.oneOf(['ga', 'vip', 'stage'])})),
  toOne('barriers', dice => ({blocksFlow: dice.chance(0.5)})),
  toOne('barriers', dice => ({thicknessM: dice.between(0.1, 2.5)})),
  toOne('barriers', () => ({gaps: []})),
  toOne('exits', dice => ({widthM: dice.between(0.6, 8)})),
  toOne('exits', dice => ({enabled: dice.chance(0.3)})),
  toOne('exits', dice => ({use: dice.oneOf(['public', 'vehicles'])})),
  toOne('exits', dice => ({flowRatePpmPerM: dice.between(40, 120)})),
  toOne('exits', (dice, {zones}) => ({
    zoneIds: zones.filter(() => dice.chance(0.6)).map(({id}) => id),
  })),
  function move(sketch, dice) {
    const moved = dice.oneOf(LISTS.flatMap(list => sketch[list]));
    const [dx, dy] = dice.times(2, 2, () => dice.between(-3, 3));
    return redrawn(sketch, ([x, y], record) =>
      record === moved ? [x + dx, y + dy] : [x, y],
    );
  },
  function remove(sketch, dice) {
    const list = dice.oneOf(['structures', 'barriers', 'exits']);
    return {...sketch, [list]: dice.shuffled(sketch[list]).slice(1)};
  },
  (sketch, dice) => ({
    ...sketch,
    zones: dice.shuffled(sketch.zones),
    exits: dice.shuffled(sketch.exits),
  }),
  (sketch, dice) => ({
    ...sketch,
    standard: {
      ...sketch.standard,
      ...dice.oneOf([
        {walkSpeedMps: 0.8},
        {flowRatePpmPerM: 60},
        {targetClearMin: 4},
        {minExitWidthM: 1.5},
        {exitsNeeded: [[500, 2]]},
        {peoplePerExitM: 300},
      ]),
    },
  }),
];

/** `next`, with each part that equals one of `last` being that very object, as after a real edit. */
function sharing(last, next) {
  if (JSON.stringify(last) === JSON.stringify(next)) return last;
  if (!last || !next || typeof next !== 'object') return next;
  if (Array.isArray(next))
    return next.map((item, i) =>
      sharing(item.id ? last.find(({id}) => id === item.id) : last[i], item),
    );
  return Object.fromEntries(
    Object.entries(next).map(([key, value]) => [
      key,
      sharing(last[key], value),
    ]),
  );
}

function edited(plan, sketch) {
  const next = planFrom(sketch);
  const lists = LISTS.map(list => [
    list,
    next[list].map(record => ({...record, projectId: plan.project.id})),
  ]);
  return sharing(plan, {
    ...plan,
    ...Object.fromEntries(lists),
    standard: next.standard,
  });
}

test('a plan has exactly the same figures whatever its analyser saw before', () => {
  onSketches(4, (first, dice) => {
    const analyser = createAnalyser();
    const history = [{sketch: first, plan: planFrom(first)}];
    for (let i = 0; i < 6; i++) {
      const {sketch, plan} = history.at(-1);
      const steps = analyser.steps(plan);
      if (dice.chance(0.4)) {
        // The next edit comes before the analysis ends.
        dice.times(1, 300, () => steps.next());
      } else {
        expect(finish(steps)).toEqual(
          analyse(JSON.parse(JSON.stringify(plan))),
        );
      }
      const next = dice.oneOf(EDITS)(sketch, dice);
      const isUndo = dice.chance(0.15);
      history.push(
        isUndo ? dice.oneOf(history) : {sketch: next, plan: edited(plan, next)},
      );
    }
  });
});
