import type {Standard} from '../../plan/records';
import type {ExitPlace} from '../walking/exitPlace';
import type {Gap} from '../walking/gaps';
import type {Survey} from '../walking/survey';
import type {WalkMap} from '../walking/walkMap';
import type {ExitWalk, ZoneWalks} from '../walking/zoneWalks';

/** One zone's people, and the walks open to them. */
export type Crowd = {
  zone: number;
  people: number;
  way: NonNullable<ZoneWalks['way']>;
};

/** Openings go by number: the plan's exits, then the layout's gaps, then `passes`. */
export type Network = {
  map: WalkMap;
  places: ExitPlace[];
  exitOf: Map<ExitPlace, number>;
  widthsM: number[];
  /** People a minute; 0 for an opening that is out of use. */
  capacities: number[];
  minPerM: number;
  standard: Standard;
  /** Walks that have a long way round, and the walks to choose among in their place. */
  detours: Map<ExitWalk, ExitWalk[]>;
  /** Sets of gaps that such a walk depends on. */
  passes: Map<number, Gap[]>;
};

/** Times closer than this are equal. */
export const SAME_MIN = 1e-7;

export function networkOf(
  {map, places, isUsable}: Survey,
  exitWidthsM: number[],
  standard: Standard,
): Network {
  const {flowRatePpmPerM, walkSpeedMps} = standard;
  const {gaps} = map.layout;
  const widthsM = places
    .map(({gaps: [gap]}, i) =>
      Math.min(exitWidthsM[i]!, gap?.widthM ?? Infinity),
    )
    .concat(gaps.map(({widthM}) => widthM));
  const inUse = isUsable.concat(map.graph.shut.map(isShut => !isShut));
  return {
    map,
    places,
    exitOf: new Map(places.map((place, i) => [place, i])),
    widthsM,
    capacities: widthsM.map((widthM, i) =>
      inUse[i] ? widthM * flowRatePpmPerM : 0,
    ),
    minPerM: 1 / (walkSpeedMps * 60),
    standard,
    detours: new Map(),
    passes: new Map(),
  };
}
