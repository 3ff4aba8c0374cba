import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {ExitFigures} from '../../../core/analysis/results';
import {isVehicleGate, type Exit} from '../../../core/objects/exit';
import {objectName, objectNames} from '../../../core/text/objectName';
import {exitStateWords, objectListWords} from '../../../core/text/words';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {ShortList} from '../../components/ShortList';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useShowOnMap} from '../../hooks/useShowOnMap';

const m = defineMessages({
  none: {
    id: 'evacuation.noExits',
    defaultMessage: 'Place one on the map with the Exit tool.',
  },
  unlinked: {id: 'evacuation.unlinked', defaultMessage: 'No zones'},
  allZones: {id: 'evacuation.allZones', defaultMessage: 'All zones'},
  inGap: {
    id: 'evacuation.inGap',
    defaultMessage: 'Counts as {width}, the width of its gap',
  },
});

export function Exits({figures}: {figures?: ExitFigures[]}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();

  function describe(record: Exit): string {
    if (isVehicleGate(record)) return formatMessage(exitStateWords.vehicles);
    const {id, widthM, zoneIds} = record;
    const found = figures?.find(exit => exit.id === id);
    const width = format.width(found?.widthM ?? widthM);
    const servesAll =
      zoneIds.length > 3 && zoneIds.length === plan.zones.length;
    return [
      found &&
        found.state !== 'open' &&
        formatMessage(exitStateWords[found.state]),
      found?.state === 'open' &&
        width !== format.width(widthM) &&
        formatMessage(m.inGap, {width}),
      servesAll
        ? formatMessage(m.allZones)
        : objectNames(format.intl, plan, 'zones', zoneIds, 3) ||
          formatMessage(m.unlinked),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Section
      flush
      title={formatMessage(objectListWords.exits)}
      note={plan.exits.length === 0 ? formatMessage(m.none) : undefined}>
      <ShortList items={plan.exits} first={6}>
        {exit => {
          const select = {list: 'exits', id: exit.id} as const;
          return (
            <ListRow
              key={exit.id}
              compact
              testID="evacuation-exit"
              title={objectName(format.intl, plan, select)}
              subtitle={describe(exit)}
              trailing={
                <Text variant="strong">{format.width(exit.widthM)}</Text>
              }
              onPress={() => showOnMap({select})}
            />
          );
        }}
      </ShortList>
    </Section>
  );
}
