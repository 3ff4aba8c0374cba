import type {MessageDescriptor} from '@formatjs/intl';

import type {Plan, Position} from '../../plan/records';
import type {TextIntl} from '../../text/formatter';
import type {Outcome} from '../outcome';
import {edgesOf, type Path} from '../paths';
import type {SnapTarget} from '../snapping';

/** A shape as it grows. Each leg is labelled with its length. */
export type Sketch = Path & {legs: [Position, Position][]; lane?: Lane};

/** A line as a vehicle would drive it. */
export type Lane = {line: Position[]; widthM: number; tightBends: Position[]};

export type ToolContext = {intl: TextIntl; metresPerPixel: number};

/** A tool knows no map and no screen: it turns points into an outcome. */
export type Tool = {
  id: string;
  /** A Material icon. */
  icon: string;
  name: MessageDescriptor;
  /** What tells it from the other ways to use the tool that has its id. */
  variant?: {icon: string; name: MessageDescriptor};
  hint: MessageDescriptor;
  /** The hint's values, in metres. */
  hintLengths?: Record<string, number>;
  /**
   * What one finger's drag does: `span` gives the first and last point, and
   * `trace` every point. Without either it pans the map under the crosshair.
   */
  drag?: 'span' | 'trace';
  minPoints: number;
  /** The tool finishes by itself at this many. */
  maxPoints?: number;
  /** Whether a point put on the first one finishes the shape. */
  closes?: boolean;
  snapsAs?: SnapTarget;
  sketch: (points: Position[], plan: Plan) => Sketch;
  /** Left out by a tool that saves nothing. May throw a PlanProblem. */
  finish?: (plan: Plan, points: Position[], context: ToolContext) => Outcome;
};

export function lineSketch(corners: Position[]): Sketch {
  const path = {corners, closed: false};
  return {...path, legs: edgesOf(path)};
}
