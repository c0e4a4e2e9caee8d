import {
  addCalendarDays,
  getLocalInstant,
  type IsoDate,
  type IsoDateTime,
} from '@/src/shared/domain/calendarDate';
import type { RecordCounts } from '@/src/shared/domain/recordCounts';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectFirstRow } from './sql';

const REMINDER_DAY_COUNT = 30;

export async function selectRecordCounts(database: SqlConnection): Promise<RecordCounts> {
  const counts = await selectFirstRow<RecordCounts>(
    database,
    `SELECT (SELECT count(*) FROM diary_entry) AS entries,
            (SELECT count(*) FROM diary_photo) AS photos,
            (SELECT count(*) FROM weight_record) AS weights,
            (SELECT count(*) FROM clinic_appointment) AS appointments`,
  );
  if (!counts) throw new Error('The count query returned no row');
  return counts;
}

/**
 * Returns whether records exist and the last backup, or without one the oldest record, is over 30 days old.
 * The query stops at its first match, so it passes over at most the last 30 days' records.
 */
export async function selectIsBackupOverdue(
  database: SqlConnection,
  lastBackupAt: IsoDateTime | null,
  today: IsoDate,
): Promise<boolean> {
  const cutoff = getLocalInstant(addCalendarDays(today, -REMINDER_DAY_COUNT), '00:00').toISOString();
  if (lastBackupAt !== null && lastBackupAt >= cutoff) return false;
  const row = await selectFirstRow(
    database,
    `SELECT 1 FROM (SELECT createdAt FROM diary_entry
                    UNION ALL SELECT createdAt FROM weight_record
                    UNION ALL SELECT createdAt FROM clinic_appointment)
     WHERE coalesce(?, createdAt) < ? LIMIT 1`,
    [lastBackupAt, cutoff],
  );
  return row !== null;
}
