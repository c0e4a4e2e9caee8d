import { v4 as createUuid } from 'uuid';
import { getLocalDate, getLocalTime, type IsoDateTime } from '@/src/shared/domain/calendarDate';
import type { DiaryPhoto } from '@/src/shared/domain/records';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { getPhotoUri } from '@/src/shared/storage/photoFiles';
import { selectRecordSet } from '@/src/shared/storage/recordSetRepository';
import type { ArchiveLayout } from './archiveLayout';
import type { ArchiveType } from './archiveSchemas';
import type { BackupContext } from './BackupContext';
import { buildEpub } from './epub/buildEpub';
import { buildFullBackup } from './fullBackup';
import { hasPhotoFile } from './hasPhotoFile';
import { assertFreeSpace, assertWithinLimit } from './limits';
import type { TaskControl } from './taskControl';
import { deletePathIfPresent, getExportDirectoryUri, runCleanupSteps } from './temporaryFiles';
import { calculateZipByteCount, writeZip, type ZipSource } from './zip/writeZip';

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
function formatFileName(type: ArchiveType, now: Date): string {
  if (type === 'epub') return `Tenmoon-diary-${getLocalDate(now)}.epub`;
  const time = getLocalTime(now).replace(':', '') + String(now.getSeconds()).padStart(2, '0');
  return `Tenmoon-backup-${getLocalDate(now)}-${time}.pregbackup`;
}

function createZipSources(fileSystem: FileSystem, layout: ArchiveLayout, photos: DiaryPhoto[]): ZipSource[] {
  const textSources = Object.entries(layout.textEntries).map(([name, text]) => {
    // Given a string, jszip corrupts a surrogate pair that spans two of its chunks.
    const bytes = new TextEncoder().encode(text);
    assertWithinLimit('textTooLarge', bytes.length);
    return { name, byteCount: bytes.length, readBytes: async () => bytes };
  });
  const photoSources = [...new Set(photos.map((photo) => photo.fileName))].map((fileName) => {
    const uri = getPhotoUri(fileSystem, fileName);
    const byteCount = fileSystem.getFileSize(uri);
    assertWithinLimit('photoTooLarge', byteCount);
    return { name: layout.photoNamePrefix + fileName, byteCount, readBytes: () => fileSystem.readFile(uri) };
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
  const photos = storedRecords.photos.filter((photo) => hasPhotoFile(fileSystem, photo));
  const records = { pregnancy, ...storedRecords, photos };

  const now = clock.getNow();
  const sources = createZipSources(fileSystem, LAYOUT_BUILDERS[type](records, now.toISOString()), photos);
  const byteCount = calculateZipByteCount(sources);
  assertWithinLimit('tooManyEntries', sources.length);
  assertWithinLimit('fileTooLarge', byteCount);
  assertFreeSpace(fileSystem, byteCount);

  const directoryUri = `${getExportDirectoryUri(fileSystem)}/${createUuid()}`;
  const fileName = formatFileName(type, now);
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
    throw error;
  }
}
