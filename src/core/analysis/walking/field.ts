import type {Point} from '../../geometry/frame';
import {distance} from '../../geometry/planar';
import type {Spot} from '../mesh/search';
import type {View} from './view';
import type {WalkGraph} from './walkGraph';

/** Whoever can see `seen` has a walk of their distance to `at`, plus `restM`. */
export type Anchor = {at: Point; seen: Point; restM: number};
/** `corner` is where it first bends, or -1. */
export type Walk = Anchor & {lengthM: number; corner: number; field: Field};

export type Destination = {
  /** No walk from the point is shorter. */
  atLeastM: (point: Point) => number;
  /** The best place to walk straight to. */
  inSight: (spot: Spot, withinM: number) => Anchor | null;
  /** Reports each corner that a walk can go straight from, and to where, within these lengths. */
  seed: (
    fromM: number,
    toM: number,
    reach: (corner: number, end: Point) => void,
  ) => void;
};

/** Shortest walks to one destination, searched only as far as they are asked for. */
export type Field = {
  atLeastM: Destination['atLeastM'];
  /** Null unless there is a walk shorter than the limit. */
  walkFrom: (view: View, limitM: number) => Walk | null;
  /** The length of some walk from the corner; Infinity past the limit. */
  fromCorner: (corner: number, limitM: number) => number;
  path: (from: Point, walk: Walk) => Point[];
};

const BAND_M = 6;
/** Many searches end within this, and so need not look far. */
const NEAR_M = 20 * BAND_M;

export function createField(graph: WalkGraph, destination: Destination): Field {
  const {all, linksOf} = graph;
  const bands: number[][] = [];
  let isDone = new Uint8Array(0);
  let band = 0;
  const ends = new Map<number, Point>();
  let toGo = new Float64Array(0);
  let onward = new Int32Array(0);
  let seededM = 0;
  let searchedM = -1;

  function seed(toM: number): void {
    if (seededM === 0) {
      toGo = new Float64Array(all.length).fill(Infinity);
      onward = new Int32Array(all.length).fill(-1);
      isDone = new Uint8Array(all.length);
    }
    destination.seed(seededM, toM, (corner, end) => {
      const lengthM = distance(all[corner]!.at, end);
      if (lengthM < seededM || lengthM >= toM || lengthM >= toGo[corner]!)
        return;
      ends.set(corner, end);
      toGo[corner] = lengthM;
      onward[corner] = -1;
      (bands[Math.floor(lengthM / BAND_M)] ??= []).push(corner);
    });
    seededM = toM;
  }

  /**
   * Dijkstra's search, carried on from where it last stopped. It takes corners
   * in bands of distance, since a heap costs an interpreter more than it saves.
   */
  function search(radiusM: number): void {
    if (radiusM <= searchedM) return;
    for (; band * BAND_M <= radiusM; band++) {
      if (band * BAND_M >= seededM) seed(band === 0 ? NEAR_M : Infinity);
      if (band >= bands.length && seededM === Infinity) break;
      const best = toGo;
      const due = bands[band];
      if (!due) continue;
      for (let next = 0; next < due.length; next++) {
        const corner = due[next]!;
        if (isDone[corner]) continue;
        isDone[corner] = 1;
        const lengthM = best[corner]!;
        const {others, lengths: steps} = linksOf(corner);
        for (let i = others.length - 1; i >= 0; i--) {
          const other = others[i]!;
          const total = lengthM + steps[i]!;
          if (total >= best[other]!) continue;
          best[other] = total;
          onward[other] = corner;
          isDone[other] = 0;
          (bands[(total / BAND_M) | 0] ??= []).push(other);
        }
      }
      due.length = 0;
    }
    searchedM = band < bands.length || seededM < Infinity ? radiusM : Infinity;
  }

  function walkFrom(view: View, limitM: number): Walk | null {
    const atLeastM = destination.atLeastM(view.spot);
    if (atLeastM >= limitM) return null;
    let anchor = destination.inSight(view.spot, limitM);
    let lengthM = anchor ? distance(view.spot, anchor.at) : Infinity;
    let corner = -1;
    for (let radiusM = atLeastM; lengthM > atLeastM;) {
      search(radiusM);
      const {others: corners, lengths: legs} = view.bends(limitM);
      for (let i = 0; i < corners.length; i++) {
        const total = toGo[corners[i]!]! + legs[i]!;
        if (total >= lengthM) continue;
        lengthM = total;
        corner = corners[i]!;
      }
      if (searchedM >= Math.min(lengthM, limitM)) break;
      radiusM = Math.min(lengthM, limitM, searchedM * 1.25 + 10);
    }
    if (lengthM >= limitM) return null;
    if (corner >= 0) {
      const {at} = all[corner]!;
      anchor = {at, seen: at, restM: toGo[corner]!};
    }
    const {at, seen, restM} = anchor!;
    return {at, seen, restM, lengthM, corner, field};
  }

  function fromCorner(corner: number, limitM: number): number {
    search(Math.min(limitM, toGo[corner] ?? Infinity));
    return toGo[corner]! <= limitM ? toGo[corner]! : Infinity;
  }

  function path(from: Point, walk: Walk): Point[] {
    const points = [from];
    let end = walk.at;
    for (let corner = walk.corner; corner >= 0; corner = onward[corner]!) {
      points.push(all[corner]!.at);
      end = ends.get(corner) ?? end;
    }
    return [...points, end];
  }

  const {atLeastM} = destination;
  const field: Field = {atLeastM, walkFrom, fromCorner, path};
  return field;
}
