import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {
  Analysis,
  ZoneCapacity,
  ZoneFigures,
} from '../../../core/analysis/results';
import {describeFinding} from '../../../core/text/describeFinding';
import {terms} from '../../../core/text/words';
import {zoneStanding} from '../../../core/text/zoneStanding';
import {Badge, type AnalysisStatus} from '../../components/Badge';
import {Dated} from '../../components/Dated';
import {FigureRow} from '../../components/FigureRow';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {SheetHeader} from '../../components/SheetHeader';
import {ZoneClearance} from '../../components/ZoneClearance';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {ZoneWayOut} from '../../sheets/ZoneWayOut';
import {space} from '../../theme';

const MOST_FINDINGS = 3;

type Props = {
  name: string;
  capacity: ZoneCapacity;
  analysis: Analysis | null;
  figures: ZoneFigures | undefined;
  status: AnalysisStatus;
  onHeight: (px: number) => void;
  onClose: () => void;
};

/** The figures behind the colour and the route of the zone that was tapped. */
export function ZonePanel({
  name,
  capacity,
  analysis,
  figures,
  status,
  onHeight,
  onClose,
}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const current = status === 'current' ? analysis : null;
  return (
    <Panel
      label={name}
      restingHeight={280}
      onHeight={onHeight}
      onClose={onClose}
      testID="heatMap.zone"
      header={
        <SheetHeader
          title={name}
          lines={1}
          trailing={<Badge risk={capacity.risk} testID="heatMap.risk" />}
          onClose={onClose}
        />
      }>
      <View style={styles.body}>
        <ZoneWayOut figures={figures} status={status} />
        {current &&
          figures &&
          zoneStanding(current, figures)
            .findings.slice(0, MOST_FINDINGS)
            .map(finding => (
              <Notice
                key={finding.id}
                tone="danger"
                message={describeFinding(format, plan, current, finding)}
              />
            ))}
        <FigureRow
          label={formatMessage(terms.population)}
          value={format.people(capacity.population)}
        />
        <FigureRow
          label={formatMessage(terms.density)}
          value={format.density(capacity.density, capacity.maxDensity)}
        />
        {figures && figures.tClearMin !== null && (
          <Dated status={status} style={styles.clearance}>
            <ZoneClearance zone={figures} />
          </Dated>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: space.page, gap: space.s},
  clearance: {gap: space.s},
});
