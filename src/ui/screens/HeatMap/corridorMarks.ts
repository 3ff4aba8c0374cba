import {defineMessages} from 'react-intl';

import type {Analysis, CorridorFigures} from '../../../core/analysis/results';
import {corridorPath} from '../../../core/objects/corridorPath';
import {findRecord} from '../../../core/plan/edits';
import type {Corridor, Plan, Position} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {corridorKindWords, verdictWords} from '../../../core/text/words';
import type {IconName} from '../../components/Icon';
import {lineLabel} from '../../map/labels/lineLabel';
import {labelKey} from '../../map/labels/planLabels';
import {alertLabel} from '../../map/labels/pointLabel';
import {ALERT} from '../../map/labels/tags';
import type {Label} from '../../map/types';

const m = defineMessages({
  narrow: {
    id: 'heatMap.corridorNarrow',
    defaultMessage: 'Fails: needs {width}',
  },
  crossed: {id: 'heatMap.corridorCrossed', defaultMessage: 'Crossed'},
  clear: {id: 'heatMap.corridorClear', defaultMessage: '{width} clear'},
  tight: {
    id: 'heatMap.corridorTight',
    description: 'A bend that an emergency vehicle cannot take',
    defaultMessage: 'Bend too tight',
  },
  broken: {
    id: 'heatMap.corridorBroken',
    description: 'Where a vehicle is stopped on its way to an EMS corridor',
    defaultMessage: 'No way in',
  },
});

/** The places where a corridor fails. */
function faultMarks(
  {id, minWidthM}: Corridor,
  figures: CorridorFigures,
  format: Formatter,
): Label[] {
  const {formatMessage} = format.intl;
  const {crossings, narrowestAt, tightBends, brokenWay} = figures;
  const marks = (
    fault: string,
    places: {at: Position}[],
    icon: IconName,
    title: string,
  ): Label[] =>
    places.map(({at}, index) =>
      alertLabel(`${fault}.${id}.${index}`, at, {icon, title}),
    );
  const isNarrowed = crossings.length === 0 && figures.obstructed;
  const width = format.width(figures.clearWidthM, minWidthM);
  return [
    ...marks('crossing', crossings, 'close', formatMessage(m.crossed)),
    ...marks(
      'narrowest',
      isNarrowed && narrowestAt ? [{at: narrowestAt}] : [],
      'priority-high',
      formatMessage(m.clear, {width}),
    ),
    ...marks('tightBend', tightBends, 'turn-right', formatMessage(m.tight)),
    ...marks(
      'brokenWay',
      brokenWay ? [brokenWay] : [],
      'block',
      formatMessage(m.broken),
    ),
  ];
}

function caption(
  plan: Plan,
  corridor: Corridor,
  {tooNarrow}: CorridorFigures,
  format: Formatter,
): Label {
  const {formatMessage} = format.intl;
  const {id, kind, widthM, minWidthM} = corridor;
  const width = format.against('length', widthM, minWidthM);
  return lineLabel({
    key: labelKey({list: 'corridors', id}),
    line: corridorPath(corridor, plan.standard).line,
    tag: {
      title: `${formatMessage(corridorKindWords[kind])} · ${width.value}`,
      detail: tooNarrow
        ? formatMessage(m.narrow, {width: width.limit})
        : formatMessage(verdictWords.fail),
      ...ALERT,
    },
  });
}

/** Where each failing corridor fails, and then its caption. */
export function corridorMarks(
  plan: Plan,
  {corridors}: Analysis,
  format: Formatter,
): Label[] {
  const faults: Label[] = [];
  const captions: Label[] = [];
  const broken = new Set<string>();
  for (const figures of corridors) {
    // An analysis that is being redone may still hold deleted objects.
    const corridor = findRecord(plan, 'corridors', figures.id);
    if (!corridor || figures.passes) continue;
    // Corridors that are cut off together share one break.
    const place = String(figures.brokenWay?.at);
    const own = broken.has(place) ? {...figures, brokenWay: null} : figures;
    broken.add(place);
    faults.push(...faultMarks(corridor, own, format));
    captions.push({...caption(plan, corridor, own, format), isUrgent: true});
  }
  return [...faults, ...captions];
}
