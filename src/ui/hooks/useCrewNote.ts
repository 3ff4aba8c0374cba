import {defineMessages, useIntl} from 'react-intl';

import {holdsCrowd} from '../../core/analysis/occupancy';
import {useProject} from '../contexts/ProjectContext';

const m = defineMessages({
  withCrew: {
    id: 'capacity.withCrew',
    description: 'Of a site’s permitted occupancy. The crew work on a stage',
    defaultMessage: 'Includes stage crew',
  },
});

/** The site's permitted occupancy counts the people on its stages, and its safe capacity does not. */
export function useCrewNote(): string | undefined {
  const {formatMessage} = useIntl();
  const hasCrew = useProject(({plan}) =>
    plan.zones.some(zone => !holdsCrowd(zone.type) && zone.population > 0),
  );
  return hasCrew ? formatMessage(m.withCrew) : undefined;
}
