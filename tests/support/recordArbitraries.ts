import * as fc from 'fast-check';
import {
  buildAppointment,
  buildBaby,
  buildDiaryEntry,
  buildDiaryPhoto,
  buildDraft,
  buildPregnancy,
  buildWeightRecord,
} from './builders';
import { buildRecordSet } from './buildRecordSet';
import { buildToolRecords } from './buildToolRecords';

const updatedAt = fc.constantFrom('2025-06-01T08:00:00.000Z', '2025-06-02T08:00:00.000Z');
const createOptional = (value) => fc.constantFrom(null, value);

/** Rows whose ids come from a small pool, so that two samples overlap. */
function createRowsArbitrary(idPrefix, fields, buildRow) {
  const row = fc.record({ index: fc.nat(3), updatedAt, ...fields });
  return fc
    .uniqueArray(row, { selector: ({ index }) => index })
    .map((rows) => rows.map(({ index, ...values }) => buildRow({ id: `${idPrefix}-${index}`, ...values })));
}

/** The records of one pregnancy. Every id and every title starts with `name`. */
export function createPregnancyRecordsArbitrary(name, dueDate) {
  const owner = { pregnancyId: fc.constant(name), date: fc.constantFrom('2025-03-01', '2025-06-23') };
  const titled = { ...owner, title: fc.constant(name) };
  return fc
    .record({
      pregnancy: fc
        .record({
          updatedAt,
          lmpDate: createOptional('2025-01-03'),
          prePregnancyWeightKg: createOptional(59),
          activeBabies: createOptional('both'),
          endDate: createOptional('2025-06-24'),
        })
        .map((fields) =>
          buildPregnancy({ id: name, dueDate, ...fields, outcome: fields.endDate && 'birth' }),
        ),
      babies: fc.array(
        fc
          .record({ updatedAt, name: createOptional(name), birthWeightGrams: createOptional(3000) })
          .map((fields) => buildBaby({ pregnancyId: name, ...fields })),
        { maxLength: 1 },
      ),
      entries: createRowsArbitrary(`${name}-entry`, titled, buildDiaryEntry),
      drafts: createRowsArbitrary(`${name}-draft`, titled, buildDraft),
      weights: createRowsArbitrary(
        `${name}-weight`,
        { ...owner, subject: fc.constantFrom('mother', 'baby') },
        buildWeightRecord,
      ),
      appointments: createRowsArbitrary(
        `${name}-appointment`,
        { ...titled, time: createOptional('10:30') },
        buildAppointment,
      ),
      toolRecords: fc.oneof(
        fc.constant({}),
        updatedAt.map((timestamp) => buildToolRecords(name, timestamp)),
      ),
      kinds: fc.subarray(['ultrasound', 'belly', 'other']),
    })
    .map(({ kinds, toolRecords, ...records }) => {
      const photos = records.entries.flatMap(({ id: entryId }) =>
        kinds.map((kind, order) =>
          buildDiaryPhoto({
            id: `${entryId}-${kind}`,
            fileName: `${entryId}-${kind}.jpg`,
            entryId,
            kind,
            order,
          }),
        ),
      );
      return buildRecordSet({ ...records, ...toolRecords, photos });
    });
}
