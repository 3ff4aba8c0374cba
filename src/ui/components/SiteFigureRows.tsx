import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';

import type {SiteFigures} from '../../core/analysis/results';
import {objectName} from '../../core/text/objectName';
import {limitWords, terms} from '../../core/text/words';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {colours, space} from '../theme';
import {Badge, verdictToShow, type AnalysisStatus} from './Badge';
import {Dated} from './Dated';
import {FigureRow} from './FigureRow';

const m = defineMessages({
  exitsLimit: {
    id: 'evacuation.exitsLimit',
    defaultMessage:
      'Limited by exits. The ground alone holds {ground, number}.',
  },
  without: {
    id: 'evacuation.without',
    defaultMessage: 'With {exit} closed. Not part of the verdict.',
  },
  strands: {
    id: 'evacuation.strands',
    defaultMessage: 'Closing {exit} strands people. Not part of the verdict.',
  },
});

type Props = {site: SiteFigures; status: AnalysisStatus};

/** What goes beside a verdict: people, permitted occupancy, worst exit lost. */
export function SiteFigureRows({site, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const {targetClearMin} = plan.standard;
  const lost = site.worstExitLost;
  return (
    <Dated status={status} style={styles.figures}>
      <FigureRow
        label={formatMessage(terms.population)}
        value={format.people(site.population)}
      />
      <FigureRow
        testID="site-permitted"
        label={formatMessage(terms.permitted)}
        value={format.people(site.permitted)}
        colour={site.population > site.permitted ? colours.danger : undefined}
        note={formatMessage(
          site.permittedLimit === 'exits' ? m.exitsLimit : limitWords.ground,
          {ground: site.safeCapacity},
        )}
      />
      {lost && (
        <FigureRow
          testID="worst-exit-lost"
          label={formatMessage(terms.worstExitLost)}
          value={
            lost.tClearMin === null
              ? undefined
              : format.minutes(lost.tClearMin, targetClearMin)
          }
          note={formatMessage(lost.tClearMin === null ? m.strands : m.without, {
            exit: objectName(format.intl, plan, {
              list: 'exits',
              id: lost.exitId,
            }),
          })}>
          <Badge verdict={verdictToShow(status, lost.evacuation)} />
        </FigureRow>
      )}
    </Dated>
  );
}

const styles = StyleSheet.create({figures: {gap: space.m}});
