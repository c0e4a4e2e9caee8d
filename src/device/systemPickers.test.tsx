import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { ThemeContext } from '@/src/shared/theme/useTheme';
import { SystemDatePicker, SystemTimePicker } from './systemPickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';

function renderPicker(Picker, props) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <ThemeContext value={{ colors: LIGHT_PALETTE, fontScale: 1 }}>
      <Picker title="Date" {...callbacks} {...props} />
    </ThemeContext>,
  );
  return callbacks;
}

function getNativeProps() {
  return (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

function confirmInstant(instant) {
  act(() => getNativeProps().onValueChange({}, instant));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

describe.each(['Pacific/Auckland', 'Pacific/Honolulu'])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  it('opens at local noon with limits that span whole days', () => {
    renderPicker(SystemDatePicker, {
      initialValue: '2025-05-27',
      range: { firstDate: '2025-05-27', lastDate: '2025-05-28' },
    });

    expect(getNativeProps()).toMatchObject({
      mode: 'date',
      value: new Date(2025, 4, 27, 12),
      minimumDate: new Date(2025, 4, 27, 0),
      maximumDate: new Date(2025, 4, 28, 23, 59),
    });
  });

  it.each([0, 23])('confirms the local date of an instant at %i:30', (hour) => {
    const { onConfirm } = renderPicker(SystemDatePicker, { initialValue: '2025-05-01' });

    confirmInstant(new Date(2025, 4, 27, hour, 30));

    expect(onConfirm).toHaveBeenCalledWith('2025-05-27');
  });

  it('confirms the local time', () => {
    const { onConfirm } = renderPicker(SystemTimePicker, { initialValue: '10:00' });

    confirmInstant(new Date(2001, 0, 15, 8, 5));

    expect(onConfirm).toHaveBeenCalledWith('08:05');
  });
});

it('reports a cancel', () => {
  const { onDismiss } = renderPicker(SystemDatePicker, { initialValue: '2025-05-01' });

  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else getNativeProps().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
