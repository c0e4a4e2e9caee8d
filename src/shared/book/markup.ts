const NON_XML_CHARACTER = /[^\t\n\r\x20-\uFFFD]/g;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** XML that is already escaped. Text of the user becomes markup only through `xml`. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | Markup | null | MarkupValue[];

/** It concatenates and never joins, because a join would copy a long text once for each element around it. */
function serializeValue(value: MarkupValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) {
    return value.reduce<string>(
      (source, item, index) => source + (index > 0 ? '\n' : '') + serializeValue(item),
      '',
    );
  }
  if (typeof value === 'object') return value.source;
  return String(value)
    .replace(NON_XML_CHARACTER, '')
    .replace(/[&<>"]/g, (character) => XML_ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, so that no text can become markup. */
export function xml(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.reduce(
      (source, literal, index) => source + serializeValue(values[index - 1] ?? null) + literal,
    ),
  };
}

export function serializeDocument(root: Markup): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root.source}\n`;
}
