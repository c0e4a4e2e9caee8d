import type { RecordRow, RecordType } from '@/src/shared/database/RecordType';
import { fillMissingValues } from '@/src/shared/database/versionedRows';
import { arrangeMergedPhotos, type OverflowEntryOptions } from '@/src/shared/diary/mergeDiary';
import { adoptLocalIds, matchPregnancies, mergePregnancyCopies, type MergeAnswers } from './matchPregnancies';
import { buildRecordLists, RECORD_TYPES, type RecordLists, type RecordSet } from './recordTypes';

interface MergeOptions extends OverflowEntryOptions {
  answers: MergeAnswers;
}

/** Returns every row of both lists, and the result of the type's merge rule where both have an id. */
function mergeById(type: RecordType, localRows: RecordRow[], incomingRows: RecordRow[]): RecordRow[] {
  const rows = new Map(localRows.map((row) => [row.id, row]));
  for (const incomingRow of incomingRows) {
    const localRow = rows.get(incomingRow.id);
    rows.set(incomingRow.id, localRow ? type.mergeRows(localRow, incomingRow) : incomingRow);
  }
  return [...rows.values()];
}

/** Leaves out each incoming draft that the user has since saved as a local entry. */
function dropSavedDrafts(local: RecordLists, incoming: RecordLists): RecordLists {
  const entryTimes = new Map(local.entries.map(({ id, updatedAt }) => [id, updatedAt]));
  return {
    ...incoming,
    drafts: incoming.drafts.filter(({ id, updatedAt }) => (entryTimes.get(id) ?? '') < updatedAt),
  };
}

/** Returns the local records after Merge. Merging the same `file` again changes nothing. */
export function mergeRecords(local: RecordSet, file: RecordSet, options: MergeOptions): RecordSet {
  const matches = matchPregnancies(local, file, options.answers).filter(({ answers }) => answers.isSame);
  const incoming = dropSavedDrafts(local, adoptLocalIds(file, matches));
  const lists = buildRecordLists((key) => mergeById(RECORD_TYPES[key], local[key], incoming[key]));
  const mergedCopies = matches.map(mergePregnancyCopies);
  return {
    ...lists,
    ...arrangeMergedPhotos(lists, local, incoming, options),
    pregnancies: lists.pregnancies.map(
      (pregnancy) => mergedCopies.find(({ id }) => id === pregnancy.id) ?? pregnancy,
    ),
    settings: fillMissingValues(local.settings, file.settings),
  };
}
