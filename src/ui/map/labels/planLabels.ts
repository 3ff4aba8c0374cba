import {defineMessages} from 'react-intl';

import type {Corridor, Exit, Position, Zone} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {objectName} from '../../../core/text/objectName';
import {
  corridorKindWords,
  exitStateWords,
  riskWords,
} from '../../../core/text/words';
import {colours} from '../../theme';
import {overlap, screenBox} from '../drawing/flatten';
import {footprintOf} from '../drawing/footprints';
import {zoneShape} from '../drawing/planShapes';
import type {Scene} from '../drawing/scene';
import {looks} from '../palette';
import type {MapShape} from '../types';
import {createViewport, wrapLongitude} from '../viewport';
import {pointLabel, type Label, type Tag} from './placeLabels';
import {zoneLabel} from './zoneLabel';

const m = defineMessages({
  density: {id: 'map.densityPerArea', defaultMessage: '{density}/{area}'},
});

export const PLATE = {fill: looks.plate, ink: colours.text};
const BARE = {fill: 'transparent', ink: colours.text};
const solid = (fill: string): Tag => ({fill, ink: colours.ground});
export const ALERT = solid(colours.danger);

const EXIT_TAGS: Record<ReturnType<Scene['exitState']>, Tag> = {
  open: {icon: 'logout', ...solid(colours.pass)},
  closed: {icon: 'block', ...solid(colours.quiet)},
  'fenced-in': {icon: 'lock', ...ALERT},
};
export const CONGESTION_TAG: Tag = {
  icon: 'compress',
  ...solid(colours.darkBlue),
};

/** Metres to a pixel, past which these would bury the plan. */
const COARSEST = {icon: 2.5, caption: 0.75};
/** In a plan this small there is room to name every zone in full. */
const FEW_ZONES = 4;

function zoneTags(zone: Zone, {figuresOf}: Scene, format: Formatter): Tag[] {
  const figures = figuresOf(zone.id);
  const title = zone.name;
  if (!figures) return [{title, ...PLATE}];
  if (zone.type === 'stage' && figures.population === 0) {
    return [
      {title, ...PLATE},
      {icon: 'theater-comedy', ...solid(colours.quiet)},
    ];
  }
  const look = figures.risk === 'critical' ? ALERT : PLATE;
  const risk = format.intl.formatMessage(riskWords[figures.risk]);
  if (figures.density === null) return [{title, detail: risk, ...look}];
  const figure = format.figure('density', figures.density);
  const density = format.intl.formatMessage(m.density, {
    density: figure,
    area: format.unit('area'),
  });
  return [
    {title, detail: `${density} · ${risk}`, ...look},
    {title, detail: density, ...look},
    {detail: density, ...look},
    {title: figure, ...(look === ALERT ? ALERT : BARE)},
  ];
}

function zonesAbove(zone: Zone, scene: Scene): MapShape[] {
  const {rings, areaM2} = footprintOf(zone);
  const view = createViewport(
    {centre: rings[0]![0]!, zoom: 18},
    {width: 0, height: 0},
  );
  const box = screenBox(zoneShape(zone, scene), view);
  return scene.shown.zones
    .filter(other => footprintOf(other).areaM2 < areaM2)
    .map(other => zoneShape(other, scene))
    .filter(shape => overlap(screenBox(shape, view), box));
}

function exitCaption(
  exit: Exit,
  {plan, exitState}: Scene,
  format: Formatter,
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
  const icon = (key: string, at: Position, tag: Tag): Label =>
    pointLabel({key, at, tag, where: 'on', coarsest: COARSEST.icon});
  const isCritical = (zone: Zone): boolean =>
    scene.figuresOf(zone.id)?.risk === 'critical';
  const marked = new Set(marks.map(mark => mark.key));
  const own = [
    ...congestionPoints.map(({id, point}) =>
      icon(`congestion.${id}`, point.coordinates, CONGESTION_TAG),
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
          tags: () => zoneTags(zone, scene, format),
          above: () => zonesAbove(zone, scene),
          insist: zones.length <= FEW_ZONES,
        }),
      ),
    ...exits.map(exit => exitCaption(exit, scene, format)),
    ...corridors.map(corridor => corridorCaption(corridor, scene, format)),
  ];
  return [
    ...exits.map(exit =>
      icon(
        `exit.${exit.id}`,
        exit.point.coordinates,
        EXIT_TAGS[scene.exitState(exit)],
      ),
    ),
    ...marks,
    ...own.filter(label => !marked.has(label.key)),
  ];
}
