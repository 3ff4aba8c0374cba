import {distance} from '../geometry/planar';
import {legAt, onTrack, wayBetween, type Track} from '../geometry/track';
import {dot, heading, least, minus} from '../geometry/vectors';
import {groupBy, sumOf} from '../lists';

/** A gate, a gap or a barrier's end: where its middle is on a line, and its width. */
export type Span = {stationM: number; widthM: number};

/** A corner that both lines have, by its station on each. */
type Pin = [oldM: number, newM: number];

/** Where a span would go by itself, and the leg that it must then stay within, if any. */
type Wish = {span: Span; wishM: number; evenM: number; leg?: number};

/** A span that is pushed keeps this far from a corner or a neighbour, if it did before. */
const ROOM_M = 0.5;
/** An end that moves less than this has stayed. */
const STILL_M = 0.005;

const startOf = ({stationM, widthM}: Span): number => stationM - widthM / 2;
const endOf = ({stationM, widthM}: Span): number => stationM + widthM / 2;
const spanning = (fromM: number, toM: number): Span => ({
  stationM: (fromM + toM) / 2,
  widthM: toM - fromM,
});

/** Spans that touch move as one, as an exit does with the gap that it stands in. */
function merged(track: Track, spans: Span[]): Span[] {
  const all: Span[] = [];
  const rising = spans
    .map(span => ({...span, stationM: onTrack(track, span.stationM)}))
    .sort((a, b) => startOf(a) - startOf(b));
  const take = (span: Span, lapM: number): boolean => {
    const last = all.at(-1);
    if (!last || startOf(span) + lapM > endOf(last) + STILL_M) return false;
    const toM = Math.max(endOf(last), endOf(span) + lapM);
    const fromM = Math.min(startOf(last), startOf(span) + lapM);
    all[all.length - 1] = spanning(fromM, toM);
    return true;
  };
  for (const span of rising) if (!take(span, 0)) all.push(span);
  while (track.closed && all.length > 1 && take(all[0]!, track.lengthM)) {
    all.shift();
  }
  return all;
}

/** Rising on both lines. On a ring, the last is the first again, one lap on. */
function pinsOf(from: Track, to: Track): Pin[] {
  if (from.line.length === to.line.length) {
    return from.stations.map((stationM, i) => [stationM, to.stations[i]!]);
  }
  const kept = new Map(to.coordinates.map((at, i) => [`${at}`, i]));
  const isRing = from.closed && to.closed;
  const pins: Pin[] = isRing ? [] : [[0, 0]];
  for (let i = isRing ? 0 : 1; i < from.line.length - 1; i++) {
    const stationM = to.stations[kept.get(`${from.coordinates[i]}`) ?? -1];
    if (stationM === undefined) continue;
    const firstM = pins[0]?.[1] ?? 0;
    const newM = isRing ? firstM + onTrack(to, stationM - firstM) : stationM;
    if (newM >= (pins.at(-1)?.[1] ?? 0)) pins.push([from.stations[i]!, newM]);
  }
  const [oldM, newM] = pins[0] ?? [0, 0];
  if (pins.length === 0) pins.push([0, 0]);
  return [...pins, [oldM + from.lengthM, newM + to.lengthM]];
}

/** The end of an edge that has stayed, or has only moved sideways with the whole edge. */
function steadyEnd(from: Track, to: Track, leg: number): number | undefined {
  const old = [from.line[leg - 1]!, from.line[leg]!] as const;
  const now = [leg - 1, leg].map(i => from.frame.toPoint(to.coordinates[i]!));
  const along = heading(...old);
  const isParallel = Math.abs(dot(along, heading(now[0]!, now[1]!))) > 0.9999;
  return [0, 1].find(end =>
    isParallel
      ? Math.abs(dot(minus(now[end]!, old[end]!), along)) < STILL_M
      : distance(now[end]!, old[end]!) < STILL_M,
  );
}

