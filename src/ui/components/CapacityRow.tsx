import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {Permitted} from '../../core/analysis/results';
import {limitWords, terms} from '../../core/text/words';
import {useFormatter} from '../hooks/useFormatter';
import {colours} from '../theme';
import type {AnalysisStatus} from './Badge';
import {Dated} from './Dated';
import {FigureRow} from './FigureRow';

const m = defineMessages({
  groundAlone: {
    id: 'capacity.groundAlone',
    description: 'Under a safe capacity, while there is no exit to judge by',
    defaultMessage: 'The ground alone. Its exits may allow fewer.',
  },
  limited: {
    id: 'capacity.limited',
    defaultMessage: '{limit}. The ground alone holds {ground, number}.',
  },
  toType: {
    id: 'capacity.toType',
    description: 'The scenario multiplies the population that is typed',
    defaultMessage: 'In this scenario, type {typed, number} at most.',
  },
});

type Props = {
  ground: {population: number; safeCapacity: number};
  hasExit: boolean;
  /** Missing until the analysis has it. */
  figures: (Permitted & {permittedTyped?: number}) | undefined;
  status: AnalysisStatus;
  /** A last line under the permitted occupancy. */
  aside?: string;
  /** Before "-permitted" or "-safe-capacity". */
  testID: string;
};

/** The one capacity to plan for: permitted occupancy, or the ground's until there is an exit. */
export function CapacityRow({
  ground: {population, safeCapacity},
  hasExit,
  figures,
  status,
  aside,
  testID,
}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const inkFor = (most = Infinity): string | undefined =>
    population > most ? colours.danger : undefined;

  function reasons({
    permitted,
    permittedLimit,
    permittedTyped: typed = permitted,
  }: NonNullable<Props['figures']>): string {
    const limit = formatMessage(limitWords[permittedLimit]);
    const reason =
      permitted < safeCapacity && permittedLimit !== 'ground'
        ? formatMessage(m.limited, {limit, ground: safeCapacity})
        : limit;
    const toType = typed !== permitted && formatMessage(m.toType, {typed});
    return [reason, toType, permitted > 0 && aside].filter(Boolean).join('\n');
  }

  return hasExit ? (
    <Dated status={status}>
      <FigureRow
        isMain
        testID={`${testID}-permitted`}
        label={formatMessage(terms.permitted)}
        value={format.people(figures?.permitted)}
        colour={inkFor(figures?.permitted)}
        note={figures && reasons(figures)}
      />
    </Dated>
  ) : (
    <FigureRow
      isMain
      testID={`${testID}-safe-capacity`}
      label={formatMessage(terms.safeCapacity)}
      value={format.people(safeCapacity)}
      colour={inkFor(safeCapacity)}
      note={formatMessage(m.groundAlone)}
    />
  );
}
