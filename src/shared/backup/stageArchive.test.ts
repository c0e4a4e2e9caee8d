import { InsufficientSpaceError } from '@/src/shared/errors/failureCause';
import { TaskCanceledError } from '@/src/shared/tasks/taskControl';
import {
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  editEntryJson,
  editEntryText,
  listDocumentUris,
  PICKED_URI,
  readSnapshot,
  restoreBytes,
  stageBytes,
  unzipBytes,
  zipFiles,
} from '@/tests/support/archives';
import { buildDiaryEntry } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';

const OPF_NAME = 'EPUB/package.opf';
const records = buildFullRecordSet();
const photoName = `photos/${records.photos[0].fileName}`;
let backup;
let epub;

beforeAll(async () => {
  backup = await createArchiveBytes(records);
  epub = await createArchiveBytes(records, 'epub');
});

async function restoreToSnapshot(bytes) {
  const context = await createBackupContext();
  await restoreBytes(context, bytes);
  return readSnapshot(context);
}

async function renameEntries(bytes, getName, options) {
  const files = Object.entries(await unzipBytes(bytes));
  return zipFiles(Object.fromEntries(files.map(([name, content]) => [getName(name), content])), options);
}

async function zipLikeFinder(bytes) {
  const files = Object.entries(await unzipBytes(bytes)).flatMap(([name, content]) => [
    [`バックアップ 2/${name}`, content],
    [`__MACOSX/バックアップ 2/${name.replace(/[^/]+$/, '._$&')}`, 'resource fork'],
  ]);
  return zipFiles(Object.fromEntries(files.reverse()), { compression: 'DEFLATE', streamFiles: true });
}

function flipByteOf(bytes, text) {
  const damagedBytes = bytes.slice();
  damagedBytes[Buffer.from(bytes).lastIndexOf(text) + 1] ^= 8;
  return damagedBytes;
}

/** Overwrites the uncompressed size in the central directory header of the entry `name`. */
function declareSize(bytes, name, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf(name) - 46 + 24);
  return new Uint8Array(buffer);
}

function declareEntryCount(bytes, entryCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt16LE(entryCount, buffer.length - 12);
  return new Uint8Array(buffer);
}

/** Sets the 16-bit field at `localOffset` of the first local header, and the same field of its central header. */
function setHeaderFields(bytes, localOffset, value) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt16LE(value, localOffset);
  buffer.writeUInt16LE(value, buffer.indexOf('PK\x01\x02') + localOffset + 2);
  return new Uint8Array(buffer);
}

async function deleteEntry(bytes, name) {
  const files = await unzipBytes(bytes);
  delete files[name];
  return zipFiles(files);
}

const editData = (mutate) => editEntryJson(backup, 'data.json', mutate);
const editManifest = (fields) =>
  editEntryJson(backup, 'manifest.json', (json) => Object.assign(json, fields));
const editOpf = (pattern, text) => editEntryText(epub, OPF_NAME, (opf) => opf.replace(pattern, text));
const editMetaQuotes = (reference) => editOpf(/>[^<]+</g, (text) => text.replaceAll('"', reference));

