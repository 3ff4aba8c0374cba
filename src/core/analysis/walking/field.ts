import FlatQueue from 'flatqueue';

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
  inSight: (spot: Spot) => Anchor | null;
  /** Reports each corner that a walk can go straight from, and to where. */
  seed: (reach: (corner: number, end: Point) => void) => void;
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

export function createField(graph: WalkGraph, destination: Destination): Field {
  const {all, neighbours, lengths} = graph;
  const queue = new FlatQueue<number>();
  const ends = new Map<number, Point>();
  let toGo: number[] = [];
  let onward: number[] = [];
  let searchedM = -1;

  function start(): void {
    toGo = new Array<number>(all.length).fill(Infinity);
    onward = new Array<number>(all.length).fill(-1);
    destination.seed((corner, end) => {
      const lengthM = distance(all[corner]!.at, end);
      if (lengthM >= toGo[corner]!) return;
      ends.set(corner, end);
      toGo[corner] = lengthM;
      queue.push(corner, lengthM);
    });
  }

  /** Dijkstra's search, carried on from where it last stopped. */
  function search(radiusM: number): void {
    if (radiusM <= searchedM) return;
    if (searchedM < 0) start();
    const best = toGo;
    while (queue.length > 0) {
      const lengthM = queue.peekValue()!;
      if (lengthM > radiusM) {
        searchedM = radiusM;
        return;
      }
      const corner = queue.pop()!;
      if (lengthM > best[corner]!) continue;
      const others = neighbours[corner]!;
      const steps = lengths[corner]!;
      for (let i = others.length - 1; i >= 0; i--) {
        const total = lengthM + steps[i]!;
        const other = others[i]!;
        if (total >= best[other]!) continue;
        best[other] = total;
        onward[other] = corner;
        queue.push(other, total);
      }
    }
    searchedM = Infinity;
  }

  function walkFrom(view: View, limitM: number): Walk | null {
    const atLeastM = destination.atLeastM(view.spot);
    if (atLeastM >= limitM) return null;
    let anchor = destination.inSight(view.spot);
    let lengthM = anchor ? distance(view.spot, anchor.at) : Infinity;
    let corner = -1;
    for (let radiusM = atLeastM; lengthM > atLeastM;) {
      search(radiusM);
      const {corners, lengths: legs} = view.bends();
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

/** The shortest walk to any of the fields' destinations. Quickest nearest first. */
export function shortestWalk(view: View, fields: Field[]): Walk | null {
  let best: Walk | null = null;
  for (let i = 0; i < fields.length; i++) {
    best = fields[i]!.walkFrom(view, best ? best.lengthM : Infinity) ?? best;
  }
  return best;
}

export function nearestFirst(fields: Field[], point: Point): Field[] {
  return fields
    .map(field => ({field, atLeastM: field.atLeastM(point)}))
    .sort((a, b) => a.atLeastM - b.atLeastM)
    .map(({field}) => field);
}
