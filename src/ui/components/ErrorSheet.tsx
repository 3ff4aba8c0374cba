import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {actionWords} from '../../core/text/words';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

type Props = {
  visible?: boolean;
  /** What could not be done. */
  title: string;
  /** Why. */
  message: string;
  /** A button that offers a way on, such as trying again. */
  children?: ReactNode;
  onClose: () => void;
};

export function ErrorSheet({message, children, ...sheet}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Sheet
      {...sheet}
      closeButton={false}
      dock={
        <>
          {children}
          <Button
            variant="outlined"
            label={formatMessage(actionWords.close)}
            onPress={sheet.onClose}
          />
        </>
      }>
      <Notice tone="danger" message={message} />
    </Sheet>
  );
}
