import {analyse} from '../analysis/analyser';
import {putRecord} from '../plan/edits';
import {pairs, planOf, rectangle} from '../testing/sites';
import {kindOf, OBJECT_LISTS} from './registry';
import {place} from './testing/market';

const line = text => pairs(text).map(at => place(...at));
// Between the field's middle and its exit, and 1 m into the side of the lane.
const GEOMETRIES = {
  Polygon: [line('15,8 41,8 41,12 15,12 15,8')],
  LineString: line('15,10 41,10'),
  Point: place(25, 10),
};
const site = planOf({
  zones: [{rings: [rectangle(0, 0, 38, 50)], population: 100}],
  exits: [{at: [19, 0], zoneIds: ['zones0']}],
  corridors: [{line: pairs('42,0 42,50')}],
});
const before = analyse(site);

const VARIANTS = [
  ['zones', {type: 'stage'}],
  ['structures', {kind: 'no-public'}],
  ['barriers', {blocksFlow: false}],
  ['corridors', {kind: 'egress'}],
];

test.each([...OBJECT_LISTS.map(list => [list, {}]), ...VARIANTS])(
  'the analysis treats one of %s %j as its traits say',
  (list, values) => {
    const kind = kindOf(list);
    const type = kind.gis.shapeType;
    const record = {
      ...kind.create(site, {type, coordinates: GEOMETRIES[type]}, {}),
      ...values,
    };
    const {zones, corridors} = analyse(putRecord(site, list, record));
    expect(kind.traits(record)).toMatchObject({
      takesGround: zones[0].usableM2 < before.zones[0].usableM2,
      blocksWalks: zones[0].travelM > before.zones[0].travelM + 0.5,
      narrowsEms: corridors[0].clearWidthM < 4,
    });
  },
);
