import type {Point} from '../../geometry/frame';
import {turn} from '../../geometry/planar';
import {cornerAt, type Corner} from '../mesh/corners';
import type {Edge} from '../mesh/mesh';
import {blocks} from '../mesh/sight';
import type {Gap} from './gaps';
import {
  cornersGrazedFrom,
  grazingCones,
  linksTo,
  type Links,
  type WalkGraph,
} from './walkGraph';

const crosses = (from: Point, to: Point, {a, b}: Gap): boolean =>
  turn(a, b, from) * turn(a, b, to) < 0 &&
  turn(from, to, a) * turn(from, to, b) <= 0;

/** The same graph with some gaps shut. Its links are mended only where a search goes. */
export function withGapsShut(open: WalkGraph, gaps: Gap[]): WalkGraph {
  if (gaps.length === 0) return open;
  const shut = open.shut.slice();
  for (const {index} of gaps) shut[index] = true;
  const all = open.all.slice();
  const byEdge = open.byEdge.slice();

  // A shut gap divides the ground round each of its ends, leaving one corner at most.
  const ends = new Map<number, Corner | null>();
  for (const end of gaps.flatMap(({edge}) => [edge, edge.twin!])) {
    const old = open.byEdge[end.id];
    if (!old || ends.has(old.index)) continue;
    const spokes = old.fan.map(({edge}): Edge => edge.next.next);
    for (const {id} of spokes) byEdge[id] = null;
    const [corner = null] = spokes.flatMap(
      spoke =>
        (blocks(spoke, shut) && cornerAt(spoke, shut, old.index, byEdge)) || [],
    );
    ends.set(old.index, corner);
    if (corner) all[old.index] = corner;
  }

  function mend(index: number): Links {
    const corner = all[index]!;
    if (ends.has(index)) {
      const cones = ends.get(index) ? grazingCones(corner) : [];
      return linksTo(corner, cornersGrazedFrom(corner, cones, byEdge, shut));
    }
    const before = open.linksOf(index);
    const kept = before.others.filter(other =>
      ends.has(other)
        ? linksOf(other).others.includes(index)
        : !gaps.some(gap => crosses(corner.at, all[other]!.at, gap)),
    );
    return kept.length === before.others.length
      ? before
      : linksTo(
          corner,
          kept.map(other => all[other]!),
        );
  }

  const mended = new Map<number, Links>();
  function linksOf(index: number): Links {
    let links = mended.get(index);
    if (!links) mended.set(index, (links = mend(index)));
    return links;
  }
  return {all, byEdge, shut, linksOf};
}
