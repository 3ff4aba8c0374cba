import {useEffect, useState} from 'react';

import {openRepository} from '../../device/storage/openRepository';
import {createServices, type Services} from '../state/services';

type Outcome = {services?: Services; error?: unknown};

/** Opens storage. Neither `services` nor `error` is set while that lasts. */
export function useStartUp(
  preferences: Services['preferences'],
): Outcome & {retry(): void} {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    if (outcome) return;
    openRepository()
      .then(repository => createServices(repository, preferences))
      .then(
        services => setOutcome({services}),
        error => setOutcome({error}),
      );
  }, [outcome, preferences]);

  return {...outcome, retry: () => setOutcome(null)};
}
