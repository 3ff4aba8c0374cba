import type {CheckedZone, Crowding, Opening} from '../analysis/results';
import {frameAt} from '../geometry/frame';
import {centreOfMass} from '../geometry/planar';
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
