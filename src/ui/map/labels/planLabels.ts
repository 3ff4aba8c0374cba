import {nearby, type Boxed} from '../../../core/geometry/nearby';
import {boxOf} from '../../../core/geometry/planar';
import {sumOf} from '../../../core/lists';
import {createMemo} from '../../../core/memo';
import type {Drawn} from '../../../core/objects/drawing';
import {kindOf} from '../../../core/objects/registry';
import {numbersOf} from '../../../core/plan/numbering';
import type {ObjectRef, Position} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {objectName} from '../../../core/text/objectName';
import {screenBox, shapeCovers} from '../drawing/flatten';
import {groundShapes} from '../drawing/planShapes';
import type {Scene} from '../drawing/scene';
import type {Failures, Label, Tag, Viewport} from '../types';
import {createViewport} from '../viewport';
import {areaLabel} from './areaLabel';
import {lineLabel} from './lineLabel';
import {pointLabel} from './pointLabel';
import {captionTag, failingTags, markerTag} from './tags';

/** Metres to a pixel, past which captions would bury the plan. */
const COARSEST_CAPTION = 0.75;
/** In a plan this small there is room to name every zone in full. */
const FEW_ZONES = 4;

/** Of an object's own label. A mark with this key takes its place. */
export const labelKey = ({list, id}: ObjectRef): string =>
  `${kindOf(list).gis.object}.${id}`;

/** Of the name beside a point's marker. */
export const captionKey = (ref: ObjectRef): string => `name.${labelKey(ref)}`;

const keyOf = ({list, record: {id}}: Drawn): string => labelKey({list, id});

/** An edit to one object words and measures no other object's label again. */
const knownTags = createMemo<Tag[]>();

function tagsOf(
  {list, record, shown}: Drawn,
  {plan}: Scene,
  format: Formatter,
): Tag[] {
  const {id} = record;
  const number = numbersOf(plan[list]).get(id);
  return knownTags.get(
    [record, format, number, ...Object.values(shown)],
    () => {
      const name = objectName(format.intl, plan, {list, id});
      return kindOf(list).captions(record, shown, name, format).map(captionTag);
    },
  );
}

/** Finds the topmost area at a place. It indexes them when first asked. */
function topmostAmong(areas: Drawn[]): (at: Position) => Drawn | undefined {
  let index: {view: Viewport; boxes: Boxed[]} | undefined;
  return at => {
    if (!index) {
      const view = createViewport(
        {centre: at, zoom: 18},
        {width: 0, height: 0},
      );
      const boxes = areas.map(area => ({
        box: screenBox(groundShapes(area)[0]!, view),
      }));
      index = {view, boxes};
    }
    return nearby(index.boxes, boxOf([index.view.toScreen(at)]))
      .reverse()
      .map(i => areas[i]!)
      .find(area => shapeCovers(groundShapes(area)[0]!, at));
  };
}

/** Most needed first. A mark takes the place of the plan's label with its key. */
export function planLabels(
  scene: Scene,
  format: Formatter,
  marks: Label[] = [],
  failures?: Failures,
): Label[] {
  const {drawing} = scene;
  const areas = drawing.filter(({footprint}) => footprint.form === 'area');
  const topmostAt = topmostAmong(areas);
  const isGround = ({list}: Drawn): boolean => kindOf(list).layer === 'ground';
  const isExit = ({list}: Drawn): boolean => kindOf(list).layer === 'exits';
  const isFailing = ({record}: Drawn): boolean => !!failures?.get(record.id);
  const zones = areas.filter(isGround).reverse();
  const middleLat =
    sumOf(zones, ({cover}) => cover.lines[0]![0]![1]) / zones.length;

  const onArea = (drawn: Drawn): Label =>
    areaLabel({
      key: keyOf(drawn),
      shape: groundShapes(drawn)[0]!,
      tags() {
        const tags = tagsOf(drawn, scene, format);
        const reason = failures?.get(drawn.record.id);
        return reason ? failingTags(tags[0]!, reason) : tags;
      },
      groundAt(at) {
        const top = topmostAt(at);
        if (!top || top === drawn) return 'own';
        return top.list === drawn.list ? 'taken' : 'built on';
      },
      isUrgent: isFailing(drawn),
      effort: !isGround(drawn)
        ? 'fit'
        : zones.length <= FEW_ZONES
          ? 'insist'
          : 'overhang',
    });

  function marker(drawn: Drawn): Label[] {
    const {footprint, look} = drawn;
    if (footprint.form !== 'disc' || !look.marker) return [];
    const {coarsest} = look.marker;
    return [
      pointLabel({
        key: keyOf(drawn),
        at: footprint.at,
        tag: markerTag(look),
        // A checkpoint in a gate would lie under the gate's marker.
        where: isExit(drawn) ? 'on' : 'either',
        coarsest,
      }),
    ];
  }

  function caption(drawn: Drawn): Label[] {
    const {footprint} = drawn;
    const words = {
      tag: () => tagsOf(drawn, scene, format)[0],
      coarsest: COARSEST_CAPTION,
    };
    if (footprint.form === 'disc') {
      const {at} = footprint;
      // Away from the site's middle, where a gate has free ground.
      const north = at[1] > middleLat;
      return [
        pointLabel({
          ...words,
          key: captionKey({list: drawn.list, id: drawn.record.id}),
          at,
          where: 'beside',
          north,
        }),
      ];
    }
    const line = footprint.form === 'strip' && footprint.lines[0];
    return line ? [lineLabel({...words, key: keyOf(drawn), line})] : [];
  }

  const isCritical = ({shown: {figures}}: Drawn): boolean =>
    'risk' in figures && figures.risk === 'critical';
  const topmostFirst = [...drawing].reverse();
  const marked = new Set(marks.map(mark => mark.key));
  const own = [
    ...drawing.filter(one => !isExit(one)).flatMap(marker),
    ...zones
      .filter(zone => !isFailing(zone))
      .sort((a, b) => +isCritical(b) - +isCritical(a))
      .map(onArea),
    ...topmostFirst.flatMap(caption),
    ...areas.filter(one => !isGround(one)).map(onArea),
  ];
  return [
    // Nothing may hide an exit.
    ...drawing.filter(isExit).flatMap(marker),
    ...marks.filter(({isUrgent}) => isUrgent),
    ...zones.filter(isFailing).map(onArea),
    ...marks.filter(({isUrgent}) => !isUrgent),
    ...own.filter(label => !marked.has(label.key)),
  ];
}
