import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {Lists} from '../../../core/formats/importing/addShapes';
import {OBJECT_LISTS} from '../../../core/plan/records';
import {objectListWords} from '../../../core/text/words';
import {FigureRow} from '../../components/FigureRow';
import {Section} from '../../components/Section';

const m = defineMessages({
  title: {id: 'import.comingIn', defaultMessage: 'Will come in'},
});

type Props = {lists: Lists; children?: ReactNode};

export function ObjectCounts({lists, children}: Props): ReactElement {
  const intl = useIntl();
  return (
    <Section title={intl.formatMessage(m.title)}>
      {OBJECT_LISTS.filter(list => lists[list].length > 0).map(list => (
        <FigureRow
          key={list}
          testID={`import.${list}`}
          label={intl.formatMessage(objectListWords[list])}
          value={intl.formatNumber(lists[list].length)}
        />
      ))}
      {children}
    </Section>
  );
}
