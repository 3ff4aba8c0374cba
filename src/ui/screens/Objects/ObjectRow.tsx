import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Analysis} from '../../../core/analysis/results';
import {isZone, pathsOf, type MapObject} from '../../../core/editing/objects';
import {lengthOf} from '../../../core/editing/paths';
import {findRecord} from '../../../core/plan/edits';
import type {ObjectList, ObjectRef} from '../../../core/plan/records';
import type {Formatter} from '../../../core/text/formatter';
import {objectName} from '../../../core/text/objectName';
import {corridorKindWords, zoneTypeWords} from '../../../core/text/words';
import {Badge} from '../../components/Badge';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {space} from '../../theme';

const m = defineMessages({
  long: {id: 'objects.long', defaultMessage: '{length} long'},
  wide: {id: 'objects.wide', defaultMessage: '{width} wide'},
  zones: {
    id: 'objects.zoneCount',
    defaultMessage:
      '{count, plural, =0 {no zones} one {# zone} other {# zones}}',
  },
  off: {id: 'objects.off', defaultMessage: 'switched off'},
});

const ICONS: Record<ObjectList, IconName> = {
  zones: 'crop-5-4',
  barriers: 'fence',
  exits: 'directions-run',
  congestionPoints: 'compress',
  corridors: 'add-road',
};

function factsOf(format: Formatter, object: MapObject): (string | false)[] {
  const {formatMessage} = format.intl;
  if (isZone(object)) return [formatMessage(zoneTypeWords[object.type])];
  return [
    'kind' in object && formatMessage(corridorKindWords[object.kind]),
    'geometry' in object &&
      formatMessage(m.long, {
        length: format.distance(lengthOf(pathsOf(object)[0]!)),
      }),
    'widthM' in object &&
      formatMessage(m.wide, {width: format.width(object.widthM)}),
    'zoneIds' in object &&
      formatMessage(m.zones, {count: object.zoneIds.length}),
    'enabled' in object && !object.enabled && formatMessage(m.off),
  ];
}

/** Whether some finding is about this object. */
function isAtFault({findings}: Analysis, id: string): boolean {
  return findings.some(finding =>
    finding.kind === 'slow-queue'
      ? finding.bottleneck.zoneIds.includes(id)
      : 'zoneId' in finding
        ? finding.zoneId === id
        : ('pointId' in finding ? finding.pointId : finding.corridorId) === id,
  );
}

type Props = {target: ObjectRef; compact?: boolean; onPress: () => void};

/** An object's name, and enough about it to tell it from the others. */
export function ObjectRow({
  target,
  compact,
  onPress,
}: Props): ReactElement | null {
  const intl = useIntl();
  const format = useFormatter();
  const plan = useProject(state => state.plan);
  const {capacity, analysis} = useAnalysis();
  const figures = capacity.zones.find(({id}) => id === target.id);
  const object = findRecord(plan, target.list, target.id);
  if (!object) return null;
  const facts = [
    ...factsOf(format, object),
    figures && format.area(figures.grossM2),
  ];
  return (
    <ListRow
      compact={compact}
      icon={ICONS[target.list]}
      title={objectName(intl, plan, target)}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.badges}>
          {figures && figures.population > 0 && <Badge risk={figures.risk} />}
          {analysis && isAtFault(analysis, target.id) && (
            <Badge verdict="fail" />
          )}
        </View>
      }
      onPress={onPress}
      testID="objects.row"
    />
  );
}

const styles = StyleSheet.create({
  badges: {alignItems: 'flex-end', gap: space.xs},
});
