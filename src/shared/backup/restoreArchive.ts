import { v4 as createUuid } from 'uuid';
import { mergeRecords, type PregnancySource } from '@/src/shared/domain/mergeRecords';
import type { RecordSet } from '@/src/shared/domain/recordSet';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { openMigratedDatabase } from '@/src/shared/storage/openStorage';
import { deleteUnreferencedPhotos, getPhotoUri } from '@/src/shared/storage/photoFiles';
import { selectRecordSet, upsertRecordSet } from '@/src/shared/storage/recordSetRepository';
import { runTransaction } from '@/src/shared/storage/sql';
import type { ArchiveContent } from './archiveSchemas';
import type { BackupContext } from './BackupContext';
import { hasPhotoFile } from './hasPhotoFile';
import { deleteAllRows, RECORD_TABLE_NAMES } from './recordTables';
import { getIncomingRecords, getReplacementRecords } from './restorePlan';
import { reportProgress, type TaskControl } from './taskControl';
import {
  deleteStagingDatabase,
  deleteStagingFiles,
  getStagingDirectoryUri,
  runCleanupSteps,
  STAGING_DATABASE_NAME,
} from './temporaryFiles';

export type RestoreChoice = { mode: 'replace' } | { mode: 'merge'; pregnancySource: PregnancySource };

/** Points each of the phone's photos whose file is missing at the archive's copy, if it has one. */
function repairMissingPhotos(fileSystem: FileSystem, phone: RecordSet, archive: ArchiveContent): RecordSet {
  const stagedFileNames = new Map(archive.records.photos.map((photo) => [photo.id, photo.fileName]));
  const photos = phone.photos.map((photo) => {
    const fileName = stagedFileNames.get(photo.id);
    return fileName && !hasPhotoFile(fileSystem, photo) ? { ...photo, fileName } : photo;
  });
  return { ...phone, photos };
}

function getFinalRecords(
  { fileSystem, clock }: BackupContext,
  phone: RecordSet,
  archive: ArchiveContent,
  choice: RestoreChoice,
): RecordSet {
  if (choice.mode === 'replace') return getReplacementRecords(phone, archive);
  return mergeRecords(repairMissingPhotos(fileSystem, phone, archive), getIncomingRecords(phone, archive), {
    pregnancySource: choice.pregnancySource,
    now: clock.getNow().toISOString(),
    createId: createUuid,
  });
}

/** Returns the path of a new database that holds exactly `records`. */
async function writeStagingDatabase(context: BackupContext, records: RecordSet): Promise<string> {
  await deleteStagingDatabase(context);
  const stagingDatabase = await openMigratedDatabase(context.sqlite, STAGING_DATABASE_NAME);
  try {
    await upsertRecordSet(stagingDatabase, records);
    return stagingDatabase.path;
  } finally {
    await stagingDatabase.close();
  }
}

async function moveStagedPhotos(
  fileSystem: FileSystem,
  archive: ArchiveContent,
  records: RecordSet,
  control: TaskControl,
): Promise<void> {
  const stagedFileNames = new Set(archive.records.photos.map((photo) => photo.fileName));
  const usedFileNames = new Set(records.photos.map((photo) => photo.fileName));
  const fileNames = [...stagedFileNames].filter((fileName) => usedFileNames.has(fileName));
  for (const [index, fileName] of fileNames.entries()) {
    reportProgress(control, index / fileNames.length);
    const stagedUri = `${getStagingDirectoryUri(fileSystem)}/${fileName}`;
    await fileSystem.moveFile(stagedUri, getPhotoUri(fileSystem, fileName));
  }
}

async function commitStagedRows(database: SqlConnection, stagingPath: string): Promise<void> {
  await database.runStatement('ATTACH DATABASE ? AS staging', [stagingPath]);
  await runTransaction(database, async () => {
    await deleteAllRows(database, RECORD_TABLE_NAMES);
    for (const table of RECORD_TABLE_NAMES) {
      await database.executeScript(`INSERT INTO main.${table} SELECT * FROM staging.${table}`);
    }
  });
}

/**
 * Applies the result of `stageArchive`. One commit switches from the old records to the new ones. Until then
 * nothing references the new photos, and the old ones are deleted only after it, so a failure or a kill at any
 * point leaves one complete set. Rejects only if the old records remain. Drafts are kept.
 */
export function restoreArchive(
  context: BackupContext,
  archive: ArchiveContent,
  choice: RestoreChoice,
  control: TaskControl,
): Promise<void> {
  const { storage, fileSystem } = context;
  return storage.runOperation(async (database) => {
    try {
      const records = getFinalRecords(context, await selectRecordSet(database), archive, choice);
      const stagingPath = await writeStagingDatabase(context, records);
      await moveStagedPhotos(fileSystem, archive, records, control);
      reportProgress(control, 1);
      await commitStagedRows(database, stagingPath);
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
