import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {
  cautions,
  limitWords,
  objectListWords,
  terms,
} from '../../../core/text/words';
import {Badge} from '../../components/Badge';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useCrewNote} from '../../hooks/useCrewNote';
import {useFormatter} from '../../hooks/useFormatter';
import {useVerdict} from '../../hooks/useVerdict';
import {colours} from '../../theme';
import {ScenarioKey} from './Headings';
import {Line, type Column} from './Line';

const m = defineMessages({
  target: {id: 'compare.target', defaultMessage: 'Target {target}'},
  over: {id: 'compare.overTarget', defaultMessage: 'Over the target'},
  tooFar: {id: 'compare.tooFar', defaultMessage: 'Past the travel limit'},
  trapped: {id: 'compare.trapped', defaultMessage: 'No way out for some'},
});

type Time = {tClearMin: number | null; evacuation?: string};

/** A long run gives its verdict before its figures. */
function Verdict({column}: {column: Column}): ReactElement {
  const {verdict, conditions} = useVerdict(column);
  return <Badge verdict={verdict} conditions={conditions} />;
}

export function SiteLines({columns}: {columns: Column[]}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {standard, zones} = useProject(state => state.plan);
  const crewNote = useCrewNote();
  const {targetClearMin} = standard;
  const target = formatMessage(m.target, {
    target: format.target(targetClearMin),
  });

  const line = (
    term: keyof typeof terms,
    cell: (column: Column) => ReactElement | string,
    aside?: string,
  ): ReactElement => (
    <Line
      testID={`compare-${term}`}
      label={[formatMessage(terms[term]), aside].filter(Boolean).join(' · ')}
      columns={columns}
      cell={cell}
    />
  );

  function time(result?: Time | null): ReactElement {
    const minutes = result?.tClearMin ?? null;
    const fault =
      minutes !== null && minutes > targetClearMin
        ? m.over
        : result?.evacuation === 'fail' &&
          (minutes === null ? m.trapped : m.tooFar);
    const colour = fault ? colours.danger : undefined;
    return (
      <>
        <Text variant="strong" colour={colour}>
          {format.minutes(minutes, targetClearMin)}
        </Text>
        {fault && (
          <Text variant="note" colour={colour}>
            {formatMessage(fault)}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      <ScenarioKey columns={columns} />
      {line('verdict', column => (
        <Verdict column={column} />
      ))}
      {line('findings', ({analysis}) =>
        format.number(analysis?.findings.length),
      )}
      {line('population', ({capacity}) =>
        format.people(capacity.site.population),
      )}
      {line(
        'permitted',
        ({analysis}) => (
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
        ),
        crewNote,
      )}
      {line('together', ({analysis}) => time(analysis?.site), target)}
      {line(
        'nearestExit',
        ({analysis}) =>
          time({tClearMin: analysis?.site.nearestExitMin ?? null}),
        target,
      )}
      {line(
        'worstExitLost',
        ({analysis}) => time(analysis?.site.worstExitLost),
        target,
      )}
      {line('usableArea', ({capacity}) =>
        format.measure('area', capacity.site.usableM2, {digits: 0}),
      )}
      {line('safeCapacity', ({capacity}) =>
        format.people(capacity.site.safeCapacity),
      )}
      {line(
        'maxCapacity',
        ({capacity}) => format.people(capacity.site.maxCapacity),
        formatMessage(cautions.maxCapacity),
      )}
      {zones.length > 0 && (
        <Section title={formatMessage(objectListWords.zones)} />
      )}
    </>
  );
}
