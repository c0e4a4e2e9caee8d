import { expect, test } from '@playwright/test';
import { openPreview, openTab, pressButton, pressControl } from './support/preview';

const FIRST_POINT_LABEL = '150 g · Apr 26 · 16w1d';
const LAST_POINT_LABEL = '702 g · Jun 23 · 24w3d';

test.use({ hasTouch: true });

async function openGraph(page, subjectLabel) {
  await openPreview(page, { scenario: 'sample' });
  await openTab(page, 'Weights');
  await pressControl(page, 'radio', subjectLabel);
  return page.getByRole('img', { name: /^Graph/ });
}

/** Drags one finger from the center of `graph` by the given offsets. */
async function dragFromCenter(page, graph, { offsetX = 0, offsetY = 0 }) {
  const { x, y, width, height } = await graph.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + offsetX * fraction, y: y + height / 2 + offsetY * fraction }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a tap on the graph reads the nearest weight, and a second tap clears it', async ({ page }) => {
  const graph = await openGraph(page, 'Baby');
  const position = { x: 60, y: 100 };

  await graph.tap({ position });
  await expect(page.getByText(FIRST_POINT_LABEL)).toBeVisible();

  await graph.tap({ position });
  await expect(page.getByText(FIRST_POINT_LABEL)).toBeHidden();
});

test('a sideways drag on the graph reads the weight under the finger', async ({ page }) => {
  const graph = await openGraph(page, 'Baby');

  await dragFromCenter(page, graph, { offsetX: 140 });

  await expect(page.getByText(LAST_POINT_LABEL)).toBeVisible();
});

test('a vertical drag on the graph scrolls the weights and selects nothing', async ({ page }) => {
  const graph = await openGraph(page, 'Mother');
  const initialTop = (await graph.boundingBox()).y;

  await dragFromCenter(page, graph, { offsetY: -150 });

  await expect.poll(async () => (await graph.boundingBox()).y).toBeLessThan(initialTop - 100);
  await expect(graph.getByText(/kg ·/)).toHaveCount(0);
});

for (const width of [320, 390]) {
  test(`the ounces field shows all of 12.5 at 200% text and ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openPreview(page, { scenario: 'empty', fontScale: 2 });
    await openTab(page, 'Weights');
    await pressControl(page, 'radio', 'Baby');
    await pressButton(page, 'Add');
    await pressControl(page, 'radio', 'lb and oz');
    const input = page.getByRole('textbox', { name: 'Ounces' });

    await input.fill('12.5');

    expect(await input.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
  });
}

for (const [locale, expectedText] of [
  ['de-DE', '63,5'],
  ['ar-EG', '63.5'],
]) {
  test.describe(`weights in ${locale}`, () => {
    test.use({ locale });

    test('prefilled text can be edited and saved', async ({ page }) => {
      await openPreview(page, { scenario: 'empty' });
      await openTab(page, 'Weights');
      await pressButton(page, 'Add');
      const input = page.getByRole('textbox', { name: 'Your weight' });
      await input.fill('63.5');
      await pressButton(page, 'Save');
      const row = page.getByRole('button', { name: new RegExp(`^${expectedText} kg`) });
      await row.click();
      await expect(input).toHaveValue(expectedText);

      await input.fill(`${expectedText} kg`);
      await pressButton(page, 'Save');

      await expect(row).toBeVisible();
    });
  });
}
