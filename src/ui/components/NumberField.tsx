import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';

import type {FieldName} from '../../core/plan/fieldRules';
import type {Quantity} from '../../core/text/quantities';
import {readNumber} from '../../core/text/readNumber';
import {takesOtherUnits} from '../../core/text/typedUnits';
import {useFormatter} from '../hooks/useFormatter';
import {useLiveField, type LiveFieldProps} from '../hooks/useLiveField';
import {Input} from './Input';

type Props = {
  label: string;
  /** Sets the unit. `value` and `onChange` are always metric. */
  quantity: Quantity;
  rule?: FieldName;
  hint?: string;
  placeholder?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
  testID?: string;
} & (
  | ({optional?: false} & LiveFieldProps<number>)
  | ({optional: true} & LiveFieldProps<number | null>)
);

export function NumberField(props: Props): ReactElement {
  const {label, quantity, rule, optional} = props;
  const format = useFormatter();
  const [wantsLetters, setWantsLetters] = useState(false);
  const input = useLiveField(
    {...(props as LiveFieldProps<number | null>), label},
    value =>
      value === null
        ? ''
        : format.editable(quantity, value, rule === 'minWidthM'),
    text =>
      optional && !text.trim()
        ? {value: null}
        : readNumber(format, text, quantity, rule),
  );
  return (
    <Input
      {...input}
      label={label}
      unit={format.unit(quantity)}
      onUnitPress={
        takesOtherUnits(quantity)
          ? () => setWantsLetters(!wantsLetters)
          : undefined
      }
      hint={props.hint}
      placeholder={props.placeholder}
      autoFocus={props.autoFocus}
      onSubmitEditing={props.onSubmit}
      testID={props.testID}
      keyboardType={
        wantsLetters ? LETTERS : (KEYPADS[quantity] ?? 'decimal-pad')
      }
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}

/** A keypad has no way to type `72 in` or `5'8"`. */
const LETTERS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

const KEYPADS: Partial<
  Record<Quantity, 'number-pad' | 'numbers-and-punctuation' | 'numeric'>
> = {
  people: 'number-pad',
  // An angle may need a minus sign.
  angle: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};
