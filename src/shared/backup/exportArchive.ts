import { v4 as createUuid } from 'uuid';
import type { ArchiveLayout } from '@/src/shared/archive/archiveFormat';
import { assertWithinLimit } from '@/src/shared/archive/limits';
import { calculateZipByteCount, writeZip, type ZipSource } from '@/src/shared/archive/writeZip';
import { selectBookRecords } from '@/src/shared/book/BookRecords';
import { buildEpub } from '@/src/shared/book/buildEpub';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { getLocalDateTime } from '@/src/shared/dates/timeZone';
import { listReferencedFileNames, mapPhotoFiles } from '@/src/shared/diary/photoFileReferences';
import { getPhotoUri, readPhotoSizes } from '@/src/shared/diary/photoFiles';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import { filterByPregnancy } from '@/src/shared/records/recordReferences';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import { deletePathIfPresent } from '@/src/shared/services/deletePathIfPresent';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { TaskControl } from '@/src/shared/tasks/taskControl';
import type { ArchiveType } from './archiveSchemas';
import type { BackupContext } from './BackupContext';
import { buildFullBackup } from './fullBackup';
import { getExportDirectoryUri } from './temporaryFiles';

export type ExportRequest = { type: 'fullBackup' } | { type: 'epub'; pregnancyId: string };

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
  request: ExportRequest,
  control: TaskControl,
): Promise<ExportedFile> {
  const { type } = request;
  const allRecords = await storage.runOperation(selectRecordSet);
  const storedRecords =
    type === 'epub'
      ? { ...allRecords, ...filterByPregnancy(allRecords, request.pregnancyId), drafts: [] }
      : allRecords;
  const photoSizes = await readPhotoSizes(fileSystem, listReferencedFileNames(storedRecords));
  const records = mapPhotoFiles(storedRecords, ({ fileName }) =>
    photoSizes.get(fileName) ? fileName : undefined,
  );
  const now = clock.getNow();

  const layout =
    type === 'epub'
      ? buildEpub(selectBookRecords(records, request.pregnancyId), now.toISOString())
      : buildFullBackup(records, now.toISOString());
  const sources = createZipSources(fileSystem, layout, photoSizes);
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
    missingPhotoCount: [...photoSizes.values()].filter((size) => size === 0).length,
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
