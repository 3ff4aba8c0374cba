import type {ReactElement, ReactNode} from 'react';

import {Anchored} from '../drawing/Anchored';
import {Grid} from '../drawing/Grid';
import {ShapeLayer} from '../drawing/ShapeLayer';
import type {MapShape} from '../types';

/** The plan on the grey grid, with any tiles (`children`) between the two. */
export function GridAdapter({
  shapes,
  children,
}: {
  shapes: MapShape[];
  children?: ReactNode;
}): ReactElement {
  return (
    <>
      <Anchored stretch>
        <Grid />
      </Anchored>
      {children}
      <Anchored stretch>
        <ShapeLayer shapes={shapes} testID="map.shapes" />
      </Anchored>
    </>
  );
}
