import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { SavedDate } from './savedDateRecord';

/** Returns the pregnancy's saved dates, earliest first. */
export function selectSavedDates(database: SqlConnection, pregnancyId: string): Promise<SavedDate[]> {
  return database.selectRows('SELECT * FROM saved_date WHERE pregnancyId = ? ORDER BY date, createdAt', [
    pregnancyId,
  ]);
}
