import { v4 as createUuid } from 'uuid';
import type { ArchiveLayout } from '@/src/shared/archive/archiveFormat';
import { assertWithinLimit } from '@/src/shared/archive/limits';
import { calculateZipByteCount, writeZip, type ZipSource } from '@/src/shared/archive/writeZip';
import { buildEpub } from '@/src/shared/book/buildEpub';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { getLocalDateTime } from '@/src/shared/dates/timeZone';
import { getPhotoUri, readPhotoSizes } from '@/src/shared/diary/photoFiles';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { TaskControl } from '@/src/shared/tasks/taskControl';
import type { ArchiveType } from './archiveSchemas';
import type { BackupContext } from './BackupContext';
import { buildFullBackup } from './fullBackup';
import { getExportDirectoryUri } from './temporaryFiles';

const LAYOUT_BUILDERS = { fullBackup: buildFullBackup, epub: buildEpub };

export interface ExportedFile {
  /** Holds only this file, so a later export cannot overwrite it while another app reads it. */
  directoryUri: string;
  fileName: string;
  uri: string;
  byteCount: number;
  exportedAt: IsoDateTime;
  /** Photos left out because their file is missing. */
  missingPhotoCount: number;
}

/** A backup's name has the time too, because Save to Files never overwrites a file. */
function formatFileName(type: ArchiveType, localDateTime: string): string {
  if (type === 'epub') return `Tenmoon-diary-${localDateTime.slice(0, 10)}.epub`;
  return `Tenmoon-backup-${localDateTime.replace('T', '-').replaceAll(':', '')}.pregbackup`;
}

function createZipSources(
  fileSystem: FileSystem,
  layout: ArchiveLayout,
  photoSizes: Map<string, number>,
): ZipSource[] {
  const textSources = Object.entries(layout.textEntries).map(([name, text]) => {
    // Given a string, jszip corrupts a surrogate pair that spans two of its chunks.
    const bytes = new TextEncoder().encode(text);
    assertWithinLimit('maxTextByteCount', bytes.length);
    return { name, byteCount: bytes.length, readBytes: async () => bytes };
  });
  const photoSources = [...photoSizes]
    .filter(([, byteCount]) => byteCount > 0)
    .map(([fileName, byteCount]) => {
      const uri = getPhotoUri(fileSystem, fileName);
      assertWithinLimit('maxPhotoByteCount', byteCount);
      return {
        name: layout.photoNamePrefix + fileName,
        byteCount,
        readBytes: () => fileSystem.readFile(uri),
      };
    });
  return [...textSources, ...photoSources];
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

/** Never rejects, because the next launch deletes whatever remains. */
export async function deleteExportedFile(fileSystem: FileSystem, file: ExportedFile): Promise<void> {
  await runCleanupSteps([() => deletePathIfPresent(fileSystem, file.directoryUri)]);
}

/** Writes the phone's records to a new file in the cache directory. A failure or a cancel leaves no file. */
export async function exportArchive(
  { storage, fileSystem, clock }: BackupContext,
  type: ArchiveType,
  control: TaskControl,
): Promise<ExportedFile> {
  const { pregnancy, ...storedRecords } = await storage.runOperation(selectRecordSet);
  if (!pregnancy) throw new Error('An export requires a stored pregnancy');
  const photoSizes = await readPhotoSizes(
    fileSystem,
    storedRecords.photos.map(({ fileName }) => fileName),
  );
  const photos = storedRecords.photos.filter(({ fileName }) => photoSizes.get(fileName));
  const records = { pregnancy, ...storedRecords, photos };

  const now = clock.getNow();
  const sources = createZipSources(fileSystem, LAYOUT_BUILDERS[type](records, now.toISOString()), photoSizes);
  const byteCount = calculateZipByteCount(sources);
  assertWithinLimit('maxEntryCount', sources.length);
  assertWithinLimit('maxFileByteCount', byteCount);

  const directoryUri = `${getExportDirectoryUri(fileSystem)}/${createUuid()}`;
  const fileName = formatFileName(type, getLocalDateTime(now, clock.getTimeZone()));
  const file: ExportedFile = {
    directoryUri,
    fileName,
    uri: `${directoryUri}/${fileName}`,
    byteCount,
    exportedAt: now.toISOString(),
    missingPhotoCount: storedRecords.photos.length - photos.length,
  };
  try {
    await writeExportedFile(fileSystem, file, sources, control);
    return file;
  } catch (error) {
    await deleteExportedFile(fileSystem, file);
    if (!(error instanceof ExpectedError)) assertFreeSpace(fileSystem, byteCount);
    throw error;
  }
}
