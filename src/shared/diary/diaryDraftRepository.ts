import { z } from 'zod';
import { idSchema } from '@/src/shared/database/columnSchemas';
import { isJson } from '@/src/shared/database/isJson';
import { upsertRows, type Table } from '@/src/shared/database/sql';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { DiaryFormValues } from './diaryForm';

interface DraftContent extends DiaryFormValues {
  /** The revision of the stored entry when the draft began, or null for a new entry. */
  baseRevision: string | null;
}

export interface DiaryDraft extends DraftContent {
  /** The id of the entry that the draft edits, or that saving it will create. */
  id: string;
  hasStoredEntry: boolean;
}

/** `content` is `DraftContent` as JSON. */
const draftRowSchema = z.object({ id: idSchema, content: z.string().refine(isJson), updatedAt: z.string() });

type DraftRow = z.infer<typeof draftRowSchema>;

export const DRAFT_TABLE: Table<DraftRow> = { name: 'diary_draft', schema: draftRowSchema };

/** Returns every draft, the last written first. */
export async function selectDrafts(database: SqlConnection): Promise<DiaryDraft[]> {
  const rows = await database.selectRows<DraftRow & { entryCount: number }>(
    `SELECT *, (SELECT count(*) FROM diary_entry WHERE id = draft.id) AS entryCount
     FROM diary_draft AS draft ORDER BY updatedAt DESC`,
  );
  return rows.map(({ id, content, entryCount }) => ({
    ...(JSON.parse(content) as DraftContent),
    id,
    hasStoredEntry: entryCount > 0,
  }));
}

export function upsertDraft(
  database: SqlConnection,
  draftId: string,
  content: DraftContent,
  now: IsoDateTime,
): Promise<void> {
  return upsertRows(database, DRAFT_TABLE, [
    { id: draftId, content: JSON.stringify(content), updatedAt: now },
  ]);
}

export function deleteDraft(database: SqlConnection, draftId: string): Promise<void> {
  return database.runStatement('DELETE FROM diary_draft WHERE id = ?', [draftId]);
}
