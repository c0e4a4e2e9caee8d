import * as fc from 'fast-check';
import { parseDraftContent } from '@/src/shared/diary/draftRecord';
import { weightRecordSchema } from '@/src/shared/weights/weightRecord';
import {
  buildAppointment,
  buildDiaryEntry,
  buildDiaryPhoto,
  buildDraft,
  buildPregnancy,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { mergeRecords } from './mergeRecords';

const LATER = '2025-07-01T00:00:00.000Z';
const entry = buildDiaryEntry();

function mergeFields(localFields, incomingFields) {
  const options = { answers: {}, now: LATER, createId: () => 'overflow' };
  return mergeRecords(buildRecordSet(localFields), buildRecordSet(incomingFields), options);
}

/** Returns `entry` with one photo for each character of `photoIds`. */
function buildDiary(photoIds, entryFields = {}, photoFields = {}) {
  return {
    entries: [{ ...entry, ...entryFields }],
    photos: [...photoIds].map((id, order) =>
      buildDiaryPhoto({ id, entryId: entry.id, order, ...photoFields }),
    ),
  };
}

function getPhotoIds(records, entryId = entry.id) {
  const photos = records.photos.filter((photo) => photo.entryId === entryId);
  return photos.map((photo) => photo.id).join('');
}

describe.each([
  ['entries', buildDiaryEntry()],
  ['weights', buildWeightRecord()],
  ['appointments', buildAppointment()],
])('%s', (table, row) => {
  const mergeRows = (localRow, incomingRow) =>
    mergeFields({ [table]: [localRow] }, { [table]: [incomingRow] })[table];
  const newerRow = { ...row, date: '2025-01-05', updatedAt: LATER };

  it('keeps records with different ids', () => {
    expect(mergeRows(row, { ...row, id: 'other' })).toEqual([row, { ...row, id: 'other' }]);
  });

  it("takes the backup's newer record", () => {
    expect(mergeRows(row, newerRow)).toEqual([newerRow]);
  });

  it("keeps the phone's newer record", () => {
    expect(mergeRows(newerRow, row)).toEqual([newerRow]);
  });

  it("keeps the phone's record on a tie", () => {
    expect(mergeRows(row, { ...row, date: '2025-01-05' })).toEqual([row]);
  });
});

it("keeps the phone's weight over one without updatedAt", () => {
  const weight = buildWeightRecord();
  const incomingWeight = weightRecordSchema.parse({ ...weight, value: 70, updatedAt: undefined });

  expect(mergeFields({ weights: [weight] }, { weights: [incomingWeight] }).weights).toEqual([weight]);
});

it("keeps the phone's settings and fills in missing ones", () => {
  const { settings } = mergeFields(
    { settings: { weightUnit: 'kg' } },
    { settings: { weightUnit: 'lb', heightCm: 165 } },
  );

  expect(settings).toEqual({ weightUnit: 'kg', heightCm: 165 });
});

it('fills a height that was saved as empty', () => {
  const { settings } = mergeFields({ settings: { heightCm: null } }, { settings: { heightCm: 165 } });

  expect(settings).toEqual({ heightCm: 165 });
});

it('fills the time that the newer appointment lacks', () => {
  const appointment = buildAppointment({ time: '10:30' });

  const { appointments } = mergeFields(
    { appointments: [{ ...appointment, time: null, updatedAt: LATER }] },
    { appointments: [appointment] },
  );

  expect(appointments).toMatchObject([{ time: '10:30' }]);
});

it('makes no empty entry when two phones merge a swapped photo back and forth', () => {
  const firstResult = mergeFields(buildDiary('abcdef'), buildDiary('abcdeg'));
  const options = { answers: {}, now: LATER, createId: () => 'second overflow' };

  const secondResult = mergeRecords(buildRecordSet(buildDiary('abcdeg')), firstResult, options);

  expect(secondResult.entries.map(({ id }) => getPhotoIds(secondResult, id))).toEqual(['abcdeg', 'f']);
});

describe('photos', () => {
  it('keeps a photo that the newer entry lacks', () => {
    expect(getPhotoIds(mergeFields(buildDiary('ab'), buildDiary('b', { updatedAt: LATER })))).toBe('ba');
  });

  it('adds a photo of the older entry', () => {
    expect(getPhotoIds(mergeFields(buildDiary('a', { updatedAt: LATER }), buildDiary('ba')))).toBe('ab');
  });

  it("takes the newer entry's photo kind and keeps the phone's file", () => {
    const { photos } = mergeFields(
      buildDiary('a', {}, { fileName: 'phone.jpg' }),
      buildDiary('a', { updatedAt: LATER }, { kind: 'belly' }),
    );

    expect(photos).toMatchObject([{ kind: 'belly', fileName: 'phone.jpg' }]);
  });

  it('puts those beyond six into a new entry', () => {
    const merged = mergeFields(buildDiary('abcd'), buildDiary('efgh'));

    expect([getPhotoIds(merged), getPhotoIds(merged, 'overflow')]).toEqual(['abcdef', 'gh']);
  });

  it('gives the overflow entry the same date and no text', () => {
    const merged = mergeFields(buildDiary('abcd'), buildDiary('efgh'));

    expect(merged.entries[1]).toMatchObject({ id: 'overflow', date: '2025-06-23', body: '' });
  });

  const photoIds = fc.shuffledSubarray([...'abcdefghij'], { maxLength: 6 });
  const diaryPairs = fc.tuple(photoIds, photoIds, fc.boolean()).map(([localIds, incomingIds, isNewer]) => ({
    local: buildDiary(localIds),
    incoming: {
      pregnancies: [buildPregnancy()],
      ...buildDiary(incomingIds, isNewer ? { updatedAt: LATER } : {}),
    },
  }));
  const listSortedIds = (photos) => photos.map(({ id }) => id).sort();

  it('keeps each photo once', () => {
    const property = fc.property(diaryPairs, ({ local, incoming }) => {
      expect(listSortedIds(mergeFields(local, incoming).photos)).toEqual([
        ...new Set(listSortedIds([...local.photos, ...incoming.photos])),
      ]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('changes nothing in a second merge', () => {
    const property = fc.property(diaryPairs, ({ local, incoming }) => {
      const merged = mergeFields(local, incoming);
      expect(mergeFields(merged, incoming)).toEqual(merged);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('drafts', () => {
  it('leaves out one that was saved since', () => {
    expect(
      mergeFields({ entries: [{ ...entry, updatedAt: LATER }] }, { drafts: [buildDraft({ id: entry.id })] })
        .drafts,
    ).toEqual([]);
  });

  it('keeps the newer text and the photos of both copies', () => {
    const buildCopy = (photoId, fields) => ({
      drafts: [buildDraft({ id: 'draft', photos: [{ id: photoId }], ...fields })],
    });

    const { drafts } = mergeFields(buildCopy('a'), buildCopy('b', { body: 'Newer', updatedAt: LATER }));

    expect(parseDraftContent(drafts[0])).toMatchObject({ body: 'Newer', photos: [{ id: 'a' }, { id: 'b' }] });
  });
});
