import {defineMessages} from '@formatjs/intl';

import {distinct, groupBy} from '../../lists';
import {kindOf} from '../../objects/registry';
import type {ObjectRef} from '../../plan/records';
import type {Formatter} from '../../text/formatter';
import {listNames, objectName} from '../../text/objectName';
import {scenarioName} from '../../text/scenarioName';
import {standardName} from '../../text/standardName';
import type {ShapeImport} from './addShapes';

const m = defineMessages({
  lostSettings: {
    id: 'import.lostSettings',
    defaultMessage:
      'This file came from this app, but has lost its standard and scenarios. It is now judged by “{standard}”, with a baseline only, so its verdict may differ.',
  },
  reopened: {
    id: 'import.reopened',
    defaultMessage:
      'The scenario “{name}” closed an exit whose id is no longer in the file. Check which exits it closes.',
  },
  unread: {
    id: 'import.unread',
    description: 'The words in quotes are names in the file: keep them',
    defaultMessage:
      '{names}: the file’s {fields} {count, plural, one {is} other {are}} not read, since “object” is not “{object}”. Set that attribute, or type the values in.',
  },
  unmeasured: {
    id: 'import.unmeasured',
    defaultMessage:
      '{count, plural, one {{names} has no width in the file, and starts at {width}. Measure it.} other {{names} have no width in the file, and start at {width}. Measure each.}}',
  },
  unlinked: {
    id: 'import.unlinked',
    description: 'An exit counts only for the zones that are linked to it',
    defaultMessage:
      '{count, plural, one {# exit serves no zone yet. It counts once you link it.} other {# exits serve no zone yet. They count once you link them.}}',
  },
  skipped: {
    id: 'import.skippedWarning',
    defaultMessage:
      '{count, plural, one {# shape is skipped.} other {# shapes are skipped.}} See “Skipped”, at the end, for why.',
  },
});

const MOST_NAMES = 3;

/** What the user must look into before trusting an imported plan's figures. */
export function importWarnings(
  format: Formatter,
  result: ShapeImport,
): string[] {
  const {intl} = format;
  const {formatMessage: t} = intl;
  const {plan, lostSettings, reopened = [], unread, unmeasured} = result;
  const namesOf = (objects: ObjectRef[]): string =>
    listNames(
      intl,
      objects.map(object => objectName(intl, plan, object)),
      MOST_NAMES,
    );
  const unlinked = result.unlinked.length;
  const skipped = result.skipped.filter(({group}) => !group).length;

  return [
    lostSettings &&
      t(m.lostSettings, {standard: standardName(intl, plan.standard)}),
    ...reopened.map(scenario =>
      t(m.reopened, {name: scenarioName(intl, plan.scenarios, scenario)}),
    ),
    ...Array.from(
      groupBy(unread, ({list}) => list),
      ([list, some]) => {
        const fields = distinct(some.flatMap(one => one.fields));
        return t(m.unread, {
          names: namesOf(some),
          fields: listNames(intl, fields),
          count: fields.length,
          object: kindOf(list).gis.object,
        });
      },
    ),
    ...Array.from(
      groupBy(unmeasured, ({widthM}) => widthM),
      ([widthM, some]) =>
        t(m.unmeasured, {
          names: namesOf(some),
          count: some.length,
          width: format.width(widthM),
        }),
    ),
    unlinked > 0 && t(m.unlinked, {count: unlinked}),
    skipped > 0 && t(m.skipped, {count: skipped}),
  ].filter(warning => typeof warning === 'string');
}
