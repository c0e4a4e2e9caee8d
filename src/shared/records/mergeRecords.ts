import type { RecordRow, RecordType } from '@/src/shared/database/RecordType';
import { fillMissingValues, isNewerRow } from '@/src/shared/database/versionedRows';
import { arrangeMergedPhotos, type OverflowEntryOptions } from '@/src/shared/diary/mergeDiary';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { buildRecordLists, RECORD_TYPES, type RecordSet } from './recordTypes';

export type PregnancySource = 'phone' | 'backup';

interface MergeOptions extends OverflowEntryOptions {
  /** The pregnancy to keep if the two conflict. */
  pregnancySource: PregnancySource;
}

/** Returns whether two separately created pregnancies disagree, so that no timestamp can decide between them. */
export function hasPregnancyConflict(local: Pregnancy | null, incoming: Pregnancy | null): boolean {
  if (!local || !incoming || local.id === incoming.id) return false;
  return (
    local.dueDate !== incoming.dueDate ||
    local.outcome !== incoming.outcome ||
    local.endDate !== incoming.endDate
  );
}

function mergePregnancy(
  local: Pregnancy | null,
  incoming: Pregnancy | null,
  pregnancySource: PregnancySource,
): Pregnancy | null {
  if (!local || !incoming) return local ?? incoming;
  const prefersIncoming =
    local.id === incoming.id
      ? isNewerRow(incoming, local)
      : hasPregnancyConflict(local, incoming) && pregnancySource === 'backup';
  const [kept, other] = prefersIncoming ? [incoming, local] : [local, incoming];
  return { ...kept, lmpDate: kept.lmpDate ?? other.lmpDate };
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

/** Returns the local records after Merge. Merging the same `incoming` again changes nothing. */
export function mergeRecords(local: RecordSet, incoming: RecordSet, options: MergeOptions): RecordSet {
  const lists = buildRecordLists((key) => mergeById(RECORD_TYPES[key], local[key], incoming[key]));
  return {
    ...lists,
    ...arrangeMergedPhotos(lists, local, incoming, options),
    pregnancy: mergePregnancy(local.pregnancy, incoming.pregnancy, options.pregnancySource),
    settings: fillMissingValues(local.settings, incoming.settings),
  };
}
