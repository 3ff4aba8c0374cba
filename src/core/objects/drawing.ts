import {scenarioOf} from '../plan/edits';
import type {Plan} from '../plan/records';
import {coverOf, type Cover, type Footprint} from './footprint';
import type {Shown} from './kind';
import {LAYERS, type Emphasis, type Look} from './look';
import {
  figuresIn,
  kindOf,
  OBJECT_LISTS,
  type FigureLists,
  type FiguresOf,
  type ObjectList,
  type ObjectOf,
} from './registry';

/** An object as the map, the site plan and KML all draw it. */
export type Drawn = {
  list: ObjectList;
  record: ObjectOf<ObjectList>;
  shown: Shown<FiguresOf<ObjectList>>;
  footprint: Footprint;
  cover: Cover;
  look: Look;
};

export type DrawingOptions = {
  emphasis?: Emphasis;
  /** The active one unless given. */
  scenarioId?: string;
  includes?: (list: ObjectList, id: string) => boolean;
};

export const heightOf = (list: ObjectList): number =>
  LAYERS.indexOf(kindOf(list).layer);

const LOWEST_FIRST = [...OBJECT_LISTS].sort(
  (a, b) => heightOf(a) - heightOf(b),
);
const NO_FIGURES = {};

/** A plan's objects, lowest first. */
export function drawingOf(
  plan: Plan,
  analysis: FigureLists,
  {emphasis = 'plan', scenarioId, includes = () => true}: DrawingOptions = {},
): Drawn[] {
  const closed = new Set(scenarioOf(plan, scenarioId).disabledExitIds);
  return LOWEST_FIRST.flatMap(list => {
    const kind = kindOf(list);
    const drawn = plan[list]
      .filter(({id}) => includes(list, id))
      .map((record): Drawn => {
        const shown = {
          figures: figuresIn(analysis, list, record.id) ?? NO_FIGURES,
          closedInScenario: closed.has(record.id),
          emphasis,
        };
        const footprint = kind.footprint(record, plan.standard, shown.figures);
        const look = kind.look(record, shown);
        return {
          list,
          record,
          shown,
          footprint,
          cover: coverOf(footprint),
          look,
        };
      });
    // Whichever zone owns shared ground lies on top: the smaller, or else the earlier.
    return kind.layer === 'ground'
      ? drawn.reverse().sort((a, b) => b.cover.sizeM2 - a.cover.sizeM2)
      : drawn.sort((a, b) => (a.look.rank ?? 0) - (b.look.rank ?? 0));
  });
}

/** Objects that follow one another and look alike, which can be drawn as one. */
export function byLook(drawing: Drawn[]): {look: Look; objects: Drawn[]}[] {
  const groups: {look: Look; objects: Drawn[]}[] = [];
  for (const drawn of drawing) {
    const last = groups.at(-1);
    if (last?.look === drawn.look) last.objects.push(drawn);
    else groups.push({look: drawn.look, objects: [drawn]});
  }
  return groups;
}
