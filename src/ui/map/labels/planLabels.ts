import {defineMessages} from 'react-intl';

import {wrapLongitude} from '../../../core/geometry/frame';
import {nearby, type Boxed} from '../../../core/geometry/nearby';
import type {Box} from '../../../core/geometry/planar';
import {createMemo} from '../../../core/memo';
import type {Corridor, Exit, Position, Zone} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {objectName} from '../../../core/text/objectName';
import {
  corridorKindWords,
  exitStateWords,
  riskWords,
} from '../../../core/text/words';
import {screenBox} from '../drawing/flatten';
import {footprintOf} from '../drawing/footprints';
import {zoneShape} from '../drawing/planShapes';
import type {Scene} from '../drawing/scene';
import type {MapShape} from '../types';
import {createViewport} from '../viewport';
import type {Label, Tag} from './placeLabels';
import {pointLabel} from './pointLabel';
import {ALERT, BARE, CONGESTION_TAG, EXIT_TAGS, PLATE, STAGE_TAG} from './tags';
import {zoneLabel} from './zoneLabel';

const m = defineMessages({
  density: {id: 'map.densityPerArea', defaultMessage: '{density}/{area}'},
});

/** Metres to a pixel, past which these would bury the plan. */
const COARSEST = {exit: 2.5, congestion: 1.2, caption: 0.75};
/** In a plan this small there is room to name every zone in full. */
const FEW_ZONES = 4;

/** An edit to one zone words and measures no other zone's label again. */
const knownTags = createMemo<Tag[]>();

function zoneTags(
  zone: Zone,
  {figuresOf, emphasis}: Scene,
  format: Formatter,
): Tag[] {
  const figures = figuresOf(zone.id);
  const title = zone.name;
  if (!figures) return [{title, ...PLATE}];
  if (zone.type === 'stage' && figures.population === 0) {
    return [{title, ...PLATE}, STAGE_TAG];
  }
  const look = figures.risk === 'critical' ? ALERT : PLATE;
  const risk = format.intl.formatMessage(riskWords[figures.risk]);
  if (figures.density === null) return [{title, detail: risk, ...look}];
  const figure = format.figure('density', figures.density);
  const density = format.intl.formatMessage(m.density, {
    density: figure,
    area: format.unit('area'),
  });
  // Where both do not fit, a warning's word matters more than the zone's name.
  const warns = emphasis === 'heat' || figures.risk === 'critical';
  const middling = warns
    ? [{title: risk, detail: density}, {title: risk}]
    : [
        {title, detail: density},
        {title, detail: density, narrow: true},
        {detail: density},
      ];
  return [
    {title, detail: `${density} · ${risk}`, ...look},
    ...middling.map(words => ({...words, ...look})),
    {title: figure, ...(look === ALERT ? ALERT : BARE)},
  ];
}

/** Finds the smaller zones over a zone. It indexes them when first asked. */
function zonesAboveIn(scene: Scene): (zone: Zone) => MapShape[] {
  const {zones} = scene.shown;
  let boxes: Boxed[] | undefined;
  return zone => {
    const view = createViewport(
      {centre: footprintOf(zones[0]!).rings[0]![0]!, zoom: 18},
      {width: 0, height: 0},
    );
    const boxOf = (one: Zone): Box => screenBox(zoneShape(one, scene), view);
    boxes ??= zones.map(one => ({box: boxOf(one)}));
    return nearby(boxes, boxOf(zone))
      .map(index => zones[index]!)
      .filter(other => footprintOf(other).areaM2 < footprintOf(zone).areaM2)
      .map(other => zoneShape(other, scene));
  };
}

function exitCaption(
  exit: Exit,
  {plan, exitState}: Scene,
  format: Formatter,
  middleLat: number,
): Label {
  const state = exitState(exit);
  const title = objectName(format.intl, plan, {list: 'exits', id: exit.id});
  const detail =
    state === 'open'
      ? format.width(exit.widthM)
      : format.intl.formatMessage(exitStateWords[state]);
  return pointLabel({
    key: `exitName.${exit.id}`,
    at: exit.point.coordinates,
    tag: {title, detail, ...PLATE},
    where: 'beside',
    // Away from the site's middle, where a gate has free ground.
    north: exit.point.coordinates[1] > middleLat,
    coarsest: COARSEST.caption,
  });
}

/** Halfway along the middle leg. */
export function middleOf({geometry: {coordinates}}: Corridor): Position {
  const leg = Math.floor(coordinates.length / 2);
  const [a, b] = [coordinates[leg - 1] ?? coordinates[leg]!, coordinates[leg]!];
  return [a[0] + wrapLongitude(b[0] - a[0]) / 2, (a[1] + b[1]) / 2];
}

function corridorCaption(
  corridor: Corridor,
  scene: Scene,
  format: Formatter,
): Label {
  const kind = format.intl.formatMessage(corridorKindWords[corridor.kind]);
  return pointLabel({
    key: `corridor.${corridor.id}`,
    at: middleOf(corridor),
    tag: {
      title: `${kind} · ${format.width(corridor.widthM)}`,
      ...(scene.corridorFails(corridor.id) ? ALERT : PLATE),
    },
    where: 'on',
    coarsest: COARSEST.caption,
  });
}

/** Most needed first. A mark takes the place of the plan's label with its key. */
export function planLabels(
  scene: Scene,
  format: Formatter,
  marks: Label[] = [],
): Label[] {
  const {zones, exits, congestionPoints, corridors} = scene.shown;
  const icon = (key: string, at: Position, tag: Tag, coarsest: number): Label =>
    pointLabel({key, at, tag, where: 'on', coarsest});
  const isCritical = (zone: Zone): boolean =>
    scene.figuresOf(zone.id)?.risk === 'critical';
  const middleLat =
    zones.reduce((sum, zone) => sum + footprintOf(zone).rings[0]![0]![1], 0) /
    zones.length;
  const zonesAbove = zonesAboveIn(scene);
  const marked = new Set(marks.map(mark => mark.key));
  const own = [
    ...congestionPoints.map(({id, point}) =>
      icon(
        `congestion.${id}`,
        point.coordinates,
        CONGESTION_TAG,
        COARSEST.congestion,
      ),
    ),
    ...[...zones]
      .sort(
        (a, b) =>
          +isCritical(b) - +isCritical(a) ||
          footprintOf(a).areaM2 - footprintOf(b).areaM2,
      )
      .map(zone =>
        zoneLabel({
          key: `zone.${zone.id}`,
          shape: zoneShape(zone, scene),
          tags: () =>
            knownTags.get(
              [zone, scene.figuresOf(zone.id), format, scene.emphasis],
              () => zoneTags(zone, scene, format),
            ),
          above: () => zonesAbove(zone),
          insist: zones.length <= FEW_ZONES,
        }),
      ),
    ...exits.map(exit => exitCaption(exit, scene, format, middleLat)),
    ...corridors.map(corridor => corridorCaption(corridor, scene, format)),
  ];
  return [
    ...exits.map(exit =>
      icon(
        `exit.${exit.id}`,
        exit.point.coordinates,
        EXIT_TAGS[scene.exitState(exit)],
        COARSEST.exit,
      ),
    ),
    ...marks,
    ...own.filter(label => !marked.has(label.key)),
  ];
}
