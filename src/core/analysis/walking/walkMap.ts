import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {exitDestination, type ExitPlace} from './exitPlace';
import {createField, type Field} from './field';
import type {Gap} from './gaps';
import {groupRooms, OUTSIDE, type Layout} from './layout';
import {walkGraph, type WalkGraph} from './walkGraph';

/** A layout as it is with some of its gaps shut. */
export type WalkMap = {
  layout: Layout;
  shutGaps: Gap[];
  graph: WalkGraph;
  /** By room. One can walk between any two rooms of a region, and no others. */
  regionOf: number[];
  fieldTo: (place: ExitPlace) => Field;
};

export function* walkMap(layout: Layout, shutGaps: Gap[]): Steps<WalkMap> {
  const shut = layout.gaps.map(() => false);
  for (const gap of shutGaps) shut[gap.index] = true;
  const graph = yield* walkGraph(layout.mesh, shut);
  const fields = createMemo<Field>();
  return {
    layout,
    shutGaps,
    graph,
    regionOf: groupRooms(layout, shut),
    fieldTo: place =>
      fields.get([place], () =>
        createField(graph, exitDestination(graph, place)),
      ),
  };
}

export const opensOnto = (
  {regionOf}: WalkMap,
  {rooms}: ExitPlace,
  region: number,
): boolean => rooms.some(room => regionOf[room] === region);

export const leadsOut = (map: WalkMap, place: ExitPlace): boolean =>
  opensOnto(map, place, map.regionOf[OUTSIDE]!);
