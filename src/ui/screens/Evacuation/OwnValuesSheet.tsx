import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {
  describeValue,
  STANDARD_VALUES,
} from '../../../core/checks/standardValues';
import type {Standard} from '../../../core/plan/records';
import {checkStandard} from '../../../core/plan/validate';
import {standardName} from '../../../core/text/standardName';
import {Button} from '../../components/Button';
import {FigureRow} from '../../components/FigureRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';

const m = defineMessages({
  title: {
    id: 'ownValues.title',
    defaultMessage: 'Keep this project’s own values?',
  },
  replace: {
    id: 'ownValues.replace',
    defaultMessage: 'Replace this project’s own values?',
  },
  differ: {id: 'ownValues.differ', defaultMessage: 'Its own'},
  text: {
    id: 'ownValues.text',
    defaultMessage: 'These differ from “{name}”.',
  },
  theirs: {id: 'ownValues.theirs', defaultMessage: 'Standard: {value}'},
  policies: {id: 'standard.policies', defaultMessage: 'Zone policies'},
  keep: {id: 'ownValues.keep', defaultMessage: 'Keep them'},
  drop: {id: 'ownValues.drop', defaultMessage: 'Use the standard’s values'},
});

type Props = {
  picked: Standard;
  own: Partial<Standard>;
  /** Of a shared standard. Any other is a whole standard, and keeping it all would only rename it. */
  isCopy: boolean;
  onChoose: (standard: Standard) => void;
  onClose: () => void;
};

/** Asks before another standard replaces what was typed for this project. */
export function OwnValuesSheet({
  picked,
  own,
  isCopy,
  onChoose,
  onClose,
}: Props): ReactElement {
  const format = useFormatter();
  const {intl} = format;
  const {formatMessage} = intl;
  const kept = {...picked, ...own};
  // An own safe density may be above the other standard's maximum.
  const canKeep = isCopy && !checkStandard(kept);
  return (
    <Sheet
      title={formatMessage(canKeep ? m.title : m.replace)}
      onClose={onClose}
      dock={
        <>
          {canKeep && (
            <Button
              label={formatMessage(m.keep)}
              onPress={() => onChoose(kept)}
            />
          )}
          <Button
            variant={canKeep ? 'outlined' : 'filled'}
            label={formatMessage(m.drop)}
            onPress={() => onChoose(picked)}
          />
        </>
      }>
      <Text>{formatMessage(m.text, {name: standardName(intl, picked)})}</Text>
      {STANDARD_VALUES.filter(({key}) => key in own).map(value => (
        <FigureRow
          key={value.key}
          label={formatMessage(value.label)}
          value={describeValue(format, kept, value)}
          note={formatMessage(m.theirs, {
            value: describeValue(format, picked, value),
          })}
        />
      ))}
      {own.policies && (
        <FigureRow
          label={formatMessage(m.policies)}
          value={formatMessage(m.differ)}
        />
      )}
    </Sheet>
  );
}
