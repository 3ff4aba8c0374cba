import {distinct, sumOf} from '../../lists';
import type {Site} from './site';
import type {Trap} from './traps';

/** A batch takes no more than this share of any width beyond what its widest exit does. */
const EXTRA_SHARE = 0.02;

type Batch = {traps: Trap[]; lostM: Map<readonly number[], number[]>};

/**
 * On a site of many exits, sets of them that can be lost together for little more
 * harm than the widest alone. If the site bears that, it bears the loss of each.
 */
export function batchesOf({zones, survey}: Site, traps: Trap[]): Trap[][] {
  const widthOf = (exits: readonly number[]): number =>
    sumOf(exits, exit => survey.places[exit]!.widthM);
  const all = traps.flatMap(({exits}) => exits);
  const sets = [all, ...distinct(zones.map(({exits}) => exits))];
  const spareM = new Map(sets.map(set => [set, EXTRA_SHARE * widthOf(set)]));
  const setsWith = survey.places.map((): (readonly number[])[] => []);
  for (const set of sets) for (const exit of set) setsWith[exit]!.push(set);

  const most = 1 + Math.floor(EXTRA_SHARE * traps.length);
  const batches = Array.from(
    {length: Math.ceil(traps.length / most)},
    (): Batch => ({traps: [], lostM: new Map()}),
  );
  traps.forEach((trap, turn) => {
    const widthM = widthOf(trap.exits);
    const own = distinct(trap.exits.flatMap(exit => setsWith[exit]!));
    // People who are trapped leave room for others, so such a loss hides part of the next.
    const takes = (batch: Batch): boolean =>
      batch.traps.every(
        ({stands}) => stands.length + trap.stands.length === 0,
      ) &&
      own.every(set => {
        const widths = [...(batch.lostM.get(set) ?? []), widthM];
        return (
          sumOf(widths, each => each) - Math.max(...widths) <= spareM.get(set)!
        );
      });
    // Dealing them round keeps neighbours apart.
    const first = turn % batches.length;
    const batch =
      batches.find((other, i) => i >= first && takes(other)) ??
      batches[batches.push({traps: [], lostM: new Map()}) - 1]!;
    batch.traps.push(trap);
    for (const set of own)
      batch.lostM.set(set, [...(batch.lostM.get(set) ?? []), widthM]);
  });
  return batches.map(batch => batch.traps).filter(batch => batch.length > 0);
}
