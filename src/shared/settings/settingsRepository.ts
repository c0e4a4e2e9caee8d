import { z } from 'zod';
import { isJson } from '@/src/shared/database/isJson';
import { upsertRows, type Table } from '@/src/shared/database/sql';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { Settings } from './settings';

/** `value` is JSON. */
const settingRowSchema = z.object({ key: z.string(), value: z.string().refine(isJson) });

type SettingRow = z.infer<typeof settingRowSchema>;

export const SETTINGS_TABLE: Table<SettingRow> = { name: 'settings', schema: settingRowSchema };

export function parseSettingRows(rows: SettingRow[]): Partial<Settings> {
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** Returns only the settings that are stored, without defaults. */
export async function selectSettings(database: SqlConnection): Promise<Partial<Settings>> {
  return parseSettingRows(await database.selectRows('SELECT * FROM settings'));
}

export function upsertSettings(database: SqlConnection, settings: Partial<Settings>): Promise<void> {
  const rows = Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  return upsertRows(database, SETTINGS_TABLE, rows);
}
