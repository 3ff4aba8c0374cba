import type {Network, Route} from './network';
import {createPicker} from './tally';

/**
 * The openings that people are routed by: the exits, and each cross-section that has
 * been the fullest on some route. The thousands of others are only checked afterwards.
 */
export type Watch = {
  openings: number[];
  /** Those that a route passes. */
  on: (route: Route) => number[];
  add: (opening: number) => void;
  /** Adds the fullest opening of each route, if that is over `from`. `fullness` is by opening. */
  addFullest: (routes: Route[], fullness: number[], from: number) => void;
};

/** A cross-section in line with a watched opening, and as wide, does not count as fuller. */
const FULLER = 1 + 1e-6;

let lastMark = 0;

export function createWatch({graph, exits}: Network): Watch {
  const openings: number[] = [];
  const isWatched = graph.sections.map(() => false);
  let pick = createPicker(isWatched);
  let mark = 0;

  function add(opening: number): void {
    if (isWatched[opening]) return;
    isWatched[opening] = true;
    openings.push(opening);
    pick = createPicker(isWatched);
    mark = ++lastMark;
  }
  for (const {stretches} of exits) stretches.forEach(add);

  return {
    openings,
    add,
    on(route) {
      if (route.watchMark !== mark) {
        route.watchMark = mark;
        route.watched = pick(route);
      }
      return route.watched;
    },
    addFullest(routes, fullness, from) {
      const pickTight = createPicker(fullness.map(own => own > from));
      for (let r = 0; r < routes.length; r++) {
        const tight = pickTight(routes[r]!);
        let fullest = -1;
        let most = 0;
        for (let i = 0; i < tight.length; i++) {
          const opening = tight[i]!;
          const own = fullness[opening]! * (isWatched[opening] ? FULLER : 1);
          if (own <= most) continue;
          most = own;
          fullest = opening;
        }
        if (fullest >= 0) add(fullest);
      }
    },
  };
}
