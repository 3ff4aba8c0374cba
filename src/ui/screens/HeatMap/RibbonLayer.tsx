import {memo, useMemo, type ReactElement} from 'react';

import {frameAt} from '../../../core/geometry/frame';
import {blend} from '../../../core/objects/look';
import type {Position} from '../../../core/plan/records';
import {outlineOf} from '../../../core/ribbons/outline';
import type {Ribbon} from '../../../core/ribbons/ribbons';
import {ShapeLayer} from '../../map/drawing/ShapeLayer';
import type {MapShape} from '../../map/types';
import {clamp} from '../../map/viewport';
import {useViewport} from '../../map/ViewportContext';
import {colours} from '../../theme';

/** The widest ribbon covers this much ground, but keeps within these pixels. */
const WIDEST_M = 9;
const WIDEST_PX = [5, 14] as const;
const THINNEST_PX = 1.5;

export const RIBBON_COLOUR = colours.darkBlue;
const CASING = {stroke: blend(colours.ground, 1, 0.75), strokeWidth: 2};

type Props = {
  ribbons: Ribbon[];
  origin: Position;
  /** What the widest stands for. */
  flowPpm: number;
  /** Behind the ribbons of a zone that was picked. */
  isFaint?: boolean;
  testID: string;
};

/** Ribbons as wide as their flow. Set it inside `Anchored`, so that a pan redraws nothing. */
export const RibbonLayer = memo(function RibbonLayer({
  ribbons,
  origin,
  flowPpm,
  isFaint = false,
  testID,
}: Props): ReactElement {
  // Rounded, since it changes a little with the latitude of the view.
  const pixelM = Number(useViewport().metresPerPixel.toPrecision(2));
  const shapes = useMemo((): MapShape[] => {
    const {toPosition} = frameAt(origin);
    const scale = {
      flowPpm,
      widestM: clamp(WIDEST_M / pixelM, ...WIDEST_PX) * pixelM,
      thinnestM: THINNEST_PX * pixelM,
    };
    const outlines = ribbons.map(one => [
      outlineOf(one, scale).map(toPosition),
    ]);
    const paints = isFaint
      ? [{fill: blend(RIBBON_COLOUR, 1, 0.2)}]
      : [CASING, {fill: RIBBON_COLOUR}];
    return paints.flatMap((paint, coat) =>
      outlines.map((rings, i) => ({
        key: `${coat}:${i}`,
        kind: 'area',
        rings,
        ...paint,
      })),
    );
  }, [ribbons, origin, flowPpm, isFaint, pixelM]);
  return <ShapeLayer shapes={shapes} testID={testID} />;
});
