import type {ReactElement} from 'react';

import {lengthOf, toPath} from '../../core/editing/paths';
import {findRecord} from '../../core/plan/edits';
import type {Barrier, Corridor, Plan} from '../../core/plan/records';
import {terms} from '../../core/text/words';
import {FigureRow} from '../components/FigureRow';
import {useFormatter} from '../hooks/useFormatter';

type Props = {
  list: 'barriers' | 'corridors';
  line: Barrier | Corridor;
  preview?: Plan | null;
};

export function LineLength({list, line, preview}: Props): ReactElement | null {
  const format = useFormatter();
  const {geometry} = (preview && findRecord(preview, list, line.id)) ?? line;
  // A straight line's length is a field.
  if (line.geometry.coordinates.length === 2) return null;
  return (
    <FigureRow
      testID="line-length"
      label={format.intl.formatMessage(terms.length)}
      value={format.length(lengthOf(toPath(geometry.coordinates)))}
    />
  );
}
