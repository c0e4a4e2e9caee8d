import { exportArchive } from '@/src/shared/backup/exportArchive';
import { RECORD_KEYS } from '@/src/shared/records/recordTypes';
import { BOOK_REQUEST, createTaskControl, unzipBytes } from '@/tests/support/archives';
import { buildBookDesign, buildPhotoDiary, createPdfContext, listPrintedImages } from '@/tests/support/book';
import { buildBaby, buildPregnancy } from '@/tests/support/builders';
import { exportPdf } from './exportPdf';

const BOOK_KEYS = ['pregnancies', 'babies', 'entries', 'photos', 'bookDesigns'];

/** Returns the name and content of every file in the EPUB. */
async function readEpub(context) {
  const { uri } = await exportArchive(context, { ...BOOK_REQUEST, type: 'epub' }, createTaskControl());
  const files = await unzipBytes(await context.fileSystem.readFile(uri));
  return Object.entries(files)
    .map(([name, bytes]) => name + new TextDecoder().decode(bytes))
    .join();
}

/** Returns the printed HTML and the content of its photos. */
async function readPdf(context) {
  await exportPdf(context, BOOK_REQUEST, createTaskControl());
  return context.printJobs
    .splice(0)
    .map((job) => job.html + JSON.stringify(listPrintedImages({ printJobs: [job] })))
    .join();
}

describe.each([
  ['the EPUB', readEpub],
  ['the PDF', readPdf],
])('%s', (_, readBook) => {
  it('has no trace of a left-out entry or its photo', async () => {
    const records = buildPhotoDiary([
      { date: '2025-03-14', kind: 'belly', title: 'Secret', body: 'Secret', isExcludedFromBook: 1 },
      { date: '2025-06-23', kind: 'belly' },
    ]);
    const [excludedPhoto, includedPhoto] = records.photos;
    records.bookDesigns = [buildBookDesign({ coverPhotoId: excludedPhoto.id })];

    const text = await readBook(await createPdfContext(records));

    expect(text).toContain(includedPhoto.id);
    expect(text).not.toMatch(
      new RegExp(`Secret|Mar 14|March|Month 3|${excludedPhoto.id}|${excludedPhoto.entryId}`),
    );
  });

  it('has no trace of the starting weight or the height', async () => {
    const pregnancy = buildPregnancy({ prePregnancyWeightKg: 77.713 });
    const records = buildPhotoDiary([{}], { pregnancy, settings: { heightCm: 165.713 } });

    expect(await readBook(await createPdfContext(records))).not.toMatch(/\.713|heightCm/);
  });

  it('has no birth weight if the birth page is left out', async () => {
    const records = buildPhotoDiary([{}], {
      pregnancy: buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' }),
      babies: [buildBaby({ birthWeightGrams: 3241 })],
      bookDesigns: [buildBookDesign({ isBirthPageExcluded: 1 })],
    });

    expect(await readBook(await createPdfContext(records))).not.toMatch(/\b3,?241\b/);
  });

  it.each(RECORD_KEYS.filter((key) => !BOOK_KEYS.includes(key)))(
    'is the same with and without %s',
    async (key) => {
      const records = buildPhotoDiary([{}]);
      const context = await createPdfContext(records);
      const row = { id: 'private', pregnancyId: BOOK_REQUEST.pregnancyId, date: '2025-06-23' };
      context.storage.runOperation = async () => records;
      const expectedText = await readBook(context);

      context.storage.runOperation = async () => ({ ...records, [key]: [row] });

      expect(await readBook(context)).toBe(expectedText);
    },
  );
});
