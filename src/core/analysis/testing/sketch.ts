import {frameAt} from '../../geometry/frame';
import {LONDON, planOf} from '../../testing/sites';
import {turned} from './flat';

// A sketch is a site in metres, as `planOf` takes it, with an id on every record. It may
// also have a barrier's `gaps`, values of its `standard`, and a `place` on Earth.

const placeOf = ({place}) => ({origin: LONDON, turn: 0, ...place});

export function planFrom(sketch) {
  const {zones, structures, barriers, exits, standard} = sketch;
  const {origin, turn} = placeOf(sketch);
  const placed = ({at: point, widthM}, i) => {
    const [x, y] = turned(point, turn);
    return {id: `gap${i}`, at: frameAt(origin).toPosition({x, y}), widthM};
  };
  const plan = planOf(
    {
      zones,
      structures,
      barriers: barriers.map(barrier => ({
        ...barrier,
        gaps: barrier.gaps?.map(placed),
      })),
      exits,
    },
    {origin, turn},
  );
  const centre = {lng: origin[0], lat: origin[1]};
  return {
    ...plan,
    project: {...plan.project, centre},
    standard: {...plan.standard, ...standard},
  };
}

/** Takes a longitude and latitude back to the sketch's metres. */
export function sketchPoint(sketch, position) {
  const {origin, turn} = placeOf(sketch);
  const {x, y} = frameAt(origin).toPoint(position);
  return turned([x, y], -turn);
}

/** The sketch with every point moved. `move` is also given the point's record. */
export function redrawn(sketch, move) {
  const area = record => ({
    ...record,
    rings: record.rings.map(ring => ring.map(point => move(point, record))),
  });
  return {
    ...sketch,
    zones: sketch.zones.map(area),
    structures: sketch.structures.map(area),
    barriers: sketch.barriers.map(barrier => ({
      ...barrier,
      line: barrier.line.map(point => move(point, barrier)),
      gaps: barrier.gaps?.map(gap => ({...gap, at: move(gap.at, barrier)})),
    })),
    exits: sketch.exits.map(exit => ({...exit, at: move(exit.at, exit)})),
  };
}

/** The sketch with some values of the records with these ids replaced. */
export const changed = (sketch, list, ids, values) => ({
  ...sketch,
  [list]: sketch[list].map(record =>
    ids.includes(record.id) ? {...record, ...values} : record,
  ),
});
