import {regionArea} from '../geometry/clip';
import {frameAt} from '../geometry/frame';
import {signedArea} from '../geometry/planar';
import type {Position, ZoneShape} from '../geometry/shapes';
import {stripOutline} from '../geometry/strips';
import {tidyLine} from '../geometry/tidy';
import {zonePositions, zoneRings} from '../geometry/zoneRings';

/** The ground that an object stands on. */
export type Footprint =
  | {form: 'area'; shape: ZoneShape}
  | {form: 'strip'; lines: Position[][]; widthM: number}
  /** With a `span`, it is drawn as a bar along that line. */
  | {form: 'disc'; at: Position; widthM: number; span?: Position[]};

/** A footprint at its true size, ready to draw. */
export type Cover = {
  /** Each an outline and then its holes. */
  polygons: Position[][][];
  /** A strip's middles, or an area's edges. */
  lines: Position[][];
  /** Inside the first outline, holes and all. */
  sizeM2: number;
};

/** How far a footprint reaches to each side of its lines or its point. */
export const halfWidthOf = (footprint: Footprint): number =>
  footprint.form === 'area' ? 0 : footprint.widthM / 2;

/** Enough to cover a usual fence. */
const BAR_DEPTH_M = 0.9;

function stripRings(line: Position[], widthM: number): Position[][] {
  const frame = frameAt(line[0]!);
  return stripOutline(line.map(frame.toPoint), widthM)
    .sort((a, b) => signedArea(b) - signedArea(a))
    .map(ring => ring.map(frame.toPosition));
}

function drawn(footprint: Footprint): Omit<Cover, 'sizeM2'> {
  switch (footprint.form) {
    case 'area': {
      const rings = zonePositions(footprint.shape);
      return {polygons: [rings], lines: rings};
    }
    case 'strip': {
      const {lines, widthM} = footprint;
      return {polygons: lines.map(line => stripRings(line, widthM)), lines};
    }
    case 'disc': {
      const {span} = footprint;
      if (span)
        return {polygons: [stripRings(tidyLine(span), BAR_DEPTH_M)], lines: []};
      const [lng, lat] = footprint.at;
      const radiusM = footprint.widthM / 2;
      const rings = zonePositions({
        shape: 'circle',
        centre: {lng, lat},
        radiusM,
      });
      return {polygons: [rings], lines: []};
    }
  }
}

/** The part of a record that an edit to its name or people leaves as it was. */
function sourceOf(footprint: Footprint): [part: object, sizeM: number] {
  if (footprint.form === 'disc')
    return [footprint.span ?? footprint.at, footprint.widthM];
  if (footprint.form === 'strip') {
    return [footprint.lines[0] ?? footprint.lines, footprint.widthM];
  }
  const {shape} = footprint;
  return shape.shape === 'circle'
    ? [shape.centre, shape.radiusM]
    : [shape.geometry, 0];
}

const covers = new WeakMap<object, {sizeM: number; cover: Cover}>();

/** The same object for as long as the record's geometry is the same. */
export function coverOf(footprint: Footprint): Cover {
  const [part, sizeM] = sourceOf(footprint);
  const known = covers.get(part);
  if (known?.sizeM === sizeM) return known.cover;
  const {polygons, lines} = drawn(footprint);
  const outline = polygons[0]?.[0] ?? [];
  const {toPoint} = frameAt(outline[0] ?? [0, 0]);
  const sizeM2 = Math.abs(signedArea(outline.map(toPoint)));
  const cover = {polygons, lines, sizeM2};
  covers.set(part, {sizeM, cover});
  return cover;
}

/** Less any holes. */
export function areaOfShape(shape: ZoneShape): number {
  return regionArea(zoneRings(shape, frameAt(zonePositions(shape)[0]![0]!)));
}
