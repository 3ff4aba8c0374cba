import {
  distance,
  nearestOnSegment,
  ringsContain,
} from '../../../geometry/planar';

/** The random sites lie within this of their middle. */
const HALF_M = 32;
export const CELL_M = 0.2;
const SIDE = Math.round((2 * HALF_M) / CELL_M);

const points = line => line.map(([x, y]) => ({x, y}));
const centreOf = cell => ({
  x: ((cell % SIDE) + 0.5) * CELL_M - HALF_M,
  y: (Math.floor(cell / SIDE) + 0.5) * CELL_M - HALF_M,
});
const indexAt = metres => Math.floor((metres + HALF_M) / CELL_M);

function cellsNear(outline, marginM, covers) {
  const [[left, right], [low, high]] = ['x', 'y'].map(axis => {
    const values = outline.map(point => point[axis]);
    return [
      Math.max(0, indexAt(Math.min(...values) - marginM)),
      Math.min(SIDE - 1, indexAt(Math.max(...values) + marginM)),
    ];
  });
  const cells = [];
  for (let row = low; row <= high; row++) {
    for (let cell = row * SIDE + left; cell <= row * SIDE + right; cell++) {
      if (covers(centreOf(cell))) cells.push(cell);
    }
  }
  return cells;
}

function cellsIn({rings}) {
  const ring = points(rings[0]);
  return cellsNear(ring, 0, at => ringsContain([ring], at));
}

const cellsAlong = ([a, b], widthM, spares = () => false) =>
  cellsNear([a, b], widthM / 2, at => {
    const foot = nearestOnSegment(at, a, b);
    return (
      foot !== a &&
      foot !== b &&
      distance(at, foot) <= widthM / 2 &&
      !spares(foot)
    );
  });

/** The cells that the disc's centre gets to from the grid's corner. */
function reached(blocked, radiusM) {
  const shut = blocked.slice();
  const cells = Math.ceil(radiusM / CELL_M);
  const halfRows = Array.from({length: 2 * cells + 1}, (_, i) =>
    Math.floor(Math.sqrt((radiusM / CELL_M) ** 2 - (i - cells) ** 2)),
  );
  const around = [1, -1, SIDE, -SIDE];
  blocked.forEach((isBlocked, cell) => {
    if (!isBlocked || around.every(by => blocked[cell + by])) return;
    halfRows.forEach((half, i) => {
      const middle = cell + (i - cells) * SIDE;
      if (half >= 0) shut.fill(1, middle - half, middle + half + 1);
    });
  });
  const seen = new Uint8Array(shut.length);
  for (const pending = [0]; pending.length > 0;) {
    const cell = pending.pop();
    if (shut[cell] !== 0 || seen[cell]) continue;
    seen[cell] = 1;
    pending.push(cell + 1, cell - 1, cell + SIDE, cell - SIDE);
  }
  return seen;
}

/**
 * Whether a disc gets to each lane's centre line, by brute force on a grid. It reads
 * the site as it was drawn: straight lanes and fences, each fence with its own `gate`.
 */
export function gridAccess({zones, structures, barriers, corridors}) {
  const grid = new Uint8Array(SIDE * SIDE);
  const paint = (cells, value) => cells.forEach(cell => (grid[cell] = value));
  const isClosed = ({kind}) => kind === 'no-public';
  for (const zone of zones) paint(cellsIn(zone), 1);
  for (const area of structures.filter(isClosed)) paint(cellsIn(area), 0);
  for (const {line, widthM} of corridors)
    paint(cellsAlong(points(line), widthM), 0);
  for (const {line, thicknessM, gate} of barriers) {
    const isOpened = at =>
      gate?.enabled &&
      Math.hypot(at.x - gate.at[0], at.y - gate.at[1]) < gate.widthM / 2;
    paint(cellsAlong(points(line), thicknessM, isOpened), 1);
  }
  for (const area of structures) if (!isClosed(area)) paint(cellsIn(area), 1);

  return diameterM => {
    const seen = reached(grid, diameterM / 2);
    return corridors.map(({line, widthM}) => {
      const [a, b] = points(line);
      const inward = 1 / Math.hypot(b.x - a.x, b.y - a.y);
      const inner = [inward, 1 - inward].map(share => ({
        x: a.x + (b.x - a.x) * share,
        y: a.y + (b.y - a.y) * share,
      }));
      return cellsAlong(inner, Math.max(2 * CELL_M, widthM - diameterM)).some(
        cell => seen[cell],
      );
    });
  };
}
