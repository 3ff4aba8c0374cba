import {greatestOf, sumOf} from '../../lists';
import {createLastMemo} from '../../memo';
import type {Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Door, Network} from '../flows/network';
import {waysBeyond} from '../flows/router';
import {obstaclesOf, type Obstacles} from '../ground/obstacles';
import type {SiteShapes} from '../ground/shapes';
import {densitiesFor} from '../occupancy';
import type {CrossSection, Fineness} from '../paths/layout';
import {walkGraph, type WalkGraph} from '../paths/walkGraph';
import {separateExits, stretchesOf, type ExitStretch} from './exits';
import {movingMin} from './formula';
import {placedExits, placingOf, type Placed, type Placing} from './placing';

export type NumberedOpening =
  ({kind: 'section'} & CrossSection) | ({kind: 'exit'} & ExitStretch);

/** All that follows from the obstacles and exits alone, whoever is on the site. */
export type Survey = Placing &
  Omit<Network, 'minPerM'> & {
    graph: WalkGraph;
    /** The cross-sections, and then the stretches of the exits. */
    openings: NumberedOpening[];
    separateExits: number[][];
  };

/** The most that a line which is left out could add to a time. */
const LEFT_OUT = {mostMin: 0.2, shareOfTarget: 0.02};

const NOTHING: Obstacles = {barriers: [], solids: [], stages: []};

function* survey(
  drawn: Obstacles,
  placed: Placed[],
  fineness: Fineness,
): Steps<Survey> {
  const placing = yield* placingOf(drawn, placed, fineness);
  const {layout, crossings, places} = placing;
  const spots = new Set(
    places.flatMap(
      place => place?.doors.flatMap(({at, sides}) => [at, ...sides]) ?? [],
    ),
  );
  const graph = yield* walkGraph(layout, [...spots], crossings);

  const wayOn = waysBeyond(graph, null);
  const doors: Door[][] = [];
  for (const place of places) {
    yield;
    doors.push(
      (place?.doors ?? []).flatMap(({at, crossed, offM, sides: spots}) => {
        const sides = spots.map(side => graph.doorNodes.get(side)!);
        const beyond = wayOn(sides);
        return beyond
          ? {node: graph.doorNodes.get(at)!, sides, crossed, beyond, offM}
          : [];
      }),
    );
  }
  const leadingOut = places.flatMap((place, i) =>
    doors[i]!.length > 0 ? place! : [],
  );
  const openings = layout.sections.map((section): NumberedOpening => ({
    kind: 'section',
    ...section,
  }));
  const stretches = places.map((): number[] => []);
  for (const stretch of stretchesOf(leadingOut)) {
    for (const exit of stretch.exits) stretches[exit]!.push(openings.length);
    openings.push({kind: 'exit', ...stretch});
  }
  return {
    ...placing,
    graph,
    exits: doors.map((own, i) => ({doors: own, stretches: stretches[i]!})),
    openings,
    separateExits: separateExits(leadingOut),
  };
}

/**
 * No cross-section can be overfull that passes twice what all the open exits do, as
 * nobody crosses one more than there and back.
 */
function longestSectionM(
  {exits: all, standard}: Plan,
  placed: Placed[],
): number {
  const exits = all.filter((_, exit) => placed[exit]!.isOpen);
  const fastest = greatestOf(
    exits,
    exit => (exit.flowRatePpmPerM ?? 0) / standard.flowRatePpmPerM,
  );
  const allM = sumOf(exits, ({widthM}) => widthM) * Math.max(1, fastest);
  return Math.max(16, 2 * allM);
}

/**
 * The ground whose people, at the greatest density that can pass, go through a metre in that time.
 */
function groundPerMetre({standard, zones}: Plan): number {
  const density = Math.max(
    standard.safeDensity,
    greatestOf(zones, zone => densitiesFor(standard, zone).safeDensity),
  );
  const minutes = Math.min(
    LEFT_OUT.mostMin,
    LEFT_OUT.shareOfTarget * Math.max(0, movingMin(standard)),
  );
  return (minutes * standard.flowRatePpmPerM) / density;
}

/** Keeps the last survey until an edit changes what it was made from. */
export function createSurveyor(): (
  plan: Plan,
  shapes: SiteShapes,
  scenario: Scenario,
) => Steps<Survey> {
  const last = createLastMemo<Survey>();
  return (plan, shapes, scenario) => {
    // A plan that has only just been imported has nothing to walk to, and may be large.
    const isUsed =
      plan.exits.length + plan.corridors.length + plan.congestionPoints.length >
      0;
    const obstacles = isUsed ? obstaclesOf(shapes) : NOTHING;
    const placed = placedExits(plan, shapes.frame, scenario);
    const fineness = {
      longestM: longestSectionM(plan, placed),
      groundM2PerM: groundPerMetre(plan),
    };
    const keys = [
      ...Object.values(fineness),
      ...obstacles.barriers,
      ...obstacles.solids,
      null,
      ...obstacles.stages,
      ...placed.flatMap(({at, widthM, isOpen}) => [at.x, at.y, widthM, isOpen]),
    ];
    return last(keys, () => survey(obstacles, placed, fineness));
  };
}
