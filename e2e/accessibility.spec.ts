import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { openPreview } from './support/preview';

for (const { name, options, prepare } of SCREEN_STATES) {
  test(`axe finds nothing serious in ${name}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openPreview(page, options);
    await prepare?.(page);

    // The preview has no frames, so axe needs no second page to combine their results.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
  });
}
