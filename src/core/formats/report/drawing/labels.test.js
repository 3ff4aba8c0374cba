import {planOf, rectangle} from '../../../testing/sites';
import {reportSource} from '../../testing/reportSource';
import {sitePlanSection} from './sitePlan';

test('no label on the site plan hides an exit, and every exit has its key', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 200, 100)]}],
    // One where the zone's label would go, and a row closer than a key is wide.
    exits: [
      [100, 50],
      [0, 0],
      [6, 0],
      [12, 0],
      [18, 0],
    ].map(at => ({at})),
  });
  const {marks} = sitePlanSection(reportSource(plan)).blocks[0].drawing;
  const exits = marks
    .filter(({tag}) => tag === 'circle')
    .map(mark => mark.attributes);
  const plates = marks
    .filter(({attributes}) => attributes.fillOpacity)
    .map(({attributes}) => attributes.d.match(/-?[\d.]+/g).map(Number));
  const hidden = exits.filter(({cx, cy, r}) =>
    plates.some(
      ([x, y, width, height]) =>
        cx + r > x && cx - r < x + width && cy + r > y && cy - r < y + height,
    ),
  );
  expect([exits.length, plates.length]).toEqual([5, 6]);
  expect(hidden).toEqual([]);
  expect(marks.map(({text}) => text)).toEqual(
    expect.arrayContaining(['Z1 Field', 'E1', 'E2', 'E3', 'E4', 'E5']),
  );
});
