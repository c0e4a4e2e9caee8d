import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import { buildAppointment, buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildClinicSummary } from './buildClinicSummary';
import { getSummaryPageFormat, renderSummaryHtml } from './summaryHtml';

function buildSummary(records, contextFields = {}) {
  return buildClinicSummary(
    { readings: [], motherWeights: [], babyWeights: [], appointments: [], ...records },
    {
      pregnancy: buildPregnancy(),
      weightUnit: 'kg',
      uses24HourClock: true,
      getBabyLabel: () => 'Pip',
      ...contextFields,
    },
    '2025-06-25',
  );
}

/** One date for each of the last `dayCount` days, earliest first. */
function listRecentDates(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays('2025-06-25', index + 1 - dayCount));
}

it('names the highest reading when it is too old for the list', () => {
  const readings = listRecentDates(30).map((date, index) =>
    buildBloodPressure({ date, systolic: index === 0 ? 162 : 120 }),
  );

  expect(buildSummary({ readings }).bloodPressure.caption).toBe(
    'In mmHg · Highest 162/78 on May 27 · 8 of 30 shown',
  );
});

it('lists daily weights a week apart', () => {
  const motherWeights = listRecentDates(20).map((date) => buildWeightRecord({ date }));

  expect(buildSummary({ motherWeights }).motherWeights.rows.map(({ date }) => date)).toEqual([
    'Jun 25',
    'Jun 18',
    'Jun 11',
  ]);
});

it('leaves out a weight dated in the future', () => {
  expect(
    buildSummary({ motherWeights: [buildWeightRecord({ date: '2025-07-01' })] }).motherWeights,
  ).toBeNull();
});

it('follows stones with kilograms', () => {
  const { motherWeights } = buildSummary(
    { motherWeights: [buildWeightRecord({ value: 66.68 })] },
    { weightUnit: 'st' },
  );

  expect(motherWeights.rows).toMatchObject([{ value: '10 st 7 lb', detail: '66.7 kg' }]);
});

it('lists the unasked questions of the next visit only', () => {
  const appointments = [
    buildAppointment({ date: '2025-06-01', note: 'Past?' }),
    buildAppointment({ date: '2025-06-25', note: 'Asked?\nOpen?', askedQuestions: 'Asked?' }),
    buildAppointment({ date: '2025-07-20', note: 'Later?' }),
  ];

  expect(buildSummary({ appointments }).questions.texts).toEqual(['Open?']);
});

it('counts the questions that do not fit', () => {
  const appointments = [buildAppointment({ note: 'Why?\n'.repeat(50) })];

  expect(buildSummary({ appointments }).questions.caption).toBe('For Fri, Jul 4 · 14 more did not fit');
});

it('ends a shortened note with an ellipsis', () => {
  const readings = [buildBloodPressure({ note: '頭'.repeat(200) })];

  expect(buildSummary({ readings }).bloodPressure.rows[0].detail).toBe(`${'頭'.repeat(18)}…`);
});

it('keeps markup in a question as text', () => {
  const html = renderSummaryHtml(
    buildSummary({ appointments: [buildAppointment({ note: '<img src=x> & 👶' })] }),
  );

  expect(html).toContain('&lt;img src=x&gt; &amp; 👶');
});

it.each([
  ['US', 792],
  ['JP', 842],
  [null, 842],
])('uses a page for the region %s that is %d points high', (regionCode, expected) => {
  expect(getSummaryPageFormat(regionCode).height).toBe(expected);
});
