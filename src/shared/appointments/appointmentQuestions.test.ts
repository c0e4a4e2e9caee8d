import { buildAppointment } from '@/tests/support/builders';
import { buildQuestionFields, findQuestionOffer, listQuestions } from './appointmentQuestions';
import { APPOINTMENT_TYPE } from './appointmentRecord';

const version1Fields = { note: ' Cramps?\r\n\nFlying? 👶\n', askedQuestions: null };

it('reads each line of a version 1 note as an unasked question', () => {
  expect(listQuestions(version1Fields)).toEqual([
    { text: 'Cramps?', isAsked: false },
    { text: 'Flying? 👶', isAsked: false },
  ]);
});

it('keeps the exact note when a question is checked', () => {
  const questions = [
    { text: 'Cramps?', isAsked: true },
    { text: 'Flying? 👶', isAsked: false },
  ];

  expect(buildQuestionFields(questions, version1Fields)).toEqual({
    ...version1Fields,
    askedQuestions: 'Cramps?',
  });
});

it('stores pasted lines as separate questions, and no blank one', () => {
  const questions = [
    { text: 'Cramps?\nFlying?', isAsked: false },
    { text: ' ', isAsked: true },
  ];

  expect(buildQuestionFields(questions)).toEqual({ note: 'Cramps?\nFlying?', askedQuestions: null });
});

describe('merge', () => {
  const local = buildAppointment({ note: 'Cramps?', askedQuestions: 'Cramps?', location: 'Room 2' });
  const updatedAt = '2025-06-02T08:00:00.000Z';

  it('keeps the location and the checks that a newer version 1 row lacks', () => {
    const { location, askedQuestions, ...version1Row } = local;
    const incoming = APPOINTMENT_TYPE.schema.parse({ ...version1Row, note: 'Cramps?\nFlying?', updatedAt });

    expect(APPOINTMENT_TYPE.mergeRows(local, incoming)).toMatchObject({
      note: 'Cramps?\nFlying?',
      askedQuestions: 'Cramps?',
      location: 'Room 2',
    });
  });

  it('does not check a question again that a newer row unchecked', () => {
    const incoming = {
      ...local,
      ...buildQuestionFields([{ text: 'Cramps?', isAsked: false }], local),
      updatedAt,
    };

    expect(listQuestions(APPOINTMENT_TYPE.mergeRows(local, incoming))).toEqual([
      { text: 'Cramps?', isAsked: false },
    ]);
  });
});

describe('findQuestionOffer', () => {
  const today = '2025-06-25';
  const visit = buildAppointment({ date: '2025-06-20', note: 'A\nB\nC', askedQuestions: 'B' });

  it('offers the unasked questions of the last visit that had any', () => {
    const appointments = [
      buildAppointment({ date: '2025-05-01', note: 'Old' }),
      visit,
      buildAppointment({ date: today }),
    ];

    expect(findQuestionOffer(appointments, '2025-07-09', today)).toEqual({
      date: '2025-06-20',
      texts: ['A', 'C'],
    });
  });

  it('omits a question that a later appointment holds', () => {
    const appointments = [visit, buildAppointment({ date: '2025-07-04', note: 'A\nD' })];

    expect(findQuestionOffer(appointments, '2025-07-09', today).texts).toEqual(['C']);
  });

  it('offers nothing to a past visit', () => {
    expect(findQuestionOffer([visit], '2025-06-24', today)).toBeNull();
  });
});
