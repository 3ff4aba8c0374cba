import {frameAt} from '../../geometry/frame';
import {
  areaIn,
  covers,
  groundOf,
  grown,
  isOpen,
  isStage,
  union,
  within,
} from './bruteGround';
import {clearOf, linesBetween, widthThrough} from './bruteLines';
import {
  between,
  boundsOf,
  contains,
  cross,
  distance,
  footOn,
  isLoop,
  legsOf,
  lengthOf,
  sum,
} from './flat';
import {planFrom, sketchPoint} from './sketch';

/** Obstacles are shrunk by this, so that a walk may graze one. */
const GRAZE_M = 0.002;
const AT_EXIT_M = 0.02;
/** The tip of a sharp corner may be blunted by this. */
const BLUNT_M = 0.01;
/** The share of a zone's people whose parcels may wrap round a smaller zone, and so have their centres in it. */
const OFF_GROUND = 0.05;
const NARROWEST_M = 0.5;
/** The fraction of a person who stands in the tip of a sharp corner. */
const TRICKLE_PPM = 0.5;
/** Rounding, in flows and times. */
const SLACK = 1.003;
/** How far the people on one side of a line may be from the ground's share, given that they come in parcels. */
const UNEVEN = 0.15;

const SAMPLES = 500;

const flowOf = routes => sum(routes, ({flowPpm}) => flowPpm);
const shown = points =>
  points.map(point => point.map(n => n.toFixed(2))).join(' ');
const differ = (a, b) => !(Math.abs(a - b) <= (SLACK - 1) * b + 1e-4);

function* unrealWalks({sketch, ground, routes}) {
  const core = grown(ground.shut, -BLUNT_M);
  const stages = grown(ground.stages, -GRAZE_M);
  const [offSolids, offStages] = [core, stages].map(clearOf);
  for (const zone of sketch.zones) {
    for (const {path, exitId} of routes.filter(
      ({zoneId}) => zoneId === zone.id,
    )) {
      const where = `${zone.id} to ${exitId} by ${shown(path)}`;
      const exit = sketch.exits.find(({id}) => id === exitId);
      const gate = ground.gates.get(exitId);
      const offM = gate
        ? footOn(gate.mouth, path.at(-1)).offM - gate.thicknessM / 2
        : distance(exit.at, path.at(-1));
      if (!isOpen(exit) || !exit.zoneIds.includes(zone.id))
        yield `not the zone's exit: ${where}`;
      if (offM > AT_EXIT_M) yield `stops short of its exit: ${where}`;
      const legs = legsOf(path);
      if (!legs.every(leg => offSolids(...leg)))
        yield `goes through an obstacle: ${where}`;
      if (!isStage(zone) && !legs.every(leg => offStages(...leg)))
        yield `goes over a stage: ${where}`;
    }
  }
}

function* peopleLeft({sketch, ground, routes}) {
  for (const zone of sketch.zones) {
    const own = routes.filter(({zoneId}) => zoneId === zone.id);
    const shareOf = some => sum(some, ({people}) => people) / zone.population;
    if (zone.population === 0) continue;
    if (differ(shareOf(own), 1)) {
      yield `carries ${shareOf(own)} of ${zone.id}`;
      continue;
    }
    const region = ground.ownGround(zone);
    if (shareOf(own.filter(({path}) => !covers(region, path[0]))) > OFF_GROUND)
      yield `starts ${zone.id} off its ground`;
    const [x0, y0, x1, y1] = boundsOf(region.flat());
    for (const share of [0.25, 0.5, 0.75]) {
      const [x, y] = between([x0, y0], [x1, y1], share);
      for (const [right, top] of [
        [x, y1 + 1],
        [x1 + 1, y],
      ]) {
        const part = [
          [x0 - 1, y0 - 1],
          [right, y0 - 1],
          [right, top],
          [x0 - 1, top],
        ];
        const starting = shareOf(
          own.filter(({path}) => covers([part], path[0])),
        );
        if (
          Math.abs(starting - areaIn(within(region, [part])) / areaIn(region)) >
          UNEVEN
        )
          yield `spreads ${zone.id} unevenly`;
      }
    }
  }
}

function* wrongFlows({standard, routes, minutesOf}) {
  for (const {zoneId, path, people, walkMin, flowPpm} of routes) {
    const realMin = lengthOf(path) / (60 * standard.walkSpeedMps);
    const leftMin = minutesOf(zoneId) - standard.startDelayMin - realMin;
    if (differ(walkMin, realMin))
      yield `a walk of ${realMin} min is given as ${walkMin}`;
    if (!(flowPpm * leftMin * SLACK >= people && flowPpm < Infinity))
      yield `${flowPpm} a minute does not clear ${people} of ${zoneId} in ${leftMin} min`;
  }
}

