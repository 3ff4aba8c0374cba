import type {Steps} from '../../steps';
import type {ExitWalk} from '../walking/zoneWalks';
import {crowdedWalks, withDetours} from './detours';
import {districtsOf} from './districts';
import {checkGaps} from './gapCheck';
import type {Network} from './network';
import {createRouter, type Router} from './router';
import type {Departure} from './share';

export type Job<Result> = (
  router: Router,
) => Steps<{result: Result; leaving: Departure[]}>;

/** Runs each job until what it sends out also fits the gaps that it was not shown. */
export type GapWatch = <Result>(jobs: Job<Result>[]) => Steps<Result[]>;

/** The tight gaps and long ways round that one job finds stay known for the next. */
export function watchGaps(network: Network): GapWatch {
  const watched = new Set(network.places.flatMap(({gaps}) => gaps));
  const routerOn = (own: Network): Router =>
    createRouter(own, districtsOf(own.map, Array.from(watched)));
  const fruitless = new Set<ExitWalk>();
  let router = routerOn(network);
  return function* <Result>(jobs: Job<Result>[]) {
    const results: Result[] = [];
    for (let pending = jobs.map((_, i) => i); pending.length > 0;) {
      const again: number[] = [];
      const crowded: ExitWalk[] = [];
      for (const i of pending) {
        const {result, leaving} = yield* jobs[i]!(router);
        const {tight} = yield* checkGaps(
          router,
          leaving,
          router.network.capacities,
        );
        const walks = yield* crowdedWalks(router.network, leaving, fruitless);
        for (const gap of tight) watched.add(gap);
        for (const walk of walks) crowded.push(walk);
        if (tight.length + walks.length > 0) again.push(i);
        results[i] = result;
        yield;
      }
      if (again.length > 0)
        router = routerOn(withDetours(router.network, crowded));
      pending = again;
    }
    return results;
  };
}
