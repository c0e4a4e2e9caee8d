import { buildPregnancy } from '@/tests/support/builders';
import { findLatestPhoto, findSameWeekPhoto, listComparablePregnancies } from './bellyPhotos';

const current = buildPregnancy();
const birth = buildPregnancy({ id: 'birth', dueDate: '2022-10-10', outcome: 'birth', endDate: '2022-10-03' });
const loss = buildPregnancy({ id: 'loss', dueDate: '2024-10-10', outcome: 'ended', endDate: '2024-04-01' });

describe('listComparablePregnancies', () => {
  const pregnancies = [birth, loss, current];

  it('leaves out a loss', () => {
    expect(listComparablePregnancies(pregnancies, current, [])).toEqual([birth]);
  });

  it('includes a loss whose photos are shown', () => {
    expect(listComparablePregnancies(pregnancies, current, ['loss'])).toEqual([loss, birth]);
  });

  it('leaves out later pregnancies', () => {
    expect(listComparablePregnancies(pregnancies, birth, ['loss'])).toEqual([]);
  });
});

describe('findSameWeekPhoto', () => {
  function findDateFor24w0d(...dates) {
    const photos = dates.map((date) => ({ date, pregnancy: birth }));
    return findSameWeekPhoto(photos, { date: '2025-06-20', pregnancy: current }).date;
  }

  it('prefers 24w6d to 23w6d for 24w0d', () => {
    expect(findDateFor24w0d('2022-06-19', '2022-06-26')).toBe('2022-06-26');
  });

  it('takes the nearest day without a photo in that week', () => {
    expect(findDateFor24w0d('2022-05-01', '2022-06-10', '2022-07-15')).toBe('2022-06-10');
  });
});

it('finds no latest photo after today', () => {
  const photos = [{ date: '2025-06-20' }, { date: '2025-06-26' }];

  expect(findLatestPhoto(photos, '2025-06-25')).toEqual({ date: '2025-06-20' });
});
