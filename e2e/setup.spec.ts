import { expect, test } from '@playwright/test';
import { openPreview, pickValue, pressButton, pressControl } from './support/preview';
import { restartPreview } from './support/storedRecords';

test.beforeEach(({ page }) => openPreview(page, { today: '2025-05-01' }));

test('a due date leads to Today with month 5, 16w6d and 162 days to go', async ({ page }) => {
  await pickValue(page, /^Due date/, '2025-10-10');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: '16 weeks 6 days' })).toBeVisible();
  await expect(page.getByText('Month 5 of 10')).toBeVisible();
  await expect(page.getByText('162 days to go')).toBeVisible();
});

test('a last period of 2025-01-03 stores the due date 2025-10-10', async ({ page }) => {
  await pressControl(page, 'radio', 'Calculate from last period');
  await pickValue(page, /^First day/, '2025-01-03');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Today' }).waitFor();

  await restartPreview(page);
  await pressButton(page, 'Settings');

  await expect(page.getByRole('button', { name: 'Due date, Fri, Oct 10, 2025' })).toBeVisible();
});

test('a due date 400 days ahead is blocked with the allowed range', async ({ page }) => {
  await pickValue(page, /^Due date/, '2026-06-05');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('between Apr 1, 2025 and Feb 25, 2026');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('formats dates for the region', async ({ page }) => {
    await pickValue(page, /^Due date/, '2025-10-10');

    await expect(page.getByText('Fr., 10. Okt. 2025')).toBeVisible();
  });
});

test('a chosen method’s fields scroll into view on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openPreview(page, { today: '2025-05-01' });
  await pressButton(page, 'IVF, a scan, or another way');

  await pressControl(page, 'radio', 'An ultrasound scan');

  await expect(page.getByRole('button', { name: /^Scan date/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'More days' })).toBeInViewport({ ratio: 1 });
});
