import { countRecords } from '@/src/shared/records/recordCounts';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { buildFullRecordSet, EXPORTED_AT, MERGE, REPLACE } from '@/tests/support/archives';
import { planRestore } from './restorePlan';

const records = buildFullRecordSet();
const NO_COUNTS = countRecords(EMPTY_RECORD_SET);

function planChanges(localRecords, choice, type = 'fullBackup') {
  const snapshot = { records: localRecords, missingPhotoIds: new Set() };
  const photos = records.photos.map((photo) => ({ ...photo, fileName: `staged-${photo.fileName}` }));
  const archive = { type, exportedAt: EXPORTED_AT, records: { ...records, photos } };
  return planRestore(snapshot, archive, choice, new Date(EXPORTED_AT)).changes;
}

it.each([REPLACE, MERGE])('finds no change when %o meets identical records', (choice) => {
  const noChange = { counts: NO_COUNTS, valueNames: [] };

  expect(planChanges(records, choice)).toEqual({ added: noChange, updated: noChange, deleted: noChange });
});

describe('Replace all', () => {
  it('deletes the records that only the phone has', () => {
    const localRecords = buildFullRecordSet();
    localRecords.entries.push(records.entries[0]);

    expect(planChanges(localRecords, REPLACE).deleted.counts).toEqual({
      ...NO_COUNTS,
      entries: 2,
      photos: 3,
      weights: 1,
      appointments: 1,
    });
  });

  it('deletes only the diary for an EPUB', () => {
    expect(planChanges(buildFullRecordSet(), REPLACE, 'epub').deleted.counts).toEqual({
      ...NO_COUNTS,
      entries: 2,
      photos: 3,
    });
  });

  it('overwrites a record that was edited after the backup', () => {
    const entries = [{ ...records.entries[0], body: 'Edited' }];

    expect(planChanges({ ...records, entries }, REPLACE).updated.counts).toEqual({
      ...NO_COUNTS,
      entries: 1,
    });
  });
});

it('counts a photo whose missing file Merge brings back as updated', () => {
  const snapshot = { records, missingPhotoIds: new Set([records.photos[0].id]) };
  const photos = [{ ...records.photos[0], fileName: 'staged.jpg' }];
  const archive = { type: 'fullBackup', exportedAt: EXPORTED_AT, records: { ...records, photos } };

  expect(planRestore(snapshot, archive, MERGE, new Date()).changes.updated.counts.photos).toBe(1);
});
