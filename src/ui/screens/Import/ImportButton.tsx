import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {describeProblem} from '../../../core/plan/problem';
import {afterPaint} from '../../afterPaint';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';

const m = defineMessages({
  label: {id: 'import.confirm', defaultMessage: 'Import'},
});

/** Without `save` there is nothing to import. */
type Props = {save?: () => Promise<void> | void};

export function ImportButton({save}: Props): ReactElement {
  const intl = useIntl();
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
        <Notice tone="danger" message={describeProblem(intl, error)} />
      )}
      <Button
        testID="import.confirm"
        label={intl.formatMessage(m.label)}
        disabled={!save}
        busy={busy}
        onPress={press}
      />
    </>
  );
}
