import type {Steps} from '../../steps';
import {exitWidthOf, isInTime, timesAlone} from '../evacuation/formula';
import {watchGaps} from '../evacuation/gapWatch';
import type {Network} from '../evacuation/network';
import {clearanceOf, type SharedQueue} from '../evacuation/queues';
import {crowdsOf, type Site} from '../evacuation/site';

/** Each attempt analyses the whole site, so a large one gets fewer. */
export const isLarge = ({plan}: Site): boolean => plan.zones.length > 60;

type Trial = {passes: boolean; queue: SharedQueue | undefined};

/** Works the whole site out again, to see whether these zones then clear in time. */
export function* attempt(
  site: Site,
  network: Network,
  people: number[],
  zones: number[],
): Steps<Trial> {
  const {queues, byZone} = yield* clearanceOf(
    watchGaps(network),
    crowdsOf(site, people),
  );
  const late = zones.find(zone => {
    const departure = byZone.get(zone);
    if (!departure) return false;
    const widthM = exitWidthOf(network, site.walks[zone]!);
    const {tClearMin} = timesAlone(
      network,
      departure.crowd.way,
      widthM,
      people[zone]!,
    );
    return !isInTime(network, Math.max(departure.minutes, tClearMin));
  });
  return {
    passes: late === undefined,
    queue: queues.find(({departures}) =>
      departures.some(({crowd}) => crowd.zone === late),
    ),
  };
}
