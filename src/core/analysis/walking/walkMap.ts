import {createMemo} from '../../memo';
import {exitDestination, type ExitPlace} from './exitPlace';
import {createField, type Field} from './field';
import type {Gap} from './gaps';
import {groupRooms, OUTSIDE, type Layout} from './layout';
import {withGapsShut} from './shutGraph';
import type {WalkGraph} from './walkGraph';

/** A layout as it is with some of its gaps shut. */
export type WalkMap = {
  layout: Layout;
  graph: WalkGraph;
  /** By room. One can walk between any two rooms of a region, and no others. */
  regionOf: number[];
  fieldTo: (place: ExitPlace) => Field;
};

export function walkMap(
  layout: Layout,
  open: WalkGraph,
  shutGaps: Gap[],
): WalkMap {
  const graph = withGapsShut(open, shutGaps);
  const fields = createMemo<Field>();
  return {
    layout,
    graph,
    regionOf: groupRooms(layout, graph.shut),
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
