import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';

import type {SiteFigures} from '../../core/analysis/results';
import {describeExitLost} from '../../core/text/describeExitLost';
import {terms} from '../../core/text/words';
import {useProject} from '../contexts/ProjectContext';
import {useCrewNote} from '../hooks/useCrewNote';
import {useFormatter} from '../hooks/useFormatter';
import {colours, space} from '../theme';
import type {AnalysisStatus} from './Badge';
import {CapacityRow} from './CapacityRow';
import {Dated} from './Dated';
import {FigureRow} from './FigureRow';

const m = defineMessages({
  unled: {
    id: 'evacuation.unled',
    defaultMessage: 'If nobody directs the crowd. Within the target.',
  },
  unledLate: {
    id: 'evacuation.unledLate',
    defaultMessage: 'If nobody directs the crowd. Over the target.',
  },
  needsStewards: {
    id: 'evacuation.needsStewards',
    description: 'Stewards are the staff who direct a crowd',
    defaultMessage:
      'Over the target if nobody directs the crowd, so stewards must.',
  },
  noTime: {id: 'evacuation.noTime', defaultMessage: 'No way out'},
  required: {
    id: 'evacuation.lossRequired',
    description: 'The site must clear in time with its worst exit closed',
    defaultMessage: 'The standard does not allow this.',
  },
  condition: {
    id: 'evacuation.lossCondition',
    description: 'A condition is something that the organiser must accept',
    defaultMessage: 'Under this standard it is a condition.',
  },
});

type Props = {site: SiteFigures; status: AnalysisStatus};

/** What goes beside a verdict: the site's other times, its people, and how many it may hold. */
export function SiteFigureRows({site, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const crewNote = useCrewNote();
  const {targetClearMin, loseWorstExit} = plan.standard;
  const {nearestExitMin, worstExitLost: lost} = site;
  const isLateUnled = (nearestExitMin ?? 0) > targetClearMin;
  const isLateLost = lost?.evacuation === 'fail' && lost.tClearMin !== null;
  const unled = site.evacuation === 'pass' ? m.needsStewards : m.unledLate;
  return (
    <>
      <Dated status={status} style={styles.figures}>
        {nearestExitMin !== null && (
          <FigureRow
            testID="nearest-exit-time"
            label={formatMessage(terms.nearestExit)}
            value={format.minutes(nearestExitMin, targetClearMin)}
            colour={isLateUnled ? colours.danger : undefined}
            note={formatMessage(isLateUnled ? unled : m.unled)}
          />
        )}
        {lost && (
          <FigureRow
            testID="worst-exit-lost"
            label={formatMessage(terms.worstExitLost)}
            value={
              lost.tClearMin === null
                ? formatMessage(m.noTime)
                : format.minutes(lost.tClearMin, targetClearMin)
            }
            colour={lost.evacuation === 'fail' ? colours.danger : undefined}
            note={[
              describeExitLost(format, plan, lost),
              ...(isLateLost
                ? [formatMessage(loseWorstExit ? m.required : m.condition)]
                : []),
            ].join(' ')}
          />
        )}
        <FigureRow
          label={formatMessage(terms.population)}
          value={format.people(site.population)}
        />
      </Dated>
      <CapacityRow
        testID="site"
        ground={site}
        hasExit={plan.exits.length > 0}
        figures={site}
        aside={crewNote}
        status={status}
      />
    </>
  );
}

const styles = StyleSheet.create({figures: {gap: space.m}});
