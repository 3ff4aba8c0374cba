import {itemsNear} from '../../geometry/nearby';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {areaFor} from '../ground/obstacles';
import {
  piecesNear,
  zonesOver,
  type SiteShapes,
  type Strip,
  type ZoneOutline,
} from '../ground/shapes';
import type {Layout} from '../paths/layout';
import {ownGround, type OwnGround} from '../paths/ownGround';
import {parcelsOf, type Parcel} from '../paths/parcels';
import type {Legs} from '../paths/search';
import type {Survey} from './survey';

export type ZoneGround = OwnGround & {parcels: (Parcel & {legs: Legs})[]};

/** What takes ground from a zone although people can walk over it. */
function takersOf(
  shapes: SiteShapes,
  index: number,
): {zones: ZoneOutline[]; ropes: Strip[]} {
  const {isStage, box} = shapes.zones[index]!;
  return {
    zones: zonesOver(shapes, index).filter(other => isStage || !other.isStage),
    ropes: itemsNear(shapes.barriers, box).filter(
      ({blocksFlow}) => !blocksFlow,
    ),
  };
}

export function ownGroundOf(
  layout: Layout,
  shapes: SiteShapes,
  index: number,
): Steps<OwnGround> {
  const zone = shapes.zones[index]!;
  const {zones, ropes} = takersOf(shapes, index);
  return ownGround(
    layout,
    zone,
    zones.map(areaFor),
    piecesNear(ropes, zone.box).map(({ring}) => ring),
  );
}

const known = createMemo<ZoneGround>();

/** A zone's own ground, as parcels that each know the legs they can start on. */
export function zoneGround(
  survey: Survey,
  shapes: SiteShapes,
  index: number,
): Steps<ZoneGround> {
  const {zones, ropes} = takersOf(shapes, index);
  const count = shapes.zones.length;
  return known.steps(
    [survey, shapes.zones[index], count, ...zones, ...ropes],
    function* () {
      const own = yield* ownGroundOf(survey.layout, shapes, index);
      yield;
      const parcels: ZoneGround['parcels'] = [];
      const all = yield* parcelsOf(survey.layout, own.cells, count);
      for (let i = 0; i < all.length; i++) {
        if (i % 16 === 15) yield;
        const {at, areaM2, cells, hub} = all[i]!;
        const legs = survey.graph.legsFrom(at);
        parcels.push({at, areaM2, cells, hub, legs});
      }
      return {...own, parcels};
    },
  );
}
