import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {MIN_GAP_M} from '../../core/analysis/paths/gaps';
import {findGap, refOf, type Gap} from '../../core/editing/gap';
import {gapWords} from '../../core/editing/gapCut';
import {changeGap, closeGap} from '../../core/editing/resizeGap';
import {PlanProblem} from '../../core/plan/problem';
import type {Plan} from '../../core/plan/records';
import {Button} from '../components/Button';
import {Notice} from '../components/Notice';
import {NumberField} from '../components/NumberField';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import type {EditStep} from '../state/projectStore';
import {SheetFrame, type SheetProps} from './SheetFrame';

const m = defineMessages({
  hint: {
    id: 'gap.hint',
    defaultMessage: 'Drag the ring to move it, or a dot to widen it.',
  },
  tooNarrow: {
    id: 'gap.tooNarrow',
    defaultMessage: 'An opening under {width} counts as closed.',
  },
  close: {id: 'gap.close', defaultMessage: 'Close the gap'},
});

export function GapSheet({record, frame}: SheetProps<Gap>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const edit = useProject(state => state.edit);
  const ref = refOf(record);
  const {widthM} = (frame.preview && findGap(frame.preview, ref)) ?? record;
  const gapIn = (plan: Plan): Gap => findGap(plan, ref)!;

  function resize(metres: number, step: EditStep): PlanProblem | null {
    try {
      return edit(plan => changeGap(plan, gapIn(plan), {widthM: metres}), step);
    } catch (error) {
      if (error instanceof PlanProblem) return error;
      throw error;
    }
  }

  function close(): void {
    frame.onClose();
    edit(plan => closeGap(plan, gapIn(plan)));
  }

  const lead = (
    <>
      <NumberField
        label={formatMessage(gapWords.label)}
        quantity="length"
        rule="widthM"
        hint={formatMessage(m.hint)}
        value={widthM}
        onChange={resize}
      />
      {widthM < MIN_GAP_M && (
        <Notice
          tone="warning"
          message={formatMessage(m.tooNarrow, {width: format.width(MIN_GAP_M)})}
        />
      )}
    </>
  );
  const actions = (
    <Button
      variant="outlined"
      icon="fence"
      label={formatMessage(m.close)}
      onPress={close}
    />
  );
  return (
    <SheetFrame
      frame={{...frame, shapeFields: null, actions}}
      lead={lead}
      restingHeight={280}
    />
  );
}
