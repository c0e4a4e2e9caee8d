import { buildBaby, buildPregnancy, buildWeightRecord, PREGNANCY_ID } from '@/tests/support/builders';
import { assignPregnancyId, buildRecordSet } from '@/tests/support/buildRecordSet';
import { matchPregnancies } from './matchPregnancies';
import { mergeRecords } from './mergeRecords';

const LATER = '2025-07-01T00:00:00.000Z';
const BIRTH = { outcome: 'birth', endDate: '2025-10-03' };

function buildSides(localFields, incomingFields) {
  return [
    buildRecordSet({ pregnancy: buildPregnancy(localFields) }),
    buildRecordSet({ pregnancy: buildPregnancy(incomingFields) }),
  ];
}

function mergeSides([local, incoming], answers = {}) {
  return mergeRecords(local, incoming, { answers, now: LATER, createId: () => 'overflow' });
}

it.each([
  ['one id and another due date', { dueDate: '2025-12-01' }, [], true],
  ['another id and the same due date', { id: 'b' }, [], true],
  ['another id, 28 days apart', { id: 'b', dueDate: '2025-11-07' }, ['isSame', 'datingSide'], true],
  ['another id, 29 days apart', { id: 'b', dueDate: '2025-11-08' }, ['isSame'], false],
  ['one id and another outcome', BIRTH, ['outcomeSide'], true],
])('with %s asks only what it must', (_, incomingFields, questions, isSame) => {
  expect(matchPregnancies(...buildSides({}, incomingFields), {})).toMatchObject([
    { questions, answers: { isSame } },
  ]);
});

it('preselects the due date that was updated last', () => {
  const { pregnancies } = mergeSides(buildSides({}, { id: 'b', dueDate: '2025-10-14', updatedAt: LATER }));

  expect(pregnancies).toMatchObject([{ id: PREGNANCY_ID, dueDate: '2025-10-14' }]);
});

it.each([
  ['local', [BIRTH, { updatedAt: LATER }]],
  ['incoming', [{ updatedAt: LATER }, BIRTH]],
])('keeps a birth that only the older, %s copy has', (_, fields) => {
  expect(mergeSides(buildSides(...fields)).pregnancies).toMatchObject([BIRTH]);
});

it('undoes an outcome only when the user says so', () => {
  const answers = { [PREGNANCY_ID]: { outcomeSide: 'incoming' } };

  expect(mergeSides(buildSides(BIRTH, {}), answers).pregnancies).toMatchObject([
    { outcome: null, endDate: null },
  ]);
});

it('keeps a last period when the due dates match', () => {
  expect(mergeSides(buildSides({}, { id: 'b', lmpDate: '2025-01-03' })).pregnancies).toMatchObject([
    { lmpDate: '2025-01-03' },
  ]);
});

it('merges the babies of two copies with different ids', () => {
  const local = buildRecordSet({ babies: [buildBaby({ name: 'Hana' })] });
  const incoming = assignPregnancyId(buildRecordSet({ babies: [buildBaby({ birthLengthCm: 50 })] }), 'b');

  expect(mergeSides([local, incoming]).babies).toEqual([buildBaby({ name: 'Hana', birthLengthCm: 50 })]);
});

it('remembers that two distant copies are one', () => {
  const pregnancy = buildPregnancy({ dueDate: '2025-12-01' });
  const incoming = assignPregnancyId(buildRecordSet({ pregnancy, weights: [buildWeightRecord()] }), 'b');
  const merged = mergeSides([buildRecordSet(), incoming], { b: { isSame: true } });

  expect(mergeSides([merged, incoming])).toEqual(merged);
});
