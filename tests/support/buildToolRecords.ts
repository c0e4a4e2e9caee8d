import { RECORD_TYPES } from '@/src/shared/records/recordTypes';

const INSTANT = '2025-06-23T03:00:00.000Z';

const FIELDS_BY_KEY = {
  savedDates: { date: '2025-09-05', title: 'Last day at work' },
  bloodPressures: { date: '2025-06-23', time: '08:05', systolic: 124, diastolic: 78, note: '' },
  contractions: { startedAt: INSTANT, durationSeconds: 50 },
  waterBreaks: { occurredAt: INSTANT },
  movementSessions: { startedAt: INSTANT, movementCount: 10, durationSeconds: 1080 },
  bagItems: { category: 'labor', title: 'Glasses', isPacked: 1 },
  clinicContacts: { name: 'Maternity unit', phoneNumber: '(202) 555-0143' },
  bookDesigns: { title: 'Ten moons', dedication: 'For you' },
};

/** One row of each record type that `buildFullRecordSet` lacks. Every id starts with `pregnancyId`. */
export function buildToolRecords(pregnancyId, updatedAt = INSTANT) {
  return Object.fromEntries(
    Object.entries(FIELDS_BY_KEY).map(([key, fields]) => [
      key,
      [
        RECORD_TYPES[key].schema.parse({
          id: `${pregnancyId}:${key}`,
          pregnancyId,
          createdAt: INSTANT,
          updatedAt,
          ...fields,
        }),
      ],
    ]),
  );
}
