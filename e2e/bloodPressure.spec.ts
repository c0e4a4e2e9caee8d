import { expect, test } from '@playwright/test';
import { openBloodPressure } from './support/bloodPressures';
import { openPreview, pressButton } from './support/preview';

test('a reading takes five digits and Save', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openBloodPressure(page);
  await expect(page.getByRole('textbox', { name: 'Top (systolic)' })).toBeFocused();

  await page.keyboard.type('12478');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Blood pressure, 124 over 78, Today/ })).toBeVisible();
});

test('a tap on the blood pressure graph reads the nearest reading', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await openBloodPressure(page);

  await page.getByRole('img', { name: /^Graph/ }).click({ position: { x: 310, y: 100 } });

  await expect(page.getByText(/^124\/78 · Jun 24 · 8:05/)).toBeVisible();
});
