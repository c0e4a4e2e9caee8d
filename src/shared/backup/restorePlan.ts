import { v4 as createUuid } from 'uuid';
import { parseDraftContent } from '@/src/shared/diary/draftRecord';
import { mapPhotoFiles } from '@/src/shared/diary/photoFileReferences';
import { readPhotoSizes } from '@/src/shared/diary/photoFiles';
import { adoptLocalIds, matchPregnancies, type MergeAnswers } from '@/src/shared/records/matchPregnancies';
import { mergeRecords } from '@/src/shared/records/mergeRecords';
import { compareRecordSets, type RecordChanges } from '@/src/shared/records/recordChanges';
import { dropOrphanRows, listRows } from '@/src/shared/records/recordReferences';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import type { RecordSet } from '@/src/shared/records/recordTypes';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { Settings } from '@/src/shared/settings/settings';
import type { ArchiveContent } from './archiveSchemas';

export interface RestoreChoice {
  mode: 'replace' | 'merge';
  answers: MergeAnswers;
}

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

/** Points each of the local photos that `shouldReplace` accepts at the archive's copy of its file, if there is one. */
function applyStagedFiles(
  local: RecordSet,
  file: RecordSet,
  shouldReplace: (photoId: string) => boolean,
): RecordSet {
  const filePhotos = [...file.drafts.flatMap((draft) => parseDraftContent(draft).photos), ...file.photos];
  const stagedFileNames = new Map(filePhotos.map(({ id, fileName }) => [id, fileName]));
  return mapPhotoFiles(
    local,
    ({ id, fileName }) => (shouldReplace(id) && stagedFileNames.get(id)) || fileName,
  );
}

/** No file holds these settings, so a restore must not reset them. */
const LOCAL_SETTING_NAMES: string[] = ['language', 'enabledReminders'] satisfies (keyof Settings)[];

/** A local draft stays for as long as its pregnancy does, since it is newer than any file. */
function replaceAllRecords(local: RecordSet, { records, exportedAt }: ArchiveContent): RecordSet {
  const localDraftIds = new Set(local.drafts.map(({ id }) => id));
  const drafts = [...local.drafts, ...records.drafts.filter(({ id }) => !localDraftIds.has(id))];
  const localSettings = Object.entries(local.settings).filter(([name]) => LOCAL_SETTING_NAMES.includes(name));
  return {
    ...dropOrphanRows({ ...records, drafts }),
    settings: { ...Object.fromEntries(localSettings), ...records.settings, lastBackupAt: exportedAt },
  };
}

/**
 * Replaces the diary of the book's pregnancy, and adds that pregnancy if it is not a local one. An entry that is left
 * out of the book stays as it is, even if an older book has a copy.
 */
function replaceDiary(local: RecordSet, file: RecordSet, answers: MergeAnswers): RecordSet {
  const book = adoptLocalIds(file, matchPregnancies(local, file, answers));
  const bookIds = new Set(listRows(book).map(({ id }) => id));
  const localIds = new Set(listRows(local).map(({ id }) => id));
  const keptEntries = local.entries.filter(
    ({ id, pregnancyId, isExcludedFromBook }) =>
      isExcludedFromBook || (!bookIds.has(pregnancyId) && !bookIds.has(id)),
  );
  const keptEntryIds = new Set(keptEntries.map(({ id }) => id));
  const keptPhotos = local.photos.filter(({ entryId }) => keptEntryIds.has(entryId));
  const keptPhotoIds = new Set(keptPhotos.map(({ id }) => id));
  return {
    ...local,
    pregnancies: [...local.pregnancies, ...book.pregnancies.filter(({ id }) => !localIds.has(id))],
    babies: [...local.babies, ...book.babies.filter(({ id }) => !localIds.has(id))],
    entries: [...keptEntries, ...book.entries.filter(({ id }) => !keptEntryIds.has(id))],
    photos: [
      ...keptPhotos,
      ...book.photos.filter(({ id, entryId }) => !keptPhotoIds.has(id) && !keptEntryIds.has(entryId)),
    ],
  };
}

export function planRestore(
  { records: local, missingPhotoIds }: StorageSnapshot,
  archive: ArchiveContent,
  { mode, answers }: RestoreChoice,
  now: Date,
): RestorePlan {
  const file = archive.records;
  if (mode === 'merge') {
    const repaired = applyStagedFiles(local, file, (photoId) => missingPhotoIds.has(photoId));
    const records = mergeRecords(repaired, file, { answers, now: now.toISOString(), createId: createUuid });
    return { records, changes: compareRecordSets(local, records) };
  }
  const records =
    archive.type === 'epub' ? replaceDiary(local, file, answers) : replaceAllRecords(local, archive);
  // Staging renames every file, which is no change to its photo.
  const renamePhotos = (recordSet: RecordSet): RecordSet => applyStagedFiles(recordSet, file, () => true);
  return { records, changes: compareRecordSets(renamePhotos(local), renamePhotos(records)) };
}
