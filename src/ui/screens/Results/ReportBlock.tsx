import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Block} from '../../../core/formats/report/model';
import {FigureRow} from '../../components/FigureRow';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {colours, radius, space} from '../../theme';
import {DrawingView} from './DrawingView';
import {CellBadge} from './ReportEntries';

const VERDICT_FILLS = {
  pass: colours.palePass,
  fail: colours.paleDanger,
  empty: colours.wash,
};

/** Any block but a table or a list, which are shown entry by entry. */
export function ReportBlock({block}: {block: Block}): ReactElement | null {
  switch (block.kind) {
    case 'verdict':
      return (
        <View
          testID="results.verdict"
          style={[
            styles.panel,
            {backgroundColor: VERDICT_FILLS[block.verdict]},
          ]}>
          <Text variant="title" colour={colours.verdict[block.verdict]}>
            {block.title}
          </Text>
          <Text>{block.text}</Text>
        </View>
      );
    case 'figures':
      return (
        <Row minWidth={150}>
          {block.figures.map(({label, value, note}) => (
            <View key={label} accessible style={styles.panel}>
              <Text variant="label">{label}</Text>
              <Text variant="heading" colour={colours.darkBlue}>
                {value}
              </Text>
              <Text variant="note">{note}</Text>
            </View>
          ))}
        </Row>
      );
    case 'facts':
      return (
        <View style={styles.stack}>
          {block.facts.map(([label, cell]) =>
            typeof cell === 'string' ? (
              <FigureRow key={label} label={label} value={cell} />
            ) : (
              <FigureRow key={label} label={label}>
                <CellBadge cell={cell} />
              </FigureRow>
            ),
          )}
        </View>
      );
    case 'text':
    case 'quote':
      return <Text>{block.text}</Text>;
    case 'note':
      return <Text variant="note">{block.text}</Text>;
    case 'warning':
      return <Notice tone="warning" message={block.text} />;
    case 'sitePlan':
      return (
        <View style={styles.stack}>
          <DrawingView drawing={block.drawing} style={styles.plan} />
          <View style={styles.legend}>
            {block.legend.map(swatch => (
              <View key={swatch.description} style={styles.key}>
                <DrawingView drawing={swatch} style={{width: swatch.width}} />
                <Text variant="note">{swatch.description}</Text>
              </View>
            ))}
          </View>
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: 2,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colours.wash,
  },
  stack: {gap: space.m},
  plan: {borderWidth: StyleSheet.hairlineWidth, borderColor: colours.hairline},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    rowGap: space.xs,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
