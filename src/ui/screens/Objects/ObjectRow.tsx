import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {isAbout} from '../../../core/checks/subjects';
import {figuresIn, kindOf} from '../../../core/objects/registry';
import {findRecord} from '../../../core/plan/edits';
import type {ObjectRef} from '../../../core/plan/records';
import {objectName} from '../../../core/text/objectName';
import {zoneStanding} from '../../../core/text/zoneStanding';
import {Badge} from '../../components/Badge';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {space} from '../../theme';

type Props = {
  target: ObjectRef;
  compact?: boolean;
  onPress: (target: ObjectRef) => void;
};

/** An object's name, and enough about it to tell it from the others. */
export const ObjectRow = memo(function ObjectRow({
  target,
  compact,
  onPress,
}: Props): ReactElement | null {
  const intl = useIntl();
  const format = useFormatter();
  const plan = useProject(state => state.plan);
  const {capacity, analysis} = useAnalysis();
  const {list, id} = target;
  const object = findRecord(plan, list, id);
  if (!object) return null;
  const kind = kindOf(list);
  const figures = figuresIn({...analysis, zones: capacity.zones}, list, id);
  const facts = kind.facts(object, format, figures ?? {});
  const zone = list === 'zones' ? figuresIn(capacity, list, id) : undefined;
  const checked = zone && analysis?.zones.find(one => one.id === id);
  // A zone has the verdict that its sheet shows.
  const fails = checked
    ? 'kind' in zoneStanding(analysis!, checked)
    : analysis?.findings.some(finding => isAbout(finding, target));
  return (
    <ListRow
      compact={compact}
      icon={kind.icon(object) as IconName}
      title={objectName(intl, plan, target)}
      subtitle={facts.join(' · ')}
      trailing={
        <View style={styles.badges}>
          {zone?.risk && zone.population ? <Badge risk={zone.risk} /> : null}
          {fails && <Badge verdict="fail" />}
        </View>
      }
      onPress={() => onPress(target)}
      testID="objects.row"
    />
  );
});

const styles = StyleSheet.create({
  badges: {alignItems: 'flex-end', gap: space.xs},
});
