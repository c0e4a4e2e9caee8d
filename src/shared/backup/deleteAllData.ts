import { deleteUnreferencedPhotos } from '@/src/shared/storage/photoFiles';
import { runTransaction } from '@/src/shared/storage/sql';
import type { BackupContext } from './BackupContext';
import { deleteAllRows, RECORD_TABLE_NAMES } from './recordTables';
import { deletePathIfPresent, deleteStagingFiles, runCleanupSteps } from './temporaryFiles';

/**
 * Deletes every record and draft in one transaction, and then every other copy of them: photo files, the
 * database's free pages and log, staging files, the cache directory, and whatever `extraSteps` delete.
 *
 * Rejects only if the records remain. Resolves with the errors of the later steps.
 */
export function deleteAllData(
  context: BackupContext,
  extraSteps: (() => Promise<void>)[],
): Promise<unknown[]> {
  const { storage, fileSystem } = context;

  async function emptyCacheDirectory(): Promise<void> {
    const errors = await runCleanupSteps(
      fileSystem
        .listDirectory(fileSystem.cacheDirectoryUri)
        .map((name) => () => deletePathIfPresent(fileSystem, `${fileSystem.cacheDirectoryUri}/${name}`)),
    );
    if (errors.length > 0) throw errors[0];
  }

  return storage.runOperation(async (database) => {
    await runTransaction(database, () => deleteAllRows(database, [...RECORD_TABLE_NAMES, 'diary_draft']));
    // Files go first, because VACUUM needs free space.
    return runCleanupSteps([
      () => deleteUnreferencedPhotos(database, fileSystem),
      () => deleteStagingFiles(context),
      emptyCacheDirectory,
      ...extraSteps,
      () => database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
    ]);
  });
}
