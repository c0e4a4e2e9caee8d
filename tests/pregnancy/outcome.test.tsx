import { screen } from '@testing-library/react-native';
import { openSettingsRow } from '@/tests/support/backupFlows';
import { buildDiaryEntry, buildPregnancy, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { openTab, pressButton, readStoredRecords, renderApp } from '@/tests/support/renderApp';

const BORN = { outcome: 'birth', endDate: '2025-10-03' };
const ENDED = { outcome: 'ended', endDate: '2025-06-20' };

function renderOutcome(outcomeFields, today) {
  return renderApp({ today, records: buildRecordSet({ pregnancy: buildPregnancy(outcomeFields) }) });
}

describe('a loss', () => {
  const ASSUMING_WORDS = /baby|mother|congratulations|to go|due|trimester|size|window/i;

  it('keeps every record', async () => {
    const records = buildRecordSet({ entries: [buildDiaryEntry()], weights: [buildWeightRecord()] });
    const services = await renderApp({ records });

    await pressButton('Settings');
    await pressButton(/^End this pregnancy/);
    await pressButton('Stop counting');

    await screen.findByRole('heading', { name: 'Take your time' });
    expect(await readStoredRecords(services)).toMatchObject({
      pregnancies: [{ outcome: 'ended', endDate: '2025-06-25' }],
      entries: records.entries,
      weights: records.weights,
    });
  });

  it.each(['Today', 'Calendar'])('leaves no word on %s that assumes a baby', async (tabName) => {
    await renderOutcome(ENDED, '2025-06-25');

    await openTab(tabName);

    expect(screen.queryAllByText(ASSUMING_WORDS)).toEqual([]);
  });

  it('leaves no word on the clinic view that assumes a baby', async () => {
    await renderOutcome(ENDED, '2025-06-25');

    await pressButton('Clinic visit');

    expect(screen.queryAllByText(ASSUMING_WORDS)).toEqual([]);
  });
});

it.each([BORN, ENDED])('counts again after the outcome $outcome is undone', async (outcomeFields) => {
  await renderOutcome(outcomeFields, '2025-10-06');

  await pressButton('Settings');
  await pressButton(/^Undo and count again/);
  await pressButton('Count again');
  await pressButton('Back');

  expect(await screen.findByText('4 days to go')).toBeOnTheScreen();
});

it('says before an undo that the count will resume', async () => {
  await renderOutcome(ENDED, '2025-06-25');

  await openSettingsRow(/^Undo and count again/);

  expect(screen.getByText(/^The count toward this due date will resume/)).toBeOnTheScreen();
});
