import {memo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {isVehicleGate} from '../../core/objects/exit';
import {setLinks} from '../../core/plan/exitLinks';
import type {Exit, ObjectRef} from '../../core/plan/records';
import {objectName} from '../../core/text/objectName';
import {objectListWords} from '../../core/text/words';
import {Button} from '../components/Button';
import {Section} from '../components/Section';
import {ShortList} from '../components/ShortList';
import {SwitchRow} from '../components/SwitchRow';
import {useProject} from '../contexts/ProjectContext';

const linkAll = defineMessages({
  zones: {id: 'links.allZones', defaultMessage: 'Link all zones'},
  exits: {id: 'links.allExits', defaultMessage: 'Link all exits'},
});

const noneYet = defineMessages({
  zones: {
    id: 'links.noZones',
    defaultMessage: 'Draw a zone, then link it here.',
  },
  exits: {
    id: 'links.noExits',
    defaultMessage: 'Place an exit with the Exit tool.',
  },
});

/** `list` is what is listed: an exit's zones, or a zone's exits. */
type Props = {list: 'zones' | 'exits'; ownerId: string};

function linkedIds(exits: Exit[], {list, ownerId}: Props): Set<string> {
  return new Set(
    list === 'zones'
      ? exits.find(({id}) => id === ownerId)?.zoneIds
      : exits
          .filter(exit => exit.zoneIds.includes(ownerId))
          .map(exit => exit.id),
  );
}

type RowProps = {
  target: ObjectRef;
  value: boolean;
  onChange: (isLinked: boolean) => void;
};

function LinkRow({target, ...link}: RowProps): ReactElement {
  const intl = useIntl();
  const name = useProject(({plan}) => objectName(intl, plan, target));
  return <SwitchRow checkbox label={name} {...link} />;
}

export const Links = memo(function Links(props: Props): ReactElement {
  const {list, ownerId} = props;
  const intl = useIntl();
  const exits = useProject(({plan}) => plan.exits);
  const listed = useProject(({plan}) => plan[list]);
  const edit = useProject(state => state.edit);
  const linked = linkedIds(exits, props);
  // Those linked on opening come first; a row does not jump when it is ticked.
  const [first] = useState(linked);
  const ids = (
    list === 'exits' ? exits.filter(exit => !isVehicleGate(exit)) : listed
  ).map(({id}) => id);

  function link(others: string[], isLinked: boolean): void {
    edit(current =>
      list === 'zones'
        ? setLinks(current, [ownerId], others, isLinked)
        : setLinks(current, others, [ownerId], isLinked),
    );
  }

  return (
    <Section
      flush
      title={intl.formatMessage(objectListWords[list])}
      note={ids.length === 0 ? intl.formatMessage(noneYet[list]) : undefined}
      trailing={
        ids.length > 0 && (
          <Button
            variant="text"
            icon="done-all"
            label={intl.formatMessage(linkAll[list])}
            disabled={ids.every(id => linked.has(id))}
            onPress={() => link(ids, true)}
          />
        )
      }>
      <ShortList
        first={6}
        items={[
          ...ids.filter(id => first.has(id)),
          ...ids.filter(id => !first.has(id)),
        ]}>
        {id => (
          <LinkRow
            key={id}
            target={{list, id}}
            value={linked.has(id)}
            onChange={isLinked => link([id], isLinked)}
          />
        )}
      </ShortList>
    </Section>
  );
});
