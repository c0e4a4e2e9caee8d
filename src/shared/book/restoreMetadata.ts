import { FORMAT_IDENTIFIER, FORMAT_VERSION } from '@/src/shared/archive/archiveFormat';
import { checkText, createJsonCheck, createSizeCheck } from '@/src/shared/archive/structureCheck';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import type { BookRecords } from './BookRecords';
import { METADATA_PREFIX } from './epubNames';
import { xml, type Markup } from './markup';

/** Whitespace, which a tool that reformats the XML may change, and what XML reserves or forbids. */
const NON_PORTABLE_CHARACTER = /[\s<>&\x7f-\x9f\ufffe\uffff]/g;

function serializeJson(value: unknown): string {
  return (
    JSON.stringify(value)
      // Spaces are too frequent for a callback each.
      .replaceAll(' ', '\\u0020')
      .replace(
        NON_PORTABLE_CHARACTER,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
      )
  );
}

/** Each entry has its own element, because calibre truncates a text node at 10 MB. */
function listJsonValues({ pregnancy, babies, entries, photos, design }: BookRecords): [string, unknown][] {
  return [
    ['pregnancies', [pregnancy]],
    ['babies', design.isBirthPageExcluded ? [] : babies],
    ['photos', photos],
    ...entries.map((entry): [string, unknown] => ['entry', entry]),
  ];
}

function buildMeta(name: string, text: Markup | string | number): Markup {
  return xml`<meta property="${METADATA_PREFIX}:${name}">${text}</meta>`;
}

/**
 * Returns the elements from which the app restores the diary. Rejects at the first value that exceeds a limit of
 * restore, so call it before building anything else.
 */
export async function buildRestoreMetadata(records: BookRecords, exportedAt: IsoDateTime): Promise<Markup[]> {
  // The bodies are nearly all of the JSON, so most diaries over the limit are refused before any is serialized.
  const checkBodySize = createSizeCheck();
  for (const { body } of records.entries) await checkText(body, checkBodySize);
  const checkSize = createSizeCheck();
  const values: { name: string; json: string }[] = [];
  for (const [name, value] of listJsonValues(records)) {
    const json = serializeJson(value);
    await checkText(json, checkSize);
    values.push({ name, json });
  }
  // This check is the slow one, so it follows the size check of every value.
  const checkJson = createJsonCheck();
  for (const { json } of values) await checkText(json, checkJson);
  return [
    buildMeta('format', FORMAT_IDENTIFIER),
    buildMeta('version', FORMAT_VERSION),
    buildMeta('exportedAt', exportedAt),
    // The JSON holds nothing that an XML text node must escape.
    ...values.map(({ name, json }) => buildMeta(name, { source: json })),
  ];
}
