import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {DETAILS} from '../../../core/text/projectDetails';
import {ListRow} from '../../components/ListRow';
import {useProject} from '../../contexts/ProjectContext';
import {DetailsSheet, titleBlockWords} from './DetailsSheet';

const m = defineMessages({
  invite: {
    id: 'details.invite',
    defaultMessage: 'Add the venue, dates, organiser, author and notes',
  },
});

/** What will head the documents, and the way to change it. */
export function DetailsRow(): ReactElement {
  const {formatMessage} = useIntl();
  const project = useProject(state => state.plan.project);
  const [isEditing, setIsEditing] = useState(false);
  const typed = DETAILS.flatMap(key => (key !== 'notes' && project[key]) || []);
  return (
    <>
      <ListRow
        testID="export.details"
        icon="edit"
        title={formatMessage(titleBlockWords.title)}
        subtitle={typed.join(' · ') || formatMessage(m.invite)}
        onPress={() => setIsEditing(true)}
      />
      <DetailsSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
