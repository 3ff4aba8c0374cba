import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {areaOfShape} from '../../core/objects/footprint';
import type {Structure} from '../../core/objects/structure';
import {findRecord} from '../../core/plan/edits';
import {FigureRow} from '../components/FigureRow';
import {Section} from '../components/Section';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {OptionalName} from './OptionalName';
import {SheetFrame, type SheetProps} from './SheetFrame';

const m = defineMessages({
  area: {id: 'structure.area', defaultMessage: 'Area'},
  effect: {
    id: 'structure.effect',
    description:
      'What a structure does to the plan. EMS: emergency medical services',
    defaultMessage:
      '{kind, select, stall {Holds nobody, blocks the way, and needs an EMS corridor near it.} building {Holds nobody, and blocks the way.} water {Holds nobody, and blocks the way.} other {The crowd walks round it. An EMS corridor may cross it.}}',
  },
});

export function StructureSheet({
  record,
  frame,
}: SheetProps<Structure>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const bind = useRecordEdit('structures', record);
  const {preview} = frame;
  const shape =
    (preview && findRecord(preview, 'structures', record.id)) ?? record;
  const lead = (
    <FigureRow
      testID="structure-area"
      label={formatMessage(m.area)}
      value={format.area(areaOfShape(shape))}
      note={formatMessage(m.effect, {kind: record.kind})}
    />
  );
  return (
    <SheetFrame frame={frame} lead={lead} restingHeight={400}>
      <Section>
        <OptionalName {...bind('name')} target={frame.target} />
      </Section>
    </SheetFrame>
  );
}
