import {memo, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';

import type {ZoneFigures} from '../../core/analysis/results';
import {terms} from '../../core/text/words';
import type {AnalysisStatus} from '../components/Badge';
import {Dated} from '../components/Dated';
import {FigureRow} from '../components/FigureRow';
import {Section} from '../components/Section';
import {ZoneClearance} from '../components/ZoneClearance';
import {useFormatter} from '../hooks/useFormatter';
import {space} from '../theme';
import {Links} from './Links';

const m = defineMessages({
  noEms: {
    id: 'zone.noEms',
    defaultMessage: 'No passing EMS corridor is within reach.',
  },
  ems: {
    id: 'zone.ems',
    defaultMessage: 'The longest walk to an EMS corridor that passes.',
  },
});

type Props = {
  zoneId: string;
  figures: ZoneFigures | undefined;
  status: AnalysisStatus;
};

/** What does not follow a drag, and so is not redrawn during one. */
export const ZoneDetails = memo(function ZoneDetails({
  zoneId,
  figures,
  status,
}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  return (
    <>
      <Section title={formatMessage(terms.evacuation)}>
        {figures && (
          <Dated status={status} style={styles.figures}>
            <ZoneClearance zone={figures} />
            <FigureRow
              label={formatMessage(terms.emsReach)}
              value={format.distance(figures.emsReachM)}
              note={formatMessage(figures.emsReachM === null ? m.noEms : m.ems)}
            />
          </Dated>
        )}
      </Section>
      <Links list="exits" ownerId={zoneId} />
    </>
  );
});

const styles = StyleSheet.create({figures: {gap: space.m}});
