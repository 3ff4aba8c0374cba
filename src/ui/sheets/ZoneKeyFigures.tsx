import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import type {ZoneCapacity, ZoneFigures} from '../../core/analysis/results';
import {findRecord, scenarioOf} from '../../core/plan/edits';
import {terms} from '../../core/text/words';
import {capacityWorking} from '../../core/text/working';
import type {AnalysisStatus} from '../components/Badge';
import {CapacityRow} from '../components/CapacityRow';
import {Figure} from '../components/Figure';
import {Icon} from '../components/Icon';
import {Meter} from '../components/Meter';
import {Row} from '../components/Row';
import {Text} from '../components/Text';
import {Working} from '../components/Working';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {colours, sizes, space} from '../theme';

const m = defineMessages({
  fullness: {id: 'zone.fullness', defaultMessage: '{percent} of safe capacity'},
  noRoom: {id: 'zone.noRoom', defaultMessage: 'No safe capacity'},
});

type Props = {
  zone: ZoneCapacity;
  figures: ZoneFigures | undefined;
  status: AnalysisStatus;
};

/** One capacity and the ground behind it. The other capacities are under "Working". */
export function ZoneKeyFigures({zone, figures, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const scenario = useProject(({plan}) => scenarioOf(plan));
  const seats = useProject(
    ({plan}) => findRecord(plan, 'zones', zone.id)?.seats,
  );
  const isLinked = useProject(({plan}) =>
    plan.exits.some(({zoneIds}) => zoneIds.includes(zone.id)),
  );
  const [showsWorking, setShowsWorking] = useState(false);
  const isOver = zone.population > zone.safeCapacity;
  const area = (
    m2: number | null,
    digits?: number,
  ): {value: string; unit?: string} => ({
    value: format.figure('area', m2, {digits}),
    unit: m2 === null ? undefined : format.unit('area'),
  });

  return (
    <View style={styles.figures}>
      <CapacityRow
        testID="zone"
        ground={zone}
        hasExit={isLinked}
        figures={figures}
        status={status}
      />
      <Row>
        <Figure
          testID="zone-gross-area"
          label={formatMessage(terms.grossArea)}
          {...area(zone.grossM2, 1)}
        />
        <Figure
          testID="zone-usable-area"
          label={formatMessage(terms.usableArea)}
          {...area(zone.usableM2, 1)}
        />
        <Figure
          testID="zone-area-per-person"
          label={formatMessage(terms.areaPerPerson)}
          {...area(zone.areaPerPerson)}
        />
      </Row>
      <Pressable
        role="button"
        aria-expanded={showsWorking}
        onPress={() => setShowsWorking(!showsWorking)}
        style={({pressed}) => [styles.fullness, pressed && styles.pressed]}>
        <Meter
          parts={[
            {
              value: zone.population,
              colour: isOver ? colours.danger : colours.risk[zone.risk],
            },
          ]}
          limit={zone.safeCapacity}
          scale={Math.max(zone.safeCapacity * 1.25, zone.population)}
        />
        <View style={styles.caption}>
          <Text
            variant="label"
            colour={isOver ? colours.danger : colours.text}
            style={styles.share}>
            {zone.fullness === null
              ? formatMessage(m.noRoom)
              : formatMessage(m.fullness, {
                  percent: format.percent(zone.fullness),
                })}
          </Text>
          <Text variant="label" colour={colours.blue}>
            {formatMessage(terms.working)}
          </Text>
          <Icon
            name={showsWorking ? 'expand-less' : 'expand-more'}
            size={20}
            colour={colours.blue}
          />
        </View>
      </Pressable>
      {showsWorking && (
        <Working lines={capacityWorking(format, zone, scenario, seats)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: space.s},
  fullness: {minHeight: sizes.touch, justifyContent: 'center', gap: 2},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 2},
  share: {flex: 1},
  pressed: {opacity: 0.6},
});
