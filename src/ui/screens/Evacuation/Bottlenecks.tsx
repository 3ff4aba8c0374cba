import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {Bottleneck} from '../../../core/analysis/results';
import {openingNames} from '../../../core/text/bottleneck';
import {objectNames} from '../../../core/text/objectName';
import {terms} from '../../../core/text/words';
import {
  Badge,
  verdictToShow,
  type AnalysisStatus,
} from '../../components/Badge';
import {Dated} from '../../components/Dated';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {ShortList} from '../../components/ShortList';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useShowOnMap} from '../../hooks/useShowOnMap';

const m = defineMessages({
  about: {
    id: 'evacuation.bottlenecks',
    defaultMessage: 'The openings whose queues set these times.',
  },
  queue: {
    id: 'evacuation.bottleneck',
    defaultMessage:
      '{people, plural, one {# person} other {# people}} through {width} in {time}, from {zones}',
  },
});

type Props = {bottlenecks: Bottleneck[]; status: AnalysisStatus};

export function Bottlenecks({bottlenecks, status}: Props): ReactElement | null {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();
  if (bottlenecks.length === 0) return null;
  return (
    <Section
      flush
      title={formatMessage(terms.bottlenecks)}
      note={formatMessage(m.about)}>
      <Dated status={status}>
        <ShortList items={[...bottlenecks.entries()]} first={4}>
          {([index, bottleneck]) => {
            const names = openingNames(format, plan, bottleneck);
            const hasGap = bottleneck.openings.some(({kind}) => kind === 'gap');
            return (
              <ListRow
                key={index}
                compact
                testID="bottleneck"
                title={
                  hasGap
                    ? names.charAt(0).toUpperCase() + names.slice(1)
                    : names
                }
                subtitle={formatMessage(m.queue, {
                  people: bottleneck.people,
                  width: format.width(bottleneck.widthM),
                  time: format.minutes(
                    bottleneck.clearMin,
                    plan.standard.targetClearMin,
                  ),
                  zones: objectNames(
                    format.intl,
                    plan,
                    'zones',
                    bottleneck.zoneIds,
                    3,
                  ),
                })}
                trailing={
                  <Badge
                    verdict={verdictToShow(
                      status,
                      bottleneck.passes ? 'pass' : 'fail',
                    )}
                  />
                }
                onPress={() => showOnMap({focus: bottleneck.openings[0]?.at})}
              />
            );
          }}
        </ShortList>
      </Dated>
    </Section>
  );
}
