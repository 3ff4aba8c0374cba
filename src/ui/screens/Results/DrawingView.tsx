import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';

import type {Drawing} from '../../../core/formats/report/model';
import {fonts} from '../../theme';

const SHAPES = {path: Path, circle: Circle};

type Props = {drawing: Drawing; style: ViewStyle};

export function DrawingView({drawing, style}: Props): ReactElement {
  const {width, height, description, marks} = drawing;
  return (
    <View
      role="img"
      aria-label={description}
      style={[{aspectRatio: width / height}, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {marks.map(({tag, attributes, text}, i) => {
          if (tag === 'text') {
            return (
              <Text key={i} fontFamily={fonts.regular} {...attributes}>
                {text}
              </Text>
            );
          }
          const Shape = SHAPES[tag];
          return <Shape key={i} {...attributes} />;
        })}
      </Svg>
    </View>
  );
}
