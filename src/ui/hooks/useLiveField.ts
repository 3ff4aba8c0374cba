import {useEffect, useRef} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';

import {newId} from '../../core/plan/create';
import {describeProblem, type PlanProblem} from '../../core/plan/problem';

export type Reading<Value> = {value: Value} | {error: string};

export type LiveFieldProps<Value> = {
  value: Value;
  /**
   * Called as the user types. Pass `{mergeKey}` on to `edit`, so that what is
   * typed is one undo step, and return its refusal to show it at the field.
   */
  onChange: (
    value: Value,
    step: {mergeKey: string},
  ) => PlanProblem | null | void;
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
 */
export function useLiveField<Value>(
  {value, onChange, onValidity}: LiveFieldProps<Value>,
  show: (value: Value) => string,
  read: (text: string) => Reading<Value>,
): InputProps {
  const intl = useIntl();
  const shown = show(value);
  const lastShown = useRef(shown);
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

  function save(next: Value): string | null {
    const step = typing.current!;
    if (next === step.saved) return null;
    const problem = onChange(next, {mergeKey: step.mergeKey});
    if (problem) return describeProblem(intl, problem);
    step.saved = next;
    hasJustSaved.current = true;
    return null;
  }

  function onChangeText(text: string): void {
    typing.current ??= {before: value, saved: value, mergeKey: newId()};
    const {before} = typing.current;
    // The text that was shown stands for the exact value, not its rounding.
    const reading =
      text && text === show(before) ? {value: before} : read(text);
    refusal.current = 'error' in reading ? reading.error : save(reading.value);
    if (refusal.current) save(before);
    onValidity?.(!refusal.current);
    field.onChange(text);
  }

  function onBlur(): void {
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
