import { deleteRow, upsertRows } from '@/src/shared/database/sql';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import {
  DRAFT_TYPE,
  draftContentSchema,
  parseDraftContent,
  type DraftContent,
  type DraftRow,
} from './draftRecord';

export interface DiaryDraft extends DraftContent {
  id: string;
  hasStoredEntry: boolean;
}

/** Returns the pregnancy's drafts, the last written first. */
export async function selectDrafts(database: SqlConnection, pregnancyId: string): Promise<DiaryDraft[]> {
  const rows = await database.selectRows<DraftRow & { entryCount: number }>(
    `SELECT *, (SELECT count(*) FROM diary_entry WHERE id = draft.id) AS entryCount
     FROM diary_draft AS draft WHERE pregnancyId = ? ORDER BY updatedAt DESC`,
    [pregnancyId],
  );
  return rows.map((row) => ({
    ...draftContentSchema.parse(parseDraftContent(row)),
    id: row.id,
    hasStoredEntry: row.entryCount > 0,
  }));
}

export function upsertDraft(
  database: SqlConnection,
  ids: Pick<DraftRow, 'id' | 'pregnancyId'>,
  content: DraftContent,
  now: Date,
): Promise<void> {
  return upsertRows(database, DRAFT_TYPE, [
    { ...ids, content: JSON.stringify(content), updatedAt: now.toISOString() },
  ]);
}

export function deleteDraft(database: SqlConnection, draftId: string): Promise<void> {
  return deleteRow(database, DRAFT_TYPE, draftId);
}
