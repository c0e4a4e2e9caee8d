import { expect, test } from '@playwright/test';
import { openPreview, openTab, pressButton } from './support/preview';

const ARABIC_INDIC_DIGIT = /[\u0660-\u0669]/;

test.use({ locale: 'ar-EG' });

/** Returns the left edge of each character of `text`, which must be in one text node of `locator`. */
function getCharacterPositions(locator, text) {
  return locator.evaluate((element, text) => {
    const start = element.textContent.indexOf(text);
    return Array.from(text, (_character, index) => {
      const range = new Range();
      range.setStart(element.firstChild, start + index);
      range.setEnd(element.firstChild, start + index + 1);
      return range.getBoundingClientRect().left;
    });
  }, text);
}

test('a week label after a right-to-left date stays in one piece', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await pressButton(page, 'Clinic visit');

  const positions = await getCharacterPositions(page.getByText(/^In 2 days · .+ · 25w0d/).last(), ' · 25w0d');

  expect(positions).toEqual([...positions].sort((first, second) => first - second));
});

test('every tab shows one digit system', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });

  for (const name of ['Calendar', 'Diary', 'Weights']) await openTab(page, name);

  await page.getByRole('img', { name: /^Graph/ }).waitFor();
  await expect(page.locator('body')).not.toContainText(ARABIC_INDIC_DIGIT);
});
