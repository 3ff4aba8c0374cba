import {memo, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {ZoneFigures} from '../../core/analysis/results';
import {objectNames} from '../../core/text/objectName';
import {objectListWords, terms} from '../../core/text/words';
import {clearanceWorking, leavingWorking} from '../../core/text/working';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {colours} from '../theme';
import {FigureRow} from './FigureRow';
import {Notice} from './Notice';
import {Working} from './Working';

const m = defineMessages({
  noExit: {
    id: 'clearance.noExit',
    defaultMessage:
      'No open exit that leads out is linked to this zone, so it fails.',
  },
  cutOff: {
    id: 'clearance.cutOff',
    defaultMessage:
      'Some of this zone cannot reach any of its exits, so it fails.',
  },
  nobody: {
    id: 'clearance.nobody',
    defaultMessage:
      'Nobody is in this zone, so it does not count towards the site’s verdict.',
  },
  pastLimit: {
    id: 'clearance.pastLimit',
    defaultMessage: 'Past the limit of {limit}',
  },
});

/** How one zone's time comes about, or why it has none. */
export const ZoneClearance = memo(function ZoneClearance({
  zone,
}: {
  zone: ZoneFigures;
}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const standard = useProject(({plan}) => plan.standard);
  const exitNames = useProject(({plan}) =>
    objectNames(format.intl, plan, 'exits', zone.exitIds, 6),
  );
  const {maxTravelM} = standard;

  if (zone.tClearMin === null) {
    return zone.population === 0 ? (
      <Notice message={formatMessage(m.nobody)} />
    ) : (
      <Notice
        tone="danger"
        message={formatMessage(
          zone.evacuation === 'no-exit' ? m.noExit : m.cutOff,
        )}
      />
    );
  }
  return (
    <>
      <Working
        lines={[
          ...clearanceWorking(format, zone, standard),
          ...leavingWorking(format, zone, standard),
        ]}
      />
      <FigureRow
        label={formatMessage(terms.farthest)}
        value={format.distance(zone.farthestM, maxTravelM)}
        colour={zone.pastTravelLimit ? colours.danger : undefined}
        note={
          zone.pastTravelLimit
            ? formatMessage(m.pastLimit, {
                limit: format.limit('distance', maxTravelM),
              })
            : undefined
        }
      />
      <FigureRow
        label={formatMessage(objectListWords.exits)}
        value={format.width(zone.exitWidthM)}
        note={exitNames}
      />
    </>
  );
});
