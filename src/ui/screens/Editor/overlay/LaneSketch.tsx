import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Lane} from '../../../../core/editing/tools/tool';
import {coverOf} from '../../../../core/objects/footprint';
import {blend} from '../../../../core/objects/look';
import {ShapeLayer} from '../../../map/drawing/ShapeLayer';
import type {MapShape} from '../../../map/types';
import {useViewport} from '../../../map/ViewportContext';
import {colours, radius} from '../../../theme';
import {Pin} from './Pin';
import {Tag} from './Tag';

const m = defineMessages({
  tooTight: {
    id: 'editor.bendTooTight',
    description: 'On a bend that an ambulance could not drive round',
    defaultMessage: 'Too tight for EMS',
  },
});

const RING = 36;
/** Clear of the crosshair, and of a snap's word above it. */
const WORD_BELOW = 44;

/** The ground that a vehicle would drive over, with each bend that it could not take. */
export function LaneSketch({lane}: {lane: Lane}): ReactElement {
  const {formatMessage} = useIntl();
  const {toScreen} = useViewport();
  const {line, widthM, tightBends} = lane;
  const shapes = coverOf({form: 'strip', lines: [line], widthM}).polygons.map(
    (rings, i): MapShape => ({
      key: `lane${i}`,
      kind: 'area',
      rings,
      fill: blend(colours.blue, 1, 0.25),
      stroke: colours.blue,
      strokeWidth: 1,
    }),
  );
  return (
    <>
      <ShapeLayer shapes={shapes} testID="editor.lane" />
      {tightBends.map(toScreen).flatMap(({x, y}, i) => [
        <Pin key={`ring${i}`} at={{x, y}}>
          <View style={styles.ring} />
        </Pin>,
        <Pin key={`word${i}`} at={{x, y: y + WORD_BELOW}}>
          <Tag
            text={formatMessage(m.tooTight)}
            tone="danger"
            testID="editor.tightBend"
          />
        </Pin>,
      ])}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING,
    height: RING,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colours.danger,
  },
});
