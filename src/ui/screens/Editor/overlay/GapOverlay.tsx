import type {ReactElement} from 'react';

import {handlesOfGap} from '../../../../core/editing/dragGap';
import type {Gap} from '../../../../core/editing/gap';
import {centreOf} from '../../../../core/editing/objects';
import {
  dot,
  heading,
  leftOf,
  minus,
  step,
} from '../../../../core/geometry/vectors';
import {useFormatter} from '../../../hooks/useFormatter';
import {ShapeLayer} from '../../../map/drawing/ShapeLayer';
import type {MapShape} from '../../../map/types';
import {useViewport} from '../../../map/ViewportContext';
import {colours} from '../../../theme';
import {Knob} from './Knob';
import {Pin} from './Pin';
import {Tag} from './Tag';

/** In pixels: beside the barrier, and clear of a thumb. */
const WIDTH_OFFSET = 52;

/** The selected gap: its width, a ring that moves it, and a handle for each side. */
export function GapOverlay({gap}: {gap: Gap}): ReactElement {
  const format = useFormatter();
  const {toScreen, metresPerPixel} = useViewport();
  const handles = handlesOfGap(gap, metresPerPixel);
  const [middle, first, last] = handles.map(({at}) => toScreen(at));
  const across = leftOf(heading(first!, last!));
  // Outside the fence, where the zone's label is not.
  const inwards = dot(across, minus(toScreen(centreOf(gap.barrier)), middle!));
  const tagAt = step(
    middle!,
    across,
    inwards > 0 ? -WIDTH_OFFSET : WIDTH_OFFSET,
  );
  const opening: MapShape = {
    key: 'gap',
    kind: 'line',
    points: gap.line,
    stroke: `${colours.snap}99`,
    strokeWidth: 8,
  };
  return (
    <>
      <ShapeLayer shapes={[opening]} />
      {handles.map(({kind, at}, i) => (
        <Pin key={i} at={toScreen(at)}>
          <Knob kind={kind === 'move' ? 'spot' : 'corner'} />
        </Pin>
      ))}
      <Pin at={tagAt}>
        <Tag text={format.width(gap.widthM)} testID="editor.gapWidth" />
      </Pin>
    </>
  );
}
