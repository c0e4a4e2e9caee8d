/** Acts as the native date and time pickers. A test that imports this mocks their module and expo-localization. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

/** Changes the zone for native code only. Date's local-time methods keep theirs, as they do on Hermes. */
export function setSystemTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone, uses24hourClock: true }]);
}

export function getNativePickerProps() {
  return (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

/** Returns `instant` as the open picker shows it, in the form `YYYY-MM-DD HH:mm:ss`. */
export function formatInPickerZone(instant) {
  const timeZone = getNativePickerProps().timeZoneName ?? getCalendars()[0].timeZone;
  return instant.toLocaleString('sv-SE', { timeZone });
}

function parseAsUtc(dateTime) {
  return Date.parse(`${dateTime.replace(' ', 'T')}Z`);
}

/** Confirms a date (`YYYY-MM-DD`) or a time (`HH:mm`). Both platforms keep the other part of the initial value. */
export function confirmNativePicker(pickedValue) {
  const { mode, value, onValueChange } = getNativePickerProps();
  const [date, time] = formatInPickerZone(value).split(' ');
  const wallTime = parseAsUtc(mode === 'date' ? `${pickedValue} ${time}` : `${date} ${pickedValue}:00`);
  const offsetMs = parseAsUtc(formatInPickerZone(new Date(wallTime))) - wallTime;
  act(() => onValueChange({}, new Date(wallTime - offsetMs)));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
