import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import {boxOf} from '../geometry/planar';
import {newId} from '../plan/create';
import {checkField} from '../plan/fieldRules';
import type {ObjectList, Plan} from '../plan/records';
import type {TextIntl} from '../text/formatter';
import {centreOf, cornersOf, isArea, isZone, type MapObject} from './objects';
import {added, type Change} from './outcome';
import {moveObject} from './transform';

const m = defineMessages({
  copy: {id: 'editing.copyName', defaultMessage: '{name} copy'},
});

/**
 * An area's copy goes beside it, where it takes none of its ground, and a zone's
 * keeps its exits. Anything else moves by `offsetM`, just enough to be seen.
 */
export function duplicateObject(
  plan: Plan,
  list: ObjectList,
  object: MapObject,
  offsetM: number,
  intl: TextIntl,
): Change {
  const frame = frameAt(centreOf(object));
  const box = boxOf(cornersOf(object).map(frame.toPoint));
  const shift = isArea(object)
    ? {x: box.maxX - box.minX + offsetM / 2, y: 0}
    : {x: offsetM, y: -offsetM};
  const copy = {
    ...moveObject(object, frame.origin, frame.toPosition(shift)),
    id: newId(),
  };
  if (object.name) {
    const name = intl.formatMessage(m.copy, {name: object.name});
    if (!checkField('name', name)) copy.name = name;
  }
  const exits = plan.exits.map(exit =>
    exit.zoneIds.includes(object.id)
      ? {...exit, zoneIds: [...exit.zoneIds, copy.id]}
      : exit,
  );
  return added(isZone(object) ? {...plan, exits} : plan, list, copy);
}
