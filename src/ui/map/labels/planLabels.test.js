import {boxesMeet} from '../../../core/geometry/nearby';
import {ringsContain} from '../../../core/geometry/planar';
import {zonePositions} from '../../../core/geometry/zoneRings';
import {newZone} from '../../../core/plan/create';
import {fixturePlan} from '../../../core/testing/fixturePlan';
import {english as intl} from '../../../core/text/english';
import {createFormatter} from '../../../core/text/formatter';
import {sceneOf, viewOf} from '../testing/scenes';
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
  ['imperial', '0.139/ft² · Low'],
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
