import {createMemo} from '../../../core/memo';
import {byLook, type Drawn} from '../../../core/objects/drawing';
import type {Paint} from '../../../core/objects/look';
import {kindOf} from '../../../core/objects/registry';
import {findRecord} from '../../../core/plan/edits';
import type {ObjectRef} from '../../../core/plan/records';
import {looks} from '../palette';
import type {Failures, MapShape} from '../types';
import type {Scene} from './scene';

const known = createMemo<MapShape[]>();

/** The same objects until the record's shape or look changes, so adapters can skip them. */
const remember = (
  {record: {id}, cover}: Drawn,
  role: string,
  make: (keyOf: (part: number) => string) => MapShape[],
): MapShape[] =>
  known.get([cover, role, id], () =>
    make(part => `${part === 0 ? '' : `${part}.`}${role}:${id}`),
  );

const areas = (drawn: Drawn, role: string, paint: Paint): MapShape[] =>
  remember(drawn, role, keyOf =>
    drawn.cover.polygons.map((rings, i) => ({
      key: keyOf(i),
      kind: 'area',
      rings,
      ...paint,
    })),
  );

/** The ground that an object covers. A fence has a shape for each of its runs. */
export const groundShapes = (drawn: Drawn): MapShape[] =>
  areas(drawn, drawn.look.key, drawn.look.area);

const lineShapes = (drawn: Drawn): MapShape[] =>
  remember(drawn, `${drawn.look.key}-line`, keyOf =>
    drawn.cover.lines.map((points, i) => ({
      key: keyOf(i),
      kind: 'line',
      points,
      ...drawn.look.line,
    })),
  );

/** Shapes that look alike stay together, to be drawn as one. */
const shapesOf = (drawing: Drawn[]): MapShape[] =>
  byLook(drawing).flatMap(({look, objects}) => [
    ...objects.flatMap(groundShapes),
    ...(look.line ? objects.flatMap(lineShapes) : []),
  ]);

const outline = (
  objects: Drawn[],
  role: 'casing' | 'linked' | 'selected' | 'failing',
): MapShape[] => objects.flatMap(one => areas(one, role, looks[role]));

/** Lowest first, with any shading between the zones and what stands on them. */
export function planShapes(
  {drawing}: Scene,
  shading: MapShape[] = [],
): MapShape[] {
  const isGround = ({list}: Drawn): boolean => kindOf(list).layer === 'ground';
  return [
    ...shapesOf(drawing.filter(isGround)),
    ...shading,
    ...shapesOf(drawing.filter(one => !isGround(one))),
  ];
}

/** A red outline round each of these zones, whatever the colour of its risk. */
export function failureShapes(
  {drawing}: Scene,
  failures: Failures,
): MapShape[] {
  const zones = drawing.filter(({record}) => failures.has(record.id));
  return [...outline(zones, 'casing'), ...outline(zones, 'failing')];
}

/** An outline round the selected object, and a dashed one round its zones. */
export function selectionShapes(
  {plan, drawing}: Scene,
  {list, id}: ObjectRef,
): MapShape[] {
  const record = findRecord(plan, list, id);
  if (!record) return [];
  const linked = new Set(kindOf(list).zoneLinks?.of(record));
  const own = drawing.filter(one => one.list === list && one.record.id === id);
  const zones = drawing.filter(
    one => one.list === 'zones' && linked.has(one.record.id),
  );
  return [
    ...outline([...zones, ...own], 'casing'),
    ...outline(zones, 'linked'),
    ...outline(own, 'selected'),
  ];
}
