import { i18n } from '@lingui/core';
import { v5 as createNameUuid } from 'uuid';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { COVER_IMAGE_PATH, FONT_PATH, METADATA_PREFIX, STYLESHEET_PATH } from './epubNames';
import { CONTENTS_PAGE_ID, type EpubPage } from './epubPages';
import { serializeDocument, xml, type Markup } from './markup';

interface PackageContent {
  pregnancyId: string;
  title: string;
  exportedAt: IsoDateTime;
  restoreMetadata: Markup[];
  pages: EpubPage[];
  illustrationPaths: string[];
  photoPaths: string[];
}

function buildManifestItem(id: string, href: string, mediaType: string, properties?: string): Markup {
  return xml`<item id="${id}" href="${href}" media-type="${mediaType}"${properties ? xml` properties="${properties}"` : null}/>`;
}

export function buildPackageDocument(content: PackageContent): string {
  const { pregnancyId, title, exportedAt, restoreMetadata, pages, illustrationPaths, photoPaths } = content;
  // Readers cache a book by its identifier, so each export has its own.
  const identifier = createNameUuid(`${pregnancyId}/${exportedAt}`, createNameUuid.URL);
  return serializeDocument(xml`<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="${i18n.locale}" prefix="${METADATA_PREFIX}: urn:pregcal:metadata:">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">urn:uuid:${identifier}</dc:identifier>
<dc:title>${title}</dc:title>
<dc:language>${i18n.locale}</dc:language>
<dc:publisher>Tenmoon</dc:publisher>
<meta property="dcterms:modified">${exportedAt.replace(/\.\d+Z$/, 'Z')}</meta>
<meta name="cover" content="cover-image"/>
${restoreMetadata}
</metadata>
<manifest>
${buildManifestItem('stylesheet', STYLESHEET_PATH, 'text/css')}
${buildManifestItem('font', FONT_PATH, 'font/ttf')}
${buildManifestItem('cover-image', COVER_IMAGE_PATH, 'image/jpeg', 'cover-image')}
${pages.map(({ id, path }) => buildManifestItem(id, path, 'application/xhtml+xml', id === CONTENTS_PAGE_ID ? 'nav' : undefined))}
${illustrationPaths.map((path, index) => buildManifestItem(`illustration${index}`, path, 'image/svg+xml'))}
${photoPaths.map((path, index) => buildManifestItem(`photo${index}`, path, 'image/jpeg'))}
</manifest>
<spine>
${pages.map(({ id }) => xml`<itemref idref="${id}"/>`)}
</spine>
</package>`);
}
