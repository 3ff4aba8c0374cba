import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';

import type {Block, Report} from '../../../core/formats/report/model';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {column, space} from '../../theme';
import {titleBlockWords} from '../Export/DetailsSheet';
import {foldedEntries} from './foldedEntries';
import {ReportBlock} from './ReportBlock';
import {ListEntry, TableEntry} from './ReportEntries';

const m = defineMessages({
  showAll: {id: 'results.showAll', defaultMessage: 'Show all {count, number}'},
});

function entriesOf(block: Block): ReactElement[] {
  if (block.kind === 'table') {
    return block.rows.map((row, i) => (
      <TableEntry key={i} columns={block.columns} row={row} />
    ));
  }
  if (block.kind === 'list') {
    return block.items.map((item, i) => (
      <ListEntry
        key={i}
        marker={block.numbered ? `${i + 1}.` : '•'}
        item={item}
      />
    ));
  }
  return [<ReportBlock key="block" block={block} />];
}

type Props = {report: Report; onEditDetails: () => void};
type Line = {key: string; view: ReactElement};

/** The report as one list, so that thousands of zones cost no more than ten. */
export function ReportList({report, onEditDetails}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const [unfolded, setUnfolded] = useState<string[]>([]);

  function blockLines(block: Block, key: string): Line[] {
    const entries = entriesOf(block);
    const shown = unfolded.includes(key) ? null : foldedEntries(block);
    const line = (id: number | string, entry: ReactElement): Line => ({
      key: `${key} ${id}`,
      view: <View style={styles.entry}>{entry}</View>,
    });
    if (!shown) return entries.map((entry, i) => line(i, entry));
    return [
      ...shown.indexes.map(i => line(i, entries[i]!)),
      line(
        'all',
        <Button
          variant="text"
          icon="expand-more"
          label={formatMessage(m.showAll, {count: shown.outOf})}
          onPress={() => setUnfolded([...unfolded, key])}
        />,
      ),
    ];
  }

  const lines = report.sections.flatMap(({title = '', blocks}): Line[] => [
    ...(title ? [{key: title, view: <Section title={title} />}] : []),
    ...blocks.flatMap((block, i) => blockLines(block, `${title} ${i}`)),
  ]);

  return (
    <FlatList
      data={lines}
      renderItem={({item}) => item.view}
      initialNumToRender={12}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Section>
          <View style={styles.head}>
            <Text variant="heading">{report.projectName}</Text>
            {report.particulars.map(({label, text}) => (
              <Text key={label} variant="note">{`${label}: ${text}`}</Text>
            ))}
          </View>
          <View style={styles.action}>
            <Button
              variant="text"
              icon="edit"
              label={formatMessage(titleBlockWords.edit)}
              onPress={onEditDetails}
            />
          </View>
        </Section>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {...column, paddingBottom: space.page},
  head: {gap: 2},
  action: {alignItems: 'flex-start'},
  entry: {paddingHorizontal: space.page, paddingTop: space.m},
});
