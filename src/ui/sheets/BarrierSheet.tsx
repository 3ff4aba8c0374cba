import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {Barrier} from '../../core/plan/records';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {Section} from '../components/Section';
import {SwitchRow} from '../components/SwitchRow';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {LineLength} from './LineLength';
import {OptionalName} from './OptionalName';
import {SheetFrame, type SheetProps} from './SheetFrame';

const m = defineMessages({
  height: {id: 'barrier.height', defaultMessage: 'Height'},
  thickness: {id: 'barrier.thickness', defaultMessage: 'Thickness'},
  blocksFlow: {id: 'barrier.blocksFlow', defaultMessage: 'Blocks flow'},
  blocks: {id: 'barrier.blocks', defaultMessage: 'People must walk round it.'},
  crossable: {
    id: 'barrier.crossable',
    defaultMessage: 'People can cross it. It still takes up ground.',
  },
});

export function BarrierSheet({
  record,
  frame,
}: SheetProps<Barrier>): ReactElement {
  const {formatMessage} = useIntl();
  const bind = useRecordEdit('barriers', record);
  const lead = (
    <>
      <Row minWidth={130}>
        <NumberField
          {...bind('heightM')}
          label={formatMessage(m.height)}
          quantity="length"
          rule="heightM"
        />
        <NumberField
          {...bind('thicknessM')}
          label={formatMessage(m.thickness)}
          quantity="length"
          rule="thicknessM"
        />
      </Row>
      <LineLength line={record} list="barriers" preview={frame.preview} />
    </>
  );
  return (
    <SheetFrame frame={frame} lead={lead} restingHeight={350}>
      <SwitchRow
        {...bind('blocksFlow')}
        label={formatMessage(m.blocksFlow)}
        note={formatMessage(record.blocksFlow ? m.blocks : m.crossable)}
      />
      <Section>
        <OptionalName {...bind('name')} target={frame.target} />
      </Section>
    </SheetFrame>
  );
}