function wishOf(from: Track, to: Track, pins: Pin[], span: Span): Wish {
  const firstM = pins[0]![0];
  const laps = from.closed
    ? Math.floor((span.stationM - firstM) / from.lengthM)
    : 0;
  const stationM = span.stationM - laps * from.lengthM;
  const lapM = laps * to.lengthM;
  const found = pins.findIndex(([oldM], i) => i > 0 && oldM > stationM);
  const next = found < 0 ? pins.length - 1 : found;
  const [a, b] = [pins[next - 1]!, pins[next]!];
  const share = (stationM - a[0]) / (b[0] - a[0] || 1);
  const evenM = lapM + a[1] + share * (b[1] - a[1]);
  const beside = ([oldM, newM]: Pin): number => lapM + newM + stationM - oldM;

  // What stands on a corner stays on it.
  const touched = [a, b].filter(
    ([oldM]) => Math.abs(stationM - oldM) <= span.widthM / 2 + STILL_M,
  );
  if (touched.length > 0) {
    const wishM = touched.length === 1 ? beside(touched[0]!) : evenM;
    return {span, wishM, evenM};
  }
  const leg = legAt(to, evenM);
  if (from.line.length !== to.line.length) {
    const isOnOneLeg = legAt(from, startOf(span)) === legAt(from, endOf(span));
    return {span, wishM: evenM, evenM, leg: isOnOneLeg ? leg : undefined};
  }
  // An edge that grows at one end leaves what is on it where it was.
  const end = steadyEnd(from, to, next);
  return end === undefined
    ? {span, wishM: evenM, evenM}
    : {span, wishM: beside(end === 0 ? a : b), evenM, leg};
}

/** Keeps the spans of one leg on it and in their order. With no room for that, they are spread evenly. */
function packed(
  to: Track,
  wishes: Wish[],
  roomOf: (span: Span) => number,
): [Span, number][] {
  const lapOf = ({evenM}: Wish): number => evenM - onTrack(to, evenM);
  const row = [...wishes].sort(
    (a, b) => a.evenM - lapOf(a) - (b.evenM - lapOf(b)),
  );
  const leg = row[0]!.leg!;
  const [lowM, highM] = [to.stations[leg - 1]!, to.stations[leg]!];
  // Before each span, and after the last.
  const rooms = [...row, row.at(-1)!].map(({span}, i) =>
    Math.min(roomOf(span), roomOf(row[i - 1]?.span ?? span)),
  );
  const neededM = sumOf(row, ({span}) => span.widthM) + sumOf(rooms, m => m);
  if (neededM > highM - lowM + STILL_M) {
    return row.map(({span, evenM}) => [span, evenM]);
  }
  let edgeM = lowM;
  const middles = row.map((wish, i) => {
    const halfM = wish.span.widthM / 2;
    const middleM = Math.max(
      wish.wishM - lapOf(wish),
      edgeM + rooms[i]! + halfM,
    );
    edgeM = middleM + halfM;
    return middleM;
  });
  edgeM = highM;
  for (let i = row.length - 1; i >= 0; i--) {
    const halfM = row[i]!.span.widthM / 2;
    middles[i] = Math.min(middles[i]!, edgeM - rooms[i + 1]! - halfM);
    edgeM = middles[i]! - halfM;
  }
  return row.map((wish, i) => [wish.span, middles[i]! + lapOf(wish)]);
}

/**
 * For a line that has changed, gives the new station of any place in one of
 * these spans. Each span keeps its width, its edge, and if it can its place.
 */
export function carrier(
  from: Track,
  to: Track,
  spans: Span[],
): (stationM: number) => number {
  const blocks = merged(from, spans);
  const pins = pinsOf(from, to);
  const clearOf = (span: Span, stationM: number): number =>
    Math.abs(wayBetween(from, span.stationM, stationM)) - span.widthM / 2;

  function roomOf(span: Span): number {
    const leg = legAt(from, span.stationM);
    return Math.min(
      ROOM_M,
      clearOf(span, from.stations[leg - 1]!),
      clearOf(span, from.stations[leg]!),
      ...blocks
        .filter(other => other !== span)
        .map(other => clearOf(span, other.stationM) - other.widthM / 2),
    );
  }

  const wishes = blocks.map(span => wishOf(from, to, pins, span));
  const places = [...groupBy(wishes, ({leg}) => leg)].flatMap(([leg, row]) =>
    leg === undefined
      ? row.map(({span, wishM}): [Span, number] => [span, wishM])
      : packed(to, row, roomOf),
  );

  return stationM => {
    const [span, newM] = least(places, ([one]) => clearOf(one, stationM))!;
    const offsetM = wayBetween(from, span.stationM, stationM);
    const laps = (stationM - offsetM - span.stationM) / from.lengthM;
    return newM + offsetM + Math.round(laps) * to.lengthM;
  };
}
