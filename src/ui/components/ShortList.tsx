import {useState, type ReactElement, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from './Button';

const m = defineMessages({
  more: {id: 'list.showMore', defaultMessage: 'Show {count, number} more'},
});

type Props<Item> = {
  items: Item[];
  /** Gives each row its key. */
  children: (item: Item) => ReactNode;
  first?: number;
};

const STEP = 50;

/** A list among other content, which stays short until more is asked for. */
export function ShortList<Item>({
  items,
  children,
  first = 10,
}: Props<Item>): ReactElement {
  const {formatMessage} = useIntl();
  const [asked, setAsked] = useState(first);
  // A button in place of two rows would save nothing.
  const shown = items.length <= asked + 2 ? items.length : asked;
  const left = items.length - shown;
  const count = left <= STEP + 2 ? left : STEP;
  return (
    <>
      {items.slice(0, shown).map(item => children(item))}
      {left > 0 && (
        <Button
          variant="text"
          icon="expand-more"
          label={formatMessage(m.more, {count})}
          onPress={() => setAsked(shown + count)}
        />
      )}
    </>
  );
}
