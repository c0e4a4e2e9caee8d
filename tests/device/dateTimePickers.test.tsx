import { screen } from '@testing-library/react-native';
import { SystemDatePicker, SystemTimePicker } from '@/src/device/systemPickers';
import {
  createSeededServices,
  launchApp,
  pressButton,
  readStoredRecords,
  typeText,
} from '@/tests/support/renderApp';
import { confirmNativePicker, setSystemTimeZone } from './support/mockNativePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

async function pickNativeValue(buttonName, value) {
  await pressButton(buttonName);
  confirmNativePicker(value);
}

it.each([
  // Hermes applies Istanbul's present offset to every date, as this fixed zone does.
  ['in Istanbul', 'Etc/GMT-3'],
  ['in Istanbul after a flight from Auckland', 'Pacific/Auckland'],
])('stores the picked date and time of an appointment %s', async (_, engineTimeZone) => {
  globalThis.setTimeZone(engineTimeZone);
  setSystemTimeZone('Europe/Istanbul');
  const services = await createSeededServices();
  await launchApp({ ...services, DatePicker: SystemDatePicker, TimePicker: SystemTimePicker });
  await pressButton(/^Add an appointment/);
  await typeText('Title', 'Glucose test');

  await pickNativeValue(/^Date/, '2025-07-04');
  await pickNativeValue(/^Time/, '10:30');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Today' });
  expect((await readStoredRecords(services)).appointments).toMatchObject([
    { date: '2025-07-04', time: '10:30' },
  ]);
});
