import type { RecordSet } from '@/src/shared/domain/recordSet';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { selectPregnancy, upsertPregnancy } from './pregnancyRepository';
import { selectSettings, upsertSettings } from './settingsRepository';
import { runTransaction, upsertRows } from './sql';
import { APPOINTMENT_TABLE, ENTRY_TABLE, PHOTO_TABLE, WEIGHT_TABLE } from './tables';

/** Returns every record, oldest date first. */
export async function selectRecordSet(database: SqlConnection): Promise<RecordSet> {
  return {
    pregnancy: await selectPregnancy(database),
    entries: await database.selectRows('SELECT * FROM diary_entry ORDER BY date, createdAt, id'),
    photos: await database.selectRows('SELECT * FROM diary_photo ORDER BY entryId, "order"'),
    weights: await database.selectRows('SELECT * FROM weight_record ORDER BY date, createdAt, id'),
    appointments: await database.selectRows('SELECT * FROM clinic_appointment ORDER BY date, time, id'),
    settings: await selectSettings(database),
  };
}

export function upsertRecordSet(database: SqlConnection, records: RecordSet): Promise<void> {
  return runTransaction(database, async () => {
    if (records.pregnancy) await upsertPregnancy(database, records.pregnancy);
    await upsertRows(database, ENTRY_TABLE, records.entries);
    await upsertRows(database, PHOTO_TABLE, records.photos);
    await upsertRows(database, WEIGHT_TABLE, records.weights);
    await upsertRows(database, APPOINTMENT_TABLE, records.appointments);
    await upsertSettings(database, records.settings);
  });
}
