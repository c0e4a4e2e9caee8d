import { saveVersionedRow } from '@/src/shared/database/versionedRows';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { BABY_TYPE, type Baby, type BabyFields } from './babyRecord';

export function selectBabies(database: SqlConnection): Promise<Baby[]> {
  return database.selectRows('SELECT * FROM baby');
}

/** Stores no row for a new baby whose fields are all empty. */
export async function saveBabies(database: SqlConnection, babies: BabyFields[], now: Date): Promise<void> {
  const storedIds = (await selectBabies(database)).map(({ id }) => id);
  for (const baby of babies) {
    const hasValue = [baby.name, baby.birthTime, baby.birthWeightGrams, baby.birthLengthCm].some(
      (value) => value !== null,
    );
    if (hasValue || storedIds.includes(baby.id)) await saveVersionedRow(database, BABY_TYPE, baby, now);
  }
}
