import type {ReactElement} from 'react';

import {metresBetween, toCoordinates} from '../../../../core/editing/paths';
import type {Sketch} from '../../../../core/editing/tools/tool';
import {between, distance} from '../../../../core/geometry/planar';
import {SHORT_DASH} from '../../../../core/objects/look';
import {useFormatter} from '../../../hooks/useFormatter';
import {ShapeLayer} from '../../../map/drawing/ShapeLayer';
import type {MapShape} from '../../../map/types';
import {useViewport} from '../../../map/ViewportContext';
import {colours} from '../../../theme';
import {Pin} from './Pin';
import {Tag} from './Tag';

/** A leg shorter than this on screen would be hidden by its own label. */
const SHORTEST_LABELLED = 56;
const FAINT = '2E';

type Props = {sketch: Sketch; colour?: string; dashed?: boolean};

/** A shape that is not in the plan, with the length of each leg. */
export function SketchLayer({
  sketch,
  colour = colours.blue,
  dashed = false,
}: Props): ReactElement {
  const {toScreen} = useViewport();
  const format = useFormatter();
  const points = toCoordinates(sketch);
  const shapes: MapShape[] = [
    {
      key: 'casing',
      kind: 'line',
      points,
      stroke: colours.ground,
      strokeWidth: dashed ? 4 : 6,
    },
    {
      key: 'line',
      kind: 'line',
      points,
      stroke: colour,
      ...(dashed ? {strokeWidth: 2, dash: SHORT_DASH} : {strokeWidth: 3}),
    },
  ];
  if (sketch.closed) {
    shapes.unshift({
      key: 'fill',
      kind: 'area',
      rings: [points],
      fill: colour + FAINT,
    });
  }
  return (
    <>
      <ShapeLayer shapes={points.length > 1 ? shapes : []} />
      {sketch.legs.map(([from, to], i) => {
        const [a, b] = [toScreen(from), toScreen(to)];
        if (distance(a, b) < SHORTEST_LABELLED) return null;
        return (
          <Pin key={i} at={between(a, b, 0.5)}>
            <Tag
              text={format.length(metresBetween(from, to))}
              testID={dashed ? 'editor.nextLeg' : 'editor.leg'}
            />
          </Pin>
        );
      })}
    </>
  );
}
