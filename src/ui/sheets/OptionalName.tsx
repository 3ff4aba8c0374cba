import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {objectName} from '../../core/text/objectName';
import type {ObjectRef} from '../../core/plan/records';
import {terms} from '../../core/text/words';
import {TextField} from '../components/TextField';
import {useProject} from '../contexts/ProjectContext';
import type {LiveFieldProps} from '../hooks/useLiveField';

type Props = LiveFieldProps<string | undefined> & {target: ObjectRef};

/** Left empty, the object is "Exit 1" and so on. */
export function OptionalName({target, value, onChange}: Props): ReactElement {
  const intl = useIntl();
  const shown = useProject(({plan}) => objectName(intl, plan, target));
  return (
    <TextField
      label={intl.formatMessage(terms.name)}
      rule="optionalName"
      placeholder={shown}
      value={value ?? ''}
      onChange={(name, step) => onChange(name || undefined, step)}
    />
  );
}
