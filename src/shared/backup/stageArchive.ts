import type { FileReadHandle, FileSystem } from '@/src/shared/services/FileSystem';
import type { StorageServices } from '@/src/shared/storage/openStorage';
import { createPhotoFileName } from '@/src/shared/storage/photoFiles';
import type { ArchiveContent } from './archiveSchemas';
import { ArchiveError } from './errors';
import { assertFreeSpace, assertWithinLimit } from './limits';
import { parseArchive } from './parseArchive';
import { reportProgress, type TaskControl } from './taskControl';
import { deleteStagingFiles, getStagingDirectoryUri, runCleanupSteps } from './temporaryFiles';
import { sumByteCounts } from './zip/bytes';
import { readZipDirectory, type ZipEntry } from './zip/readZipDirectory';
import { readZipEntry } from './zip/readZipEntry';

async function writeStagedPhoto(fileSystem: FileSystem, fileName: string, bytes: Uint8Array): Promise<void> {
  const uri = `${getStagingDirectoryUri(fileSystem)}/${fileName}`;
  fileSystem.writeFile(`${uri}.partial`, bytes);
  // The move is each photo's only asynchronous native call. Without it, React Native would neither paint
  // progress nor deliver a tap on Cancel.
  await fileSystem.moveFile(`${uri}.partial`, uri);
}

async function extractArchive(
  services: StorageServices,
  handle: FileReadHandle,
  fileByteCount: number,
  control: TaskControl,
): Promise<ArchiveContent> {
  const { fileSystem } = services;
  reportProgress(control, 0);
  const entries = readZipDirectory(handle, fileByteCount);
  const { photoNamePrefix, ...content } = await parseArchive(handle, entries);

  const stagedFileNames = new Map<ZipEntry, string>();
  const photos = content.records.photos.map((photo, index) => {
    const entry = entries.get(photoNamePrefix + photo.fileName);
    if (!entry?.byteCount) throw new ArchiveError('missingPhoto', `photos[${index}] has no content`);
    assertWithinLimit('photoTooLarge', entry.byteCount);
    const fileName = stagedFileNames.get(entry) ?? createPhotoFileName();
    stagedFileNames.set(entry, fileName);
    return { ...photo, fileName };
  });

  await deleteStagingFiles(services);
  assertFreeSpace(fileSystem, sumByteCounts([...stagedFileNames.keys()]));
  fileSystem.createDirectory(getStagingDirectoryUri(fileSystem));

  const totalByteCount = sumByteCounts([...entries.values()]);
  let checkedByteCount = 0;
  for (const entry of entries.values()) {
    const bytes = await readZipEntry(handle, entry);
    const fileName = stagedFileNames.get(entry);
    if (fileName) await writeStagedPhoto(fileSystem, fileName, bytes);
    checkedByteCount += entry.byteCount;
    reportProgress(control, checkedByteCount / totalByteCount);
  }
  return { ...content, records: { ...content.records, photos } };
}

/** Deletes what `stageArchive` extracted. Never rejects, because the next launch deletes whatever remains. */
export async function discardStagedArchive(services: StorageServices): Promise<void> {
  await runCleanupSteps([() => deleteStagingFiles(services)]);
}

/**
 * Checks every entry of the file `uri` and extracts its photos into the staging directory under new names,
 * which the returned records use. Changes no stored record or photo.
 */
export async function stageArchive(
  services: StorageServices,
  uri: string,
  control: TaskControl,
): Promise<ArchiveContent> {
  const handle = services.fileSystem.openForReading(uri);
  try {
    return await extractArchive(services, handle, services.fileSystem.getFileSize(uri), control);
  } catch (error) {
    await discardStagedArchive(services);
    throw error;
  } finally {
    handle.close();
  }
}
