import {
  addLimit,
  columnOf,
  dequeue,
  enqueue,
  type Basis,
  type Limit,
  type Party,
  type Variable,
} from './basis';
import {firstStop} from './firstStop';
import {exchange, extend, removeAt, solved, weighted} from './inverse';

/** Makes another of the party's mixes its key, and gives the old key that line. */
function swapKey({basics, inverse}: Basis, party: Party): void {
  const {key, others} = party;
  const heir = others[0]!;
  const weights = new Array<number>(basics.length).fill(0);
  for (const {line} of others) weights[line] = -1;
  inverse[heir.line] = weighted(inverse, weights);
  basics[heir.line] = others[0] = key;
  key.line = heir.line;
  heir.line = -1;
  party.key = heir;
}

/** A new mix, or a limit to move away from: `sign` is -1 to move past it. */
export type Move = {variable: Variable} | {limit: Limit; sign: number};

/** One step of the simplex method. False if nothing stops the move. */
export function pivot(basis: Basis, move: Move): boolean {
  const {basics, inverse, limits} = basis;
  const entering = 'variable' in move ? move.variable : null;
  const sign = 'limit' in move ? move.sign : 1;
  if (entering) enqueue(basis, entering);
  const rates = solved(
    inverse,
    'limit' in move
      ? new Map([[move.limit.place, 1]])
      : columnOf(basis, move.variable),
  );

  const moving: Variable[] = [];
  const keys = new Set<Variable>();
  const shift = (variable: Variable, change: number): void => {
    variable.change = change;
    moving.push(variable);
    if (!variable.party) return;
    variable.party.key.change -= change;
    keys.add(variable.party.key);
  };
  if (entering) shift(entering, 1);
  for (let i = 0; i < rates.length; i++) {
    if (rates[i] !== 0) shift(basics[i]!, -sign * rates[i]!);
  }
  keys.forEach(key => moving.push(key));
  const stop = firstStop(basis, moving);
  const changes = basics.map(({change}) => change);
  const leavingChange = stop.variable?.change ?? 0;
  for (const variable of moving) {
    if (stop.step < Infinity) variable.value += variable.change * stop.step;
    variable.change = 0;
  }
  if (stop.step === Infinity) return false;

  let line = basics.length;
  const leaving = stop.variable;
  if (leaving) {
    const {party} = leaving;
    if (!party) return false;
    dequeue(basis, leaving);
    if (leaving === party.key && party.others.length === 0) {
      party.key = entering!;
      return true;
    }
    if (leaving === party.key) swapKey(basis, party);
    ({line} = leaving);
    changes[line] = leavingChange;
    party.others.splice(party.others.indexOf(leaving), 1);
  } else {
    extend(inverse, addLimit(basis, stop.queue!, stop.walkMin));
    changes.push(-stop.rate);
  }
  exchange(
    inverse,
    changes.map(change => -sign * change),
    line,
  );

  if ('variable' in move) {
    basics[line] = move.variable;
    move.variable.line = line;
    move.variable.party!.others.push(move.variable);
    return true;
  }
  // The limit's slack is now basic, so the limit need not be written down.
  const {place, queue} = move.limit;
  if (leaving) removeAt(basics, line);
  if (basics[line]) basics[line]!.line = line;
  removeAt(inverse, line);
  for (const other of inverse) removeAt(other, place);
  removeAt(limits, place);
  if (limits[place]) limits[place]!.place = place;
  queue.limits = queue.limits.filter(limit => limit !== move.limit);
  return true;
}
