import { getColumnNames, selectFirstRow } from '@/src/shared/database/sql';
import { addCalendarDays, type IsoDateTime } from '@/src/shared/dates/calendarDate';
import { getLocalInstant, type LocalClock } from '@/src/shared/dates/timeZone';
import { RECORD_TYPES } from '@/src/shared/records/recordTypes';
import type { SqlConnection } from '@/src/shared/services/Sqlite';

const REMINDER_DAY_COUNT = 30;

const CREATION_TIMES_QUERY = Object.values(RECORD_TYPES)
  .filter((type) => !type.isDetail && getColumnNames(type).includes('createdAt'))
  .map(({ name }) => `SELECT createdAt FROM ${name}`)
  .join(' UNION ALL ');

/**
 * Returns whether records exist and the last backup, or without one the oldest record, is over 30 days old.
 * The query stops at its first match, so it passes over at most the last 30 days' records.
 */
export async function selectIsBackupOverdue(
  database: SqlConnection,
  lastBackupAt: IsoDateTime | null,
  { today, timeZone }: Pick<LocalClock, 'today' | 'timeZone'>,
): Promise<boolean> {
  const cutoff = getLocalInstant(
    addCalendarDays(today, -REMINDER_DAY_COUNT),
    '00:00',
    timeZone,
  ).toISOString();
  if (lastBackupAt !== null && lastBackupAt >= cutoff) return false;
  const row = await selectFirstRow(
    database,
    `SELECT 1 FROM (${CREATION_TIMES_QUERY}) WHERE coalesce(?, createdAt) < ? LIMIT 1`,
    [lastBackupAt, cutoff],
  );
  return row !== null;
}
