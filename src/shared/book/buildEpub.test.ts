import {
  SPECIAL_CHARACTER_TEXT,
  buildFullRecordSet,
  createArchiveBytes,
  readEntryText,
  unzipBytes,
} from '@/tests/support/archives';
import {
  buildAppointment,
  buildDiaryEntry,
  buildPregnancy,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';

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

/** Returns the text that a reader sees on every page and on the cover. */
async function readVisibleText(records) {
  const files = await unzipBytes(await createArchiveBytes(records, 'epub'));
  return Object.entries(files)
    .filter(([name]) => /\.(xhtml|svg)$/.test(name))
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

it('captions each photo with its kind and week', async () => {
  const page = await readPage(buildFullRecordSet(), 'month3');

  expect(page.match(/(?<=<figcaption>)[^<]*/g)).toEqual(['Ultrasound · 10w0d', 'Belly · 10w0d']);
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

it('carries no weights, appointments or settings', async () => {
  const records = buildFullRecordSet({
    weights: [buildWeightRecord({ value: 77.7, note: 'private' })],
    appointments: [buildAppointment({ title: 'private' })],
    settings: { heightCm: 165 },
  });

  const text = Buffer.from(await createArchiveBytes(records, 'epub')).toString('latin1');

  expect(text).not.toMatch(/private|77\.7|heightCm/);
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
