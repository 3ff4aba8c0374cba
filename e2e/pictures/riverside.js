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
    zone('Main stage', 'stage', 0, box(-20, 46, 10, 57)),
    {...zone('Front of stage', 'ga', 1400, box(-26, 27, 16, 43)), safeDensity: 3.5},
    zone('Main lawn', 'ga', 3200, outline('polygon', -26, 27, -42, 14, -42, -20, 29, -20, 29, 14, 16, 27)),
    zone('VIP area', 'vip', 320, box(-42, -54, -14, -27)),
    zone('Food court', 'other', 520, box(-3, -54, 29, -27)),
  ];
  const structure = (kind, name, shape) => ({
    ...create.newStructure(plan, shape, kind),
    name,
  });
  const stalls = [-2, 2.5, 7, 11.5, 16, 20.5, 25].map((x, i) =>
    structure('stall', `Stall ${i + 1}`, box(x, -54, x + 3, -51)),
  );
  plan.structures = [
    structure('no-public', 'Pit', box(-26, 43, 16, 46)),
    structure('building', 'Mixer', box(-9, 14, -1, 20)),
    structure('building', 'Toilets', box(-42, -20, -26, -14)),
    structure('stall', 'Bar', box(17, -20, 29, -14)),
    ...stalls,
  ];
  const gap = place => ({id: create.newId(), at: at(place), widthM: 2});
  // prettier-ignore
  plan.barriers = [
    create.newBarrier(plan, line(-46, -60, -46, 68, 41, 68, 41, -60, -46, -60)),
    {
      ...create.newBarrier(plan, plan.zones[3].geometry.coordinates[0]),
      gaps: [gap([-14, -44]), gap([-32, -27])],
    },
  ];
  const exit = (name, widthM, place) => ({
    ...create.newExit(
      plan,
      at(place),
      plan.zones.map(({id}) => id),
    ),
    name,
    widthM,
  });
  const vehicleGate = (name, place) => ({
    ...exit(name, 5, place),
    use: 'vehicles',
    zoneIds: [],
  });
  plan.exits = [
    exit('Main gate', 4, [-8, -60]),
    exit('West gate', 4, [-46, 30]),
    exit('River gate', 4, [41, 22]),
    vehicleGate('EMS in', [35, -60]),
    vehicleGate('EMS out', [-46, 62]),
  ];
  plan.corridors = [create.newCorridor(plan, line(35, -66, 35, 62, -52, 62))];
  plan.scenarios.push({
    ...plan.scenarios[0],
    id: 'sold-out',
    name: 'Sold out, west gate shut',
    popMultiplier: 1.1,
    disabledExitIds: [plan.exits[1].id],
    isBaseline: false,
  });
  const [lng, lat] = at([1, 4]);
  plan.project = {...plan.project, zoom: 18.2, centre: {lng, lat}};
  return plan;
}

module.exports = {riverside};
