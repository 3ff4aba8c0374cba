import type {ReactElement, ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';

import {checkField, type FieldName} from '../../core/plan/fieldRules';
import {describeProblem} from '../../core/plan/problem';
import {actionWords, terms} from '../../core/text/words';
import {Button} from './Button';
import {Input} from './Input';
import {Sheet} from './Sheet';

type Props = {
  visible?: boolean;
  title: string;
  label?: string;
  initialName?: string;
  submitLabel?: string;
  rule?: FieldName;
  /** Anything else to choose, under the name. */
  children?: ReactNode;
  /** The caller closes the sheet. If this throws, it says why and stays. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
};

/** Asks for one name. */
export function NameSheet({
  visible = true,
  ...props
}: Props): ReactElement | null {
  return visible ? <NameForm {...props} /> : null;
}

function NameForm({
  title,
  label,
  initialName = '',
  submitLabel,
  rule = 'name',
  children,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const intl = useIntl();
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {name: initialName},
  });
  const {field, fieldState} = useController({
    control,
    name: 'name',
    rules: {
      validate: name => {
        const problem = checkField(rule, name.trim());
        return problem ? describeProblem(intl, problem) : true;
      },
    },
  });

  const submit = handleSubmit(async ({name}) => {
    try {
      await onSubmit(name.trim());
    } catch (error) {
      setError('name', {message: describeProblem(intl, error)});
    }
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      holdOpen={fieldState.isDirty}
      dock={
        <Button
          label={submitLabel ?? intl.formatMessage(actionWords.save)}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }>
      <Input
        label={label ?? intl.formatMessage(terms.name)}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => formState.isSubmitting || submit()}
        autoFocus
        selectTextOnFocus
      />
      {children}
    </Sheet>
  );
}
