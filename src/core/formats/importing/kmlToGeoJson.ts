import {defineMessages} from '@formatjs/intl';
import {kml} from '@tmcw/togeojson';
import type {Element} from '@xmldom/xmldom';
import type {GeoJsonProperties} from 'geojson';

import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import {countUpTo} from '../fileLimits';
import {SETTINGS_KEY} from '../gis/attributes';
import {numberIfNumeric} from '../json';
import {parseXml} from './parseXml';

const m = defineMessages({
  otherXml: {
    id: 'kml.otherXml',
    defaultMessage:
      'The file is XML, but not KML. Save it as KML or GeoJSON and try again',
  },
  coordinates: {
    id: 'kml.coordinates',
    defaultMessage:
      'Line {line}: “{text}” is not a coordinate. KML needs longitude,latitude with decimal points',
  },
});

/** Room for 25 attributes on every object; a parsed element takes about 1 kB. */
const MAX_ELEMENTS = 60 * LIMITS.objects;
const KML_ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];

function checkCounts(text: string): void {
  countUpTo(LIMITS.objects, /<(\w+:)?Placemark\b/g, text);
  countUpTo(LIMITS.objects, /<(\w+:)?(Polygon|LineString|Point)\b/g, text);
  // An element's second and later attributes count as elements.
  countUpTo(MAX_ELEMENTS, /<[^/]|=\s*["'][^<>"']*["']\s/g, text);
}

/** togeojson drops what it cannot read, which would change the shape unseen. */
function tidyCoordinates(element: Element, pointsLeft: number): number {
  const source = element.textContent ?? '';
  countUpTo(3 * pointsLeft, /[^\s,]+|,\s*,/g, source);
  const text = source.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').trim();
  const count = countUpTo(pointsLeft, /\S+/g, text);
  for (const tuple of text.match(/\S+/g) ?? []) {
    const parts = tuple.replace(/,$/, '').split(',', 4).map(numberIfNumeric);
    const numeric = parts.every(part => typeof part === 'number');
    if (!numeric || parts.length < 2 || parts.length > 3) {
      throw new PlanProblem(m.coordinates, {
        line: element.lineNumber ?? 1,
        text: tuple.slice(0, 60),
      });
    }
  }
  element.textContent = text;
  return count;
}

const childrenOf = (element: Element): Element[] =>
  Array.from(element.childNodes).filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );

/**
 * Takes a feature's ExtendedData out, as text. Left in, togeojson would search
 * it again for every tag that it knows, and read an empty number as 0.
 */
function takeData(feature: Element): Record<string, string> {
  const holder = childrenOf(feature).find(
    ({localName}) => localName === 'ExtendedData',
  );
  if (!holder) return {};
  feature.removeChild(holder);
  const entries = childrenOf(holder)
    .flatMap(one => (one.localName === 'SchemaData' ? childrenOf(one) : one))
    .map(data => {
      const value = childrenOf(data).find(
        ({localName}) => localName === 'value',
      );
      return [data.getAttribute('name'), (value ?? data).textContent];
    });
  return Object.fromEntries(entries.filter(([name, text]) => name && text));
}

/** The name that a map shows, and so the one that a user has edited. */
const nameOf = ({properties}: {properties: GeoJsonProperties}): object =>
  properties?.name ? {name: properties.name} : {};

/** The KML documents of one file, by path, as one GeoJSON feature collection. */
export function kmlToGeoJson(
  documents: Map<string, string>,
): Record<string, unknown> {
  const texts = [...documents.values()];
  checkCounts(texts.join(''));
  // Each ring repeats its first point. The exact count comes with the shapes.
  let pointsLeft: number = LIMITS.points + LIMITS.objects;
  let settings: string | undefined;

  const features = texts.flatMap(text => {
    const document = parseXml(text);
    const root = document.documentElement;
    if (!root || !KML_ROOTS.includes(root.localName ?? '')) {
      throw new PlanProblem(m.otherXml);
    }
    const placemarkData: Record<string, string>[] = [];
    for (const element of Array.from(document.getElementsByTagName('*'))) {
      const {localName: name, prefix, namespaceURI} = element;
      // togeojson looks tags up by their full names, so `kml:Polygon` is lost.
      if (prefix && (prefix === 'kml' || namespaceURI === root.namespaceURI)) {
        Object.assign(element, {prefix: null, tagName: name, nodeName: name});
      }
      const tag = element.tagName;
      if (tag === 'Document') settings ??= takeData(element)[SETTINGS_KEY];
      if (tag === 'Placemark') placemarkData.push(takeData(element));
      if (tag === 'coordinates')
        pointsLeft -= tidyCoordinates(element, pointsLeft);
    }
    // Placemarks come first, in order; then overlays and links, which have no shape.
    // A link to another of these documents is not something that was skipped.
    const found = kml(document).features.filter(
      ({properties}, i) => placemarkData[i] || !documents.has(properties?.href),
    );
    return found.map((feature, i) => ({
      ...feature,
      properties: {...placemarkData[i], ...nameOf(feature)},
      geometry: placemarkData[i] ? feature.geometry : null,
    }));
  });
  return {type: 'FeatureCollection', features, [SETTINGS_KEY]: settings};
}
