import {defineMessages} from '@formatjs/intl';
import {DOMParser, type Document} from '@xmldom/xmldom';

import {PlanProblem} from '../../plan/problem';

const m = defineMessages({
  damaged: {
    id: 'kml.damaged',
    defaultMessage: 'The file is damaged or incomplete KML, at line {line}',
  },
});

/** Google Earth reads files that use a prefix without declaring it. */
function prefixesIn(text: string): Record<string, string> {
  const namespaces: Record<string, string> = {};
  for (const [, prefix] of text.matchAll(/[<\s]([a-z]\w{0,15}):[a-z]/gi)) {
    if (!/^xml(ns)?$/.test(prefix!)) namespaces[prefix!] = `urn:${prefix}`;
  }
  return namespaces;
}

export function parseXml(text: string): Document {
  let line = 1;
  try {
    return new DOMParser({
      xmlns: prefixesIn(text),
      onError(level, message, {locator}) {
        // A bare "&" or an "&nbsp;" in someone's text loses no shape.
        if (level === 'warning' || /^entity/i.test(message)) return;
        line = Math.max(line, locator?.lineNumber ?? 1);
        throw new Error(message);
      },
      // The default also changes line separators inside people's text.
      normalizeLineEndings: source => source.replace(/\r\n?/g, '\n'),
    }).parseFromString(text.trimStart(), 'text/xml');
  } catch {
    throw new PlanProblem(m.damaged, {line});
  }
}
