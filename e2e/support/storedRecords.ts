import { buildWeightRecord } from '@/tests/support/builders';

/** Runs the SQL `statements`, each `[source, parameters]`, on the preview's database, and restarts the app. */
async function runStatementsAndReload(page, statements) {
  await page.evaluate(async (statements) => {
    const database = await window.fakeServices.sqlite.openDatabase('tenmoon.db');
    await database.executeScript('BEGIN');
    for (const [source, parameters] of statements) await database.runStatement(source, parameters);
    await database.executeScript('COMMIT');

    // A read waits for the write that mirrors the commit to IndexedDB.
    const scenario = new URLSearchParams(location.search).get('scenario');
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const mirror = await awaitRequest(indexedDB.open(`tenmoon-${scenario}`));
    await awaitRequest(mirror.transaction('files').objectStore('files').count());
  }, statements);
  await page.reload();
}

function buildInsertStatement(table, row) {
  const columns = Object.keys(row);
  return [
    `INSERT OR REPLACE INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    Object.values(row),
  ];
}

/** Adds `weights` and `settings` to an open scenario, and sets its pregnancy's `outcome` and `endDate`. */
export function storeWeightRecords(page, { weights = [], settings = {}, outcome = null, endDate = null }) {
  return runStatementsAndReload(page, [
    ...weights.map((fields) => buildInsertStatement('weight_record', buildWeightRecord(fields))),
    ...Object.entries(settings).map(([key, value]) =>
      buildInsertStatement('settings', { key, value: JSON.stringify(value) }),
    ),
    ['UPDATE pregnancy SET outcome = ?, endDate = ?', [outcome, endDate]],
  ]);
}
