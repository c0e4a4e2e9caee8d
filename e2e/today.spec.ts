import { expect, test } from '@playwright/test';
import { openPreview, pressButton, pressControl } from './support/preview';

async function swipeAcross(page, locator, distance) {
  const { y, height } = await locator.boundingBox();
  await page.mouse.move(195, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(195 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

function countAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
  );
}

for (const options of [
  { scenario: 'sample' },
  { scenario: 'twins' },
  { scenario: 'sample', today: '2025-06-13' },
  { scenario: 'sample', today: '2025-09-26' },
]) {
  test(`the week, the days left, this week and the next appointment fit 390 × 844 in ${Object.values(options).join(' on ')}`, async ({
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await openPreview(page, options);

    for (const locator of [
      page.getByRole('heading', { name: /^\d+ weeks/ }),
      page.getByText(/days to go$/),
      page.getByRole('button', { name: /^This week/ }),
      page.getByRole('button', { name: /In \d+ days|^Add an appointment/ }),
    ]) {
      await expect(locator).toBeInViewport({ ratio: 1 });
    }
  });
}

test('the drawing drifts', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });

  await expect.poll(() => countAnimations(page)).toBe(1);
});

test('the drawing is still when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await openPreview(page, { scenario: 'empty' });

  await expect(page.getByTestId('baby-drawing')).toBeVisible();
  await expect.poll(() => countAnimations(page)).toBe(0);
});

test.describe('the week guide', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { scenario: 'empty' });
    await pressButton(page, 'Week guide');
  });

  test('turns to the next week on a swipe across the drawing', async ({ page }) => {
    await swipeAcross(page, page.getByTestId('baby-drawing').last(), -120);

    await expect(page.getByRole('heading', { name: 'Week 25' })).toBeVisible();
  });

  test('turns to the previous week on a swipe across the text', async ({ page }) => {
    await swipeAcross(page, page.getByText('typical weight'), 120);

    await expect(page.getByRole('heading', { name: 'Week 23' })).toBeVisible();
  });

  test('centers the chosen week in the strip', async ({ page }) => {
    await pressControl(page, 'radio', 'Week 27');

    await expect(page.getByRole('radio', { name: 'Week 30' })).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByRole('radio', { name: 'Week 24' })).toBeInViewport({ ratio: 0.9 });
  });
});
