import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import {boxWithin} from '../../../core/geometry/boxWithin';
import {boxesMeet} from '../../../core/geometry/nearby';
import {boxOf, ringsContain} from '../../../core/geometry/planar';
import {footOn} from '../../../core/geometry/stations';
import {zonePositions} from '../../../core/geometry/zoneRings';
import {kindOf} from '../../../core/objects/registry';
import {market, place, structureAt} from '../../../core/objects/testing/market';
import {newCongestionPoint, newZone} from '../../../core/plan/create';
import {fixturePlan} from '../../../core/testing/fixturePlan';
import {pairs, planOf, rectangle} from '../../../core/testing/sites';
import {english as intl} from '../../../core/text/english';
import {createFormatter} from '../../../core/text/formatter';
import {viewBox} from '../drawing/flatten';
import {PHONE, sceneOf, viewOf} from '../testing/scenes';
import {createViewport} from '../viewport';
import {placeLabels} from './placeLabels';
import {planLabels} from './planLabels';

const labelsOf = (plan, view, units = 'metric') =>
  placeLabels(planLabels(sceneOf(plan), createFormatter(intl, units)), view);

function isOn(zone, {box}, view) {
  const rings = zonePositions(zone).map(ring => ring.map(view.toScreen));
  return ringsContain(rings, {
    x: (box.minX + box.maxX) / 2,
    y: (box.minY + box.maxY) / 2,
  });
}

test.each([
  ['metric', '1.5/m² · Low'],
  ['imperial', '7.2 ft² each · Low'],
])(
  'a zone shows its name, its %s density and its risk as a word',
  (units, detail) => {
    const plan = fixturePlan('capacity/rectangle');
    const [label] = labelsOf(plan, viewOf(plan), units);
    expect(label.tag).toMatchObject({title: plan.zones[0].name, detail});
  },
);

test.each([15.5, 16.5, 17.5, 19])(
  'no two labels of a large site overlap at zoom %d',
  zoom => {
    const plan = fixturePlan('large/festival-x10');
    const labels = labelsOf(plan, viewOf(plan, zoom));
    expect(labels.length).toBeGreaterThan(1);
    const clashes = labels.filter((a, i) =>
      labels.slice(0, i).some(b => boxesMeet(a.box, b.box)),
    );
    expect(clashes).toEqual([]);
  },
);

test('a field with a pen in its middle is labelled on its own ground', () => {
  const plan = fixturePlan('capacity/rectangle');
  const [lng, lat] = viewOf(plan).centre;
  const circle = (name, radiusM) =>
    newZone(plan, name, {shape: 'circle', centre: {lng, lat}, radiusM});
  const [field, pen] = [circle('Field', 50), circle('Pen', 25)];
  const site = {...plan, zones: [field, pen]};
  const view = viewOf(site);
  const label = zone =>
    labelsOf(site, view).find(({key}) => key === `zone.${zone.id}`);
  expect(isOn(pen, label(pen), view)).toBe(true);
  expect(isOn(field, label(field), view)).toBe(true);
  expect(isOn(pen, label(field), view)).toBe(false);
});

const tagOf = (plan, view, key) =>
  labelsOf(plan, view).find(label => label.key === key)?.tag;

test.each([17, 18, 19])(
  'an empty zone shows its name at zoom %d, never a 0',
  zoom => {
    const plan = planOf({
      zones: [0, 1, 2, 3, 4].map(i => ({
        rings: [rectangle(0, i * 40, 50, 40)],
        name: 'Lawn',
      })),
    });
    const tag = tagOf(plan, viewOf(plan, zoom), 'zone.zones2');
    expect([tag.title, tag.detail]).toEqual(['Lawn', undefined]);
  },
);

test('no words are cut by the edge of the screen, wherever the site is panned to', () => {
  const plan = market();
  for (let x = -10; x <= 70; x += 3) {
    const view = createViewport({centre: place(x, 40), zoom: 19}, PHONE);
    const worded = labelsOf(plan, view).filter(({tag}) => tag.title);
    const cut = worded.filter(({box}) => !boxWithin(box, viewBox(view, 0)));
    expect(cut).toEqual([]);
    expect(worded.map(({key}) => key)).toContain('zone.zones0');
  }
});

test('an exit at the edge of the screen keeps its name', () => {
  const view = createViewport({centre: place(35, 40), zoom: 19}, PHONE);
  expect(view.toScreen(place(0, 40)).x).toBeLessThan(10);
  expect(tagOf(market(), view, 'name.exit.exits1').title).toBe('Exit 2');
});

test('a vehicle gate has its own mark and words', () => {
  const plan = market();
  const view = viewOf(plan);
  expect(tagOf(plan, view, 'exit.exits2').icon).toBe('local-shipping');
  expect(tagOf(plan, view, 'name.exit.exits2').title).toBe('Vehicle gate 3');
});

