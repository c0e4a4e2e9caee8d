import type { ClockTime, DateRange, IsoDate } from '@/src/shared/dates/calendarDate';

interface PickerProps<Value> {
  title: string;
  initialValue: Value;
  onConfirm: (value: Value) => void;
  onDismiss: () => void;
}

export interface DatePickerProps extends PickerProps<IsoDate> {
  range?: DateRange;
}

export type TimePickerProps = PickerProps<ClockTime>;
