import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {Analysis, ExitFigures} from '../../../core/analysis/results';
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
import {colours} from '../../theme';

const m = defineMessages({
  none: {
    id: 'evacuation.noExits',
    defaultMessage: 'Place one on the map with the Exit tool.',
  },
  about: {
    id: 'evacuation.exitsAbout',
    defaultMessage:
      'Who uses each when the crowd is directed, and the width that they need to be out by the target.',
  },
  unlinked: {id: 'evacuation.unlinked', defaultMessage: 'No zones'},
  allZones: {id: 'evacuation.allZones', defaultMessage: 'All zones'},
  usable: {id: 'evacuation.usableWidth', defaultMessage: '{width} usable'},
  needs: {
    id: 'evacuation.exitNeeds',
    defaultMessage:
      '{people, plural, one {# person needs} other {# people need}} {width}',
  },
  tooFar: {
    id: 'evacuation.exitTooFar',
    description: 'No width of exit would get them out by the target',
    defaultMessage:
      '{people, plural, one {# person} other {# people}}, some too far to be in time',
  },
  unused: {id: 'evacuation.exitUnused', defaultMessage: 'Nobody uses it'},
});

function ExitRow({
  exit,
  figures,
  isLate,
}: {
  exit: Exit;
  figures: ExitFigures | undefined;
  isLate: boolean;
}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();
  const select = {list: 'exits', id: exit.id} as const;
  const open = figures?.state === 'open' ? figures : undefined;

  const isTooNarrow = isLate && open && (open.neededWidthM ?? 0) > open.widthM;
  const quiet = figures && !open ? colours.quiet : undefined;

  function use({state, people, neededWidthM}: ExitFigures): string {
    if (state !== 'open') return formatMessage(exitStateWords[state]);
    if (people === 0) return formatMessage(m.unused);
    return formatMessage(neededWidthM === null ? m.tooFar : m.needs, {
      people,
      width: format.neededWidth(neededWidthM),
    });
  }
  const {zoneIds} = exit;
  const zones =
    zoneIds.length > 3 && zoneIds.length === plan.zones.length
      ? formatMessage(m.allZones)
      : objectNames(format.intl, plan, 'zones', zoneIds, 3) ||
        formatMessage(m.unlinked);
  const facts = [
    figures && use(figures),
    open?.narrowedBy &&
      formatMessage(m.usable, {
        width: format.width(open.widthM, open.neededWidthM),
      }),
  ];
  const lines = [
    facts.filter(Boolean).join(' · '),
    !isVehicleGate(exit) && zones,
  ];

  return (
    <ListRow
      compact
      testID="evacuation-exit"
      title={objectName(format.intl, plan, select)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <Text variant="strong" colour={isTooNarrow ? colours.danger : quiet}>
          {format.width(exit.widthM, open?.neededWidthM)}
        </Text>
      }
      onPress={() => showOnMap({select})}
    />
  );
}

/** `analysis` is null unless it is current. */
export function Exits({analysis}: {analysis: Analysis | null}): ReactElement {
  const {formatMessage} = useFormatter().intl;
  const exits = useProject(({plan}) => plan.exits);
  return (
    <Section
      flush
      title={formatMessage(objectListWords.exits)}
      note={formatMessage(exits.length === 0 ? m.none : m.about)}>
      <ShortList items={exits} first={6}>
        {exit => (
          <ExitRow
            key={exit.id}
            exit={exit}
            figures={analysis?.exits.find(({id}) => id === exit.id)}
            isLate={analysis?.site.evacuation === 'fail'}
          />
        )}
      </ShortList>
    </Section>
  );
}
