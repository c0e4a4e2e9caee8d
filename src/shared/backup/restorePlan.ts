import { v4 as createUuid } from 'uuid';
import type { DiaryPhoto } from '@/src/shared/diary/diaryRecords';
import { readPhotoSizes } from '@/src/shared/diary/photoFiles';
import { mergeRecords, type PregnancySource } from '@/src/shared/records/mergeRecords';
import { compareRecordSets, type RecordChanges } from '@/src/shared/records/recordChanges';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { RECORD_KEYS, type RecordSet } from '@/src/shared/records/recordTypes';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { ArchiveContent } from './archiveSchemas';

export type RestoreChoice = { mode: 'replace' } | { mode: 'merge'; pregnancySource: PregnancySource };

export interface StorageSnapshot {
  records: RecordSet;
  /** The photos whose file is missing or empty. */
  missingPhotoIds: Set<string>;
}

interface RestorePlan {
  /** The records that are stored afterward. */
  records: RecordSet;
  changes: RecordChanges;
}

export async function readStorageSnapshot(
  database: SqlConnection,
  fileSystem: FileSystem,
): Promise<StorageSnapshot> {
  const records = await selectRecordSet(database);
  const sizes = await readPhotoSizes(
    fileSystem,
    records.photos.map(({ fileName }) => fileName),
  );
  const missingPhotos = records.photos.filter(({ fileName }) => !sizes.get(fileName));
  return { records, missingPhotoIds: new Set(missingPhotos.map(({ id }) => id)) };
}

export function isRecordSetEmpty(records: RecordSet): boolean {
  return records.pregnancy === null && RECORD_KEYS.every((key) => records[key].length === 0);
}

/** Returns the records that `archive` offers. An EPUB's pregnancy applies only to a phone that has none. */
export function getIncomingRecords(local: RecordSet, { type, records }: ArchiveContent): RecordSet {
  return type === 'epub' ? { ...records, pregnancy: local.pregnancy ?? records.pregnancy } : records;
}

/** Points each of `photos` that `shouldReplace` accepts at the archive's copy of its file, if there is one. */
function applyStagedFiles(
  photos: DiaryPhoto[],
  archive: ArchiveContent,
  shouldReplace: (photo: DiaryPhoto) => boolean,
): DiaryPhoto[] {
  const stagedFileNames = new Map(archive.records.photos.map(({ id, fileName }) => [id, fileName]));
  return photos.map((photo) => {
    const fileName = stagedFileNames.get(photo.id);
    return fileName && shouldReplace(photo) ? { ...photo, fileName } : photo;
  });
}

/** An EPUB replaces only the diary. */
function planReplacement(local: RecordSet, archive: ArchiveContent): RestorePlan {
  const incoming = getIncomingRecords(local, archive);
  const records =
    archive.type === 'epub'
      ? { ...local, pregnancy: incoming.pregnancy, entries: incoming.entries, photos: incoming.photos }
      : { ...incoming, settings: { ...incoming.settings, lastBackupAt: archive.exportedAt } };
  // Staging renames every file, which is no change to its photo.
  const renamedPhotos = applyStagedFiles(local.photos, archive, () => true);
  return { records, changes: compareRecordSets({ ...local, photos: renamedPhotos }, records) };
}

export function planRestore(
  { records: local, missingPhotoIds }: StorageSnapshot,
  archive: ArchiveContent,
  choice: RestoreChoice,
  now: Date,
): RestorePlan {
  if (choice.mode === 'replace') return planReplacement(local, archive);
  const repairedPhotos = applyStagedFiles(local.photos, archive, ({ id }) => missingPhotoIds.has(id));
  const records = mergeRecords({ ...local, photos: repairedPhotos }, getIncomingRecords(local, archive), {
    pregnancySource: choice.pregnancySource,
    now: now.toISOString(),
    createId: createUuid,
  });
  return { records, changes: compareRecordSets(local, records) };
}
