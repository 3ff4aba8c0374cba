import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {TextInputProps} from 'react-native';

import {checkField, type FieldName} from '../../core/plan/fieldRules';
import {describeProblem} from '../../core/plan/problem';
import {useLiveField, type LiveFieldProps} from '../hooks/useLiveField';
import {Input} from './Input';

type Props = LiveFieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    label: string;
    rule?: FieldName;
    /** A further rule: gives the message for text that breaks it. */
    check?: (text: string) => string | null;
    hint?: string;
  };

export function TextField({
  value,
  onChange,
  onValidity,
  rule,
  check,
  ...props
}: Props): ReactElement {
  const intl = useIntl();
  const input = useLiveField<string>(
    {label: props.label, value, onChange, onValidity},
    String,
    typed => {
      const text = typed.trim();
      const problem = rule && checkField(rule, text);
      const error = problem ? describeProblem(intl, problem) : check?.(text);
      return error ? {error} : {value: text};
    },
  );
  return <Input {...props} {...input} />;
}
