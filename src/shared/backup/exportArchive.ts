import type { ArchiveLayout } from '@/src/shared/archive/archiveFormat';
import { assertWithinLimit } from '@/src/shared/archive/limits';
import { calculateZipByteCount, writeZip, type ZipSource } from '@/src/shared/archive/writeZip';
import type { BookAssets } from '@/src/shared/book/Book';
import { buildEpub } from '@/src/shared/book/buildEpub';
import { getLocalDateTime } from '@/src/shared/dates/timeZone';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { TaskControl } from '@/src/shared/tasks/taskControl';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { BackupContext } from './BackupContext';
import { dropMissingPhotos, type PhotoFiles } from './dropMissingPhotos';
import {
  deleteExportedFile,
  formatBookFileName,
  getNewExportDirectoryUri,
  type ExportedFile,
} from './exportedFile';
import { buildFullBackup } from './fullBackup';
import { loadBook } from './loadBook';

export type ExportRequest =
  { type: 'fullBackup' } | { type: 'epub'; pregnancyId: string; assets: BookAssets };

interface PreparedArchive extends PhotoFiles {
  fileName: string;
  layout: ArchiveLayout;
}

async function prepareArchive(
  context: BackupContext,
  request: ExportRequest,
  now: Date,
): Promise<PreparedArchive> {
  const localDateTime = getLocalDateTime(now, context.clock.getTimeZone());
  if (request.type === 'epub') {
    const loadedBook = await loadBook(context, request.pregnancyId);
    const layout = await buildEpub(loadedBook, request.assets, now.toISOString());
    return { ...loadedBook.photoFiles, layout, fileName: formatBookFileName(localDateTime, '.epub') };
  }
  const storedRecords = await context.storage.runOperation(selectRecordSet);
  const { records, photoFiles } = await dropMissingPhotos(context.fileSystem, storedRecords);
  // The name has the time too, because Save to Files never overwrites a file.
  const fileName = `Tenmoon-backup-${localDateTime.replace('T', '-').replaceAll(':', '')}.pregbackup`;
  return { ...photoFiles, layout: await buildFullBackup(records, now.toISOString()), fileName };
}

function createZipSources(fileSystem: FileSystem, { layout, photoSizes }: PreparedArchive): ZipSource[] {
  const layoutSources = Object.entries(layout.entries).map(([name, content]) => {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    assertWithinLimit('maxTextByteCount', bytes.length);
    return { name, byteCount: bytes.length, readBytes: async () => bytes };
  });
  const photoSources = [...photoSizes].map(([fileName, byteCount]) => {
    const uri = getPhotoUri(fileSystem, fileName);
    assertWithinLimit('maxPhotoByteCount', byteCount);
    return { name: layout.photoNamePrefix + fileName, byteCount, readBytes: () => fileSystem.readFile(uri) };
  });
  return [...layoutSources, ...photoSources];
}

async function writeExportedFile(
  fileSystem: FileSystem,
  file: ExportedFile,
  sources: ZipSource[],
  control: TaskControl,
): Promise<void> {
  fileSystem.createDirectory(file.directoryUri);
  const handle = fileSystem.openForWriting(file.uri);
  try {
    await writeZip(handle, sources, new Date(file.exportedAt), control);
  } finally {
    handle.close();
  }
  const byteCount = fileSystem.getFileSize(file.uri);
  if (byteCount !== file.byteCount) throw new Error(`Wrote ${byteCount} bytes, expected ${file.byteCount}`);
}

/** Writes the phone's records to a new file in the cache directory. A failure or a cancel leaves no file. */
export async function exportArchive(
  context: BackupContext,
  request: ExportRequest,
  control: TaskControl,
): Promise<ExportedFile> {
  const { fileSystem, clock } = context;
  const now = clock.getNow();
  const archive = await prepareArchive(context, request, now);
  await yieldIfBusy();
  const sources = createZipSources(fileSystem, archive);
  const byteCount = calculateZipByteCount(sources);
  assertWithinLimit('maxEntryCount', sources.length);
  assertWithinLimit('maxFileByteCount', byteCount);

  const { fileName, missingPhotoCount } = archive;
  const directoryUri = getNewExportDirectoryUri(fileSystem);
  const uri = `${directoryUri}/${fileName}`;
  const file = { directoryUri, fileName, uri, byteCount, exportedAt: now.toISOString(), missingPhotoCount };
  try {
    await writeExportedFile(fileSystem, file, sources, control);
    return file;
  } catch (error) {
    await deleteExportedFile(fileSystem, file);
    if (!(error instanceof ExpectedError)) assertFreeSpace(fileSystem, byteCount);
    throw error;
  }
}
