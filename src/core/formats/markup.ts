const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\r': '&#13;',
};

/** XML has no way to write control characters or half an emoji. */
const NOT_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** HTML or XML that is safe to embed as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content === 'number') return String(content);
  return (content || '')
    .replace(NOT_IN_XML, ' ')
    .replace(/[&<>"'\r]/g, character => ENTITIES[character]!);
}

/** A template tag that escapes every value, so that users' text stays text. */
export function markup(
  literals: TemplateStringsArray,
  ...values: Content[]
): Markup {
  let source = literals[0]!;
  for (let i = 0; i < values.length; i++) {
    source += sourceOf(values[i]) + literals[i + 1]!;
  }
  return new Markup(source);
}
