import {EXIT_LOOKS} from '../../../objects/exit';
import {pairs, planOf, rectangle} from '../../../testing/sites';
import {reportSource} from '../../testing/reportSource';
import {ROUTE_LOOK, withRoutes} from './routeMarks';
import {sitePlanSection} from './sitePlan';

const numbersIn = ({attributes}) => attributes.d.match(/-?[\d.]+/g).map(Number);
const barsIn = marks =>
  marks
    .filter(
      ({attributes: {stroke, strokeWidth}}) =>
        stroke === EXIT_LOOKS.open.colour && strokeWidth > 4,
    )
    .map(numbersIn);

test('a gate is drawn along its fence at its width, and the routes end at it', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(1, 1, 98, 48)], population: 500}],
    barriers: [{line: pairs('0,0 100,0 100,50 0,50 0,0')}],
    exits: [{at: [100, 25], widthM: 5, zoneIds: ['zones0']}],
  });
  const [
    {
      drawing: {marks},
      legend,
    },
  ] = sitePlanSection(withRoutes(reportSource(plan))).blocks;
  const field = numbersIn(marks[0]).filter((_, i) => i % 2 === 0);
  const unitsPerMetre = (Math.max(...field) - Math.min(...field)) / 98;
  const [bar] = barsIn(marks);
  expect(bar.at(-2)).toBeCloseTo(bar[0], 1);
  expect(Math.abs(bar.at(-1) - bar[1]) / unitsPerMetre).toBeCloseTo(5, 1);
  expect(marks.map(({text}) => text)).toContain('E1 · 5.0 m');

  const routes = marks.find(
    ({attributes}) => attributes.fill === ROUTE_LOOK.area.fill,
  );
  const eastmost = Math.max(...numbersIn(routes).filter((_, i) => i % 2 === 0));
  expect(Math.abs(eastmost - bar[0]) / unitsPerMetre).toBeLessThan(1);
  expect(legend.at(-1).description).toContain('Directed routes');
});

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
  const exits = barsIn(marks).map(([x1, y1, x2, y2]) => ({
    cx: (x1 + x2) / 2,
    cy: (y1 + y2) / 2,
    r: Math.abs(x2 - x1) / 2,
  }));
  const plates = marks
    .filter(({attributes}) => attributes.fillOpacity)
    .map(numbersIn);
  const hidden = exits.filter(({cx, cy, r}) =>
    plates.some(
      ([x, y, width, height]) =>
        cx + r > x && cx - r < x + width && cy + r > y && cy - r < y + height,
    ),
  );
  expect([exits.length, plates.length]).toEqual([5, 6]);
  expect(hidden).toEqual([]);
  expect(marks.map(({text}) => text?.replace(' · 2.0 m', ''))).toEqual(
    expect.arrayContaining(['Z1 Field', 'E1', 'E2', 'E3', 'E4', 'E5']),
  );
});
