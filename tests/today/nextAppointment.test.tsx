import { screen } from '@testing-library/react-native';
import { findHeading } from '@/tests/support/backupFlows';
import { buildAppointment } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createSeededServices, launchApp, pressButton, resumeApp } from '@/tests/support/renderApp';

const appointments = [
  buildAppointment({ title: 'Blood test', date: '2025-06-25', time: '08:00' }),
  buildAppointment({ title: 'Scan', date: '2025-06-25', time: '15:00' }),
];

async function renderAtHour(hour) {
  const services = await createSeededServices({ records: buildRecordSet({ appointments }) });
  services.clock.setNow(new Date(2025, 5, 25, hour));
  await launchApp(services);
  return services;
}

it('says that another appointment follows that day', async () => {
  await renderAtHour(7);

  await screen.findByRole('button', { name: /^Blood test/ });
  expect(screen.getByText('1 more that day')).toBeOnTheScreen();
});

it('shows the 15:00 appointment an hour after the 8:00 one', async () => {
  const services = await renderAtHour(8);
  await screen.findByRole('button', { name: /^Blood test/ });

  services.clock.setNow(new Date(2025, 5, 25, 9));
  resumeApp();

  await screen.findByRole('button', { name: /^Scan/ });
  expect(screen.queryByText(/Blood test|more that day/)).toBeNull();
});

it('opens the list with one tap, also when none is upcoming', async () => {
  await renderAtHour(20);

  await pressButton('All appointments');

  expect(await findHeading('Appointments')).toBeOnTheScreen();
});
