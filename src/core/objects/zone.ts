import {defineMessages} from '@formatjs/intl';
import * as v from 'valibot';

import type {Risk, ZoneCapacity} from '../analysis/capacityFigures';
import type {
  ZoneEvacuation,
  ZonePermitted,
} from '../analysis/evacuation/figures';
import type {ZoneShape} from '../geometry/shapes';
import {LIMITS} from '../plan/fieldRules';
import {keysIn, type Owner} from '../plan/keys';
import {areaSchema, field, objectEntries, optional} from '../plan/schemaParts';
import {PAPER, RISK_COLOURS} from '../text/colours';
import type {Formatter} from '../text/formatter';
import {FOOT} from '../text/quantities';
import {NO_TRAITS, type ObjectKind, type Shown} from './kind';
import {blend, solid, type Caption, type Emphasis, type Look} from './look';

const m = defineMessages({
  one: {id: 'object.zone', defaultMessage: 'Zone'},
  many: {id: 'objects.zones', defaultMessage: 'Zones'},
  subject: {id: 'subject.zone', defaultMessage: 'Zone {name}'},
  density: {
    id: 'map.densityPerArea',
    description: 'A density on the map, where room is short',
    defaultMessage:
      '{density}{units, select, imperial { ft² each} other {/m²}}',
  },
});

export const zoneTypeWords = defineMessages({
  ga: {id: 'zoneType.ga', defaultMessage: 'General admission'},
  vip: {id: 'zoneType.vip', defaultMessage: 'VIP'},
  queue: {id: 'zoneType.queue', defaultMessage: 'Queue'},
  stage: {id: 'zoneType.stage', defaultMessage: 'Stage'},
  other: {id: 'zoneType.other', defaultMessage: 'Other'},
});

export const riskWords = defineMessages({
  low: {id: 'risk.low', defaultMessage: 'Low'},
  moderate: {id: 'risk.moderate', defaultMessage: 'Moderate'},
  high: {id: 'risk.high', defaultMessage: 'High'},
  critical: {id: 'risk.critical', defaultMessage: 'Critical'},
});

const riskLegends = defineMessages({
  low: {id: 'legend.report.low', defaultMessage: 'Low risk'},
  moderate: {id: 'legend.report.moderate', defaultMessage: 'Moderate risk'},
  high: {id: 'legend.report.high', defaultMessage: 'High risk'},
  critical: {id: 'legend.report.critical', defaultMessage: 'Critical risk'},
});

const offerWords = defineMessages({
  front: {
    id: 'density.stageFront',
    description: 'The standing crowd just in front of a stage',
    defaultMessage: 'Stage front',
  },
  tables: {
    id: 'density.tables',
    description: 'People seated at tables',
    defaultMessage: 'Tables',
  },
  usTables: {
    id: 'density.usTables',
    description: 'People seated at tables, by the US building code',
    defaultMessage: 'Tables, US',
  },
});

/** The first is this product's choice. Tables are after MVStättVO, and the IBC's 15 ft² each. */
export const OFFERED_DENSITIES = [
  {name: offerWords.front, density: 3.5},
  {name: offerWords.tables, density: 1},
  {name: offerWords.usTables, density: 1 / (15 * FOOT ** 2)},
];

