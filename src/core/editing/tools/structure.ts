import {defineMessages} from '@formatjs/intl';

import {structureKindWords, structures} from '../../objects/structure';
import {newStructure} from '../../plan/create';
import type {Plan, Structure} from '../../plan/records';
import {parseRecord} from '../../plan/validate';
import {createNamer} from '../names';
import {added, type Change} from '../outcome';
import {edgesOf} from '../paths';
import {presetCorners, PRESETS, type Preset} from '../presets';
import {polygonOf, type AreaTool} from './areaTool';
import {circle} from './circle';
import {freehand} from './freehand';
import {polygon} from './polygon';
import {rectangle} from './rectangle';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  place: {
    id: 'tool.structure.place',
    defaultMessage: '{front} × {depth}. Tap where it stands',
  },
});

const SHARED = {
  id: 'structure',
  icon: 'storefront',
  name: structures.words.one,
};

const add = (plan: Plan, record: Structure): Change =>
  added(plan, 'structures', parseRecord('structures', record));

const drawn = ({shapeOf, ...tool}: AreaTool): Tool => ({
  ...tool,
  ...SHARED,
  variant: {icon: tool.icon, name: tool.name},
  finish: (plan, points, context) =>
    add(plan, newStructure(plan, shapeOf(points, context))),
});

const placed = (preset: Preset): Tool => ({
  ...SHARED,
  variant: preset,
  hint: m.place,
  hintLengths: {front: preset.frontM, depth: preset.depthM},
  minPoints: 1,
  maxPoints: 1,
  sketch([at], plan) {
    if (!at) return lineSketch([]);
    const path = {corners: presetCorners(plan, preset, at), closed: true};
    return {...path, legs: edgesOf(path).slice(0, 2)};
  },
  finish(plan, [at], {intl}) {
    const geometry = polygonOf(presetCorners(plan, preset, at!));
    const record = newStructure(
      plan,
      {shape: 'rectangle', geometry},
      preset.kind,
    );
    // One that is named for its type is numbered with the others of the plan.
    if (preset.name !== structureKindWords[preset.kind]) {
      const name = intl.formatMessage(preset.name);
      record.name = createNamer(plan.structures)(name);
    }
    return add(plan, record);
  },
});

/** Each way to draw a structure. The toolbar starts the first. */
export const STRUCTURE_TOOLS: Tool[] = [
  ...[rectangle, polygon, circle, freehand].map(drawn),
  ...PRESETS.map(placed),
];

export const structure = STRUCTURE_TOOLS[0]!;
