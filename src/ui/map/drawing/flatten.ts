import {wrapLongitude, type Point} from '../../../core/geometry/frame';
import {
  boxOf,
  ringsContain,
  signedArea,
  type Box,
} from '../../../core/geometry/planar';
import type {Position} from '../../../core/plan/records';
import type {MapShape, Viewport} from '../types';
import {northing, worldPixels} from '../viewport';

/** A shape in world widths right of and below its first point. */
export type FlatShape = {origin: Position; paths: Point[][]; box: Box};

const flatShapes = new WeakMap<MapShape, FlatShape>();

/** Projected once, so that any later view costs a multiplication a point. */
export function flatten(shape: MapShape): FlatShape {
  const known = flatShapes.get(shape);
  if (known) return known;
  const lines = shape.kind === 'area' ? shape.rings : [shape.points];
  const origin = lines[0]?.[0] ?? [0, 0];
  const north = northing(origin[1]);
  const paths = lines.map((line, index) => {
    const path = line.map(position => ({
      x: wrapLongitude(position[0] - origin[0]) / 360,
      y: north - northing(position[1]),
    }));
    // Outlines wind one way and holes the other, so areas can share a path.
    const backwards =
      shape.kind === 'area' && signedArea(path) > 0 !== (index === 0);
    return backwards ? path.reverse() : path;
  });
  const flat = {origin, paths, box: boxOf(paths[0] ?? [])};
  flatShapes.set(shape, flat);
  return flat;
}

/** A flat shape's box on screen, with its origin at that point. */
export const boxAt = (box: Box, {x, y}: Point, world: number): Box => ({
  minX: x + box.minX * world,
  minY: y + box.minY * world,
  maxX: x + box.maxX * world,
  maxY: y + box.maxY * world,
});

export function screenBox(shape: MapShape, view: Viewport): Box {
  const {origin, box} = flatten(shape);
  return boxAt(box, view.toScreen(origin), worldPixels(view.zoom));
}

export function screenPaths(shape: MapShape, view: Viewport): Point[][] {
  const {origin, paths} = flatten(shape);
  const {x, y} = view.toScreen(origin);
  const world = worldPixels(view.zoom);
  return paths.map(path =>
    path.map(point => ({x: x + point.x * world, y: y + point.y * world})),
  );
}

export function shapeCovers(shape: MapShape, [lng, lat]: Position): boolean {
  const {origin, paths} = flatten(shape);
  return ringsContain(paths, {
    x: wrapLongitude(lng - origin[0]) / 360,
    y: northing(origin[1]) - northing(lat),
  });
}

/** The part of the map that no bar or sheet covers. */
export function openBox({width, height, insets}: Viewport): Box {
  return {
    minX: insets.left,
    minY: insets.top,
    maxX: width - insets.right,
    maxY: height - insets.bottom,
  };
}

export const viewBox = (view: Viewport, margin: number): Box => ({
  minX: -margin,
  minY: -margin,
  maxX: view.width + margin,
  maxY: view.height + margin,
});
