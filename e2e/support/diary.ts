import { openTab, pressButton, pressLocator } from './preview';

/** An APP1 segment with `orientation`, a GPS directory whose latitude reference is "N", and `takenDate` if given. */
function buildExifSegment({ orientation = 1, takenDate }) {
  const timestamp = takenDate ? `${takenDate.replaceAll('-', ':')} 12:00:00` : '    :  :     :  :  ';
  const tiff = [
    '4d4d002a00000008',
    `0003 0112000300000001${orientation.toString(16).padStart(4, '0')}0000`,
    '876900040000000100000044 882500040000000100000032 00000000',
    '0001 00010002000000024e000000 00000000',
    '0001 900300020000001400000056 00000000',
    Buffer.from(`${timestamp}\0`).toString('hex'),
  ];
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, payload.length + 2]), payload]);
}

function buildJpegFile(name, jpeg, exif) {
  const buffer = Buffer.concat([jpeg.subarray(0, 2), buildExifSegment(exif), jpeg.subarray(2)]);
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Returns a JPEG file for a file chooser. Its stored pixels are red on the left and blue on the right. */
export async function createJpegFile(page, { width, height, ...exif }) {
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
  return buildJpegFile(`${width}x${height}.jpg`, Buffer.from(dataUrl.split(',')[1], 'base64'), exif);
}

/** Returns one of the scenario's stored photos for each of `takenDates`, as a file taken on that day. */
export async function createDatedFiles(page, takenDates) {
  const photos = await page.evaluate(
    (count) =>
      [...window.fakeServices.fileSystem.files]
        .filter(([uri]) => uri.includes('/photos/'))
        .filter((_file, index, files) => index % Math.floor(files.length / count) === 0)
        .slice(0, count)
        .map(([, bytes]) => bytes.toBase64()),
    takenDates.length,
  );
  // The trailing index makes equal pictures different files.
  return takenDates.map((takenDate, index) =>
    buildJpegFile(
      `${index}.jpg`,
      Buffer.concat([Buffer.from(photos[index], 'base64'), Buffer.from(`${index}`)]),
      { takenDate },
    ),
  );
}

/** Opens the import by date, and chooses `files`. */
export async function pickFilesByDate(page, files) {
  await openTab(page, 'Diary');
  await pressButton(page, 'Add photos by date');
  await pickFiles(page, 'Choose photos', files);
}

/** Presses the button that opens the picker, and chooses `files`. */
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
