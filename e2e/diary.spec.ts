import { expect, test } from '@playwright/test';
import { createJpegFile, fillField, openEntry, openNewEntry, pickFiles } from './support/diary';
import { openPreview, openTab, pressButton, pressControl } from './support/preview';
import { restartPreview, runSql } from './support/storedRecords';

const ROTATE_CLOCKWISE_ORIENTATION = 6;

/** Decodes each stored photo's file, in the entry's order. */
async function inspectStoredFiles(page) {
  const rows = await runSql(page, 'SELECT fileName FROM diary_photo ORDER BY "order"');
  return page.evaluate(
    (rows) =>
      Promise.all(
        rows.map(async ({ fileName }) => {
          const bytes = window.fakeServices.fileSystem.files.get(`file:///documents/photos/${fileName}`);
          const bitmap = await createImageBitmap(new Blob([bytes]));
          const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
          context.drawImage(bitmap, 0, 0);
          const [red, , blue] = context.getImageData(bitmap.width - 1, 0, 1, 1).data;
          return {
            size: `${bitmap.width}x${bitmap.height}`,
            topRightColor: red > blue ? 'red' : 'blue',
            isJpeg: bytes[0] === 0xff && bytes[1] === 0xd8,
            hasExif: new TextDecoder().decode(bytes).includes('Exif\0'),
          };
        }),
      ),
    rows,
  );
}

test('stores real JPEGs upright, within 1,600 px and without EXIF', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openNewEntry(page);
  await pickFiles(page, 'Library', [
    await createJpegFile(page, { width: 4032, height: 3024 }),
    await createJpegFile(page, { width: 4032, height: 3024, orientation: ROTATE_CLOCKWISE_ORIENTATION }),
    await createJpegFile(page, { width: 640, height: 480 }),
  ]);
  await pressButton(page, /^Type of photo 1/);
  await pressButton(page, 'Ultrasound');
  await pressButton(page, /^Type of photo 2/);
  await pressButton(page, 'Belly');

  await pressButton(page, 'Save');

  await expect(
    page
      .getByRole('button', { name: /, 3 photos$/ })
      .locator('img')
      .first(),
  ).toHaveJSProperty('naturalWidth', 1600);
  expect(await inspectStoredFiles(page)).toEqual([
    { size: '1600x1200', topRightColor: 'blue', isJpeg: true, hasExif: false },
    { size: '1200x1600', topRightColor: 'red', isJpeg: true, hasExif: false },
    { size: '640x480', topRightColor: 'blue', isJpeg: true, hasExif: false },
  ]);
});

test('offers the settings when the camera is denied, and saves the text', async ({ page }) => {
  await openPreview(page, { scenario: 'empty', fault: 'camera-denied' });
  await openNewEntry(page);

  await pressButton(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await pressButton(page, 'Not now');
  await fillField(page, 'Text', 'Words only');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Words only,/ })).toBeVisible();
});

test('a draft keeps its text and photo across a restart', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openNewEntry(page);
  await pickFiles(page, 'Camera', await createJpegFile(page, { width: 640, height: 480 }));
  await page.getByText('1 of 6').waitFor();
  await fillField(page, 'Text', 'Half a thou');

  await restartPreview(page);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Half a thou');
  await expect(page.getByTestId('photos-field').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test.describe('the entry view', () => {
  test.use({ hasTouch: true });

  const getPhoto = (page) => page.getByRole('img', { name: 'Photo 1 of 2, Ultrasound' }).locator('img');
  const getScale = async (page) => (await getPhoto(page).boundingBox()).width / page.viewportSize().width;

  /** Moves one finger for each `[startX, endX]` pair, along the middle of the photo. */
  async function dragFingers(page, ...paths) {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step += 1) {
      const touchPoints = paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / 10,
        y: 260,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test.beforeEach(async ({ page }) => {
    await openPreview(page, { scenario: 'sample' });
    await openEntry(page, 'She waved at us');
    await getPhoto(page).waitFor();
  });

  test('shows the whole ultrasound', async ({ page }) => {
    await expect(getPhoto(page)).toHaveCSS('object-fit', 'contain');
  });

  test('turns the page on a swipe', async ({ page }) => {
    await dragFingers(page, [350, 40]);

    await expect(page.getByText('Belly · 2 / 2')).toBeVisible();
  });

  test('zooms in and out on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 260);
    await expect.poll(() => getScale(page)).toBeCloseTo(2.5);

    await page.mouse.dblclick(195, 260);
    await expect.poll(() => getScale(page)).toBeCloseTo(1);
  });

  test('zooms on a pinch', async ({ page }) => {
    await dragFingers(page, [165, 45], [225, 345]);

    await expect.poll(() => getScale(page)).toBeGreaterThan(2);
  });

  test('moves a zoomed photo and keeps the page on a swipe', async ({ page }) => {
    await page.mouse.dblclick(195, 260);
    await expect.poll(() => getScale(page)).toBeCloseTo(2.5);
    const centeredBox = await getPhoto(page).boundingBox();

    await dragFingers(page, [350, 40]);

    await expect.poll(async () => (await getPhoto(page).boundingBox()).x).toBeLessThan(centeredBox.x - 100);
    await expect(page.getByText('Ultrasound · 1 / 2')).toBeVisible();
  });

  test('opens the whole screen on a tap', async ({ page }) => {
    await page.touchscreen.tap(195, 260);

    await expect(page.getByRole('heading', { name: '24w3d' })).toBeVisible();
  });
});

test('imports real JPEGs under the days in their EXIF', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Diary');
  await pressButton(page, 'Add photos by date');
  await pickFiles(page, 'Choose photos', [
    await createJpegFile(page, { width: 640, height: 480, takenDate: '2025-05-10' }),
    await createJpegFile(page, { width: 480, height: 640, takenDate: '2025-03-04' }),
  ]);

  await pressButton(page, 'Add to 2 days');
  await pressButton(page, 'See your diary');

  await expect(page.getByRole('button', { name: /, 1 photo$/ })).toHaveText([/Sat, May 10/, /Tue, Mar 4/]);
});

test('scrolls a gallery to the photo that was just saved', async ({ page }) => {
  await openPreview(page, { scenario: 'large' });
  await openTab(page, 'Diary');
  await pressControl(page, 'radio', 'Ultrasounds');
  await pressButton(page, 'Add');
  await pickFiles(page, 'Camera', await createJpegFile(page, { width: 640, height: 480 }));
  await page.getByText('1 of 6').waitFor();

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Ultrasound, 24 weeks 5 days/ })).toBeInViewport({
    ratio: 0.9,
  });
});
