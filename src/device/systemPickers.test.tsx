import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { ThemeContext } from '@/src/shared/theme/useTheme';
import {
  confirmNativePicker,
  formatInPickerZone,
  getNativePickerProps,
  setSystemTimeZone,
} from '@/tests/device/support/mockNativePickers';
import { SystemDatePicker, SystemTimePicker } from './systemPickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function renderPicker(Picker, props) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <ThemeContext value={{ colors: LIGHT_PALETTE, fontScale: 1 }}>
      <Picker title="Date" {...callbacks} {...props} />
    </ThemeContext>,
  );
  return callbacks;
}

beforeEach(() => setSystemTimeZone('UTC'));

describe.each([
  ['Pacific/Auckland', 'Pacific/Honolulu'],
  ['Pacific/Honolulu', 'Pacific/Auckland'],
  ['Europe/London', 'Asia/Kathmandu'],
])('after a flight from %s to %s', (cachedTimeZone, timeZone) => {
  beforeEach(() => {
    globalThis.setTimeZone(cachedTimeZone);
    setSystemTimeZone(timeZone);
  });

  it('opens at noon of the initial date', () => {
    renderPicker(SystemDatePicker, { initialValue: '2025-05-27' });

    expect(formatInPickerZone(getNativePickerProps().value)).toBe('2025-05-27 12:00:00');
  });

  it('has limits that span whole days in the phone’s zone', () => {
    renderPicker(SystemDatePicker, {
      initialValue: '2025-05-27',
      range: { firstDate: '2025-05-27', lastDate: '2025-05-28' },
    });

    const { minimumDate, maximumDate, timeZoneName } = getNativePickerProps();
    expect([timeZoneName, formatInPickerZone(minimumDate), formatInPickerZone(maximumDate)]).toEqual([
      timeZone,
      '2025-05-27 00:00:00',
      '2025-05-28 23:59:59',
    ]);
  });

  it('confirms the picked date', () => {
    const { onConfirm } = renderPicker(SystemDatePicker, { initialValue: '2025-05-01' });

    confirmNativePicker('2025-12-31');

    expect(onConfirm).toHaveBeenCalledWith('2025-12-31');
  });

  it('opens at the initial time', () => {
    renderPicker(SystemTimePicker, { initialValue: '10:00' });

    expect(formatInPickerZone(getNativePickerProps().value)).toMatch(/ 10:00:00$/);
  });

  it.each(['00:00', '23:59'])('confirms the picked time %s', (time) => {
    const { onConfirm } = renderPicker(SystemTimePicker, { initialValue: '10:00' });

    confirmNativePicker(time);

    expect(onConfirm).toHaveBeenCalledWith(time);
  });
});

it('has no limits without a range', () => {
  renderPicker(SystemDatePicker, { initialValue: '2025-05-01' });

  const { minimumDate, maximumDate } = getNativePickerProps();
  expect([minimumDate, maximumDate]).toEqual([undefined, undefined]);
});

it('leaves the hour format to the system’s 24-hour switch', () => {
  renderPicker(SystemTimePicker, { initialValue: '10:00' });

  const { is24Hour, locale } = getNativePickerProps();
  expect([is24Hour, locale]).toEqual([undefined, undefined]);
});

it('reports a cancel', () => {
  const { onDismiss } = renderPicker(SystemDatePicker, { initialValue: '2025-05-01' });

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getNativePickerProps().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
