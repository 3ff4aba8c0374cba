import {defineMessages} from 'react-intl';

import type {
  Analysis,
  Bottleneck,
  Opening,
} from '../../../core/analysis/results';
import {frameAt} from '../../../core/geometry/frame';
import {least} from '../../../core/geometry/vectors';
import {sumOf} from '../../../core/lists';
import {figuresIn} from '../../../core/objects/registry';
import type {Plan, Position} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {captionKey} from '../../map/labels/planLabels';
import {pointLabel} from '../../map/labels/pointLabel';
import {ALERT} from '../../map/labels/tags';
import type {Label, Tag} from '../../map/types';
import {colours} from '../../theme';
import {leavingOf, type Crowd} from './crowd';

const m = defineMessages({
  people: {
    id: 'heatMap.queuePeople',
    defaultMessage: '{people, plural, one {# person} other {# people}}',
  },
  shared: {
    id: 'heatMap.queueShared',
    description: 'People who queue at several openings between them',
    defaultMessage: '{people, number} at {count, number} openings',
  },
  late: {
    id: 'heatMap.queueLate',
    description: 'Of a queue that is not clear by the target time',
    defaultMessage: 'Too slow',
  },
});

export const QUEUE_TAG: Tag = {
  icon: 'hourglass-bottom',
  fill: colours.text,
  ink: colours.ground,
};
/** Metres to a pixel. From farther out, only queues that are too slow are marked. */
const COARSEST_IN_TIME = 2.5;

const keyOf = (opening: Opening): string =>
  `bottleneck.${opening.kind === 'exit' ? opening.exitId : opening.at.join()}`;

const runsEastWest = ([from, to]: Position[]): boolean => {
  const {x, y} = frameAt(from!).toPoint(to!);
  return Math.abs(x) > Math.abs(y);
};

/** Each place where people queue: how many, and when the last is clear. */
export function queueMarks(
  plan: Plan,
  analysis: Analysis,
  crowd: Crowd,
  format: Formatter,
): Label[] {
  const {formatMessage} = format.intl;
  const middleLat =
    sumOf(plan.exits, ({point}) => point.coordinates[1]) / plan.exits.length;

  /** Where a queue is at several openings, each exit has its own count, and the widest gap the whole. */
  function peopleAt(opening: Opening, queue: Bottleneck): string | undefined {
    const {openings, people} = queue;
    if (openings.length === 1) return formatMessage(m.people, {people});
    if (opening.kind === 'exit') {
      const exit = figuresIn(analysis, 'exits', opening.exitId);
      return formatMessage(m.people, {
        people: crowd === 'directed' ? exit?.people : exit?.nearestPeople,
      });
    }
    const gaps = openings.filter(({kind}) => kind === 'gap');
    return opening === least(gaps, ({widthM}) => -widthM)
      ? formatMessage(m.shared, {people, count: openings.length})
      : undefined;
  }

  function marksAt(opening: Opening, queue: Bottleneck): Label[] {
    const {passes, clearMin} = queue;
    const time = format.minutes(clearMin, plan.standard.targetClearMin);
    const plate = passes ? QUEUE_TAG : {...QUEUE_TAG, ...ALERT};
    const note = passes ? undefined : formatMessage(m.late);
    const title = peopleAt(opening, queue);
    const tags: Tag[] = [
      ...(title ? [{...plate, title, detail: time, note}] : []),
      {...plate, title: time},
      ...(passes && opening.kind === 'exit' ? [] : [plate]),
    ];
    const wordings = tags.map(tag =>
      pointLabel({
        key: keyOf(opening),
        at: opening.at,
        tag,
        where: 'beside',
        // Outside the site, or along a gap's fence, it hides no route.
        sideways: opening.kind === 'gap' && runsEastWest(opening.line),
        north: opening.at[1] > middleLat,
        coarsest: passes ? COARSEST_IN_TIME : undefined,
      }),
    );
    const mark: Label = {
      key: keyOf(opening),
      isUrgent: !passes,
      *placements(room) {
        for (const {placements} of wordings) yield* placements(room);
      },
    };
    if (opening.kind === 'gap') return [mark];
    // It stands where the exit's name would.
    const key = captionKey({list: 'exits', id: opening.exitId});
    return [mark, {key, placements: () => []}];
  }

  // An opening in several queues shows the longest, which comes first.
  const marks = new Map<string, Label[]>();
  for (const queue of leavingOf(analysis, crowd).bottlenecks) {
    for (const opening of queue.openings) {
      if (!marks.has(keyOf(opening)))
        marks.set(keyOf(opening), marksAt(opening, queue));
    }
  }
  return [...marks.values()].flat();
}
