import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import {
  dot,
  heading,
  least,
  leftOf,
  minus,
  ORIGIN,
  step,
} from '../geometry/vectors';
import {halfWidthOf} from '../objects/footprint';
import {kindOf} from '../objects/registry';
import {structureKindWords, type StructureKind} from '../objects/structure';
import type {Plan, Position} from '../plan/records';
import {nearestPlace, outlinesNear} from './nearby';

const m = defineMessages({
  toilets: {id: 'preset.toilets', defaultMessage: 'Toilets'},
  bar: {
    id: 'preset.bar',
    description: 'Where drinks are sold',
    defaultMessage: 'Bar',
  },
});

/** A structure of a usual size, placed with one tap. */
export type Preset = {
  name: MessageDescriptor;
  icon: string;
  kind: StructureKind;
  frontM: number;
  depthM: number;
};

export const PRESETS: Preset[] = [
  {
    name: structureKindWords.stall,
    icon: 'storefront',
    kind: 'stall',
    frontM: 3,
    depthM: 3,
  },
  {name: m.toilets, icon: 'wc', kind: 'building', frontM: 6, depthM: 2.5},
  {name: m.bar, icon: 'local-bar', kind: 'stall', frontM: 9, depthM: 3},
];

/** An edge that is farther off says nothing about which way a stall faces. */
const TURNS_WITHIN_M = 10;
/** Nobody means to leave less than this behind a stall. */
const LEAST_BEHIND_M = 1;

/** Centred on the place and turned with the nearest edge; against it, if that is close. */
export function presetCorners(
  plan: Plan,
  {frontM, depthM}: Preset,
  at: Position,
): Position[] {
  const frame = frameAt(at);
  const lists = ['zones', 'barriers', 'corridors'] as const;
  const edges = outlinesNear(plan, lists, frame, TURNS_WITHIN_M).map(
    outline => {
      const {at: foot, edge, awayM} = nearestPlace(outline);
      const halfM = halfWidthOf(
        kindOf(outline.ref.list).footprint(outline.object),
      );
      return {foot, edge, halfM, clearM: awayM - halfM};
    },
  );
  const near = least(edges, ({clearM}) => clearM);

  let [along, centre] = [{x: 1, y: 0}, ORIGIN];
  if (near && near.clearM <= TURNS_WITHIN_M) {
    along = heading(...near.edge);
    const offM = dot(minus(ORIGIN, near.foot), leftOf(along));
    const flushM = near.halfM + depthM / 2;
    if (near.clearM < depthM / 2 + LEAST_BEHIND_M) {
      centre = step(ORIGIN, leftOf(along), (offM < 0 ? -1 : 1) * flushM - offM);
    }
  }
  const corner = (x: number, y: number): Position =>
    frame.toPosition(
      step(step(centre, along, x * frontM), leftOf(along), y * depthM),
    );
  return [
    corner(-0.5, -0.5),
    corner(0.5, -0.5),
    corner(0.5, 0.5),
    corner(-0.5, 0.5),
  ];
}