/** Of two exits, counting once what they overlap. */
function widthTogether(a, b, isClear) {
  if (a.gate && b.gate && a.gate.fence === b.gate.fence) {
    return (
      a.widthM + sum(legsOf(b.gate.mouth), leg => lengthOff(a.gate.mouth, leg))
    );
  }
  return a.gate || b.gate || !isClear(a.at, b.at)
    ? Infinity
    : Math.max(
        a.widthM,
        b.widthM,
        distance(a.at, b.at) + (a.widthM + b.widthM) / 2,
      );
}

function lengthOff(line, [from, to]) {
  const points = Array.from({length: SAMPLES + 1}, (_, i) =>
    between(from, to, i / SAMPLES),
  );
  const off = points.filter(point => footOn(line, point).offM > 1e-6);
  return (distance(from, to) * off.length) / SAMPLES;
}

function* overfullExits({sketch, standard, ground, routes}) {
  const obstacles = union(ground.shut, ground.stages);
  const isClear = clearOf(obstacles);
  const exits = sketch.exits.map(exit => {
    const gate = ground.gates.get(exit.id);
    const around = covers(ground.stages, exit.at) ? ground.shut : obstacles;
    return {
      ...exit,
      gate,
      widthM: gate
        ? lengthOf(gate.mouth)
        : Math.min(exit.widthM, widthThrough(around, exit.at)),
      ratePpm: exit.flowRatePpmPerM ?? standard.flowRatePpmPerM,
      flowPpm: flowOf(routes.filter(({exitId}) => exitId === exit.id)),
    };
  });
  for (const [i, a] of exits.entries()) {
    if (a.flowPpm > a.widthM * a.ratePpm * SLACK)
      yield `exit ${a.id} of ${a.widthM} m is overfull: ${a.flowPpm}`;
    for (const b of exits.slice(0, i)) {
      const widthM = widthTogether(a, b, isClear);
      if (
        a.flowPpm + b.flowPpm >
        widthM * Math.max(a.ratePpm, b.ratePpm) * SLACK
      )
        yield `exits ${a.id} and ${b.id} are overfull together`;
    }
  }
}

const isOutside = ({whole}, point) => isLoop(whole) && !contains(whole, point);

/** A route's path, with the step out through its gate. */
function wayOut({gates}, {path, exitId}) {
  const gate = gates.get(exitId);
  const end = path.at(-1);
  return gate && !isOutside(gate.fence, end)
    ? [...path, between(end, footOn(gate.mouth, end).at, 2)]
    : path;
}

/** To come to a line's very end and turn back is not to cross it. */
function timesAcross(path, [a, b]) {
  let times = 0;
  for (let i = 1, lastCrossed = -1; i < path.length; i++) {
    if (!cross(path[i - 1], path[i], a, b)) continue;
    const isTouch =
      lastCrossed === i - 1 && footOn([a, b], path[i - 1]).offM < 2 * GRAZE_M;
    times += isTouch ? -1 : 1;
    lastCrossed = isTouch ? -1 : i;
  }
  return times;
}

function* overfullLines({sketch, standard, ground, routes}) {
  const longestM = flowOf(routes) / standard.flowRatePpmPerM;
  const crews = sketch.zones.filter(isStage).map(({id}) => id);
  const crowd = routes.filter(({zoneId}) => !crews.includes(zoneId));
  const cases = [[union(ground.open, ground.stages), crowd]];
  // A stage is no obstacle to its own people, so they are held only by the rest.
  if (crews.length > 0) cases.push([ground.open, routes]);
  for (const [obstacles, walking] of cases) {
    const paths = walking.map(route => ({
      ...route,
      path: wayOut(ground, route),
    }));
    for (const {line, widthM} of linesBetween(
      grown(obstacles, -GRAZE_M),
      longestM,
    )) {
      const flowPpm = sum(
        paths,
        route => route.flowPpm * timesAcross(route.path, line),
      );
      const mostPpm =
        widthM < NARROWEST_M ? 0 : widthM * standard.flowRatePpmPerM;
      if (flowPpm > mostPpm * SLACK + TRICKLE_PPM)
        yield `line ${shown(line)} passes ${mostPpm}, and is overfull: ${flowPpm}`;
    }
  }
}

/**
 * All that is wrong with routes as a way to clear a sketch, each zone within `minutesOf(zoneId)`.
 * Their paths are in the frame at `origin`. The way beyond an exit is not in them, so is not checked.
 */
export function checkRoutes(sketch, {origin, routes}, minutesOf) {
  const frame = frameAt(origin);
  const site = {
    sketch,
    standard: planFrom(sketch).standard,
    ground: groundOf(sketch),
    minutesOf,
    routes: routes.map(route => ({
      ...route,
      path: route.path.map(point =>
        sketchPoint(sketch, frame.toPosition(point)),
      ),
    })),
  };
  return [
    unrealWalks,
    peopleLeft,
    wrongFlows,
    overfullExits,
    overfullLines,
  ].flatMap(check => [...check(site)]);
}
