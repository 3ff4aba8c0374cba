import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {describeProblem} from '../../../core/plan/problem';
import {afterPaint} from '../../afterPaint';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useFormatter} from '../../hooks/useFormatter';

const m = defineMessages({
  label: {id: 'import.confirm', defaultMessage: 'Import'},
  checking: {id: 'import.checking', defaultMessage: 'Checking the shapes…'},
});

/** Without `save` there is nothing to import. */
type Props = {save?: () => Promise<void> | void; isChecking?: boolean};

export function ImportButton({save, isChecking}: Props): ReactElement {
  const format = useFormatter();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function press(): void {
    setBusy(true);
    afterPaint()
      .then(save)
      .catch((reason: unknown) => {
        setError(reason);
        setBusy(false);
      });
  }

  return (
    <>
      {error !== null && (
        <Notice tone="danger" message={describeProblem(format, error)} />
      )}
      <Button
        testID="import.confirm"
        label={format.intl.formatMessage(isChecking ? m.checking : m.label)}
        disabled={!save}
        busy={busy}
        onPress={press}
      />
    </>
  );
}
