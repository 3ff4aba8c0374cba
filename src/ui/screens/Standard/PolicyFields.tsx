import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Standard, ZonePolicy, ZoneType} from '../../../core/plan/records';
import {zoneTypeWords} from '../../../core/text/words';
import {Notice} from '../../components/Notice';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import type {ChangeOf} from '../../hooks/useProjectStandard';
import {space} from '../../theme';
import {DENSITIES, DensityFields} from './DensityFields';

const m = defineMessages({
  none: {id: 'standard.noPolicy', defaultMessage: 'Uses the densities above'},
  notes: {id: 'standard.notes', defaultMessage: 'Notes'},
  looser: {
    id: 'standard.looserPolicy',
    defaultMessage: 'This policy allows a denser crowd than the standard does.',
  },
});

type Props = {
  type: ZoneType;
  standard: Standard;
  onChange: ChangeOf<ZonePolicy[]>;
};

export function PolicyFields({type, standard, onChange}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {policies, safeDensity, maxDensity} = standard;
  const policy = policies.find(other => other.type === type);

  const change: ChangeOf<Partial<ZonePolicy>> = (changes, step) =>
    onChange(
      policies.map(p => (p === policy ? {...p, ...changes} : p)),
      step,
    );

  return (
    <View testID={`policy.${type}`}>
      <SwitchRow
        label={formatMessage(zoneTypeWords[type])}
        note={policy ? undefined : formatMessage(m.none)}
        value={Boolean(policy)}
        onChange={isOn =>
          onChange(
            isOn
              ? [...policies, {type, safeDensity, maxDensity, notes: ''}]
              : policies.filter(other => other !== policy),
          )
        }
      />
      {policy && (
        <View style={styles.fields}>
          <DensityFields densities={policy} onChange={change} />
          {DENSITIES.some(key => policy[key] > standard[key]) && (
            <Notice tone="warning" message={formatMessage(m.looser)} />
          )}
          <TextField
            label={formatMessage(m.notes)}
            value={policy.notes}
            onChange={(notes, step) => change({notes}, step)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: space.m, paddingHorizontal: space.page, paddingBottom: space.l},
});
