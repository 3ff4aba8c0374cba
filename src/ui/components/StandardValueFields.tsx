import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {NumberValue, StandardValue} from '../../core/checks/check';
import {STANDARD_VALUES, sourceOfValue} from '../../core/checks/standardValues';
import type {Standard} from '../../core/plan/records';
import {useFormatter} from '../hooks/useFormatter';
import type {ChangeOf} from '../hooks/useProjectStandard';
import {space} from '../theme';
import {Choice} from './Choice';
import {ExitsNeededFields} from './ExitsNeededFields';
import {NumberField} from './NumberField';
import {Row} from './Row';
import {SwitchRow} from './SwitchRow';

const m = defineMessages({
  credited: {
    id: 'standard.credited',
    description:
      'This figure is given by the document that the standard follows',
    defaultMessage: 'From the source',
  },
  offers: {id: 'standard.offers', defaultMessage: 'Usual values'},
});

type Props = {
  group: StandardValue['group'];
  standard: Standard;
  onChange: ChangeOf<Partial<Standard>>;
  /** Marks the figures that the standard's document gives. */
  showsSources?: boolean;
};

type FieldProps = Omit<Props, 'group'> & {value: StandardValue};

/** A number with nothing to explain shares its line with another. */
const isShort = (value: StandardValue): boolean =>
  value.form === 'number' && !value.hint;

function Offers({
  value: {key, quantity, offers},
  standard,
  onChange,
}: FieldProps & {value: NumberValue}): ReactElement | null {
  const format = useFormatter();
  if (!offers) return null;
  return (
    <Choice
      label={format.intl.formatMessage(m.offers)}
      options={offers.map(offer => ({
        value: String(offer),
        label: format.limit(quantity, offer),
      }))}
      value={String(standard[key])}
      onChange={offer => onChange({[key]: Number(offer)})}
    />
  );
}

function ValueField(props: FieldProps): ReactElement {
  const {value, standard, onChange, showsSources} = props;
  const {formatMessage} = useFormatter().intl;
  const label = formatMessage(value.label);
  const isCredited =
    showsSources && sourceOfValue(standard, value) === 'document';
  const hint = [value.hint, isCredited && m.credited]
    .flatMap(message => (message ? formatMessage(message) : []))
    .join(' · ');
  const change: ChangeOf<unknown> = (next, step) =>
    onChange({[value.key]: next}, step);

  switch (value.form) {
    case 'switch':
      return (
        <View style={styles.flush}>
          <SwitchRow
            label={label}
            note={hint}
            value={standard[value.key]}
            onChange={change}
          />
        </View>
      );
    case 'table':
      return (
        <ExitsNeededFields
          label={label}
          note={hint}
          rows={standard[value.key]}
          onChange={change}
        />
      );
    case 'number': {
      const {key, quantity, rule, none} = value;
      const field = {label, hint, quantity, rule, onChange: change};
      return (
        <>
          {none ? (
            <NumberField
              {...field}
              optional
              placeholder={formatMessage(none)}
              value={standard[key]}
            />
          ) : (
            <NumberField {...field} value={standard[key]!} />
          )}
          <Offers {...props} value={value} />
        </>
      );
    }
  }
}

/** The values that the checks ask of a standard, one group of them. */
export function StandardValueFields({group, ...props}: Props): ReactElement {
  const values = STANDARD_VALUES.filter(value => value.group === group);
  const fieldOf = (value: StandardValue): ReactElement => (
    <ValueField key={value.key} value={value} {...props} />
  );
  const short = values.filter(isShort);
  return (
    <>
      {short.length > 0 && <Row minWidth={160}>{short.map(fieldOf)}</Row>}
      {values.filter(value => !isShort(value)).map(fieldOf)}
    </>
  );
}

const styles = StyleSheet.create({flush: {marginHorizontal: -space.page}});
