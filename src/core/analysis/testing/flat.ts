// Plane geometry on [x, y] pairs, written apart from the product's so that the two can disagree.

export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const between = (a, b, share) => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Above 0 when `c` is left of a → b. */
export const side = (a, b, c) =>
  (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

export const turned = ([x, y], angle) => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** The point this far to the left of `at`, for someone who faces along a → b. */
export function leftOf(at, [a, b], byM) {
  const scale = byM / distance(a, b);
  return [at[0] - (b[1] - a[1]) * scale, at[1] + (b[0] - a[0]) * scale];
}

export const sum = (list, valueOf) =>
  list.reduce((total, item) => total + valueOf(item), 0);

export const legsOf = line => line.slice(1).map((to, i) => [line[i], to]);
export const edgesOf = ring => legsOf([...ring, ring[0]]);
export const lengthOf = line => sum(legsOf(line), ([a, b]) => distance(a, b));
export const isLoop = line => distance(line[0], line.at(-1)) < 1e-9;

export const cross = (a, b, c, d) =>
  side(a, b, c) > 0 !== side(a, b, d) > 0 &&
  side(c, d, a) > 0 !== side(c, d, b) > 0;

export function nearestOn(a, b, to) {
  const along = (to[0] - a[0]) * (b[0] - a[0]) + (to[1] - a[1]) * (b[1] - a[1]);
  return between(a, b, Math.min(1, Math.max(0, along / distance(a, b) ** 2)));
}

/** The nearest point of a line, with its leg and its distance along the line. */
export function footOn(line, to) {
  let best = {offM: Infinity};
  let passedM = 0;
  for (const leg of legsOf(line)) {
    const at = nearestOn(...leg, to);
    const offM = distance(at, to);
    if (offM < best.offM) {
      best = {at, leg, offM, alongM: passedM + distance(leg[0], at)};
    }
    passedM += distance(...leg);
  }
  return best;
}

/** The part of a line between two distances along it. On a loop they may pass its ends. */
export function partOf(line, fromM, toM) {
  const laps = isLoop(line)
    ? [...line, ...line.slice(1), ...line.slice(1)]
    : line;
  let passedM = isLoop(line) ? -lengthOf(line) : 0;
  const part = [];
  for (const [a, b] of legsOf(laps)) {
    const legM = distance(a, b);
    const [low, high] = [
      Math.max(0, fromM - passedM),
      Math.min(legM, toM - passedM),
    ];
    passedM += legM;
    if (high - low < 1e-6) continue;
    if (part.length === 0) part.push(between(a, b, low / legM));
    part.push(between(a, b, high / legM));
  }
  return part;
}

export const pointAlong = (line, alongM) => partOf(line, 0, alongM).at(-1);

/** What is left of a line once each opening, {at, widthM}, is cut out of it. */
export function runsOf(line, openings = []) {
  if (openings.length === 0) return [line];
  const cuts = openings
    .map(({at, widthM}) =>
      [-1, 1].map(way => footOn(line, at).alongM + (way * widthM) / 2),
    )
    .sort((a, b) => a[0] - b[0]);
  const lengthM = lengthOf(line);
  if (!isLoop(line)) cuts.push([lengthM, lengthM]);
  let fromM = isLoop(line) ? Math.max(...cuts.map(cut => cut[1])) - lengthM : 0;
  const runs = [];
  for (const [lowM, highM] of cuts) {
    runs.push(partOf(line, fromM, lowM));
    fromM = Math.max(fromM, highM);
  }
  return runs.filter(run => run.length > 1);
}

export const contains = (ring, [x, y]) =>
  edgesOf(ring).filter(
    ([a, b]) =>
      a[1] > y !== b[1] > y &&
      x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0]),
  ).length %
    2 ===
  1;

export const areaOf = ring =>
  sum(edgesOf(ring), ([a, b]) => side(ring[0], a, b)) / 2;

export function boundsOf(points) {
  const [xs, ys] = [0, 1].map(axis => points.map(point => point[axis]));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}