describe('restores like the original', () => {
  it.each([
    ['deflated', () => renameEntries(backup, (name) => name, { compression: 'DEFLATE' })],
    ['zipped again by Finder', () => zipLikeFinder(backup)],
    ['with backslashes', () => renameEntries(backup, (name) => `x/${name}`.replaceAll('/', '\\'))],
    ['with an archive comment', () => renameEntries(backup, (name) => name, { comment: 'Sent by mail' })],
    ['with a byte order mark', () => editEntryText(backup, 'data.json', (text) => `\uFEFF${text}`)],
    ['with CRLF', () => editEntryText(backup, 'data.json', (text) => text.replaceAll('\n', '\r\n'))],
  ])('a backup %s', async (_, createBytes) => {
    expect(await restoreToSnapshot(await createBytes())).toEqual(await restoreToSnapshot(backup));
  });

  it.each([
    ['zipped again by Finder', () => zipLikeFinder(epub)],
    ['with a flipped byte in its stylesheet', () => flipByteOf(epub, 'color-scheme')],
    ['with a flipped byte in a chapter', () => flipByteOf(epub, 'Kicks</h2>')],
    ['with an indented OPF', () => editOpf(/>([^<]+)</g, '>\r\n    $1\r\n  <')],
    ['with hard-wrapped metadata', () => editOpf(/(?<=pregcal:entry">.{30})/, '\n    ')],
    ['with escaped quotes', () => editMetaQuotes('&quot;')],
    ['with hexadecimal references', () => editMetaQuotes('&#x22;')],
    ['with numeric references', () => editMetaQuotes('&#34;')],
    ['with single-quoted attributes', () => editOpf(/="([^"]*)"/g, " = '$1'")],
    ['with a namespace prefix', () => editOpf(/<(\/?)(package|metadata|meta)\b/g, '<$1opf:$2')],
  ])('an EPUB %s', async (_, createBytes) => {
    expect(await restoreToSnapshot(await createBytes())).toEqual(await restoreToSnapshot(epub));
  });
});

it('restores an emoji that a tool wrote as a numeric reference', async () => {
  const bytes = await editOpf('"Kicks"', '"&#x1F476;"');

  expect((await restoreToSnapshot(bytes)).entries[1].title).toBe('👶');
});

describe('rejects and changes nothing', () => {
  it.each([
    ['a text file', 'unrecognized', () => new TextEncoder().encode('A shopping list')],
    ['an empty file', 'unrecognized', () => new Uint8Array()],
    ['another ZIP', 'unrecognized', () => zipFiles({ 'notes.txt': 'hello' })],
    ['another format', 'unrecognized', () => editManifest({ format: 'other' })],
    ['another book', 'otherBook', () => editOpf(/<meta property="pregcal.*\n/g, '')],
    ['a newer backup', 'newerVersion', () => editManifest({ version: 3, counts: 'changed' })],
    ['a newer EPUB', 'newerVersion', () => editOpf('version">2<', 'version">3<')],
    ['a version that is text', 'damaged', () => editManifest({ version: 'one' })],
    ['a flipped byte in a weight', 'damaged', () => flipByteOf(backup, '61.5')],
    ['a file cut off in its records', 'damaged', () => backup.slice(0, 500)],
    ['a ZIP64 archive', 'zip64', () => declareSize(backup, photoName, 0xffffffff)],
    ['a password', 'encrypted', () => setHeaderFields(backup, 6, 1)],
    ['bzip2 compression', 'unknownCompression', () => setHeaderFields(backup, 8, 12)],
    ['a backup inside a ZIP', 'nested', () => zipFiles({ 'x.pregbackup': backup })],
    ['99,000 empty entries', 'damaged', () => editData((data) => (data.entries = Array(99_000).fill({})))],
    [
      '100,000 empty entries',
      'maxContainerCount',
      () => editData((data) => (data.entries = Array(100_000).fill({}))),
    ],
    [
      'deeply nested JSON',
      'maxContainerCount',
      () => editEntryText(backup, 'data.json', () => '['.repeat(200_000)),
    ],
    ['a million values', 'maxValueCount', () => editData((data) => (data.entries = Array(1e6).fill(0)))],
    [
      'deeply nested JSON in an EPUB',
      'maxContainerCount',
      () => editOpf(/(?<=pregcal:entry">)/, '['.repeat(200_000)),
    ],
    [
      '100,000 XML tags',
      'maxContainerCount',
      () => editOpf('<manifest>', `<manifest>${'<a/>'.repeat(100_000)}`),
    ],
    ['missing data', 'damaged', () => deleteEntry(backup, 'data.json')],
    ['malformed JSON', 'damaged', () => editEntryText(backup, 'data.json', (text) => text.slice(0, -1))],
    [
      'invalid UTF-8',
      'damaged',
      () =>
        editEntryText(backup, 'data.json', (text) => Buffer.from(text.replace('Kicks', 'Café'), 'latin1')),
    ],
    ['a count that differs', 'damaged', () => editData((data) => data.weights.pop())],
    ['an impossible date', 'damaged', () => editData((data) => (data.entries[0].date = '2025-02-30'))],
    ['a due date in 9999', 'damaged', () => editData((data) => (data.pregnancies[0].dueDate = '9999-12-31'))],
    ['a duplicate id', 'damaged', () => editData((data) => (data.photos[1].id = data.photos[0].id))],
    ['a photo without an entry', 'damaged', () => editData((data) => (data.photos[0].entryId = 'none'))],
    ['a photo over 20 MB', 'maxPhotoByteCount', () => declareSize(backup, photoName, 20_000_001)],
    ['JSON over 64 MB', 'maxTextByteCount', () => declareSize(backup, 'data.json', 64_000_001)],
    ['an OPF over 64 MB', 'maxTextByteCount', () => declareSize(epub, OPF_NAME, 64_000_001)],
    ['content over 2 GB', 'maxFileByteCount', () => declareSize(backup, photoName, 2e9)],
    ['over 20,000 entries', 'maxEntryCount', () => declareEntryCount(backup, 20_001)],
  ])('%s as %s', async (_, reason, createBytes) => {
    const context = await createBackupContext(buildFullRecordSet());
    const expectedState = [await readSnapshot(context), listDocumentUris(context)];

    await expect(stageBytes(context, await createBytes())).rejects.toMatchObject({ reason });

    expect([await readSnapshot(context), listDocumentUris(context)]).toEqual(expectedState);
  });
});

it.each([
  ['a flipped byte in a photo', 'damaged', 1, () => flipByteOf(backup, Buffer.from([0xff, 0xd8, 0xff]))],
  ['a missing photo', 'missingPhoto', 1, () => deleteEntry(backup, photoName)],
  [
    'a cut in its last photo',
    'damaged',
    1,
    () => backup.slice(0, Buffer.from(backup).indexOf('PK\x01\x02') - 5),
  ],
  ['a cut in its directory', 'damaged', 0, () => backup.slice(0, -30)],
  ['a lowered entry count', 'damaged', 0, () => declareEntryCount(backup, 4)],
])(
  'reports a backup with %s as %s, and stages all but %i photos',
  async (_, reason, skippedPhotoCount, createBytes) => {
    const archive = await stageBytes(await createBackupContext(), await createBytes());

    expect(archive).toMatchObject({
      damage: { reason, skippedPhotoCount },
      records: { entries: records.entries, photos: { length: 3 - skippedPhotoCount } },
    });
  },
);

it('counts no bracket inside text toward the limit', async () => {
  const entries = [buildDiaryEntry({ body: '\\"[{,'.repeat(60_000) })];

  expect((await restoreToSnapshot(await createArchiveBytes(buildRecordSet({ entries })))).entries).toEqual(
    entries,
  );
});

it('rejects a file over 2 GB without reading it', async () => {
  const context = await createBackupContext();
  context.fileSystem.getFileSize = () => 2e9 + 1;
  context.disk.beforeOperation = jest.fn();

  await expect(stageBytes(context, backup)).rejects.toMatchObject({ reason: 'maxFileByteCount' });

  expect(context.disk.beforeOperation.mock.calls).toEqual([
    [{ description: `openForReading ${PICKED_URI}`, isWrite: false }],
  ]);
});

it('stops inflating an entry at its declared size', async () => {
  const bytes = declareSize(
    await zipFiles(await unzipBytes(backup), { compression: 'DEFLATE' }),
    'data.json',
    100,
  );

  await expect(stageBytes(await createBackupContext(), bytes)).rejects.toThrow('exceeds byteCount 100');
});

it('never uses a name from the archive as a path', async () => {
  const edited = await editData((data) => (data.photos[0].fileName = '../tenmoon.db'));
  const bytes = await renameEntries(edited, (name) => (name === photoName ? 'photos\\..\\tenmoon.db' : name));
  const context = await createBackupContext();

  await restoreBytes(context, bytes);

  const expectedUri = expect.stringMatching(/^file:\/\/\/documents\/photos\/[\da-f-]{36}\.jpg$/);
  expect(listDocumentUris(context)).toEqual([expectedUri, expectedUri, expectedUri]);
});

it('names the missing space after a write fails', async () => {
  const context = await createBackupContext();
  context.disk.availableByteCount = 10;

  await expect(stageBytes(context, backup)).rejects.toThrow(InsufficientSpaceError);
});

it('deletes the extracted photos after a cancel', async () => {
  const context = await createBackupContext();
  const controller = new AbortController();
  const onProgress = () => listDocumentUris(context).length > 0 && controller.abort();

  await expect(stageBytes(context, backup, { signal: controller.signal, onProgress })).rejects.toThrow(
    TaskCanceledError,
  );

  expect(listDocumentUris(context)).toEqual([]);
});
