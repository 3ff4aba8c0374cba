import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {actionWords} from '../../core/text/words';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

type Props = {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm: () => void;
  /** Called on cancelling only. */
  onClose: () => void;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  ...sheet
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Sheet
      {...sheet}
      closeButton={false}
      dock={
        <>
          <Button label={confirmLabel} danger={danger} onPress={onConfirm} />
          <Button
            variant="outlined"
            label={cancelLabel ?? formatMessage(actionWords.cancel)}
            onPress={sheet.onClose}
          />
        </>
      }>
      {message ? <Text>{message}</Text> : null}
    </Sheet>
  );
}
