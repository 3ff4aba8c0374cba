import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {FIELD_LABELS} from '../plan/fieldLabels';
import {detailWords} from './projectDetails';
import type {Quantity} from './quantities';
import {terms} from './words';

const m = defineMessages({
  shape: {id: 'change.label.shape', defaultMessage: 'Shape or place'},
  links: {id: 'change.label.links', defaultMessage: 'Linked zones'},
  enabled: {id: 'change.label.enabled', defaultMessage: 'Enabled'},
  blocksFlow: {id: 'change.label.blocksFlow', defaultMessage: 'Blocks flow'},
  gaps: {id: 'change.label.gaps', defaultMessage: 'Gaps'},
  policies: {id: 'change.label.policies', defaultMessage: 'Zone policies'},
  minExitWidth: {
    id: 'change.label.minExitWidth',
    defaultMessage: 'Least exit width',
  },
  loseWorstExit: {
    id: 'change.label.loseWorstExit',
    defaultMessage: 'Worst exit is lost',
  },
});

const LABELS: Partial<Record<string, MessageDescriptor>> = {
  ...FIELD_LABELS,
  ...detailWords,
  type: terms.type,
  kind: terms.type,
  geometry: m.shape,
  point: m.shape,
  centre: m.shape,
  shape: m.shape,
  zoneIds: m.links,
  enabled: m.enabled,
  blocksFlow: m.blocksFlow,
  gaps: m.gaps,
  policies: m.policies,
  minExitWidthM: m.minExitWidth,
  loseWorstExit: m.loseWorstExit,
  disabledExitIds: terms.closedExits,
};

/** A key without a label is still reported, as a change to its object. */
export const labelOfKey = (key: string): MessageDescriptor | undefined =>
  LABELS[key];

/** Every stored number has its unit at the end of its key. */
const ENDINGS: [RegExp, Quantity][] = [
  [/PpmPerM$/, 'flowRate'],
  [/PerExitM$/, 'perWidth'],
  [/Ppm$/, 'flow'],
  [/Mps$/, 'speed'],
  [/M2$/, 'area'],
  [/M$/, 'length'],
  [/Min$/, 'minutes'],
  [/Pct$/, 'percent'],
  [/Density$/, 'density'],
];

export const quantityOfKey = (key: string): Quantity =>
  ENDINGS.find(([ending]) => ending.test(key))?.[1] ?? 'factor';
