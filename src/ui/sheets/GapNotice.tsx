import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {Notice} from '../components/Notice';
import {useFormatter} from '../hooks/useFormatter';

const m = defineMessages({
  inGap: {
    id: 'sheet.inGap',
    defaultMessage: 'It stands in a narrower gap, so it counts as {width}.',
  },
});

type Props = {typedM: number; countedM: number | undefined};

export function GapNotice({typedM, countedM}: Props): ReactElement | null {
  const format = useFormatter();
  const width = format.width(countedM);
  if (!countedM || width === format.width(typedM)) return null;
  return (
    <Notice
      tone="warning"
      message={format.intl.formatMessage(m.inGap, {width})}
    />
  );
}
