import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import type {Analysis, Leaving} from '../../../core/analysis/results';
import {FAILING_CORRIDOR_LOOK} from '../../../core/objects/corridor';
import {TagPlate} from '../../map/labels/LabelLayer';
import {CONGESTION_TAG} from '../../map/labels/tags';
import {looks} from '../../map/palette';
import {colours, space} from '../../theme';
import {Hatch} from './GroundMarks';
import {QUEUE_TAG} from './queueMarks';
import {RIBBON_COLOUR} from './RibbonLayer';
import {Small} from './Scale';

const m = defineMessages({
  routes: {
    id: 'heatMap.key.routes',
    description: 'The wider the line, the more people a minute',
    defaultMessage: 'Routes, by flow',
  },
  queue: {id: 'heatMap.key.queue', defaultMessage: 'Queue, until clear'},
  congestion: {
    id: 'heatMap.key.congestion',
    defaultMessage: 'Congestion: flow ÷ capacity',
  },
  zone: {id: 'heatMap.key.zone', defaultMessage: 'Failing zone'},
  corridor: {id: 'heatMap.key.corridor', defaultMessage: 'Failing corridor'},
  cutOff: {id: 'heatMap.key.cutOff', defaultMessage: 'Cut off from exits'},
});

const SQUARE = {x: 3, y: 3, width: 16, height: 16, rx: 3};

const swatch = (drawing: ReactNode): ReactElement => (
  <Svg width={22} height={22}>
    {drawing}
  </Svg>
);

type Props = {
  analysis: Analysis;
  /** Null while no routes or queues are drawn. */
  leaving: Leaving | null;
  hasFailingZone: boolean;
};

/** A key for each kind of mark that the map shows. */
export function Keys({analysis, leaving, hasFailingZone}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const key = (label: MessageDescriptor, sign: ReactNode): ReactElement => (
    <View style={styles.key}>
      {sign}
      <Small>{formatMessage(label)}</Small>
    </View>
  );
  return (
    <View style={styles.keys}>
      {!!leaving?.routes.length &&
        key(
          m.routes,
          swatch(<Path d="M1 10.5L21 6V16L1 11.5Z" fill={RIBBON_COLOUR} />),
        )}
      {!!leaving?.bottlenecks.length &&
        key(m.queue, <TagPlate {...QUEUE_TAG} />)}
      {analysis.congestionPoints.length > 0 &&
        key(m.congestion, <TagPlate {...CONGESTION_TAG} />)}
      {hasFailingZone &&
        key(
          m.zone,
          swatch(
            <Rect
              {...SQUARE}
              fill="none"
              stroke={looks.failing.stroke}
              strokeWidth={2.5}
              strokeDasharray={[5, 3]}
            />,
          ),
        )}
      {analysis.corridors.some(corridor => !corridor.passes) &&
        key(
          m.corridor,
          swatch(
            <Rect
              x={1}
              y={7}
              width={20}
              height={8}
              {...FAILING_CORRIDOR_LOOK.area}
            />,
          ),
        )}
      {analysis.zones.some(zone => zone.cutOffGround.length > 0) &&
        key(
          m.cutOff,
          swatch(
            <>
              <Hatch id="cut-off-key" />
              <Rect
                {...SQUARE}
                fill="url(#cut-off-key)"
                stroke={colours.text}
              />
            </>,
          ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, rowGap: 2},
  key: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
});
