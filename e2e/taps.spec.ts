import { expect, test } from '@playwright/test';
import { chooseFile, openSettingsRow } from './support/backupFlows';
import { openEntry } from './support/diary';
import { openPreview, pressButton, tapTwice } from './support/preview';

test.beforeEach(({ page }) => openPreview(page, { scenario: 'sample' }));

test('a double tap on Delete entry leaves its dialog open', async ({ page }) => {
  await openEntry(page, 'She waved at us');
  await pressButton(page, 'Edit');

  await tapTwice(page, 'Delete entry');

  await expect(page.getByRole('heading', { name: 'Delete this entry?' })).toBeVisible();
});

test('a double tap on the X of a photo removes one photo', async ({ page }) => {
  await openEntry(page, 'She waved at us');
  await pressButton(page, 'Edit');

  await tapTwice(page, 'Remove photo 1');

  await expect(page.getByText('Photo removed')).toBeVisible();
});

for (const [buttonName, expectedHeading] of [
  ['Replace all', 'Replace what is on this phone?'],
  ['Merge', 'Restore complete'],
]) {
  test(`a double tap on ${buttonName} acts once`, async ({ page }) => {
    await openSettingsRow(page, /^Restore from a file/);
    await chooseFile(page, 'tests/fixtures/version1/backup.pregbackup');

    await tapTwice(page, buttonName);

    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
}

test('a toast covers no control', async ({ page }) => {
  await openEntry(page, 'She waved at us');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove photo 1');

  await page.getByRole('button', { name: 'Library' }).click({ trial: true, timeout: 3000 });

  await expect(page.getByText('Photo removed')).toBeVisible();
});
