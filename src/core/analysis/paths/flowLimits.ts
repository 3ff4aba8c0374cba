/* Limits to the flow across a line, which show that most long lines can never be overfull. */
import {createComponents} from '../../geometry/components';
import type {Point} from '../../geometry/frame';
import {distance, turn} from '../../geometry/planar';
import type {Steps} from '../../steps';
import {faceAt} from './locate';
import {GATE, GATES_OPEN, SOLID, STAGE, type Edge, type Mesh} from './mesh';

/** What a mesh tells of the flows on it with gates open, each as the width that such a flow fills. */
export type FlowLimits = {
  /** By edge: the most that can cross it. */
  acrossM: number[];
  /** By edge: the most that can cross a line that stays in the same enclosure. */
  enclosedM: number[];
  /** By face: what the people add who start on it, or turn back there at an exit. */
  standingM: number[];
};

/** Wider openings are not worth trying as the ways out of an enclosure. */
const WIDEST_GAP_M = 16;

/**
 * By open edge: the least width of the ways out of any enclosure round it. The triangles are
 * joined across these edges in turn, and each union is an enclosure. `waysOutM` is by face.
 */
function* leastWaysOut(
  open: Edge[],
  lengthsM: number[],
  waysOutM: number[],
): Steps<number[]> {
  const leastM = new Array<number>(open.length);
  /** By enclosure: the next one round it. */
  const within = new Array<number | undefined>(open.length);
  /** By union of faces: the enclosure that it is. */
  const latest = new Array<number>(waysOutM.length).fill(-1);
  const unions = createComponents(waysOutM.length);
  for (let i = 0; i < open.length; i++) {
    if (i % 4096 === 0) yield;
    const {id, face, twin} = open[i]!;
    const one = unions.of(face.id);
    const other = unions.of(twin!.face.id);
    if (latest[one]! >= 0) within[latest[one]!] = i;
    if (latest[other]! >= 0) within[latest[other]!] = i;
    const bothM = waysOutM[one]! + (one === other ? 0 : waysOutM[other]!);
    const union = unions.join(one, other);
    leastM[i] = waysOutM[union] = bothM - 2 * lengthsM[id]!;
    latest[union] = i;
  }
  for (let i = open.length - 1; i >= 0; i--) {
    const outer = within[i];
    if (outer !== undefined && leastM[outer]! < leastM[i]!)
      leastM[i] = leastM[outer]!;
  }
  return leastM;
}

export function* flowLimits(
  mesh: Mesh,
  freeExits: Point[],
  groundM2PerM: number,
): Steps<FlowLimits> {
  const {edges, faces} = mesh;
  const acrossM = new Array<number>(edges.length).fill(0);
  const standingM = new Array<number>(faces.length).fill(0);
  /** By face: the width of all the ways out. */
  const waysOutM = standingM.slice();
  const wide: Edge[] = [];
  const narrow: Edge[] = [];
  for (let i = 0; i < edges.length; i++) {
    if (i % 4096 === 0) yield;
    const edge = edges[i]!;
    const {face, twin, from, next} = edge;
    if (face.cover & GATES_OPEN) continue;
    if (edge === face.edge) {
      standingM[face.id]! +=
        turn(from, next.from, next.next.from) / (2 * groundM2PerM);
    }
    // People may come to a gate and turn back, or step off a stage.
    if (edge.covers & (GATE | STAGE) && !(edge.covers & SOLID))
      standingM[face.id]! += 2 * distance(from, next.from);
    if (!twin) waysOutM[face.id] = Infinity;
    if (edge.covers & GATES_OPEN || twin!.id < i) continue;
    const lengthM = distance(from, next.from);
    acrossM[i] = acrossM[twin!.id] = lengthM;
    waysOutM[face.id]! += lengthM;
    waysOutM[twin!.face.id]! += lengthM;
    (lengthM < WIDEST_GAP_M ? narrow : wide).push(edge);
  }
  // Any number may turn back at an exit in the open.
  for (const at of freeExits) standingM[faceAt(mesh, at).id] = Infinity;
  const open = wide.concat(
    narrow.sort((a, b) => acrossM[b.id]! - acrossM[a.id]!),
  );
  yield;

  // Whoever crosses a line in a pen also leaves by one of the pen's gaps. So that
  // line passes no more than the gaps do, twice over for those who come back.
  const leastM = yield* leastWaysOut(open, acrossM, waysOutM);
  const enclosedM = new Array<number>(edges.length).fill(Infinity);
  for (let i = 0; i < open.length; i++) {
    const {id, twin, covers} = open[i]!;
    // The lines through a gate also tell how wide it is.
    if (covers & GATE) continue;
    const mostM = (enclosedM[id] = enclosedM[twin!.id] = 2 * leastM[i]!);
    if (mostM < acrossM[id]!) acrossM[id] = acrossM[twin!.id] = mostM;
  }
  return {acrossM, enclosedM, standingM};
}
