import { buildPregnancy } from '@/tests/support/builders';
import { listPlanningDates } from './planningDates';

it('lists halfway and the flight letter outside the UK and Japan', () => {
  expect(listPlanningDates(buildPregnancy(), 'other')).toEqual([
    { name: 'halfway', date: '2025-05-23' },
    { name: 'flightLetter', date: '2025-07-18' },
  ]);
});

it.each([
  ['2012-12-09', '2012-09-01', '2012-09-23'],
  ['2012-12-15', '2012-09-01', '2012-09-23'],
  ['2013-01-02', '2012-09-22', '2012-10-14'],
])('gives the due date %s the UK leave dates %s and %s', (dueDate, noticeDate, startDate) => {
  expect(listPlanningDates(buildPregnancy({ dueDate }), 'GB').slice(2)).toEqual([
    { name: 'ukLeaveNotice', date: noticeDate },
    { name: 'ukLeaveStart', date: startDate },
  ]);
});
