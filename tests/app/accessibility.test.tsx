import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import { buildAppointment } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { pickValue, openTab, pressButton, renderApp, typeText } from '@/tests/support/renderApp';

async function openAppointment() {
  await renderApp({ records: buildRecordSet({ appointments: [buildAppointment()] }) });
  await pressButton(/^Midwife/);
}

async function openDiscardDialog() {
  await openAppointment();
  await typeText('Title', 'Scan');
  await pressButton('Close');
}

function getButtonNames() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

it('keeps a screen reader inside an open sheet', async () => {
  await renderApp();
  await openTab('Calendar');

  await pressButton(/^Wed, Jun 25/);

  expect(getButtonNames()).toEqual(['Close', 'Add diary', 'Add weight', 'Add appointment']);
});

it('keeps a screen reader inside an open dialog', async () => {
  await openDiscardDialog();

  expect(getButtonNames()).toEqual(['Discard', 'Keep editing']);
});

it('closes only the dialog on the back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDiscardDialog();

  act(() => void addListener.mock.lastCall[1]());

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Scan');
});

it('announces a toast', async () => {
  await openAppointment();

  await pressButton('Delete appointment');

  await screen.findByText('Appointment deleted');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Appointment deleted');
});

it('announces a field error', async () => {
  await renderApp({ records: EMPTY_RECORD_SET });

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'For your due date, choose a date between May 26, 2025 and Apr 21, 2026.',
  );
});

it('confines VoiceOver to a dialog', async () => {
  await openDiscardDialog();

  expect(screen.getByLabelText('Discard your changes?')).toHaveProp('accessibilityViewIsModal', true);
});

it('announces the week that a new due date gives', async () => {
  await renderApp({ records: EMPTY_RECORD_SET });

  await pickValue(/^Due date/, '2025-10-10');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Today you are 24w5d · month 7',
  );
});
