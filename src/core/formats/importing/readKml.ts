import {defineMessages} from '@formatjs/intl';
import {kml} from '@tmcw/togeojson';
import type {Element} from '@xmldom/xmldom';

import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import {countUpTo} from '../fileLimits';
import {SETTINGS_KEY} from '../gis/attributes';
import {NUMBER} from '../json';
import {parseXml} from './parseXml';
import {sourceFeatures, type SourceFeature} from './sourceFeatures';

const m = defineMessages({
  otherXml: {
    id: 'kml.otherXml',
    defaultMessage:
      'The file is XML, but not KML. Save it as KML or GeoJSON and try again',
  },
  link: {
    id: 'kml.link',
    defaultMessage: 'It is a link to shapes that are kept elsewhere',
  },
  onlyLink: {
    id: 'kml.onlyLink',
    defaultMessage:
      'The file is only a link to a map that is kept elsewhere, and holds no shapes. Export the map again with its data, not as a network link',
  },
  coordinates: {
    id: 'kml.coordinates',
    defaultMessage:
      'Line {line}: “{text}” is not a coordinate. KML needs longitude,latitude with decimal points',
  },
});

/** Room for 25 attributes on every object; a parsed element takes about 1 kB. */
const MAX_ELEMENTS = 60 * LIMITS.objects;
const MAX_PATH_LENGTH = 60;
const KML_ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];
const TUPLE = new RegExp(`^${NUMBER}(,${NUMBER}){1,2},?$`, 'i');

function checkCounts(text: string): void {
  countUpTo(LIMITS.objects, /<(\w+:)?Placemark\b/g, text);
  countUpTo(LIMITS.objects, /<(\w+:)?(Polygon|LineString|Point)\b/g, text);
  // An element's second and later attributes count as elements.
  countUpTo(MAX_ELEMENTS, /<[^/]|=\s*["'][^<>"']*["']\s/g, text);
}

/** togeojson drops what it cannot read, which would change the shape unseen. */
function tidyCoordinates(
  element: Element,
  pointsLeft: number,
): {count: number; problem?: PlanProblem} {
  const source = element.textContent ?? '';
  countUpTo(3 * pointsLeft, /[^\s,]+|,\s*,/g, source);
  const text = source.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').trim();
  const count = countUpTo(pointsLeft, /\S+/g, text);
  const bad = text.match(/\S+/g)?.find(tuple => !TUPLE.test(tuple));
  element.textContent = text;
  if (bad === undefined) return {count};
  const values = {line: element.lineNumber ?? 1, text: bad.slice(0, 60)};
  return {count, problem: new PlanProblem(m.coordinates, values)};
}

const childrenOf = (element: Element): Element[] =>
  Array.from(element.childNodes).filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );

const childOf = (element: Element, name: string): Element | undefined =>
  childrenOf(element).find(({localName}) => localName === name);

/**
 * Takes a feature's ExtendedData out, as text. Left in, togeojson would search
 * it again for every tag that it knows, and read an empty number as 0.
 */
function takeData(feature: Element): Record<string, string> {
  const holder = childOf(feature, 'ExtendedData');
  if (!holder) return {};
  feature.removeChild(holder);
  const entries = childrenOf(holder)
    .flatMap(one => (one.localName === 'SchemaData' ? childrenOf(one) : one))
    .map(data => {
      const value = childOf(data, 'value');
      return [data.getAttribute('name'), (value ?? data).textContent];
    });
  return Object.fromEntries(entries.filter(([name, text]) => name && text));
}

type Place = {folder: string; isHidden: boolean};
type Placemark = Place & {data: Record<string, string>; problem?: PlanProblem};

/** Where a folder or a placemark is. It shows only if all its folders do. */
function placeOf(element: Element, parent: Place, isNamed: boolean): Place {
  const textIn = (tag: string): string =>
    childOf(element, tag)?.textContent?.trim() ?? '';
  const path = [parent.folder, isNamed ? textIn('name') : ''];
  return {
    folder: path.filter(Boolean).join(' / ').slice(-MAX_PATH_LENGTH),
    isHidden: parent.isHidden || /^(0|false)$/.test(textIn('visibility')),
  };
}

