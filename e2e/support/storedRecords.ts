import { buildWeightRecord } from '@/tests/support/builders';

/** Runs `source` on the preview's database through a second connection, and returns its rows. */
export function runSql(page, source, parameters = []) {
  return page.evaluate(
    async ([source, parameters]) => {
      const database = await window.fakeServices.sqlite.openDatabase('tenmoon.db');
      const rows = await database.selectRows(source, parameters);
      await database.close();
      return rows;
    },
    [source, parameters],
  );
}

/** Reloads the preview once its latest changes have reached IndexedDB, which is how it restarts after a kill. */
export async function restartPreview(page) {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const scenario = new URLSearchParams(location.search).get('scenario') ?? 'setup';
    const request = indexedDB.open(`tenmoon-${scenario}`);
    await new Promise((resolve) => (request.onsuccess = resolve));
    // A transaction completes only after the earlier ones on its store.
    await new Promise((resolve) => (request.result.transaction('files', 'readwrite').oncomplete = resolve));
  });
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

export async function insertRows(page, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = rows.map(() => `(${columns.map(() => '?')})`);
  const values = rows.flatMap((row) => columns.map((column) => row[column]));
  await runSql(page, `INSERT OR REPLACE INTO ${table} (${columns}) VALUES ${placeholders}`, values);
}

/** Adds `weights` and `settings` to an open scenario, and sets its pregnancy's `outcome` and `endDate`. */
export async function storeWeightRecords(
  page,
  { weights = [], settings: { prePregnancyWeightKg, ...settings } = {}, outcome = null, endDate = null },
) {
  const [{ id: pregnancyId }] = await runSql(page, 'SELECT id FROM pregnancy');
  await insertRows(
    page,
    'weight_record',
    weights.map((fields) => buildWeightRecord({ ...fields, pregnancyId })),
  );
  await insertRows(
    page,
    'settings',
    Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) })),
  );
  await runSql(
    page,
    'UPDATE pregnancy SET outcome = ?, endDate = ?, prePregnancyWeightKg = coalesce(?, prePregnancyWeightKg)',
    [outcome, endDate, prePregnancyWeightKg ?? null],
  );
  await restartPreview(page);
}
