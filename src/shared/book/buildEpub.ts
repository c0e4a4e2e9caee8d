import type { ArchiveLayout } from '@/src/shared/archive/archiveFormat';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { SHARE_OPTIONS } from '@/src/shared/services/shareOptions';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { Book, BookAssets, Illustration } from './Book';
import type { BookRecords } from './BookRecords';
import { CONTAINER_NAME, COVER_IMAGE_PATH, FONT_PATH, PHOTO_DIRECTORY, STYLESHEET_PATH } from './epubNames';
import { buildEpubPages } from './epubPages';
import { serializeDocument, xml } from './markup';
import { buildPackageDocument } from './packageDocument';
import { buildRestoreMetadata } from './restoreMetadata';
import { buildEpubStylesheet } from './stylesheet';

const CONTENT_DIRECTORY = 'EPUB/';
const PACKAGE_PATH = 'package.opf';

const CONTAINER = xml`<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles><rootfile full-path="${CONTENT_DIRECTORY}${PACKAGE_PATH}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

function getIllustrationPath({ name }: Illustration): string {
  return `illustrations/${name}.svg`;
}

/** Returns each illustration's SVG by its path. */
function collectIllustrations({ emblem, sections }: Book): Record<string, string> {
  const illustrations = sections.flatMap((section) => (section.type === 'belly' ? [] : section.illustration));
  return Object.fromEntries([emblem, ...illustrations].map((item) => [getIllustrationPath(item), item.svg]));
}

export async function buildEpub(
  { book, records }: { book: Book; records: BookRecords },
  assets: BookAssets,
  exportedAt: IsoDateTime,
): Promise<ArchiveLayout> {
  const restoreMetadata = await buildRestoreMetadata(records, exportedAt);
  const illustrations = collectIllustrations(book);
  const pages = await buildEpubPages(book, {
    getIllustrationSource: getIllustrationPath,
    getPhotoSource: ({ fileName }) => PHOTO_DIRECTORY + fileName,
  });
  await yieldIfBusy();
  const contentByPath = {
    [PACKAGE_PATH]: buildPackageDocument({
      pregnancyId: records.pregnancy.id,
      title: book.title,
      exportedAt,
      restoreMetadata,
      pages,
      illustrationPaths: Object.keys(illustrations),
      photoPaths: [...new Set(records.photos.map(({ fileName }) => PHOTO_DIRECTORY + fileName))],
    }),
    [STYLESHEET_PATH]: buildEpubStylesheet(FONT_PATH),
    [FONT_PATH]: assets.fontBytes,
    [COVER_IMAGE_PATH]: assets.coverBytes,
    ...illustrations,
    ...Object.fromEntries(pages.map(({ path, bytes }) => [path, bytes])),
  };
  return {
    entries: {
      // The EPUB specification requires this entry to come first.
      mimetype: SHARE_OPTIONS.epub.mimeType,
      [CONTAINER_NAME]: serializeDocument(CONTAINER),
      ...Object.fromEntries(
        Object.entries(contentByPath).map(([path, content]) => [CONTENT_DIRECTORY + path, content]),
      ),
    },
    photoNamePrefix: CONTENT_DIRECTORY + PHOTO_DIRECTORY,
  };
}
