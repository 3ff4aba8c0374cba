import {useEffect, useEffectEvent, useRef} from 'react';
import {useController, useForm} from 'react-hook-form';
import {defineMessages} from 'react-intl';

import {newId} from '../../core/plan/create';
import {describeProblem, type PlanProblem} from '../../core/plan/problem';
import {hideNotice, showNotice} from '../components/notices';
import type {EditStep} from '../state/projectStore';
import {noteFormChange, useFormChanges} from './formChanges';
import {useFormatter} from './useFormatter';

const m = defineMessages({
  dropped: {
    id: 'field.dropped',
    description:
      'A sheet or a screen was left while one of its fields held refused text',
    defaultMessage: '“{label}” was not changed. {reason}',
  },
});

export type Reading<Value> = {value: Value} | {error: string};

export type LiveFieldProps<Value> = {
  value: Value;
  /**
   * Called as the user types. Pass `step` on to `edit`, so that what is
   * typed is one undo step, and return its refusal to show it at the field.
   */
  onChange: (value: Value, step: EditStep) => PlanProblem | null | void;
  /** For a field that feeds a button: whether its text is in order. */
  onValidity?: (isValid: boolean) => void;
};

type InputProps = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** "1," is on its way to "1,500", so its message waits for a pause. */
const MESSAGE_DELAY_MS = 600;

/**
 * A field that saves on every keystroke. While its text is refused, the value
 * from before the typing is put back, so that no half-typed number stays saved.
 * Text that only clashes with other fields is offered again as they change.
 */
export function useLiveField<Value>(
  {label, value, onChange, onValidity}: LiveFieldProps<Value> & {label: string},
  show: (value: Value) => string,
  read: (text: string) => Reading<Value>,
): InputProps {
  const format = useFormatter();
  const shown = show(value);
  const topic = `field.dropped.${label}`;
  const lastShown = useRef(shown);
  const isFocused = useRef(false);
  const hasJustSaved = useRef(false);
  const refusal = useRef<string | null>(null);
  const typing = useRef<{before: Value; saved: Value; mergeKey: string}>(null);
  const {control, reset} = useForm({
    defaultValues: {text: shown},
    mode: 'all',
    delayError: MESSAGE_DELAY_MS,
  });
  const {field, fieldState} = useController({
    control,
    name: 'text',
    rules: {validate: () => refusal.current ?? true},
  });

  // An undo, a drag or other units replace the text. The field's own save does
  // not, even if the value comes back changed, as an angle of -4 does as 356.
  useEffect(() => {
    const isOwn = hasJustSaved.current;
    hasJustSaved.current = false;
    if (shown === lastShown.current) return;
    lastShown.current = shown;
    if (isOwn) return;
    typing.current = null;
    refusal.current = null;
    reset({text: shown});
  });

  function save(next: Value, isTakenBack = false): string | null {
    const step = typing.current!;
    if (next === step.saved) return null;
    const problem = onChange(next, {mergeKey: step.mergeKey, isTakenBack});
    if (problem) return describeProblem(format, problem);
    step.saved = next;
    hasJustSaved.current = true;
    noteFormChange();
    return null;
  }

  function offer(text: string): void {
    const reading = read(text);
    refusal.current = 'error' in reading ? reading.error : save(reading.value);
    onValidity?.(!refusal.current);
  }

  function onChangeText(text: string): void {
    isFocused.current = true;
    hideNotice(topic);
    typing.current ??= {before: value, saved: value, mergeKey: newId()};
    offer(text);
    if (refusal.current) save(typing.current.before, true);
    field.onChange(text);
  }

  const offerAgain = useEffectEvent(() => {
    if (!refusal.current) return;
    offer(field.value);
    if (refusal.current) return;
    // Also drops a message that is still waiting for its pause.
    reset({text: field.value});
    if (!isFocused.current) typing.current = null;
  });
  // A field that is in order is not drawn again for another's keystroke.
  const formChanges = useFormChanges(count => refusal.current && count);
  useEffect(() => offerAgain(), [formChanges]);

  // Closing a sheet looks like saving it. A field that feeds a button saves nothing by itself.
  const sayIfDropped = useEffectEvent(() => {
    const reason = refusal.current;
    if (!reason || onValidity) return;
    const message = format.intl.formatMessage(m.dropped, {label, reason});
    showNotice({topic, message, tone: 'warning'});
  });
  useEffect(() => () => sayIfDropped(), []);

  function onBlur(): void {
    isFocused.current = false;
    field.onBlur();
    if (refusal.current) return;
    typing.current = null;
    // Shows how the text was read.
    reset({text: shown});
  }

  return {
    value: field.value,
    error: fieldState.error?.message,
    onChangeText,
    onBlur,
  };
}