/** Readies a document for togeojson, and keeps what that would lose. */
class KmlSurvey {
  /** Each ring repeats its first point. The exact count comes with the shapes. */
  pointsLeft: number = LIMITS.points + LIMITS.objects;
  settings: string | undefined;

  /** In a file of several documents, each is a layer. */
  constructor(private readonly hasLayers: boolean) {}

  placemarksIn(root: Element): Placemark[] {
    const placemarks: Placemark[] = [];
    const places = new Map<unknown, Place>();
    for (const element of [
      root,
      ...Array.from(root.getElementsByTagName('*')),
    ]) {
      const {localName: name, prefix, namespaceURI, parentNode} = element;
      // togeojson looks tags up by their full names, so `kml:Polygon` is lost.
      if (prefix && (prefix === 'kml' || namespaceURI === root.namespaceURI)) {
        Object.assign(element, {prefix: null, tagName: name, nodeName: name});
      }
      const tag = element.tagName;
      const parent = places.get(parentNode);
      const around = parent ?? {folder: '', isHidden: false};
      if (tag === 'Document' || tag === 'Folder') {
        this.settings ??= takeData(element)[SETTINGS_KEY];
        const isNamed = tag === 'Folder' || !!parent || this.hasLayers;
        places.set(element, placeOf(element, around, isNamed));
      } else if (tag === 'Placemark') {
        placemarks.push({
          ...placeOf(element, around, false),
          data: takeData(element),
        });
      } else if (tag === 'outerBoundaryIs') {
        // togeojson takes a polygon's first ring for its outline.
        const hole = childOf(parentNode as Element, 'innerBoundaryIs');
        if (hole) parentNode!.insertBefore(element, hole);
      } else if (tag === 'coordinates') {
        const {count, problem} = tidyCoordinates(element, this.pointsLeft);
        this.pointsLeft -= count;
        const placemark = placemarks.at(-1);
        if (placemark) placemark.problem ??= problem;
      }
    }
    return placemarks;
  }
}

/** The KML documents of one file, by path. @throws PlanProblem */
export function readKml(documents: Map<string, string>): {
  features: SourceFeature[];
  settings: string | undefined;
} {
  const texts = [...documents.values()];
  checkCounts(texts.join(''));
  const survey = new KmlSurvey(texts.length > 1);
  const link = new PlanProblem(m.link);

  const found = texts.flatMap(text => {
    const document = parseXml(text);
    const root = document.documentElement;
    if (!root || !KML_ROOTS.includes(root.localName ?? '')) {
      throw new PlanProblem(m.otherXml);
    }
    const placemarks = survey.placemarksIn(root);
    // Placemarks come first, in order; then overlays and links, which have no shape.
    return kml(document).features.flatMap((feature, i) => {
      const {name, href, '@geometry-type': type} = feature.properties ?? {};
      const {data, ...known}: Partial<Placemark> = placemarks[i] ?? {};
      // A link to another of these documents is not something that was skipped.
      if (!data && documents.has(href)) return [];
      if (!data && type === 'networklink') known.problem = link;
      // The name that a map shows is the one that a user has edited.
      const properties = {...data, ...(name ? {name} : {})};
      const geometry = data && !known.problem ? feature.geometry : null;
      return {known, feature: {...feature, properties, geometry}};
    });
  });

  const problems = found.map(({known}) => known.problem);
  if (problems[0] && problems.every(Boolean)) {
    throw problems.find(one => one !== link) ?? new PlanProblem(m.onlyLink);
  }
  const features = sourceFeatures({
    features: found.map(({feature}) => feature),
  }).map((feature, i) => ({...feature, ...found[i]!.known}));
  return {features, settings: survey.settings};
}
