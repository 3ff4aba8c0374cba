import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {followedZone, setFollowing, zoneUnder} from '../../core/editing/fence';
import {findGap} from '../../core/editing/gap';
import type {Barrier} from '../../core/plan/records';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {Section} from '../components/Section';
import {SwitchRow} from '../components/SwitchRow';
import {useProject} from '../contexts/ProjectContext';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {GapSheet} from './GapSheet';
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
  follows: {id: 'barrier.follows', defaultMessage: 'Follows {zone}'},
  following: {
    id: 'barrier.following',
    defaultMessage:
      'Change the zone, and this goes with it. Switch off to shape it by itself.',
  },
  detached: {
    id: 'barrier.detached',
    defaultMessage: 'It stays here when the zone changes.',
  },
});

/** Shown for as long as the barrier lies on a zone's outline. */
function Following({fence}: {fence: Barrier}): ReactElement | null {
  const {formatMessage} = useIntl();
  const edit = useProject(state => state.edit);
  const zone = useProject(({plan}) => zoneUnder(plan, fence));
  const isOn = useProject(({plan}) => !!followedZone(plan, fence));
  if (!zone) return null;
  return (
    <SwitchRow
      label={formatMessage(m.follows, {zone: zone.name})}
      note={formatMessage(isOn ? m.following : m.detached)}
      value={isOn}
      onChange={value => edit(plan => setFollowing(plan, fence, value))}
    />
  );
}

export function BarrierSheet({
  record,
  frame,
}: SheetProps<Barrier>): ReactElement {
  const {formatMessage} = useIntl();
  const bind = useRecordEdit('barriers', record);
  const gap = useProject(({plan}) => findGap(plan, frame.target));
  if (gap) return <GapSheet key={gap.id} record={gap} frame={frame} />;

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
    <SheetFrame
      frame={frame}
      lead={lead}
      fields={<Following fence={record} />}
      restingHeight={380}>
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
