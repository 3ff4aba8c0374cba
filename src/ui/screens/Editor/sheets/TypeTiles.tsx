import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {isStructureKind, type AreaType} from '../../../../core/editing/retype';
import {
  STRUCTURE_ICONS,
  STRUCTURE_KINDS,
  structureKindWords,
} from '../../../../core/objects/structure';
import {ZONE_TYPES, type ZoneType} from '../../../../core/plan/records';
import {objectWords, terms, zoneTypeWords} from '../../../../core/text/words';
import {Tiles, type TileOption} from '../../../components/Tiles';

const m = defineMessages({
  ga: {
    id: 'zoneType.ga.short',
    description: 'General admission, in one word',
    defaultMessage: 'General',
  },
  closed: {
    id: 'structureKind.noPublic.short',
    description: 'Closed to the public, in as few letters as will do',
    defaultMessage: 'No public',
  },
});

const ZONE_ICONS: Record<ZoneType, string> = {
  ga: 'groups',
  vip: 'star-outline',
  queue: 'linear-scale',
  stage: 'theater-comedy',
  other: 'category',
};

type Props = {
  /** With none, the types of both zones and structures are offered. */
  value?: AreaType;
  onChange: (type: AreaType) => void;
};

/** What an area is. The last tile turns a zone into a structure, or the reverse. */
export const TypeTiles = memo(function TypeTiles({
  value,
  onChange,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const zones = ZONE_TYPES.map((type): TileOption<AreaType> => ({
    value: type,
    icon: ZONE_ICONS[type],
    label: formatMessage(zoneTypeWords[type]),
    word: type === 'ga' ? formatMessage(m.ga) : undefined,
  }));
  const structures = STRUCTURE_KINDS.map((kind): TileOption<AreaType> => ({
    value: kind,
    icon: STRUCTURE_ICONS[kind],
    label: formatMessage(structureKindWords[kind]),
    word: kind === 'no-public' ? formatMessage(m.closed) : undefined,
  }));
  const row = (label: string, options: TileOption<AreaType>[]) => (
    <Tiles label={label} options={options} value={value} onChange={onChange} />
  );
  const [zone, structure] = [objectWords.zones, objectWords.structures].map(
    word => formatMessage(word),
  ) as [string, string];

  if (!value) {
    return (
      <>
        {row(zone, zones)}
        {row(structure, structures)}
      </>
    );
  }
  return row(
    formatMessage(terms.type),
    isStructureKind(value)
      ? [...structures, {value: 'ga', icon: ZONE_ICONS.ga, label: zone}]
      : [
          ...zones,
          {value: 'stall', icon: STRUCTURE_ICONS.stall, label: structure},
        ],
  );
});
