import { act, screen, waitFor } from '@testing-library/react-native';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { buildAppointment, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  createSeededServices,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  resumeApp,
  typeText,
} from '@/tests/support/renderApp';
import { openRoute } from '@/tests/support/tools';

const ALL_TYPES = ['appointment', 'newWeek', 'backup'];

function createServices(enabledReminders, overrides = {}) {
  const appointments = [buildAppointment({ title: 'Growth scan', time: '10:30' })];
  return createSeededServices({
    records: buildRecordSet({ appointments, settings: { enabledReminders }, ...overrides }),
  });
}

async function launchWithReminders(enabledReminders) {
  const services = await createServices(enabledReminders);
  services.notifications.permission = 'granted';
  await launchApp(services);
  await waitFor(() => expect(services.notifications.scheduled).not.toEqual([]));
  return services;
}

function waitForSchedule({ notifications }, expectedTimes) {
  return waitFor(() =>
    expect(notifications.scheduled.map(({ deliverAt }) => deliverAt.toISOString().slice(0, 16))).toEqual(
      expectedTimes,
    ),
  );
}

async function saveNewAppointment() {
  await openRoute('AppointmentEditor', { date: '2025-07-04' });
  await pressButton('Save');
}

it('asks for no permission until a reminder is turned on', async () => {
  const { notifications } = await renderApp();

  await openRoute('Reminders');

  await screen.findByRole('checkbox', { name: /^Appointments/, checked: false });
  expect(notifications.permission).toBe('undetermined');
});

it('schedules a type when it is turned on', async () => {
  const services = await renderApp();
  await openRoute('Reminders');

  await pressControl('checkbox', /^Each new week/);

  await waitForSchedule(services, ['2025-06-27T09:00', '2025-07-04T09:00']);
});

it('offers reminders with the first appointment', async () => {
  const services = await renderApp();
  await saveNewAppointment();

  await pressButton('Remind me');

  await waitForSchedule(services, ['2025-07-03T19:00']);
});

it('offers them only once', async () => {
  await renderApp({ records: buildRecordSet({ settings: { enabledReminders: [] } }) });

  await saveNewAppointment();

  await screen.findByRole('heading', { name: 'Today' });
  expect(screen.queryByText('Remind me')).toBeNull();
});

describe('with the permission denied', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    services.notifications.permission = 'denied';
    await openRoute('Reminders');
    await pressControl('checkbox', /^Backup/);
  });

  it('links to the system settings', async () => {
    const openSettings = jest.spyOn(services.systemSettings, 'openSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('schedules on the return from granting it', async () => {
    await screen.findByText('Reminders can’t appear yet');
    services.notifications.permission = 'granted';

    resumeApp();

    await waitForSchedule(services, ['2025-07-02T19:00']);
  });
});

it('says nothing of a pregnancy or an appointment’s title', async () => {
  const { notifications } = await launchWithReminders(ALL_TYPES);

  const texts = notifications.scheduled.map(({ title, body }) => `${title} ${body}`);

  expect(texts).toHaveLength(5);
  expect(texts.join()).not.toMatch(/pregnan|baby|belly|scan|week \d|\d+w\dd/i);
});

it('moves the two weeks on when the app is resumed', async () => {
  const services = await launchWithReminders(['newWeek']);

  services.clock.setNow(new Date('2025-07-05T12:00Z'));
  resumeApp();

  await waitForSchedule(services, ['2025-07-11T09:00', '2025-07-18T09:00']);
});

it('cancels the weekly reminders at a loss', async () => {
  const services = await launchWithReminders(['newWeek']);

  await openRoute('Loss');
  await pressButton('Stop counting');

  await waitForSchedule(services, []);
});

it('cancels everything at Delete all', async () => {
  const services = await launchWithReminders(ALL_TYPES);

  await openRoute('DeleteAll');
  await typeText(/DELETE/, 'DELETE');
  await pressButton('Delete everything');

  await waitForSchedule(services, []);
});

it.each([
  ['appointment:0', 'Appointments'],
  ['backup:0', 'Full backup'],
  ['newWeek:0', /^Week 24/],
])('opens the screen of a tap on %s', async (id, heading) => {
  const { notifications } = await renderApp();

  act(() => notifications.simulateTap(id));

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('opens the screen of the tap that launched the app', async () => {
  const services = await createServices(ALL_TYPES);
  services.notifications.simulateTap('appointment:0');

  await launchApp(services);

  expect(await screen.findByRole('heading', { name: 'Appointments' })).toBeOnTheScreen();
});

it('returns to the current pregnancy for a tap', async () => {
  const pregnancies = [buildPregnancy({ id: 'earlier', dueDate: '2023-01-10' }), buildPregnancy()];
  const services = await createServices(ALL_TYPES, { pregnancies });
  await launchApp(services);
  await act(async () => openPregnancy('earlier'));

  act(() => services.notifications.simulateTap('appointment:0'));

  await screen.findByRole('heading', { name: 'Appointments' });
  expect(await screen.findByText(/^Growth scan/)).toBeOnTheScreen();
});
