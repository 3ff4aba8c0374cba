import type {ReactElement} from 'react';

import type {Zone} from '../../../core/plan/records';
import {objectName} from '../../../core/text/objectName';
import {zoneStanding} from '../../../core/text/zoneStanding';
import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {colours} from '../../theme';
import {Line, type Column} from './Line';

type Props = {zone: Zone; index: number; columns: Column[]};

export function ZoneLine({zone: {id}, index, columns}: Props): ReactElement {
  const format = useFormatter();
  const plan = useProject(state => state.plan);

  function cell({capacity, analysis}: Column): ReactElement {
    const {risk, density, maxDensity, usableM2} = capacity.zones[index]!;
    const figures = analysis?.zones.find(zone => zone.id === id);
    const standing = analysis && figures && zoneStanding(analysis, figures);
    const time = figures?.population ? figures.tTogetherMin : null;
    return (
      <>
        <Badge risk={risk} />
        <Text variant="label">
          {format.figure('density', density, {limit: maxDensity})}{' '}
          <Text variant="note">{format.unit('density')}</Text>
        </Text>
        <Text variant="label">
          {format.measure('area', usableM2, {digits: 0})}
        </Text>
        {time !== null && (
          <Text variant="label">
            {format.minutes(time, plan.standard.targetClearMin)}
          </Text>
        )}
        {standing && 'reason' in standing && (
          <Text variant="label" colour={colours.danger}>
            {format.intl.formatMessage(standing.reason)}
          </Text>
        )}
      </>
    );
  }

  return (
    <Line
      testID="compare-zone"
      label={objectName(format.intl, plan, {list: 'zones', id})}
      columns={columns}
      cell={cell}
    />
  );
}
