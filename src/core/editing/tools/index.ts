import {barrier} from './barrier';
import {circle} from './circle';
import {congestionPoint} from './congestionPoint';
import {corridor} from './corridor';
import {exit} from './exit';
import {freehand} from './freehand';
import {measure} from './measure';
import {polygon} from './polygon';
import {rectangle} from './rectangle';
import type {Tool} from './tool';

/** The toolbar, in order. A new tool is a file beside this one, listed here. */
export const TOOLS: Tool[] = [
  polygon,
  rectangle,
  circle,
  freehand,
  measure,
  barrier,
  exit,
  congestionPoint,
  corridor,
];
