import {memo, useMemo, type ReactElement} from 'react';
import {Defs, Path, Pattern, Rect} from 'react-native-svg';

import type {
  Analysis,
  Bottleneck,
  ZoneFigures,
} from '../../../core/analysis/results';
import {SHORT_DASH} from '../../../core/objects/look';
import {Anchored} from '../../map/drawing/Anchored';
import {ShapeLayer} from '../../map/drawing/ShapeLayer';
import {looks} from '../../map/palette';
import type {MapShape} from '../../map/types';
import {colours} from '../../theme';

export function Hatch({id}: {id: string}): ReactElement {
  return (
    <Defs>
      <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
        <Rect width={8} height={8} fill={colours.ground} fillOpacity={0.35} />
        <Path
          d="M-2 2L2 -2M0 8L8 0M6 10L10 6"
          stroke={colours.text}
          strokeWidth={1.5}
        />
      </Pattern>
    </Defs>
  );
}

function cutOffShapes({zones}: Analysis, hatchId: string): MapShape[] {
  return zones.flatMap(({id, cutOffGround}) =>
    cutOffGround.map((rings, index) => ({
      key: `${id}:${index}`,
      kind: 'area',
      rings,
      fill: `url(#${hatchId})`,
    })),
  );
}

function gapShapes(
  bottlenecks: Bottleneck[],
  failingOnly: boolean,
): MapShape[] {
  return bottlenecks.flatMap(({openings, passes}, queue) =>
    openings.flatMap((opening, index): MapShape[] =>
      opening.kind === 'gap' && !(passes && failingOnly)
        ? [
            {
              key: `${queue}:${index}`,
              kind: 'line',
              points: opening.line,
              stroke: passes ? colours.text : colours.danger,
              strokeWidth: 4,
            },
          ]
        : [],
    ),
  );
}

const routeShapes = (points: ZoneFigures['route']): MapShape[] => [
  {key: 'casing', kind: 'line', points, stroke: colours.ground, strokeWidth: 5},
  {
    key: 'route',
    kind: 'line',
    points,
    stroke: colours.text,
    strokeWidth: 2,
    dash: SHORT_DASH,
  },
];

/** Across whatever stops a vehicle on its way to a corridor. */
const brokenWayShapes = ({corridors}: Analysis): MapShape[] =>
  [looks.casing, looks.failing].flatMap((paint, coat) =>
    corridors.flatMap(({id, brokenWay}): MapShape[] =>
      brokenWay
        ? [
            {
              key: `${coat}:${id}`,
              kind: 'line',
              points: brokenWay.line,
              ...paint,
            },
          ]
        : [],
    ),
  );

type Props = {
  analysis: Analysis;
  queues?: Bottleneck[];
  zone?: ZoneFigures;
  failingOnly?: boolean;
};

/** Cut-off ground, the gaps that queues form at, broken ways in, and the picked zone's travel distance. */
export const GroundMarks = memo(function GroundMarks({
  analysis,
  zone,
  failingOnly = false,
  queues = failingOnly ? analysis.bottlenecks : undefined,
}: Props): ReactElement {
  // In a browser, the screens of the stack share one page and its ids.
  const name = failingOnly ? 'editor' : 'heatMap';
  const hatchId = `${name}-cut-off`;
  const cutOff = useMemo(
    () => cutOffShapes(analysis, hatchId),
    [analysis, hatchId],
  );
  const gaps = useMemo(
    () => [
      ...gapShapes(queues ?? [], failingOnly),
      ...brokenWayShapes(analysis),
    ],
    [analysis, queues, failingOnly],
  );
  return (
    <Anchored stretch>
      <ShapeLayer shapes={cutOff} testID={`${name}.cutOff`}>
        <Hatch id={hatchId} />
      </ShapeLayer>
      <ShapeLayer shapes={gaps} testID={`${name}.gaps`} />
      <ShapeLayer
        shapes={zone?.route.length ? routeShapes(zone.route) : []}
        testID={`${name}.route`}
      />
    </Anchored>
  );
});
