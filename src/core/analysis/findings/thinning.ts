import type {Steps} from '../../steps';
import type {Pinch} from '../evacuation/bottlenecks';
import {watchGaps} from '../evacuation/gapWatch';
import type {Crowd} from '../evacuation/network';
import {formulaLimit, mostInTime} from '../evacuation/permitted';
import {crowdsOf, populationsOf, type Site} from '../evacuation/site';
import type {Fix} from '../results';
import {admitFewer} from './admitFewer';
import {attempt} from './attempt';

/** Showing that an even cut works costs far more than finding the least one. */
const MOST_SHARING_EVENLY = 50;

/** The fewest people to turn away for a queue to end in time, spread evenly if that works. */
export function* thinning(site: Site, {zones}: Pinch): Steps<Fix[]> {
  const {network} = site;
  const all = crowdsOf(site, populationsOf(site));
  const inQueue = new Set(zones);
  const own = all.filter(({zone}) => inQueue.has(zone));
  const watch = watchGaps(network);
  const mostOf = function* (crowds: Crowd[]): Steps<number[]> {
    const capped = crowds.map(crowd => ({
      ...crowd,
      people: Math.min(crowd.people, formulaLimit(site, crowd.zone)),
    }));
    return (yield* watch([mostInTime(capped)]))[0]!;
  };
  // The queue's own zones if that is enough, or else whoever must go for all to clear.
  for (const crowds of own.length < all.length ? [own, all] : [all]) {
    let limits = yield* mostOf(crowds);
    if (crowds.length > 1 && crowds.length <= MOST_SHARING_EVENLY) {
      const even = evenly(
        crowds.map(({people}) => people),
        sum(limits),
      );
      const kept = yield* mostOf(
        crowds.map((crowd, i) => ({...crowd, people: even[i]!})),
      );
      if (sum(kept) >= sum(even)) limits = even;
    }
    const {fix, people} = admitFewer(
      site,
      new Map(crowds.map(({zone}, i) => [zone, limits[i]!])),
    );
    if (crowds === all || (yield* attempt(site, network, people, zones)).passes)
      return [fix];
  }
  return [];
}

const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

/** Whole numbers that add up to the total, in the proportions given. */
function evenly(sizes: number[], total: number): number[] {
  const whole = sum(sizes);
  let sofar = 0;
  return sizes.map(size => {
    const before = Math.round((sofar * total) / whole);
    sofar += size;
    return Math.round((sofar * total) / whole) - before;
  });
}
