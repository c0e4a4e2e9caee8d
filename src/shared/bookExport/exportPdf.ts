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
import { listSectionPhotos, type BookAssets } from '@/src/shared/book/Book';
import { buildPrintHtml } from '@/src/shared/book/buildPrintHtml';
import { PAGE_FORMAT } from '@/src/shared/book/pageFormat';
import { getLocalDateTime } from '@/src/shared/dates/timeZone';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import type { AppServices } from '@/src/shared/services/AppServices';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import { deleteDirectory } from '@/src/shared/services/deleteDirectory';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import { inlineFiles } from './inlineFiles';
import { scalePhotos } from './scalePhotos';
import { splitIntoVolumes } from './volumes';

/** The share of the progress bar that scaling takes. Printing takes the rest. */
const SCALING_FRACTION = 0.7;

const COVER_FILE_NAME = 'cover.jpg';
const FONT_FILE_NAME = 'heading.ttf';

type PdfContext = BackupContext & Pick<AppServices, 'photoResizer' | 'printer'>;

interface PdfRequest {
  pregnancyId: string;
  assets: BookAssets;
}

export interface BookVolume extends ExportedFile {
  /** "Volume 1 of 2", or null for a book in one file. */
  label: string | null;
}

/** Holds the scaled photos, the cover and the font while the volumes are printed. */
function getSourceDirectoryUri(directoryUri: string): string {
  return `${directoryUri}/sources`;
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
  const sourceDirectoryUri = getSourceDirectoryUri(directoryUri);
  const scaledPhotos = await scalePhotos(context, photos, sourceDirectoryUri, {
    ...control,
    onProgress: (fraction) => control.onProgress(fraction * SCALING_FRACTION),
  });
  fileSystem.writeFile(`${sourceDirectoryUri}/${COVER_FILE_NAME}`, assets.coverBytes);
  fileSystem.writeFile(`${sourceDirectoryUri}/${FONT_FILE_NAME}`, assets.fontBytes);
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
    const linkedHtml = await buildPrintHtml(book, {
      sections,
      label,
      coverSource: COVER_FILE_NAME,
      fontSource: FONT_FILE_NAME,
      getPhotoSource: (photo) => scaledPhotos.get(photo)?.fileName ?? null,
    });
    const html = await inlineFiles(fileSystem, sourceDirectoryUri, linkedHtml);
    await yieldIfBusy();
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
  await deleteDirectory(fileSystem, sourceDirectoryUri);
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
    await runCleanupSteps([() => deleteDirectory(context.fileSystem, getSourceDirectoryUri(directoryUri))]);
    await deleteExportedFile(context.fileSystem, { directoryUri });
    // The printer's error does not name a full disk.
    if (!(error instanceof ExpectedError)) assertFreeSpace(context.fileSystem, 0);
    throw error;
  }
}
