import type { ArchiveLayout } from '@/src/shared/archive/archiveFormat';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import type { BookRecords } from './BookRecords';
import { formatEntryDateSpan, getBookTitle } from './bookText';
import {
  CONTAINER_NAME,
  COVER_IMAGE_PATH,
  EPUB_MIME_TYPE,
  PHOTO_DIRECTORY,
  STYLESHEET_PATH,
} from './epubNames';
import { buildCoverImage } from './illustrations';
import { serializeDocument, xml } from './markup';
import { buildPackageDocument } from './packageDocument';
import { buildPages } from './pages';
import { STYLESHEET } from './stylesheet';

const CONTENT_DIRECTORY = 'EPUB/';
const PACKAGE_NAME = `${CONTENT_DIRECTORY}package.opf`;

const CONTAINER = xml`<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles><rootfile full-path="${PACKAGE_NAME}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function buildEpub(records: BookRecords, exportedAt: IsoDateTime): ArchiveLayout {
  if (records.entries.length === 0) throw new Error('An EPUB requires at least one entry');
  const pages = buildPages(records);
  const cover = buildCoverImage(getBookTitle(records.pregnancy), formatEntryDateSpan(records.entries));
  return {
    textEntries: {
      // The EPUB specification requires this entry to come first.
      mimetype: EPUB_MIME_TYPE,
      [CONTAINER_NAME]: serializeDocument(CONTAINER),
      [PACKAGE_NAME]: buildPackageDocument(records, pages, exportedAt),
      [CONTENT_DIRECTORY + STYLESHEET_PATH]: STYLESHEET,
      [CONTENT_DIRECTORY + COVER_IMAGE_PATH]: serializeDocument(cover),
      ...Object.fromEntries(pages.map(({ id, source }) => [`${CONTENT_DIRECTORY}${id}.xhtml`, source])),
    },
    photoNamePrefix: CONTENT_DIRECTORY + PHOTO_DIRECTORY,
  };
}
