import type {ReactElement} from 'react';

import {describeScenario} from '../../../core/text/describeScenario';
import {limitWords, objectListWords, terms} from '../../../core/text/words';
import {Badge, verdictToShow} from '../../components/Badge';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {colours} from '../../theme';
import {Line, type Column} from './Line';

export function SiteLines({columns}: {columns: Column[]}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {standard, zones} = useProject(state => state.plan);

  const line = (
    term: keyof typeof terms,
    cell: (column: Column) => ReactElement | string,
  ): ReactElement => (
    <Line
      testID={`compare-${term}`}
      label={formatMessage(terms[term])}
      columns={columns}
      cell={cell}
    />
  );
  const time = (
    result?: {tClearMin: number | null; evacuation: string} | null,
  ): ReactElement => {
    const fails = result?.evacuation === 'fail';
    return (
      <>
        <Text variant="strong" colour={fails ? colours.danger : undefined}>
          {format.minutes(result?.tClearMin, standard.targetClearMin)}
        </Text>
        {fails && <Badge verdict="fail" />}
      </>
    );
  };

  return (
    <>
      <Line
        columns={columns}
        cell={({scenario}) => (
          <Text variant="note">{describeScenario(format, scenario, '\n')}</Text>
        )}
      />
      {line('verdict', ({analysis, status}) => (
        <Badge verdict={verdictToShow(status, analysis?.site.verdict)} />
      ))}
      {line('findings', ({analysis}) =>
        format.number(analysis?.findings.length),
      )}
      {line('population', ({capacity}) =>
        format.people(capacity.site.population),
      )}
      {line('permitted', ({analysis}) => (
        <>
          <Text variant="strong">
            {format.people(analysis?.site.permitted)}
          </Text>
          {analysis && (
            <Text variant="note">
              {formatMessage(limitWords[analysis.site.permittedLimit])}
            </Text>
          )}
        </>
      ))}
      {line('together', ({analysis}) => time(analysis?.site))}
      {line('worstExitLost', ({analysis}) =>
        time(analysis?.site.worstExitLost),
      )}
      {line('usableArea', ({capacity}) =>
        format.measure('area', capacity.site.usableM2, {digits: 0}),
      )}
      {line('safeCapacity', ({capacity}) =>
        format.people(capacity.site.safeCapacity),
      )}
      {line('maxCapacity', ({capacity}) =>
        format.people(capacity.site.maxCapacity),
      )}
      {zones.length > 0 && (
        <Section title={formatMessage(objectListWords.zones)} />
      )}
    </>
  );
}
