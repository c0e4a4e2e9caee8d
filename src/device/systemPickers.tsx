import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerDialog } from '@/src/components/modals/PickerDialog';
import { getLocalDate, getLocalInstant, getLocalTime } from '@/src/shared/domain/calendarDate';
import type { DatePickerProps, TimePickerProps } from '@/src/shared/services/DateTimePicker';
import { useTheme } from '@/src/shared/theme/useTheme';

/** A date without a clock change, on which every time exists. */
const TIME_PICKER_DATE = '2001-01-15';

interface InstantPickerProps {
  title: string;
  mode: 'date' | 'time';
  initialInstant: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (instant: Date) => void;
  onDismiss: () => void;
}

function AndroidPicker({
  mode,
  initialInstant,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: InstantPickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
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

/** Passes local noon, which no clock change skips. iOS compares the limits as instants, so they span whole days. */
export function SystemDatePicker({
  title,
  initialValue,
  range,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <InstantPicker
      title={title}
      mode="date"
      initialInstant={getLocalInstant(initialValue, '12:00')}
      minimumDate={range && getLocalInstant(range.firstDate, '00:00')}
      maximumDate={range && getLocalInstant(range.lastDate, '23:59')}
      onConfirm={(instant) => onConfirm(getLocalDate(instant))}
      onDismiss={onDismiss}
    />
  );
}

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
      initialInstant={getLocalInstant(TIME_PICKER_DATE, initialValue)}
      onConfirm={(instant) => onConfirm(getLocalTime(instant))}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
