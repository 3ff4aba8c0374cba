import {areaIn, groundOf, union} from '../testing/bruteGround';
import {gapsBetween} from '../testing/bruteLines';
import {areaOf, between, distance, footOn, leftOf, sum} from '../testing/flat';
import {onSketches, SKIP} from '../testing/onSketches';
import {figuresOf} from '../testing/siteTimes';
import {changed, sketchPoint} from '../testing/sketch';

const BLOCKABLE_M = 10;
const WALL_M = 0.01;
/** Slivers of ground hold nobody, so a count from areas is only this near. */
const ROUGHLY = 1.1;
/** Each gap costs an analysis. */
const MOST_GAPS = 16;

const withLimit = (sketch, limit, minExitWidthM = 1.05) => ({
  ...sketch,
  standard: {exitsNeeded: [[limit, 2]], minExitWidthM},
});

/** The walls are structures, since an exit beside a barrier would be a gate in it. */
function walledUp(sketch, lines) {
  const walls = lines.map((line, i) => {
    const past = WALL_M / distance(...line);
    const [a, b] = [-past, 1 + past].map(share => between(...line, share));
    const ring = [
      leftOf(a, line, -WALL_M),
      leftOf(b, line, -WALL_M),
      leftOf(b, line, WALL_M),
      leftOf(a, line, WALL_M),
    ];
    return {id: `wall${i}`, rings: [ring]};
  });
  return {...sketch, structures: [...sketch.structures, ...walls]};
}

const closed = (sketch, ids) => changed(sketch, 'exits', ids, {enabled: false});

/** Who has no way out: in all, and on the fullest piece of any one zone. */
function trappedIn(sketch) {
  const ground = groundOf(sketch);
  const zones = figuresOf(sketch).zones.map(
    ({population, evacuation, cutOffM2, cutOffGround}, i) => {
      if (population === 0) return {all: 0, most: 0};
      if (evacuation === 'no-exit') return {all: population, most: 0};
      const perM2 = population / areaIn(ground.ownGround(sketch.zones[i]));
      const piecesM2 = cutOffGround.map(([outline, ...holes]) => {
        const m2 = ring =>
          Math.abs(areaOf(ring.map(position => sketchPoint(sketch, position))));
        return m2(outline) - sum(holes, m2);
      });
      return {all: perM2 * cutOffM2, most: perM2 * Math.max(0, ...piecesM2)};
    },
  );
  return {
    all: sum(zones, ({all}) => all),
    most: Math.max(...zones.map(({most}) => most)),
  };
}

function gapsUnder(sketch, widthM) {
  const {open, stages} = groundOf(sketch);
  const lines = [union(open, stages), ...(stages.length > 0 ? [open] : [])]
    .flatMap(obstacles => gapsBetween(obstacles, widthM - 0.002))
    .filter(gap => gap.widthM >= 0.5)
    .map(({line}) => line);
  return [...new Map(lines.map(line => [String(line), line])).values()];
}

const linesOf = (sketch, {openings}) =>
  openings
    .filter(({line}) => line)
    .map(({line}) => line.map(position => sketchPoint(sketch, position)));

function without(sketch, way) {
  const exitIds = way.openings.map(({exitId}) => exitId);
  return walledUp(closed(sketch, exitIds), linesOf(sketch, way));
}

/** A wall from a gate's post may shut the gate too. */
function endsOnGate(sketch, way) {
  const gates = [...groundOf(sketch).gates.values()].filter(Boolean);
  return linesOf(sketch, way)
    .flat()
    .some(end =>
      gates.some(({mouth, thicknessM}) => footOn(mouth, end).offM < thicknessM),
    );
}

test('each way that is named as the only one traps its people when it is shut', () => {
  onSketches(8, (drawn, dice) => {
    const sketch = withLimit(drawn, dice.oneOf([60, 300]));
    const {site, waysOut} = figuresOf(sketch);
    if (site.tClearMin === null || waysOut.soleWays.length === 0) return SKIP;
    for (const way of waysOut.soleWays) {
      const {all} = trappedIn(without(sketch, way));
      expect(way.people).toBeLessThan(all * ROUGHLY);
      if (!endsOnGate(sketch, way))
        expect(way.people).toBeGreaterThan(all / ROUGHLY);
    }
  });
});

test('where none is named, shutting any one exit or gap traps no more than the limit', () => {
  onSketches(3, (drawn, dice) => {
    const limit = dice.oneOf([60, 300]);
    const sketch = withLimit(drawn, limit);
    const {site, waysOut} = figuresOf(sketch);
    if (site.tClearMin === null || waysOut.soleWays.length > 0) return SKIP;
    const gaps = dice
      .shuffled(gapsUnder(sketch, BLOCKABLE_M))
      .slice(0, MOST_GAPS);
    const shut = [
      ...waysOut.separateExits.map(ids => closed(sketch, ids)),
      ...gaps.map(gap => walledUp(sketch, [gap])),
    ];
    for (const each of shut)
      expect(trappedIn(each).all).toBeLessThan(limit * ROUGHLY);
  });
});

test('narrow ways are those whose people are trapped once all that is narrow is shut', () => {
  let named = 0;
  onSketches(12, (drawn, dice) => {
    const [limit, leastM] = [
      dice.oneOf([60, 300]),
      dice.oneOf([1.05, 1.6, 2.5]),
    ];
    const sketch = withLimit(drawn, limit, leastM);
    const {site, exits, waysOut} = figuresOf(sketch);
    if (site.tClearMin === null) return SKIP;
    const wide = sketch.exits.map((exit, i) =>
      exits[i].ownWidthM < leastM ? {...exit, zoneIds: []} : exit,
    );
    const {all, most} = trappedIn(
      walledUp({...sketch, exits: wide}, gapsUnder(sketch, leastM)),
    );
    const people = sum(waysOut.narrowWays, way => way.people);
    expect(people).toBeLessThanOrEqual(all * ROUGHLY);
    if (most > limit * ROUGHLY) expect(people).toBeGreaterThan(most / ROUGHLY);
    named += waysOut.narrowWays.length;
  });
  expect(named).toBeGreaterThan(0);
});
