import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ZoneCapacity, ZoneFigures} from '../../../core/analysis/results';
import {terms} from '../../../core/text/words';
import {Badge, type AnalysisStatus} from '../../components/Badge';
import {Dated} from '../../components/Dated';
import {FigureRow} from '../../components/FigureRow';
import {Panel} from '../../components/Panel';
import {SheetHeader} from '../../components/SheetHeader';
import {ZoneClearance} from '../../components/ZoneClearance';
import {useFormatter} from '../../hooks/useFormatter';
import {space} from '../../theme';

type Props = {
  name: string;
  capacity: ZoneCapacity;
  figures: ZoneFigures | undefined;
  status: AnalysisStatus;
  onHeight: (px: number) => void;
  onClose: () => void;
};

/** The figures behind the colour and the route of the zone that was tapped. */
export function ZonePanel({
  name,
  capacity,
  figures,
  status,
  onHeight,
  onClose,
}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const verdict = capacity.population === 0 ? 'empty' : figures?.evacuation;
  return (
    <Panel
      label={name}
      restingHeight={240}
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
        <FigureRow
          label={formatMessage(terms.population)}
          value={format.people(capacity.population)}
        />
        <FigureRow
          label={formatMessage(terms.density)}
          value={format.density(capacity.density)}
        />
        <FigureRow label={formatMessage(terms.evacuation)}>
          <Badge
            verdict={status === 'current' ? (verdict ?? 'failed') : status}
          />
        </FigureRow>
        {figures && (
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
