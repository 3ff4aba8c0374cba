import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {ShapeGroup} from '../../../core/formats/importing/shapeGroups';
import {
  choicesFor,
  entryFor,
  type Use,
} from '../../../core/formats/importing/uses';
import {listNames} from '../../../core/text/objectName';
import {objectListWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import {ShortList} from '../../components/ShortList';
import {Text} from '../../components/Text';
import {space} from '../../theme';
import {GroupRow} from './GroupRow';

const m = defineMessages({
  title: {id: 'import.groups', defaultMessage: 'In the file'},
  note: {
    id: 'import.groups.note',
    defaultMessage: 'Tap a row to change what it becomes.',
  },
  untitled: {
    id: 'import.group.untitled',
    defaultMessage: '{form, select, area {Areas} line {Lines} other {Points}}',
  },
  count: {
    id: 'import.group.count',
    defaultMessage:
      '{form, select, area {{count, plural, one {# area} other {# areas}}} line {{count, plural, one {# line} other {# lines}}} other {{count, plural, one {# point} other {# points}}}}',
  },
  leaveOut: {id: 'import.group.leaveOut', defaultMessage: 'Leave out'},
  leaveAllOut: {
    id: 'import.groups.leaveAllOut',
    defaultMessage: 'Leave all out',
  },
  reset: {id: 'import.groups.reset', defaultMessage: 'Start again'},
});

/** With more groups than this, it is quicker to pick the few that are wanted. */
const FEW_GROUPS = 8;
const MOST_NAMES = 5;

type Props = {
  groups: ShapeGroup[];
  uses: Record<string, Use>;
  onChange: (uses: Record<string, Use>) => void;
};

function titleOf(intl: IntlShape, {title, marked, form}: ShapeGroup): string {
  if (title) return title;
  return marked
    ? intl.formatMessage(objectListWords[marked])
    : intl.formatMessage(m.untitled, {form});
}

function factsOf(intl: IntlShape, {form, count, why}: ShapeGroup): string {
  const shapes = intl.formatMessage(m.count, {form, count});
  return why ? `${shapes} · ${intl.formatMessage(why)}` : shapes;
}

/** A row for each folder, layer or tag, with what its shapes will become. */
export function GroupList({groups, uses, onChange}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const [open, setOpen] = useState<ShapeGroup | null>(null);
  const chosen = (group: ShapeGroup): Use => uses[group.key] ?? group.usual;
  const areAllOut = groups.every(group => chosen(group) === 'nothing');
  const allOut = groups.map(({key}) => [key, 'nothing']);
  const shortcut = groups.length > FEW_GROUPS && (
    <Button
      variant="text"
      label={formatMessage(areAllOut ? m.reset : m.leaveAllOut)}
      onPress={() => onChange(areAllOut ? {} : Object.fromEntries(allOut))}
    />
  );

  return (
    <Section
      flush
      trailing={shortcut}
      title={formatMessage(m.title)}
      note={formatMessage(m.note)}>
      <ShortList items={groups} first={20}>
        {group => (
          <GroupRow
            key={group.key}
            title={titleOf(intl, group)}
            facts={factsOf(intl, group)}
            use={formatMessage(entryFor(group, chosen(group)).word)}
            isLeftOut={chosen(group) === 'nothing'}
            onPress={() => setOpen(group)}
          />
        )}
      </ShortList>
      {open && (
        <Sheet flush title={titleOf(intl, open)} onClose={() => setOpen(null)}>
          <Text variant="note" style={styles.facts}>
            {[factsOf(intl, open), listNames(intl, [...open.names], MOST_NAMES)]
              .filter(Boolean)
              .join('\n')}
          </Text>
          <View role="radiogroup" aria-label={titleOf(intl, open)}>
            {choicesFor(open).map(use => (
              <ListRow
                key={use}
                compact
                title={formatMessage(
                  use === 'nothing' ? m.leaveOut : entryFor(open, use).word,
                )}
                selected={use === chosen(open)}
                onPress={() => {
                  setOpen(null);
                  onChange({...uses, [open.key]: use});
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: {paddingHorizontal: space.page, paddingBottom: space.s},
});
