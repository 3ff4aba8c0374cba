import {createLastMemo} from '../../memo';
import type {Steps} from '../../steps';
import {holdsCrowd} from '../occupancy';
import type {
  CorridorFigures,
  ExitFigures,
  SiteCapacity,
  SiteFigures,
  ZoneEvacuation,
} from '../results';
import {pinchesOf, type Pinch} from './bottlenecks';
import {worstExitLost} from './exitLost';
import {watchGaps} from './gapWatch';
import {permittedOccupancy, type Permitted} from './permitted';
import {clearanceOf} from './queues';
import {
  crowdsOf,
  groundLimit,
  isStranded,
  populationsOf,
  type Site,
} from './site';
import {zoneEvacuation} from './zoneFigures';

export type Evacuation = {
  zones: ZoneEvacuation[];
  site: Omit<SiteFigures, keyof SiteCapacity | 'verdict'>;
  exits: ExitFigures[];
  pinches: Pinch[];
};

function exitFigures({plan, survey, network}: Site): ExitFigures[] {
  return plan.exits.map(({id}, i) => {
    const ifOpen = survey.isUsable[i] ? 'open' : 'fenced-in';
    return {
      id,
      state: survey.isOpen[i] ? ifOpen : 'closed',
      widthM: network.widthsM[i]!,
    };
  });
}

const limitOf = (permitted: number, onGround: number): 'ground' | 'exits' =>
  permitted < onGround ? 'exits' : 'ground';

export function createEvacuationAnalyser(): (
  site: Site,
  corridors: CorridorFigures[],
) => Steps<Evacuation> {
  const lastPermitted = createLastMemo<Permitted>();

  return function* (site, corridors) {
    const {plan, shapes, survey, network, capacities} = site;
    const watch = watchGaps(network);
    const clearance = yield* clearanceOf(
      watch,
      crowdsOf(site, populationsOf(site)),
    );
    const limits = plan.zones.map((_, zone) => groundLimit(site, zone));
    const permitted = yield* lastPermitted(
      [
        plan.standard,
        ...site.walks,
        ...plan.exits.map(({widthM}) => widthM),
        ...limits,
      ],
      () => permittedOccupancy(site, limits),
    );
    const emsLanes = shapes.corridors.filter(
      (_, i) => plan.corridors[i]!.kind === 'ems' && corridors[i]!.passes,
    );
    const zones: ZoneEvacuation[] = [];
    for (let zone = 0; zone < plan.zones.length; zone++) {
      zones.push({
        ...zoneEvacuation(site, zone, clearance.byZone.get(zone)),
        permitted: permitted.zones[zone]!,
        permittedLimit: limitOf(permitted.zones[zone]!, limits[zone]!),
        emsReachM:
          emsLanes.length > 0 ? yield* survey.emsReachOf(zone, emsLanes) : null,
      });
      yield;
    }

    const occupied = zones.filter(
      (_, zone) => capacities[zone]!.population > 0,
    );
    const isEmpty = occupied.length === 0;
    const passes = occupied.every(({evacuation}) => evacuation === 'pass');
    const tClearMin =
      isEmpty || isStranded(site)
        ? null
        : occupied.reduce(
            (longest, zone) => Math.max(longest, zone.tTogetherMin!),
            0,
          );
    return {
      zones,
      site: {
        tClearMin,
        evacuation: isEmpty ? 'empty' : passes ? 'pass' : 'fail',
        permitted: permitted.site,
        permittedLimit: limitOf(
          permitted.site,
          limits.reduce(
            (sum, limit, zone) =>
              sum + (holdsCrowd(plan.zones[zone]!.type) ? limit : 0),
            0,
          ),
        ),
        worstExitLost: yield* worstExitLost(site, watch, clearance, tClearMin),
      },
      exits: exitFigures(site),
      pinches: pinchesOf(site, clearance, zones),
    };
  };
}
