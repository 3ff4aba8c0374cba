import type {Position, ZoneShape} from './shapes';
import {frameAt, type Frame, type Point} from './frame';
import {signedArea} from './planar';

const CIRCLE_POINTS = 64;

/** A zone's closed rings, outline first. A circle is its 64-point polygon. */
export function zonePositions(zone: ZoneShape): Position[][] {
  if (zone.shape !== 'circle') return zone.geometry.coordinates;
  const frame = frameAt([zone.centre.lng, zone.centre.lat]);
  const ring = Array.from({length: CIRCLE_POINTS}, (_, i) => {
    const angle = (2 * Math.PI * i) / CIRCLE_POINTS;
    return frame.toPosition({
      x: zone.radiusM * Math.cos(angle),
      y: zone.radiusM * Math.sin(angle),
    });
  });
  return [[...ring, ring[0]!]];
}

/** Open rings in metres: the outline anticlockwise, then holes clockwise. */
export function zoneRings(zone: ZoneShape, frame: Frame): Point[][] {
  return zonePositions(zone).map((positions, index) => {
    const ring = positions.slice(0, -1).map(frame.toPoint);
    return signedArea(ring) > 0 === (index === 0) ? ring : ring.reverse();
  });
}