test('a stall shows nothing from afar, then its icon, then its name', () => {
  const plan = market();
  const at = zoom =>
    tagOf(
      plan,
      createViewport({centre: place(11, 11), zoom}, PHONE),
      `structure.${plan.structures[0].id}`,
    );
  expect(at(19)).toBeUndefined();
  expect(at(20)).toMatchObject({icon: 'storefront'});
  expect(at(21.5)).toMatchObject({title: 'Stall 1'});
});

test("a zone's label keeps off a building in its middle", () => {
  const site = market();
  const hall = structureAt(site, 'building', 20, 34, 20, 12);
  const plan = {...site, structures: [hall]};
  const view = viewOf(plan);
  const label = labelsOf(plan, view).find(({key}) => key === 'zone.zones0');
  expect(isOn(plan.zones[0], label, view)).toBe(true);
  expect(isOn(hall, label, view)).toBe(false);
});

describe('an arena with a stage on its edge, and a pit', () => {
  const site = planOf({
    zones: [
      {rings: [rectangle(0, 0, 90, 70)], population: 8000},
      {rings: [rectangle(35, 60, 20, 10)], population: 12, type: 'stage'},
    ],
  });
  const pit = structureAt(site, 'no-public', 35, 50, 20, 10);
  const plan = {...site, structures: [pit]};
  const [arena, stage] = plan.zones;
  const view = viewOf(plan);

  /** With other marks all over a part of the site. */
  function labelOf({id}, ...corners) {
    const taken = boxOf(corners.map(([x, y]) => view.toScreen(place(x, y))));
    const labels = planLabels(sceneOf(plan), createFormatter(intl, 'metric'));
    return placeLabels(labels, view, 1, viewBox(view, 0), [taken]).find(
      ({key}) => key === `zone.${id}`,
    );
  }

  const MIDDLE = [
    [42, -20],
    [48, 45],
  ];

  test('is labelled to one side when its middle is taken', () => {
    const {box} = labelOf(arena, ...MIDDLE);
    expect(
      boxWithin(box, boxOf(zonePositions(arena)[0].map(view.toScreen))),
    ).toBe(true);
  });

  test("does not have the stage's label on the pit", () => {
    expect(isOn(pit, labelOf(stage, ...MIDDLE), view)).toBe(false);
  });

  test('never has its own label against the stage', () => {
    const label = labelOf(arena, [-10, -20], [100, 58]);
    expect(isOn(arena, label, view)).toBe(true);
    expect(isOn(stage, label, view)).toBe(false);
  });
});

test('a congestion point in a gate is marked beside it', () => {
  const site = market();
  const [{id, point}] = site.exits;
  const search = newCongestionPoint(site, point.coordinates);
  const plan = {...site, congestionPoints: [search]};
  expect(labelsOf(plan, viewOf(plan)).map(({key}) => key)).toEqual(
    expect.arrayContaining([`exit.${id}`, `congestionPoint.${search.id}`]),
  );
});

test.each([
  ['market', market()],
  ['festival', fixturePlan('evacuation/festival-site')],
])('every icon that the objects of a %s ask for exists', (_, plan) => {
  const icons = sceneOf(plan).drawing.flatMap(({list, record, look}) => [
    kindOf(list).icon(record),
    ...(look.marker ? [look.marker.icon] : []),
  ]);
  expect(icons.length).toBeGreaterThan(10);
  expect(icons.filter(icon => !(icon in MaterialIcons.glyphMap))).toEqual([]);
});

test('a label keeps from under the scale bar', () => {
  const plan = fixturePlan('capacity/rectangle');
  const view = viewOf(plan);
  const labels = planLabels(sceneOf(plan), createFormatter(intl, 'metric'));
  const [{box: footer}] = placeLabels(labels, view);
  const [moved] = placeLabels(labels, view, 1, viewBox(view, 0), [footer]);
  expect(moved.tag.title).toBe(plan.zones[0].name);
  expect(boxesMeet(moved.box, footer)).toBe(false);
});

test('a corridor is captioned on itself, also when its middle is taken', () => {
  const lane = line => ({line: pairs(line)});
  const plan = planOf({corridors: [lane('0,30 60,30'), lane('30,0 30,60')]});
  const view = viewOf(plan);
  const labels = labelsOf(plan, view);
  for (const {id, geometry} of plan.corridors) {
    const {box} = labels.find(({key}) => key === `corridor.${id}`);
    const middle = {x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2};
    expect(
      footOn(geometry.coordinates.map(view.toScreen), middle).offM,
    ).toBeLessThan(1);
  }
});
