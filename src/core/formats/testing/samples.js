import {frameAt} from '../../geometry/frame';
import {DEFAULT_STANDARD} from '../../plan/standards';
import {fixtureText} from '../../testing/cases';
import {english as intl} from '../../text/english';
import {addShapes} from '../importing/addShapes';
import {projectFromShapes} from '../importing/projectFromShapes';
import {readFile} from '../importing/readFile';
import {readProjectFile} from '../../testing/readProjectFile';

export const AWKWARD_NAME = '<b>&"Ü"</b> ]]> 🎪';

/** Every kind of object, shape and optional value that version 1 has. */
export const fullPlan = () => readProjectFile(fixtureText('project-v1.json'));

/** The same, with structures and every key that version 2 adds. */
export const fullPlanV2 = () => readProjectFile(fixtureText('project-v2.json'));

/** Imports text, bytes or an object as JSON into a new project. */
export async function importAsProject(content, options) {
  const isData = typeof content === 'object' && !ArrayBuffer.isView(content);
  const file = await readFile(
    Buffer.from(isData ? JSON.stringify(content) : content),
  );
  if (file.kind === 'project') return {plan: file.plan, skipped: []};
  return projectFromShapes(file, {
    intl,
    fileName: 'Site.geojson',
    standard: DEFAULT_STANDARD,
    ...options,
  });
}

/** Adds an object's shapes, as GeoJSON, to a plan. */
export async function importInto(plan, data, options) {
  const file = await readFile(Buffer.from(JSON.stringify(data)));
  return addShapes(file, plan, {intl, ...options});
}

export const reasons = ({skipped}) =>
  skipped.map(({name, problem}) => `${name}: ${problem.message}`);

/** A position, in metres east and north of a place in Hyde Park. */
export const at = (x, y) => frameAt([-0.1657, 51.5073]).toPosition({x, y});

/** A closed ring, in those metres. */
export const box = (x, y, width, length) => [
  at(x, y),
  at(x + width, y),
  at(x + width, y + length),
  at(x, y + length),
  at(x, y),
];

/** A closed ring of about 69 m by 111 m, `east` places along in Hyde Park. */
export function square(east = 0) {
  const [x, y] = [-0.166 + east * 0.002, 51.507];
  return [
    [x, y],
    [x + 0.001, y],
    [x + 0.001, y + 0.001],
    [x, y + 0.001],
    [x, y],
  ];
}

export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: {type, coordinates},
});

export const collection = (...features) => ({
  type: 'FeatureCollection',
  features,
});

export const kmlPolygon = (ring, name = 'Lawn') =>
  `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;

export const kmlFile = body =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
