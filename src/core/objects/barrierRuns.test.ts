import {frameAt} from '../geometry/frame';
import type {Barrier} from '../plan/records';
import {barrierRuns} from './barrierRuns';

type XY = [number, number];
const frame = frameAt([179.9999, 60]);
const place = ([x, y]: XY) => frame.toPosition({x, y});
const mm = (metres: number) => Math.round(metres * 1000) / 1000 + 0;

const fence = (
  line: string,
  ...gaps: [...XY, widthM: number][]
): Pick<Barrier, 'geometry' | 'gaps'> => ({
  geometry: {
    type: 'LineString',
    coordinates: line.split(' ').map(at => place(JSON.parse(`[${at}]`))),
  },
  gaps: gaps.map(([x, y, widthM], i) => ({
    id: `${i}`,
    at: place([x, y]),
    widthM,
  })),
});
const runs = (...shape: Parameters<typeof fence>) =>
  barrierRuns(fence(...shape)).map(run =>
    run
      .map(frame.toPoint)
      .map(({x, y}) => `${mm(x)},${mm(y)}`)
      .join(' '),
  );
const SQUARE = '0,0 10,0 10,10 0,10 0,0';

test('a barrier without gaps is its own line', () => {
  const barrier = fence(SQUARE);
  expect(barrierRuns(barrier)).toHaveLength(1);
  expect(barrierRuns(barrier)[0]).toBe(barrier.geometry.coordinates);
});

test('a gap is centred on the nearest point of the line', () => {
  expect(runs('0,0 20,0', [5, 3, 2])).toEqual(['0,0 4,0', '6,0 20,0']);
});

test('a gap runs round a bend, and stops at an end', () => {
  expect(runs('0,0 10,0 10,10', [9, 0, 4], [10, 10, 2])).toEqual([
    '0,0 7,0',
    '10,1 10,9',
  ]);
});

test('gaps that meet or overlap leave nothing between them', () => {
  expect(runs('0,0 20,0', [9, 0, 2], [5, 0, 2], [7, 0, 2], [9, 0, 1])).toEqual([
    '0,0 4,0',
    '10,0 20,0',
  ]);
  expect(runs(SQUARE, [5, 0, 41])).toEqual([]);
});

test('a closed line is joined at its seam, unless a gap lies over it', () => {
  expect(runs(SQUARE, [10, 5, 2])).toEqual(['10,6 10,10 0,10 0,0 10,0 10,4']);
  expect(runs(SQUARE, [1, 0, 4])).toEqual(['3,0 10,0 10,10 0,10 0,1']);
  expect(runs(SQUARE, [0, 1, 4])).toEqual(['1,0 10,0 10,10 0,10 0,3']);
});
