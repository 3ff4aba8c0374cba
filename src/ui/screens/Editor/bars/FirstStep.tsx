import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {isVehicleGate} from '../../../../core/objects/exit';
import {OBJECT_LISTS} from '../../../../core/plan/records';
import {Notice} from '../../../components/Notice';
import {useProject} from '../../../contexts/ProjectContext';
import type {ProjectState} from '../../../state/projectStore';
import {radius, shadow} from '../../../theme';

const m = defineMessages({
  zone: {
    id: 'editor.firstStep',
    defaultMessage:
      'Move the map to your site, then pick a tool and draw its first zone.',
  },
  exit: {
    id: 'editor.firstExit',
    defaultMessage: 'Next, pick Exit and tap where people leave the site.',
  },
  people: {
    id: 'editor.firstPeople',
    defaultMessage: 'Next, tap a zone and enter its population.',
  },
});

function nextStep({plan, canUndo}: ProjectState): keyof typeof m | null {
  if (plan.zones.length === 0) {
    const isEmpty = OBJECT_LISTS.every(list => plan[list].length === 0);
    return isEmpty && !canUndo ? 'zone' : null;
  }
  if (plan.zones.every(({population}) => population === 0)) return 'people';
  return plan.exits.every(isVehicleGate) ? 'exit' : null;
}

/** Leads a new plan as far as its first clearance time. */
export function FirstStep(): ReactElement | null {
  const {formatMessage} = useIntl();
  const step = useProject(nextStep);
  return (
    step && (
      <View style={styles.card}>
        <Notice message={formatMessage(m[step])} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  card: {pointerEvents: 'none', borderRadius: radius.field, ...shadow},
});
