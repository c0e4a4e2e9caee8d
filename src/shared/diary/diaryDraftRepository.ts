import { deleteRow, upsertRows } from '@/src/shared/database/sql';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { isEntryEmpty } from './diaryForm';
import {
  DRAFT_TYPE,
  draftContentSchema,
  parseDraftContent,
  type DraftContent,
  type DraftRow,
} from './draftRecord';

export interface DiaryDraft extends DraftContent {
  id: string;
  updatedAt: string;
}

/** Returns the pregnancy's drafts, the last written first. Version 1 stored empty ones, which are left out. */
export async function selectDrafts(database: SqlConnection, pregnancyId: string): Promise<DiaryDraft[]> {
  const rows = await database.selectRows<DraftRow>(
    'SELECT * FROM diary_draft WHERE pregnancyId = ? ORDER BY updatedAt DESC',
    [pregnancyId],
  );
  return rows
    .map((row) => ({
      ...draftContentSchema.parse(parseDraftContent(row)),
      id: row.id,
      updatedAt: row.updatedAt,
    }))
    .filter((draft) => draft.baseRevision !== null || !isEntryEmpty(draft));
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
