import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment} from '../../geometry/planar';
import type {Steps} from '../../steps';
import {findCorners} from '../paths/corners';
import {wallUp} from '../paths/gaps';
import {faceAt, flood, spotIn, type Spot} from '../paths/locate';
import {FREE, GATE, SOLID, type Mesh} from '../paths/mesh';
import {obstacleMesh} from '../paths/obstacleMesh';
import {roomsOf} from '../paths/rooms';
import {shortestLines} from '../paths/shortestLines';
import {ringsOf, type Solid} from './solids';

/**
 * The ground that is free of obstacles and of the public, walled up wherever a
 * disc of this width cannot pass. So it can go between any two places of one
 * room that it fits in, and no farther.
 */
export type VehicleGround = {
  mesh: Mesh;
  widthM: number;
  /** The place, if a disc of this diameter fits there. Quick along a line. */
  fit: (at: Point, diameterM: number) => Spot | null;
};

/** Widths are rounded to 0.01 m. */
const ROUNDING_M = 0.005;

export function* vehicleGround(
  solids: Solid[],
  crowds: Region[],
  widthM: number,
): Steps<VehicleGround> {
  const mesh = yield* obstacleMesh({
    solids: solids.flatMap(({pieces}) => ringsOf(pieces)).concat(crowds.flat()),
    gates: [],
    stages: [],
  });
  const lines = yield* shortestLines(yield* findCorners(mesh, [SOLID]), widthM);
  wallUp(
    mesh,
    lines.filter(line => line.widthM < widthM - ROUNDING_M),
    GATE,
  );
  yield;
  roomsOf(mesh);

  let face = mesh.faces[0]!;
  function fit(at: Point, diameterM: number): Spot | null {
    face = faceAt(mesh, at, face);
    let isClear = face.cover === FREE;
    flood(face, ({from, next, twin}) => {
      const offM = distance(at, nearestOnSegment(at, from, next.from));
      if (!isClear || 2 * offM >= diameterM - ROUNDING_M) return false;
      return (isClear = twin!.face.cover === FREE);
    });
    return isClear ? spotIn(face, at) : null;
  }
  return {mesh, widthM, fit};
}
