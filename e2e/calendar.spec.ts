import { expect, test } from '@playwright/test';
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

for (const fontScale of [1, 2]) {
  test(`fits every mark in one row at 320 points and text scale ${fontScale}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openPreview(page, { scenario: 'sample', today: '2025-06-20', fontScale });
    await runSql(page, "UPDATE clinic_appointment SET date = '2025-06-20' WHERE title = 'Midwife'");
    await runSql(page, "UPDATE weight_record SET date = '2025-06-20' WHERE date = '2025-06-23'");
    await restartPreview(page);
    await openTab(page, 'Calendar');
    const row = getRow(page, /Today, Midwife, 10:30.AM, Glucose test window, diary entry, weight$/);

    const { rowBox, markBoxes } = await row.evaluate((element) => ({
      rowBox: element.getBoundingClientRect().toJSON(),
      markBoxes: [...element.querySelectorAll('[dir], img')].map((mark) =>
        mark.getBoundingClientRect().toJSON(),
      ),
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
    expect(markBoxes).toHaveLength(9);
    expect(
      markBoxes.filter((box) => !isInside(box) || markBoxes.some((other) => isOverlapping(box, other))),
    ).toEqual([]);
  });
}
