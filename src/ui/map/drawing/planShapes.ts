import {findRecord} from '../../../core/plan/edits';
import type {
  Barrier,
  Corridor,
  ObjectRef,
  Zone,
} from '../../../core/plan/records';
import {looks, zoneLook, type AreaLook} from '../palette';
import type {MapShape} from '../types';
import {footprintOf, type Footprint, type MapRecord} from './footprints';
import type {Scene} from './scene';

const EXIT_LOOKS = {
  open: 'openExit',
  closed: 'closedExit',
  'fenced-in': 'fencedInExit',
} as const;

const drawn = new WeakMap<Footprint, Map<string, MapShape>>();

/** The same object until the record's shape or look changes, so adapters can skip it. */
function remember(
  record: MapRecord,
  key: string,
  make: (footprint: Footprint) => MapShape,
): MapShape {
  const footprint = footprintOf(record);
  const shapes = drawn.get(footprint) ?? new Map<string, MapShape>();
  const shape = shapes.get(key) ?? make(footprint);
  drawn.set(footprint, shapes.set(key, shape));
  return shape;
}

function area(record: MapRecord, role: string, look: () => AreaLook): MapShape {
  const key = `${role}:${record.id}`;
  return remember(record, key, ({rings}) => ({
    key,
    kind: 'area',
    rings,
    ...look(),
  }));
}

function centreLine(
  record: Barrier | Corridor,
  role: string,
  look: AreaLook,
): MapShape {
  const key = `${role}-line:${record.id}`;
  const points = record.geometry.coordinates;
  return remember(record, key, () => ({key, kind: 'line', points, ...look}));
}

export function zoneShape(zone: Zone, {figuresOf, emphasis}: Scene): MapShape {
  const risk = figuresOf(zone.id)?.risk ?? 'low';
  // A stage is an obstacle, and takes a risk colour only as a warning.
  return zone.type === 'stage' && risk === 'low'
    ? area(zone, 'stage', () => looks.stage)
    : area(zone, `${emphasis}-${risk}`, () => zoneLook(risk, emphasis));
}

/** Lowest first. A smaller zone lies over a larger, as it owns their shared ground. */
export function planShapes(scene: Scene): MapShape[] {
  const {zones, corridors, barriers, exits, congestionPoints} = scene.shown;
  const passable = barriers.filter(barrier => !barrier.blocksFlow);
  return [
    ...[...zones]
      .reverse()
      .sort((a, b) => footprintOf(b).areaM2 - footprintOf(a).areaM2)
      .map(zone => zoneShape(zone, scene)),
    ...corridors.flatMap(corridor => {
      const role = scene.corridorFails(corridor.id) ? 'failing' : corridor.kind;
      const {strip, line} = looks[role];
      return [
        area(corridor, role, () => strip),
        centreLine(corridor, role, line),
      ];
    }),
    ...passable.map(rope => area(rope, 'passable', () => looks.passable.strip)),
    ...passable.map(rope => centreLine(rope, 'passable', looks.passable.line)),
    ...barriers
      .filter(barrier => barrier.blocksFlow)
      .map(barrier => area(barrier, 'barrier', () => looks.barrier)),
    ...congestionPoints.map(point =>
      area(point, 'congestion', () => looks.congestionPoint),
    ),
    ...exits.map(exit => {
      const role = EXIT_LOOKS[scene.exitState(exit)];
      return area(exit, role, () => looks[role]);
    }),
  ];
}

/** An outline round the selected object, and a dashed one round an exit's zones. */
export function selectionShapes(
  {plan, shown}: Scene,
  selection: ObjectRef,
): MapShape[] {
  const record = findRecord(plan, selection.list, selection.id);
  if (!record) return [];
  const linked = new Set('zoneIds' in record ? record.zoneIds : []);
  const isShown = (shown[selection.list] as MapRecord[]).includes(record);
  const zones = shown.zones.filter(zone => linked.has(zone.id));
  const outline = (
    records: MapRecord[],
    role: 'casing' | 'linked' | 'selected',
  ): MapShape[] => records.map(one => area(one, role, () => looks[role]));
  const own = isShown ? [record] : [];
  return [
    ...outline([...zones, ...own], 'casing'),
    ...outline(zones, 'linked'),
    ...outline(own, 'selected'),
  ];
}
