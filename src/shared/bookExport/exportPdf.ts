import { t } from '@lingui/core/macro';
import { sumByteCounts } from '@/src/shared/archive/bytes';
import type { BackupContext } from '@/src/shared/backup/BackupContext';
import {
  deleteExportedFile,
  formatBookFileName,
  getNewExportDirectoryUri,
  type ExportedFile,
} from '@/src/shared/backup/exportedFile';
import { loadBook } from '@/src/shared/backup/loadBook';
import { listSectionPhotos, type BookAssets, type BookPhoto, type BookSection } from '@/src/shared/book/Book';
import { buildPrintHtml } from '@/src/shared/book/buildPrintHtml';
import type { Markup } from '@/src/shared/book/markup';
import { PAGE_FORMAT } from '@/src/shared/book/pageFormat';
import { getLocalDateTime } from '@/src/shared/dates/timeZone';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import type { AppServices } from '@/src/shared/services/AppServices';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';
import { encodeDataUri } from './dataUri';
import { scalePhotos, type ScaledPhoto } from './scalePhotos';
import { splitIntoVolumes } from './volumes';

/** The share of the progress bar that scaling takes. Printing takes the rest. */
const SCALING_FRACTION = 0.7;

type PdfContext = BackupContext & Pick<AppServices, 'photoResizer' | 'printer'>;

interface PdfRequest {
  pregnancyId: string;
  assets: BookAssets;
}

export interface BookVolume extends ExportedFile {
  /** "Volume 1 of 2", or null for a book in one file. */
  label: string | null;
}

/** Base64 needs no escaping, which would scan every photo once more. */
async function readPhotoSources(
  fileSystem: FileSystem,
  sections: BookSection[],
  scaledPhotos: Map<BookPhoto, ScaledPhoto>,
): Promise<Map<BookPhoto, Markup>> {
  const sources = new Map<BookPhoto, Markup>();
  for (const photo of sections.flatMap(listSectionPhotos)) {
    const uri = scaledPhotos.get(photo)?.uri;
    if (uri) sources.set(photo, { source: encodeDataUri('image/jpeg', await fileSystem.readFile(uri)) });
  }
  return sources;
}

async function writeVolumes(
  context: PdfContext,
  { pregnancyId, assets }: PdfRequest,
  directoryUri: string,
  control: TaskControl,
): Promise<BookVolume[]> {
  const { fileSystem, clock, printer } = context;
  const now = clock.getNow();
  const { book, photoFiles } = await loadBook(context, pregnancyId);
  const photos = book.sections.flatMap(listSectionPhotos);
  const photoDirectoryUri = `${directoryUri}/scaled`;
  const scaledPhotos = await scalePhotos(context, photos, photoDirectoryUri, {
    ...control,
    onProgress: (fraction) => control.onProgress(fraction * SCALING_FRACTION),
  });
  const unreadablePhotos = photos.filter((photo) => !scaledPhotos.has(photo));
  const unreadableCount = new Set(unreadablePhotos.map(({ fileName }) => fileName)).size;
  const volumeSections = splitIntoVolumes(book.sections, (section) =>
    sumByteCounts(listSectionPhotos(section).flatMap((photo) => scaledPhotos.get(photo) ?? [])),
  );

  const volumeCount = volumeSections.length;
  const volumes: BookVolume[] = [];
  for (const [index, sections] of volumeSections.entries()) {
    reportProgress(control, SCALING_FRACTION + ((1 - SCALING_FRACTION) * index) / volumeCount);
    const volumeNumber = index + 1;
    const label = volumeCount > 1 ? t`Volume ${volumeNumber} of ${volumeCount}` : null;
    const photoSources = await readPhotoSources(fileSystem, sections, scaledPhotos);
    const html = buildPrintHtml(book, {
      sections,
      label,
      coverSource: encodeDataUri('image/jpeg', assets.coverBytes),
      fontSource: encodeDataUri('font/ttf', assets.fontBytes),
      getPhotoSource: (photo) => photoSources.get(photo) ?? null,
    });
    const suffix = label ? `-${volumeNumber}.pdf` : '.pdf';
    const fileName = formatBookFileName(getLocalDateTime(now, clock.getTimeZone()), suffix);
    const uri = `${directoryUri}/${fileName}`;
    await fileSystem.moveFile(await printer.printToPdf(html, PAGE_FORMAT), uri);
    volumes.push({
      label,
      directoryUri,
      fileName,
      uri,
      byteCount: fileSystem.getFileSize(uri),
      exportedAt: now.toISOString(),
      missingPhotoCount: index === 0 ? photoFiles.missingPhotoCount + unreadableCount : 0,
    });
  }
  fileSystem.deletePath(photoDirectoryUri);
  reportProgress(control, 1);
  return volumes;
}

/**
 * Prints the book to one or more files in the cache directory, of which the first counts the missing photos. A failure
 * or a cancel leaves no file.
 */
export async function exportPdf(
  context: PdfContext,
  request: PdfRequest,
  control: TaskControl,
): Promise<BookVolume[]> {
  const directoryUri = getNewExportDirectoryUri(context.fileSystem);
  try {
    return await writeVolumes(context, request, directoryUri, control);
  } catch (error) {
    await deleteExportedFile(context.fileSystem, { directoryUri });
    // The printer's error does not name a full disk.
    if (!(error instanceof ExpectedError)) assertFreeSpace(context.fileSystem, 0);
    throw error;
  }
}
