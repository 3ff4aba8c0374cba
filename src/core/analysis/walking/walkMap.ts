import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {exitDestination, type ExitPlace} from './exitPlace';
import {createField, type Field} from './field';
import type {Gap} from './gaps';
import {groupRooms, OUTSIDE, type Layout} from './layout';
import {withGapsShut} from './shutGraph';
import {walkGraph, type WalkGraph} from './walkGraph';

/** A layout as it is with some of its gaps shut. */
export type WalkMap = {
  layout: Layout;
  graph: WalkGraph;
  /** By room. One can walk between any two rooms of a region, and no others. */
  regionOf: number[];
  fieldTo: (place: ExitPlace) => Field;
  withShut: (more: Gap[]) => WalkMap;
};

export function* walkMap(layout: Layout): Steps<WalkMap> {
  const open = yield* walkGraph(layout);
  const maps = createMemo<WalkMap>();
  function mapWith(shutGaps: Gap[]): WalkMap {
    return maps.get(shutGaps, () => {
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
        withShut: more => mapWith([...shutGaps, ...more]),
      };
    });
  }
  return mapWith([]);
}

export const opensOnto = (
  {regionOf}: WalkMap,
  {rooms}: ExitPlace,
  region: number,
): boolean => rooms.some(room => regionOf[room] === region);

export const leadsOut = (map: WalkMap, place: ExitPlace): boolean =>
  opensOnto(map, place, map.regionOf[OUTSIDE]!);
