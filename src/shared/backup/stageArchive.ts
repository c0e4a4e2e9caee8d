import { isDamageError } from '@/src/shared/archive/archiveErrors';
import { sumByteCounts } from '@/src/shared/archive/bytes';
import { assertWithinLimit } from '@/src/shared/archive/limits';
import { readZipDirectory } from '@/src/shared/archive/readZipDirectory';
import { readZipEntry } from '@/src/shared/archive/readZipEntry';
import type { ZipEntry } from '@/src/shared/archive/zipHeaders';
import type { StorageServices } from '@/src/shared/database/AppStorage';
import { listReferencedFileNames, mapPhotoFiles } from '@/src/shared/diary/photoFileReferences';
import { createPhotoFileName } from '@/src/shared/diary/photoFiles';
import { ExpectedError } from '@/src/shared/errors/failureCause';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import type { RecordSet } from '@/src/shared/records/recordTypes';
import { assertFreeSpace } from '@/src/shared/services/assertFreeSpace';
import type { FileReadHandle, FileSystem } from '@/src/shared/services/FileSystem';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';
import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';
import type { ArchiveContent } from './archiveSchemas';
import { parseArchive } from './parseArchive';
import { deleteStagingFiles, getStagingDirectoryUri } from './temporaryFiles';

export interface StagedArchive extends ArchiveContent {
  /** Set if the records verified but the file did not. `records` then lacks the unreadable photos. */
  damage: { reason: 'damaged' | 'missingPhoto'; skippedPhotoCount: number } | null;
}

/** Extracts each of `photoEntries` that verifies, and returns its new file name. */
async function stagePhotos(
  fileSystem: FileSystem,
  handle: FileReadHandle,
  photoEntries: ZipEntry[],
  control: TaskControl,
): Promise<Map<ZipEntry | undefined, string>> {
  const stagedFileNames = new Map<ZipEntry | undefined, string>();
  const stagingUri = getStagingDirectoryUri(fileSystem);
  fileSystem.createDirectory(stagingUri);
  for (const [index, entry] of photoEntries.entries()) {
    await yieldIfBusy();
    try {
      const fileName = createPhotoFileName();
      fileSystem.writeFile(`${stagingUri}/${fileName}`, await readZipEntry(handle, entry));
      stagedFileNames.set(entry, fileName);
    } catch (error) {
      if (!isDamageError(error)) throw error;
    }
    reportProgress(control, (index + 1) / photoEntries.length);
  }
  return stagedFileNames;
}

/** Returns `records` without the entries that held nothing but photos of `original`, which it lacks. */
function dropEmptiedEntries(records: RecordSet, original: RecordSet): RecordSet {
  const emptiedEntryIds = new Set(original.photos.map(({ entryId }) => entryId));
  for (const { entryId } of records.photos) emptiedEntryIds.delete(entryId);
  return {
    ...records,
    entries: records.entries.filter(({ id, title, body }) => title || body || !emptiedEntryIds.has(id)),
  };
}

async function extractArchive(
  services: StorageServices,
  handle: FileReadHandle,
  fileByteCount: number,
  control: TaskControl,
): Promise<StagedArchive> {
  const { fileSystem } = services;
  reportProgress(control, 0);
  const directory = readZipDirectory(handle, fileByteCount);
  await yieldIfBusy();
  const { photoNamePrefix, records, ...details } = await parseArchive(handle, directory);

  function findEntry(fileName: string): ZipEntry | undefined {
    const entry = directory.entries.get(photoNamePrefix + fileName);
    return entry?.byteCount ? entry : undefined;
  }

  const fileNames = listReferencedFileNames(records);
  const photoEntries = fileNames.flatMap((fileName) => findEntry(fileName) ?? []);
  for (const { byteCount } of photoEntries) assertWithinLimit('maxPhotoByteCount', byteCount);
  await yieldIfBusy();
  await deleteStagingFiles(services);
  const stagedFileNames = await stagePhotos(fileSystem, handle, photoEntries, control).catch(
    async (error) => {
      await discardStagedArchive(services);
      if (!(error instanceof ExpectedError)) assertFreeSpace(fileSystem, sumByteCounts(photoEntries));
      throw error;
    },
  );

  const stagedRecords = mapPhotoFiles(records, ({ fileName }) => stagedFileNames.get(findEntry(fileName)));
  const skippedPhotoCount = fileNames.length - stagedFileNames.size;
  const isDamaged = directory.isDamaged || stagedFileNames.size < photoEntries.length;
  const damage = { reason: isDamaged ? 'damaged' : 'missingPhoto', skippedPhotoCount } as const;
  return {
    ...details,
    records: dropEmptiedEntries(stagedRecords, records),
    damage: isDamaged || skippedPhotoCount > 0 ? damage : null,
  };
}

/** Deletes what `stageArchive` extracted. Never rejects, because the next launch deletes whatever remains. */
export async function discardStagedArchive(services: StorageServices): Promise<void> {
  await runCleanupSteps([() => deleteStagingFiles(services)]);
}

/**
 * Checks the records and photos of the file `uri` and extracts its photos into the staging directory under new names,
 * which the returned records use. Changes no stored record or photo.
 */
export async function stageArchive(
  services: StorageServices,
  uri: string,
  control: TaskControl,
): Promise<StagedArchive> {
  const handle = services.fileSystem.openForReading(uri);
  try {
    return await extractArchive(services, handle, services.fileSystem.getFileSize(uri), control);
  } finally {
    handle.close();
  }
}
