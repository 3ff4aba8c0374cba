import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from '../../../components/Text';
import {colours, radius, space} from '../../../theme';

const TONES = {
  plain: {ink: colours.darkBlue, fill: colours.ground, edge: colours.blue},
  strong: {ink: colours.ground, fill: colours.darkBlue, edge: colours.darkBlue},
  danger: {ink: colours.ground, fill: colours.danger, edge: colours.danger},
  snap: {ink: colours.ground, fill: colours.snap, edge: colours.snap},
};

type Props = {text: string; tone?: keyof typeof TONES; testID?: string};

/** A figure or a word on the map. */
export const Tag = memo(function Tag({
  text,
  tone = 'plain',
  testID,
}: Props): ReactElement {
  const {ink, fill, edge} = TONES[tone];
  return (
    <Text
      variant="label"
      colour={ink}
      maxFontSizeMultiplier={1.3}
      testID={testID}
      style={[styles.tag, {backgroundColor: fill, borderColor: edge}]}>
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  tag: {
    overflow: 'hidden',
    paddingHorizontal: space.s - 2,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.field - 2,
    textAlign: 'center',
  },
});
