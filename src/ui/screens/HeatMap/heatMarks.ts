import {defineMessages} from 'react-intl';

import type {
  Analysis,
  CorridorFigures,
  ZoneFigures,
} from '../../../core/analysis/results';
import {findRecord} from '../../../core/plan/edits';
import type {Corridor, Plan, Position} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {corridorKindWords, verdictWords} from '../../../core/text/words';
import {pointLabel} from '../../map/labels/pointLabel';
import {labelKey, middleOf} from '../../map/labels/planLabels';
import {ALERT, CONGESTION_TAG} from '../../map/labels/tags';
import type {Label, Tag} from '../../map/types';
import {colours} from '../../theme';

const m = defineMessages({
  narrow: {
    id: 'heatMap.corridorNarrow',
    defaultMessage: 'Fails: needs {width}',
  },
  crossed: {id: 'heatMap.corridorCrossed', defaultMessage: 'Crossed'},
  clear: {id: 'heatMap.corridorClear', defaultMessage: '{width} clear'},
});

export const BOTTLENECK_TAG: Tag = {
  icon: 'hourglass-bottom',
  fill: colours.text,
  ink: colours.ground,
};
/** Metres to a pixel. From farther out, only what fails is marked. */
const COARSEST_PASSING = 1.2;
const ROUTE_INK = {fill: colours.darkBlue, ink: colours.ground};

const mark = (key: string, at: Position, tag: Tag): Label =>
  pointLabel({key, at, tag, where: 'either'});

function corridorMarks(
  corridor: Corridor,
  figures: CorridorFigures,
  format: Formatter,
): Label[] {
  const {formatMessage} = format.intl;
  const {id, kind, widthM, minWidthM} = corridor;
  const spots = figures.crossings.map(({at}, index) =>
    mark(`crossing.${id}.${index}`, at, {
      icon: 'close',
      title: formatMessage(m.crossed),
      ...ALERT,
    }),
  );
  if (spots.length === 0 && figures.obstructed && figures.narrowestAt) {
    const title = formatMessage(m.clear, {
      width: format.width(figures.clearWidthM, minWidthM),
    });
    spots.push(
      mark(`narrowest.${id}`, figures.narrowestAt, {
        icon: 'priority-high',
        title,
        ...ALERT,
      }),
    );
  }
  const caption = pointLabel({
    key: labelKey({list: 'corridors', id}),
    at: middleOf(corridor.geometry.coordinates),
    where: 'beside',
    tag: {
      title: `${formatMessage(corridorKindWords[kind])} · ${format.width(widthM, minWidthM)}`,
      detail: figures.tooNarrow
        ? formatMessage(m.narrow, {width: format.neededWidth(minWidthM)})
        : formatMessage(verdictWords.fail),
      ...ALERT,
    },
  });
  return [...spots, caption];
}

/** Ratios and failing corridors. What fails comes first, so it is never crowded out by what passes. */
export function heatMarks(
  plan: Plan,
  analysis: Analysis,
  format: Formatter,
): Label[] {
  const failing: Label[] = [];
  const corridors: Label[] = [];
  const passing: Label[] = [];
  function addRatio(
    key: string,
    at: Position,
    tag: Tag,
    ratio: number,
    fails: boolean,
  ): void {
    const title = format.ratio(ratio);
    if (fails) failing.push(mark(key, at, {...tag, ...ALERT, title}));
    else
      passing.push(
        pointLabel({
          key,
          at,
          tag: {...tag, title},
          where: 'either',
          coarsest: COARSEST_PASSING,
        }),
      );
  }

  // An analysis that is being redone may still hold deleted objects.
  for (const figures of analysis.corridors) {
    const corridor = findRecord(plan, 'corridors', figures.id);
    if (corridor && !figures.passes)
      corridors.push(...corridorMarks(corridor, figures, format));
  }
  for (const {id, ratio, flagged} of analysis.congestionPoints) {
    const at = findRecord(plan, 'congestionPoints', id)?.point.coordinates;
    if (at)
      addRatio(
        labelKey({list: 'congestionPoints', id}),
        at,
        CONGESTION_TAG,
        ratio,
        flagged,
      );
  }
  // An opening in several queues shows the longest, which comes first.
  const marked = new Set<string>();
  for (const {openings, ratio, passes} of analysis.bottlenecks) {
    for (const opening of openings) {
      const key = opening.kind === 'exit' ? opening.exitId : opening.at.join();
      if (!marked.has(key))
        addRatio(
          `bottleneck.${key}`,
          opening.at,
          BOTTLENECK_TAG,
          ratio,
          !passes,
        );
      marked.add(key);
    }
  }
  return [...failing, ...corridors, ...passing];
}

/** The start of a zone's route, and its farthest point. */
export function routeMarks(zone: ZoneFigures, format: Formatter): Label[] {
  const {
    route: [start],
    travelM,
    farthestPoint,
    farthestM,
    pastTravelLimit,
  } = zone;
  const walk: Tag = {
    icon: 'directions-walk',
    title: format.distance(travelM),
    ...ROUTE_INK,
  };
  const farthest: Tag = {
    icon: 'flag',
    title: format.distance(farthestM),
    ...(pastTravelLimit ? ALERT : ROUTE_INK),
  };
  return [
    ...(start ? [mark('route', start, walk)] : []),
    ...(farthestPoint ? [mark('farthest', farthestPoint, farthest)] : []),
  ];
}