export const ZONE_TYPES = ['ga', 'vip', 'queue', 'stage', 'other'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

const schema = areaSchema(
  {
    ...objectEntries,
    name: field<string>('optionalName'),
    type: v.picklist(ZONE_TYPES),
    exclusionM2: field('exclusionM2'),
    population: field('population'),
    seats: optional(field('seats')),
    safeDensity: optional(field('safeDensity')),
  },
  LIMITS.minZoneM2,
);

export type Zone = v.InferOutput<typeof schema>;
type Figures = ZoneCapacity & ZoneEvacuation & ZonePermitted;

export function newZone(plan: Owner, name: string, shape: ZoneShape): Zone {
  return {
    ...keysIn(plan),
    name,
    type: 'ga',
    ...shape,
    exclusionM2: 0,
    population: 0,
  };
}

function riskLooks(
  emphasis: Emphasis,
  share: number,
  alpha: number,
): Record<Risk, Look> {
  const look = (risk: Risk): Look => ({
    key: `${emphasis}-${risk}`,
    legend: riskLegends[risk],
    colour: RISK_COLOURS[risk],
    area: {
      fill: blend(RISK_COLOURS[risk], share, alpha),
      stroke: blend(RISK_COLOURS[risk], -0.78),
      strokeWidth: 1.5,
    },
  });
  return {
    low: look('low'),
    moderate: look('moderate'),
    high: look('high'),
    critical: look('critical'),
  };
}

/**
 * Tints are mostly opaque, so that a zone inside another, or on a green park,
 * keeps its own colour. One being dragged is clear enough to see through.
 */
export const RISK_LOOKS: Record<Emphasis, Record<Risk, Look>> = {
  plan: riskLooks('plan', 0.45, 0.74),
  heat: riskLooks('heat', 1, 0.88),
  moving: riskLooks('moving', 1, 0.33),
};

const STAGE_LOOK: Look = {
  key: 'stage',
  legend: zoneTypeWords.stage,
  colour: PAPER.quiet,
  area: solid(blend(PAPER.quiet, 1, 0.9), 1.5),
};

function captions(
  {type}: Zone,
  {figures: {population, density, risk}, emphasis}: Shown<Figures>,
  title: string,
  format: Formatter,
): Caption[] {
  if (!population || !risk) {
    return [
      {title},
      type === 'stage'
        ? {icon: 'theater-comedy', tone: 'quiet'}
        : {title, narrow: true},
    ];
  }
  const tone = risk === 'critical' ? 'alert' : undefined;
  const word = format.intl.formatMessage(riskWords[risk]);
  if (density === null)
    return [
      {title, detail: word, tone},
      {title: word, tone},
    ];
  const figure = format.figure('density', density);
  const detail = format.intl.formatMessage(m.density, {
    density: figure,
    units: format.units,
  });
  // Where both do not fit, a warning's word matters more than the zone's name.
  const middling: Caption[] =
    emphasis === 'heat' || tone
      ? [{title: word, detail}, {title: word}]
      : [{title, detail}, {title, detail, narrow: true}, {detail}];
  return [
    {title, detail: `${detail} · ${word}`, tone},
    ...middling.map((caption): Caption => ({...caption, tone})),
    // A stage is too dark for bare words.
    {title: figure, tone: tone ?? (type === 'stage' ? 'quiet' : 'bare')},
  ];
}

export const zones: ObjectKind<Zone, Figures> = {
  schema,
  since: 1,
  create: (plan, geometry) => newZone(plan, '', {shape: 'polygon', geometry}),

  footprint: shape => ({form: 'area', shape}),
  traits: ({type}) =>
    type === 'stage'
      ? {
          blocksWalks: true,
          takesGround: true,
          narrowsEms: true,
          needsEmsReach: true,
        }
      : {...NO_TRAITS, takesGround: true},

  layer: 'ground',
  // A stage is an obstacle, and takes a risk colour only as a warning.
  look: ({type}, {figures: {risk = 'low'}, emphasis}) =>
    type === 'stage' && risk === 'low'
      ? STAGE_LOOK
      : RISK_LOOKS[emphasis][risk],
  captions,
  icon: () => 'crop-5-4',
  facts: ({type}, format, {grossM2}) => [
    format.intl.formatMessage(zoneTypeWords[type]),
    format.area(grossM2),
  ],

  words: m,
  keyLetter: 'Z',

  gis: {
    object: 'zone',
    shapeType: 'Polygon',
    columns: {
      type: 'word',
      population: 'number',
      exclusionM2: 'number',
      seats: 'number',
      safeDensity: 'number',
    },
    results: zone => ({
      grossM2: zone.grossM2,
      usableM2: zone.usableM2,
      people: zone.population,
      density: zone.density,
      safeCapacity: zone.safeCapacity,
      maxCapacity: zone.maxCapacity,
      permitted: zone.permitted,
      risk: zone.risk,
      tClearMin: zone.tClearMin,
      tTogetherMin: zone.tTogetherMin,
      evacuation: zone.evacuation,
    }),
  },
};
