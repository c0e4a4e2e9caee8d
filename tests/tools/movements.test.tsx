import { screen, waitFor } from '@testing-library/react-native';
import { buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pressButton, readStoredRecords, renderApp, restartApp } from '@/tests/support/renderApp';
import { buildMovementSession, freezeClock, openRoute, pressButtonAt } from '@/tests/support/tools';

async function openCounter(records = {}) {
  const services = await renderApp({ today: '2025-08-08', records: buildRecordSet(records) });
  await openRoute('Movements');
  return services;
}

function buildRunningSession(time, movementCount) {
  return {
    movementSessions: [
      buildMovementSession({ startedAt: `2025-08-08T${time}:00.000Z`, movementCount, durationSeconds: null }),
    ],
  };
}

it('says first that a change means calling, without a count', async () => {
  await openCounter();

  expect(
    await screen.findByText(
      'If your baby moves less than usual, or differently, call now. Do not wait for a count.',
    ),
  ).toBeOnTheScreen();
});

it('says that a count cannot tell twins apart', async () => {
  await openCounter({ pregnancy: buildPregnancy({ activeBabies: 'both' }) });

  expect(await screen.findByText(/A count cannot tell twins apart/)).toBeOnTheScreen();
});

it('keeps a running count across a kill', async () => {
  const services = await openCounter();
  await pressButtonAt(services, '2025-08-08T12:00:00', 'Start a count');
  await pressButtonAt(services, '2025-08-08T12:04:05', 'I felt one');
  await waitFor(async () =>
    expect((await readStoredRecords(services)).movementSessions[0].movementCount).toBe(1),
  );

  await restartApp(services);
  await openRoute('Movements');

  expect(await screen.findByText('1 in 5 minutes')).toBeOnTheScreen();
});

it('never calls ten a pass', async () => {
  await openCounter(buildRunningSession('11:40', 9));

  await pressButton('I felt one');

  expect(await screen.findByText(/^A count cannot tell you how things are.*call now/)).toBeOnTheScreen();
});

it('resumes the count when the tenth movement is undone', async () => {
  await openCounter(buildRunningSession('11:40', 9));
  await pressButton('I felt one');
  await screen.findByText(/^10 in/);

  await pressButton('Undo');

  await screen.findByText(/^9 in/);
  expect(screen.getByRole('button', { name: 'I felt one' })).toBeOnTheScreen();
});

it('says to call when two hours pass with fewer than ten', async () => {
  const services = await openCounter(buildRunningSession('11:00', 9));
  await screen.findByText(/^9 in/);

  freezeClock(services, '2025-08-08T13:00');

  expect(await screen.findByText(/^Fewer than ten movements in two hours.*Call now/)).toBeOnTheScreen();
});

it('says to call when a count is finished early', async () => {
  await openCounter(buildRunningSession('11:40', 4));

  await pressButton('Finish');

  expect(await screen.findByText(/^You stopped before ten.*call now/)).toBeOnTheScreen();
});

it('shows the time that a past count took', async () => {
  await openCounter({ movementSessions: [buildMovementSession()] });

  expect(await screen.findByText('18 min')).toBeOnTheScreen();
});

it('deletes a past count', async () => {
  await openCounter({ movementSessions: [buildMovementSession()] });

  await pressButton('All counts');
  await pressButton(/^Delete the count from Aug 7/);

  expect(await screen.findByText('No movements were counted.')).toBeOnTheScreen();
});
