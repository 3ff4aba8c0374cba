import type {ReactElement} from 'react';

import type {Zone} from '../../../core/plan/records';
import {verdictWords} from '../../../core/text/words';
import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {colours} from '../../theme';
import {Line, type Column} from './Line';

type Props = {zone: Zone; index: number; columns: Column[]};

export function ZoneLine({zone, index, columns}: Props): ReactElement {
  const format = useFormatter();
  const target = useProject(({plan}) => plan.standard.targetClearMin);

  function cell({capacity, analysis}: Column): ReactElement {
    const {risk, density, usableM2} = capacity.zones[index]!;
    const figures = analysis?.zones.find(({id}) => id === zone.id);
    const time = figures?.tTogetherMin;
    const failure =
      figures &&
      figures.evacuation !== 'pass' &&
      format.intl.formatMessage(verdictWords[figures.evacuation]);
    return (
      <>
        <Badge risk={risk} />
        <Text variant="label">
          {format.figure('density', density)}{' '}
          <Text variant="note">{format.unit('density')}</Text>
        </Text>
        <Text variant="label">
          {format.measure('area', usableM2, {digits: 0})}
        </Text>
        <Text variant="label" colour={failure ? colours.danger : undefined}>
          {[time !== null && format.minutes(time, target), failure]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </>
    );
  }

  return (
    <Line
      testID="compare-zone"
      label={zone.name}
      columns={columns}
      cell={cell}
    />
  );
}
