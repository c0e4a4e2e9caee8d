import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createJpegFile, pickFiles } from './support/diary';
import { openPreview, pressButton } from './support/preview';

/** Returns the JPEG's size, and which of red and blue dominates at each of `points`. */
function inspectJpeg(page, bytes, points) {
  return page.evaluate(
    async ([base64, points]) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const colors = points.map(([x, y]) => {
        const [red, , blue] = context.getImageData(x, y, 1, 1).data;
        return Math.abs(red - blue) > 200 ? (red > blue ? 'red' : 'blue') : 'other';
      });
      return { width: bitmap.width, height: bitmap.height, colors };
    },
    [bytes.toString('base64'), points],
  );
}

test('a new belly photo is shared side by side, without its metadata', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });
  await pressButton(page, 'Belly photo');
  await pickFiles(page, 'Take photo', await createJpegFile(page, { width: 600, height: 800 }));
  await pressButton(page, 'Save');
  await pressButton(page, 'See side by side');
  await pressButton(page, 'Share as a picture');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share picture');
  const bytes = await readFile(await (await download).path());

  expect(bytes.includes('Exif')).toBe(false);
  expect(
    await inspectJpeg(page, bytes, [
      [650, 650],
      [950, 650],
    ]),
  ).toEqual({ width: 1080, height: 1350, colors: ['red', 'blue'] });
});
