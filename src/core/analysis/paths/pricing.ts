import {boxOf, type Box} from '../../geometry/planar';
import {crossedAmong} from './crossings';
import type {Graph, Legs} from './search';

/** What it costs to take a leg, its length aside. */
export type Pricing = (legs: Legs, leg: number) => number;

/** Which of the priced cross-sections lie near some legs, and which each leg crosses. */
type Surroundings = {
  box: Box;
  near: number[];
  /** How many of the priced cross-sections `near` was picked from. */
  seen: number;
  /** By leg: how many of `near` have been tried, and those that it crosses. */
  tried: number[];
  crossed: (number[] | undefined)[];
};

export function priceOf(crossed: number[], prices: number[]): number {
  let price = 0;
  for (let i = 0; i < crossed.length; i++) price += prices[crossed[i]!]!;
  return price;
}

/**
 * Prices legs by the cross-sections that they cross; one of Infinity is shut. A long
 * leg crosses hundreds, but few ever have a price, so each leg is tried once against those few.
 */
export function createPricer({
  nodes,
  sections,
}: Graph): (prices: number[]) => Pricing | null {
  const priced: {section: number; box: Box}[] = [];
  const wasPriced = new Set<number>();
  const known = new Map<Legs, Surroundings>();

  function surroundingsOf(legs: Legs): Surroundings {
    let own = known.get(legs);
    if (!own) {
      const {at, others} = legs;
      own = {
        box: boxOf(others.map(node => nodes[node]!.at).concat(at)),
        near: [],
        seen: 0,
        tried: new Array<number>(others.length).fill(0),
        crossed: new Array(others.length),
      };
      known.set(legs, own);
    }
    for (const {minX, minY, maxX, maxY} = own.box; own.seen < priced.length;) {
      const {section, box} = priced[own.seen++]!;
      if (box.minX > maxX || box.maxX < minX) continue;
      if (box.minY <= maxY && box.maxY >= minY) own.near.push(section);
    }
    return own;
  }

  return prices => {
    let isFree = true;
    for (let section = 0; section < sections.length; section++) {
      if (prices[section] === 0) continue;
      isFree = false;
      if (wasPriced.has(section)) continue;
      wasPriced.add(section);
      const {a, b} = sections[section]!;
      priced.push({section, box: boxOf([a, b])});
    }
    if (isFree) return null;

    let last: Legs | undefined;
    let own: Surroundings;
    return (legs, leg) => {
      if (legs !== last) own = surroundingsOf((last = legs));
      const {near, tried, crossed} = own;
      if (tried[leg]! < near.length) {
        const to = nodes[legs.others[leg]!]!.at;
        const more = crossedAmong(
          sections,
          near.slice(tried[leg]),
          legs.at,
          to,
        );
        if (more.length > 0) crossed[leg] = more.concat(crossed[leg] ?? []);
        tried[leg] = near.length;
      }
      const through = crossed[leg];
      return through === undefined ? 0 : priceOf(through, prices);
    };
  };
}
