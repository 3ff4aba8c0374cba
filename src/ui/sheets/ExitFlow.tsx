import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {STEPS_FLOW_RATE, type Exit} from '../../core/objects/exit';
import {FIELD_LABELS} from '../../core/plan/fieldLabels';
import {Choice} from '../components/Choice';
import {NumberField} from '../components/NumberField';
import {Section} from '../components/Section';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';

const m = defineMessages({
  ground: {id: 'exit.ground', defaultMessage: 'Ground at the exit'},
  level: {
    id: 'exit.ground.level',
    description: 'Flat ground at an exit, as against steps',
    defaultMessage: 'Level',
  },
  steps: {id: 'exit.ground.steps', defaultMessage: 'Steps'},
  standard: {
    id: 'exit.flowRate.standard',
    defaultMessage: 'Left empty, it is the standard’s.',
  },
  faster: {
    id: 'exit.flowRate.faster',
    defaultMessage: 'This is above the standard’s flow rate.',
  },
});

/** An exit's own flow rate: the standard's on level ground, less on steps, or any that is typed. */
export function ExitFlow({exit}: {exit: Exit}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {value, onChange} = useRecordEdit('exits', exit)('flowRatePpmPerM');
  const level = useProject(({plan}) => plan.standard.flowRatePpmPerM);
  // Steps are never quicker than level ground, however slow the standard.
  const steps = Math.min(STEPS_FLOW_RATE, level);
  const other = value === steps ? 'steps' : 'typed';
  return (
    <Section>
      <Choice
        label={formatMessage(m.ground)}
        options={[
          {value: 'level', label: formatMessage(m.level)},
          {value: 'steps', label: formatMessage(m.steps)},
        ]}
        value={value === undefined ? 'level' : other}
        onChange={ground => onChange(ground === 'steps' ? steps : undefined)}
      />
      <NumberField
        optional
        label={formatMessage(FIELD_LABELS.flowRatePpmPerM)}
        quantity="flowRate"
        rule="flowRatePpmPerM"
        placeholder={format.editable('flowRate', level)}
        hint={formatMessage((value ?? level) > level ? m.faster : m.standard)}
        value={value ?? null}
        onChange={(rate, step) => onChange(rate ?? undefined, step)}
      />
    </Section>
  );
}
