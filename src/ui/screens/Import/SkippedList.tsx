import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {Skipped} from '../../../core/formats/importing/readObjects';
import {describeProblem} from '../../../core/plan/problem';
import {listNames} from '../../../core/text/objectName';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useFormatter} from '../../hooks/useFormatter';

const m = defineMessages({
  title: {id: 'import.skipped', defaultMessage: 'Skipped ({count, number})'},
  points: {
    id: 'import.skippedPoints',
    defaultMessage: '{count, plural, one {# point} other {# points}}',
  },
  pointsReason: {
    id: 'import.skippedPointsReason',
    defaultMessage: 'Points come in only as exits',
  },
});

const MOST_NAMES = 12;
const MOST_REASONS = 50;

type Props = {skipped: Skipped[]; points: number};

/** One row for each reason, so that a thousand bad shapes stay readable. */
export function SkippedList({skipped, points}: Props): ReactElement | null {
  const format = useFormatter();
  const {intl} = format;
  const count = skipped.length + points;
  if (count === 0) return null;

  const byReason = new Map<string, string[]>();
  if (points > 0) {
    byReason.set(intl.formatMessage(m.pointsReason), [
      intl.formatMessage(m.points, {count: points}),
    ]);
  }
  for (const {name, problem} of skipped) {
    const reason = describeProblem(format, problem);
    if (!byReason.has(reason)) byReason.set(reason, []);
    byReason.get(reason)!.push(name);
  }

  return (
    <Section
      flush
      testID="import.skipped"
      title={intl.formatMessage(m.title, {count})}>
      {[...byReason].slice(0, MOST_REASONS).map(([reason, names]) => (
        <ListRow
          key={reason}
          compact
          icon="block"
          title={reason}
          subtitle={listNames(intl, names, MOST_NAMES)}
        />
      ))}
    </Section>
  );
}
