import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Snap} from '../../../../core/editing/snapping';
import {ShapeLayer} from '../../../map/drawing/ShapeLayer';
import type {MapShape} from '../../../map/types';
import {useViewport} from '../../../map/ViewportContext';
import {colours} from '../../../theme';
import {Pin} from './Pin';
import {Tag} from './Tag';

const m = defineMessages({
  corner: {id: 'snap.corner', defaultMessage: 'Corner'},
  edge: {id: 'snap.edge', defaultMessage: 'Edge'},
  'right-angle': {id: 'snap.rightAngle', defaultMessage: 'Right angle'},
  gap: {id: 'snap.gap', defaultMessage: 'Gap'},
  gate: {id: 'snap.gate', defaultMessage: 'Gate'},
  corridor: {id: 'snap.corridor', defaultMessage: 'Corridor'},
});

/** High enough to show above a thumb. */
const WORD_ABOVE = 44;

/** Says what a point is held to. */
export function SnapMark({snap}: {snap: Snap}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {toScreen} = useViewport();
  if (!snap.kind) return null;
  const at = toScreen(snap.at);
  const guides = snap.guides.map((points, i): MapShape => ({
    key: `guide${i}`,
    kind: 'line',
    points,
    stroke: `${colours.snap}66`,
    strokeWidth: 11,
  }));
  return (
    <>
      <ShapeLayer shapes={guides} />
      <Pin at={at}>
        <View style={styles.mark} />
      </Pin>
      <Pin at={{x: at.x, y: at.y - WORD_ABOVE}}>
        <Tag
          text={formatMessage(m[snap.kind])}
          tone="snap"
          testID="editor.snap"
        />
      </Pin>
    </>
  );
}

const styles = StyleSheet.create({
  mark: {width: 32, height: 32, borderWidth: 3, borderColor: colours.snap},
});
