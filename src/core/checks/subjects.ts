import type {CheckedZone, Crowding, Opening} from '../analysis/results';
import {frameAt} from '../geometry/frame';
import {centreOfMass, distance} from '../geometry/planar';
import {ORIGIN} from '../geometry/vectors';
import {zoneRings} from '../geometry/zoneRings';
import {findRecord} from '../plan/edits';
import type {ObjectList, ObjectRef, Position} from '../plan/records';
import type {Measured} from './check';
import type {Found} from './types';

export const refsTo = (list: ObjectList, ids: string[]): ObjectRef[] =>
  ids.map(id => ({list, id}));

export const exitIdsOf = (openings: Opening[]): string[] =>
  openings.flatMap(opening => (opening.kind === 'exit' ? opening.exitId : []));

export const subjectsOfCrowding = ({
  openings,
  zoneIds,
}: Crowding): ObjectRef[] => [
  ...refsTo('exits', exitIdsOf(openings)),
  ...refsTo('zones', zoneIds),
];

export const isAbout = ({subjects}: Found, {list, id}: ObjectRef): boolean =>
  subjects.some(subject => subject.id === id && subject.list === list);

export const shareASubject = (a: Found, b: Found): boolean =>
  a.subjects.some(subject => isAbout(b, subject));

export const occupiedZones = ({figures}: Measured): CheckedZone[] =>
  figures.zones.filter(({population}) => population > 0);

export function centreOfZone({plan, figures}: Measured, id: string): Position {
  const frame = frameAt(figures.origin);
  const rings = zoneRings(findRecord(plan, 'zones', id)!, frame);
  return frame.toPosition(centreOfMass(rings));
}

export const occupiedIds = (measured: Measured): string[] =>
  occupiedZones(measured).map(({id}) => id);

export const isAtGaps = ({openings}: Crowding): boolean =>
  openings.every(({kind}) => kind === 'gap');

/** Less than this apart, two cross-sections are the faces of one gap. */
const SAME_GAP_M = 1.5;

export function isSameOpening(a: Opening, b: Opening): boolean {
  if (a.kind === 'exit' && b.kind === 'exit') return a.exitId === b.exitId;
  const awayM = distance(ORIGIN, frameAt(a.at).toPoint(b.at));
  return a.kind === b.kind && awayM < SAME_GAP_M;
}

/** By their openings, since one zone may have two pens, each with its own fault. */
export const isSameCrowd = (
  before: Found<Crowding>,
  after: Found<Crowding>,
): boolean =>
  after.detail.openings.some(one =>
    before.detail.openings.some(other => isSameOpening(one, other)),
  );
