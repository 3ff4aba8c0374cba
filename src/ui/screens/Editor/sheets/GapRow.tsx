import type {ComponentProps, ReactElement} from 'react';

import {findGap} from '../../../../core/editing/gap';
import {wideFact} from '../../../../core/objects/facts';
import {objectName} from '../../../../core/text/objectName';
import {ListRow} from '../../../components/ListRow';
import {useProject} from '../../../contexts/ProjectContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {ObjectRow} from '../../Objects/ObjectRow';

/** A gap, among the things under a finger. */
export function GapRow({
  target,
  compact,
  onPress,
}: ComponentProps<typeof ObjectRow>): ReactElement | null {
  const format = useFormatter();
  const plan = useProject(state => state.plan);
  const gap = findGap(plan, target);
  if (!gap) return null;
  return (
    <ListRow
      compact={compact}
      icon="swap-horiz"
      title={objectName(format.intl, plan, target)}
      subtitle={wideFact(format, gap.widthM)}
      onPress={() => onPress(target)}
      testID="objects.row"
    />
  );
}
