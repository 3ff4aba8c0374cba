import type {Analysis, ZoneFigures} from '../../../core/analysis/results';
import type {CheckKind} from '../../../core/checks/registry';
import {findRecord} from '../../../core/plan/edits';
import type {Plan, Position} from '../../../core/plan/records';
import {findingTitles} from '../../../core/text/describeFinding';
import type {Formatter} from '../../../core/text/formatter';
import {zoneStanding} from '../../../core/text/zoneStanding';
import {labelKey} from '../../map/labels/planLabels';
import {alertLabel, pointLabel} from '../../map/labels/pointLabel';
import {ALERT, CONGESTION_TAG} from '../../map/labels/tags';
import type {Failures, Label, Tag} from '../../map/types';
import {colours} from '../../theme';

/** Metres to a pixel. From farther out, only what fails is marked. */
const COARSEST_PASSING = 1.2;
const ROUTE_INK = {fill: colours.darkBlue, ink: colours.ground};
/** A zone's label or a queue's mark already shows these. */
const SHOWN_OTHERWISE: CheckKind[] = [
  'over-capacity',
  'no-exit',
  'cut-off',
  'slow-queue',
];

/** The failing zones. A reason that many share is given once, by its own mark. */
export const zoneFailures = (analysis: Analysis, {intl}: Formatter): Failures =>
  new Map(
    analysis.zones.flatMap(zone => {
      const standing = zoneStanding(analysis, zone);
      return 'reason' in standing
        ? [
            [
              zone.id,
              standing.isShared ? null : intl.formatMessage(standing.reason),
            ] as const,
          ]
        : [];
    }),
  );

/** The exit, the opening or the spot where each exit rule or limit on a walk is broken. */
export const findingMarks = (
  {findings}: Analysis,
  {intl}: Formatter,
): Label[] =>
  findings
    .filter(
      ({kind, subjects: [chief]}) =>
        !SHOWN_OTHERWISE.includes(kind) &&
        chief?.list !== 'corridors' &&
        chief?.list !== 'congestionPoints',
    )
    .map(({id, kind, at}) =>
      alertLabel(`finding.${id}`, at, {
        icon: 'priority-high',
        title: intl.formatMessage(findingTitles[kind]),
      }),
    );

/** Each congestion point's flow over its capacity. */
export const congestionMarks = (
  plan: Plan,
  {congestionPoints}: Analysis,
  format: Formatter,
): Label[] =>
  congestionPoints.flatMap(({id, ratio, flagged}) => {
    // An analysis that is being redone may still hold deleted objects.
    const at = findRecord(plan, 'congestionPoints', id)?.point.coordinates;
    if (!at) return [];
    const label = pointLabel({
      key: labelKey({list: 'congestionPoints', id}),
      at,
      tag: {
        ...CONGESTION_TAG,
        ...(flagged && ALERT),
        title: format.ratio(ratio),
      },
      where: 'either',
      coarsest: flagged ? undefined : COARSEST_PASSING,
    });
    return {...label, isUrgent: flagged};
  });

/** The start of a zone's travel distance, and its farthest point. */
export function walkMarks(
  zone: ZoneFigures,
  maxTravelM: number | null,
  format: Formatter,
): Label[] {
  const mark = (
    key: string,
    at: Position | null | undefined,
    tag: Tag,
  ): Label[] =>
    at
      ? [{...pointLabel({key, at, tag, where: 'either'}), isUrgent: true}]
      : [];
  return [
    ...mark('route', zone.route[0], {
      icon: 'directions-walk',
      title: format.distance(zone.travelM),
      ...ROUTE_INK,
    }),
    ...mark('farthest', zone.farthestPoint, {
      icon: 'flag',
      title: format.distance(zone.farthestM, maxTravelM),
      ...(zone.pastTravelLimit ? ALERT : ROUTE_INK),
    }),
  ];
}
