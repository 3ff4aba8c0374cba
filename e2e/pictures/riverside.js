const {frameAt} = require('../../src/core/geometry/frame');
const create = require('../../src/core/plan/create');
const {DEFAULT_STANDARD} = require('../../src/core/plan/standards');

const {toPosition} = frameAt([-0.1657, 51.5073]);
const at = ([x, y]) => toPosition({x, y});
/** From x, y, x, y… in metres east and north. */
const line = (...xys) =>
  xys.flatMap((x, i) => (i % 2 ? [] : [at([x, xys[i + 1]])]));
const outline = (shape, ...xys) => ({
  shape,
  geometry: {type: 'Polygon', coordinates: [line(...xys, xys[0], xys[1])]},
});
const box = (w, s, e, n) => outline('rectangle', w, s, e, s, e, n, w, n);

/** A made-up festival that passes as planned, and fails when sold out with a gate shut. */
function riverside() {
  const plan = create.newPlan(
    'Riverside Festival',
    DEFAULT_STANDARD,
    'Baseline',
  );
  const zone = (name, type, population, shape) => ({
    ...create.newZone(plan, name, shape),
    type,
    population,
  });
  // prettier-ignore
  plan.zones = [
    zone('Main stage', 'stage', 0, box(-22, 48, 10, 60)),
    zone('Front of stage', 'ga', 1408, box(-28, 28, 16, 44)),
    zone('Main lawn', 'ga', 3200, outline('polygon', -28, 26, -40, 14, -40, -16, 28, -16, 28, 14, 16, 26)),
    zone('VIP area', 'vip', 380, box(-40, -52, -12, -26)),
    zone('Food court', 'other', 520, outline('polygon', -2, -24, -2, -52, 20, -52, 28, -44, 28, -24)),
  ];
  // prettier-ignore
  plan.barriers = [
    line(33, -60, -46, -60, -46, 36, -28, 66, 42, 66, 42, -60, 39, -60),
    line(-11, -38, -11, -25, -41, -25, -41, -53, -11, -53, -11, -40),
  ].map(corners => create.newBarrier(plan, corners));
  const exit = (name, widthM, place) => ({
    ...create.newExit(
      plan,
      at(place),
      plan.zones.map(({id}) => id),
    ),
    name,
    widthM,
  });
  plan.exits = [
    exit('Main gate', 4, [-6, -60]),
    exit('West gate', 2.5, [-46, 20]),
    exit('River gate', 3, [22, 66]),
  ];
  plan.corridors = [create.newCorridor(plan, line(36, -62, 36, 50))];
  plan.scenarios.push({
    ...plan.scenarios[0],
    id: 'sold-out',
    name: 'Sold out, west gate shut',
    popMultiplier: 1.1,
    disabledExitIds: [plan.exits[1].id],
    isBaseline: false,
  });
  const [lng, lat] = at([2, 2]);
  plan.project = {...plan.project, zoom: 18.25, centre: {lng, lat}};
  return plan;
}

module.exports = {riverside};
