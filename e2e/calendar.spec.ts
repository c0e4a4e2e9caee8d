import { expect, test } from '@playwright/test';
import { createTabStep, runSteps } from './states/steps';
import { openPreview, openTab, pickValue, pressButton, pressControl } from './support/preview';
import { restartPreview, runSql } from './support/storedRecords';

function getRow(page, name) {
  return page.getByTestId('calendar-list').getByRole('button', { name });
}

async function expectCentered(page, rowName) {
  const getCenterY = async (locator) => {
    const { y, height } = await locator.boundingBox();
    return y + height / 2;
  };
  await expect
    .poll(async () =>
      Math.abs(
        (await getCenterY(getRow(page, rowName))) - (await getCenterY(page.getByTestId('calendar-list'))),
      ),
    )
    .toBeLessThanOrEqual(1);
}

async function openCalendar(page, options = {}) {
  await openPreview(page, { scenario: 'empty', ...options });
  await openTab(page, 'Calendar');
}

test('6 weeks before due centers Fri 2025-08-29, 34w0d, month 9', async ({ page }) => {
  await openCalendar(page);

  await pressButton(page, 'From due');
  await pressButton(page, 'More weeks');
  await pressButton(page, 'More weeks');

  await expectCentered(page, /^Fri, Aug 29/);
  await expect(getRow(page, /^Fri, Aug 29/)).toHaveText('FriAug 2934w0dMonth 9');
});

test('month 8 starts on 2025-07-18 at 28w0d', async ({ page }) => {
  await openCalendar(page);

  await pressButton(page, 'Month');
  await pressControl(page, 'radio', 'Month 8');

  await expectCentered(page, /^Fri, Jul 18, 28 weeks 0 days, month 8/);
});

for (const [date, rowName] of [
  ['2025-01-03', /^Fri, Jan 3,/],
  ['2025-10-30', /^Thu, Oct 30/],
]) {
  test(`centers the boundary row ${date}`, async ({ page }) => {
    await openCalendar(page);

    await pickValue(page, 'Date', date);

    await expectCentered(page, rowName);
  });
}

test('opens with today centered at 200% text', async ({ page }) => {
  await openCalendar(page, { fontScale: 2 });

  await expectCentered(page, /^Wed, Jun 25/);
});

test('keeps most rows unmounted', async ({ page }) => {
  await openCalendar(page);
  await expectCentered(page, /^Wed, Jun 25/);

  expect(await page.getByTestId('calendar-list').getByRole('button').count()).toBeLessThan(100);
});

test('stops a held stepper on release', async ({ page }) => {
  await openCalendar(page);
  await pressButton(page, 'From due');
  const question = page.getByText(/weeks before your due date/);

  await page.getByRole('button', { name: 'More weeks' }).hover();
  await page.mouse.down();
  await expect(question).toHaveText(/^(\d\d|[7-9]) weeks/);
  await page.mouse.up();
  const expectedText = await question.textContent();
  await page.waitForTimeout(500);

  await expect(question).toHaveText(expectedText);
});

/** Returns the texts, icons and photos of `row` that leave it, overlap another or are truncated. */
function listClippedMarks(row) {
  return row.evaluate((element) => {
    const rowBox = element.getBoundingClientRect();
    const marks = [...element.querySelectorAll('[dir], img')].map((mark) => ({
      mark,
      box: mark.getBoundingClientRect(),
    }));
    const isInside = (box) =>
      box.left >= rowBox.left &&
      box.right <= rowBox.right &&
      box.top >= rowBox.top &&
      box.bottom <= rowBox.bottom;
    const isOverlapping = (first, second) =>
      first !== second &&
      first.left < second.right - 1 &&
      second.left < first.right - 1 &&
      first.top < second.bottom - 1 &&
      second.top < first.bottom - 1;
    return marks
      .filter(
        ({ mark, box }) =>
          !isInside(box) ||
          mark.scrollWidth > mark.clientWidth + 1 ||
          marks.some((other) => isOverlapping(box, other.box)),
      )
      .map(({ mark }) => mark.textContent);
  });
}

for (const fontScale of [1, 2]) {
  for (const today of ['2025-06-20', '2025-10-17']) {
    test(`fits every mark of ${today} at 320 points and text scale ${fontScale}`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await openPreview(page, { scenario: 'sample', today, fontScale });
      await runSql(page, "UPDATE clinic_appointment SET date = ? WHERE title = 'Midwife'", [today]);
      await runSql(page, "UPDATE weight_record SET date = ? WHERE date = '2025-06-23'", [today]);
      await runSql(page, "UPDATE diary_entry SET date = ? WHERE date = '2025-06-20'", [today]);
      await restartPreview(page);

      await openTab(page, 'Calendar');

      const row = getRow(
        page,
        /Today, Midwife, 10:30.AM, (Glucose test window|Late term), diary entry, weight/,
      );
      expect(await listClippedMarks(row)).toEqual([]);
    });
  }
}

/** Returns the visible words that are split across two lines. */
function listBrokenWords(page) {
  return page.evaluate(() => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      if (walker.currentNode.parentElement.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of walker.currentNode.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        if (range.getClientRects().length > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

for (const [name, steps] of Object.entries({
  Today: [],
  'Clinic visit': ['Clinic visit'],
  'the Calendar': [createTabStep('Calendar'), 'Go to today'],
  'Key dates': [createTabStep('Calendar'), 'Key dates'],
})) {
  test(`breaks no word in ${name} before pregnancy at 360 points and text scale 1.2`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await openPreview(page, { scenario: 'empty', today: '2024-12-28', fontScale: 1.2 });

    await runSteps(page, steps);

    await page
      .getByText(/before pregnancy/i)
      .last()
      .waitFor();
    expect(await listBrokenWords(page)).toEqual([]);
  });
}

test('opens Key dates at the current trimester', async ({ page }) => {
  await openCalendar(page, { today: '2025-07-20' });

  await pressButton(page, 'Key dates');

  await expect(page.getByRole('heading', { name: '1st trimester' })).not.toBeInViewport();
  await expect(page.getByRole('button', { name: /^Today, Sun, Jul 20/ })).toBeInViewport();
});

test('centers the row of a key date', async ({ page }) => {
  await openCalendar(page);
  await pressButton(page, 'Key dates');

  await pressButton(page, /^Halfway/);

  await expectCentered(page, /^Fri, May 23/);
});
