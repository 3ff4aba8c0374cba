import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {OBJECT_LISTS} from '../../../../core/plan/records';
import {Notice} from '../../../components/Notice';
import {useProject} from '../../../contexts/ProjectContext';
import {radius, shadow} from '../../../theme';

const m = defineMessages({
  advice: {
    id: 'editor.firstStep',
    defaultMessage:
      'Move the map to your site, then pick a tool and draw its first zone.',
  },
});

/** What to do on a plan that has never had anything in it. */
export function FirstStep(): ReactElement | null {
  const {formatMessage} = useIntl();
  const isNew = useProject(
    ({plan, canUndo}) =>
      !canUndo && OBJECT_LISTS.every(list => plan[list].length === 0),
  );
  return isNew ? (
    <View style={styles.card}>
      <Notice message={formatMessage(m.advice)} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  card: {pointerEvents: 'none', borderRadius: radius.field, ...shadow},
});
