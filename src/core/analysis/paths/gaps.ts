import type {Point} from '../../geometry/frame';
import {
  between,
  boxOf,
  distance,
  nearestOnSegment,
} from '../../geometry/planar';
import {finish, type Steps} from '../../steps';
import {layLine} from './connect';
import {findCorners} from './corners';
import {edgesOf, facesIn, spotAt} from './locate';
import {
  FREE,
  GATE,
  GATES_OPEN,
  OFF_GROUND,
  SOLID,
  STAGE,
  type Edge,
  type Mesh,
  type Vertex,
} from './mesh';
import {passageAt} from './passage';
import {
  endOn,
  shortestLines,
  vertexAtEnd,
  widthOf,
  type Line,
} from './shortestLines';
import {sees} from './sight';

/** An opening narrower than this counts as closed. */
export const MIN_GAP_M = 0.5;
/** Something this near a gap's line stands in it. */
export const IN_GAP_M = 1;
/** A gap this much wider than the narrowest, that only starts nearby, is another opening. */
const SAME_OPENING = 1.25;

/** Gives each line its two vertices. All come first, since laying a line changes the walls. */
export const verticesOf = (mesh: Mesh, lines: Line[]): Vertex[][] =>
  lines.map(({ends, walls}) => ends.map(end => vertexAtEnd(mesh, end, walls)));

/** Turns the lines into walls of no thickness. */
export function wallUp(mesh: Mesh, lines: Line[], cover: number): void {
  for (const [a, b] of verticesOf(mesh, lines)) {
    if (a === b) continue;
    layLine(mesh, a!, b!, edge => {
      edge.covers |= cover;
      edge.twin!.covers |= cover;
    });
  }
}

/** The walls that start at a vertex with another vertex or an edge straight ahead of it, nearer than this. */
function wallsInTightPlaces({edges, vertices}: Mesh, withinM: number): Edge[] {
  const isTight = new Uint8Array(vertices.length);
  const walls: Edge[] = [];
  const within = withinM * withinM;
  for (let i = 0; i < edges.length; i++) {
    const edge = edges[i]!;
    if (edge.face.cover === SOLID) continue;
    const {from, next, covers} = edge;
    if (covers & OFF_GROUND) walls.push(edge);
    const x = next.from.x - from.x;
    const y = next.from.y - from.y;
    const squared = x * x + y * y;
    if (squared < within && !(covers & SOLID)) isTight[from.id] = 1;
    const apex = next.next.from;
    const apexX = apex.x - from.x;
    const apexY = apex.y - from.y;
    const off = x * apexY - y * apexX;
    if (off * off >= within * squared) continue;
    const along = x * apexX + y * apexY;
    if (along >= 0 && along <= squared) isTight[apex.id] = 1;
  }
  return walls.filter(({from}) => isTight[from.id]);
}

/** Walls up the openings that are too narrow: for everybody, then between stages and gates' posts, then for walks on the ground. */
export function* closeNarrowGaps(
  mesh: Mesh,
  hasStagesAndGates: boolean,
): Steps<void> {
  let tight: Edge[] | undefined;
  for (const [walls, cover] of [
    [SOLID, SOLID],
    [GATES_OPEN, STAGE],
    [OFF_GROUND, GATE],
  ] as const) {
    if (cover === STAGE && !hasStagesAndGates) continue;
    tight ??= wallsInTightPlaces(mesh, MIN_GAP_M);
    const corners = yield* findCorners(mesh, [walls], tight);
    const lines = (yield* shortestLines(corners, MIN_GAP_M)).filter(
      ({widthM, endsOnGate}) => widthM < MIN_GAP_M && !endsOnGate,
    );
    if (lines.length > 0) tight = undefined;
    wallUp(mesh, lines, cover);
  }
}

/** Whether a line runs through a shorter one, and so on along an obstacle's face. */
const holds = ({ends: [a, b], widthM}: Line, other: Line): boolean =>
  other.widthM < widthM - MIN_GAP_M &&
  other.ends.every(
    ({at}) => widthOf(distance(at, nearestOnSegment(at, a.at, b.at))) === 0,
  );

/** The gaps, up to a width, that something at this point stands in. Narrowest first. */
export function gapsAt(mesh: Mesh, point: Point, widestM: number): Line[] {
  const spot = spotAt(mesh, point, FREE | STAGE);
  if (!spot) return [];
  // A stage is no obstacle to those who stand on it.
  const walls = OFF_GROUND & ~spot.face.cover;
  const near = facesIn(mesh, boxOf([point], widestM + IN_GAP_M), ~walls);
  const corners = finish(findCorners(mesh, [walls], near.flatMap(edgesOf)));
  const lines = finish(shortestLines(corners, widestM));
  const passage = passageAt(mesh, point, widestM + MIN_GAP_M);
  if (passage) {
    const [one, other] = passage.feet;
    lines.push({
      ends: [endOn(one.wall, one.at), endOn(other.wall, other.at)],
      widthM: widthOf(passage.widthM),
      walls: OFF_GROUND,
      endsOnGate: false,
    });
  }
  const found = lines
    .flatMap(line => {
      const [{at: a}, {at: b}] = line.ends;
      const nearest = nearestOnSegment(point, a, b);
      const offM = distance(point, nearest);
      const standsIn =
        line.widthM >= MIN_GAP_M &&
        line.widthM <= widestM &&
        offM <= IN_GAP_M &&
        // Aimed a little way along the line, so as not to graze its end.
        sees(spot, between(nearest, between(a, b, 0.5), 0.01), walls);
      return standsIn ? {line, offM} : [];
    })
    .sort((a, b) => a.line.widthM - b.line.widthM);
  const nearestM = Math.min(...found.map(({offM}) => offM));
  return found
    .filter(
      ({line, offM}) =>
        line.widthM <= SAME_OPENING * found[0]!.line.widthM ||
        (widthOf(offM - nearestM) === 0 &&
          !found.some(other => holds(line, other.line))),
    )
    .map(({line}) => line);
}
