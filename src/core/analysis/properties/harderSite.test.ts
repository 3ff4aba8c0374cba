import {groundOf} from '../testing/bruteGround';
import {between} from '../testing/flat';
import {onSketches, SKIP} from '../testing/onSketches';
import {
  expectNoShorter,
  expectSameTime,
  figuresOf,
  minutesOf,
} from '../testing/siteTimes';
import {changed} from '../testing/sketch';

const HARDER = {
  'more people': (sketch, dice) => {
    const {id, population} = dice.oneOf(sketch.zones);
    return changed(sketch, 'zones', [id], {
      population: population + dice.oneOf([1, 30, 800]),
    });
  },
  'a narrower exit': (sketch, dice) => {
    const {id, widthM} = dice.oneOf(sketch.exits);
    return changed(sketch, 'exits', [id], {
      widthM: widthM * dice.between(0.3, 1),
    });
  },
  'a closed exit': (sketch, dice) =>
    changed(sketch, 'exits', [dice.oneOf(sketch.exits).id], {enabled: false}),
  'one more barrier': (sketch, dice) => {
    const [a, b, c, d] = sketch.zones[0].rings[0];
    const inField = () =>
      between(
        between(a, b, dice.between(0, 1)),
        between(d, c, dice.between(0, 1)),
        dice.between(0, 1),
      );
    const {at} = dice.oneOf(sketch.exits);
    const byExit = () => at.map(n => n + dice.between(-5, 5));
    // Thin, as the ground that it takes moves people.
    const line = [
      dice.oneOf([inField, byExit])(),
      dice.oneOf([inField, byExit])(),
    ];
    return {
      ...sketch,
      barriers: [...sketch.barriers, {id: 'more', line, thicknessM: 0.05}],
    };
  },
};

const gatesOf = sketch =>
  String([...groundOf(sketch).gates.values()].map(gate => gate?.fence.id));

test.each(Object.keys(HARDER))('%s never shortens the time', change => {
  onSketches(10, (sketch, dice) => {
    const harder = HARDER[change](sketch, dice);
    const minutes = minutesOf(sketch);
    // An exit that becomes a gate in the new barrier opens it.
    if (minutes === Infinity || gatesOf(harder) !== gatesOf(sketch))
      return SKIP;
    expectNoShorter(minutesOf(harder), minutes);
  });
});

test('worst exit lost is the longest time with each exit really closed', () => {
  onSketches(10, sketch => {
    const {site, waysOut} = figuresOf(sketch);
    if (site.tClearMin === null) return SKIP;
    const closing = ids =>
      minutesOf(changed(sketch, 'exits', ids, {enabled: false}));
    const times = waysOut.separateExits.map(closing);
    const {tClearMin, exitIds} = site.worstExitLost;
    if (tClearMin === null) {
      expect(closing(exitIds)).toBe(Infinity);
    } else if (times.includes(Infinity)) {
      // The few whom a loss traps are left out of its time.
      expectNoShorter(tClearMin, Math.max(0, ...times.filter(Number.isFinite)));
    } else {
      expectSameTime(tClearMin, Math.max(...times));
      expectSameTime(tClearMin, closing(exitIds));
    }
  });
});
