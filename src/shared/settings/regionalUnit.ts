import type { SqlConnection } from '@/src/shared/services/Sqlite';
import type { WeightUnit } from './settings';
import { selectSettings, upsertSettings } from './settingsRepository';

/** The regions where people do not weigh themselves in kilograms. */
const UNITS_BY_REGION: Record<string, WeightUnit> = { US: 'lb', PR: 'lb', LR: 'lb', GB: 'st' };

/** Stores the unit of `regionCode`, unless it is the default or a unit is already stored. */
export async function storeRegionalUnit(database: SqlConnection, regionCode: string | null): Promise<void> {
  const weightUnit = regionCode && UNITS_BY_REGION[regionCode];
  if (weightUnit) await upsertSettings(database, { weightUnit, ...(await selectSettings(database)) });
}
