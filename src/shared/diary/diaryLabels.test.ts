import { formatDateGap, formatDiaryTitle } from './diaryLabels';

it.each([
  [{ title: 'Kicks', excerpt: 'Text' }, 'Kicks'],
  [{ title: ' ', excerpt: 'A short note' }, 'A short note'],
  [{ excerpt: 'One two three four five six seven' }, 'One two three four five six…'],
  [{ excerpt: '👶'.repeat(60) }, `${'👶'.repeat(48)}…`],
  [{ photos: [{ kind: 'ultrasound' }, { kind: 'other' }] }, 'At the ultrasound'],
  [{ photos: [{ kind: 'belly' }] }, 'My belly'],
  [{ photos: [{ kind: 'belly' }, { kind: 'ultrasound' }] }, 'Ultrasound and belly'],
  [{ photos: [{ kind: 'other' }] }, 'A moment to keep'],
  [{ id: 'pregnancy:birth', excerpt: 'It began at night' }, 'The birth'],
  [{ id: 'pregnancy:birth', title: 'Hello' }, 'Hello'],
  [{}, 'Untitled'],
])('titles %j as %s', (fields, expectedTitle) => {
  expect(formatDiaryTitle({ id: 'entry', title: '', excerpt: '', photos: [], ...fields })).toBe(
    expectedTitle,
  );
});

it.each([
  ['2025-06-01', 'The same day'],
  ['2025-05-31', '1 day apart'],
  ['2025-06-08', '1 week apart'],
  ['2025-06-11', '10 days apart'],
  ['2025-06-21', 'About 3 weeks apart'],
])('describes the gap from 2025-06-01 to %s as "%s"', (date, expectedText) => {
  expect(formatDateGap('2025-06-01', date)).toBe(expectedText);
});
