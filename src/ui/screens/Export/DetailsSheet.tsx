import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {LIMITS} from '../../../core/plan/fieldRules';
import {DETAILS, detailWords} from '../../../core/text/projectDetails';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useProject} from '../../contexts/ProjectContext';

export const titleBlockWords = defineMessages({
  title: {id: 'details.title', defaultMessage: 'Event details'},
  edit: {id: 'details.edit', defaultMessage: 'Edit event details'},
});

const m = defineMessages({
  purpose: {
    id: 'details.purpose',
    defaultMessage: 'All optional. They head every document.',
  },
  done: {id: 'details.done', defaultMessage: 'Done'},
});

const ONE_LINE = {maxLength: LIMITS.nameLength} as const;
const NOTES = {
  rule: 'notes',
  multiline: true,
  numberOfLines: 3,
  returnKeyType: 'default',
} as const;

type Props = {visible: boolean; onClose: () => void};

/** The documents' title block. Each field saves as it is typed. */
export function DetailsSheet({visible, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const project = useProject(state => state.plan.project);
  const edit = useProject(state => state.edit);
  return (
    <Sheet
      visible={visible}
      title={formatMessage(titleBlockWords.title)}
      testID="details.sheet"
      onClose={onClose}
      dock={<Button label={formatMessage(m.done)} onPress={onClose} />}>
      <Text variant="note">{formatMessage(m.purpose)}</Text>
      {DETAILS.map(key => (
        <TextField
          key={key}
          label={formatMessage(detailWords[key])}
          value={project[key] ?? ''}
          onChange={(text, step) =>
            edit(
              plan => ({
                ...plan,
                project: {...plan.project, [key]: text || undefined},
              }),
              step,
            )
          }
          {...(key === 'notes' ? NOTES : ONE_LINE)}
        />
      ))}
    </Sheet>
  );
}
