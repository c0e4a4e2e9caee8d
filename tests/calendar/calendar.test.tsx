import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { getCenteredDate, renderCalendar, scrollCalendarTo } from '@/tests/support/calendar';
import {
  openTab,
  pickValue,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
} from '@/tests/support/renderApp';

it('6 weeks before due centers Fri 2025-08-29, 34w0d, month 9', async () => {
  await renderCalendar();

  await pressButton('From due');
  await pressButton('More weeks');
  await pressButton('More weeks');

  expect(screen.getByText('6 weeks before your due date')).toBeOnTheScreen();
  expect(screen.getByText('Fri, Aug 29, 2025')).toBeOnTheScreen();
  expect(getCenteredDate()).toBe('2025-08-29');
  expect(
    await screen.findByRole('button', { name: 'Fri, Aug 29, 34 weeks 0 days, month 9' }),
  ).toBeOnTheScreen();
});

it('month 8 starts on 2025-07-18 at 28w0d', async () => {
  await renderCalendar();

  await pressButton('Month');
  await pressControl('radio', 'Month 8');

  expect(screen.getByText('Fri, Jul 18, 2025')).toBeOnTheScreen();
  expect(screen.getByText('28w0d · month 8')).toBeOnTheScreen();
  expect(getCenteredDate()).toBe('2025-07-18');
});

it('jumps to the start of a week', async () => {
  await renderCalendar();

  await pressButton('Week');
  await pressButton('More weeks');

  expect(getCenteredDate()).toBe('2025-06-27');
});

it.each(['2025-01-03', '2025-10-30'])('centers the boundary row %s', async (date) => {
  await renderCalendar();

  await pickValue('Date', date);

  expect(getCenteredDate()).toBe(date);
});

it('answers a jump outside the list', async () => {
  await renderCalendar();

  await pressButton('From due');
  await pressControl('radio', 'after');
  for (let weekCount = 4; weekCount < 8; weekCount += 1) await pressButton('More weeks');

  expect(screen.getByText('Fri, Dec 5, 2025')).toBeOnTheScreen();
  expect(screen.getByText('This date is outside the calendar.')).toBeOnTheScreen();
});

it('announces the answer', async () => {
  await renderCalendar();

  await pressButton('Month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Month 7 begins · Fri, Jun 20, 2025 · 24w0d · month 7',
  );
});

it('repeats a held stepper until its limit', async () => {
  await renderCalendar();
  await pressButton('From due');

  fireEvent(screen.getByRole('button', { name: 'Fewer weeks' }), 'longPress');

  expect(await screen.findByText('Your due date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fewer weeks' })).toBeDisabled();
});

it('opens at today without an anchor', async () => {
  await renderCalendar();

  expect(getCenteredDate()).toBe('2025-06-25');
});

it('opens after a restart where the user left it', async () => {
  const services = await renderCalendar();
  scrollCalendarTo(0);
  await waitFor(async () =>
    expect((await readStoredRecords(services)).settings.calendarScrollAnchor).toBe('2025-01-03'),
  );

  await restartApp(services);
  await openTab('Calendar');

  expect(getCenteredDate()).toBe('2025-01-03');
});

it.each([
  ['of an earlier day', { calendarScrollAnchor: '2025-02-01', calendarScrolledOn: '2025-06-24' }],
  ['of version 1', { calendarScrollAnchor: '2025-02-01' }],
  ['in another pregnancy', { calendarScrollAnchor: '2023-02-01', calendarScrolledOn: '2025-06-25' }],
])('opens at today with an anchor %s', async (_description, settings) => {
  await renderCalendar({ records: buildRecordSet({ settings }) });

  expect(getCenteredDate()).toBe('2025-06-25');
});

describe('with an anchor far from today', () => {
  const records = buildRecordSet({
    settings: { calendarScrollAnchor: '2025-02-01', calendarScrolledOn: '2025-06-25' },
  });

  it('returns to today in one tap', async () => {
    await renderCalendar({ records });

    await pressButton('Go to today');

    expect(getCenteredDate()).toBe('2025-06-25');
  });

  it.each([
    ['2025-06-25', '2025-06-25'],
    ['2024-12-28', '2025-01-03'],
    ['2025-11-15', '2025-10-30'],
  ])('follows the link on Today from %s to the row %s', async (today, expected) => {
    await renderApp({ today, records });

    await pressButton('See today in the calendar');

    expect(getCenteredDate()).toBe(expected);
  });
});

it('labels the due date row', async () => {
  await renderCalendar({ today: '2025-10-09' });

  expect(
    screen.getByRole('button', { name: 'Fri, Oct 10, 40 weeks 0 days, month 10 / past due, Due date' }),
  ).toBeOnTheScreen();
});

it('explains the ten months', async () => {
  await renderCalendar({ today: '2025-06-20' });

  await pressButton('Weeks 24–27, How weeks are counted');

  expect(screen.getByRole('heading', { name: 'Ten months of four weeks' })).toBeOnTheScreen();
});
