import {barrier} from './barrier';
import {circle} from './circle';
import {congestionPoint} from './congestionPoint';
import {corridor} from './corridor';
import {exit} from './exit';
import {freehand} from './freehand';
import {measure} from './measure';
import {polygon} from './polygon';
import {rectangle} from './rectangle';
import {structure, STRUCTURE_TOOLS} from './structure';
import type {Tool} from './tool';

/** The toolbar: areas, then lines and points. A new tool is a file beside this one, listed here. */
export const TOOL_ROWS: Tool[][] = [
  [polygon, rectangle, circle, freehand, structure],
  [barrier, exit, congestionPoint, corridor, measure],
];

/** The other ways to use a tool, with itself; none for most. */
export const variantsOf = ({id}: Tool): Tool[] =>
  STRUCTURE_TOOLS.filter(tool => tool.id === id);
