import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {ShapeImport} from '../../../core/formats/importing/addShapes';
import {groupBy} from '../../../core/lists';
import {Notice} from '../../components/Notice';
import {useFormatter} from '../../hooks/useFormatter';

const m = defineMessages({
  unmeasured: {
    id: 'import.unmeasured',
    defaultMessage:
      '{count, plural, one {# exit has no width in the file, and starts at {width}. Measure it.} other {# exits have no width in the file, and start at {width}. Measure each.}}',
  },
  unlinked: {
    id: 'import.unlinked',
    description: 'An exit counts only for the zones that are linked to it',
    defaultMessage:
      '{count, plural, one {# exit serves no zone yet. It counts once you link it.} other {# exits serve no zone yet. They count once you link them.}}',
  },
  skipped: {
    id: 'import.skippedWarning',
    defaultMessage:
      '{count, plural, one {# shape is skipped.} other {# shapes are skipped.}} The end of this page says why.',
  },
});

/** What the user must look into before trusting the plan's figures. */
export function ImportWarnings({result}: {result: ShapeImport}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const skipped = result.skipped.filter(({group}) => !group).length;
  const unlinked = result.unlinked.length;
  const warnings = [
    ...Array.from(
      groupBy(result.unmeasured, ({widthM}) => widthM),
      ([widthM, {length: count}]) =>
        formatMessage(m.unmeasured, {count, width: format.width(widthM)}),
    ),
    unlinked > 0 && formatMessage(m.unlinked, {count: unlinked}),
    skipped > 0 && formatMessage(m.skipped, {count: skipped}),
  ];
  return (
    <>
      {warnings.map(
        message =>
          message && <Notice key={message} tone="warning" message={message} />,
      )}
    </>
  );
}
