import { openTab, pressButton, pressLocator } from './preview';

/** An APP1 segment with `orientation` and a GPS directory whose latitude reference is "N". */
function buildExifSegment(orientation) {
  const tiff = [
    '4d4d002a00000008',
    `0002 0112000300000001${orientation.toString(16).padStart(4, '0')}0000 882500040000000100000026 00000000`,
    '0001 00010002000000024e000000 00000000',
  ];
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, payload.length + 2]), payload]);
}

/** Returns a JPEG file for a file chooser. Its stored pixels are red on the left and blue on the right. */
export async function createJpegFile(page, { width, height, orientation = 1 }) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'blue';
      context.fillRect(size.width / 2, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), buildExifSegment(orientation), jpeg.subarray(2)]);
  return { name: `${width}x${height}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Presses "Camera" or "Library", and chooses `files`. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function openNewEntry(page) {
  await openTab(page, 'Diary');
  await pressButton(page, 'Add');
}

export async function openEntry(page, title) {
  await openTab(page, 'Diary');
  await pressLocator(page, page.getByRole('button', { name: new RegExp(`^${title},`) }).first());
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
