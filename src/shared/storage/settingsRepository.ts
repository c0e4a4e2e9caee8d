import type { Settings } from '@/src/shared/domain/settings';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { upsertRows } from './sql';
import { SETTINGS_TABLE, type SettingRow } from './tables';

/** Returns only the settings that are stored, without defaults. */
export async function selectSettings(database: SqlConnection): Promise<Partial<Settings>> {
  const rows = await database.selectRows<SettingRow>('SELECT * FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function upsertSettings(database: SqlConnection, settings: Partial<Settings>): Promise<void> {
  const rows = Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  return upsertRows(database, SETTINGS_TABLE, rows);
}
