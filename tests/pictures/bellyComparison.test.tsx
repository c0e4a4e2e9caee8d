import { screen } from '@testing-library/react-native';
import { buildBaby, buildPregnancy } from '@/tests/support/builders';
import { assignPregnancyId, combineRecordSets } from '@/tests/support/buildRecordSet';
import { buildDiary, listAccessibleNames, renderDiary } from '@/tests/support/diary';
import { pressButton, pressControl } from '@/tests/support/renderApp';

function buildBellyDiary(...dates) {
  return buildDiary(...dates.map((date) => ({ date, kinds: ['belly'] })));
}

function buildEarlierRecords(id, pregnancyFields, ...dates) {
  const records = { ...buildBellyDiary(...dates), pregnancies: [buildPregnancy(pregnancyFields)] };
  return assignPregnancyId({ ...records, babies: [buildBaby({ name: 'Hana' })] }, id);
}

const current = buildBellyDiary('2025-03-28', '2025-05-23', '2025-06-20');
const birth = buildEarlierRecords(
  'birth',
  { dueDate: '2022-10-10', outcome: 'birth', endDate: '2022-10-03' },
  '2022-03-30',
  '2022-06-22',
  '2022-09-01',
);
const loss = buildEarlierRecords(
  'loss',
  { dueDate: '2024-10-10', outcome: 'ended', endDate: '2024-04-01' },
  '2024-03-28',
);

async function openComparison(records) {
  await renderDiary(records);
  await pressControl('radio', 'Belly');
  await pressButton('Compare');
  await screen.findByRole('img', { name: /^Left/ });
}

describe('with an earlier birth', () => {
  beforeEach(async () => {
    await openComparison(combineRecordSets(birth, current));
    await pressControl('radio', 'With Hana');
  });

  it('shows the same week of both pregnancies', () => {
    expect(listAccessibleNames('img', /^(Left|Right)/)).toEqual([
      'Left: 24 weeks 2 days, Wednesday, June 22',
      'Right: 24 weeks 0 days, Friday, June 20',
    ]);
  });

  it('follows the right photo to its week', async () => {
    await pressControl('radio', '12 weeks 0 days, Friday, March 28');

    expect(await screen.findByText('Week 12, both times')).toBeOnTheScreen();
  });

  it('says when the earlier pregnancy has no photo from that week', async () => {
    await pressControl('radio', '20 weeks 0 days, Friday, May 23');

    expect(await screen.findByText(/no photo from week 20/)).toBeOnTheScreen();
  });

  it('shares the pair that is shown', async () => {
    await pressButton('Share as a picture');

    expect(
      await screen.findByRole('img', { name: /^Week 24, both times, 24 weeks 2 days/ }),
    ).toBeOnTheScreen();
  });
});

describe('with an earlier loss', () => {
  const records = combineRecordSets(loss, current);

  it('offers no other pregnancy', async () => {
    await openComparison(records);

    expect(screen.queryByLabelText('Compare with')).toBeNull();
  });

  it('offers it unselected and without a name while its photos are shown', async () => {
    await openComparison({ ...records, settings: { revealedPregnancyIds: ['loss'] } });

    expect(screen.getByRole('radio', { name: 'In 2024' })).not.toBeChecked();
  });
});
