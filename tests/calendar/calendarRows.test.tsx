import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getLocalInstant } from '@/src/shared/dates/timeZone';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { openSettingsRow } from '@/tests/support/backupFlows';
import { buildAppointment } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { getCenteredDate, renderCalendar } from '@/tests/support/calendar';
import { openTab, pickValue, pressButton, resumeApp } from '@/tests/support/renderApp';

function findRow(name) {
  return within(screen.getByTestId('calendar-list')).findByRole('button', { name });
}

function listHighlightedRows() {
  return within(screen.getByTestId('calendar-list'))
    .getAllByRole('button')
    .filter(({ props }) => StyleSheet.flatten(props.style).backgroundColor === LIGHT_PALETTE.highlightTint)
    .map(({ props }) => props.accessibilityLabel);
}

function passMidnight({ clock }) {
  clock.setNow(getLocalInstant('2025-06-26', '00:01', clock.getTimeZone()));
  resumeApp();
}

it('shades a weekend', async () => {
  await renderCalendar();

  expect(await findRow(/^Sat, Jun 28/)).toHaveStyle({ backgroundColor: LIGHT_PALETTE.background });
  expect(await findRow(/^Fri, Jun 27/)).toHaveStyle({ backgroundColor: LIGHT_PALETTE.surface });
});

it('draws a rule above the start of a week', async () => {
  await renderCalendar();

  expect(await findRow(/^Fri, Jun 27/)).toHaveStyle({ borderColor: LIGHT_PALETTE.outline });
  expect(await findRow(/^Thu, Jun 26/)).not.toHaveStyle({ borderColor: LIGHT_PALETTE.outline });
});

it('draws a test window through its last day', async () => {
  await renderCalendar({ today: '2025-07-23' });

  expect(
    within(await findRow(/^Thu, Jul 24, .*Glucose test window/)).getByTestId('test-window-bar'),
  ).toBeOnTheScreen();
  expect(within(await findRow(/^Fri, Jul 25/)).queryByTestId('test-window-bar')).toBeNull();
});

it('shows both appointments of a day', async () => {
  const appointments = [
    buildAppointment({ date: '2025-06-26', time: '08:00', title: 'Scan' }),
    buildAppointment({ date: '2025-06-26', time: '15:00' }),
  ];

  await renderCalendar({ records: buildRecordSet({ appointments }) });

  expect(await findRow(/^Thu, Jun 26, .*Scan/)).toHaveTextContent(/Scan, 8:00.AM.*Midwife, 3:00.PM/);
});

it('moves the highlight with the result after a due date change', async () => {
  await renderCalendar();
  await pressButton('Week');
  await openTab('Today');
  await openSettingsRow(/^Due date/);
  await pickValue(/^Due date/, '2025-10-12');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Settings' });
  await pressButton('Back');

  await openTab('Calendar');

  expect(screen.getByText('Sun, Jun 22, 2025')).toBeOnTheScreen();
  expect(listHighlightedRows()).toEqual(['Sun, Jun 22, 24 weeks 0 days, month 7, Glucose test window']);
});

it('leaves no highlight on yesterday after midnight', async () => {
  const services = await renderCalendar();
  await pressButton('Go to today');

  passMidnight(services);

  await findRow(/^Thu, Jun 26, .*Today/);
  expect(listHighlightedRows()).toEqual([]);
});

it('returns from an open jump to today on a later day', async () => {
  const services = await renderCalendar();
  await pressButton('From due');

  passMidnight(services);

  expect(getCenteredDate()).toBe('2025-06-26');
});

it('closes a Date result and stays on its row', async () => {
  await renderCalendar();
  await pickValue('Date', '2025-06-27');

  await pressButton('Close the result');

  expect(screen.queryByText('Fri, Jun 27, 2025')).toBeNull();
  expect(listHighlightedRows()).toEqual([]);
  expect(getCenteredDate()).toBe('2025-06-27');
});
