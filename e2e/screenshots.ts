import { test } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { translateLocators } from './support/japanese';
import { openPreview } from './support/preview';

const NOTCH_INSETS = { top: 47, bottom: 34 };
const SETTLE_DURATION_MS = 400;

const VARIANTS = {
  light: { width: 390, height: 844, insets: NOTCH_INSETS },
  dark: { width: 390, height: 844, insets: NOTCH_INSETS, colorScheme: 'dark' },
  narrow: { width: 320, height: 640, insets: { top: 20 } },
  wide: { width: 430, height: 932, insets: NOTCH_INSETS },
  largeText: { width: 390, height: 844, insets: NOTCH_INSETS, fontScale: 2 },
  japanese: { width: 320, height: 640, insets: { top: 20 }, locale: 'ja-JP' },
};

for (const [variant, settings] of Object.entries(VARIANTS)) {
  const { width, height, insets, colorScheme, fontScale = 1, locale = 'en-US' } = settings;

  test.describe(() => {
    test.use({ viewport: { width, height }, colorScheme, locale });

    for (const { name, options, prepare } of SCREEN_STATES) {
      test(`${variant}/${name}`, async ({ page, context }) => {
        if (locale === 'ja-JP') translateLocators(page);
        await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openPreview(page, { fontScale, ...options });
        await prepare?.(page);
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      });
    }
  });
}
