import { selectDrafts } from '@/src/shared/diary/diaryDraftRepository';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { TaskCanceledError } from '@/src/shared/tasks/taskControl';
import {
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  createTaskControl,
  exportBytes,
  EXPORTED_AT,
  listDocumentUris,
  MERGE,
  readSnapshot,
  REPLACE,
  restoreBytes,
  SPECIAL_CHARACTER_TEXT,
  stageBytes,
  zipFiles,
} from '@/tests/support/archives';
import {
  buildDiaryEntry,
  buildDiaryPhoto,
  buildDraft,
  buildPregnancy,
  PREGNANCY_ID,
} from '@/tests/support/builders';
import { assignPregnancyId, buildRecordSet, combineRecordSets } from '@/tests/support/buildRecordSet';
import { restoreArchive } from './restoreArchive';
import { discardStagedArchive } from './stageArchive';

/** Restores a file of `sourceRecords` onto a phone that holds `localRecords`, and returns all three states. */
async function transferRecords({ sourceRecords, localRecords, type = 'fullBackup', choice = REPLACE }) {
  const source = await createBackupContext(sourceRecords);
  const local = await createBackupContext(localRecords);
  const before = await readSnapshot(local);
  await restoreBytes(local, await exportBytes(source, type), choice);
  return { source: await readSnapshot(source), before, after: await readSnapshot(local), local };
}

async function createContextWithDraft() {
  const photos = [{ id: 'photo', kind: 'belly', fileName: 'draft.jpg', width: 4, height: 3 }];
  const context = await createBackupContext(buildRecordSet({ drafts: [buildDraft({ photos })] }));
  context.fileSystem.writeFile(getPhotoUri(context.fileSystem, 'draft.jpg'), new Uint8Array([7]));
  return context;
}

describe('a full backup', () => {
  it('replaces every record and photo, the loss included, and sets lastBackupAt', async () => {
    const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' });

    const { source, after } = await transferRecords({
      sourceRecords: buildFullRecordSet({ pregnancy }),
      localRecords: buildFullRecordSet({ settings: { heightCm: 170 } }),
    });

    expect(after).toEqual({ ...source, settings: { weightUnit: 'lb', lastBackupAt: EXPORTED_AT } });
  });

  it('leaves only the restored photo files', async () => {
    const { local } = await transferRecords({
      sourceRecords: buildFullRecordSet(),
      localRecords: buildFullRecordSet(),
    });

    expect(listDocumentUris(local)).toHaveLength(3);
  });

  it('does not set lastBackupAt when merged', async () => {
    const { after } = await transferRecords({ sourceRecords: buildFullRecordSet(), choice: MERGE });

    expect(after.settings).toEqual({ weightUnit: 'lb' });
  });

  it('restores a due date that is years in the past', async () => {
    const pregnancy = buildPregnancy({ dueDate: '2014-02-01' });

    const { after } = await transferRecords({ sourceRecords: buildRecordSet({ pregnancy }) });

    expect(after.pregnancies[0].dueDate).toBe('2014-02-01');
  });

  it('restores a file that was written from the spec alone', async () => {
    const timestamps = { createdAt: EXPORTED_AT, updatedAt: EXPORTED_AT };
    const bytes = await zipFiles({
      'manifest.json': JSON.stringify({
        format: 'pregcal-backup',
        version: 1,
        exportedAt: EXPORTED_AT,
        counts: { entries: 0, photos: 0, weights: 1 },
      }),
      'data.json': JSON.stringify({
        pregnancy: { id: 'a', dueDate: '2025-10-10', basis: 'dueDate', lmpDate: null, ...timestamps },
        entries: [],
        photos: [],
        weights: [{ id: 'b', subject: 'baby', date: '2025-06-01', value: 400, note: '' }],
      }),
    });
    const local = await createBackupContext();

    await restoreBytes(local, bytes);

    expect(await readSnapshot(local)).toMatchObject({
      pregnancies: [{ dueDate: '2025-10-10', outcome: null }],
      weights: [{ pregnancyId: 'a', babyNumber: 1, value: 400, updatedAt: '1970-01-01T00:00:00.000Z' }],
    });
  });

  it('holds every pregnancy', async () => {
    const earlier = assignPregnancyId(
      buildFullRecordSet({ pregnancy: buildPregnancy({ dueDate: '2023-01-01' }) }),
      'earlier',
    );

    const { source, after } = await transferRecords({
      sourceRecords: combineRecordSets(earlier, buildFullRecordSet()),
    });

    expect(after).toEqual({ ...source, settings: { lastBackupAt: EXPORTED_AT } });
  });

  it('holds a draft with its photo', async () => {
    const source = await createContextWithDraft();
    const local = await createBackupContext();

    await restoreBytes(local, await exportBytes(source));

    const [draft] = await local.storage.runOperation((database) => selectDrafts(database, PREGNANCY_ID));
    const bytes = await local.fileSystem.readFile(getPhotoUri(local.fileSystem, draft.photos[0].fileName));
    expect([draft.body, [...bytes]]).toEqual(['Unsaved words', [7]]);
  });
});

