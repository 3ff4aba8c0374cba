import type {Block, TableRow, Tone} from '../../../core/formats/report/model';
import {indexesOf} from '../../../core/lists';

/** Longer tables and lists start folded, so that what follows stays in reach. */
const FOLD_FROM = 9;
const FOLDED_ENTRIES = 4;

const WORST_FIRST: Tone[] = ['fail', 'critical', 'condition', 'high'];

function rankOf({cells}: TableRow): number {
  const rank = WORST_FIRST.findIndex(tone =>
    cells.some(cell => typeof cell !== 'string' && cell.tone === tone),
  );
  return rank < 0 ? WORST_FIRST.length : rank;
}

/**
 * What a folded block shows: its worst rows and its total, so that folding never
 * leaves only good news. Null for a block that is shown whole.
 */
export function foldedEntries(
  block: Block,
): {indexes: number[]; outOf: number} | null {
  let entries: number[] = [];
  let totals: number[] = [];
  if (block.kind === 'list') entries = indexesOf(block.items);
  if (block.kind === 'table') {
    const {rows} = block;
    const ranks = rows.map(rankOf);
    totals = indexesOf(rows).filter(i => rows[i]!.isTotal);
    entries = indexesOf(rows)
      .filter(i => !rows[i]!.isTotal)
      .sort((a, b) => ranks[a]! - ranks[b]! || a - b);
  }
  if (entries.length < FOLD_FROM) return null;
  return {
    indexes: [...entries.slice(0, FOLDED_ENTRIES), ...totals],
    outOf: entries.length,
  };
}
