import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {Skipped} from '../../../core/formats/importing/readObjects';
import {groupBy} from '../../../core/lists';
import {describeProblem} from '../../../core/plan/problem';
import {listNames} from '../../../core/text/objectName';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useFormatter} from '../../hooks/useFormatter';

const m = defineMessages({
  title: {id: 'import.skipped', defaultMessage: 'Skipped ({count, number})'},
});

const MOST_NAMES = 12;
const MOST_REASONS = 50;

/** One row for each reason, so that a thousand bad shapes stay readable. */
export function SkippedList({
  skipped,
}: {
  skipped: Skipped[];
}): ReactElement | null {
  const format = useFormatter();
  const {intl} = format;
  // A group that is left out has its own row.
  const shapes = skipped.filter(({group}) => !group);
  const count = shapes.length;
  if (count === 0) return null;
  const byReason = groupBy(shapes, ({problem}) =>
    describeProblem(format, problem),
  );

  return (
    <Section
      flush
      testID="import.skipped"
      title={intl.formatMessage(m.title, {count})}>
      {[...byReason].slice(0, MOST_REASONS).map(([reason, some]) => (
        <ListRow
          key={reason}
          compact
          icon="block"
          title={reason}
          subtitle={listNames(
            intl,
            some.map(({name}) => name),
            MOST_NAMES,
          )}
        />
      ))}
    </Section>
  );
}
