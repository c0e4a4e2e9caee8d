import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { TaskCanceledError } from '@/src/shared/tasks/taskControl';
import {
  SPECIAL_CHARACTER_TEXT,
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  createTaskControl,
  editEntryJson,
  exportBytes,
  EXPORTED_AT,
  listDocumentUris,
  MERGE,
  readSnapshot,
  REPLACE,
  restoreBytes,
  stageBytes,
} from '@/tests/support/archives';
import { buildDiaryEntry, buildDiaryPhoto, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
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

    expect(after.pregnancy.dueDate).toBe('2014-02-01');
  });

  it('restores without the optional fields', async () => {
    const withoutFields = await editEntryJson(
      await createArchiveBytes(buildFullRecordSet()),
      'data.json',
      (data) => {
        delete data.appointments;
        delete data.settings;
        delete data.pregnancy.endDate;
        delete data.pregnancy.outcome;
        delete data.weights[0].createdAt;
        delete data.weights[0].updatedAt;
      },
    );
    const bytes = await editEntryJson(
      withoutFields,
      'manifest.json',
      ({ counts }) => delete counts.appointments,
    );
    const local = await createBackupContext();

    await restoreBytes(local, bytes);

    expect(await readSnapshot(local)).toMatchObject({
      pregnancy: { dueDate: '2025-10-10', outcome: null },
      weights: [{ value: 61.5, updatedAt: '1970-01-01T00:00:00.000Z' }],
      appointments: [],
    });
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

    expect(after.pregnancy).toEqual(before.pregnancy);
  });

  it('restores the pregnancy and its outcome to a phone that has none', async () => {
    const pregnancy = buildPregnancy({ outcome: 'birth', endDate: '2025-10-03' });

    const { after } = await transferRecords({
      type: 'epub',
      sourceRecords: buildFullRecordSet({ pregnancy }),
    });

    expect(after.pregnancy).toEqual(pregnancy);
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

it('keeps a draft and its photo', async () => {
  const local = await createBackupContext(buildRecordSet());
  const photoUri = getPhotoUri(local.fileSystem, 'draft.jpg');
  local.fileSystem.writeFile(photoUri, new Uint8Array([1]));
  await local.storage.runOperation((database) =>
    database.runStatement(
      `INSERT INTO diary_draft VALUES ('new', '{"photos":[{"fileName":"draft.jpg"}]}', '')`,
    ),
  );

  await restoreBytes(local, await createArchiveBytes(buildRecordSet()));

  expect(listDocumentUris(local)).toEqual([photoUri]);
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
