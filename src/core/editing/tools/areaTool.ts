import {tidyRing} from '../../geometry/tidy';
import type {PolygonGeometry, Position, ZoneShape} from '../../plan/records';
import {addZone} from '../addZone';
import type {Tool, ToolContext} from './tool';

/** A tool that draws a zone. The structure tool borrows its shape. */
export type AreaTool = Tool & {
  shapeOf: (points: Position[], context: ToolContext) => ZoneShape;
};

export const areaTool = (tool: Omit<AreaTool, 'finish'>): AreaTool => ({
  ...tool,
  finish: (plan, points, context) =>
    addZone(plan, tool.shapeOf(points, context), context.intl),
});

/** The points may or may not end with the first. */
export function polygonOf(points: Position[]): PolygonGeometry {
  return {type: 'Polygon', coordinates: [tidyRing(points)]};
}
