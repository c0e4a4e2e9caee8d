import { InsufficientSpaceError } from '@/src/shared/errors/failureCause';
import { TaskCanceledError } from '@/src/shared/tasks/taskControl';
import { BOOK_REQUEST, createTaskControl } from '@/tests/support/archives';
import {
  buildPhotoDiary,
  createPdfContext,
  listPrintedImages,
  mockScaledPhotoSize,
} from '@/tests/support/book';
import { exportPdf } from './exportPdf';

const records = buildPhotoDiary([{ date: '2025-03-14' }, { date: '2025-06-23', body: '<script>赤ちゃん' }]);
let context;

function exportVolumes(control = createTaskControl()) {
  return exportPdf(context, BOOK_REQUEST, control);
}

function listCacheUris() {
  return [...context.fileSystem.files.keys()].filter((uri) =>
    uri.startsWith(context.fileSystem.cacheDirectoryUri),
  );
}

beforeEach(async () => {
  context = await createPdfContext(records);
});

it('prints A5 pages', async () => {
  await exportVolumes();

  expect(context.printJobs).toMatchObject([{ format: { width: 420, height: 595, margin: 40 } }]);
});

it('leaves only the dated file', async () => {
  await exportVolumes();

  expect(listCacheUris()).toEqual([expect.stringMatching(/\/Tenmoon-diary-2025-06-25\.pdf$/)]);
});

it('writes the user’s text as text', async () => {
  await exportVolumes();

  expect(context.printJobs[0].html).toContain('>&lt;script&gt;&#36196;&#12385;&#12419;&#12435;<');
});

it('inlines each photo at the size of its slot', async () => {
  await exportVolumes();

  expect(listPrintedImages(context)).toEqual(
    records.photos.map(({ id }) => ({ subject: id, width: 1228, height: 921, quality: 0.8 })),
  );
});

it('counts a photo that cannot be decoded as missing', async () => {
  context.fileSystem.writeFile([...context.fileSystem.files.keys()][0], new Uint8Array([1]));

  expect(await exportVolumes()).toMatchObject([{ missingPhotoCount: 1 }]);
});

describe('with over 15 MB of photos', () => {
  beforeEach(() => mockScaledPhotoSize(context, 8e6));

  it('numbers the files', async () => {
    expect(await exportVolumes()).toMatchObject([
      { fileName: 'Tenmoon-diary-2025-06-25-1.pdf', label: 'Volume 1 of 2' },
      { fileName: 'Tenmoon-diary-2025-06-25-2.pdf', label: 'Volume 2 of 2' },
    ]);
  });

  it('prints each month in one volume', async () => {
    await exportVolumes();

    expect(context.printJobs.map(({ html }) => html.match(/(?<=<h1>)Month \d+/g))).toEqual([
      ['Month 3'],
      ['Month 7'],
    ]);
  });
});

it('leaves no file after a cancel during printing', async () => {
  const controller = new AbortController();
  const { printToPdf } = context.printer;
  context.printer.printToPdf = (...parameters) => printToPdf(...parameters).finally(() => controller.abort());

  await expect(exportVolumes(createTaskControl({ signal: controller.signal }))).rejects.toThrow(
    TaskCanceledError,
  );

  expect(listCacheUris()).toEqual([]);
});

it('leaves no file after the printer fails', async () => {
  context.printer.printToPdf = () => Promise.reject(new Error('The PDF was not rendered'));

  await expect(exportVolumes()).rejects.toThrow('The PDF was not rendered');

  expect(listCacheUris()).toEqual([]);
});

it('names a full disk', async () => {
  context.disk.availableByteCount = 10;

  await expect(exportVolumes()).rejects.toThrow(InsufficientSpaceError);
});
