import { buildAppointment, buildDiaryEntry, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createTestStorage } from '@/tests/support/testStorage';
import { selectIsBackupOverdue } from './backupRepository';

const DAYS_AGO_30 = '2025-05-26T00:30:00.000Z';
const DAYS_AGO_31 = '2025-05-25T23:30:00.000Z';
const buildDiary = (createdAt) => ({ entries: [buildDiaryEntry({ createdAt })] });

it.each([
  ['no backup and no records', null, {}, false],
  ['no backup and an entry from 30 days ago', null, buildDiary(DAYS_AGO_30), false],
  ['no backup and an entry from 31 days ago', null, buildDiary(DAYS_AGO_31), true],
  ['no backup and an old weight', null, { weights: [buildWeightRecord({ createdAt: DAYS_AGO_31 })] }, true],
  [
    'no backup and an old appointment',
    null,
    { appointments: [buildAppointment({ createdAt: DAYS_AGO_31 })] },
    true,
  ],
  ['a backup from 30 days ago', DAYS_AGO_30, buildDiary(DAYS_AGO_31), false],
  ['a backup from 31 days ago', DAYS_AGO_31, buildDiary(DAYS_AGO_30), true],
  ['an old backup and no records', DAYS_AGO_31, {}, false],
])('decides whether a backup is overdue with %s', async (_, lastBackupAt, fields, expectedResult) => {
  const { storage } = await createTestStorage(buildRecordSet(fields));

  const isOverdue = await storage.runOperation((database) =>
    selectIsBackupOverdue(database, lastBackupAt, { today: '2025-06-25', timeZone: 'UTC' }),
  );

  expect(isOverdue).toBe(expectedResult);
});
