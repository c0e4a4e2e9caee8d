import { writeStagingDatabase } from '@/src/shared/database/databaseFiles';
import { runTransaction } from '@/src/shared/database/sql';
import { listReferencedFileNames } from '@/src/shared/diary/photoFileReferences';
import { deleteUnreferencedPhotos, getPhotoUri } from '@/src/shared/diary/photoFiles';
import { runCleanupSteps } from '@/src/shared/errors/runCleanupSteps';
import type { RecordChanges } from '@/src/shared/records/recordChanges';
import { RECORD_SET_TABLE_NAMES, upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import type { RecordSet } from '@/src/shared/records/recordTypes';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';
import type { ArchiveContent } from './archiveSchemas';
import type { BackupContext } from './BackupContext';
import { planRestore, readStorageSnapshot, type RestoreChoice } from './restorePlan';
import { deleteStagingFiles, getStagingDirectoryUri } from './temporaryFiles';
import { unregisterRestoredPhotos } from './unregisterRestoredPhotos';

async function moveStagedPhotos(
  fileSystem: FileSystem,
  archive: ArchiveContent,
  records: RecordSet,
  control: TaskControl,
): Promise<void> {
  const stagedFileNames = listReferencedFileNames(archive.records);
  const usedFileNames = new Set(listReferencedFileNames(records));
  const fileNames = stagedFileNames.filter((fileName) => usedFileNames.has(fileName));
  for (const [index, fileName] of fileNames.entries()) {
    reportProgress(control, index / fileNames.length);
    const stagedUri = `${getStagingDirectoryUri(fileSystem)}/${fileName}`;
    await fileSystem.moveFile(stagedUri, getPhotoUri(fileSystem, fileName));
  }
}

async function commitStagedRows(database: SqlConnection, stagingPath: string): Promise<void> {
  await database.runStatement('ATTACH DATABASE ? AS staging', [stagingPath]);
  await runTransaction(database, async () => {
    for (const table of RECORD_SET_TABLE_NAMES) await database.executeScript(`DELETE FROM main.${table}`);
    for (const table of RECORD_SET_TABLE_NAMES) {
      await database.executeScript(`INSERT INTO main.${table} SELECT * FROM staging.${table}`);
    }
  });
}

/**
 * Applies the result of `stageArchive`. One commit switches from the old records to the new ones. Until then
 * nothing references the new photos, and the old ones are deleted only after it, so a failure or a kill at any
 * point leaves one complete set. Rejects only if the old records remain.
 */
export function restoreArchive(
  context: BackupContext,
  archive: ArchiveContent,
  choice: RestoreChoice,
  control: TaskControl,
): Promise<RecordChanges> {
  const { clock, fileSystem, sqlite, storage } = context;
  return storage.runOperation(async (database) => {
    try {
      const snapshot = await readStorageSnapshot(database, fileSystem);
      const { records, changes } = planRestore(snapshot, archive, choice, clock.getNow());
      const stagingPath = await writeStagingDatabase(sqlite, (staging) => upsertRecordSet(staging, records));
      await moveStagedPhotos(fileSystem, archive, records, control);
      reportProgress(control, 1);
      await commitStagedRows(database, stagingPath);
      await runCleanupSteps([() => unregisterRestoredPhotos(database, fileSystem, records.photos)]);
      return changes;
    } finally {
      // The next launch deletes whatever a failed step leaves.
      await runCleanupSteps([
        () => database.executeScript('DETACH DATABASE staging'),
        () => deleteStagingFiles(context),
        // BEGIN fails if a failed rollback left uncommitted rows, which must not decide what is unreferenced.
        () => runTransaction(database, () => deleteUnreferencedPhotos(database, fileSystem)),
      ]);
    }
  });
}
