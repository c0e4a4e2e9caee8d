import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerDialog } from '@/src/components/modals/PickerDialog';
import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { getLocalDate, getLocalInstant } from '@/src/shared/dates/timeZone';
import type { DatePickerProps, TimePickerProps } from '@/src/shared/services/DateTimePicker';
import { useTheme } from '@/src/shared/theme/useTheme';
import { deviceClock } from './deviceClock';

/** Any date but 1970-01-01, whose timestamp 0 iOS treats as an unchanged property. */
const TIME_PICKER_DATE = '2001-01-15';

interface InstantPickerProps {
  title: string;
  mode: 'date' | 'time';
  timeZoneName: string;
  initialInstant: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (instant: Date) => void;
  onDismiss: () => void;
}

/** Without `is24Hour`, the dialog reads the system's 24-hour switch each time it opens. */
function AndroidPicker({
  mode,
  timeZoneName,
  initialInstant,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: InstantPickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      timeZoneName,
      value: initialInstant,
      minimumDate,
      maximumDate,
      onValueChange: (_event, instant) => onConfirm(instant),
      onDismiss,
      onError: onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  title,
  mode,
  timeZoneName,
  initialInstant,
  onConfirm,
  onDismiss,
  ...limits
}: InstantPickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [instant, setInstant] = useState(initialInstant);
  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(instant)} onDismiss={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        timeZoneName={timeZoneName}
        value={instant}
        onValueChange={(_event, pickedInstant) => setInstant(pickedInstant)}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        {...limits}
      />
    </PickerDialog>
  );
}

const InstantPicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

/**
 * Runs in the phone's zone and not in GMT: Android's calendar reads its limits in the phone's zone whatever
 * `timeZoneName` is. It opens at midday, which no clock change skips. iOS compares the limits as instants, so they span
 * whole days.
 */
export function SystemDatePicker({
  title,
  initialValue,
  range,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [timeZone] = useState(() => deviceClock.getTimeZone());
  return (
    <InstantPicker
      title={title}
      mode="date"
      timeZoneName={timeZone}
      initialInstant={getLocalInstant(initialValue, '12:00', timeZone)}
      minimumDate={range && getLocalInstant(range.firstDate, '00:00', timeZone)}
      maximumDate={
        range &&
        new Date(getLocalInstant(addCalendarDays(range.lastDate, 1), '00:00', timeZone).getTime() - 1)
      }
      onConfirm={(instant) => onConfirm(getLocalDate(instant, timeZone))}
      onDismiss={onDismiss}
    />
  );
}

/** Runs in GMT, where every time exists and no offset applies. */
export function SystemTimePicker({
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  return (
    <InstantPicker
      title={title}
      mode="time"
      timeZoneName="GMT"
      initialInstant={new Date(`${TIME_PICKER_DATE}T${initialValue}:00Z`)}
      onConfirm={(instant) => onConfirm(instant.toISOString().slice(11, 16))}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
