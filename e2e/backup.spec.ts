import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  buildUpload,
  chooseFile,
  downloadBackup,
  downloadEpub,
  restoreFromSetup,
  waitForHeading,
} from './support/backupFlows';
import { openPreview, pressButton } from './support/preview';

const FIXTURE_PATH = 'tests/fixtures/version1/backup.pregbackup';

/** Returns every stored row, with each photo's SHA-256 in place of its file name. */
function readStoredData(page) {
  return page.evaluate(async () => {
    const { sqlite, fileSystem } = window.fakeServices;
    const database = await sqlite.openDatabase('tenmoon.db');
    const data = {};
    for (const table of ['pregnancy', 'diary_entry', 'diary_photo', 'weight_record', 'clinic_appointment']) {
      data[table] = await database.selectRows(`SELECT * FROM ${table} ORDER BY id`);
    }
    for (const photo of data.diary_photo) {
      const bytes = await fileSystem.readFile(`${fileSystem.documentDirectoryUri}/photos/${photo.fileName}`);
      photo.sha256 = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
      delete photo.fileName;
    }
    await database.close();
    return data;
  });
}

async function openSampleSettings(page) {
  await openPreview(page, { scenario: 'sample' });
  await pressButton(page, 'Settings');
  const data = await readStoredData(page);
  expect(data.diary_photo.length).toBeGreaterThan(50);
  return data;
}

async function deleteAllData(page) {
  await pressButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data was deleted.')).toBeVisible();
  expect(Object.values(await readStoredData(page)).flat()).toEqual([]);
}

function testZip(path) {
  return execFileSync('unzip', ['-tq', path], { encoding: 'utf8' });
}

test('the diary returns from a downloaded EPUB', async ({ page }) => {
  const expectedData = await openSampleSettings(page);
  const path = await downloadEpub(page);
  await deleteAllData(page);

  await restoreFromSetup(page, path);

  expect(await readStoredData(page)).toEqual({
    ...expectedData,
    pregnancy: [{ ...expectedData.pregnancy[0], prePregnancyWeightKg: null }],
    weight_record: [],
    clinic_appointment: [],
  });
});

test('a renamed text file is rejected and changes nothing', async ({ page }) => {
  const expectedData = await openSampleSettings(page);
  await pressButton(page, /^Restore from a file/);

  await chooseFile(page, buildUpload(Buffer.from('A shopping list')));

  await waitForHeading(page, 'This file is not a backup from the app');
  expect(await readStoredData(page)).toEqual(expectedData);
});

test('everything returns from a downloaded backup', async ({ page }) => {
  const expectedData = await openSampleSettings(page);
  const path = await downloadBackup(page);
  await deleteAllData(page);

  await restoreFromSetup(page, path);

  expect(await readStoredData(page)).toEqual(expectedData);
});

test('a backup that was renamed to .zip restores', async ({ page }) => {
  await openPreview(page);

  await restoreFromSetup(page, { ...buildUpload(readFileSync(FIXTURE_PATH)), name: 'x.pregbackup.zip' });

  expect((await readStoredData(page)).diary_entry).toHaveLength(3);
});

test('unzip accepts both files', async ({ page }) => {
  await openSampleSettings(page);

  expect(testZip(await downloadBackup(page))).toContain('No errors detected');
  expect(testZip(await downloadEpub(page))).toContain('No errors detected');
});
