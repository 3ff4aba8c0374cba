import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import type {Analysis} from '../../../../core/analysis/results';
import type {MapObject} from '../../../../core/editing/objects';
import {findingTitles} from '../../../../core/text/describeFinding';
import {useProject} from '../../../contexts/ProjectContext';
import {labelKey} from '../../../map/labels/planLabels';
import {pointLabel} from '../../../map/labels/pointLabel';
import {ALERT} from '../../../map/labels/tags';
import type {Label, PlanMapHandle} from '../../../map/types';
import {colours} from '../../../theme';
import {useEditor, useEditorState} from '../state/EditorContext';
import {LENGTH_REACH, visibleHandles} from '../state/visibleHandles';

/** With more findings than this, or while editing, only the one on show is named. */
const FEW_FINDINGS = 3;
const MOST_FINDINGS = 20;
/** A condition fails nothing, and is marked only while it is on show. */
const CAUTION = {fill: colours.risk.moderate, ink: colours.text};
/** Half the room that a handle takes, in pixels. */
const REACH = {
  corner: 10,
  radius: 10,
  midpoint: 10,
  move: 18,
  turn: 18,
  length: LENGTH_REACH.y,
};

/** Keeps the map's labels from under the selection's handles. */
function roomForHandles(
  object: MapObject,
  map: {current: PlanMapHandle | null},
): Label {
  return {
    key: 'handles',
    placements: () => [],
    // Labels are laid out on a sheet of their own; knobs are placed on the screen.
    reserves: sheet =>
      visibleHandles(object, map.current?.viewport() ?? sheet).map(handle => {
        const {x, y} = sheet.toScreen(handle.at);
        const dy = REACH[handle.kind];
        const dx = handle.kind === 'length' ? LENGTH_REACH.x : dy;
        return {minX: x - dx, minY: y - dy, maxX: x + dx, maxY: y + dy};
      }),
  };
}

/** What the editor adds to the map's labels: where the plan fails, and room for handles. */
export function useMarks(
  analysis: Analysis | null,
  object: MapObject | undefined,
): Label[] {
  const {formatMessage} = useIntl();
  const {map} = useEditor();
  const findingId = useEditorState(state => state.findingId);
  const selectedId = object?.id;
  const isBusy = useEditorState(
    ({tool, task, selection}) => !!(tool ?? task ?? selection),
  );
  const shape = object && !('point' in object) ? object : undefined;
  const camera = useProject(({plan}) => shape && plan.project.centre);

  const failures = useMemo(() => {
    // A selected zone's sheet says it, and leaves the zone its label.
    const all = (analysis?.findings ?? []).filter(
      ({subjects: [chief]}) =>
        !(chief?.list === 'zones' && chief.id === selectedId),
    );
    return [
      ...[...all, ...(analysis?.conditions ?? [])].filter(
        ({id}) => id === findingId,
      ),
      ...all.filter(({id}) => id !== findingId).slice(0, MOST_FINDINGS),
    ].map(({id, kind, at, isCondition, subjects: [chief]}) => {
      const isNamed =
        id === findingId || (!isBusy && all.length <= FEW_FINDINGS);
      const title = isNamed ? formatMessage(findingTitles[kind]) : undefined;
      return pointLabel({
        // On the spot, a flagged point's mark takes the place of its icon.
        key:
          chief?.list === 'congestionPoints' && !isNamed ? labelKey(chief) : id,
        at,
        tag: {icon: 'priority-high', title, ...(isCondition ? CAUTION : ALERT)},
        // A name on the spot would hide the gap or the crossing that it is about.
        where: isNamed ? 'beside' : 'either',
      });
    });
  }, [analysis, findingId, selectedId, isBusy, formatMessage]);

  return useMemo(
    () => (shape ? [roomForHandles(shape, map), ...failures] : failures),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- knobs move when the camera does
    [shape, map, failures, camera],
  );
}
