import { useState, type ReactElement } from 'react';
import { PickerDialog } from '@/src/components/modals/PickerDialog';
import { isDateInRange } from '@/src/shared/dates/calendarDate';
import type { DatePickerProps, TimePickerProps } from '@/src/shared/services/DateTimePicker';
import { useTheme } from '@/src/shared/theme/useTheme';

interface InputPickerProps extends DatePickerProps {
  type: 'date' | 'time';
}

function InputPicker({
  type,
  title,
  initialValue,
  range,
  onConfirm,
  onDismiss,
}: InputPickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  /** A browser lets a typed value pass `min` and `max`. In the system pickers such a date cannot be chosen. */
  function confirmValue(): void {
    if (value && (!range || isDateInRange(value, range))) onConfirm(value);
    else onDismiss();
  }
  return (
    <PickerDialog title={title} onConfirm={confirmValue} onDismiss={onDismiss}>
      <input
        aria-label="Picker value"
        type={type}
        value={value}
        min={range?.firstDate}
        max={range?.lastDate}
        onChange={(event) => setValue(event.target.value)}
        style={{
          margin: '8px 0',
          padding: 14,
          border: `1px solid ${colors.outline}`,
          borderRadius: 12,
          background: 'none',
          color: colors.textPrimary,
          colorScheme: isDark ? 'dark' : 'light',
          font: '18px Figtree_600SemiBold',
        }}
      />
    </PickerDialog>
  );
}

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <InputPicker type="date" {...props} />;
}

export function FakeTimePicker(props: TimePickerProps): ReactElement {
  return <InputPicker type="time" {...props} />;
}
