import { collapseWhitespace, type DiarySummary } from '@/src/shared/domain/diarySummary';
import type { SqlConnection } from '@/src/shared/services/Sqlite';

const EXCERPT_LENGTH = 160;
const NO_LIMIT = -1;

/** Returns at most `limit` summaries, newest first. The order is that of `diary_entry_by_date`, so nothing is sorted. */
export async function selectDiarySummaries(
  database: SqlConnection,
  limit = NO_LIMIT,
): Promise<DiarySummary[]> {
  const rows = await database.selectRows<DiarySummary>(
    `SELECT id, date, title, substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}) AS excerpt,
       (SELECT count(*) FROM diary_photo WHERE entryId = entry.id) AS photoCount,
       (SELECT fileName FROM diary_photo WHERE entryId = entry.id ORDER BY "order" LIMIT 1) AS thumbnailFileName
     FROM diary_entry AS entry ORDER BY date DESC, createdAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({ ...row, excerpt: collapseWhitespace(row.excerpt) }));
}
