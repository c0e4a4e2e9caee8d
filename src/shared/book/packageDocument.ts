import { i18n } from '@lingui/core';
import { v5 as createNameUuid } from 'uuid';
import { FORMAT_IDENTIFIER, FORMAT_VERSION } from '@/src/shared/archive/archiveFormat';
import { assertJsonWithinLimits } from '@/src/shared/archive/structureCheck';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import type { BookRecords } from './BookRecords';
import { getBookTitle } from './bookText';
import { COVER_IMAGE_PATH, METADATA_PREFIX, PHOTO_DIRECTORY, STYLESHEET_PATH } from './epubNames';
import { serializeDocument, xml, type Markup } from './markup';
import type { BookPage } from './pages';

const NON_PORTABLE_CHARACTER = /[^\x21-\x7e]|[<>&]/g;

/** Returns ASCII JSON without whitespace, which a tool that reformats the XML therefore cannot change. */
function serializeJson(value: unknown): string {
  const text = JSON.stringify(value);
  assertJsonWithinLimits(text);
  return text.replace(
    NON_PORTABLE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** An EPUB is shared with third parties, so it carries no weights, appointments or settings. */
function buildRestoreMetadata(
  { pregnancy, babies, entries, photos }: BookRecords,
  exportedAt: string,
): Markup[] {
  const values = {
    format: FORMAT_IDENTIFIER,
    version: FORMAT_VERSION,
    exportedAt,
    pregnancies: [pregnancy],
    babies,
    entries,
    photos,
  };
  return Object.entries(values).map(
    ([name, value]) =>
      xml`<meta property="${METADATA_PREFIX}:${name}">${typeof value === 'object' ? serializeJson(value) : value}</meta>`,
  );
}

function buildManifestItem(id: string, href: string, mediaType: string, properties?: string | null): Markup {
  return xml`<item id="${id}" href="${href}" media-type="${mediaType}"${properties ? xml` properties="${properties}"` : null}/>`;
}

export function buildPackageDocument(
  records: BookRecords,
  pages: BookPage[],
  exportedAt: IsoDateTime,
): string {
  // Readers cache a book by its identifier, so each export has its own.
  const identifier = createNameUuid(`${records.pregnancy.id}/${exportedAt}`, createNameUuid.URL);
  const photoFileNames = [...new Set(records.photos.map((photo) => photo.fileName))];
  return serializeDocument(xml`<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="${i18n.locale}" prefix="${METADATA_PREFIX}: urn:pregcal:metadata:">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">urn:uuid:${identifier}</dc:identifier>
<dc:title>${getBookTitle(records.pregnancy)}</dc:title>
<dc:language>${i18n.locale}</dc:language>
<dc:publisher>Tenmoon</dc:publisher>
<meta property="dcterms:modified">${exportedAt.replace(/\.\d+Z$/, 'Z')}</meta>
<meta name="cover" content="cover-image"/>
${buildRestoreMetadata(records, exportedAt)}
</metadata>
<manifest>
${buildManifestItem('stylesheet', STYLESHEET_PATH, 'text/css')}
${buildManifestItem('cover-image', COVER_IMAGE_PATH, 'image/svg+xml', 'cover-image')}
${pages.map(({ id, properties }) => buildManifestItem(id, `${id}.xhtml`, 'application/xhtml+xml', properties))}
${photoFileNames.map((name, index) => buildManifestItem(`photo${index}`, PHOTO_DIRECTORY + name, 'image/jpeg'))}
</manifest>
<spine>
${pages.map(({ id }) => xml`<itemref idref="${id}"/>`)}
</spine>
</package>`);
}
