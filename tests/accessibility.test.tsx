import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { EMPTY_RECORD_SET } from '@/src/shared/domain/recordSet';
import { buildAppointment, buildRecordSet } from './support/builders';
import { openTab, pressButton, renderApp, typeText } from './support/renderApp';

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

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Choose a date first.');
});
