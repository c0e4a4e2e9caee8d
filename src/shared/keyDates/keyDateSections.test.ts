import { buildAppointment, buildPregnancy } from '@/tests/support/builders';
import { listKeyDates } from './keyDates';
import { buildKeyDateSections, dropEarlierDates } from './keyDateSections';

function buildSections(pregnancyFields, appointments = []) {
  const pregnancy = buildPregnancy(pregnancyFields);
  const keyDates = listKeyDates({
    pregnancy,
    today: '2025-06-25',
    region: 'other',
    appointments,
    savedDates: [],
  });
  return buildKeyDateSections(pregnancy, keyDates);
}

function listIds(sections) {
  return sections.map(({ keyDates }) => keyDates.map(({ id }) => id));
}

it('groups the dates by trimester', () => {
  expect(listIds(buildSections({}, [buildAppointment({ id: 'visit', date: '2025-07-17' })]))).toEqual([
    ['conception', 'nuchalScan'],
    ['anatomyScan', 'halfway', 'glucoseTest', 'today', 'visit'],
    ['flightLetter', 'groupBStrep', 'earlyTerm', 'fullTerm', 'dueDate', 'lateTerm', 'postTerm'],
  ]);
});

it('gives each trimester its dates', () => {
  expect(buildSections()).toMatchObject([
    { trimester: 1, firstDate: '2025-01-03', lastDate: '2025-04-10' },
    { trimester: 2, firstDate: '2025-04-11', lastDate: '2025-07-17' },
    { trimester: 3, firstDate: '2025-07-18', lastDate: null },
  ]);
});

it.each([
  ['2025-01-02', 'beforePregnancy'],
  ['2025-10-30', 'trimester'],
  ['2025-10-31', 'afterCalendar'],
])('puts an appointment on %s into a section of type %s', (date, expectedType) => {
  const sections = buildSections({}, [buildAppointment({ id: 'visit', date })]);

  expect(sections.find(({ keyDates }) => keyDates.some(({ id }) => id === 'visit')).type).toBe(expectedType);
});

it('ends the milestones at a birth', () => {
  expect(listIds(buildSections({ outcome: 'birth', endDate: '2025-09-15' })).slice(2)).toEqual([
    ['flightLetter', 'groupBStrep', 'birth'],
    ['dueDate'],
  ]);
});

it('holds only stored records after a loss', () => {
  expect(
    buildSections({ outcome: 'ended', endDate: '2025-06-24' }, [buildAppointment({ id: 'visit' })]),
  ).toMatchObject([{ type: 'allDates', keyDates: [{ id: 'visit' }] }]);
});

describe('dropEarlierDates', () => {
  it('keeps five dates before today', () => {
    const appointments = ['a', 'b', 'c', 'd'].map((id) => buildAppointment({ id, date: '2025-06-24' }));

    const [firstIds] = listIds(dropEarlierDates(buildSections({}, appointments)));

    expect(firstIds).toEqual(['glucoseTest', 'a', 'b', 'c', 'd', 'today']);
  });

  it('keeps every date after a birth', () => {
    const sections = buildSections({ outcome: 'birth', endDate: '2025-06-20' });

    expect(dropEarlierDates(sections)).toEqual(sections);
  });
});
