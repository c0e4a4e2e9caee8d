import {
  BOOK_REQUEST,
  EXPORTED_AT,
  SPECIAL_CHARACTER_TEXT,
  buildFullRecordSet,
  createArchiveBytes,
  readEntryText,
  unzipBytes,
} from '@/tests/support/archives';
import { buildBookDesign } from '@/tests/support/book';
import { buildDiaryEntry, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { selectBookRecords } from './BookRecords';
import { buildEpub } from './buildEpub';

function buildDiary(dates, pregnancyFields = {}) {
  const entries = dates.map((date) => buildDiaryEntry({ date }));
  return buildRecordSet({ pregnancy: buildPregnancy(pregnancyFields), entries });
}

async function readPage(records, id) {
  return readEntryText(await createArchiveBytes(records, 'epub'), `EPUB/${id}.xhtml`);
}

async function readSpine(records) {
  const opf = await readEntryText(await createArchiveBytes(records, 'epub'), 'EPUB/package.opf');
  return [...opf.matchAll(/idref="(\w+)"/g)].map(([, id]) => id);
}

/** Returns the text that a reader sees on every page. */
async function readVisibleText(records) {
  const files = await unzipBytes(await createArchiveBytes(records, 'epub'));
  return Object.entries(files)
    .filter(([name]) => name.endsWith('.xhtml'))
    .map(([, bytes]) => new TextDecoder().decode(bytes).replace(/<[^>]*>/g, ' '))
    .join();
}

it('starts with an uncompressed mimetype that has no data descriptor or extra field', async () => {
  const buffer = Buffer.from(await createArchiveBytes(buildFullRecordSet(), 'epub'));

  expect({
    flags: buffer.readUInt16LE(6),
    method: buffer.readUInt16LE(8),
    nameAndContent: buffer.toString('latin1', 30, 58),
  }).toEqual({ flags: 0, method: 0, nameAndContent: 'mimetypeapplication/epub+zip' });
});

it('has a chapter for each period with entries, in date order', async () => {
  const records = buildDiary(['2025-06-23', '2024-12-25', '2025-03-14', '2025-06-20']);

  expect(await readSpine(records)).toEqual([
    'cover',
    'title',
    'contents',
    'beforePregnancy',
    'month3',
    'month7',
  ]);
});

it('shows the entries of a chapter in date order with their week labels', async () => {
  const page = await readPage(buildDiary(['2025-06-23', '2025-06-20']), 'month7');

  expect(page).toMatch(/Fri, Jun 20, 2025 · 24w0d[^]*Mon, Jun 23, 2025 · 24w3d/);
});

it('describes each photo by its kind and date', async () => {
  const page = await readPage(buildFullRecordSet(), 'month3');

  expect(page.match(/(?<=alt=")[^"]+/g)).toEqual(['Ultrasound, Mar 14, 2025', 'Belly, Mar 14, 2025']);
});

it('declares the JPEG as its cover image', async () => {
  const bytes = await createArchiveBytes(buildFullRecordSet(), 'epub');

  expect(await readEntryText(bytes, 'EPUB/package.opf')).toContain(
    'href="cover.jpg" media-type="image/jpeg" properties="cover-image"',
  );
  expect(await readEntryText(bytes, 'EPUB/cover.jpg')).toBe('cover');
});

it('has a page for a dedication, after the title', async () => {
  const records = {
    ...buildDiary(['2025-06-23']),
    bookDesigns: [buildBookDesign({ dedication: 'For Grandma' })],
  };

  expect(await readSpine(records)).toEqual(['cover', 'title', 'dedication', 'contents', 'month7']);
});

it('stores Japanese text in the metadata without escapes', async () => {
  const records = buildRecordSet({ entries: [buildDiaryEntry({ body: '赤ちゃん' })] });

  const opf = await readEntryText(await createArchiveBytes(records, 'epub'), 'EPUB/package.opf');

  expect(opf).toContain('"body":"赤ちゃん"');
});

it('refuses a diary that restore would refuse, before it builds a page', async () => {
  const entries = Array(65).fill(buildDiaryEntry({ body: 'a'.repeat(1e6) }));
  const records = selectBookRecords(buildRecordSet({ entries }), 'pregnancy');

  await expect(buildEpub({ book: null, records }, BOOK_REQUEST.assets, EXPORTED_AT)).rejects.toThrow(
    'exceeds maxTextByteCount',
  );
});

it('writes the user’s text as text, one paragraph a line', async () => {
  const page = await readPage(
    buildRecordSet({ entries: [buildDiaryEntry({ body: SPECIAL_CHARACTER_TEXT })] }),
    'month7',
  );

  expect(page.match(/(?<=<p class="line" dir="auto">).*(?=<\/p>)/g)).toEqual([
    '&lt;3 &amp; 👶 赤ちゃん ↳ ]]&gt; &quot;quoted&quot;  twice',
    '<br/>',
    'שלום עולם',
    '\t&lt;script&gt;x&lt;/script&gt;',
  ]);
});

it('names the due date on the title page', async () => {
  expect(await readPage(buildDiary(['2025-06-23']), 'title')).toContain('Due Fri, Oct 10, 2025');
});

describe('after a birth', () => {
  const records = buildDiary(['2025-10-03', '2025-10-06'], { outcome: 'birth', endDate: '2025-10-03' });

  it('names the birth on the title page', async () => {
    expect(await readPage(records, 'title')).toContain('Born Fri, Oct 3, 2025, at 39w0d');
  });

  it("labels a later entry with the baby's age", async () => {
    expect(await readPage(records, 'afterBirth')).toContain('3 days old');
  });
});

describe('after a loss', () => {
  const records = buildDiary(['2025-03-14', '2025-04-20'], { outcome: 'ended', endDate: '2025-04-01' });

  it('counts no further months', async () => {
    expect((await readSpine(records)).slice(3)).toEqual(['month3', 'afterLoss']);
  });

  it('has no word that assumes a baby', async () => {
    expect(await readVisibleText(records)).not.toMatch(/baby|born|birth|\bdue\b|\bold\b|Oct 10/i);
  });
});
