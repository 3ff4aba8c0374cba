import {frameAt} from '../../../core/geometry/frame';
import {signedArea} from '../../../core/geometry/planar';
import {stripOutline} from '../../../core/geometry/strips';
import {zonePositions} from '../../../core/geometry/zoneRings';
import type {
  Barrier,
  CongestionPoint,
  Corridor,
  Exit,
  Position,
  Zone,
} from '../../../core/plan/records';

export type MapRecord = Zone | Barrier | Corridor | Exit | CongestionPoint;

/** The ground that an object covers, at its true width. */
export type Footprint = {rings: Position[][]; areaM2: number};

function stripRings(line: Position[], widthM: number): Position[][] {
  if (!line[0]) return [];
  const frame = frameAt(line[0]);
  return stripOutline(line.map(frame.toPoint), widthM)
    .sort((a, b) => signedArea(b) - signedArea(a))
    .map(ring => ring.map(frame.toPosition));
}

function discRings([lng, lat]: Position, widthM: number): Position[][] {
  return zonePositions({
    shape: 'circle',
    centre: {lng, lat},
    radiusM: widthM / 2,
  });
}

/** The part of a record that an edit to its name or people leaves as it was. */
function geometryOf(record: MapRecord): [part: object, sizeM: number] {
  if ('point' in record) return [record.point, record.widthM];
  if ('radiusM' in record) return [record.centre, record.radiusM];
  if ('shape' in record) return [record.geometry, 0];
  return [
    record.geometry,
    'widthM' in record ? record.widthM : record.thicknessM,
  ];
}

const footprints = new WeakMap<object, {sizeM: number; footprint: Footprint}>();

/** The same object for as long as the record's geometry is the same. */
export function footprintOf(record: MapRecord): Footprint {
  const [part, sizeM] = geometryOf(record);
  const known = footprints.get(part);
  if (known?.sizeM === sizeM) return known.footprint;
  const rings =
    'shape' in record
      ? zonePositions(record)
      : 'point' in record
        ? discRings(record.point.coordinates, sizeM)
        : stripRings(record.geometry.coordinates, sizeM);
  const outline = rings[0] ?? [];
  const {toPoint} = frameAt(outline[0] ?? [0, 0]);
  const footprint = {rings, areaM2: Math.abs(signedArea(outline.map(toPoint)))};
  footprints.set(part, {sizeM, footprint});
  return footprint;
}
