import {defineMessages} from '@formatjs/intl';
import {kml} from '@tmcw/togeojson';
import {DOMParser, type Document, type Element} from '@xmldom/xmldom';

import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import {countUpTo, numberIfNumeric} from '../fileText';
import {SETTINGS_KEY} from '../gis/attributes';

const m = defineMessages({
  damaged: {
    id: 'kml.damaged',
    defaultMessage: 'The file is damaged or incomplete KML ({detail})',
  },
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

/** Google Earth reads files that use a prefix without declaring it. */
function prefixesIn(text: string): Record<string, string> {
  const namespaces: Record<string, string> = {};
  for (const [, prefix] of text.matchAll(/[<\s]([a-z]\w{0,15}):[a-z]/gi)) {
    if (!/^xml(ns)?$/.test(prefix!)) namespaces[prefix!] = `urn:${prefix}`;
  }
  return namespaces;
}

function parseXml(text: string): Document {
  let reason: string | undefined;
  try {
    return new DOMParser({
      xmlns: prefixesIn(text),
      onError(level, message) {
        // A bare "&" or an "&nbsp;" in someone's text loses no shape.
        if (level === 'warning' || /^entity/i.test(message)) return;
        reason ??= message;
        throw new Error(message);
      },
      // The default also changes line separators inside people's text.
      normalizeLineEndings: source => source.replace(/\r\n?/g, '\n'),
    }).parseFromString(text.trimStart(), 'text/xml');
  } catch (error) {
    const detail = (reason ?? (error as Error).message).slice(0, 120);
    throw new PlanProblem(m.damaged, {detail});
  }
}

/** togeojson drops what it cannot read, which would change the shape unseen. */
function tidyCoordinates(element: Element, pointsLeft: number): number {
  const text = (element.textContent ?? '')
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .trim();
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

/** The KML documents of one file, as one GeoJSON feature collection. */
export function kmlToGeoJson(texts: string[]): Record<string, unknown> {
  countUpTo(MAX_ELEMENTS, /<[^/]|=\s*["'][^<>"']*["']\s/g, texts.join(''));
  let pointsLeft: number = LIMITS.points + LIMITS.objects;
  let settings: string | undefined;

  const features = texts.flatMap(text => {
    const document = parseXml(text);
    const root = document.documentElement;
    if (!root || !KML_ROOTS.includes(root.localName ?? '')) {
      throw new PlanProblem(m.otherXml);
    }
    for (const element of Array.from(document.getElementsByTagName('*'))) {
      const name = element.localName;
      // togeojson looks tags up by their full names, so `kml:Polygon` is lost.
      if (
        element.prefix === 'kml' ||
        element.namespaceURI === root.namespaceURI
      ) {
        Object.assign(element, {prefix: null, tagName: name, nodeName: name});
      }
      if (name === 'coordinates') {
        pointsLeft -= tidyCoordinates(element, pointsLeft);
      }
      if (name === 'Data' && element.getAttribute('name') === SETTINGS_KEY) {
        settings = element.textContent ?? undefined;
      }
    }
    return kml(document).features;
  });
  return {type: 'FeatureCollection', features, [SETTINGS_KEY]: settings};
}
