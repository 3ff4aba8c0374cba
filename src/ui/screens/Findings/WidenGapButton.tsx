import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {narrowGapOf} from '../../../core/checks/narrowGap';
import type {Finding} from '../../../core/analysis/results';
import {gapNear} from '../../../core/editing/resizeGap';
import {Button} from '../../components/Button';
import {useProject} from '../../contexts/ProjectContext';
import {useShowOnMap} from '../../hooks/useShowOnMap';

const m = defineMessages({
  widen: {id: 'findings.widenGap', defaultMessage: 'Widen the gap…'},
});

type Props = {finding: Finding; disabled: boolean; isMain: boolean};

/** Opens the gap's width on the map. Only a gap between two barrier ends has one. */
export function WidenGapButton({
  finding,
  disabled,
  isMain,
}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();
  const gap = useMemo(() => {
    const narrow = narrowGapOf(plan, finding);
    return narrow && gapNear(plan, narrow.at) && narrow;
  }, [plan, finding]);
  return (
    gap && (
      <Button
        variant={isMain ? 'filled' : 'outlined'}
        icon="content-cut"
        label={formatMessage(m.widen)}
        disabled={disabled}
        onPress={() =>
          showOnMap({
            focus: gap.at,
            findingId: finding.id,
            gapWidthM: gap.neededM,
          })
        }
      />
    )
  );
}
