import {distinct} from '../../lists';
import {drawingOf} from '../../objects/drawing';
import type {Attributes} from '../../objects/kind';
import type {Look} from '../../objects/look';
import {OBJECT_LISTS, type ObjectList, type Position} from '../../plan/records';
import {objectListWords} from '../../text/words';
import {markup, type Markup} from '../markup';
import {disclaimer} from '../report/document';
import type {ReportSource} from '../report/model';
import {SETTINGS_KEY} from './attributes';
import type {GisGeometry} from './gisGeometry';
import {
  planFeatures,
  planSettings,
  scenarioNote,
  type PlanFeature,
} from './planFeatures';

/** KML orders a colour's bytes as opacity, blue, green, red. */
const kmlColour = (opacity: string, hex: string): string =>
  (opacity + hex.slice(5, 7) + hex.slice(3, 5) + hex.slice(1, 3)).toLowerCase();

/** No IconStyle: one without an icon crashes GDAL, and an icon needs a host. */
const style = ({key, colour}: Look): Markup =>
  markup`<Style id="${key}"><LineStyle><color>${kmlColour('ff', colour)}</color><width>3</width></LineStyle><PolyStyle><color>${kmlColour('66', colour)}</color></PolyStyle></Style>\n`;

/** In full, but never as "1e-7", which some readers do not take. */
const degrees = (value: number): string =>
  value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);

const coordinates = (line: number[][]): Markup =>
  markup`<coordinates>${line.map(at => (at as Position).map(degrees).join(',')).join(' ')}</coordinates>`;

const lineString = (line: number[][]): Markup =>
  markup`<LineString><tessellate>1</tessellate>${coordinates(line)}</LineString>`;

const polygon = (rings: number[][][]): Markup =>
  markup`<Polygon>${rings.map((ring, i) => {
    const tag = i === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return markup`<${tag}><LinearRing>${coordinates(ring)}</LinearRing></${tag}>`;
  })}</Polygon>`;

function shape(geometry: GisGeometry): Markup {
  switch (geometry.type) {
    case 'Point':
      return markup`<Point>${coordinates([geometry.coordinates])}</Point>`;
    case 'LineString':
      return lineString(geometry.coordinates);
    case 'Polygon':
      return polygon(geometry.coordinates);
    case 'MultiLineString':
      return markup`<MultiGeometry>${geometry.coordinates.map(lineString)}</MultiGeometry>`;
    case 'MultiPolygon':
      return markup`<MultiGeometry>${geometry.coordinates.map(polygon)}</MultiGeometry>`;
  }
}

function extendedData(attributes: Attributes): Markup {
  const entries = Object.entries(attributes).filter(
    ([, value]) => value !== null,
  );
  return markup`<ExtendedData>${entries.map(([name, value]) => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return markup`<Data name="${name}"><value>${text}</value></Data>`;
  })}</ExtendedData>`;
}

const placemark = (feature: PlanFeature, look: Look): Markup =>
  markup`<Placemark><name>${feature.attributes.name}</name><styleUrl>#${look.key}</styleUrl>${extendedData(feature.attributes)}${shape(feature.geometry)}</Placemark>\n`;

/** KML 2.2, with a folder for each kind of object. */
export function writeKml(source: ReportSource): string {
  const {plan, analysis} = source;
  const {formatMessage} = source.format.intl;
  const features = planFeatures(source);
  const looks = new Map(
    drawingOf(plan, analysis, {scenarioId: analysis.scenarioId}).map(
      ({list, record, look}) => [`${list} ${record.id}`, look],
    ),
  );
  const placemarksOf = (list: ObjectList): Markup[] =>
    features
      .filter(feature => feature.list === list)
      .map(one => placemark(one, looks.get(`${list} ${one.attributes.id}`)!));
  const folders = OBJECT_LISTS.filter(list => plan[list].length > 0).map(
    list =>
      markup`<Folder><name>${formatMessage(objectListWords[list])}</name>\n${placemarksOf(list)}</Folder>\n`,
  );
  // Viewers read a description as HTML, so its text is escaped twice.
  const description =
    markup`${scenarioNote(source)} ${formatMessage(disclaimer)}`.source;
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<name>${plan.project.name}</name>
<description>${description}</description>
${distinct([...looks.values()]).map(style)}${extendedData({[SETTINGS_KEY]: JSON.stringify(planSettings(plan))})}
${folders}</Document></kml>
`.source;
}
