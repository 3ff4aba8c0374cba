import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import type {ZoneCapacity} from '../../core/analysis/results';
import {scenarioOf} from '../../core/plan/edits';
import {terms} from '../../core/text/words';
import {capacityWorking} from '../../core/text/working';
import type {AnalysisStatus} from '../components/Badge';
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
  old: {id: 'zone.oldFigure', defaultMessage: '(old)'},
});

type Props = {
  zone: ZoneCapacity;
  permitted: number | undefined;
  status: AnalysisStatus;
};

export function ZoneKeyFigures({zone, permitted, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const scenario = useProject(({plan}) => scenarioOf(plan));
  const [showsWorking, setShowsWorking] = useState(false);
  const isOver = zone.population > zone.safeCapacity;
  const isOld = status !== 'current' && permitted !== undefined;
  const isPastPermitted = zone.population > (permitted ?? Infinity);
  const area = (
    m2: number | null,
    digits?: number,
  ): {value: string; unit?: string} => ({
    value: format.figure('area', m2, {digits}),
    unit: m2 === null ? undefined : format.unit('area'),
  });

  return (
    <View style={styles.figures}>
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
      <Row>
        <Figure
          testID="zone-safe-capacity"
          label={formatMessage(terms.safeCapacity)}
          value={format.people(zone.safeCapacity)}
        />
        <Figure
          testID="zone-permitted"
          label={formatMessage(terms.permitted)}
          value={format.people(permitted)}
          unit={isOld ? formatMessage(m.old) : undefined}
          colour={
            isOld ? colours.quiet : isPastPermitted ? colours.danger : undefined
          }
        />
        <Figure
          testID="zone-max-capacity"
          label={formatMessage(terms.maxCapacity)}
          value={format.people(zone.maxCapacity)}
        />
      </Row>
      <Pressable
        role="button"
        aria-expanded={showsWorking}
        onPress={() => setShowsWorking(!showsWorking)}
        style={({pressed}) => [styles.fullness, pressed && styles.pressed]}>
        <Meter
          parts={[{value: zone.population, colour: colours.risk[zone.risk]}]}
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
        <Working lines={capacityWorking(format, zone, scenario)} />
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
