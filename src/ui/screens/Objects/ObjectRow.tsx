import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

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
  const figures = useAnalysis().capacity.zones.find(({id}) => id === target.id);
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
        figures && figures.population > 0 ? (
          <Badge risk={figures.risk} />
        ) : undefined
      }
      onPress={onPress}
      testID="objects.row"
    />
  );
}
