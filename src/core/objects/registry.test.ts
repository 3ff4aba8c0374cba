import {objectsAt} from '../editing/hitTest';
import {geoJson} from '../formats/exporting/geoJson';
import {kml} from '../formats/exporting/kml';
import {writeProjectFile} from '../formats/projectFile';
import {readProjectFile} from '../testing/readProjectFile';
import {sitePlanSection} from '../formats/report/drawing/sitePlan';
import {reportSource} from '../formats/testing/reportSource';
import {importAsProject} from '../formats/testing/samples';
import {frameAt} from '../geometry/frame';
import {putRecord} from '../plan/edits';
import {LONDON, pairs, planOf, rectangle} from '../testing/sites';
import {english as intl} from '../text/english';
import {objectName} from '../text/objectName';
import {drawingOf} from './drawing';
import {kindOf, OBJECT_LISTS} from './registry';

const place = ([x, y]) => frameAt(LONDON).toPosition({x, y});
const GEOMETRIES = {
  Polygon: [pairs('20,20 30,20 30,30 20,30 20,20').map(place)],
  LineString: pairs('-5,25 30,25').map(place),
  Point: place([25, 25]),
};
const field = planOf({zones: [{rings: [rectangle(0, 0, 50, 50)]}]});

describe.each(OBJECT_LISTS)('one of %s, in a field,', list => {
  const kind = kindOf(list);
  const type = kind.gis.shapeType;
  const record = {
    ...kind.create(field, {type, coordinates: GEOMETRIES[type]}, {}),
    name: 'It',
  };
  const ref = {list, id: record.id};
  const plan = putRecord(field, list, record);
  const {look} = drawingOf(plan, {}).find(one => one.record === record);

  test('is found by a tap', () => {
    expect(objectsAt(plan, place([25, 25]), 1)).toEqual([ref]);
  });

  test('is on the site plan and in its legend, in the colour of the map', () => {
    const [{drawing, legend}] = sitePlanSection(reportSource(plan)).blocks;
    const fills = drawing.marks.map(({attributes}) => attributes.fill);
    expect(fills).toContain(look.area.fill);
    expect(legend.map(({description}) => description)).toContain(
      intl.formatMessage(look.legend),
    );
  });

  test('has a default name', () => {
    const unnamed = putRecord(plan, list, {...record, name: ''});
    expect(objectName(intl, unnamed, ref)).toMatch(/^[A-Z][a-z ]+ [12]$/);
  });

  test('comes back from a project file, GeoJSON and KML', async () => {
    expect(readProjectFile(writeProjectFile(plan))[list]).toEqual(plan[list]);
    for (const format of [geoJson, kml]) {
      const back = await importAsProject(format.write(reportSource(plan)));
      expect(back.plan[list].at(-1)).toEqual(record);
    }
  });
});
