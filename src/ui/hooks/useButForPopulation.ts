import {useState} from 'react';

import {sameButFor} from '../state/sameButForNames';

/**
 * The same record while only its population is typed, so that handles and other
 * fields are not drawn again. They must neither read that population nor save it.
 */
export function useButForPopulation<Record extends object | undefined>(
  record: Record,
): Record {
  const [kept, setKept] = useState(record);
  const isSame =
    kept && record ? sameButFor(['population'], kept, record) : kept === record;
  if (!isSame) setKept(record);
  return isSame ? kept : record;
}
