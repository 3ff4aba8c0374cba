import {useState, type ReactElement} from 'react';

import {Anchored} from '../drawing/Anchored';
import type {Label, PlanMapProps} from '../types';
import {useMapMoving, useViewport} from '../ViewportContext';
import {LabelLayer} from './LabelLayer';

/** So few are placed afresh on each frame of a zoom; more are scaled in steps. */
const FEW_LABELS = 30;

type Props = Pick<PlanMapProps, 'buttonsOver'> & {labels: Label[]};

/** The labels slide with the map, and are fitted to the screen once it rests. */
export function PlanLabelLayer({labels, buttonsOver}: Props): ReactElement {
  const view = useViewport();
  const moving = useMapMoving();
  const [rested, setRested] = useState(view);
  if (!moving && rested !== view) setRested(view);
  return (
    <Anchored stretch={labels.length > FEW_LABELS}>
      <LabelLayer labels={labels} screen={rested} buttonsOver={buttonsOver} />
    </Anchored>
  );
}
