import { expect, test } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '@/src/shared/hooks/useGuardedPress';
import { chooseFile, openSettingsRow } from './support/backupFlows';
import { openEntry } from './support/diary';
import { openPreview, pressButton } from './support/preview';

/** Clicks the center of the button `name`, and the same position 200 ms later. */
async function tapTwice(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  const session = await page.context().newCDPSession(page);
  // Each event carries its own time, so a busy machine cannot stretch the interval.
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
        timestamp,
      });
    }
    await page.waitForTimeout(200);
  }
}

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
