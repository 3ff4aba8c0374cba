import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';

import {describeProblem, type PlanProblem} from '../../../core/plan/problem';
import {actionWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {Input} from '../../components/Input';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {usePreferences} from '../../contexts/PreferencesContext';

const m = defineMessages({
  none: {id: 'settings.noAddress', defaultMessage: 'Not set'},
  address: {id: 'settings.address', defaultMessage: 'Address'},
  hint: {
    id: 'settings.addressHint',
    defaultMessage: 'Leave it empty to go back to the default.',
  },
});

type Props = {
  title: string;
  preference: 'tileUrl' | 'satelliteTileUrl' | 'searchUrl';
  usual: string;
  check: (address: string) => PlanProblem | null;
};

/** Saved by a button, so that the map never calls a half-typed address. */
export function AddressRow({
  title,
  preference,
  usual,
  check,
}: Props): ReactElement {
  const intl = useIntl();
  const {[preference]: saved, set} = usePreferences(all => all);
  const [isOpen, setIsOpen] = useState(false);
  const {control, handleSubmit, reset} = useForm({
    defaultValues: {address: saved},
  });
  const {field, fieldState} = useController({
    control,
    name: 'address',
    rules: {
      validate: typed => {
        const problem = typed.trim() ? check(typed.trim()) : null;
        return problem ? describeProblem(intl, problem) : true;
      },
    },
  });

  const submit = handleSubmit(({address}) => {
    set({[preference]: address.trim() || usual});
    setIsOpen(false);
  });

  return (
    <>
      <ListRow
        compact
        icon="edit"
        title={title}
        subtitle={saved || intl.formatMessage(m.none)}
        onPress={() => {
          reset({address: saved});
          setIsOpen(true);
        }}
      />
      <Sheet
        visible={isOpen}
        title={title}
        holdOpen={fieldState.isDirty}
        onClose={() => setIsOpen(false)}
        dock={
          <Button
            label={intl.formatMessage(actionWords.save)}
            onPress={submit}
          />
        }>
        <Input
          label={intl.formatMessage(m.address)}
          hint={intl.formatMessage(m.hint)}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={() => submit()}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Sheet>
    </>
  );
}