describe('an EPUB', () => {
  it('replaces only the diary', async () => {
    const { source, before, after } = await transferRecords({
      type: 'epub',
      sourceRecords: buildFullRecordSet({ pregnancy: buildPregnancy({ dueDate: '2025-11-11' }) }),
      localRecords: buildFullRecordSet(),
    });

    expect(after).toEqual({ ...before, entries: source.entries, photos: source.photos });
  });

  it("keeps the phone's pregnancy when merged", async () => {
    const { before, after } = await transferRecords({
      type: 'epub',
      choice: MERGE,
      sourceRecords: buildFullRecordSet({ pregnancy: buildPregnancy({ dueDate: '2025-11-11' }) }),
      localRecords: buildRecordSet(),
    });

    expect(after.pregnancies[0]).toEqual(before.pregnancies[0]);
  });

  it('adds its pregnancy beside another, whose diary stays', async () => {
    const { source, before, after } = await transferRecords({
      type: 'epub',
      sourceRecords: buildFullRecordSet({ pregnancy: buildPregnancy({ dueDate: '2023-01-01' }) }),
      localRecords: assignPregnancyId(buildFullRecordSet(), 'current'),
    });

    expect(after.entries).toEqual(expect.arrayContaining([...before.entries, ...source.entries]));
  });

  it('holds neither the starting weight nor the dating method', async () => {
    const pregnancy = buildPregnancy({
      prePregnancyWeightKg: 59,
      datingMethod: 'transfer',
      datingDate: '2025-01-22',
    });

    const { after } = await transferRecords({
      type: 'epub',
      sourceRecords: buildFullRecordSet({ pregnancy }),
    });

    expect(after.pregnancies).toEqual([buildPregnancy()]);
  });

  it('restores the pregnancy and its outcome to a phone that has none', async () => {
    const pregnancy = buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' });

    const { after } = await transferRecords({
      type: 'epub',
      sourceRecords: buildFullRecordSet({ pregnancy }),
    });

    expect(after.pregnancies[0]).toEqual(pregnancy);
  });
});

describe('an entry that is left out of the book', () => {
  const sharedRecords = buildFullRecordSet();
  const [firstEntry, secondEntry] = sharedRecords.entries;
  const records = {
    ...sharedRecords,
    entries: [{ ...firstEntry, body: 'Only for me', isExcludedFromBook: 1 }, secondEntry],
  };

  it('returns from a full backup with its photos', async () => {
    const { source, after } = await transferRecords({ sourceRecords: records });

    expect([after.entries, after.photos]).toEqual([records.entries, source.photos]);
  });

  it.each([
    ['that lacks it', records],
    ['from before it was left out', sharedRecords],
  ])('stays with its photos after Replace all from an EPUB %s', async (_, sourceRecords) => {
    const { before, after } = await transferRecords({ type: 'epub', sourceRecords, localRecords: records });

    expect(after).toEqual(before);
  });
});

describe.each(['fullBackup', 'epub'])('either type (%s)', (type) => {
  it('keeps text exactly', async () => {
    const entries = [
      buildDiaryEntry({ title: ` '); -- &amp; `, body: `${SPECIAL_CHARACTER_TEXT}${'👶"'.repeat(20_000)}` }),
    ];

    const { after } = await transferRecords({ type, sourceRecords: buildRecordSet({ entries }) });

    expect(after.entries).toEqual(entries);
  });

  it('changes nothing when merged a second time', async () => {
    const entry = buildDiaryEntry();
    const buildDiary = () => ({
      entries: [entry],
      photos: [0, 1, 2, 3].map((order) => buildDiaryPhoto({ entryId: entry.id, order })),
    });
    const bytes = await createArchiveBytes(buildFullRecordSet(buildDiary()), type);
    const local = await createBackupContext(buildFullRecordSet(buildDiary()));
    await restoreBytes(local, bytes, MERGE);
    const expectedState = [await readSnapshot(local), listDocumentUris(local)];

    await restoreBytes(local, bytes, MERGE);

    expect([await readSnapshot(local), listDocumentUris(local)]).toEqual(expectedState);
  });
});

it('brings back a photo whose file is missing on the phone when merging', async () => {
  const records = buildFullRecordSet();
  const local = await createBackupContext(records);
  const expectedSnapshot = await readSnapshot(local);
  const bytes = await exportBytes(local);
  local.fileSystem.deletePath(getPhotoUri(local.fileSystem, records.photos[0].fileName));

  await restoreBytes(local, bytes, MERGE);

  expect(await readSnapshot(local)).toEqual(expectedSnapshot);
});

it('keeps a local draft and its photo', async () => {
  const local = await createContextWithDraft();

  await restoreBytes(local, await createArchiveBytes(buildRecordSet()));

  expect(listDocumentUris(local)).toEqual([getPhotoUri(local.fileSystem, 'draft.jpg')]);
});

it('keeps the old records and leaves no new file after a cancel', async () => {
  const local = await createBackupContext(buildFullRecordSet());
  const expectedState = [await readSnapshot(local), listDocumentUris(local)];
  const archive = await stageBytes(local, await createArchiveBytes(buildFullRecordSet()));
  const controller = new AbortController();
  const control = createTaskControl({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(restoreArchive(local, archive, REPLACE, control)).rejects.toThrow(TaskCanceledError);

  expect([await readSnapshot(local), listDocumentUris(local)]).toEqual(expectedState);
});

it('leaves no staging database when the staged photos are already gone', async () => {
  const context = await createBackupContext(buildRecordSet());
  const archive = await stageBytes(context, await createArchiveBytes(buildRecordSet()));
  await discardStagedArchive(context);

  await restoreArchive(context, archive, REPLACE, createTaskControl());

  expect(context.sqlite.listDatabases()).toEqual(['tenmoon.db']);
});
